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
import {NO_ENTRY} from '../lexicon/bundledLexicon.js';
import {matchReading} from './toneMatching.js';
import {OMITTED_TONE_COST} from './typingStyles.js';

export const UNLIMITED_COST = 2 ** 28;

/**
 * The look-ahead cost is an optimistic share of a word's unigram cost, in 16ths.
 * An abbreviation matches so many words that it is pruned harder.
 */
const FULL_LOOKAHEAD = 11;
const PARTIAL_LOOKAHEAD = 13;
/** A span with a bundled word this cheap needs no user word to be searched. */
const FREQUENT_WORD_COST = 1000;

function getLookaheadCost(span, unigramCost) {
  return (
    (unigramCost * (span.isPartial ? PARTIAL_LOOKAHEAD : FULL_LOOKAHEAD)) >> 4
  );
}

function createMatch(span, reading, word, lookaheadCost) {
  const {tier, omittedToneCount} = reading;
  const cost = reading.cost + word.readingCost;
  return {
    span,
    word,
    tier,
    lookaheadCost,
    tonedCost: span.tonedCost + cost + omittedToneCount * OMITTED_TONE_COST,
    tonelessCost: span.tonelessCost + cost,
    initialsCost: span.initialsCost + cost,
  };
}

export function createWordLookup(resources, {toneOptional}) {
  const {lexicon, model, userLexicon, userModel} = resources;
  const {entryStarts, rhymeKeys, wordIds, syllables} = lexicon;

  /** The first entry from `startIndex` whose rhymes fit `span`, or NO_ENTRY. */
  function findEntry({node, rhymeKey, rhymeMask}, startIndex) {
    const end = entryStarts[node + 1];
    for (let index = startIndex; index < end; index++) {
      if ((rhymeKeys[index] & rhymeMask) === rhymeKey) {
        return index;
      }
    }
    return NO_ENTRY;
  }

  function findFirstEntry(span) {
    return span.node === NO_NODE
      ? NO_ENTRY
      : findEntry(span, entryStarts[span.node]);
  }

  function findUserMatches(span, maxCost, maxCount) {
    const matches = [];
    for (const userWord of userLexicon.findWords(span, maxCount)) {
      const reading = matchReading(span, userWord.syllables, 0, toneOptional);
      if (reading === null || reading.cost > maxCost) {
        continue;
      }
      const word = userModel.describeWord(userWord);
      // The model has no context that could make an unlisted word cheaper.
      const isUnlisted = word.entryIndex === NO_ENTRY;
      const lookaheadCost = isUnlisted
        ? word.unigramCost
        : getLookaheadCost(span, word.unigramCost);
      if (reading.cost + lookaheadCost <= maxCost) {
        matches.push(createMatch(span, reading, word, lookaheadCost));
      }
    }
    return matches;
  }

  /**
   * Returns the `maxCount` most frequent matches whose look-ahead adds at most
   * `maxCost` to the cost of `span`. Up to `maxUserCount` user words come first.
   */
  function findMatches(span, maxCost, {maxCount, maxUserCount}) {
    const matches =
      span.userNode === NO_NODE
        ? []
        : findUserMatches(span, maxCost, maxUserCount);
    const userEntryIndexes =
      matches.length > 0
        ? new Set(matches.map(match => match.word.entryIndex))
        : null;
    for (
      let index = findFirstEntry(span);
      index !== NO_ENTRY;
      index = findEntry(span, index + 1)
    ) {
      const wordId = wordIds[index];
      const unigramCost = model.getUnigramCost(wordId);
      const readingCost = lexicon.getReadingCost(index);
      const costMargin =
        maxCost - getLookaheadCost(span, unigramCost + readingCost);
      if (costMargin < 0 || matches.length >= maxCount) {
        break;
      }
      const offset = lexicon.getSyllableOffset(index, span.length);
      const reading = matchReading(span, syllables, offset, toneOptional);
      if (
        reading !== null &&
        reading.cost <= costMargin &&
        !userEntryIndexes?.has(index)
      ) {
        const word = {
          key: wordId,
          wordId,
          entryIndex: index,
          userWord: null,
          unigramCost,
          readingCost,
        };
        matches.push(
          createMatch(span, reading, word, getLookaheadCost(span, unigramCost)),
        );
      }
    }
    return matches;
  }

  /** The unigram cost of the best word whose rhymes fit `span`, or UNLIMITED_COST. */
  function getMinWordCost(span) {
    const index = findFirstEntry(span);
    const cost =
      index === NO_ENTRY
        ? UNLIMITED_COST
        : model.getUnigramCost(wordIds[index]);
    const userWord =
      cost > FREQUENT_WORD_COST &&
      span.userNode !== NO_NODE &&
      userLexicon.findWords(span, 1)[0];
    return userWord
      ? Math.min(cost, userModel.describeWord(userWord).unigramCost)
      : cost;
  }

  return {findMatches, getMinWordCost};
}
