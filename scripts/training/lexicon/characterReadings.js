// Weighs the readings of single characters.

import {STANDALONE_READINGS} from './readingLabels.js';
import {mapWeights, scaleToLargest, smoothCounts} from './readingWeights.js';

/** No single source can rule a reading out. */
const MIN_SOURCE_WEIGHT = 0.002;
/** The weight of a dictionary reading that STANDALONE_READINGS omits. */
const UNLABELLED_WEIGHT = 0.005;

const STANDALONE_EXPONENTS = {chewing: 0.6, terra: 0.6, compounds: 0.4};
const BOUND_EXPONENTS = {chewing: 0.3, terra: 0.3, compounds: 0.8};

/** Counts how each character is read inside the corpus's longer words. */
function countCompoundReadings(chewing, wordCounts) {
  const compoundCounts = new Map();
  for (const [hanzi, readings] of chewing) {
    const characters = [...hanzi];
    if (characters.length === 1 || !wordCounts.has(hanzi)) {
      continue;
    }
    for (const [zhuyin, weight] of smoothCounts(readings)) {
      const count = Math.sqrt(wordCounts.get(hanzi)) * weight;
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
 * A character's syllables are libchewing's, which are Taiwan's. Their weights
 * are a product of three sources: the two dictionaries and the corpus's
 * compounds. Bound readings apply inside a word, and standalone ones outside.
 */
export function createCharacterReadings({chewing, terra, wordCounts}) {
  const compounds = countCompoundReadings(chewing, wordCounts);
  const sources = Object.entries({chewing, terra, compounds});

  function multiplySources(character, exponents) {
    const factors = sources
      .filter(([, source]) => source.has(character))
      .map(([name, source]) => ({
        weights: smoothCounts(source.get(character)),
        exponent: exponents[name],
      }));
    const getWeight = syllable =>
      factors.reduce(
        (product, {weights, exponent}) =>
          product *
          (MIN_SOURCE_WEIGHT + (weights.get(syllable) ?? 0)) ** exponent,
        1,
      );
    const syllables = [...(chewing.get(character)?.keys() ?? [])];
    return scaleToLargest(
      syllables.map(syllable => [syllable, getWeight(syllable)]),
    );
  }

  function getStandaloneReadings(character) {
    const labels = STANDALONE_READINGS[character];
    if (!labels) {
      return multiplySources(character, STANDALONE_EXPONENTS);
    }
    return scaleToLargest([
      ...Object.entries(labels),
      ...mapWeights(chewing.get(character) ?? [], () => UNLABELLED_WEIGHT),
    ]);
  }

  return {
    getStandaloneReadings,
    getBoundReadings: character => multiplySources(character, BOUND_EXPONENTS),
  };
}
