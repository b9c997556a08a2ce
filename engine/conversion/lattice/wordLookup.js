/**
 * Finds the user's and the bundled words that a span can spell.
 *
 * A word is `{key, wordId, entryIndex, userWord, unigramCost, readingCost}`;
 * two words have the same `key` exactly when they have the same text.
 *
 * A match is an edge of the word lattice: a `word`, the `span` and `tier` of its
 * typing, and the cost of that reading in each typing style.
 */

import {NO_NODE} from '../languageModel/ngramTable.js';
import {matchReading} from './toneMatching.js';
import {OMITTED_TONE_COST} from './typingStyles.js';

/** Pruning assumes that context leaves this many 16ths of a unigram cost. */
const LOOKAHEAD_SIXTEENTHS = 8;

function getLookaheadCost(unigramCost) {
  return (unigramCost * LOOKAHEAD_SIXTEENTHS) >> 4;
}

function createMatch(span, reading, word) {
  const cost = reading.cost + word.readingCost;
  return {
    span,
    word,
    tier: reading.tier,
    omittedToneCount: reading.omittedToneCount,
    lookaheadCost: getLookaheadCost(word.unigramCost),
    tonedCost:
      span.tonedCost + cost + reading.omittedToneCount * OMITTED_TONE_COST,
    tonelessCost: span.tonelessCost + cost,
    initialsCost: span.initialsCost + cost,
  };
}

export function createWordLookup(resources, {toneOptional}) {
  const {lexicon, model, userLexicon, userModel} = resources;
  const {entryStarts, rhymeKeys, wordIds, syllables} = lexicon;

  function findUserMatches(span, maxCost, maxCount) {
    const {rhymeKey, rhymeMask} = span;
    const userWords = userLexicon.getNodeWords(span.userNode);
    const matches = [];
    let remainingCount = maxCount;
    for (let index = userWords.length - 1; index >= 0; index--) {
      const userWord = userWords[index];
      if ((userWord.rhymeKey & rhymeMask) !== rhymeKey) {
        continue;
      }
      const reading = matchReading(span, userWord.syllables, 0, toneOptional);
      if (reading === null || reading.cost > maxCost) {
        continue;
      }
      const word = userModel.describeWord(userWord);
      if (reading.cost + getLookaheadCost(word.unigramCost) <= maxCost) {
        matches.push(createMatch(span, reading, word));
      }
      if (--remainingCount <= 0) {
        break;
      }
    }
    return matches;
  }

  function appendBundledMatches(matches, span, maxCost, maxCount) {
    const {rhymeKey, rhymeMask} = span;
    const userEntryIndexes = matches.map(match => match.word.entryIndex);
    const end = entryStarts[span.node + 1];
    for (let index = entryStarts[span.node]; index < end; index++) {
      if ((rhymeKeys[index] & rhymeMask) !== rhymeKey) {
        continue;
      }
      const wordId = wordIds[index];
      const unigramCost = model.getUnigramCost(wordId);
      const readingCost = lexicon.getReadingCost(index);
      const costMargin = maxCost - getLookaheadCost(unigramCost + readingCost);
      if (costMargin < 0 || matches.length >= maxCount) {
        break;
      }
      const offset = lexicon.getSyllableOffset(index, span.length);
      const reading = matchReading(span, syllables, offset, toneOptional);
      if (
        reading !== null &&
        reading.cost <= costMargin &&
        !userEntryIndexes.includes(index)
      ) {
        matches.push(
          createMatch(span, reading, {
            key: wordId,
            wordId,
            entryIndex: index,
            userWord: null,
            unigramCost,
            readingCost,
          }),
        );
      }
    }
  }

  /**
   * Returns the `maxCount` most frequent matches, the user's first, among those
   * that can add at most `maxCost` to the cost of `span`.
   */
  function findMatches(span, maxCost, maxCount) {
    const matches =
      span.userNode === NO_NODE
        ? []
        : findUserMatches(span, maxCost, maxCount / 4);
    if (span.node !== NO_NODE) {
      appendBundledMatches(matches, span, maxCost, maxCount);
    }
    return matches;
  }

  /** The unigram cost of the best word whose rhymes fit `span`, or Infinity. */
  function getMinWordCost(span) {
    const {node, rhymeKey, rhymeMask} = span;
    let cost = 2 ** 29;
    if (node !== NO_NODE) {
      const end = entryStarts[node + 1];
      for (let index = entryStarts[node]; index < end; index++) {
        if ((rhymeKeys[index] & rhymeMask) === rhymeKey) {
          cost = model.getUnigramCost(wordIds[index]);
          break;
        }
      }
    }
    if (span.userNode !== NO_NODE) {
      const userWords = userLexicon.getNodeWords(span.userNode);
      for (let index = userWords.length - 1; index >= 0; index--) {
        if ((userWords[index].rhymeKey & rhymeMask) === rhymeKey) {
          return Math.min(
            cost,
            userModel.describeWord(userWords[index]).unigramCost,
          );
        }
      }
    }
    return cost;
  }

  return {findMatches, getMinWordCost};
}
