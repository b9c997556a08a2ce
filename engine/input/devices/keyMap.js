const UNNAMED_KEY_PATTERN = /^Code(\d+)$/;

export function getKeyName(keyMap, keyCode) {
  return keyMap[keyCode] ?? `Code${keyCode}`;
}

/** The inverse of getKeyName, in ascending order. */
export function findKeyCodes(keyMap, keyName) {
  const match = UNNAMED_KEY_PATTERN.exec(keyName);
  if (match) {
    return [Number(match[1])];
  }
  return Object.keys(keyMap)
    .filter(keyCode => keyMap[keyCode] === keyName)
    .map(Number);
}

/** Returns the code that the phone reports for `keyName`, if it has that key. */
export function findProfileKeyCode(profile, keyName) {
  const assignedKeyCodes = {Sym: profile.symKey, Alt: profile.altKey};
  return (
    assignedKeyCodes[keyName] ??
    profile.keyRows
      .map(row => row.find(({key}) => key === keyName))
      .find(Boolean)?.keyCode
  );
}

/**
 * Returns the key name that is unavailable because its key serves as `action`
 * ('symKey' or 'altKey'), or null.
 */
export function getReassignedKey(profile, action) {
  const keyCode = profile[action];
  const key = keyCode ? getKeyName(profile.physicalKeyMap, keyCode) : null;
  return key === 'Sym' || key === 'Alt' ? null : key;
}
