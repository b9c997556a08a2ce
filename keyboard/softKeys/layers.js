// The rows of keys in each layer of the soft keyboard.

import {toFullWidth} from '../../engine/input/punctuation.js';
import {getLayout} from '../../engine/zhuyin/layouts.js';
import {
  BACKSPACE_KEY,
  CLOSE_PANEL_KEY,
  createCharacterKey,
  createLayerKey,
  createLetterKey,
  createZhuyinKey,
  EMOJI_KEY,
  ENTER_KEY,
  INPUT_METHOD_KEY,
  LANGUAGE_KEY,
  PAD_SPACE_KEY,
  SHIFT_KEY,
  SPACE_KEY,
} from './keys.js';

/** Empty space at the end of a row. A touch there goes to the nearest key. */
const HALF_KEY_SPACER = {span: 0.5};

const QWERTY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const DIGITS = '1234567890';

const CHARACTER_ROWS = {
  chinese: {
    numbers: [DIGITS, '@#$%&-+()/', '*=、:;!?'],
    symbols: ['「」『』《》～…—‧', '"\'`_|^°〈〉\\', '~<>【】×÷'],
  },
  english: {
    numbers: [DIGITS, '@#$_&-+()/', '*"\':;!?'],
    symbols: ['~`|•√π÷×§±', '£¢€¥^°={}\\', '%<>[]©®'],
  },
};

const LETTERS_LABELS = {chinese: 'ㄅㄆㄇ', english: 'ABC'};

/** What takes the comma key's position when these fields are typed in English. */
const FIELD_CHARACTERS = {email: '@', url: '/'};

const NUMBERS_KEY = createLayerKey('Numbers', 'numbers', '?123');
const SYMBOLS_KEY = createLayerKey('Symbols', 'symbols', '=\\<');

const PAD_FUNCTION_KEYS = {
  Space: PAD_SPACE_KEY,
  Backspace: BACKSPACE_KEY,
  Enter: ENTER_KEY,
  InputMethod: INPUT_METHOD_KEY,
};

const PAD_ROWS = {
  numberPad: [
    '/ 1 2 3 -',
    ': 4 5 6 Space',
    '+ 7 8 9 Backspace',
    'InputMethod , 0 . Enter',
  ],
  phonePad: [
    '( 1 2 3 -',
    ') 4 5 6 Space',
    '+ 7 8 9 Backspace',
    'InputMethod * 0 # Enter',
  ],
  calculator: [
    '+ 1 2 3 (',
    '- 4 5 6 )',
    '* 7 8 9 Backspace',
    '/ . 0 Space Enter',
  ],
};

const PAD_COLUMN_SPANS = [1, 1.5, 1.5, 1.5, 1];
const OPERATOR_LABELS = {'-': '−', '*': '×', '/': '÷'};

/** The row of keys below the symbol panel. */
export const PANEL_KEY_ROWS = [
  [
    CLOSE_PANEL_KEY,
    {...PAD_SPACE_KEY, span: 5.5, variant: 'character'},
    BACKSPACE_KEY,
    ENTER_KEY,
  ],
];

/** Returns what the engine types for `character`, which is what its keycap shows. */
function getCharacterLabel(character, language) {
  return language === 'chinese' ? toFullWidth(character) : character;
}

function createBottomRow(leadingKeys, {language, field}) {
  const comma =
    language === 'chinese' ? ',' : (FIELD_CHARACTERS[field.kind] ?? ',');
  return [
    ...leadingKeys,
    createCharacterKey(comma, {
      name: 'Comma',
      label: getCharacterLabel(comma, language),
      hint: '!',
      variant: 'function',
    }),
    SPACE_KEY,
    createCharacterKey('.', {
      name: 'Period',
      label: getCharacterLabel('.', language),
      hint: '?',
      variant: 'function',
    }),
    ENTER_KEY,
  ];
}

function arrangeThreeRows([topRow, middleRow, bottomRow]) {
  return [
    topRow,
    [HALF_KEY_SPACER, ...middleRow, HALF_KEY_SPACER],
    [SHIFT_KEY, ...bottomRow, BACKSPACE_KEY],
  ];
}

/** Function keys fill the eleventh column, so that ㄅㄆㄇㄈ read straight down. */
function arrangeFourRows([digitRow, topRow, middleRow, bottomRow]) {
  return [
    digitRow,
    [...topRow, createCharacterKey('?', {label: '？', variant: 'function'})],
    [...middleRow, {...SHIFT_KEY, span: 1}],
    [...bottomRow, {...BACKSPACE_KEY, span: 1}],
  ];
}

function createLetterRows({language, softLayoutId}) {
  if (language === 'english') {
    return arrangeThreeRows(
      QWERTY_ROWS.map(row =>
        [...row].map(letter =>
          createLetterKey(letter, DIGITS[QWERTY_ROWS[0].indexOf(letter)]),
        ),
      ),
    );
  }
  const rows = getLayout(softLayoutId).rows.map(row =>
    row.map(createZhuyinKey),
  );
  return rows.length === 3 ? arrangeThreeRows(rows) : arrangeFourRows(rows);
}

function createCharacterRows(layerId, language) {
  const [topRow, middleRow, bottomRow] = CHARACTER_ROWS[language][layerId].map(
    row =>
      [...row].map(character =>
        createCharacterKey(character, {
          label: getCharacterLabel(character, language),
        }),
      ),
  );
  const otherLayerKey = layerId === 'numbers' ? SYMBOLS_KEY : NUMBERS_KEY;
  return [topRow, middleRow, [otherLayerKey, ...bottomRow, BACKSPACE_KEY]];
}

function createPadKey(name, layerId) {
  return (
    PAD_FUNCTION_KEYS[name] ??
    createCharacterKey(name, {
      label: layerId === 'calculator' ? OPERATOR_LABELS[name] : name,
      variant: DIGITS.includes(name) ? 'character' : 'function',
      hasPreview: false,
    })
  );
}

function createPadRows(layerId) {
  return PAD_ROWS[layerId].map(row =>
    row.split(' ').map((name, columnIndex) => ({
      ...createPadKey(name, layerId),
      span: PAD_COLUMN_SPANS[columnIndex],
    })),
  );
}

/** Returns the pad that the field or the calculator requires, or null. */
export function getRequiredLayerId({mode, field}) {
  if (mode === 'calc') {
    return 'calculator';
  }
  if (field.isNumeric) {
    return field.kind === 'phone' ? 'phonePad' : 'numberPad';
  }
  return null;
}

/** Returns the rows of a layer. `options` is `{language, field, softLayoutId}`. */
export function createLayer(layerId, options) {
  const {language, field} = options;
  if (layerId in PAD_ROWS) {
    return createPadRows(layerId);
  }
  if (layerId === 'letters') {
    const languageKey = field.isDirect ? INPUT_METHOD_KEY : LANGUAGE_KEY;
    return [
      ...createLetterRows(options),
      createBottomRow([NUMBERS_KEY, languageKey], options),
    ];
  }
  const lettersKey = createLayerKey(
    'Letters',
    'letters',
    LETTERS_LABELS[language],
  );
  return [
    ...createCharacterRows(layerId, language),
    createBottomRow([lettersKey, EMOJI_KEY], options),
  ];
}
