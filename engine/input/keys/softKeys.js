// Turns soft key presses into the commands that hardware keys use.

import {KEY_CODES} from '../devices/keyCodes.js';
import {cycleLatch} from '../modifiers.js';
import {createTransition} from '../transition.js';
import {resolveBackspace, resolveEnter, resolveSpace} from './editingKeys.js';
import {repeatKeyPress, runKeyPress} from './keyPress.js';
import {resolveZhuyinKey} from './zhuyinKeys.js';

function resolveShiftEnter({shiftEnterSend}) {
  return shiftEnterSend
    ? {type: 'sendMessage'}
    : {type: 'sendHostKey', keyCode: KEY_CODES.ENTER, hasShift: true};
}

function resolveLetterKey(state, softKey, settings) {
  const {key} = softKey;
  if (state.modifiers.latches.Shift !== 'off') {
    return {type: 'typeCharacter', character: key.toUpperCase()};
  }
  const zhuyinCommand =
    state.language === 'chinese' && !state.calculation
      ? resolveZhuyinKey(softKey, settings.softLayoutId, settings)
      : null;
  return zhuyinCommand ?? {type: 'typeCharacter', character: key};
}

/** A tapped Shift makes a chord with Enter or Space. Caps lock does not. */
function resolveSoftKey(state, softKey, settings) {
  const isShiftChord = state.modifiers.latches.Shift === 'oneShot';
  switch (softKey.key) {
    case 'Backspace':
      return resolveBackspace(state);
    case 'Space':
      return isShiftChord && !state.field.isDirect
        ? {type: 'toggleLanguage'}
        : resolveSpace(state, settings);
    case 'Enter':
      return isShiftChord
        ? resolveShiftEnter(settings)
        : (resolveEnter(state) ?? {type: 'performEnterAction'});
    default:
      return resolveLetterKey(state, softKey, settings);
  }
}

/** `softKey` is `{key, eventTime, isLongPress, isRepeat}`. */
export function reduceSoftKey(state, softKey, context) {
  const {key, eventTime, isRepeat} = softKey;
  if (isRepeat) {
    return repeatKeyPress(state, softKey, context);
  }
  if (key === 'Shift') {
    const modifiers = cycleLatch(state.modifiers, 'Shift', eventTime);
    return createTransition({...state, modifiers});
  }
  const command = resolveSoftKey(state, softKey, context.settings);
  return runKeyPress(state, {key, eventTime, command}, context);
}

/** Handles a key of the soft keyboard's number and symbol layers. */
export function reduceSoftCharacter(state, {character, eventTime}, context) {
  const command = {type: 'typeCharacter', character};
  return runKeyPress(state, {key: character, eventTime, command}, context);
}
