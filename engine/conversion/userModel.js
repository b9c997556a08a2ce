/**
 * Adapts the language model to one user. A user word's probability is the
 * model's, scaled by how much more often this user writes it, plus a share of
 * the user's own unigram and bigram frequencies.
 */

import {COST_PER_NAT, UNKNOWN_WORD_ID} from './languageModel/languageModel.js';

export const NO_ENTRY = -1;

/** The pseudo-count on both sides of the observed-to-expected ratio. */
const SCALE_PRIOR_COUNT = 0.5;
const MAX_SCALE = 20;
const UNIGRAM_WEIGHT = 0.05;
const UNIGRAM_PRIOR_COUNT = 500;
const BIGRAM_WEIGHT = 0.3;
const BIGRAM_PRIOR_COUNT = 3;

export function createUserModel({lexicon, model}, userLexicon) {
  const listingByUserWord = new WeakMap();

  /** Where the bundled lexicon lists the text and the reading of `userWord`. */
  function findListing({hanzi, syllables}) {
    const wordId = lexicon.findWordId(hanzi);
    if (wordId === UNKNOWN_WORD_ID) {
      return {wordId, entryIndex: NO_ENTRY};
    }
    const entryIndex = lexicon
      .findHomophones(syllables)
      .find(
        index =>
          lexicon.wordIds[index] === wordId &&
          lexicon
            .getSyllables(index, syllables.length)
            .every((code, position) => code === syllables[position]),
      );
    return {wordId, entryIndex: entryIndex ?? NO_ENTRY};
  }

  function getListing(userWord) {
    let listing = listingByUserWord.get(userWord);
    if (!listing) {
      listing = findListing(userWord);
      listingByUserWord.set(userWord, listing);
    }
    return listing;
  }

  /** `successors` are the user's bigrams after the previous word, or null. */
  function adaptCost(modelCost, {wordId, userWord}, successors) {
    const totalFrequency = userLexicon.getTotalFrequency();
    const expectedFrequency =
      totalFrequency * Math.exp(-model.getUnigramCost(wordId) / COST_PER_NAT);
    const scale =
      (userWord.freq + SCALE_PRIOR_COUNT) /
      (expectedFrequency + SCALE_PRIOR_COUNT);
    let probability =
      Math.exp(-modelCost / COST_PER_NAT) *
        Math.min(Math.max(scale, 1), MAX_SCALE) +
      (UNIGRAM_WEIGHT * userWord.freq) / (totalFrequency + UNIGRAM_PRIOR_COUNT);
    if (successors !== null) {
      probability +=
        (BIGRAM_WEIGHT * (successors.counts.get(userWord.hanzi) ?? 0)) /
        (successors.totalCount + BIGRAM_PRIOR_COUNT);
    }
    return Math.max(0, Math.round(-Math.log(probability) * COST_PER_NAT));
  }

  /** Returns `userWord` as a word of the lattice. */
  function describeWord(userWord) {
    const {wordId, entryIndex} = getListing(userWord);
    return {
      key: wordId === UNKNOWN_WORD_ID ? userWord.hanzi : wordId,
      wordId,
      entryIndex,
      userWord,
      unigramCost: adaptCost(
        model.getUnigramCost(wordId),
        {wordId, userWord},
        null,
      ),
      readingCost:
        entryIndex === NO_ENTRY ? 0 : lexicon.getReadingCost(entryIndex),
    };
  }

  return {describeWord, adaptCost, getListing};
}
