import {CancellationError} from '../database/chunks.js';
import {isDiskFullError} from '../database/sqliteErrors.js';

/**
 * A failure that the user can act on. `code` is a key under `errors` in the
 * `dictionary` strings, and `details` holds its interpolation values.
 */
export class UserDataError extends Error {
  constructor(code, details = {}, options = undefined) {
    super(`User data operation failed with code ${code}`, options);
    this.name = 'UserDataError';
    this.code = code;
    this.details = details;
  }
}

/** Returns `error` as a UserDataError, with `fallbackCode` if its cause is unknown. */
export function toUserDataError(error, fallbackCode) {
  if (error instanceof UserDataError) {
    return error;
  }
  if (error instanceof CancellationError) {
    return new UserDataError('cancelled');
  }
  const code = isDiskFullError(error) ? 'diskFull' : fallbackCode;
  return new UserDataError(code, {}, {cause: error});
}

/** Awaits `task()`, and rejects only with a UserDataError. */
export async function withErrorCode(fallbackCode, task) {
  try {
    return await task();
  } catch (error) {
    throw toUserDataError(error, fallbackCode);
  }
}
