// The commands of the profile's shortcut actions, such as Sym+A and Shift+Enter.

import {CALCULATOR_PREFIX} from '../commands/calculation.js';
import {resolveCursorKey} from './cursorKeys.js';

export const CURSOR_DIRECTIONS = {
  cursorUp: 'Up',
  cursorDown: 'Down',
  cursorLeft: 'Left',
  cursorRight: 'Right',
};

const ACTION_COMMANDS = {
  cut: {type: 'performMenuAction', action: 'cut'},
  copy: {type: 'performMenuAction', action: 'copy'},
  paste: {type: 'pasteClip'},
  clipboard: {type: 'openPanel', panelType: 'clipboard'},
  calculator: {type: 'typeCharacter', character: CALCULATOR_PREFIX},
  toggleScript: {type: 'toggleScript'},
  toggleLanguage: {type: 'toggleLanguage'},
  lineBreak: {type: 'insertLineBreak'},
  send: {type: 'sendMessage'},
};

function findShortcutAction({shortcutBindings}, binding) {
  return Object.keys(shortcutBindings).find(
    action => shortcutBindings[action] === binding,
  );
}

/** Returns the shortcut action of the first of the keystroke's bindings that has one. */
export function findKeystrokeAction(profile, {bindings}) {
  return bindings
    .map(binding => findShortcutAction(profile, binding))
    .find(Boolean);
}

/** True when the Shift that is down has just typed a character, as in a fast "I am". */
function isShiftRollover({modifiers, lastPress}) {
  return (
    lastPress?.command.type === 'typeCharacter' &&
    modifiers.heldKeys.some(({name, isLone}) => name === 'Shift' && !isLone)
  );
}

/** Returns null when `binding` is no shortcut, or one that is turned off. */
export function resolveShortcut(state, {binding, hasShift}, context) {
  const {profile, settings} = context;
  const action = findShortcutAction(profile, binding);
  if (
    !action ||
    (action === 'toggleScript' && !settings.symDelShortcut) ||
    (binding === 'Shift+Space' &&
      (state.field.isDirect || isShiftRollover(state)))
  ) {
    return null;
  }
  if (action === 'send' && !settings.shiftEnterSend) {
    return {type: 'commitAndForwardKey'};
  }
  const direction = CURSOR_DIRECTIONS[action];
  return direction
    ? resolveCursorKey(state, direction, hasShift)
    : ACTION_COMMANDS[action];
}
