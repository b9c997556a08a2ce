// Next-word prediction: the user's bigrams first, then the bundled model's.

import {STATE_LENGTH, UNKNOWN_WORD_ID} from '../languageModel/languageModel.js';

/** Most frequent first; among equal counts, the last one changed. */
function listUserSuccessors(hanzi, userLexicon) {
  const counts = userLexicon.getSuccessors(hanzi)?.counts ?? [];
  return [...counts]
    .reverse()
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([next]) => next);
}

function listModelSuccessors(previousWords, count, {lexicon, model}) {
  const states = new Int32Array(STATE_LENGTH);
  model.writeStartState(states, 0);
  for (const hanzi of previousWords) {
    model.appendWord(states, 0, lexicon.findWordId(hanzi), states, 0);
  }
  return model.getNextWordIds(states, 0, count).map(lexicon.getHanzi);
}

/** Returns null for a word that neither lexicon lists any longer. */
function createPrediction(hanzi, {lexicon, userLexicon}) {
  const userWord = userLexicon.getWordsByHanzi(hanzi).at(-1);
  const wordId = lexicon.findWordId(hanzi);
  if (!userWord && wordId === UNKNOWN_WORD_ID) {
    return null;
  }
  const zhuyin = userWord?.zhuyin ?? lexicon.getMainReading(wordId);
  return {
    text: hanzi,
    isLearned: userWord?.source === 'learned',
    words: [{hanzi, zhuyin}],
    remainingKeyRuns: [],
  };
}

export function predictWords(previousWords, count, resources) {
  if (previousWords.length === 0) {
    return [];
  }
  const successors = new Set([
    ...listUserSuccessors(previousWords.at(-1), resources.userLexicon),
    ...listModelSuccessors(previousWords, count, resources),
  ]);
  const predictions = [];
  for (const hanzi of successors) {
    if (predictions.length === count) {
      break;
    }
    const prediction = createPrediction(hanzi, resources);
    if (prediction) {
      predictions.push(prediction);
    }
  }
  return predictions;
}
