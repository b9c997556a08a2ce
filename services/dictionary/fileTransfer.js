import {MAX_FILE_BYTE_COUNT} from './limits.js';
import {withErrorCode} from './userDataError.js';

/** Resolves the `{name, bytes}` that the user picks, or null. */
export function pickInputFile(files) {
  return withErrorCode('readFailed', () =>
    files.pickFile({maxByteCount: MAX_FILE_BYTE_COUNT}),
  );
}

/** Returns a name such as bopomelo-backup-2027-01-31.zip, by the local date. */
export function createOutputFileName(kind, extension) {
  const now = new Date();
  const date = [now.getFullYear(), now.getMonth() + 1, now.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return `bopomelo-${kind}-${date}.${extension}`;
}
