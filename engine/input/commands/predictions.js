import {getMode, NO_PREDICTIONS, PAGE_SIZE} from '../inputState.js';

/** Offers the words that may follow `state.previousWords`, where that is allowed. */
export function updatePredictions(state, {converter, settings}) {
  const canPredict =
    settings.predictOn &&
    state.previousWords.length > 0 &&
    getMode(state) === 'idle' &&
    !state.field.isPassword &&
    !state.isDeviceLocked;
  return {
    ...state,
    predictions: canPredict
      ? converter.predict(state.previousWords, PAGE_SIZE)
      : NO_PREDICTIONS,
  };
}
