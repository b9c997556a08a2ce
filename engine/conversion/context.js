// The text before a composition, as the language model sees it.

import {FOREIGN_WORD_ID, STATE_LENGTH} from './languageModel/languageModel.js';

/** The model has one token for any run of Latin letters or digits. */
export function endsWithForeignText(text) {
  return /[a-z\d] ?$/i.test(text);
}

/** The model's state after the texts of `previousWords`. */
export function createContextState(previousWords, {lexicon, model}) {
  const states = new Int32Array(STATE_LENGTH);
  model.writeStartState(states, 0);
  for (const text of previousWords) {
    const wordId = endsWithForeignText(text)
      ? FOREIGN_WORD_ID
      : lexicon.findWordId(text);
    model.appendWord(states, 0, wordId, states, 0);
  }
  return states;
}
