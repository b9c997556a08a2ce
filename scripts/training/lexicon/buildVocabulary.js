import {segmentCorpus} from '../corpus/segmentCorpus.js';
import {normalizeVariants} from '../corpus/variants.js';
import {discoverWords} from './discoverWords.js';

// A dictionary count adds its square root, times these, to the corpus count.
const CHEWING_PRIOR_WEIGHT = 0.1;
const ESSAY_PRIOR_WEIGHT = 0.02;
const MIN_PRIOR_COUNT = 0.05;

function getChewingCounts(chewing) {
  const counts = new Map();
  for (const [hanzi, readings] of chewing) {
    const word = normalizeVariants(hanzi);
    counts.set(word, Math.max(counts.get(word) ?? 0, ...readings.values()));
  }
  return counts;
}

/**
 * Segments `sources` with libchewing's words, adds the words that this reveals,
 * and segments again. Returns `{corpus, newWords}`.
 */
export function buildVocabulary(sources, {chewing, terra, essay}, criteria) {
  const chewingCounts = getChewingCounts(chewing);
  const getPriorCount = word =>
    MIN_PRIOR_COUNT +
    CHEWING_PRIOR_WEIGHT * Math.sqrt(chewingCounts.get(word) ?? 0) +
    ESSAY_PRIOR_WEIGHT * Math.sqrt(essay.get(word) ?? 0);

  const baseWords = [...chewingCounts.keys()];
  const baseCorpus = segmentCorpus(sources, {
    words: baseWords,
    initialCounts: baseWords.map(word => chewingCounts.get(word) + 1),
    priorCounts: baseWords.map(getPriorCount),
  });

  const listedWords = new Set([...essay.keys(), ...terra.keys()]);
  const newWords = discoverWords(baseCorpus, listedWords, criteria);
  const words = [...baseWords, ...newWords.keys()];
  const corpus = segmentCorpus(sources, {
    words,
    initialCounts: [
      ...baseCorpus.counts,
      ...[...newWords.values()].map(word => word.count),
    ],
    priorCounts: words.map(getPriorCount),
  });
  return {corpus, newWords};
}
