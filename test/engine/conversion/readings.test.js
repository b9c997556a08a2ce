import {getPinyin, SPELLINGS} from '../../../engine/zhuyin/syllables.js';
import {
  createTestConverter,
  parseKeyRuns,
} from '../../support/createTestConverter.js';

const {convert, getAllTexts, getFirstPage, getFirstText} =
  createTestConverter();

describe('the phonetic box', () => {
  test.each([
    ['ㄋㄧㄏㄠ', 'ni hao'],
    ['ㄓㄨˋ', 'zhu'],
    ['ㄑㄎ', 'q k'],
    ['ㄋㄧㄏ', 'ni h'],
    ['ㄕㄇ', 'sh m'],
    ['ㄒㄧㄢ', 'xian'],
    ['ㄒㄧˉㄢ', 'xi an'],
    ['ㄋㄩˇ', 'nü'],
  ])('shows %s as [%s]', (symbols, pinyin) => {
    expect(convert(symbols)).toMatchObject({symbols: [...symbols], pinyin});
  });

  test('shows unmarked syllables undivided with toneOptional off', () => {
    expect(convert('ㄋㄧㄏㄠ', {toneOptional: false}).pinyin).toBe('ni hao');
  });

  test('shows every whole syllable as its Pinyin', () => {
    expect(SPELLINGS.map(spelling => convert(spelling).pinyin)).toEqual(
      SPELLINGS.map(getPinyin),
    );
  });

  test.each(['ˋ', 'ˋㄅ', 'ㄅˋ', 'ㄅㄚˋˇ', 'ㄑㄎˉ', 'ㄅˋㄋㄧ'])(
    'shows the impossible sequence %s as [?] with no candidates',
    symbols => {
      expect(convert(symbols)).toMatchObject({
        isValid: false,
        symbols: [...symbols],
        pinyin: '?',
        candidateCount: 0,
      });
    },
  );
});

describe('abbreviations', () => {
  test.each([
    ['ㄑㄎ', '情況'],
    ['ㄨㄕㄇ', '為什麼'],
    ['ㄨㄟˋㄕㄇㄜ', '為什麼'],
  ])('converts %s to %s', (symbols, expected) => {
    expect(getFirstText(symbols)).toBe(expected);
  });

  test('rejects ㄑㄎ with abbrevOn off', () => {
    expect(convert('ㄑㄎ', {abbrevOn: false}).isValid).toBe(false);
  });

  test.each(['ㄑㄧㄥㄎ', 'ㄑㄧㄥㄎㄨ'])(
    'completes the last syllable of %s with abbrevOn off',
    symbols => {
      expect(getFirstPage(symbols, {abbrevOn: false})).toContain('情況');
    },
  );

  test.each(['ㄋㄧㄠ', 'ㄋㄨㄛ', 'ㄋㄧㄝ', 'ㄔㄨㄛ'])(
    'converts %s to one character, not to two frequent ones',
    symbols => {
      expect(getFirstText(symbols)).toHaveLength(1);
    },
  );
});

describe('tones', () => {
  test('lists the words of the typed tone before those of other tones', () => {
    const texts = getAllTexts('ㄓㄨˋ');

    expect(texts.slice(0, texts.indexOf('主'))).toEqual(
      expect.arrayContaining(['住', '蛀', '佇']),
    );
    expect(texts).toContain('主');
  });

  test('lists toneless matches before abbreviations', () => {
    const texts = getAllTexts('ㄓ');

    expect(texts.slice(texts.indexOf('蜘'))).toContain('這');
  });

  test.each([
    ['ㄨㄛˇㄧㄠˋㄇㄞˇㄈㄤˊㄗ˙', '我要買房子'],
    ['ㄨㄛˇㄧㄠˋㄇㄞˋㄈㄤˊㄗ˙', '我要賣房子'],
  ])('follows the tones of %s in a sentence', (symbols, expected) => {
    expect(getFirstText(symbols)).toBe(expected);
  });

  test('takes ˉ as the first tone', () => {
    expect(getFirstText('ㄨㄛˉ')).toBe('窩');
  });

  test('takes no mark as the first tone with toneOptional off', () => {
    const texts = getAllTexts('ㄇㄚ', {toneOptional: false, abbrevOn: false});

    expect(texts).toContain('媽');
    expect(texts).not.toContain('馬');
  });

  test('finds an abbreviation in any tone with toneOptional off', () => {
    expect(getFirstPage('ㄕㄐ', {toneOptional: false})).toContain('時間');
  });

  test.each([
    ['ㄧˉㄑㄧˇ', '一起'],
    ['ㄧˋㄑㄧˇ', '一起'],
    ['ㄧˊㄉㄧㄥˋ', '一定'],
    ['ㄅㄨˋㄧㄠˋ', '不要'],
    ['ㄅㄨˊㄧㄠˋ', '不要'],
    ['ㄕㄨㄈㄨˊ', '舒服'],
    ['ㄕㄨㄈㄨ˙', '舒服'],
    ['ㄏㄞˊㄗˇ', '孩子'],
    ['ㄌㄜˋㄙㄜˋ', '垃圾'],
  ])('matches %s to %s even with toneOptional off', (symbols, expected) => {
    expect(getFirstText(symbols, {toneOptional: false})).toBe(expected);
  });

  test.each([
    ['ㄉㄜˊ', '得'],
    ['ㄨㄣˊㄗ˙', '蚊子'],
    ['ㄨㄣˊㄗˋ', '文字'],
  ])(
    'prefers the exact tone of %s to a neutral-tone variant',
    (symbols, expected) => {
      expect(getFirstText(symbols)).toBe(expected);
    },
  );
});

describe('key runs without pauses', () => {
  test.each([
    ['r uuu', '家'],
    ['e j nnn', '公司'],
    ['w uu', '第一'],
    ['j i rrr u mm dd', '我就'],
  ])('offers another split of "%s" as %s', (runs, expected) => {
    expect(getFirstPage(parseKeyRuns(runs))).toContain(expected);
  });

  test('shows the multi-tap symbols whichever split is first', () => {
    expect(convert(parseKeyRuns('e j nnn'))).toMatchObject({
      symbols: [...'ㄍㄨㄙ'],
      pinyin: 'gu si',
    });
  });

  test('keeps the literal reading of a double press first', () => {
    expect(getFirstText(parseKeyRuns('w uu'))).toBe('大');
  });

  test('does not join two presses that a pause separates', () => {
    expect(getAllTexts(parseKeyRuns('w w'))).not.toContain('他');
  });

  test('reads a run of 501 presses as the symbol that it shows', () => {
    expect(getFirstText(parseKeyRuns(`${'w'.repeat(501)} uu`))).toBe('大');
  });
});

describe('single-tap mode', () => {
  const options = {singleTapOn: true};

  test('chooses between the symbols of each key', () => {
    expect(getFirstText(parseKeyRuns('j i v u l t z o'), options)).toBe(
      '我想吃飯',
    );
  });

  test("shows the first candidate's reading", () => {
    expect(convert(parseKeyRuns('t z o'), options)).toMatchObject({
      symbols: [...'ㄔㄈㄢ'],
      pinyin: 'chi fan',
    });
  });

  test('needs no tones with toneOptional off', () => {
    expect(
      getFirstText(parseKeyRuns('j i a p'), {...options, toneOptional: false}),
    ).toBe('我們');
  });
});
