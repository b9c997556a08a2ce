import {
  parseChewingDictionary,
  parseEssayCounts,
  parseTerraDictionary,
} from '../../../../scripts/training/lexicon/dictionaries.js';
import {createDictionary} from '../../../support/trainingFixtures.js';

const CHARACTER_TEXT = [
  '%keyname  begin',
  'a  ㄇ',
  '8  ㄚ',
  '3  ˇ',
  '%keyname  end',
  '%chardef  begin',
  'a83 馬',
  '%chardef  end',
].join('\n');

function parseWords(wordText) {
  return parseChewingDictionary({wordText, characterText: CHARACTER_TEXT});
}

test('reads a character from its Dachen keys', () => {
  expect(parseWords('')).toEqual(createDictionary({馬: {ㄇㄚˇ: 0}}));
});

test('reads a libchewing word without its comment', () => {
  expect([...parseWords('柚子 7 ㄧㄡˋ ㄗ˙ # fruit').get('柚子')]).toEqual([
    ['ㄧㄡˋ ㄗ˙', 7],
  ]);
});

test('merges the spoken tone of 不 into its citation tone', () => {
  expect([...parseWords('不 1 ㄅㄨˋ\n不 90 ㄅㄨˊ').get('不')]).toEqual([
    ['ㄅㄨˋ', 90],
  ]);
});

test('skips a word with too few syllables', () => {
  expect(parseWords('柚子 7 ㄧㄡˋ').has('柚子')).toBe(false);
});

test('reads Terra Pinyin as Zhuyin, in Taiwan forms', () => {
  expect(parseTerraDictionary('name: sample\n爲\twei4\t60%')).toEqual(
    createDictionary({為: {ㄨㄟˋ: 60}}),
  );
});

test('adds the essay counts of variant spellings', () => {
  expect([...parseEssayCounts('這裏\t5\n這裡\t2\n')]).toEqual([['這裡', 7]]);
});
