// Turns a path, the lattice matches of one candidate, into text and words.

import {decodeReading} from '../lexicon/syllableCode.js';

function getHanzi({userWord, wordId}, lexicon) {
  return userWord === null ? lexicon.getHanzi(wordId) : userWord.hanzi;
}

function getZhuyin({word, span}, lexicon) {
  return word.userWord === null
    ? decodeReading(lexicon.getSyllables(word.entryIndex, span.length))
    : word.userWord.zhuyin;
}

export function getPathText(path, lexicon) {
  let text = '';
  for (let index = 0; index < path.length; index++) {
    text += getHanzi(path[index].word, lexicon);
  }
  return text;
}

/** The syllable arcs of `path`, in order. */
export function getPathArcs(path) {
  const arcs = [];
  for (let index = path.length - 1; index >= 0; index--) {
    for (let {span} = path[index]; span.length > 0; span = span.previous) {
      arcs.push(span.arc);
    }
  }
  return arcs.reverse();
}

/** The column at which `path` ends. */
export function getPathEnd(path) {
  return path[path.length - 1].span.arc.end;
}

/** Only a chosen candidate needs `words` and `remainingKeyRuns`: both are lazy. */
export function createCandidate(path, lexicon, getKeyRunsAfter) {
  return {
    text: getPathText(path, lexicon),
    isLearned: path.length === 1 && path[0].word.userWord?.source === 'learned',
    get words() {
      return path.map(match => ({
        hanzi: getHanzi(match.word, lexicon),
        zhuyin: getZhuyin(match, lexicon),
      }));
    },
    get remainingKeyRuns() {
      return getKeyRunsAfter(getPathEnd(path));
    },
  };
}
