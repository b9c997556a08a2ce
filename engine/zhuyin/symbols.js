// The 37 Zhuyin symbols and the tone marks.

export const INITIALS = [...'ㄅㄆㄇㄈㄉㄊㄋㄌㄍㄎㄏㄐㄑㄒㄓㄔㄕㄖㄗㄘㄙ'];
export const MEDIALS = [...'ㄧㄨㄩ'];
export const FINALS = [...'ㄚㄛㄜㄝㄞㄟㄠㄡㄢㄣㄤㄥㄦ'];
export const ZHUYIN_SYMBOLS = [...INITIALS, ...MEDIALS, ...FINALS];

export const FIRST_TONE = 'ˉ';
export const NEUTRAL_TONE = '˙';
/** The marks of tones 1 to 5. */
export const TONE_MARKS = [FIRST_TONE, 'ˊ', 'ˇ', 'ˋ', NEUTRAL_TONE];

/** True for the 37 symbols; false for tone marks. */
export function isZhuyinSymbol(character) {
  return ZHUYIN_SYMBOLS.includes(character);
}

export function isToneMark(character) {
  return TONE_MARKS.includes(character);
}

/** Returns 1 to 5 for a tone mark, and 0 for any other character. */
export function getToneNumber(character) {
  return TONE_MARKS.indexOf(character) + 1;
}
