// Parsers for the dictionaries that the lexicon is built from.

import {
  parseNumberedPinyin,
  parseReading,
} from '../../../engine/zhuyin/reading.js';
import {normalizeVariants} from '../corpus/variants.js';
import {restoreCitationTones} from './tones.js';

const HAN_WORD = /^\p{Script=Han}+$/u;

function splitRows(text, separator) {
  return text
    .split('\n')
    .map(line => line.replace(/#.*/, '').trim().split(separator));
}

function isValidEntry({hanzi, zhuyin}) {
  return (
    HAN_WORD.test(hanzi) && zhuyin?.split(' ').length === [...hanzi].length
  );
}

/** Returns hanzi -> (zhuyin -> weight), without symbols and malformed entries. */
function groupReadings(entries) {
  const dictionary = new Map();
  for (const {hanzi, zhuyin, weight} of entries.filter(isValidEntry)) {
    const readings = dictionary.get(hanzi) ?? new Map();
    const reading = restoreCitationTones(hanzi, zhuyin);
    readings.set(reading, Math.max(weight, readings.get(reading) ?? 0));
    dictionary.set(hanzi, readings);
  }
  return dictionary;
}

function readCinSection(text, name) {
  const section = new RegExp(`%${name} +begin\\s+(.*?)\\s+%${name} +end`, 's');
  return splitRows(section.exec(text)[1], /\s+/);
}

/** Parses libchewing's tsi.src and phone.cin. A weight is a rough count. */
export function parseChewingDictionary({wordText, characterText}) {
  const wordEntries = splitRows(wordText, /\s+/).map(
    ([hanzi, count, ...syllables]) => ({
      hanzi,
      zhuyin: parseReading(syllables.join(' '), syllables.length),
      weight: Number(count),
    }),
  );
  const keySymbols = new Map(readCinSection(characterText, 'keyname'));
  const characterEntries = readCinSection(characterText, 'chardef').map(
    ([keys, hanzi]) => ({
      hanzi,
      zhuyin: parseReading(
        [...keys].map(key => keySymbols.get(key)).join(''),
        1,
      ),
      weight: 0,
    }),
  );
  return groupReadings([...wordEntries, ...characterEntries]);
}

/** Parses Rime's terra_pinyin.dict.yaml. A weight is a percentage. */
export function parseTerraDictionary(text) {
  return groupReadings(
    splitRows(normalizeVariants(text), '\t').map(
      ([hanzi, pinyin = '', percentage = '100%']) => ({
        hanzi,
        zhuyin: parseNumberedPinyin(pinyin),
        weight: parseFloat(percentage),
      }),
    ),
  );
}

/** Parses Rime's essay.txt into hanzi -> count. */
export function parseEssayCounts(text) {
  const counts = new Map();
  for (const [hanzi, count] of splitRows(normalizeVariants(text), '\t')) {
    if (HAN_WORD.test(hanzi)) {
      counts.set(hanzi, (counts.get(hanzi) ?? 0) + Number(count));
    }
  }
  return counts;
}
