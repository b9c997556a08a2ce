import {scaleCheckpoint} from '../database/chunks.js';
import {
  BIGRAM_TABLE,
  CLIP_ENTRY_TABLE,
  mapPages,
  USER_WORD_TABLE,
} from '../database/tables.js';
import {
  concatenateBytes,
  encodeRows,
  encodeText,
} from '../dictionary/formats/delimitedText.js';
import {packArchive} from '../dictionary/formats/zipArchive.js';
import {
  BIGRAMS_FILE,
  CLIPS_FILE_NAME,
  FORMAT_VERSION,
  omitDeviceSettings,
  SETTINGS_FILE_NAME,
  WORDS_FILE,
} from './backupFormat.js';

function encodeJson(value) {
  return encodeText(JSON.stringify(value, null, 2));
}

function toBackupClip({text, pinned, sortOrder, createdAt}) {
  return {text, pinned: Boolean(pinned), sortOrder, createdAt};
}

/** Resolves the bytes of a backup archive. */
export async function writeBackup({userDatabase, settings}, checkpoint) {
  async function encodeTable(table, {columns}, startProgress, endProgress) {
    const pages = await mapPages(
      userDatabase,
      table,
      scaleCheckpoint(checkpoint, startProgress, endProgress),
      rows => encodeRows(rows, columns),
    );
    return concatenateBytes([encodeText(`${columns.join('\t')}\n`), ...pages]);
  }

  const clipPages = await mapPages(
    userDatabase,
    CLIP_ENTRY_TABLE,
    () => checkpoint(0),
    rows => rows.map(toBackupClip),
  );
  const files = {
    [SETTINGS_FILE_NAME]: encodeJson({
      formatVersion: FORMAT_VERSION,
      createdAt: new Date().toISOString(),
      settings: omitDeviceSettings(settings.store.getState()),
    }),
    [WORDS_FILE.name]: await encodeTable(USER_WORD_TABLE, WORDS_FILE, 0, 0.4),
    [BIGRAMS_FILE.name]: await encodeTable(
      BIGRAM_TABLE,
      BIGRAMS_FILE,
      0.4,
      0.6,
    ),
    [CLIPS_FILE_NAME]: encodeJson(clipPages.flat()),
  };
  return packArchive(files, scaleCheckpoint(checkpoint, 0.6, 1));
}
