// The `keys` notation: key names, chords such as Sym+Backspace, and wait:600.

import keyTables from '../../assets/data/keyTables.json' with {type: 'json'};

export const KEY_INTERVAL_MS = 100;

const WAIT_PATTERN = /^wait:(\d+)$/;
const CHORD_PATTERN = /^((?:\w+\+)*)(.+)$/;
const CHARACTER_KEY_PATTERN = /^[!-~]$/;
/** The characters that have no Android key code of their own. */
const SHIFTED_CHARACTER_PATTERN = /^[~!$%^&_{}|:"<>?]$/;
const UNNAMED_KEY_PATTERN = /^Code\d+$/;
const KEY_NAMES = new Set([
  ...Object.values(keyTables.standardKeyMap),
  'Currency',
]);

function parseKeyName(text) {
  if (CHARACTER_KEY_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  if (KEY_NAMES.has(text) || UNNAMED_KEY_PATTERN.test(text)) {
    return text;
  }
  throw new RangeError(`keys has an unknown key name: "${text}"`);
}

/**
 * Returns one `{intervalMs, keyNames}` for each press in `script`. `keyNames`
 * lists a chord's keys in the order in which they go down.
 */
export function parseKeyScript(script) {
  const presses = [];
  let waitMs = null;
  for (const token of script.split(/\s+/).filter(Boolean)) {
    const waitMatch = WAIT_PATTERN.exec(token);
    if (waitMatch) {
      waitMs = (waitMs ?? 0) + Number(waitMatch[1]);
      continue;
    }
    const [, prefix, key] = CHORD_PATTERN.exec(
      SHIFTED_CHARACTER_PATTERN.test(token) ? `Shift+${token}` : token,
    );
    const keyNames = [...prefix.split('+').slice(0, -1), key].map(parseKeyName);
    presses.push({intervalMs: waitMs ?? KEY_INTERVAL_MS, keyNames});
    waitMs = null;
  }
  return presses;
}
