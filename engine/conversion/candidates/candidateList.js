/**
 * The order of the candidates: the words that cover the whole input, with the
 * best sentence inserted, and then the prefixes. Each text is listed once, and
 * a page is worked out only when it is asked for.
 */

import memoizeOne from 'memoize-one';
import {UNKNOWN_WORD_ID} from '../languageModel/languageModel.js';
import {INITIALS_TIER, TONELESS_TIER} from '../lattice/toneMatching.js';
import {getPathArcs, getPathText} from './candidate.js';
import {findCorrections} from './corrections.js';
import {listPrefixGroups, mergePrefixGroups} from './prefixWords.js';
import {isRareWord, rankWholeWords} from './wordRanking.js';

function getPathTier(path) {
  return path.length > 0
    ? Math.max(...path.map(match => match.tier))
    : INITIALS_TIER;
}

/** Equal for two paths exactly when their text is equal, like a word's `key`. */
function getPathKey(path, lexicon) {
  if (path.length === 1) {
    return path[0].word.key;
  }
  const text = getPathText(path, lexicon);
  const wordId = lexicon.findWordId(text);
  return wordId === UNKNOWN_WORD_ID ? text : wordId;
}

/** The prefix words stop changing after the first few keys of a composition. */
const getWordKeys = memoizeOne((...wordLists) => {
  const keys = new Set();
  for (const words of wordLists) {
    for (let index = 0; index < words.length; index++) {
      keys.add(words[index].match.word.key);
    }
  }
  return keys;
});

/**
 * Where the best path goes among the ranked `matches`: 0, 1, or -1 for a single
 * word that keeps its rank. A word stays ahead of it if the word is the user's
 * and typed in full, or if the word is in a better tier. A rare word does not
 * stay ahead of an abbreviation, since it may fit the keys by chance.
 */
function getBestPathIndex(bestPath, matches, lexicon) {
  const bestTier = getPathTier(bestPath);
  const isWordFirst = matches.some(
    match =>
      (match.word.userWord !== null && match.tier < TONELESS_TIER) ||
      (match.tier < bestTier &&
        !(bestTier === INITIALS_TIER && isRareWord(match, lexicon))),
  );
  if (bestPath.length > 1) {
    return isWordFirst ? 1 : 0;
  }
  return bestPath.length === 1 && !isWordFirst && matches[0]?.tier !== bestTier
    ? 0
    : -1;
}

/** Returns `{count, getPaths(startIndex, count)}`. */
export function createCandidateList(lattice, lexicon) {
  const {bestPath} = lattice;
  const bestTier = getPathTier(bestPath);
  const matches = rankWholeWords(lattice, bestTier, lexicon);
  const {secondSentences, prefixes} = findCorrections(lattice, lexicon);
  const groups = listPrefixGroups(lattice, getPathArcs(bestPath));

  const firstPaths = matches.map(match => [match]);
  const bestPathIndex = getBestPathIndex(bestPath, matches, lexicon);
  if (bestPathIndex >= 0) {
    firstPaths.splice(bestPathIndex, 0, bestPath, ...secondSentences);
  } else {
    firstPaths.push(...secondSentences);
  }
  firstPaths.push(...prefixes);

  const paths = [];
  const listedKeys = new Set();

  function appendPath(path) {
    const key = getPathKey(path, lexicon);
    if (!listedKeys.has(key)) {
      listedKeys.add(key);
      paths.push(path);
    }
  }

  firstPaths.forEach(appendPath);
  const prefixKeys = getWordKeys(...groups.map(group => group.words));
  const totalCount =
    prefixKeys.size +
    [...listedKeys].filter(key => !prefixKeys.has(key)).length;
  const prefixMatches = mergePrefixGroups(groups);

  function getPaths(startIndex, count) {
    while (paths.length < Math.min(startIndex + count, totalCount)) {
      appendPath([prefixMatches.next().value]);
    }
    return paths.slice(startIndex, startIndex + count);
  }

  return {count: totalCount, getPaths};
}
