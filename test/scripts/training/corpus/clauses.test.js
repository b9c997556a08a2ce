import {extractClauses} from '../../../../scripts/training/corpus/clauses.js';

test.each([
  [
    'splits at punctuation and spaces',
    '下雨了，收衣服 快點',
    '下雨了\n收衣服\n快點\n',
  ],
  ['does not split at quotation marks', '這叫「柚子」吧', '這叫柚子吧\n'],
  ['replaces a number with one mark', '買 12 個', '買x個\n'],
  ['drops text without Han characters', 'Hello, world', ''],
  ['uses the everyday form of a variant', '臺南的麪裏', '台南的麵裡\n'],
  ['drops a Simplified clause', '这个很好，皇后很好', '皇后很好\n'],
  ['shortens a long repetition', '哈哈哈哈哈哈哈', '哈哈哈\n'],
  [
    'counts a long clause once',
    '請勿轉載本文。請勿轉載本文。',
    '請勿轉載本文\n',
  ],
  ['counts a short clause each time', '謝謝。謝謝。', '謝謝\n謝謝\n'],
])('%s', (_, text, expected) => {
  expect(extractClauses({text})).toBe(expected);
});

test('counts nine repeats of a forum clause as three', () => {
  expect(extractClauses({text: '推！'.repeat(9), isForum: true})).toBe(
    '推\n推\n推\n',
  );
});
