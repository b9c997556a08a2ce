/**
 * Adapts the language model to one user. Only the part of a count that the
 * model cannot explain is evidence: frequent words are committed often by
 * everyone, and raising them for that would add errors.
 */

import {COST_PER_NAT, UNKNOWN_WORD_ID} from './languageModel/languageModel.js';
import {NO_ENTRY} from './lexicon/bundledLexicon.js';

/** The pseudo-count on both sides of a word's observed-to-expected ratio. */
const SCALE_PRIOR_COUNT = 4;
/** The interpolation weights and pseudo-counts of the user's own frequencies. */
const UNIGRAM_WEIGHT = 0.05;
const UNIGRAM_PRIOR_COUNT = 500;
const BIGRAM_WEIGHT = 0.3;
const BIGRAM_PRIOR_COUNT = 3;

function getProbability(cost) {
  return Math.exp(-cost / COST_PER_NAT);
}

/**
 * The cost of the user's `word` where the model gives it `modelCost`.
 * `successors` are the user's bigrams after the previous word, or null.
 */
export function adaptCost(modelCost, word, successors) {
  let probability =
    getProbability(modelCost) * word.scale + word.ownProbability;
  const count = successors?.counts.get(word.userWord.hanzi);
  if (count !== undefined) {
    const {totalCount} = successors;
    probability +=
      (BIGRAM_WEIGHT * Math.max(0, count - totalCount * probability)) /
      (totalCount + BIGRAM_PRIOR_COUNT);
  }
  return probability < 1
    ? (-Math.log(probability) * COST_PER_NAT + 0.5) | 0
    : 0;
}

export function createUserModel({lexicon, model}, userLexicon) {
  /** Looked up on first use, because most of a large dictionary is never matched. */
  function getListing(userWord) {
    userWord.listing ??= lexicon.findListing(
      userWord.hanzi,
      userWord.syllables,
    );
    return userWord.listing;
  }

  /** Returns `userWord` as a word of the lattice. */
  function describeWord(userWord) {
    const {hanzi, freq, source} = userWord;
    const {wordId, entryIndex} = getListing(userWord);
    const totalFrequency = userLexicon.getTotalFrequency(source);
    const modelCost = model.getUnigramCost(wordId);
    const expectedCount = totalFrequency * getProbability(modelCost);
    // The model's contexts say little about a new word or one added on purpose.
    const ownFrequency =
      entryIndex === NO_ENTRY || source !== 'learned' ? freq : 0;
    const word = {
      key: wordId === UNKNOWN_WORD_ID ? hanzi : wordId,
      wordId,
      entryIndex,
      userWord,
      unigramCost: modelCost,
      readingCost:
        entryIndex === NO_ENTRY ? 0 : lexicon.getReadingCost(entryIndex),
      scale: Math.max(
        1,
        (freq + SCALE_PRIOR_COUNT) / (expectedCount + SCALE_PRIOR_COUNT),
      ),
      ownProbability:
        (UNIGRAM_WEIGHT * ownFrequency) /
        (totalFrequency + UNIGRAM_PRIOR_COUNT),
    };
    word.unigramCost = adaptCost(modelCost, word, null);
    return word;
  }

  return {describeWord, getListing};
}
