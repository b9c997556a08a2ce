import {CLAUSE_SEPARATOR} from './clauses.js';
import {createWordTrie, NOT_FOUND, ROOT_NODE} from './wordTrie.js';

/** Values in a segmentation that are not word indexes. */
export const CLAUSE_END = -1;
export const NON_WORD = -2;

const NON_WORD_COST = 100;

/**
 * Returns `segmentClauses(text)`, which gives the most probable sequence of
 * word indexes under the unigram `counts` (Viterbi search). Each clause of
 * `text` ends with CLAUSE_SEPARATOR, and of the result with CLAUSE_END.
 */
export function createSegmenter(words, counts) {
  const {followEdge, getWordIndex} = createWordTrie(words);
  const wordLengths = Uint8Array.from(words, word => word.length);
  const total = counts.reduce((sum, count) => sum + count, 0);
  const wordCosts = Float64Array.from(counts, count => Math.log(total / count));
  // The best path from each offset to the end of the current clause.
  const pathCosts = [];
  const firstWords = [];

  function searchClause(text, start, length) {
    while (pathCosts.length <= length) {
      pathCosts.push(0);
      firstWords.push(NON_WORD);
    }
    pathCosts[length] = 0;
    for (let offset = length - 1; offset >= 0; offset--) {
      pathCosts[offset] = pathCosts[offset + 1] + NON_WORD_COST;
      firstWords[offset] = NON_WORD;
      let node = ROOT_NODE;
      for (let end = offset + 1; end <= length; end++) {
        node = followEdge(node, text.charCodeAt(start + end - 1));
        if (node === NOT_FOUND) {
          break;
        }
        const wordIndex = getWordIndex(node);
        if (wordIndex === NOT_FOUND) {
          continue;
        }
        const cost = wordCosts[wordIndex] + pathCosts[end];
        if (cost < pathCosts[offset]) {
          pathCosts[offset] = cost;
          firstWords[offset] = wordIndex;
        }
      }
    }
  }

  return function segmentClauses(text) {
    const wordIndexes = new Int32Array(text.length);
    let wordCount = 0;
    for (let start = 0; start < text.length;) {
      const length = text.indexOf(CLAUSE_SEPARATOR, start) - start;
      searchClause(text, start, length);
      for (let offset = 0; offset < length;) {
        const wordIndex = firstWords[offset];
        wordIndexes[wordCount++] = wordIndex;
        offset += wordIndex === NON_WORD ? 1 : wordLengths[wordIndex];
      }
      wordIndexes[wordCount++] = CLAUSE_END;
      start += length + 1;
    }
    return wordIndexes.slice(0, wordCount);
  };
}
