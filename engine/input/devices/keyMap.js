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
