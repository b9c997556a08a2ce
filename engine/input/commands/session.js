// Changes that come from outside the keyboard: focus, lock state and settings.

import {describeField} from '../field.js';
import {INITIAL_INPUT_STATE} from '../inputState.js';
import {INITIAL_MODIFIERS} from '../modifiers.js';
import {createTransition} from '../transition.js';
import {setKeyRuns} from './composition.js';
import {forwardKey} from './host.js';
import {updatePredictions} from './predictions.js';

/** Drops all pending input, held modifiers included: their key-ups may never arrive. */
export function resetInput(state, event, {converter, isPractice}) {
  const {field, preferredLanguage} = state;
  const textLanguage = isPractice ? 'chinese' : preferredLanguage;
  return createTransition({
    ...INITIAL_INPUT_STATE,
    sessionId: state.sessionId,
    hasHardwareKeyboard: state.hasHardwareKeyboard,
    isDeviceLocked: state.isDeviceLocked,
    field,
    preferredLanguage,
    language: field.startsInEnglish || !converter ? 'english' : textLanguage,
  });
}

/** Recomputes the bar after a change to the settings or the user's words. */
export function refreshCandidates(state, event, context) {
  if (state.composition) {
    const {keyRuns} = state.composition;
    return createTransition(setKeyRuns(state, keyRuns, context));
  }
  return createTransition(
    state.predictions.length > 0 ? updatePredictions(state, context) : state,
  );
}

/** A session event with the current `sessionId` reports only the phone's state. */
export function updateSession(state, event, context) {
  const {sessionId, editor, hasHardwareKeyboard, isDeviceLocked} = event;
  const nextState = {...state, sessionId, hasHardwareKeyboard, isDeviceLocked};
  if (sessionId !== state.sessionId) {
    const field = describeField(editor);
    return resetInput({...nextState, field}, event, context);
  }
  if (isDeviceLocked !== state.isDeviceLocked) {
    return refreshCandidates({...nextState, panel: null}, event, context);
  }
  return createTransition(nextState);
}

/** Returns to `previousState` after the host refused a commit, so the box keeps its text. */
export function revertCommit(state, {previousState}) {
  const {modifiers, lastRelease, touchSurface} = state;
  return createTransition({
    ...previousState,
    modifiers,
    lastPress: null,
    lastRelease,
    touchSurface,
  });
}

/** Replaces an event that threw: the host gets the key, and no modifier stays down. */
export function recoverFromError(state) {
  return forwardKey({...state, modifiers: INITIAL_MODIFIERS, lastPress: null});
}
