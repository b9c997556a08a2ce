import fs from 'node:fs';
import {parseLexicon} from '../../scripts/lexicon/parseLexicon.js';

const entries = parseLexicon(fs.readFileSync('data/lexicon.tsv', 'utf8'));

function findEntry(hanzi) {
  return entries.find(entry => entry.hanzi === hanzi);
}

test('has at least 147,000 words', () => {
  expect(
    new Set(entries.map(entry => entry.hanzi)).size,
  ).toBeGreaterThanOrEqual(147000);
});

test('has one syllable for each character of each entry', () => {
  expect(
    entries.filter(
      ({hanzi, zhuyin}) => [...hanzi].length !== zhuyin.split(' ').length,
    ),
  ).toEqual([]);
});

test.each([
  ['垃圾', 'ㄌㄜˋ ㄙㄜˋ'],
  ['星期', 'ㄒㄧㄥ ㄑㄧˊ'],
  ['怎麼', 'ㄗㄣˇ ㄇㄜ˙'],
  ['我們', 'ㄨㄛˇ ㄇㄣ˙'],
  ['不', 'ㄅㄨˋ'],
  ['網紅', 'ㄨㄤˇ ㄏㄨㄥˊ'],
])('reads %s first as %s', (hanzi, expected) => {
  expect(findEntry(hanzi).zhuyin).toBe(expected);
});

test.each([
  ['裡', '裏'],
  ['為', '爲'],
  ['台', '臺'],
  ['吃', '喫'],
])('ranks %s above its variant %s', (usual, variant) => {
  expect(findEntry(usual).freq).toBeGreaterThan(findEntry(variant).freq);
});
