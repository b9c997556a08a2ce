// Arrows that are not selection keys, Home, End, and Sym+W, A, S, D.

import {KEY_CODES} from '../devices/keyCodes.js';
import {getMode} from '../inputState.js';

const CURSOR_KEY_CODES = {
  Up: KEY_CODES.DPAD_UP,
  Down: KEY_CODES.DPAD_DOWN,
  Left: KEY_CODES.DPAD_LEFT,
  Right: KEY_CODES.DPAD_RIGHT,
  Home: KEY_CODES.MOVE_HOME,
  End: KEY_CODES.MOVE_END,
};

const IGNORE_KEY = {type: 'ignoreKey'};

/** By mode, the keys that act on the keyboard instead of the host's cursor. */
const KEYBOARD_COMMANDS = {
  idle: {},
  composing: {
    Up: IGNORE_KEY,
    Down: {type: 'openPanel', panelType: 'candidates'},
    Left: {type: 'turnPage', delta: -1},
    Right: {type: 'turnPage', delta: 1},
  },
  calc: {
    Up: IGNORE_KEY,
    Down: {type: 'openPanel', panelType: 'symbols'},
    Left: IGNORE_KEY,
    Right: IGNORE_KEY,
  },
};

export function isCursorKey(key) {
  return key in CURSOR_KEY_CODES;
}

/** With `hasShift`, the move extends the host's selection. */
export function resolveCursorKey(state, key, hasShift) {
  return (
    KEYBOARD_COMMANDS[getMode(state)][key] ?? {
      type: 'sendHostKey',
      keyCode: CURSOR_KEY_CODES[key],
      hasShift,
    }
  );
}
