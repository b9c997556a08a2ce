import {parseNumberedPinyin} from '../../../engine/zhuyin/reading.js';
import {MAX_FREQUENCY} from '../limits.js';
import {parseWordReading} from '../wordSchema.js';

/** Other products count on unrelated scales. This much outranks most homophones. */
const MAX_FOREIGN_FREQUENCY = 5;

const ZHUYIN_FIELD = /^[一丨\s]*[ㄅ-ㄩˉˊˇˋ˙][一丨ㄅ-ㄩˉˊˇˋ˙\s,'-]*$/;
/** Han characters that typed lists use for the symbol ㄧ. */
const MEDIAL_I_LOOKALIKE = /[一丨]/g;
const NUMBERED_PINYIN_FIELD = /^[a-zü]+[1-5]( +[a-zü]+[1-5])*$/i;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([,.'’\s]\d{3})+(?=[.,]\d\d?$|$)/;
const NUMBER = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;

export function isZhuyinField(field) {
  return ZHUYIN_FIELD.test(field);
}

/** Tests only the characters; parseImportedReading decides validity. */
export function isReadingField(field = '') {
  return isZhuyinField(field) || NUMBERED_PINYIN_FIELD.test(field);
}

/** Returns the canonical form of a Zhuyin or numbered Pinyin `reading`, or null. */
export function parseImportedReading(reading, hanzi) {
  return NUMBERED_PINYIN_FIELD.test(reading)
    ? parseNumberedPinyin(reading)
    : parseWordReading(reading.replace(MEDIAL_I_LOOKALIKE, 'ㄧ'), hanzi);
}

/** Reads a count as spreadsheets write it: 1200, 1,200, 1200.0 or 1.2E+03. Returns NaN otherwise. */
export function parseCount(field) {
  const text =
    NUMBER.test(field) && !field.includes('.')
      ? field
      : field
          .normalize('NFKC')
          .replace(GROUPED_INTEGER, digits => digits.replace(/\D/g, ''))
          .replace(',', '.');
  return NUMBER.test(text) ? Number(text) : NaN;
}

/** Returns undefined for a missing `count` and for a negative one, which is a log probability. */
export function toFrequency({count, isForeign}) {
  const maxFrequency = isForeign ? MAX_FOREIGN_FREQUENCY : MAX_FREQUENCY;
  return count >= 0
    ? Math.min(Math.max(Math.round(count), 1), maxFrequency)
    : undefined;
}
