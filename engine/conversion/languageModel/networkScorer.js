// A feed-forward network over the last three words, in integer arithmetic. It
// scores sequences that no n-gram holds, from the similarity of their words.

import {
  BOUNDARY_ROW,
  LEAK_BITS,
  NETWORK_DIMENSION,
  RARE_TOKEN,
  VECTOR_SCALE,
} from './format.js';

// A state holds the rows of the last three words, nearest first, and then the
// hidden layer, which is computed on first use: most states are pruned unread.
const CONTEXT_LENGTH = 3;
const HAS_HIDDEN_SLOT = CONTEXT_LENGTH;
const HIDDEN_SLOT = HAS_HIDDEN_SLOT + 1;
export const NETWORK_STATE_LENGTH = HIDDEN_SLOT + NETWORK_DIMENSION;

/** Each context position has a table of vectors; the output table is last. */
const OUTPUT_TABLE = CONTEXT_LENGTH;

const LEAK_ROUNDING = 1 << (LEAK_BITS - 1);

export const SCORE_PER_NAT = VECTOR_SCALE * VECTOR_SCALE;

export function createNetworkScorer(sections) {
  const {wordTokens, firstCharacters, lastCharacters} = sections;
  const {tableStarts, wordVectorCounts, vectors} = sections;

  /** A word without a vector of its own uses that of one of its characters. */
  function findVector(table, row) {
    let index = wordTokens[row];
    if (index === RARE_TOKEN || index >= wordVectorCounts[table]) {
      const characters =
        table === OUTPUT_TABLE ? firstCharacters : lastCharacters;
      index = wordVectorCounts[table] + characters[row];
    }
    return (tableStarts[table] + index) * NETWORK_DIMENSION;
  }

  function writeHiddenLayer(states, offset) {
    // An interpreter reads a local variable faster than a captured one.
    const values = vectors;
    let first = findVector(0, states[offset]);
    let second = findVector(1, states[offset + 1]);
    let third = findVector(2, states[offset + 2]);
    const end = offset + NETWORK_STATE_LENGTH;
    for (let slot = offset + HIDDEN_SLOT; slot < end; slot++) {
      const sum = values[first++] + values[second++] + values[third++];
      states[slot] = sum > 0 ? sum : (sum + LEAK_ROUNDING) >> LEAK_BITS;
    }
    states[offset + HAS_HIDDEN_SLOT] = 1;
  }

  function writeStartState(states, offset) {
    states.fill(BOUNDARY_ROW, offset, offset + CONTEXT_LENGTH);
    states[offset + HAS_HIDDEN_SLOT] = 0;
  }

  /** Returns ln(P(word | context) / P(word)) times SCORE_PER_NAT. */
  function getScore(states, offset, row) {
    if (states[offset + HAS_HIDDEN_SLOT] === 0) {
      writeHiddenLayer(states, offset);
    }
    const values = vectors;
    let index = findVector(OUTPUT_TABLE, row);
    let score = 0;
    const end = offset + NETWORK_STATE_LENGTH;
    for (let slot = offset + HIDDEN_SLOT; slot < end; slot++) {
      score += states[slot] * values[index++];
    }
    return score;
  }

  function writeNextState(states, offset, row, nextStates, nextOffset) {
    nextStates[nextOffset + 2] = states[offset + 1];
    nextStates[nextOffset + 1] = states[offset];
    nextStates[nextOffset] = row;
    nextStates[nextOffset + HAS_HIDDEN_SLOT] = 0;
  }

  return {writeStartState, getScore, writeNextState};
}
