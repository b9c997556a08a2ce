import * as v from 'valibot';
import {describeReading, parseReading} from '../../engine/zhuyin/reading.js';
import {MAX_FREQUENCY, MAX_WORD_LENGTH} from './limits.js';

export const WORD_SOURCES = ['manual', 'learned', 'contacts', 'import'];

/** Control characters, line separators, lone surrogates and U+FFFD. */
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}\u2028\u2029\ufffd]/u;

const HAN_WORD = /^\p{Script=Han}+$/u;
const SYLLABLE_SEPARATOR = /[\s,'-]/;

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Returns a key of the `wordErrors` strings, or null if `hanzi` can be stored. */
export function validateHanzi(hanzi) {
  if (hanzi === '') {
    return 'missingWord';
  }
  if (countCodePoints(hanzi) > MAX_WORD_LENGTH) {
    return 'wordTooLong';
  }
  return UNPRINTABLE_CHARACTER.test(hanzi) ? 'unprintableWord' : null;
}

/**
 * Returns the canonical form of the reading `text`, or null. Without separators,
 * a word of Han characters prefers one syllable a character.
 */
export function parseWordReading(text, hanzi) {
  const alignedReading =
    !SYLLABLE_SEPARATOR.test(text) && HAN_WORD.test(hanzi)
      ? parseReading(text, countCodePoints(hanzi))
      : null;
  return alignedReading ?? parseReading(text);
}

/** Adds the derived columns of UserWord. */
export function toWordRow({hanzi, zhuyin, freq, source, createdAt}) {
  const {pinyin, initials} = describeReading(zhuyin);
  return {hanzi, zhuyin, pinyin, initials, freq, source, createdAt};
}

const hanziSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    hanzi => validateHanzi(hanzi) === null,
    issue => validateHanzi(issue.input),
  ),
);

const readingSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('missingReading'),
  v.check(text => parseReading(text) !== null, 'invalidReading'),
);

const optionalFrequencySchema = v.pipe(
  v.string(),
  v.trim(),
  v.transform(text => (text === '' ? undefined : Number(text))),
  v.check(
    freq => freq === undefined || isFrequency(freq),
    'frequencyOutOfRange',
  ),
);

const wordFormSchema = v.object({
  hanzi: hanziSchema,
  zhuyin: readingSchema,
  freq: optionalFrequencySchema,
});

export function isFrequency(value) {
  return Number.isInteger(value) && value >= 1 && value <= MAX_FREQUENCY;
}

/**
 * Validates the texts `{hanzi, zhuyin, freq}` of the word form. Returns `{word}`,
 * or `{errors}` with a key of the `wordErrors` strings for each invalid field.
 */
export function parseWordForm(fields) {
  const {success, output, issues} = v.safeParse(wordFormSchema, fields, {
    abortPipeEarly: true,
  });
  if (!success) {
    return {
      errors: Object.fromEntries(
        issues.map(issue => [v.getDotPath(issue), issue.message]),
      ),
    };
  }
  return {
    word: {...output, zhuyin: parseWordReading(output.zhuyin, output.hanzi)},
  };
}
