import keyTables from '../../../assets/data/keyTables.json' with {type: 'json'};
import {createBinding, isCharacterKey} from './bindings.js';
import {KEY_CODES, META_FLAGS, META_STATE_BY_KEY_CODE} from './keyCodes.js';
import {getKeyName} from './keyMap.js';

/** Control and private-use characters; Alt+Space reports U+EE01 on a Titan 2. */
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Co}]/u;
const CURRENCY_SIGN_PATTERN = /^\p{Sc}$/u;
const QWERTZ_SWAPPED_KEYS = ['y', 'z'];
const ENGINE_MODIFIERS = ['Shift', 'RightShift', 'Alt', 'Sym'];
const NO_CHARACTERS = {character: '', shiftCharacter: '', altCharacter: ''};

function filterPrintable(character) {
  return character && !UNPRINTABLE_PATTERN.test(character) ? character : '';
}

/**
 * Returns the name of the QWERTY key at the event's position. An external
 * keyboard's scan codes are standard. A built-in keyboard's are vendor-defined,
 * so they are trusted only for the Y and Z that QWERTZ units swap.
 */
function getPositionalKey(labelledKey, {scanCode, device}) {
  const positionalKey = keyTables.scanCodeMap[scanCode] ?? labelledKey;
  const isQwertzSwap =
    QWERTZ_SWAPPED_KEYS.includes(labelledKey) &&
    QWERTZ_SWAPPED_KEYS.includes(positionalKey);
  return device.isExternal || isQwertzSwap ? positionalKey : labelledKey;
}

/**
 * The event carries no Fn character. A key whose Fn character is not in the
 * profile is left unnamed, so that the host resolves it.
 */
function describeFnChord(key, event, profile) {
  const character = profile.altLayer[key];
  return character
    ? {...NO_CHARACTERS, key: character, character, shiftCharacter: character}
    : {...NO_CHARACTERS, key: `Code${event.keyCode}`};
}

function describeCharacterKey(labelledKey, event, profile) {
  const key = getPositionalKey(labelledKey, event);
  const hasFn =
    (event.metaState & META_FLAGS.FUNCTION_ON) !== 0 &&
    profile.keyMap[KEY_CODES.FUNCTION] === 'Fn';
  if (hasFn) {
    return describeFnChord(key, event, profile);
  }

  const character = filterPrintable(event.baseCharacter) || labelledKey;
  return {
    key,
    character,
    shiftCharacter:
      filterPrintable(event.shiftCharacter) || character.toUpperCase(),
    altCharacter: profile.altLayer[key] ?? filterPrintable(event.altCharacter),
  };
}

/** The key borrows the code of 4 or `, so its reported character may be either. */
function describeCurrencyKey({baseCharacter}) {
  const sign = CURRENCY_SIGN_PATTERN.test(baseCharacter) ? baseCharacter : '$';
  return {
    key: 'Currency',
    character: sign,
    shiftCharacter: sign,
    altCharacter: sign,
  };
}

function getSymKeyCode({device}, {symKey, externalSymKey = symKey}) {
  return device.isExternal ? externalSymKey : symKey;
}

function describeKey(event, profile) {
  const key =
    event.keyCode === getSymKeyCode(event, profile)
      ? 'Sym'
      : getKeyName(profile.keyMap, event.keyCode);
  if (isCharacterKey(key)) {
    return describeCharacterKey(key, event, profile);
  }
  if (key === 'Currency') {
    return describeCurrencyKey(event);
  }
  const physicalKey = getKeyName(profile.physicalKeyMap, event.keyCode);
  return {
    key,
    character: filterPrintable(event.baseCharacter),
    shiftCharacter: filterPrintable(event.shiftCharacter),
    altCharacter:
      profile.altLayer[physicalKey] ?? filterPrintable(event.altCharacter),
  };
}

function clearModifier(metaState, keyCode) {
  const flags = META_STATE_BY_KEY_CODE[keyCode] ?? 0;
  return (metaState & flags) === flags ? metaState & ~flags : metaState;
}

/** True if `key` is the engine's while Sym is down. */
function isSymChordKey(key, profile) {
  return (
    ENGINE_MODIFIERS.includes(key) ||
    Object.values(profile.bindings).includes(createBinding('Sym', key))
  );
}

/**
 * A modifier key that serves as Sym or Alt does not count as itself. Ctrl and
 * Meta still do in an unbound chord, so Ctrl+Z on Clicks reaches the host.
 */
function describeModifiers(key, event, profile) {
  const stateWithSym = clearModifier(event.metaState, profile.altKey);
  const state = clearModifier(stateWithSym, getSymKeyCode(event, profile));
  const hostState = isSymChordKey(key, profile) ? state : stateWithSym;
  return {
    hasShift: (state & META_FLAGS.SHIFT_ON) !== 0,
    hasAlt: (state & META_FLAGS.ALT_ON) !== 0,
    hasCapsLock: (state & META_FLAGS.CAPS_LOCK_ON) !== 0,
    hasCtrl: (hostState & META_FLAGS.CTRL_ON) !== 0,
    hasMeta: (hostState & META_FLAGS.META_ON) !== 0,
  };
}

/**
 * Converts a native key event to the device-independent form that the engine
 * reads. `key` is positional, and `character` is what the keycap types in
 * English. A missing character is ''.
 */
export function normalizeKeyEvent(event, profile) {
  const description = describeKey(event, profile);
  return {
    ...description,
    ...describeModifiers(description.key, event, profile),
    action: event.action,
    isRepeat: event.repeatCount > 0,
    eventTime: event.eventTime,
  };
}
