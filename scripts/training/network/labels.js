// A label is what the network reads and predicts: a word of the corpus, a run
// of foreign text, or a clause boundary.

import {
  BOUNDARY_TOKEN,
  FOREIGN_TOKEN,
} from '../../../engine/conversion/languageModel/format.js';
import {CLAUSE_END, NON_WORD} from '../corpus/segmenter.js';
import {assignTokens} from '../corpus/tokenStreams.js';

const CODE_UNIT_COUNT = 0x10000;

/** Maps a value of a segmentation to a label, which is never negative. */
export function getLabel(wordIndex) {
  return wordIndex - NON_WORD;
}

export function describeMarker(token, count) {
  return {token, firstCharacter: token, lastCharacter: token, count};
}

function countMarker({sources}, marker) {
  let count = 1;
  for (const {wordIndexes, weight} of sources) {
    for (let position = 0; position < wordIndexes.length; position++) {
      count += wordIndexes[position] === marker ? weight : 0;
    }
  }
  return count;
}

/** Returns the token of each UTF-16 code unit. */
function assignCharacterTokens({words, counts}, characterCount) {
  const characterCounts = new Float64Array(CODE_UNIT_COUNT);
  words.forEach((word, wordIndex) => {
    for (let index = 0; index < word.length; index++) {
      characterCounts[word.charCodeAt(index)] += counts[wordIndex];
    }
  });
  return assignTokens(characterCounts, characterCount).tokens;
}

/** Returns `{token, firstCharacter, lastCharacter, count}` for each label. */
export function describeLabels(corpus, wordTokens, characterCount) {
  const characterTokens = assignCharacterTokens(corpus, characterCount);
  const labels = [];
  labels[getLabel(NON_WORD)] = describeMarker(
    FOREIGN_TOKEN,
    countMarker(corpus, NON_WORD),
  );
  labels[getLabel(CLAUSE_END)] = describeMarker(
    BOUNDARY_TOKEN,
    countMarker(corpus, CLAUSE_END),
  );
  corpus.words.forEach((word, wordIndex) => {
    labels[getLabel(wordIndex)] = {
      token: wordTokens.tokens[wordIndex],
      firstCharacter: characterTokens[word.charCodeAt(0)],
      lastCharacter: characterTokens[word.charCodeAt(word.length - 1)],
      count: corpus.counts[wordIndex],
    };
  });
  return labels;
}
