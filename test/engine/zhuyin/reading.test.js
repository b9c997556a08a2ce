import * as fc from 'fast-check';
import {
  describeReading,
  parseNumberedPinyin,
  parseReading,
} from '../../../engine/zhuyin/reading.js';
import {formatSyllable, SPELLINGS} from '../../../engine/zhuyin/syllables.js';

const readingArbitrary = fc
  .array(
    fc.record({
      spelling: fc.constantFrom(...SPELLINGS),
      tone: fc.integer({min: 1, max: 5}),
    }),
    {minLength: 1, maxLength: 10},
  )
  .map(syllables => syllables.map(formatSyllable).join(' '));

describe('parseReading', () => {
  test.each([
    ['spaces', ' ㄘㄜˋ  ㄕˋ '],
    ['hyphens', 'ㄘㄜˋ-ㄕˋ'],
    ['commas', 'ㄘㄜˋ,ㄕˋ'],
    ['ideographic spaces', 'ㄘㄜˋ\u3000ㄕˋ'],
    ['nothing', 'ㄘㄜˋㄕˋ'],
  ])('reads syllables separated by %s', (_, text) => {
    expect(parseReading(text)).toBe('ㄘㄜˋ ㄕˋ');
  });

  test('reads syllables padded to four characters', () => {
    expect(parseReading('ㄘ\u3000ㄜˋ ㄕ\u3000\u3000ˋ')).toBe('ㄘㄜˋ ㄕˋ');
  });

  test('removes the first-tone mark', () => {
    expect(parseReading('ㄓㄨㄥˉㄨㄣˊ')).toBe('ㄓㄨㄥ ㄨㄣˊ');
  });

  test.each(['ㄨㄛˇ ˙ㄇㄣ', 'ㄨㄛˇ˙ㄇㄣ'])(
    'moves the leading ˙ of %s to the end of its syllable',
    text => {
      expect(parseReading(text)).toBe('ㄨㄛˇ ㄇㄣ˙');
    },
  );

  test.each([
    [undefined, 'ㄒㄧㄢ'],
    [1, 'ㄒㄧㄢ'],
    [2, 'ㄒㄧ ㄢ'],
    [3, null],
  ])('divides ㄒㄧㄢ into %s syllables as %s', (syllableCount, expected) => {
    expect(parseReading('ㄒㄧㄢ', syllableCount)).toBe(expected);
  });

  test.each(['', ' ', 'ㄅ', 'ˋㄅㄚ', 'ㄅㄚˋˋ', 'ㄑㄎ', 'ba4', 'ㄅㄚ x'])(
    'returns null for "%s"',
    text => {
      expect(parseReading(text)).toBeNull();
    },
  );

  test('returns null for a long ambiguous text that ends in a bare initial', () => {
    expect(parseReading(`${'ㄧㄚ'.repeat(55)}ㄅ`)).toBeNull();
  });

  test('returns any canonical reading unchanged', () => {
    fc.assert(
      fc.property(readingArbitrary, reading => {
        expect(parseReading(reading)).toBe(reading);
      }),
      {seed: 1},
    );
  });
});

describe('parseNumberedPinyin', () => {
  test.each([
    ['ce4 shi4 ', 'ㄘㄜˋ ㄕˋ'],
    ['Ni3hao3', 'ㄋㄧˇ ㄏㄠˇ'],
    ['lve4 lue4 nü3 nu:3', 'ㄌㄩㄝˋ ㄌㄩㄝˋ ㄋㄩˇ ㄋㄩˇ'],
    ['ma1 ma5 ma0', 'ㄇㄚ ㄇㄚ˙ ㄇㄚ˙'],
  ])('converts "%s" to %s', (text, expected) => {
    expect(parseNumberedPinyin(text)).toBe(expected);
  });

  test.each(['', '12', 'ceshi', 'ce4 shi', 'ce7', 'xyz1'])(
    'returns null for "%s"',
    text => {
      expect(parseNumberedPinyin(text)).toBeNull();
    },
  );
});

describe('describeReading', () => {
  test('gives toneless Pinyin, tone digits and initials', () => {
    expect(describeReading('ㄓㄨㄥ ㄨㄣˊ ㄉㄜ˙')).toEqual({
      pinyin: 'zhong wen de',
      tones: '125',
      initials: 'zh w d',
    });
  });

  test('gives Pinyin and tones that parse back to the reading', () => {
    fc.assert(
      fc.property(readingArbitrary, reading => {
        const {pinyin, tones} = describeReading(reading);
        const numbered = pinyin
          .split(' ')
          .map((syllable, index) => syllable + tones[index]);

        expect(parseNumberedPinyin(numbered.join(' '))).toBe(reading);
      }),
      {seed: 1, numRuns: 500},
    );
  });
});
