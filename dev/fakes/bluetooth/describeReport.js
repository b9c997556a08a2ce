import {
  KEYSTROKES,
  MODIFIER_BITS,
} from '../../../services/bluetooth/hidKeyboard.js';

function findKeyName(code, modifiers) {
  return [...KEYSTROKES].findLast(
    ([, keystroke]) =>
      keystroke.code === code && keystroke.modifiers === modifiers,
  )?.[0];
}

/** What a US-layout host reads in a report: 'a', '[Enter]', '[Ctrl+c]', or '' for a release. */
export function describeReport([modifiers, , code]) {
  const keyName = findKeyName(code, modifiers);
  if (keyName?.length === 1) {
    return keyName;
  }
  const names = Object.keys(MODIFIER_BITS).filter(
    name => modifiers & MODIFIER_BITS[name],
  );
  if (code !== 0) {
    names.push(findKeyName(code, 0).replace(' ', 'Space'));
  }
  return names.length > 0 ? `[${names.join('+')}]` : '';
}
