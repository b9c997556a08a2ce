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
  RHYME_KEY_MASK,
} from './lexicon/syllableCode.js';
import {ZHUYIN_SYMBOLS} from '../zhuyin/symbols.js';

const NO_WORDS = Object.freeze([]);

function getEdgeKey(node, firstSymbol) {
  return node * ZHUYIN_SYMBOLS.length + firstSymbol;
}

/** The index after the last of `words` whose freq is at most `freq`. */
function findInsertionIndex(words, freq) {
  let low = 0;
  let high = words.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (words[middle].freq <= freq) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function createUserLexicon() {
  const childNodes = new Map();
  /** By node: `{words, rhymeKeys}`, ascending by freq and then by last change. */
  let buckets = [null];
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
      childNodes.set(edgeKey, buckets.length);
      buckets.push(null);
    }
    return childNodes.get(edgeKey);
  }

  /** The `maxCount` most frequent words of a node whose masked rhyme key fits. */
  function findWords({userNode, rhymeKey, rhymeMask}, maxCount) {
    const bucket = buckets[userNode];
    if (!bucket) {
      return NO_WORDS;
    }
    const {words, rhymeKeys} = bucket;
    const foundWords = [];
    for (let index = rhymeKeys.length - 1; index >= 0; index--) {
      if ((rhymeKeys[index] & rhymeMask) === rhymeKey) {
        foundWords.push(words[index]);
        if (foundWords.length >= maxCount) {
          break;
        }
      }
    }
    return foundWords;
  }

  /** The `maxCount` most frequent words that have a reading, in any tones. */
  function findHomophones(syllables, maxCount) {
    const userNode = syllables
      .map(getFirstSymbol)
      .reduce(findChildNode, ROOT_NODE);
    return findWords(
      {userNode, rhymeKey: getRhymeKey(syllables), rhymeMask: RHYME_KEY_MASK},
      maxCount,
    );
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
    const {words, rhymeKeys} = buckets[word.node];
    const index = words.lastIndexOf(word);
    words.splice(index, 1);
    rhymeKeys.splice(index, 1);
    wordsByHanzi.set(
      hanzi,
      getWordsByHanzi(hanzi).filter(each => each !== word),
    );
    addTotalFrequency(word.source, -word.freq);
    version++;
  }

  /** Adds a word, or replaces the one with the same `hanzi` and `zhuyin`. */
  function setWord({hanzi, zhuyin, freq, source}) {
    deleteWord({hanzi, zhuyin});
    const syllables = encodeReading({hanzi, zhuyin});
    const node = syllables
      .map(getFirstSymbol)
      .reduce(ensureChildNode, ROOT_NODE);
    const word = {hanzi, zhuyin, freq, source, syllables, node, listing: null};
    const rhymeKey = getRhymeKey(syllables);
    const bucket = buckets[node];
    if (bucket) {
      const index = findInsertionIndex(bucket.words, freq);
      bucket.words.splice(index, 0, word);
      bucket.rhymeKeys.splice(index, 0, rhymeKey);
    } else {
      buckets[node] = {words: [word], rhymeKeys: [rhymeKey]};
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
    buckets = [null];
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
    findWords,
    findHomophones,
    getWordsByHanzi,
    getSuccessors,
    getTotalFrequency,
    /** Changes whenever a word or a bigram does. */
    getVersion: () => version,
  };
}
