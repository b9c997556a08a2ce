import keyTables from '../../assets/data/keyTables.json' with {type: 'json'};
import {isCharacterKey} from '../../engine/input/devices/bindings.js';
import {META_STATE_BY_KEY_CODE} from '../../engine/input/devices/keyCodes.js';
import {
  findKeyCodes,
  findProfileKeyCode,
  getKeyName,
} from '../../engine/input/devices/keyMap.js';
import {getProfile} from '../../engine/input/devices/profiles.js';

export const EXTERNAL_KEYBOARD = {
  name: 'Bluetooth Keyboard',
  vendorId: 1133,
  isExternal: true,
};

/** The US character map, aligned by index. */
const UNSHIFTED_CHARACTERS = [..."`1234567890-=[]\\;',./"];
const SHIFTED_CHARACTERS = [...'~!@#$%^&*()_+{}|:"<>?'];

const WHITESPACE_BY_KEY = {Space: ' ', Enter: '\n', Tab: '\t'};
const ALT_SPACE_CHARACTER = '\uef01';

export function hasKey(profile, keyName) {
  return findProfileKeyCode(profile, keyName) !== undefined;
}

function describeKeyCode(keyCode) {
  const key = getKeyName(keyTables.standardKeyMap, keyCode);
  const [scanCode = 0] = isCharacterKey(key)
    ? findKeyCodes(keyTables.scanCodeMap, key)
    : [];
  const baseCharacter = isCharacterKey(key)
    ? key
    : (WHITESPACE_BY_KEY[key] ?? '');
  const shiftCharacter =
    SHIFTED_CHARACTERS[UNSHIFTED_CHARACTERS.indexOf(key)] ??
    baseCharacter.toUpperCase();
  return {keyCode, scanCode, baseCharacter, shiftCharacter};
}

/** The Priv's profile has no Alt layer; the simulated one has the KEYone's. */
function getAltCharacter(keyName, profile) {
  if (keyName === 'Space') {
    return ALT_SPACE_CHARACTER;
  }
  const {altLayer} =
    profile.id === 'blackberry-priv'
      ? getProfile('blackberry-keyone')
      : profile;
  return altLayer[keyName] ?? '';
}

function describeBuiltInKey(keyName, profile) {
  const {namePrefix = profile.name, vendorId = 0} =
    profile.matchInputDevice ?? {};
  return {
    ...describeKeyCode(findProfileKeyCode(profile, keyName)),
    altCharacter: getAltCharacter(keyName, profile),
    device: {
      name: namePrefix,
      vendorId,
      isExternal: Boolean(profile.isAccessory),
    },
  };
}

/** A shifted character such as `?` is reported as its key's base character. */
function describeExternalKey(keyName) {
  const unshiftedKey =
    UNSHIFTED_CHARACTERS[SHIFTED_CHARACTERS.indexOf(keyName)] ?? keyName;
  const [keyCode] = [keyName, unshiftedKey].flatMap(key =>
    findKeyCodes(keyTables.standardKeyMap, key),
  );
  if (keyCode === undefined) {
    throw new RangeError(`Unknown keyName "${keyName}"`);
  }
  const description = describeKeyCode(keyCode);
  return {
    ...description,
    baseCharacter: isCharacterKey(keyName)
      ? keyName
      : description.baseCharacter,
    altCharacter: '',
    device: EXTERNAL_KEYBOARD,
  };
}

/**
 * Returns the native key event that the phone of `profile` reports for
 * `keyName`. A key that the phone lacks comes from an external keyboard.
 */
export function createKeyEvent(
  keyName,
  profile,
  {action = 'down', eventTime = 0, repeatCount = 0, metaState = 0} = {},
) {
  const description = hasKey(profile, keyName)
    ? describeBuiltInKey(keyName, profile)
    : describeExternalKey(keyName === 'Currency' ? '$' : keyName);
  return {
    type: 'key',
    action,
    eventTime,
    repeatCount,
    metaState,
    ...description,
  };
}

/** Returns the metaState bits that are set while `keyName` is down. */
export function getMetaState(keyName, profile) {
  return META_STATE_BY_KEY_CODE[createKeyEvent(keyName, profile).keyCode] ?? 0;
}
