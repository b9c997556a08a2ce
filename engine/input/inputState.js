import {describeField} from './field.js';
import {INITIAL_TOUCH_SURFACE} from './gestures/touchSurface.js';
import {INITIAL_MODIFIERS} from './modifiers.js';

export const PAGE_SIZE = 5;
export const NO_PREDICTIONS = [];

/** At most one of `composition`, `calculation` and `predictions` has content. */
export const INITIAL_INPUT_STATE = {
  /** Native session ids start at 1. */
  sessionId: 0,
  field: describeField(null),
  hasHardwareKeyboard: false,
  isDeviceLocked: false,

  /** The language of the focused field: 'chinese' or 'english'. */
  language: 'chinese',
  /** The language in which the next ordinary text field starts. */
  preferredLanguage: 'chinese',

  /** The Zhuyin in the phonetic box; see commands/composition.js. */
  composition: null,
  /** The expression in the phonetic box; see commands/calculation.js. */
  calculation: null,
  /** The next-word candidates that follow a commit. */
  predictions: NO_PREDICTIONS,
  /** The open grid; see commands/panel.js. */
  panel: null,

  /** The last words committed at the cursor, oldest first, in Traditional. */
  previousWords: [],
  /** The last characters committed at the cursor. */
  textBeforeCursor: '',
  /** The host's last reported selection; see cursorTracking.js. */
  cursor: {start: -1, end: -1, pendingReportCount: 0, lastEventTime: 0},

  modifiers: INITIAL_MODIFIERS,
  /** `{key, eventTime, command}` of the last key that is not a modifier. */
  lastPress: null,
  /** `{key, eventTime}` of the last hardware key-up. */
  lastRelease: null,
  touchSurface: INITIAL_TOUCH_SURFACE,
};

/** Returns 'composing', 'calc' or 'idle'. */
export function getMode({composition, calculation}) {
  if (composition) {
    return 'composing';
  }
  return calculation ? 'calc' : 'idle';
}

/** Returns the candidates in the bar, at most PAGE_SIZE, in Traditional. */
export function getBarCandidates({composition, calculation, predictions}) {
  return (composition ?? calculation)?.candidates ?? predictions;
}

/** True when Space and the profile's selection keys choose from the bar. */
export function hasSelectionKeys(state, settings) {
  return (
    getMode(state) !== 'idle' ||
    (settings.predictionKeysOn && state.predictions.length > 0)
  );
}

/** False when input must leave no trace: no word, bigram or recent symbol. */
export function canLearn({field, isDeviceLocked}, {isPractice}) {
  return !field.isPrivate && !isDeviceLocked && !isPractice;
}
