// Turns a corpus into streams of 16-bit tokens: {tokens, weights, tokenCount}.

import {
  BOUNDARY_TOKEN,
  FOREIGN_TOKEN,
  RARE_TOKEN,
} from '../../../engine/conversion/languageModel/format.js';
import {CLAUSE_SEPARATOR, FOREIGN_MARK} from './clauses.js';
import {CLAUSE_END} from './segmenter.js';

export const FIRST_WORD_TOKEN = FOREIGN_TOKEN + 1;
const MAX_TOKEN_COUNT = 0x10000;
const MIN_TOKEN_OCCURRENCE_COUNT = 2;

/**
 * Gives the most frequent items a token each, in order of falling count.
 * `tokens` maps an item's index to its token, and `indexes` maps it back.
 */
export function assignTokens(counts) {
  const frequentIndexes = [...counts.keys()]
    .filter(index => counts[index] >= MIN_TOKEN_OCCURRENCE_COUNT)
    .sort((first, second) => counts[second] - counts[first])
    .slice(0, MAX_TOKEN_COUNT - FIRST_WORD_TOKEN);
  const tokens = new Uint16Array(counts.length).fill(RARE_TOKEN);
  const indexes = new Uint32Array(FIRST_WORD_TOKEN + frequentIndexes.length);
  frequentIndexes.forEach((index, rank) => {
    tokens[index] = FIRST_WORD_TOKEN + rank;
    indexes[FIRST_WORD_TOKEN + rank] = index;
  });
  return {tokens, indexes};
}

/** Assigns tokens to the characters of `sources`, indexed by UTF-16 code unit. */
export function assignCharacterTokens(sources) {
  const counts = new Uint32Array(MAX_TOKEN_COUNT);
  for (const {text} of sources) {
    for (let position = 0; position < text.length; position++) {
      counts[text.charCodeAt(position)]++;
    }
  }
  const assignment = assignTokens(counts);
  assignment.tokens[CLAUSE_SEPARATOR.charCodeAt(0)] = BOUNDARY_TOKEN;
  assignment.tokens[FOREIGN_MARK.charCodeAt(0)] = FOREIGN_TOKEN;
  return assignment;
}

/** Each part is `{length, weight, getToken(position)}`. */
function concatenateParts(parts, tokenCount) {
  const length = parts.reduce((sum, part) => sum + part.length, 1);
  const tokens = new Uint16Array(length).fill(BOUNDARY_TOKEN);
  const weights = new Float32Array(length);
  let start = 0;
  for (const part of parts) {
    for (let position = 0; position < part.length; position++) {
      tokens[start + position + 1] = part.getToken(position);
    }
    weights.fill(part.weight, start, start + part.length);
    start += part.length;
  }
  return {tokens, weights, tokenCount};
}

export function createWordStream(sources, {tokens, indexes}) {
  const parts = sources.map(({wordIndexes, weight}) => ({
    length: wordIndexes.length,
    weight,
    getToken(position) {
      const wordIndex = wordIndexes[position];
      if (wordIndex >= 0) {
        return tokens[wordIndex];
      }
      return wordIndex === CLAUSE_END ? BOUNDARY_TOKEN : FOREIGN_TOKEN;
    },
  }));
  return concatenateParts(parts, indexes.length);
}

export function createCharacterStream(sources, {tokens, indexes}) {
  const parts = sources.map(({text, weight}) => ({
    length: text.length,
    weight,
    getToken: position => tokens[text.charCodeAt(position)],
  }));
  return concatenateParts(parts, indexes.length);
}
