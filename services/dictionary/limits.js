import {UserDataError} from './userDataError.js';

export const BYTES_PER_MEGABYTE = 1_000_000;

/** In code points. */
export const MAX_WORD_LENGTH = 10;
export const MAX_FREQUENCY = 999_999;
export const MAX_FILE_BYTE_COUNT = 30 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTE_COUNT = 80 * BYTES_PER_MEGABYTE;
/** Rows in a dictionary file, and words in the dictionary after an import. */
export const MAX_WORD_COUNT = 500_000;
/** Rows in one table of a backup. Above MAX_WORD_COUNT, since learning has no limit. */
export const MAX_BACKUP_ROW_COUNT = 2_000_000;

export function assertFileSize(byteCount, maxByteCount = MAX_FILE_BYTE_COUNT) {
  if (byteCount > maxByteCount) {
    throw new UserDataError('fileTooLarge', {
      megabyteCount: maxByteCount / BYTES_PER_MEGABYTE,
    });
  }
}

export function assertRowCount(rowCount, maxRowCount) {
  if (rowCount > maxRowCount) {
    throw new UserDataError('tooManyRows', {maxRowCount});
  }
}
