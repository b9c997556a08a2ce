import {
  BOUNDARY_TOKEN,
  RARE_TOKEN,
} from '../../../engine/conversion/languageModel/format.js';
import {
  assignTokens,
  createWordStream,
  FIRST_WORD_TOKEN,
} from '../corpus/tokenStreams.js';
import {countNgrams} from '../ngrams/countNgrams.js';

const MAX_PART_COUNT = 3;

/**
 * For each n-gram, counts its most frequent extension by one word, and how
 * often it starts and ends a clause.
 */
function countNeighbours({levelStarts, tokens, parents, suffixes, counts}) {
  const topExtensionCounts = new Uint32Array(levelStarts.at(-2));
  const startCounts = topExtensionCounts.slice();
  const endCounts = topExtensionCounts.slice();

  function addNeighbour(node, token, count, boundaryCounts) {
    if (token === BOUNDARY_TOKEN) {
      boundaryCounts[node] = count;
    } else if (token !== RARE_TOKEN && count > topExtensionCounts[node]) {
      topExtensionCounts[node] = count;
    }
  }

  const firstTokens = tokens.slice();
  for (let node = levelStarts[1]; node < tokens.length; node++) {
    firstTokens[node] = firstTokens[parents[node]];
    addNeighbour(parents[node], tokens[node], counts[node], endCounts);
    addNeighbour(suffixes[node], firstTokens[node], counts[node], startCounts);
  }
  return {topExtensionCounts, startCounts, endCounts};
}

function listTokens({levelStarts, tokens, parents}, node) {
  const nodeTokens = [tokens[node]];
  for (let current = node; current >= levelStarts[1];) {
    current = parents[current];
    nodeTokens.unshift(tokens[current]);
  }
  return nodeTokens;
}

/** Pointwise mutual information, in nats, across the n-gram's weakest joint. */
function measureAssociation(trie, node, firstToken, totalCount) {
  const {tokens, parents, suffixes, counts} = trie;
  const countProduct = Math.max(
    counts[parents[node]] * counts[tokens[node]],
    counts[firstToken] * counts[suffixes[node]],
  );
  return Math.log((counts[node] * totalCount) / countProduct);
}

/**
 * Finds runs of two or three words in a segmented corpus that behave as one
 * word. Returns hanzi -> `{count, parts}`.
 *
 * `criteria.listed` applies to a run that is in `listedWords`, and
 * `criteria.unlisted` to any other. `minEditedCount` counts occurrences outside
 * forum text. `maxExtensionShare` and `minBoundaryShare` reject fragments, which
 * keep to one neighbour, or never start or never end a clause.
 */
export function discoverWords(corpus, listedWords, criteria) {
  const assignment = assignTokens(corpus.counts);
  const stream = createWordStream(
    corpus.sources.map(source => ({...source, weight: source.isForum ? 0 : 1})),
    assignment,
  );
  const trie = countNgrams(stream, MAX_PART_COUNT + 1);
  const {levelStarts, counts, weights: editedCounts} = trie;
  const {topExtensionCounts, startCounts, endCounts} = countNeighbours(trie);
  const knownWords = new Set(corpus.words);
  const newWords = new Map();
  for (let node = levelStarts[1]; node < levelStarts[MAX_PART_COUNT]; node++) {
    const count = counts[node];
    if (count < criteria.listed.minCount) {
      continue;
    }
    const tokens = listTokens(trie, node);
    const parts = tokens.map(token => corpus.words[assignment.indexes[token]]);
    const hanzi = parts.join('');
    const limits = listedWords.has(hanzi) ? criteria.listed : criteria.unlisted;
    const isWord =
      tokens.every(token => token >= FIRST_WORD_TOKEN) &&
      hanzi.length <= limits.maxLength &&
      count >= limits.minCount &&
      editedCounts[node] >= limits.minEditedCount &&
      topExtensionCounts[node] <= count * limits.maxExtensionShare &&
      Math.min(startCounts[node], endCounts[node]) >=
        count * limits.minBoundaryShare &&
      measureAssociation(trie, node, tokens[0], stream.tokens.length) >=
        limits.minAssociation;
    if (isWord && !knownWords.has(hanzi)) {
      newWords.set(hanzi, {count, parts});
    }
  }
  return newWords;
}
