import {describeReading} from '../../engine/zhuyin/reading.js';
import {countCodePoints, validateHanzi} from './wordSchema.js';

/** Resolves the reading to offer in the word form, or null; the user can still type one. */
export async function suggestWordReading(lexicon, hanzi) {
  return lexicon && validateHanzi(hanzi) === null
    ? lexicon.suggestReading(hanzi).catch(() => null)
    : null;
}

/**
 * Resolves the lexicon's reading of `hanzi`, or null. A syllable that fails
 * `isPreferred(syllable, index)` is replaced by one of its character that passes.
 */
export async function suggestPreferredReading(lexicon, hanzi, isPreferred) {
  const reading = await lexicon.suggestReading(hanzi);
  if (!reading || reading.split(' ').every(isPreferred)) {
    return reading;
  }
  const characters = Array.from(hanzi);
  const syllables = await Promise.all(
    reading.split(' ').map(async (syllable, index) => {
      const alternatives = await lexicon.getCharacterReadings(
        characters[index],
      );
      return (
        [syllable, ...alternatives].find(candidate =>
          isPreferred(candidate, index),
        ) ?? syllable
      );
    }),
  );
  return syllables.join(' ');
}

/** Resolves the reading nearest to toneless `pinyin`: 行 with `hang` is ㄏㄤˊ. */
export function suggestReadingForPinyin(lexicon, hanzi, pinyin) {
  const spellings = pinyin.replaceAll('v', 'ü').split(' ');
  const isAligned =
    pinyin !== '' && spellings.length === countCodePoints(hanzi);
  return suggestPreferredReading(
    lexicon,
    hanzi,
    (syllable, index) =>
      !isAligned || describeReading(syllable).pinyin === spellings[index],
  );
}

/** Resolves toneless `zhuyin` with the tones of `hanzi`, or unchanged if it does not spell `hanzi`. */
export async function addTones(lexicon, hanzi, zhuyin) {
  const {pinyin} = describeReading(zhuyin);
  const reading = await suggestReadingForPinyin(lexicon, hanzi, pinyin);
  return reading && describeReading(reading).pinyin === pinyin
    ? reading
    : zhuyin;
}
