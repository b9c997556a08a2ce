// Syllables and their Pinyin. A spelling is a syllable without its tone mark.

import pinyinTable from '../../assets/data/pinyin.json' with {type: 'json'};
import {getToneNumber, TONE_MARKS} from './symbols.js';

export const MAX_SPELLING_LENGTH = 3;

const PINYIN_BY_SPELLING = new Map(Object.entries(pinyinTable.syllables));

export const SPELLINGS = [...PINYIN_BY_SPELLING.keys()];

const SPELLING_BY_PINYIN = new Map(
  SPELLINGS.map(spelling => [PINYIN_BY_SPELLING.get(spelling), spelling]),
);

export function isSpelling(symbols) {
  return PINYIN_BY_SPELLING.has(symbols);
}

/** ㄓㄨ gives 'zhu'. Symbols that only start a syllable give its initial. */
export function getPinyin(spelling) {
  return PINYIN_BY_SPELLING.get(spelling) ?? getPinyinInitial(spelling);
}

/** ㄓㄨ gives 'zh', ㄧㄠ gives 'y' and ㄞ gives 'a'. */
export function getPinyinInitial(spelling) {
  return pinyinTable.initials[spelling[0]];
}

/** Returns the spelling of toneless `pinyin`, or undefined. */
export function findSpelling(pinyin) {
  return SPELLING_BY_PINYIN.get(pinyin);
}

/** ㄓㄨˋ gives `{spelling: 'ㄓㄨ', tone: 4}`. No mark is tone 1. */
export function splitSyllable(syllable) {
  const tone = getToneNumber(syllable[syllable.length - 1]);
  return tone === 0
    ? {spelling: syllable, tone: 1}
    : {spelling: syllable.slice(0, -1), tone};
}

/** The inverse of `splitSyllable`; tone 1 is left unmarked. */
export function formatSyllable({spelling, tone}) {
  return tone === 1 ? spelling : spelling + TONE_MARKS[tone - 1];
}
