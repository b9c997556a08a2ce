// Converts the key runs of the phonetic box into candidates. See docs/conversion.md.

import {createCandidate} from './candidates/candidate.js';
import {createCandidateList} from './candidates/candidateList.js';
import {
  formatPinyin,
  getDisplayedArcs,
  listSymbols,
} from './candidates/phoneticText.js';
import {predictWords} from './candidates/prediction.js';
import {getTopRankFrequency} from './candidates/wordRanking.js';
import {expandKeyRuns, getRemainingKeyRuns} from './lattice/keyPresses.js';
import {createLatticeCache} from './search/latticeCache.js';
import {createUserLexicon} from './userLexicon.js';
import {createUserModel} from './userModel.js';

/** The longest composition: about 30 characters with tones, 45 without. */
export const MAX_KEY_RUN_COUNT = 100;

function createResources(conversionData, userLexicon) {
  const userModel = createUserModel(conversionData, userLexicon);
  return {...conversionData, userLexicon, userModel};
}

function createInvalidConversion(keyRuns) {
  return {
    isValid: false,
    symbols: keyRuns.map(run => run.symbol),
    pinyin: '?',
    candidateCount: 0,
    getCandidates: () => [],
    getLeadingWord: () => null,
  };
}

function createConversion({keyRuns, presses, options}, lattice, lexicon) {
  const {count, getPaths} = createCandidateList(lattice, lexicon);
  const [firstPath = []] = getPaths(0, 1);
  const arcs = getDisplayedArcs(lattice, firstPath, options);

  function toCandidate(path) {
    return createCandidate(path, lexicon, end =>
      getRemainingKeyRuns(keyRuns, presses, end - lattice.origin),
    );
  }

  return {
    isValid: true,
    symbols: listSymbols(arcs),
    pinyin: formatPinyin(arcs),
    candidateCount: count,
    getCandidates: (startIndex, pageSize) =>
      getPaths(startIndex, pageSize).map(toCandidate),
    getLeadingWord: () =>
      count > 0 ? toCandidate(firstPath.slice(0, 1)) : null,
  };
}

export function createConverter({conversionData, userLexicon}) {
  const userResources = createResources(conversionData, userLexicon);
  const anonymousResources = createResources(
    conversionData,
    createUserLexicon(),
  );
  let cacheKey = null;
  let getLattice = null;

  /**
   * `previousWords` are the texts of the last committed words, oldest first. With
   * `userWordsOn` false, the user's words and bigrams are left out.
   */
  function convert(
    keyRuns,
    {previousWords = [], userWordsOn = true, ...settings},
  ) {
    const {abbrevOn, singleTapOn} = settings;
    // Single-tap mode has no tone keys.
    const options = {
      abbrevOn,
      singleTapOn,
      toneOptional: settings.toneOptional || singleTapOn,
    };
    const key = JSON.stringify([options, userWordsOn]);
    if (key !== cacheKey) {
      cacheKey = key;
      getLattice = createLatticeCache(
        userWordsOn ? userResources : anonymousResources,
        options,
      );
    }
    const presses = expandKeyRuns(keyRuns);
    const lattice = getLattice(presses, previousWords);
    return lattice.literalArcs[lattice.end] === null
      ? createInvalidConversion(keyRuns)
      : createConversion(
          {keyRuns, presses, options},
          lattice,
          conversionData.lexicon,
        );
  }

  return {
    convert,
    predict: (previousWords, count) =>
      predictWords(previousWords, count, userResources),
    getTopRankFrequency: word => getTopRankFrequency(word, userResources),
  };
}
