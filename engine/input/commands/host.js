// Effects on the host field, and what the engine knows about the text at its cursor.

import {KEY_CODES, META_FLAGS} from '../devices/keyCodes.js';
import {NO_PREDICTIONS} from '../inputState.js';
import {createTransition} from '../transition.js';

const TEXT_BEFORE_CURSOR_LENGTH = 16;
const SHIFT_META_STATE = META_FLAGS.SHIFT_ON | META_FLAGS.SHIFT_LEFT_ON;

function createKeyEffect(keyCode, action, metaState) {
  return {type: 'sendKeyEvent', keyCode, action, metaState};
}

export function createKeyPress(keyCode, metaState = 0) {
  return [
    createKeyEffect(keyCode, 'down', metaState),
    createKeyEffect(keyCode, 'up', metaState),
  ];
}

/** Android's text views extend a selection only between real Shift events. */
function createShiftedKeyPress(keyCode) {
  return [
    createKeyEffect(KEY_CODES.SHIFT_LEFT, 'down', SHIFT_META_STATE),
    ...createKeyPress(keyCode, SHIFT_META_STATE),
    createKeyEffect(KEY_CODES.SHIFT_LEFT, 'up', 0),
  ];
}

export function clearCursorContext(state) {
  return {
    ...state,
    predictions: NO_PREDICTIONS,
    previousWords: [],
    textBeforeCursor: '',
  };
}

function recordEdit(state, textBeforeCursor) {
  return {
    ...clearCursorContext(state),
    textBeforeCursor: state.field.isPassword
      ? ''
      : textBeforeCursor.slice(-TEXT_BEFORE_CURSOR_LENGTH),
  };
}

export function commitText(state, text) {
  return createTransition(recordEdit(state, state.textBeforeCursor + text), {
    type: 'commitText',
    text,
  });
}

/** Sends a new key event: the user's own, with Alt in it, would delete the line. */
export function deleteHostCharacter(state) {
  return createTransition(
    recordEdit(state, state.textBeforeCursor.slice(0, -1)),
    ...createKeyPress(KEY_CODES.DEL),
  );
}

export function sendHostKey(state, {keyCode, hasShift}) {
  return createTransition(
    clearCursorContext(state),
    ...(hasShift ? createShiftedKeyPress(keyCode) : createKeyPress(keyCode)),
  );
}

/** Passes the hardware key being handled to the host, untouched. */
export function forwardKey(state) {
  return createTransition(clearCursorContext(state), {type: 'forwardKeyEvent'});
}

/** `action` is 'cut', 'copy' or 'paste'. */
export function performMenuAction(state, {action}) {
  return createTransition(clearCursorContext(state), {
    type: 'performContextMenuAction',
    action,
  });
}

/** What the soft Enter key does: the field's action, or the Enter key if it has none. */
export function performEnterAction(state) {
  const {actionId} = state.field;
  if (actionId === null) {
    return sendHostKey(state, {keyCode: KEY_CODES.ENTER});
  }
  return createTransition(clearCursorContext(state), {
    type: 'performEditorAction',
    actionId,
  });
}
