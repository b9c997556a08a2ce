// A binding is a key name (`Space`) or a chord (`Sym+k`). An action is the
// property under which the `keyBindings` setting stores a binding.

const CHORD_PATTERN = /^(\w+)\+(.+)$/;

/** These actions store a key code, since they define a key name. */
export const MODIFIER_BY_ACTION = {symKey: 'Sym', altKey: 'Alt'};

export const CANDIDATE_ACTIONS = [
  'candidate1',
  'candidate2',
  'candidate3',
  'candidate4',
  'candidate5',
];

/** These chords select a prediction, or the candidate in the same slot. */
export const DEFAULT_PREDICTION_BINDINGS = {
  prediction1: 'Sym+Space',
  prediction2: 'Sym+h',
  prediction3: 'Sym+j',
  prediction4: 'Sym+k',
  prediction5: 'Sym+l',
};

export const DEFAULT_SHORTCUT_BINDINGS = {
  cursorUp: 'Sym+w',
  cursorDown: 'Sym+s',
  cursorLeft: 'Sym+a',
  cursorRight: 'Sym+d',
  cut: 'Sym+x',
  copy: 'Sym+c',
  paste: 'Sym+v',
  clipboard: 'Sym+b',
  calculator: 'Sym+e',
  toggleScript: 'Sym+Backspace',
  toggleLanguage: 'Shift+Space',
  lineBreak: 'Alt+Enter',
  send: 'Shift+Enter',
};

export const MODIFIER_ACTIONS = Object.keys(MODIFIER_BY_ACTION);
export const PREDICTION_ACTIONS = Object.keys(DEFAULT_PREDICTION_BINDINGS);
export const SHORTCUT_ACTIONS = Object.keys(DEFAULT_SHORTCUT_BINDINGS);

/** Returns `{modifier, key}`; `modifier` is null unless `binding` is a chord. */
export function parseBinding(binding) {
  const match = CHORD_PATTERN.exec(binding);
  return match
    ? {modifier: match[1], key: match[2]}
    : {modifier: null, key: binding};
}

export function createBinding(modifier, key) {
  return modifier ? `${modifier}+${key}` : key;
}

/** True for the name of a letter, digit or punctuation key. */
export function isCharacterKey(key) {
  return key.length === 1;
}
