/**
 * A syllable as a 15-bit integer: first symbol (6 bits), rhyme (6 bits) and
 * tone (3 bits). The rhyme is the medial (2 bits) and the final (4 bits), so a
 * partly typed syllable is compared through a bit mask.
 */

import {
  formatSyllable,
  SPELLINGS,
  splitSyllable,
} from '../../zhuyin/syllables.js';
import {FINALS, MEDIALS, ZHUYIN_SYMBOLS} from '../../zhuyin/symbols.js';

export const TONE_BITS = 3;
export const TONE_MASK = 0b111;
export const RHYME_MASK = 0b111111;
export const MEDIAL_MASK = 0b110000;
const RHYME_BITS = 6;
const FINAL_BITS = 4;
/** Five rhymes, which keeps a key in the small-integer range. */
export const RHYME_KEY_MASK = 2 ** (5 * RHYME_BITS) - 1;

/** Characters whose tone changes in speech. The citation tone is listed first. */
export const TONE_SANDHI_RULES = [
  {toneCode: 6, character: '一', spelling: 'ㄧ', tones: [1, 2, 4, 5]},
  {toneCode: 7, character: '不', spelling: 'ㄅㄨ', tones: [4, 2, 5]},
];

export function encodeFirstSymbol(spelling) {
  return ZHUYIN_SYMBOLS.indexOf(spelling[0]);
}

export function encodeRhyme(spelling) {
  const medial = MEDIALS.findIndex(symbol => spelling.includes(symbol)) + 1;
  const final = FINALS.indexOf(spelling[spelling.length - 1]) + 1;
  return (medial << FINAL_BITS) | final;
}

function encodeSpelling(spelling) {
  return (
    ((encodeFirstSymbol(spelling) << RHYME_BITS) | encodeRhyme(spelling)) <<
    TONE_BITS
  );
}

const CODE_BY_SPELLING = new Map(
  SPELLINGS.map(spelling => [spelling, encodeSpelling(spelling)]),
);

const SPELLING_BY_CODE = new Map(
  SPELLINGS.map(spelling => [CODE_BY_SPELLING.get(spelling), spelling]),
);

export function getFirstSymbol(syllableCode) {
  return syllableCode >> (RHYME_BITS + TONE_BITS);
}

function encodeSyllable(syllable, character) {
  const {spelling, tone} = splitSyllable(syllable);
  const rule = TONE_SANDHI_RULES.find(each => each.character === character);
  const hasSandhi = rule?.spelling === spelling && rule.tones.includes(tone);
  return CODE_BY_SPELLING.get(spelling) | (hasSandhi ? rule.toneCode : tone);
}

function decodeSyllable(syllableCode) {
  const toneCode = syllableCode & TONE_MASK;
  const rule = TONE_SANDHI_RULES.find(each => each.toneCode === toneCode);
  return formatSyllable({
    spelling: SPELLING_BY_CODE.get(syllableCode - toneCode),
    tone: rule ? rule.tones[0] : toneCode,
  });
}

/** Returns the syllable codes of a word with a canonical `zhuyin`. */
export function encodeReading({hanzi, zhuyin}) {
  const characters = Array.from(hanzi);
  return zhuyin
    .split(' ')
    .map((syllable, index) => encodeSyllable(syllable, characters[index]));
}

/** Returns a canonical reading, with 一 and 不 in their citation tones. */
export function decodeReading(syllableCodes) {
  return Array.from(syllableCodes, decodeSyllable).join(' ');
}

/** A rhyme key holds the rhymes of a word's last five syllables. */
export function appendRhyme(rhymeKey, rhyme) {
  return ((rhymeKey << RHYME_BITS) | rhyme) & RHYME_KEY_MASK;
}

export function getRhymeKey(syllableCodes) {
  return syllableCodes.reduce(
    (key, code) => appendRhyme(key, (code >> TONE_BITS) & RHYME_MASK),
    0,
  );
}
