// The order of the words that cover the whole input.

import {
  encodeReading,
  getFirstSymbol,
  getRhymeKey,
} from '../lexicon/syllableCode.js';
import {ROOT_NODE} from '../lexicon/format.js';
import {sortByCost} from '../search/sortByCost.js';
import {NO_ENTRY} from '../userModel.js';

const USER_FREQUENCY_WEIGHT = 2;
/** Taken from the score of a word that needs another split of a key run. */
const SPLIT_PENALTY = 1;
/** How many words of a worse tier than the best reading's are listed. */
const MAX_FALLBACK_COUNT = 5;
const MAX_SCORE = 2 ** 24;
const MAX_COST = 2 ** 14;

/** user freq × 2 + lexicon freq */
function getScore({entryIndex, userWord}, lexicon) {
  return (
    (userWord === null ? 0 : userWord.freq * USER_FREQUENCY_WEIGHT) +
    (entryIndex === NO_ENTRY ? 0 : lexicon.frequencies[entryIndex])
  );
}

/** Returns the matches of `wholeWords` by tier, then score, then model cost. */
export function rankWholeWords(wholeWords, bestTier, {lexicon}) {
  let fallbackCount = 0;
  return sortByCost(wholeWords, ({match, cost}) => {
    const score =
      getScore(match.word, lexicon) +
      (match.span.isLiteral ? SPLIT_PENALTY : 0);
    const rank = (match.tier + 1) * MAX_SCORE - Math.min(score + 1, MAX_SCORE);
    return rank * MAX_COST + Math.min(cost, MAX_COST - 1);
  })
    .map(({match}) => match)
    .filter(
      match => match.tier <= bestTier || fallbackCount++ < MAX_FALLBACK_COUNT,
    );
}

/** The smallest user freq, 1 or more, that ranks a word first among its homophones. */
export function getTopRankFrequency(
  {hanzi, zhuyin},
  {lexicon, userLexicon, userModel},
) {
  const syllables = encodeReading({hanzi, zhuyin});
  const {wordId, entryIndex} = userModel.getListing({hanzi, syllables});
  let topScore = 0;
  for (const index of lexicon.findHomophones(syllables)) {
    if (lexicon.wordIds[index] !== wordId) {
      topScore = Math.max(topScore, lexicon.frequencies[index]);
    }
  }

  const topLexiconFrequency = topScore;
  const rhymeKey = getRhymeKey(syllables);
  const node = syllables
    .map(getFirstSymbol)
    .reduce(userLexicon.findChildNode, ROOT_NODE);
  const userWords = userLexicon.getNodeWords(node);
  for (let index = userWords.length - 1; index >= 0; index--) {
    const userWord = userWords[index];
    if (
      userWord.freq * USER_FREQUENCY_WEIGHT + topLexiconFrequency <=
      topScore
    ) {
      break;
    }
    if (userWord.rhymeKey === rhymeKey && userWord.hanzi !== hanzi) {
      const word = {
        entryIndex: userModel.getListing(userWord).entryIndex,
        userWord,
      };
      topScore = Math.max(topScore, getScore(word, lexicon));
    }
  }

  const deficit =
    topScore + 1 - getScore({entryIndex, userWord: null}, lexicon);
  return Math.max(1, Math.ceil(deficit / USER_FREQUENCY_WEIGHT));
}
