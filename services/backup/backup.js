import {
  createCheckpoint,
  forEachChunk,
  scaleCheckpoint,
} from '../database/chunks.js';
import {
  BIGRAM_TABLE,
  CLIP_ENTRY_TABLE,
  countRows,
  insertRows,
  USER_WORD_TABLE,
} from '../database/tables.js';
import {
  createOutputFileName,
  pickInputFile,
} from '../dictionary/fileTransfer.js';
import {UserDataError, withErrorCode} from '../dictionary/userDataError.js';
import {pickDeviceSettings} from './backupFormat.js';
import {readBackup} from './readBackup.js';
import {
  commitRestore,
  createStagingTable,
  discardUnfinishedRestore,
  rollBackRestore,
} from './restoreJournal.js';
import {writeBackup} from './writeBackup.js';

/**
 * Backup and restore. Each `taskOptions` is an optional `{signal, onProgress}`,
 * and each asynchronous function rejects with a UserDataError.
 */
export function createBackup({
  userDatabase,
  userDictionary,
  clipboard,
  settings,
  files,
}) {
  const stores = {userDatabase, settings};

  function runInChunks(fallbackCode, taskOptions, task) {
    return withErrorCode(fallbackCode, () => {
      // The in-memory fallback would give an empty backup, and lose a restore.
      if (!userDatabase.isPersistent()) {
        throw new UserDataError('storageUnavailable');
      }
      return task(createCheckpoint(userDatabase.yieldToEvents, taskOptions));
    });
  }

  /** Returns what a backup made now would hold. */
  function countContents() {
    return {
      wordCount: countRows(userDatabase, USER_WORD_TABLE),
      bigramCount: countRows(userDatabase, BIGRAM_TABLE),
      clipCount: countRows(userDatabase, CLIP_ENTRY_TABLE),
    };
  }

  /** Opens the share sheet with a new archive. */
  function shareArchive(taskOptions) {
    return runInChunks('exportFailed', taskOptions, async checkpoint => {
      await files.shareFile({
        name: createOutputFileName('backup', 'zip'),
        bytes: await writeBackup(stores, checkpoint),
        mimeType: 'application/zip',
      });
    });
  }

  /** Resolves the validated archive that the user picks, or null. Changes nothing. */
  function pickArchive(taskOptions) {
    return runInChunks('readFailed', taskOptions, async checkpoint => {
      const file = await pickInputFile(files);
      return file && readBackup(file.bytes, checkpoint);
    });
  }

  async function stageRows(table, rows, checkpoint) {
    const stagingTable = createStagingTable(userDatabase, table);
    await forEachChunk(rows, checkpoint, chunk =>
      insertRows(userDatabase, stagingTable, chunk),
    );
  }

  async function replaceStoredData(archive, checkpoint) {
    await discardUnfinishedRestore(stores);
    try {
      await stageRows(CLIP_ENTRY_TABLE, archive.clips, () => checkpoint(0));
      await stageRows(
        USER_WORD_TABLE,
        archive.words,
        scaleCheckpoint(checkpoint, 0, 0.7),
      );
      await stageRows(
        BIGRAM_TABLE,
        archive.bigrams,
        scaleCheckpoint(checkpoint, 0.7, 1),
      );
      await commitRestore(stores, {
        ...archive.settings,
        ...pickDeviceSettings(settings.store.getState()),
      });
    } catch (error) {
      await rollBackRestore(stores);
      throw error;
    }
  }

  async function restoreKeepingCommits(archive, checkpoint) {
    const concurrentCommits = [];
    const unsubscribe = userDictionary.subscribeToCommits(commit =>
      concurrentCommits.push(commit),
    );
    await replaceStoredData(archive, checkpoint).finally(unsubscribe);
    userDictionary.reload();
    clipboard.reload();
    concurrentCommits.forEach(commit => userDictionary.recordCommit(commit));
  }

  /**
   * Replaces the words, bigrams, clips and settings with those of `archive`, or
   * none of them. Resolves the new countContents().
   */
  function restoreArchive(archive, taskOptions) {
    return runInChunks('restoreFailed', taskOptions, async checkpoint => {
      await restoreKeepingCommits(archive, checkpoint);
      return countContents();
    });
  }

  return {countContents, shareArchive, pickArchive, restoreArchive};
}
