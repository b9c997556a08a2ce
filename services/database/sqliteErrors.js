// expo-sqlite gives every SQLite failure the same `code`, so these functions
// match the text of sqlite3_errmsg, which it includes in the message.

const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database schema|not a database|unsupported file format/;
const DISK_FULL_PATTERN = /disk is full|ENOSPC/;

export function isCorruptionError(error) {
  return CORRUPTION_PATTERN.test(error.message);
}

export function isDiskFullError(error) {
  return DISK_FULL_PATTERN.test(error.message);
}
