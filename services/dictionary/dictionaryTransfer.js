import {createCheckpoint, scaleCheckpoint} from '../database/chunks.js';
import {parseContactNames} from './contactNames.js';
import {parseDictionaryFile} from './dictionaryFile.js';
import {createOutputFileName, pickInputFile} from './fileTransfer.js';
import {concatenateBytes, encodeRows} from './formats/delimitedText.js';
import {UserDataError, withErrorCode} from './userDataError.js';

const EXPORT_COLUMNS = ['hanzi', 'zhuyin', 'freq'];
/** The part of an import's progress that parsing takes. */
const PARSE_PROGRESS = 0.3;

/**
 * Dictionary import and export. Each `taskOptions` is an optional `{signal,
 * onProgress}`. Each function rejects with a UserDataError, and a rejected
 * import adds nothing.
 */
export function createDictionaryTransfer({
  userDictionary,
  lexicon,
  files,
  contacts,
}) {
  function importWords(source, taskOptions, parseWords) {
    const checkpoint = createCheckpoint(
      userDictionary.yieldToEvents,
      taskOptions,
    );
    return withErrorCode('importFailed', async () => {
      const {words, skippedLines} = await parseWords(
        scaleCheckpoint(checkpoint, 0, PARSE_PROGRESS),
      );
      const addedCount = await userDictionary.addWords(
        words,
        source,
        scaleCheckpoint(checkpoint, PARSE_PROGRESS, 1),
      );
      return {
        addedCount,
        duplicateCount: words.length - addedCount,
        skippedCount: skippedLines.length,
        skippedLines,
      };
    });
  }

  /** `file` is `{name, bytes}`. */
  function importBytes(file, taskOptions) {
    return importWords('import', taskOptions, checkpoint =>
      parseDictionaryFile(file, lexicon, checkpoint),
    );
  }

  /** Resolves null if the user closes the picker. */
  async function importFile(taskOptions) {
    const file = await pickInputFile(files);
    return file && importBytes(file, taskOptions);
  }

  function importContacts(taskOptions) {
    return importWords('contacts', taskOptions, async checkpoint => {
      if (!lexicon) {
        throw new UserDataError('lexiconUnavailable');
      }
      const {isGranted, canAskAgain, names} = await contacts.readNames();
      if (!isGranted) {
        throw new UserDataError('contactsDenied', {canAskAgain});
      }
      return parseContactNames(names, lexicon, checkpoint);
    });
  }

  /** Opens the share sheet with the dictionary file. */
  function exportFile(taskOptions) {
    const checkpoint = createCheckpoint(
      userDictionary.yieldToEvents,
      taskOptions,
    );
    return withErrorCode('exportFailed', async () => {
      const pages = await userDictionary.mapWordPages(checkpoint, rows =>
        encodeRows(rows, EXPORT_COLUMNS),
      );
      await files.shareFile({
        name: createOutputFileName('dictionary', 'txt'),
        bytes: concatenateBytes(pages),
        mimeType: 'text/plain',
      });
    });
  }

  return {
    importBytes,
    importFile,
    importContacts,
    exportFile,
    openPermissionSettings: () => contacts.openPermissionSettings(),
  };
}
