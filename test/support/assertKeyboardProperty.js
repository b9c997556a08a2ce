import * as fc from 'fast-check';
import {createTestKeyboard} from './createTestKeyboard.js';

const RUN_OPTIONS = {seed: 20270109, numRuns: 25};

/**
 * Checks `predicate(values, createKeyboard)` for values drawn from the record
 * `arbitraries`. Each run's databases are closed, since sql.js limits open files.
 */
export function assertKeyboardProperty(arbitraries, predicate) {
  const keyboards = [];

  async function createKeyboard(options) {
    const keyboard = await createTestKeyboard(options);
    keyboards.push(keyboard);
    return keyboard;
  }

  const property = fc
    .asyncProperty(fc.record(arbitraries), values =>
      predicate(values, createKeyboard),
    )
    .afterEach(() =>
      keyboards.splice(0).forEach(keyboard => keyboard.closeDatabase()),
    );
  return fc.assert(property, RUN_OPTIONS);
}
