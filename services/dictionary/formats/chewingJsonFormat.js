import * as v from 'valibot';
import {assertRowCount, MAX_WORD_COUNT} from '../limits.js';
import {UserDataError} from '../userDataError.js';

const fileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({userphrase: v.array(v.unknown())}),
);

const entrySchema = v.fallback(
  v.object({
    phrase: v.fallback(v.string(), ''),
    bopomofo: v.fallback(v.string(), ''),
  }),
  {phrase: '', bopomofo: ''},
);

export function isJsonObject(text) {
  return /^\s*\{\s*"[^"\t\n]*"\s*:/.test(text);
}

/** Returns the entries of a chewing-editor export. */
export function parseChewingEntries(text) {
  const {success, output} = v.safeParse(fileSchema, text);
  if (!success) {
    throw new UserDataError('unsupportedJson');
  }
  assertRowCount(output.userphrase.length, MAX_WORD_COUNT);
  return output.userphrase;
}

export function readChewingEntry(entry) {
  const {phrase, bopomofo} = v.parse(entrySchema, entry);
  return {hanzi: phrase.trim(), reading: bopomofo.trim()};
}
