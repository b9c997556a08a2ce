import {createSegmenter} from './segmenter.js';

const ITERATION_COUNT = 2;
const MAX_FORUM_RATIO = 2;

/** Limits the forum's part of `count` to a multiple of the rest, `editedCount`. */
export function limitForumCount(count, editedCount) {
  return Math.min(count, (1 + MAX_FORUM_RATIO) * editedCount);
}

/** Adds the weighted occurrences in segmented `sources` to `priorCounts`. */
export function countWords(sources, priorCounts) {
  const counts = Float64Array.from(priorCounts);
  for (const {wordIndexes, weight} of sources) {
    for (let position = 0; position < wordIndexes.length; position++) {
      if (wordIndexes[position] >= 0) {
        counts[wordIndexes[position]] += weight;
      }
    }
  }
  return counts;
}

/**
 * Alternates segmentation and counting, starting from `initialCounts`. Returns
 * the corpus `{words, counts, sources}`, where each source has gained
 * `wordIndexes`, and `counts` are weighted by source and include `priorCounts`.
 */
export function segmentCorpus(sources, {words, initialCounts, priorCounts}) {
  let corpus = {words, counts: initialCounts};
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const segmentClauses = createSegmenter(words, corpus.counts);
    const segmentedSources = sources.map(source => ({
      ...source,
      wordIndexes: segmentClauses(source.text),
    }));
    corpus = {
      words,
      counts: countWords(segmentedSources, priorCounts),
      sources: segmentedSources,
    };
  }
  return corpus;
}
