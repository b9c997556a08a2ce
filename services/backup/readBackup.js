import * as v from 'valibot';
import {parseReading} from '../../engine/zhuyin/reading.js';
import {clipTextSchema} from '../clipboard/clipText.js';
import {MAX_FAVOURITE_COUNT, MAX_HISTORY_COUNT} from '../clipboard/limits.js';
import {forEachChunk, scaleCheckpoint} from '../database/chunks.js';
import {
  decodeText,
  splitFields,
  splitLines,
} from '../dictionary/formats/delimitedText.js';
import {isZipArchive, unpackArchive} from '../dictionary/formats/zipArchive.js';
import {assertFileSize, MAX_BACKUP_ROW_COUNT} from '../dictionary/limits.js';
import {UserDataError} from '../dictionary/userDataError.js';
import {
  isFrequency,
  toWordRow,
  validateHanzi,
  WORD_SOURCES,
} from '../dictionary/wordSchema.js';
import {
  BIGRAMS_FILE,
  CLIPS_FILE_NAME,
  FORMAT_VERSION,
  SETTINGS_FILE_NAME,
  WORDS_FILE,
} from './backupFormat.js';

const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);
const hanziSchema = v.pipe(
  v.string(),
  v.check(hanzi => validateHanzi(hanzi) === null),
);
const countSchema = v.pipe(
  v.string(),
  v.transform(Number),
  v.check(isFrequency),
);

const versionSchema = v.object({formatVersion: v.number()});

const settingsFileSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  settings: v.record(v.string(), v.unknown()),
});

const wordFieldsSchema = v.pipe(
  v.strictTuple([
    hanziSchema,
    v.string(),
    countSchema,
    v.picklist(WORD_SOURCES),
    timestampSchema,
  ]),
  v.transform(([hanzi, reading, freq, source, createdAt]) => {
    const zhuyin = parseReading(reading);
    return {hanzi, zhuyin, freq, source, createdAt};
  }),
  v.check(word => word.zhuyin !== null),
  v.transform(toWordRow),
);

const bigramFieldsSchema = v.pipe(
  v.strictTuple([hanziSchema, hanziSchema, countSchema]),
  v.transform(([prev, next, count]) => ({prev, next, count})),
);

function followsClipboardRules(clips) {
  const favouriteCount = clips.filter(clip => clip.pinned).length;
  return (
    favouriteCount <= MAX_FAVOURITE_COUNT &&
    clips.length - favouriteCount <= MAX_HISTORY_COUNT &&
    new Set(clips.map(clip => clip.text)).size === clips.length &&
    clips.every(clip => clip.pinned === (clip.sortOrder !== null))
  );
}

const clipsFileSchema = v.pipe(
  v.array(
    v.object({
      text: clipTextSchema,
      pinned: v.boolean(),
      sortOrder: v.nullable(v.pipe(v.number(), v.safeInteger())),
      createdAt: timestampSchema,
    }),
  ),
  v.check(followsClipboardRules),
);

function getFileText(files, fileName) {
  if (!files.has(fileName)) {
    throw new UserDataError('missingBackupFile', {fileName});
  }
  return decodeText(files.get(fileName));
}

function parseJsonFile(files, fileName, schema) {
  const {success, output} = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema),
    getFileText(files, fileName),
    {abortEarly: true},
  );
  if (!success) {
    throw new UserDataError('invalidBackupFile', {fileName});
  }
  return output;
}

async function parseTableFile(files, {name, columns}, schema, checkpoint) {
  const lines = splitLines(getFileText(files, name), MAX_BACKUP_ROW_COUNT);
  if (lines.shift() !== columns.join('\t')) {
    throw new UserDataError('invalidBackupFile', {fileName: name});
  }
  const rows = [];
  await forEachChunk(lines, checkpoint, chunk => {
    for (const line of chunk) {
      const {success, output} = v.safeParse(schema, splitFields(line, '\t'));
      if (!success) {
        throw new UserDataError('invalidBackupLine', {
          fileName: name,
          lineNumber: rows.length + 2,
        });
      }
      rows.push(output);
    }
  });
  return rows;
}

/**
 * Validates a whole backup archive. Resolves `{createdAt, settings, words,
 * bigrams, clips}`, or rejects with a UserDataError that names the first fault.
 */
export async function readBackup(bytes, checkpoint) {
  assertFileSize(bytes.length);
  const files = isZipArchive(bytes)
    ? await unpackArchive(bytes, scaleCheckpoint(checkpoint, 0, 0.3))
    : new Map();
  if (!files.has(SETTINGS_FILE_NAME) && !files.has(WORDS_FILE.name)) {
    throw new UserDataError('notBackup');
  }
  const {formatVersion} = parseJsonFile(
    files,
    SETTINGS_FILE_NAME,
    versionSchema,
  );
  if (formatVersion > FORMAT_VERSION) {
    throw new UserDataError('newerBackup');
  }
  return {
    ...parseJsonFile(files, SETTINGS_FILE_NAME, settingsFileSchema),
    clips: parseJsonFile(files, CLIPS_FILE_NAME, clipsFileSchema),
    words: await parseTableFile(
      files,
      WORDS_FILE,
      wordFieldsSchema,
      scaleCheckpoint(checkpoint, 0.3, 0.8),
    ),
    bigrams: await parseTableFile(
      files,
      BIGRAMS_FILE,
      bigramFieldsSchema,
      scaleCheckpoint(checkpoint, 0.8, 1),
    ),
  };
}
