import keyTables from '../../../assets/data/keyTables.json' with {type: 'json'};
import {CANDIDATE_ACTIONS, isCharacterKey, parseBinding} from './bindings.js';
import {findKeyCodes} from './keyMap.js';

const CHORD_MODIFIERS = ['Sym', 'Shift', 'Alt'];
const MODIFIER_KEYS = [...CHORD_MODIFIERS, 'RightShift', 'Fn'];
const HOST_MODIFIERS = ['Ctrl', 'Meta'];
const EDITING_KEYS = ['Space', 'Enter', 'Backspace', 'Delete', 'Escape'];

/** Keys that are unused during a composition but needed outside one. */
const SELECTION_ONLY_KEYS = [
  'Space',
  '0',
  'Currency',
  'Sym',
  'Shift',
  'RightShift',
  'Fn',
  'Up',
  'Down',
  'Left',
  'Right',
];

/** True for a key that text entry cannot do without. */
export function isTypingKey(key) {
  return isCharacterKey(key) || EDITING_KEYS.includes(key);
}

function isKeyName(key) {
  return (
    key === 'Currency' || findKeyCodes(keyTables.standardKeyMap, key).length > 0
  );
}

function validateSingleKey(action, key) {
  if (SELECTION_ONLY_KEYS.includes(key)) {
    return CANDIDATE_ACTIONS.includes(action) ? null : 'chordRequired';
  }
  return key === 'Alt' || isTypingKey(key) ? 'typingKey' : null;
}

function validateChord(modifier, key) {
  if (!CHORD_MODIFIERS.includes(modifier) || MODIFIER_KEYS.includes(key)) {
    return 'unsupported';
  }
  const hasCharacter = isCharacterKey(key) || key === 'Currency';
  return modifier !== 'Sym' && hasCharacter ? 'typingKey' : null;
}

/**
 * Returns null if `action` can use `binding`, and otherwise an error code:
 * 'hostShortcut', 'unsupported', 'typingKey' or 'chordRequired'.
 */
export function validateBinding(action, binding) {
  const {modifier, key} = parseBinding(binding);
  if (HOST_MODIFIERS.includes(modifier) || HOST_MODIFIERS.includes(key)) {
    return 'hostShortcut';
  }
  if (!isKeyName(key)) {
    return 'unsupported';
  }
  return modifier
    ? validateChord(modifier, key)
    : validateSingleKey(action, key);
}
