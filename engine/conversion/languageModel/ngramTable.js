// A back-off n-gram model stored as a trie in parallel arrays.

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
 * Returns `appendToken(states, offset, token, nextStates, nextOffset)`, which
 * gives the cost of `token` in steps and writes the next context, in place if
 * asked. A context is `order - 1` slots: the nodes of the last token, the last
 * two tokens and so on, with NO_NODE after the longest that the table holds.
 */
export function createNgramScorer(
  {tokens, costs, backoffs, childStarts},
  order,
) {
  const contextLength = order - 1;

  return function appendToken(states, offset, token, nextStates, nextOffset) {
    let node = token;
    let cost = costs[token];
    for (let slot = 0; slot < contextLength; slot++) {
      const context = states[offset + slot];
      nextStates[nextOffset + slot] = node;
      if (context < 0) {
        node = context;
        continue;
      }
      // The table holds the suffix of each n-gram, so one miss ends the search.
      if (node >= 0) {
        node = findChild(tokens, childStarts, context, token);
      }
      cost = node >= 0 ? costs[node] : cost + backoffs[context];
    }
    return cost;
  };
}
