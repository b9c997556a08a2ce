import {isToneMark} from '../../../engine/zhuyin/symbols.js';

const CITATION_SYLLABLES = {一: 'ㄧ', 不: 'ㄅㄨˋ'};

export function removeTones(zhuyin) {
  return [...zhuyin].filter(character => !isToneMark(character)).join('');
}

/** Undoes the tone changes of 一 and 不, which the decoder matches by rule. */
export function restoreCitationTones(hanzi, zhuyin) {
  const characters = [...hanzi];
  return zhuyin
    .split(' ')
    .map((syllable, index) => {
      const citation = CITATION_SYLLABLES[characters[index]];
      return citation && removeTones(citation) === removeTones(syllable)
        ? citation
        : syllable;
    })
    .join(' ');
}
