// Estimates P(reading | word). Readings are Maps of zhuyin -> weight.

import {normalizeVariants} from '../corpus/variants.js';
import {removeTones} from './tones.js';

/** No single source can rule a reading out. */
const MIN_SHARE = 0.002;
/** Weight of a reading that only Terra Pinyin has; many are mainland readings. */
const TERRA_ONLY_LIKELIHOOD = 0.1;
const MIN_COMPOSED_LIKELIHOOD = 0.1;

/** Merges `[zhuyin, weight]` pairs and scales them so that the largest is 1. */
function scaleToLargest(pairs) {
  const sortedPairs = [...pairs].sort((first, second) => second[1] - first[1]);
  const readings = new Map();
  for (const [zhuyin, weight] of sortedPairs) {
    if (!readings.has(zhuyin)) {
      readings.set(zhuyin, weight / sortedPairs[0][1]);
    }
  }
  return readings;
}

function smoothCounts(readings) {
  return scaleToLargest(
    [...readings].map(([zhuyin, count]) => [zhuyin, count + 1]),
  );
}

/** Joins lists of `[zhuyin, likelihood]` into every reading of their sequence. */
function combineReadings(alternativeLists) {
  return alternativeLists.reduce((prefixes, alternatives) =>
    prefixes.flatMap(([prefix, prefixLikelihood]) =>
      alternatives.map(([zhuyin, likelihood]) => [
        `${prefix} ${zhuyin}`,
        prefixLikelihood * likelihood,
      ]),
    ),
  );
}

/** Counts how each character is read inside the corpus's longer words. */
function countCompoundReadings(chewing, wordCounts) {
  const compoundCounts = new Map();
  for (const [hanzi, readings] of chewing) {
    const characters = [...hanzi];
    if (characters.length === 1 || !wordCounts.has(hanzi)) {
      continue;
    }
    for (const [zhuyin, likelihood] of smoothCounts(readings)) {
      const count = Math.sqrt(wordCounts.get(hanzi)) * likelihood;
      zhuyin.split(' ').forEach((syllable, index) => {
        const counts = compoundCounts.get(characters[index]) ?? new Map();
        counts.set(syllable, (counts.get(syllable) ?? 0) + count);
        compoundCounts.set(characters[index], counts);
      });
    }
  }
  return compoundCounts;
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
  return new Map(
    [...readings].map(([zhuyin, weight]) => [zhuyin, weight / total]),
  );
}

/**
 * Returns `estimateReadings(hanzi)`, which gives zhuyin -> probability, most
 * probable first, for a word of `chewing` or `newWords` in either spelling.
 */
export function createReadingEstimator({chewing, terra, newWords, wordCounts}) {
  const listedReadings = new Map([
    ...[...chewing].map(([hanzi, value]) => [normalizeVariants(hanzi), value]),
    ...chewing,
  ]);
  const compoundCounts = countCompoundReadings(listedReadings, wordCounts);

  /** Multiplies the opinions of several sources, each `[readings, exponent]`. */
  function combineOpinions(character, opinions) {
    const scaledOpinions = opinions
      .filter(([readings]) => readings)
      .map(([readings, exponent]) => [smoothCounts(readings), exponent]);
    return scaleToLargest(
      [...(listedReadings.get(character)?.keys() ?? [])].map(syllable => [
        syllable,
        scaledOpinions.reduce(
          (product, [readings, exponent]) =>
            product * (MIN_SHARE + (readings.get(syllable) ?? 0)) ** exponent,
          1,
        ),
      ]),
    );
  }

  function getStandaloneReadings(character) {
    return combineOpinions(character, [
      [listedReadings.get(character), 0.6],
      [terra.get(character), 0.6],
      [compoundCounts.get(character), 0.3],
    ]);
  }

  function getBoundReadings(character) {
    return combineOpinions(character, [
      [listedReadings.get(character), 0.2],
      [compoundCounts.get(character), 1],
    ]);
  }

  function getTerraReadings(hanzi, likelihood) {
    const characters = [...hanzi];
    const isTaiwanSyllable = (syllable, index) =>
      syllable.endsWith('˙') ||
      listedReadings.get(characters[index])?.has(syllable);
    return [...smoothCounts(terra.get(hanzi) ?? [])]
      .filter(([zhuyin]) => zhuyin.split(' ').every(isTaiwanSyllable))
      .map(([zhuyin, weight]) => [zhuyin, weight * likelihood]);
  }

  function composeReadings(parts) {
    return combineReadings(
      parts.map(part => [
        ...(part.length === 1
          ? getBoundReadings(part)
          : smoothCounts(listedReadings.get(part))),
      ]),
    ).filter(([, likelihood]) => likelihood >= MIN_COMPOSED_LIKELIHOOD);
  }

  function getDictionaryReadings(hanzi) {
    if (newWords.has(hanzi)) {
      return [
        ...composeReadings(newWords.get(hanzi).parts),
        ...getTerraReadings(hanzi, 1),
      ];
    }
    if ([...hanzi].length === 1) {
      return [...getStandaloneReadings(hanzi)];
    }
    return [
      ...smoothCounts(listedReadings.get(hanzi)),
      ...getTerraReadings(hanzi, TERRA_ONLY_LIKELIHOOD),
    ];
  }

  return function estimateReadings(hanzi) {
    return normalizeBySound(scaleToLargest(getDictionaryReadings(hanzi)));
  };
}
