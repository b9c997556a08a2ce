// A back-off trigram model stored as a trie in parallel arrays.

import {BOUNDARY_TOKEN, CONTEXT_BLOCK_BITS} from './format.js';

export const NO_NODE = -1;

/** Binary search for `token` among the children of node `parent`. */
export function findChild(tokens, childStarts, parent, token) {
  let low = childStarts[parent];
  let high = childStarts[parent + 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    const middleToken = tokens[middle];
    if (middleToken < token) {
      low = middle + 1;
    } else if (middleToken > token) {
      high = middle;
    } else {
      return middle;
    }
  }
  return NO_NODE;
}

/**
 * Only a node with children is a context, with a back-off weight and a child
 * range. Returns the context of `node`, or NO_NODE. A unigram's is its token.
 */
export function getContext(contextRanks, blockContexts, node) {
  const rank = contextRanks[node];
  return rank > 0
    ? blockContexts[node >> CONTEXT_BLOCK_BITS] + rank - 1
    : NO_NODE;
}

/** A state holds the contexts of the last token and of the last two. */
export const NGRAM_STATE_LENGTH = 2;

export function createNgramScorer(table) {
  const {tokens, costs, contextRanks, blockContexts, backoffs, childStarts} =
    table;

  function writeStartState(states, offset) {
    states[offset] = BOUNDARY_TOKEN;
    states[offset + 1] = NO_NODE;
  }

  /** Returns the cost of `token` in steps. `nextStates` may be `states`, or null. */
  function appendToken(states, offset, token, nextStates, nextOffset) {
    const shortContext = states[offset];
    const longContext = states[offset + 1];
    const bigram = findChild(tokens, childStarts, shortContext, token);
    const hasBigram = bigram !== NO_NODE;
    if (nextStates !== null) {
      nextStates[nextOffset] = token;
      nextStates[nextOffset + 1] = hasBigram
        ? getContext(contextRanks, blockContexts, bigram)
        : NO_NODE;
    }
    const cost = hasBigram
      ? costs[bigram]
      : backoffs[shortContext] + costs[token];
    if (longContext === NO_NODE) {
      return cost;
    }
    // The table holds a trigram only with its last bigram.
    const trigram = hasBigram
      ? findChild(tokens, childStarts, longContext, token)
      : NO_NODE;
    return trigram === NO_NODE ? backoffs[longContext] + cost : costs[trigram];
  }

  const getLastToken = (states, offset) => states[offset];

  return {writeStartState, appendToken, getLastToken};
}
