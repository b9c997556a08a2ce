// Next-word prediction: the user's bigrams first, then the bundled model's.

import {createContextState} from '../context.js';
import {UNKNOWN_WORD_ID} from '../languageModel/languageModel.js';
import {sortByCost} from '../search/sortByCost.js';

/** Most frequent first; among equal counts, the last one changed. */
function listUserSuccessors(hanzi, userLexicon) {
  const counts = userLexicon.getSuccessors(hanzi)?.counts ?? [];
  const successors = Array.from(counts, ([next, count]) => ({
    next,
    cost: -count,
  }));
  return sortByCost(successors.reverse()).map(({next}) => next);
}

function listModelSuccessors(previousWords, count, resources) {
  const states = createContextState(previousWords, resources);
  return resources.model
    .getNextWordIds(states, 0, count)
    .map(resources.lexicon.getHanzi);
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
