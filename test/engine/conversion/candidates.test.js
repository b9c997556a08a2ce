import {
  createTestConverter,
  parseKeyRuns,
  spellKeyRuns,
} from '../../support/createTestConverter.js';
import {createTestKeyboard} from '../../support/createTestKeyboard.js';
import {spellZhuyin} from '../../support/spellZhuyin.js';

const {convert, getAllCandidates, getAllTexts, getFirstPage, getFirstText} =
  createTestConverter();

const SENTENCE = 'ㄨㄛㄒㄧㄤㄔㄈㄢ';

function findCandidate(input, text) {
  return getAllCandidates(input).find(candidate => candidate.text === text);
}

test('puts the best sentence first', () => {
  expect(getFirstText(SENTENCE)).toBe('我想吃飯');
});

test("gives a sentence's words with their dictionary tones", () => {
  const {words} = findCandidate(SENTENCE, '我想吃飯');

  expect(words.map(word => word.zhuyin).join(' ')).toBe(
    'ㄨㄛˇ ㄒㄧㄤˇ ㄔ ㄈㄢˋ',
  );
});

test.each([
  ['ㄔㄠㄐㄧ', '超級'],
  ['ㄊㄞㄋㄢ', '台南'],
  ['ㄏㄨㄟㄉㄠ', '回到'],
])(
  'converts %s to the word %s, not to a clause of two characters',
  (symbols, expected) => {
    expect(getFirstText(symbols)).toBe(expected);
  },
);

test('lists the words that cover the whole input before the prefixes', () => {
  const texts = getAllTexts('ㄍㄨㄥㄕ');

  expect(texts.slice(0, texts.indexOf('公'))).toEqual(
    expect.arrayContaining(['公式', '攻勢', '工事']),
  );
  expect(texts).toContain('公');
});

test("keeps the sentence's first word on the first page", () => {
  const symbols = 'ㄐㄧㄣㄊㄧㄢㄉㄜㄍㄨㄥㄕㄏㄣㄋㄢㄐㄧ';

  expect(getFirstPage(symbols)).toContain(
    convert(symbols).getLeadingWord().text,
  );
});

test('offers the other choice for a doubtful word on the first page', () => {
  const page = getFirstPage('ㄗㄨㄛㄊㄧㄢㄨㄢㄕㄤㄊㄚㄇㄟㄧㄡㄏㄨㄟㄐㄧㄚ');

  expect(page).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^昨天晚上他/),
      expect.stringMatching(/^昨天晚上她/),
    ]),
  );
});

test('lists even a rare character of the first syllable', () => {
  expect(getAllTexts(SENTENCE)).toContain('齷');
});

test('leaves the keys after a prefix as its remainder', () => {
  expect(findCandidate(SENTENCE, '我').remainingKeyRuns).toEqual(
    spellKeyRuns('ㄒㄧㄤㄔㄈㄢ'),
  );
});

test('leaves the unused presses of a split run as a shorter run', () => {
  expect(findCandidate(parseKeyRuns('e j nnn'), '公').remainingKeyRuns).toEqual(
    parseKeyRuns('n'),
  );
});

test('takes the tone mark along with a prefix of another tone', () => {
  expect(findCandidate('ㄨㄛˇㄇㄣ˙', '握').remainingKeyRuns).toEqual(
    spellKeyRuns('ㄇㄣ˙'),
  );
});

test.each([
  ['寫', '程式很好'],
  ['這座', '城市很好'],
])('converts the same keys after %s to %s', (previousWord, expected) => {
  expect(getFirstText('ㄔㄥㄕㄏㄣㄏㄠ', {previousWords: [previousWord]})).toBe(
    expected,
  );
});

test('converts the word after a number as a unit', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys(`5 5 ${spellZhuyin('ㄩㄢˊ')}`);

  expect(keyboard.getCandidates()[0]).toBe('元');
});

test('keeps the later pages of a conversion after other keys are converted', () => {
  const expected = getAllTexts(SENTENCE).slice(20, 25);
  const conversion = convert(SENTENCE);

  convert('ㄨㄛㄇㄣ');

  expect(conversion.getCandidates(20, 5).map(({text}) => text)).toEqual(
    expected,
  );
});
