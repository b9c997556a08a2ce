// The order of the words that cover the whole input.

import {isOneSyllable} from '../lattice/literalParse.js';
import {NO_ENTRY} from '../lexicon/bundledLexicon.js';
import {encodeReading} from '../lexicon/syllableCode.js';
import {sortByCost} from '../search/sortByCost.js';

const USER_FREQUENCY_WEIGHT = 2;
/** Taken from the score of a word that splits a key run or wraps around one. */
const PRESS_PENALTY = 1;
/** Taken from a word that divides one whole syllable: 植物 for ㄓㄨ. */
const DIVISION_PENALTY = 2;
/** How many bundled words of a worse tier than the best path's are listed. */
const MAX_FALLBACK_COUNT = 5;
/** About 30 uses in the corpus. */
const MAX_RARE_SCORE = 3;
/** Bounds the work of adding a word when an import has thousands of homophones. */
const MAX_USER_RIVAL_COUNT = 32;
/** The ranges of the fields that make up one sort key. */
const MAX_SCORE = 2 ** 24;
const MAX_COST = 2 ** 14;

/** user freq × 2 + lexicon freq */
function getScore({entryIndex, userWord}, lexicon) {
  return (
    (userWord === null ? 0 : userWord.freq * USER_FREQUENCY_WEIGHT) +
    (entryIndex === NO_ENTRY ? 0 : lexicon.frequencies[entryIndex])
  );
}

export function isRareWord({word, span}, lexicon) {
  return span.length > 1 && getScore(word, lexicon) <= MAX_RARE_SCORE;
}

function getPenalty({span}, lattice) {
  if (span.pressCost > 0) {
    return PRESS_PENALTY;
  }
  return span.length > 1 && isOneSyllable(lattice) ? DIVISION_PENALTY : 0;
}

/** The best path wins a tie, because its cost is the model's exact one. */
function getRank({match, cost}, lattice, lexicon) {
  const {word, tier} = match;
  const score = getScore(word, lexicon) - getPenalty(match, lattice);
  const tieBreaker =
    word.key === lattice.bestPath[0]?.word.key
      ? 0
      : Math.min(cost, MAX_COST - 1);
  return (
    (tier * MAX_SCORE - Math.min(score, MAX_SCORE / 2)) * MAX_COST + tieBreaker
  );
}

/** Returns the matches of the whole words by tier, then score, then model cost. */
export function rankWholeWords(lattice, bestTier, lexicon) {
  const matches = sortByCost(
    lattice.wholeWords.map(each => ({
      match: each.match,
      cost: getRank(each, lattice, lexicon),
    })),
  ).map(each => each.match);
  const fallbackIndex = matches.findIndex(match => match.tier > bestTier);
  return matches.filter(
    ({tier, word}, index) =>
      tier <= bestTier ||
      index < fallbackIndex + MAX_FALLBACK_COUNT ||
      word.userWord !== null,
  );
}

/** The smallest user freq, 1 or more, that ranks a word first among its homophones. */
export function getTopRankFrequency(
  {hanzi, zhuyin},
  {lexicon, userLexicon, userModel},
) {
  const syllables = encodeReading({hanzi, zhuyin});
  const {wordId, entryIndex} = lexicon.findListing(hanzi, syllables);
  const bundledRivals = lexicon
    .findHomophones(syllables)
    .filter(index => lexicon.wordIds[index] !== wordId)
    .map(index => ({entryIndex: index, userWord: null}));
  const userRivals = userLexicon
    .findHomophones(syllables, MAX_USER_RIVAL_COUNT)
    .filter(userWord => userWord.hanzi !== hanzi)
    .map(userWord => ({...userModel.getListing(userWord), userWord}));
  const topScore = Math.max(
    0,
    ...bundledRivals.concat(userRivals).map(word => getScore(word, lexicon)),
  );
  const deficit =
    topScore + 1 - getScore({entryIndex, userWord: null}, lexicon);
  return Math.max(1, Math.ceil(deficit / USER_FREQUENCY_WEIGHT));
}
