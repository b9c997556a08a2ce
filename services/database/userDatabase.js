import {migrateDatabase} from './migrations.js';
import {isCorruptionError} from './sqliteErrors.js';
import {runTransaction} from './transaction.js';

// With WAL and NORMAL, a commit does not wait for fsync. secure_delete
// overwrites deleted text where that costs no extra write. The page cache can grow
// to 16 MB, which holds the search index of 100,000 words.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA cache_size = -16384;
  PRAGMA secure_delete = FAST;`;

/** For one process. Failing storage would otherwise corrupt one new file after another. */
const MAX_QUARANTINE_COUNT = 2;

function prepareConnection(connection) {
  try {
    connection.execSync(CONNECTION_PRAGMAS);
    migrateDatabase(connection);
    return connection;
  } catch (error) {
    connection.closeSync();
    throw error;
  }
}

/**
 * Opens the database of UserWord, Bigram and ClipEntry. Never rejects: a file
 * found corrupt, now or by a later statement, is quarantined and replaced by an
 * empty one, and if no file can be opened the data lives in memory.
 */
export async function openUserDatabase({userDatabaseFile, notices}) {
  const resetListeners = new Set();
  let connection;
  let isInMemory = false;
  let quarantineCount = 0;

  function openInMemory() {
    connection = prepareConnection(userDatabaseFile.openInMemory());
    isInMemory = true;
    notices.show('userDatabaseUnavailable');
  }

  function replaceCorruptFile() {
    try {
      connection?.closeSync();
      if (++quarantineCount > MAX_QUARANTINE_COUNT) {
        openInMemory();
        return;
      }
      userDatabaseFile.quarantine();
      connection = prepareConnection(userDatabaseFile.open());
      notices.show('userDatabaseReset');
    } catch {
      openInMemory();
    }
  }

  function withRecovery(operation) {
    const usedConnection = connection;
    try {
      return operation();
    } catch (error) {
      // In a transaction, the failed statement has already replaced the connection.
      if (isCorruptionError(error) && usedConnection === connection) {
        replaceCorruptFile();
        // Deferred, because the failed statement's caller may be a listener.
        Promise.resolve().then(() =>
          resetListeners.forEach(listener => listener()),
        );
      }
      throw error;
    }
  }

  /**
   * Lets pending key events run. A timer cannot do that, because timers stop
   * while neither the keyboard nor an Activity is shown.
   */
  async function yieldToEvents() {
    await Promise.allSettled([connection.getAllAsync('SELECT 1', [])]);
  }

  /** Calls `listener` after a corrupt file was replaced by an empty one. */
  function subscribeToReset(listener) {
    resetListeners.add(listener);
    return () => resetListeners.delete(listener);
  }

  try {
    connection = prepareConnection(userDatabaseFile.open());
  } catch (error) {
    if (isCorruptionError(error)) {
      replaceCorruptFile();
    } else {
      openInMemory();
    }
  }

  return {
    getAllSync: (sql, parameters = []) =>
      withRecovery(() => connection.getAllSync(sql, parameters)),
    runSync: (sql, parameters = []) =>
      withRecovery(() => connection.runSync(sql, parameters)),
    execSync: sql => withRecovery(() => connection.execSync(sql)),
    withTransactionSync: task =>
      withRecovery(() => runTransaction(connection, task)),
    closeSync: () => connection.closeSync(),
    isPersistent: () => !isInMemory,
    yieldToEvents,
    subscribeToReset,
  };
}
