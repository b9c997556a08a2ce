/**
 * The bundled words, indexed by a trie over the first symbols of their
 * syllables. Full, toneless and abbreviated input all reach the same node, and
 * differ only in the mask that filters its entries.
 */

import {UNKNOWN_WORD_ID} from '../languageModel/languageModel.js';
import {findChild, NO_NODE} from '../languageModel/ngramTable.js';
import {READING_COST_STEP, ROOT_NODE} from './format.js';
import {decodeReading, getFirstSymbol, getRhymeKey} from './syllableCode.js';

export const NO_ENTRY = -1;

export function createBundledLexicon(sections) {
  const {nodeSymbols, childStarts, entryStarts} = sections;
  const {rhymeKeys, wordIds, frequencies, readingCosts} = sections;
  const {syllables, syllableBases, mainEntries, textStarts, text} = sections;

  function findChildNode(node, firstSymbol) {
    return node === NO_NODE
      ? NO_NODE
      : findChild(nodeSymbols, childStarts, node, firstSymbol);
  }

  function getSyllableOffset(entryIndex, syllableCount) {
    return syllableBases[syllableCount] + entryIndex * syllableCount;
  }

  function getSyllables(entryIndex, syllableCount) {
    const offset = getSyllableOffset(entryIndex, syllableCount);
    return syllables.subarray(offset, offset + syllableCount);
  }

  function getReadingCost(entryIndex) {
    return readingCosts[entryIndex] * READING_COST_STEP;
  }

  function getHanzi(wordId) {
    let hanzi = '';
    for (let at = textStarts[wordId]; at < textStarts[wordId + 1]; at++) {
      hanzi += String.fromCharCode(text[at]);
    }
    return hanzi;
  }

  function getMainReading(wordId) {
    const syllableCount = Array.from(getHanzi(wordId)).length;
    return decodeReading(getSyllables(mainEntries[wordId], syllableCount));
  }

  function compareHanzi(wordId, hanzi) {
    const start = textStarts[wordId];
    const length = textStarts[wordId + 1] - start;
    for (let index = 0; index < length && index < hanzi.length; index++) {
      const difference = text[start + index] - hanzi.charCodeAt(index);
      if (difference !== 0) {
        return difference;
      }
    }
    return length - hanzi.length;
  }

  /** Binary search; word ids follow UTF-16 order. */
  function findWordId(hanzi) {
    let low = 0;
    let high = mainEntries.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      const order = compareHanzi(middle, hanzi);
      if (order === 0) {
        return middle;
      }
      if (order < 0) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return UNKNOWN_WORD_ID;
  }

  /** The entries that share the first symbols and rhyme key of a reading. */
  function findHomophones(syllableCodes) {
    const node = syllableCodes
      .map(getFirstSymbol)
      .reduce(findChildNode, ROOT_NODE);
    if (node === NO_NODE) {
      return [];
    }
    const rhymeKey = getRhymeKey(syllableCodes);
    const end = entryStarts[node + 1];
    const entryIndexes = [];
    for (let index = entryStarts[node]; index < end; index++) {
      if (rhymeKeys[index] === rhymeKey) {
        entryIndexes.push(index);
      }
    }
    return entryIndexes;
  }

  /** Where a text and its reading are listed: `{wordId, entryIndex}`. */
  function findListing(hanzi, syllableCodes) {
    const wordId = findWordId(hanzi);
    if (wordId === UNKNOWN_WORD_ID) {
      return {wordId, entryIndex: NO_ENTRY};
    }
    const isListing = entryIndex => {
      const offset = getSyllableOffset(entryIndex, syllableCodes.length);
      return (
        wordIds[entryIndex] === wordId &&
        syllableCodes.every((code, index) => code === syllables[offset + index])
      );
    };
    if (
      hanzi.length === syllableCodes.length &&
      isListing(mainEntries[wordId])
    ) {
      return {wordId, entryIndex: mainEntries[wordId]};
    }
    return {
      wordId,
      entryIndex: findHomophones(syllableCodes).find(isListing) ?? NO_ENTRY,
    };
  }

  return {
    entryStarts,
    rhymeKeys,
    wordIds,
    frequencies,
    syllables,
    findChildNode,
    getSyllableOffset,
    getSyllables,
    getReadingCost,
    getHanzi,
    getMainReading,
    findWordId,
    findHomophones,
    findListing,
  };
}
