// Turns a corpus into 16-bit tokens.

import {
  BOUNDARY_TOKEN,
  FOREIGN_TOKEN,
  RARE_TOKEN,
} from '../../../engine/conversion/languageModel/format.js';
import {CLAUSE_END, NON_WORD} from './segmenter.js';

export const FIRST_WORD_TOKEN = FOREIGN_TOKEN + 1;
const MAX_TOKEN_COUNT = 0x10000;
const MIN_TOKEN_OCCURRENCE_COUNT = 2;

/**
 * Gives the most frequent items a token each, in order of falling count.
 * `tokens` maps an item's index to its token, and `indexes` maps it back.
 */
export function assignTokens(counts, maxTokenCount = MAX_TOKEN_COUNT) {
  const frequentIndexes = [...counts.keys()]
    .filter(index => counts[index] >= MIN_TOKEN_OCCURRENCE_COUNT)
    .sort((first, second) => counts[second] - counts[first])
    .slice(0, maxTokenCount - FIRST_WORD_TOKEN);
  const tokens = new Uint16Array(counts.length).fill(RARE_TOKEN);
  const indexes = new Uint32Array(FIRST_WORD_TOKEN + frequentIndexes.length);
  frequentIndexes.forEach((index, rank) => {
    tokens[index] = FIRST_WORD_TOKEN + rank;
    indexes[FIRST_WORD_TOKEN + rank] = index;
  });
  return {tokens, indexes};
}

/** Joins segmented `sources` into one stream, with a weight for each position. */
export function createWordStream(sources, assignment) {
  const length = sources.reduce(
    (sum, {wordIndexes}) => sum + wordIndexes.length,
    1,
  );
  const tokens = new Uint16Array(length).fill(BOUNDARY_TOKEN);
  const weights = new Float32Array(length);
  let position = 0;
  for (const {wordIndexes, weight} of sources) {
    for (let index = 0; index < wordIndexes.length; index++) {
      const wordIndex = wordIndexes[index];
      weights[position++] = weight;
      if (wordIndex !== CLAUSE_END) {
        tokens[position] =
          wordIndex === NON_WORD ? FOREIGN_TOKEN : assignment.tokens[wordIndex];
      }
    }
  }
  return {tokens, weights, tokenCount: assignment.indexes.length};
}
