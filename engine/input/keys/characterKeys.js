// What a printable hardware key types: a Zhuyin symbol, or a character of one layer.

import {isCalculatorCharacter} from '../../calculator/calculator.js';
import {
  FOUR_ROW_LAYOUT_ID,
  getHardwareLayoutId,
  resolveZhuyinKey,
} from './zhuyinKeys.js';

function isLetter(character) {
  return character.toLowerCase() !== character.toUpperCase();
}

function getLayerCharacter(keystroke) {
  const {character, shiftCharacter, altCharacter, hasShift} = keystroke;
  if (keystroke.hasAlt && altCharacter) {
    return altCharacter;
  }
  const isShifted =
    keystroke.hasCapsLock && isLetter(character) ? !hasShift : hasShift;
  return (isShifted && shiftCharacter) || character;
}

function createCharacterCommand(character) {
  return {type: 'typeCharacter', character};
}

/**
 * In the calculator and in numeric fields, a key gives the digit or sign printed
 * on it without Alt. Returns null elsewhere, and for a key that has none.
 */
export function resolveNumericKey({calculation, field}, {altCharacter}) {
  const isAccepted = calculation
    ? isCalculatorCharacter(altCharacter)
    : field.isNumeric && altCharacter !== '';
  return isAccepted ? createCharacterCommand(altCharacter) : null;
}

function resolveChineseKey(keystroke, context) {
  const {key, hasShift, hasAlt, hasCapsLock} = keystroke;
  const layoutId = getHardwareLayoutId(context);
  if (!hasShift && !hasAlt && !hasCapsLock) {
    return resolveZhuyinKey(keystroke, layoutId, context.settings);
  }
  // The four-row layout has ㄝ and ㄡ on these keys, so Shift gives the marks.
  const isDisplacedMark =
    layoutId === FOUR_ROW_LAYOUT_ID && (key === ',' || key === '.');
  return isDisplacedMark ? createCharacterCommand(key) : null;
}

/** Returns null when the key has no character, or is an Alt shortcut of the host. */
export function resolveCharacterKey(state, keystroke, context) {
  const {altCharacter, heldNames} = keystroke;
  const character = getLayerCharacter(keystroke);
  const isNonLetter = character !== '' && !isLetter(character);
  const numericCommand = isNonLetter
    ? null
    : resolveNumericKey(state, keystroke);
  const isAltShortcut =
    !isNonLetter && !altCharacter && heldNames.includes('Alt');
  if (numericCommand || !character || isAltShortcut) {
    return numericCommand;
  }
  if (state.calculation) {
    return isNonLetter
      ? createCharacterCommand(character)
      : {type: 'ignoreKey'};
  }
  const chineseCommand =
    state.language === 'chinese' ? resolveChineseKey(keystroke, context) : null;
  return chineseCommand ?? createCharacterCommand(character);
}
