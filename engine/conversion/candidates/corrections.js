// The candidates most likely to repair the best sentence, if that is wrong.

import {findSidetracks, tracePath} from '../search/nBest.js';
import {getPathEnd, getPathText} from './candidate.js';

/** Extra costs above the best sentence. */
const MAX_SECOND_SENTENCE_COST = 350;
const MAX_CORRECTION_COST = 600;
/** With the sentence and its first word, these fill the first page. */
const MAX_CORRECTION_COUNT = 3;

function countSharedWords(path, bestPath) {
  return path.findIndex(
    (match, index) => match.word.key !== bestPath[index]?.word.key,
  );
}

/**
 * Returns two lists of paths. `secondSentences` has a close second sentence, if
 * there is one. `prefixes` has the best path up to its most doubtful word, its
 * first word, and the competing paths up to their last differing word.
 */
export function findCorrections({sentences, bestPath, origin, end}, lexicon) {
  const secondSentences = [];
  const bestPrefixes = [];
  const otherPrefixes = [];
  if (bestPath.length === 0) {
    return {secondSentences, prefixes: []};
  }
  const bestText = getPathText(bestPath, lexicon);
  const texts = new Set();

  function addPath(paths, path, text = getPathText(path, lexicon)) {
    if (texts.size < MAX_CORRECTION_COUNT && !texts.has(text)) {
      texts.add(text);
      paths.push(path);
    }
  }

  for (const {hypothesis, cost} of findSidetracks(
    sentences,
    MAX_CORRECTION_COST,
  )) {
    if (texts.size === MAX_CORRECTION_COUNT) {
      break;
    }
    const path = tracePath(hypothesis, origin);
    const text = getPathText(path, lexicon);
    if (bestText.startsWith(text)) {
      continue;
    }
    const sharedCount = countSharedWords(path, bestPath);
    if (texts.size === 0 && sharedCount > 1 && sharedCount < bestPath.length) {
      addPath(bestPrefixes, bestPath.slice(0, sharedCount));
    }
    if (getPathEnd(path) < end) {
      addPath(otherPrefixes, path, text);
    } else if (
      secondSentences.length === 0 &&
      cost < MAX_SECOND_SENTENCE_COST &&
      path.length > 1
    ) {
      addPath(secondSentences, path, text);
    }
  }
  if (bestPath.length > 1) {
    bestPrefixes.push(bestPath.slice(0, 1));
  }
  return {secondSentences, prefixes: [...bestPrefixes, ...otherPrefixes]};
}
