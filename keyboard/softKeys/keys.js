/**
 * The kinds of soft key. A key is a touch target with:
 * - `name`, unique in its layer, and `span`, its width in letter keys.
 * - `variant`: 'character', 'function' or 'accent'.
 * - `getFace(inputState)`, which returns what the key shows now: `symbols` with
 *   `letter`, or `label`, `labelKey` or `icon`; optionally a long-press `hint`
 *   or `hintIcon`, and a `descriptionKey` for TalkBack.
 */

const PICK_INPUT_METHOD = {type: 'pickInputMethod'};

const ENTER_ICONS = {
  newline: 'keyboard-return',
  go: 'arrow-forward',
  search: 'search',
  send: 'send',
  next: 'keyboard-tab',
  done: 'check',
  previous: 'arrow-back',
};

const SHIFT_FACES = {
  off: {icon: 'shift', descriptionKey: 'keys.shift'},
  held: {icon: 'shift-on', descriptionKey: 'keys.shiftOn'},
  oneShot: {icon: 'shift-on', descriptionKey: 'keys.shiftOn'},
  locked: {icon: 'shift-locked', descriptionKey: 'keys.capsLock'},
};

function createKey(name, properties) {
  return {
    id: `softKey-${name}`,
    name,
    span: 1,
    variant: 'function',
    action: {type: 'pressKey', key: name},
    ...properties,
  };
}

function createTypeAction(character) {
  return character && {type: 'typeCharacter', character};
}

function isShifted(inputState) {
  return inputState.modifiers.shift !== 'off';
}

export function createZhuyinKey({letter, symbols}) {
  const capital = letter.toUpperCase();
  return createKey(letter, {
    variant: 'character',
    hasPreview: true,
    longPressAction: symbols[1] && {
      type: 'pressKey',
      key: letter,
      isLongPress: true,
    },
    getFace: inputState =>
      isShifted(inputState) ? {label: capital} : {letter: capital, symbols},
  });
}

/** A long press types `hint`, if there is one. */
export function createLetterKey(letter, hint) {
  return createKey(letter, {
    variant: 'character',
    hasPreview: true,
    longPressAction: createTypeAction(hint),
    getFace: inputState => ({
      label: isShifted(inputState) ? letter.toUpperCase() : letter,
      hint,
    }),
  });
}

/** `label` is for a `character` that the engine will make full-width. */
export function createCharacterKey(
  character,
  {name = character, label = character, hint, ...properties} = {},
) {
  return createKey(name, {
    variant: 'character',
    hasPreview: true,
    action: createTypeAction(character),
    longPressAction: createTypeAction(hint),
    getFace: () => ({label, hint}),
    ...properties,
  });
}

export function createLayerKey(name, layerId, label) {
  return createKey(name, {
    span: 1.5,
    action: {type: 'showLayer', layerId},
    getFace: () => ({label, descriptionKey: `keys.layers.${layerId}`}),
  });
}

export const SHIFT_KEY = createKey('Shift', {
  span: 1.5,
  getFace: ({modifiers}) => SHIFT_FACES[modifiers.shift],
});

export const BACKSPACE_KEY = createKey('Backspace', {
  span: 1.5,
  isRepeatable: true,
  getFace: () => ({icon: 'backspace', descriptionKey: 'keys.backspace'}),
});

export const SPACE_KEY = createKey('Space', {
  span: 4,
  variant: 'character',
  getFace: ({mode, language}) =>
    mode === 'idle'
      ? {labelKey: `languages.${language}`, descriptionKey: 'keys.space'}
      : {labelKey: 'keys.select'},
});

export const PAD_SPACE_KEY = createKey('Space', {
  getFace: ({mode}) =>
    mode === 'calc'
      ? {label: '=', descriptionKey: 'keys.insertResult'}
      : {icon: 'space-bar', descriptionKey: 'keys.space'},
});

export const ENTER_KEY = createKey('Enter', {
  span: 1.5,
  variant: 'accent',
  ignoresDrags: true,
  getFace: ({mode, field: {enterAction}}) =>
    mode === 'idle'
      ? {
          icon: ENTER_ICONS[enterAction],
          descriptionKey: `keys.enter.${enterAction}`,
        }
      : {icon: 'keyboard-return', descriptionKey: 'keys.enter.commit'},
});

export const LANGUAGE_KEY = createKey('Language', {
  action: {type: 'toggleLanguage'},
  longPressAction: PICK_INPUT_METHOD,
  getFace: ({language}) => ({
    labelKey: `languageMarks.${language}`,
    hintIcon: 'language',
    descriptionKey: `switchFrom.${language}`,
  }),
});

export const INPUT_METHOD_KEY = createKey('InputMethod', {
  action: PICK_INPUT_METHOD,
  getFace: () => ({icon: 'language', descriptionKey: 'keys.inputMethod'}),
});

export const EMOJI_KEY = createKey('Emoji', {
  action: {type: 'openEmoji'},
  getFace: () => ({icon: 'mood', descriptionKey: 'keys.emoji'}),
});

export const CLOSE_PANEL_KEY = createKey('ClosePanel', {
  span: 1.5,
  action: {type: 'closePanel'},
  getFace: () => ({icon: 'keyboard', descriptionKey: 'keys.layers.letters'}),
});
