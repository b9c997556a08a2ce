/**
 * Adapts the language model to one user. Only the part of a count that the
 * model cannot explain is evidence: frequent words are committed often by
 * everyone, and raising them for that would add errors.
 */

import {COST_PER_NAT, UNKNOWN_WORD_ID} from './languageModel/languageModel.js';
import {NO_ENTRY} from './lexicon/bundledLexicon.js';

/** A count within this many standard deviations of its expectation is chance. */
const NOISE_DEVIATIONS = 1;
/** An excess of this many commits doubles the probability of a rare word. */
const SCALE_PRIOR_COUNT = 2;
/** The interpolation weights and pseudo-counts of the user's own frequencies. */
const UNIGRAM_WEIGHT = 0.05;
const UNIGRAM_PRIOR_COUNT = 500;
const BIGRAM_WEIGHT = 0.1;
const BIGRAM_PRIOR_COUNT = 3;

function getProbability(cost) {
  return Math.exp(-cost / COST_PER_NAT);
}

/** How far `count` exceeds a Poisson variable whose mean is `expectedCount`. */
function getExcessCount(count, expectedCount) {
  const noise = NOISE_DEVIATIONS * Math.sqrt(expectedCount);
  return Math.max(0, count - expectedCount - noise);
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
      (BIGRAM_WEIGHT * getExcessCount(count, totalCount * probability)) /
      (totalCount + BIGRAM_PRIOR_COUNT);
  }
  return probability < 1
    ? (-Math.log(probability) * COST_PER_NAT + 0.5) | 0
    : 0;
}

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
      scale:
        1 +
        getExcessCount(freq, expectedCount) /
          (expectedCount + SCALE_PRIOR_COUNT),
      ownProbability:
        (UNIGRAM_WEIGHT * ownFrequency) /
        (totalFrequency + UNIGRAM_PRIOR_COUNT),
    };
    word.unigramCost = adaptCost(modelCost, word, null);
    return word;
  }

  return {describeWord, getListing};
}
