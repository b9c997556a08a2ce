// Decodes Android's EditorInfo.inputType and EditorInfo.imeOptions.

const TYPE_MASK_CLASS = 0xf;
const TYPE_MASK_VARIATION = 0xff0;
const TYPE_NULL = 0;
const TYPE_CLASS_TEXT = 1;
const TYPE_CLASS_NUMBER = 2;
const TYPE_CLASS_PHONE = 3;
const TYPE_CLASS_DATETIME = 4;
const TYPE_TEXT_FLAG_MULTI_LINE = 0x20000;

export const IME_MASK_ACTION = 0xff;
const IME_FLAG_NO_PERSONALIZED_LEARNING = 0x1000000;
const IME_FLAG_NO_ENTER_ACTION = 0x40000000;
const IME_FLAG_FORCE_ASCII = 0x80000000;

/** Keyed by class and variation together: variation values repeat by class. */
const KIND_BY_VARIATION = {
  [TYPE_CLASS_TEXT | 0x10]: 'url', // URI
  [TYPE_CLASS_TEXT | 0x20]: 'email', // EMAIL_ADDRESS
  [TYPE_CLASS_TEXT | 0x80]: 'password', // PASSWORD
  [TYPE_CLASS_TEXT | 0x90]: 'password', // VISIBLE_PASSWORD
  [TYPE_CLASS_TEXT | 0xd0]: 'email', // WEB_EMAIL_ADDRESS
  [TYPE_CLASS_TEXT | 0xe0]: 'password', // WEB_PASSWORD
  [TYPE_CLASS_NUMBER | 0x10]: 'password', // PASSWORD
};

const KIND_BY_CLASS = {
  [TYPE_CLASS_NUMBER]: 'number',
  [TYPE_CLASS_PHONE]: 'phone',
  [TYPE_CLASS_DATETIME]: 'number',
};

const ENTER_ACTION_BY_ID = {
  2: 'go',
  3: 'search',
  4: 'send',
  5: 'next',
  6: 'done',
  7: 'previous',
};

/** React Native sends its `url` and `visible-password` variations with no class. */
function getInputClass(inputType) {
  return inputType & TYPE_MASK_CLASS || TYPE_CLASS_TEXT;
}

function getKind(inputType) {
  if (inputType === TYPE_NULL) {
    return 'none';
  }
  const inputClass = getInputClass(inputType);
  return (
    KIND_BY_VARIATION[inputClass | (inputType & TYPE_MASK_VARIATION)] ??
    KIND_BY_CLASS[inputClass] ??
    'text'
  );
}

/**
 * Describes the focused field. `editor` is `{inputType, imeOptions}`,
 * or null when nothing has focus.
 *
 * - `isDirect`: keys type their own characters and Chinese is unavailable.
 * - `isNumeric`: a number, phone, date or PIN field.
 * - `isPrivate`: nothing typed in it may be stored.
 * - `startsInEnglish`: its language is independent of other fields.
 * - `actionId`: the editor action behind `enterAction`; null for 'newline'.
 */
export function describeField(editor) {
  const {inputType = TYPE_NULL, imeOptions = 0} = editor ?? {};
  const inputClass = getInputClass(inputType);
  const kind = getKind(inputType);
  const isPassword = kind === 'password';
  const isNumeric = inputClass in KIND_BY_CLASS;
  const actionId = imeOptions & IME_MASK_ACTION;
  const hasEnterAction =
    actionId in ENTER_ACTION_BY_ID && !(imeOptions & IME_FLAG_NO_ENTER_ACTION);

  return {
    kind,
    isPassword,
    isNumeric,
    isDirect: isPassword || isNumeric,
    isPrivate:
      isPassword || Boolean(imeOptions & IME_FLAG_NO_PERSONALIZED_LEARNING),
    isMultiline:
      inputClass === TYPE_CLASS_TEXT &&
      Boolean(inputType & TYPE_TEXT_FLAG_MULTI_LINE),
    startsInEnglish:
      (kind !== 'text' && kind !== 'none') ||
      Boolean(imeOptions & IME_FLAG_FORCE_ASCII),
    enterAction: hasEnterAction ? ENTER_ACTION_BY_ID[actionId] : 'newline',
    actionId: hasEnterAction ? actionId : null,
  };
}
