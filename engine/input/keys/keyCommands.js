// Chooses the command of a hardware key: bindings first, then the key's own meaning.

import {getMode} from '../inputState.js';
import {resolveCharacterKey} from './characterKeys.js';
import {isCursorKey, resolveCursorKey} from './cursorKeys.js';
import {resolveBackspace, resolveEnter, resolveSpace} from './editingKeys.js';
import {isSelectionChord, resolveSelectionKey} from './selectionKeys.js';
import {resolveShortcut} from './shortcuts.js';

const FORWARD_KEY = {type: 'forwardKey'};
const COMMIT_AND_FORWARD_KEY = {type: 'commitAndForwardKey'};

/** Returns the command of the first of `bindings` that has one now, or null. */
export function resolveBindings(state, {bindings, hasShift}, context) {
  for (const binding of bindings) {
    const command =
      resolveSelectionKey(state, binding, context) ??
      resolveShortcut(state, {binding, hasShift}, context);
    if (command) {
      return command;
    }
  }
  return null;
}

function resolveNamedKey(state, {key, hasShift, heldNames}, {settings}) {
  if (isCursorKey(key)) {
    // With Alt or Fn, the host moves by line or page.
    return heldNames.includes('Alt') || heldNames.includes('Fn')
      ? COMMIT_AND_FORWARD_KEY
      : resolveCursorKey(state, key, hasShift);
  }
  switch (key) {
    case 'Space':
      return resolveSpace(state, settings);
    case 'Enter':
      return resolveEnter(state) ?? FORWARD_KEY;
    case 'Backspace':
      return resolveBackspace(state);
    case 'Escape':
      return getMode(state) === 'idle' && state.predictions.length === 0
        ? FORWARD_KEY
        : {type: 'clearBox'};
    case 'PageUp':
    case 'PageDown':
      return getMode(state) === 'idle'
        ? FORWARD_KEY
        : {type: 'turnPage', delta: key === 'PageUp' ? -1 : 1};
    case 'Tab':
    case 'Delete':
      return COMMIT_AND_FORWARD_KEY;
    default:
      return null;
  }
}

export function resolveKeystroke(state, keystroke, context) {
  const boundCommand = resolveBindings(state, keystroke, context);
  if (boundCommand) {
    return boundCommand;
  }
  if (keystroke.isHostShortcut) {
    return FORWARD_KEY;
  }
  if (isSelectionChord(keystroke, context.profile)) {
    return {type: 'ignoreKey'};
  }
  // With Fn, the host may find a character for a key that has none here.
  const fallbackCommand = keystroke.heldNames.includes('Fn')
    ? COMMIT_AND_FORWARD_KEY
    : FORWARD_KEY;
  return (
    resolveNamedKey(state, keystroke, context) ??
    resolveCharacterKey(state, keystroke, context) ??
    fallbackCommand
  );
}
