const FULL_WIDTH_FORMS = new Map([
  [',', '，'],
  ['.', '。'],
  ['?', '？'],
  ['!', '！'],
  [':', '：'],
  [';', '；'],
  ['(', '（'],
  [')', '）'],
  ['[', '「'],
  [']', '」'],
  ['{', '『'],
  ['}', '』'],
]);

/** Returns the form that `character` takes in Chinese text. 3.14 and 10:30 stay narrow. */
export function toFullWidth(character, textBeforeCursor = '') {
  const isInsideNumber =
    (character === '.' || character === ':') && /\d$/.test(textBeforeCursor);
  return isInsideNumber
    ? character
    : (FULL_WIDTH_FORMS.get(character) ?? character);
}
