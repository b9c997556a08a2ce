// Android's InputType and EditorInfo constants.
const CLASS_TEXT = 0x1;
const CLASS_NUMBER = 0x2;
const CLASS_PHONE = 0x3;
const VARIATION_URI = 0x10;
const VARIATION_EMAIL_ADDRESS = 0x20;
const VARIATION_PASSWORD = 0x80;
const FLAG_MULTI_LINE = 0x20000;
const FLAG_NO_PERSONALIZED_LEARNING = 0x1000000;
const FLAG_NO_ENTER_ACTION = 0x40000000;

export const EDITOR_ACTIONS = {GO: 2, SEARCH: 3, SEND: 4, NEXT: 5, DONE: 6};

/** What a text field of each type reports to the input method. */
export const FIELD_TYPES = {
  text: {inputType: CLASS_TEXT, imeOptions: EDITOR_ACTIONS.DONE},
  chat: {
    inputType: CLASS_TEXT | FLAG_MULTI_LINE,
    imeOptions: EDITOR_ACTIONS.SEND,
  },
  multiline: {
    inputType: CLASS_TEXT | FLAG_MULTI_LINE,
    imeOptions: EDITOR_ACTIONS.DONE | FLAG_NO_ENTER_ACTION,
  },
  search: {inputType: CLASS_TEXT, imeOptions: EDITOR_ACTIONS.SEARCH},
  password: {
    inputType: CLASS_TEXT | VARIATION_PASSWORD,
    imeOptions: EDITOR_ACTIONS.DONE,
  },
  incognito: {
    inputType: CLASS_TEXT,
    imeOptions: EDITOR_ACTIONS.DONE | FLAG_NO_PERSONALIZED_LEARNING,
  },
  email: {
    inputType: CLASS_TEXT | VARIATION_EMAIL_ADDRESS,
    imeOptions: EDITOR_ACTIONS.NEXT,
  },
  url: {inputType: CLASS_TEXT | VARIATION_URI, imeOptions: EDITOR_ACTIONS.GO},
  number: {inputType: CLASS_NUMBER, imeOptions: EDITOR_ACTIONS.DONE},
  phone: {inputType: CLASS_PHONE, imeOptions: EDITOR_ACTIONS.DONE},
};
