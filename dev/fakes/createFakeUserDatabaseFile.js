import {createSqlJsDatabase} from './createSqlJsDatabase.js';

/** SQLite's own messages for SQLITE_FULL and SQLITE_CORRUPT. */
export const DISK_FULL_MESSAGE = 'database or disk is full';
const CORRUPTION_MESSAGE = 'database disk image is malformed';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|CREATE|DROP|ALTER)\b/;
const CHANGE_DEBOUNCE_MS = 50;

/**
 * The user database file, in memory. `bytes` is its initial content, and
 * `onChange(bytes)` receives its content shortly after each run of writes.
 */
export function createFakeUserDatabaseFile({SQL, bytes, onChange}) {
  let fileBytes = bytes;
  let database = null;
  let changeTimer;
  let getFault = () => null;
  const quarantinedFiles = [];

  function readBytes() {
    try {
      return database?.serializeSync() ?? fileBytes;
    } catch {
      // sql.js cannot serialize a corrupt database.
      return fileBytes;
    }
  }

  function interceptStatements(execute) {
    return (sql, parameters) => {
      const isWrite = WRITE_STATEMENT.test(sql);
      const faultMessage = getFault({sql, isWrite});
      if (faultMessage) {
        throw new Error(faultMessage);
      }
      if (isWrite && onChange) {
        clearTimeout(changeTimer);
        changeTimer = setTimeout(
          () => onChange(readBytes()),
          CHANGE_DEBOUNCE_MS,
        );
      }
      return execute(sql, parameters);
    };
  }

  function open() {
    database ??= createSqlJsDatabase(SQL, fileBytes);
    return {
      ...database,
      getAllSync: interceptStatements(database.getAllSync),
      runSync: interceptStatements(database.runSync),
      execSync: interceptStatements(database.execSync),
      closeSync() {
        fileBytes = readBytes();
        database.closeSync();
        database = null;
      },
    };
  }

  function quarantine() {
    quarantinedFiles.push(fileBytes);
    fileBytes = undefined;
    getFault = () => null;
  }

  /** `nextGetFault({sql, isWrite})` returns the message that a statement fails with, or null. */
  function injectFault(nextGetFault) {
    getFault = nextGetFault;
  }

  return {
    open,
    openInMemory: () => createSqlJsDatabase(SQL),
    quarantine,
    simulator: {
      quarantinedFiles,
      readBytes,
      injectFault,
      fillDisk: () =>
        injectFault(({isWrite}) => (isWrite ? DISK_FULL_MESSAGE : null)),
      corruptFile: () => injectFault(() => CORRUPTION_MESSAGE),
      clearFault: () => injectFault(() => null),
    },
  };
}
