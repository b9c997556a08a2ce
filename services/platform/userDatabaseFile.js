import {File} from 'expo-file-system';
import {defaultDatabaseDirectory, openDatabaseSync} from 'expo-sqlite';

const DATABASE_NAME = 'user.db';

// The main file is last, so that a new database never meets an old log.
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

// Without this option, expo-sqlite shares one reference-counted connection
// per path, and closeSync could leave a quarantined file open.
const OPEN_OPTIONS = {useNewConnection: true};

export function createUserDatabaseFile() {
  /** Renames the closed database to user-corrupt-<time>.db. */
  function quarantine() {
    const quarantineName = `user-corrupt-${Date.now()}.db`;
    for (const suffix of FILE_SUFFIXES) {
      // defaultDatabaseDirectory is a path, and File takes a URI.
      const file = new File(
        `file://${defaultDatabaseDirectory}`,
        DATABASE_NAME + suffix,
      );
      if (file.exists) {
        file.rename(quarantineName + suffix);
      }
    }
  }

  return {
    open: () => openDatabaseSync(DATABASE_NAME, OPEN_OPTIONS),
    openInMemory: () => openDatabaseSync(':memory:', OPEN_OPTIONS),
    quarantine,
  };
}
