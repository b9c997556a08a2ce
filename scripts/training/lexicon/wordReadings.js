// Estimates P(reading | word).

import {NEUTRAL_TONE} from '../../../engine/zhuyin/symbols.js';
import {normalizeVariants} from '../corpus/variants.js';
import {createCharacterReadings} from './characterReadings.js';
import {OUTDATED_SYLLABLES} from './readingLabels.js';
import {
  combineReadings,
  mapWeights,
  scaleToLargest,
  smoothCounts,
} from './readingWeights.js';
import {removeTones} from './tones.js';

// Weights relative to libchewing's first reading of a word.
const TERRA_WEIGHT = 0.5;
const OUTDATED_WEIGHT = 0.2;
const SPELLING_WEIGHT = 0.05;

/** The bound weight below which a character's syllable is archaic. */
const ARCHAIC_WEIGHT = 0.02;
const MIN_SPELLING_WORD_COUNT = 10;
const MIN_COMPOSED_WEIGHT = 0.1;

function replaceSyllables(hanzi, zhuyin, replace) {
  const syllables = zhuyin.split(' ');
  return [...hanzi]
    .map((character, index) => replace(character, syllables[index]))
    .join(' ');
}

function addCurrentReadings(hanzi, readings) {
  return readings.flatMap(([zhuyin, weight]) => {
    const current = replaceSyllables(hanzi, zhuyin, (character, syllable) => {
      const [outdated, usual] = OUTDATED_SYLLABLES[character] ?? [];
      return syllable === outdated ? usual : syllable;
    });
    return [
      [current, weight],
      [zhuyin, weight * OUTDATED_WEIGHT],
    ];
  });
}

/**
 * Readings that differ only in tone are habits of different typists, so they
 * do not compete: the probabilities sum to 1 over toneless readings.
 */
function normalizeBySound(readings) {
  const sounds = scaleToLargest(
    [...readings].map(([zhuyin, weight]) => [removeTones(zhuyin), weight]),
  );
  const total = [...sounds.values()].reduce((sum, weight) => sum + weight);
  return new Map(mapWeights(readings, weight => weight / total));
}

/**
 * Returns `estimateReadings(hanzi)`, which gives zhuyin -> probability, most
 * probable first, for a libchewing word in either spelling or a new word.
 */
export function createReadingEstimator(dictionaries, {newWords, wordCounts}) {
  const {terra} = dictionaries;
  const chewing = new Map([
    ...[...dictionaries.chewing].map(([hanzi, readings]) => [
      normalizeVariants(hanzi),
      readings,
    ]),
    ...dictionaries.chewing,
  ]);
  const {getStandaloneReadings, getBoundReadings} = createCharacterReadings({
    chewing,
    terra,
    wordCounts,
  });

  function getTerraReadings(hanzi) {
    const characters = [...hanzi];
    const isTaiwanSyllable = (syllable, index) =>
      syllable.endsWith(NEUTRAL_TONE) ||
      chewing.get(characters[index])?.has(syllable);
    return [...smoothCounts(terra.get(hanzi) ?? [])].filter(([zhuyin]) =>
      zhuyin.split(' ').every(isTaiwanSyllable),
    );
  }

  function hasArchaicSyllable(hanzi, zhuyin) {
    const syllables = zhuyin.split(' ');
    return [...hanzi].some(
      (character, index) =>
        !syllables[index].endsWith(NEUTRAL_TONE) &&
        getBoundReadings(character).get(syllables[index]) < ARCHAIC_WEIGHT,
    );
  }

  /**
   * Each character of a word in use, in its usual syllable: 都會 is also 都 and
   * 會. This equals an archaic reading that Terra Pinyin does not confirm.
   */
  function getSpellingReadings(hanzi) {
    if ((wordCounts.get(hanzi) ?? 0) < MIN_SPELLING_WORD_COUNT) {
      return [];
    }
    const listed = [...chewing.get(hanzi).keys()];
    const spelling = replaceSyllables(
      hanzi,
      listed[0],
      (character, syllable) => {
        const [usual = syllable] = getStandaloneReadings(character).keys();
        return usual;
      },
    );
    const isListingDoubtful = listed.every(
      zhuyin =>
        hasArchaicSyllable(hanzi, zhuyin) && !terra.get(hanzi)?.has(zhuyin),
    );
    return [[spelling, isListingDoubtful ? 1 : SPELLING_WEIGHT]];
  }

  function getListedReadings(hanzi) {
    if ([...hanzi].length === 1) {
      return getStandaloneReadings(hanzi);
    }
    return scaleToLargest(
      addCurrentReadings(hanzi, [
        // The square root allows for libchewing's rough counts.
        ...mapWeights(smoothCounts(chewing.get(hanzi)), Math.sqrt),
        ...mapWeights(getTerraReadings(hanzi), weight => weight * TERRA_WEIGHT),
        ...getSpellingReadings(hanzi),
      ]),
    );
  }

  function getNewWordReadings(hanzi) {
    const partReadings = newWords
      .get(hanzi)
      .parts.map(part =>
        part.length === 1
          ? scaleToLargest([
              ...getListedReadings(part),
              ...getBoundReadings(part),
            ])
          : getListedReadings(part),
      );
    const composedReadings = combineReadings(partReadings).filter(
      ([, weight]) => weight >= MIN_COMPOSED_WEIGHT,
    );
    return scaleToLargest(
      addCurrentReadings(hanzi, [
        ...getTerraReadings(hanzi),
        ...composedReadings,
      ]),
    );
  }

  return function estimateReadings(hanzi) {
    return normalizeBySound(
      newWords.has(hanzi)
        ? getNewWordReadings(hanzi)
        : getListedReadings(hanzi),
    );
  };
}
