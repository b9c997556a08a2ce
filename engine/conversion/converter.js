// Converts the key runs of the phonetic box into candidates.

import {createCandidate} from './candidates/candidate.js';
import {listPaths} from './candidates/candidateList.js';
import {
  formatPinyin,
  listSymbols,
  parseLiteralArcs,
} from './candidates/phoneticText.js';
import {predictWords} from './candidates/prediction.js';
import {getTopRankFrequency} from './candidates/wordRanking.js';
import {expandKeyRuns, getRemainingKeyRuns} from './lattice/keyPresses.js';
import {createDecoder} from './search/decoder.js';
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

export function createConverter({conversionData, userLexicon}) {
  const userResources = createResources(conversionData, userLexicon);
  const anonymousResources = createResources(
    conversionData,
    createUserLexicon(),
  );
  let decoderKey = null;
  let decodePresses = null;

  function convert(
    keyRuns,
    {
      abbrevOn,
      toneOptional,
      singleTapOn,
      previousWords = [],
      userWordsOn = true,
    },
  ) {
    const resources = userWordsOn ? userResources : anonymousResources;
    const options = {
      abbrevOn,
      toneOptional: toneOptional || singleTapOn,
      singleTapOn,
      previousWords,
    };
    const key = JSON.stringify([
      options,
      userWordsOn,
      userLexicon.getVersion(),
    ]);
    if (key !== decoderKey) {
      decoderKey = key;
      decodePresses = createDecoder(resources, options);
    }

    const presses = expandKeyRuns(keyRuns);
    const lattice = decodePresses(presses);
    if (lattice.literalArc === null) {
      return createInvalidConversion(keyRuns);
    }
    const paths = listPaths(lattice, resources);
    const arcs = parseLiteralArcs(lattice, paths[0] ?? []);
    const toCandidate = path =>
      createCandidate(path, resources.lexicon, pressIndex =>
        getRemainingKeyRuns(keyRuns, presses, pressIndex),
      );
    return {
      isValid: true,
      symbols: listSymbols(arcs),
      pinyin: formatPinyin(arcs),
      candidateCount: paths.length,
      getCandidates: (startIndex, count) =>
        paths.slice(startIndex, startIndex + count).map(toCandidate),
      getLeadingWord: () =>
        paths.length > 0 ? toCandidate(paths[0].slice(0, 1)) : null,
    };
  }

  return {
    convert,
    predict: (previousWords, count) =>
      predictWords(previousWords, count, userResources),
    getTopRankFrequency: word => getTopRankFrequency(word, userResources),
  };
}
