import {BOUNDARY_TOKEN} from '../../../engine/conversion/languageModel/format.js';
import {findChild} from '../../../engine/conversion/languageModel/ngramTable.js';

/** Sorts positions by the `order` tokens that start there (LSD radix sort). */
function sortPositions({tokens, tokenCount}, order) {
  let positions = new Uint32Array(tokens.length - 1).map((_, index) => index);
  let sortedPositions = new Uint32Array(positions.length);
  const paddedTokens = new Uint16Array(tokens.length + order);
  paddedTokens.set(tokens);
  for (let depth = order - 1; depth >= 0; depth--) {
    const starts = new Uint32Array(tokenCount + 1);
    for (let position = 0; position < positions.length; position++) {
      starts[paddedTokens[position + depth] + 1]++;
    }
    for (let token = 0; token < tokenCount; token++) {
      starts[token + 1] += starts[token];
    }
    for (let index = 0; index < positions.length; index++) {
      const position = positions[index];
      sortedPositions[starts[paddedTokens[position + depth]]++] = position;
    }
    [positions, sortedPositions] = [sortedPositions, positions];
  }
  return positions;
}

/**
 * Calls `visit(position, depth, isNew)` for each n-gram occurrence in sorted
 * order. `depth` is the n-gram's length minus one. No n-gram spans a boundary.
 */
function visitNgrams(tokens, positions, order, visit) {
  const previousTokens = new Int32Array(order).fill(-1);
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index];
    let isNew = false;
    for (let depth = 0; depth < order; depth++) {
      const token = tokens[position + depth];
      isNew ||= token !== previousTokens[depth];
      previousTokens[depth] = token;
      visit(position, depth, isNew);
      if (depth > 0 && token === BOUNDARY_TOKEN) {
        break;
      }
    }
  }
}

/** Returns each context's first child, given each node's parent in trie order. */
function indexChildren(parents, levelStarts) {
  const childStarts = new Uint32Array(levelStarts.at(-2) + 1);
  childStarts[0] = levelStarts[1];
  for (let node = levelStarts[1]; node < parents.length; node++) {
    childStarts[parents[node] + 1]++;
  }
  for (let node = 1; node < childStarts.length; node++) {
    childStarts[node] += childStarts[node - 1];
  }
  return childStarts;
}

function linkSuffixes({tokens, parents, childStarts, levelStarts}) {
  const suffixes = new Uint32Array(tokens.length);
  for (let node = levelStarts[1]; node < tokens.length; node++) {
    suffixes[node] =
      node < levelStarts[2]
        ? tokens[node]
        : findChild(tokens, childStarts, suffixes[parents[node]], tokens[node]);
  }
  return suffixes;
}

/**
 * Counts the n-grams of a stream `{tokens, weights, tokenCount}`, which starts
 * and ends with a boundary and has one weight a position.
 *
 * The result is a trie in parallel arrays, ordered by length and then by
 * tokens; the node of a unigram is its token. `parents` holds each n-gram
 * without its last token, and `suffixes` without its first.
 */
export function countNgrams(stream, order) {
  const positions = sortPositions(stream, order);
  const levelSizes = new Uint32Array(order);
  visitNgrams(stream.tokens, positions, order, (position, depth, isNew) => {
    levelSizes[depth] += isNew ? 1 : 0;
  });
  levelSizes[0] = stream.tokenCount;
  const levelStarts = [0];
  levelSizes.forEach(size => levelStarts.push(levelStarts.at(-1) + size));

  const nodeCount = levelStarts[order];
  const tokens = new Uint16Array(nodeCount);
  const parents = new Uint32Array(nodeCount);
  const counts = new Uint32Array(nodeCount);
  const weights = new Float64Array(nodeCount);
  const path = Int32Array.from(levelStarts, start => start - 1);
  visitNgrams(stream.tokens, positions, order, (position, depth, isNew) => {
    if (isNew) {
      const token = stream.tokens[position + depth];
      path[depth] = depth === 0 ? token : path[depth] + 1;
      tokens[path[depth]] = token;
      parents[path[depth]] = depth === 0 ? 0 : path[depth - 1];
    }
    counts[path[depth]]++;
    weights[path[depth]] += stream.weights[position];
  });

  const childStarts = indexChildren(parents, levelStarts);
  const trie = {levelStarts, tokens, parents, childStarts, counts, weights};
  return {...trie, suffixes: linkSuffixes(trie)};
}
