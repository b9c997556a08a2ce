/**
 * The user's words and bigrams in memory. Words are indexed like the bundled
 * ones, by a trie over first symbols, so a lookup reads one node's words only.
 */

import {NO_NODE} from './languageModel/ngramTable.js';
import {ROOT_NODE} from './lexicon/format.js';
import {
  encodeReading,
  getFirstSymbol,
  getRhymeKey,
} from './lexicon/syllableCode.js';
import {ZHUYIN_SYMBOLS} from '../zhuyin/symbols.js';

const NO_WORDS = Object.freeze([]);

function getEdgeKey(node, firstSymbol) {
  return node * ZHUYIN_SYMBOLS.length + firstSymbol;
}

/** Inserts `word` after the last of `words` whose freq is not higher. */
function insertByFrequency(words, word) {
  let low = 0;
  let high = words.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (words[middle].freq <= word.freq) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  words.splice(low, 0, word);
}

export function createUserLexicon() {
  const childNodes = new Map();
  const wordsByNode = new Map();
  const wordsByHanzi = new Map();
  const successorsByHanzi = new Map();
  const totalFrequencyBySource = new Map();
  let version = 0;

  function findChildNode(node, firstSymbol) {
    return childNodes.get(getEdgeKey(node, firstSymbol)) ?? NO_NODE;
  }

  function ensureChildNode(node, firstSymbol) {
    const edgeKey = getEdgeKey(node, firstSymbol);
    if (!childNodes.has(edgeKey)) {
      childNodes.set(edgeKey, childNodes.size + 1);
    }
    return childNodes.get(edgeKey);
  }

  /** A node's words in ascending order of freq, then of last change. */
  function getNodeWords(node) {
    return wordsByNode.get(node) ?? NO_WORDS;
  }

  /** One word for each reading of `hanzi`. */
  function getWordsByHanzi(hanzi) {
    return wordsByHanzi.get(hanzi) ?? NO_WORDS;
  }

  function getTotalFrequency(source) {
    return totalFrequencyBySource.get(source) ?? 0;
  }

  function addTotalFrequency(source, freq) {
    totalFrequencyBySource.set(source, getTotalFrequency(source) + freq);
  }

  function deleteWord({hanzi, zhuyin}) {
    const word = getWordsByHanzi(hanzi).find(each => each.zhuyin === zhuyin);
    if (!word) {
      return;
    }
    for (const words of [getWordsByHanzi(hanzi), getNodeWords(word.node)]) {
      words.splice(words.lastIndexOf(word), 1);
    }
    addTotalFrequency(word.source, -word.freq);
    version++;
  }

  /** Adds a word, or replaces the one with the same `hanzi` and `zhuyin`. */
  function setWord({hanzi, zhuyin, freq, source}) {
    deleteWord({hanzi, zhuyin});
    const syllables = encodeReading({hanzi, zhuyin});
    const rhymeKey = getRhymeKey(syllables);
    const node = syllables
      .map(getFirstSymbol)
      .reduce(ensureChildNode, ROOT_NODE);
    const word = {hanzi, zhuyin, freq, source, syllables, rhymeKey, node};
    if (wordsByNode.has(node)) {
      insertByFrequency(wordsByNode.get(node), word);
    } else {
      wordsByNode.set(node, [word]);
    }
    wordsByHanzi.set(hanzi, getWordsByHanzi(hanzi).concat(word));
    addTotalFrequency(source, freq);
    version++;
  }

  /** Returns `{counts: Map<hanzi, count>, totalCount}`, or null. */
  function getSuccessors(hanzi) {
    return successorsByHanzi.get(hanzi) ?? null;
  }

  /** A `count` of 0 deletes the bigram. */
  function setBigram({prev, next, count}) {
    if (!successorsByHanzi.has(prev)) {
      successorsByHanzi.set(prev, {counts: new Map(), totalCount: 0});
    }
    const successors = successorsByHanzi.get(prev);
    successors.totalCount += count - (successors.counts.get(next) ?? 0);
    successors.counts.delete(next);
    if (count > 0) {
      successors.counts.set(next, count);
    }
    version++;
  }

  function clear() {
    childNodes.clear();
    wordsByNode.clear();
    wordsByHanzi.clear();
    successorsByHanzi.clear();
    totalFrequencyBySource.clear();
    version++;
  }

  return {
    setWord,
    deleteWord,
    setBigram,
    clear,
    findChildNode,
    getNodeWords,
    getWordsByHanzi,
    getSuccessors,
    getTotalFrequency,
    /** Changes whenever a word or a bigram does. */
    getVersion: () => version,
  };
}
