import {createTestConverter} from '../../support/createTestConverter.js';

const NAME = {
  hanzi: '柯宥蓁',
  zhuyin: 'ㄎㄜ ㄧㄡˋ ㄓㄣ',
  freq: 1,
  source: 'contacts',
};
const SHE = {hanzi: '她', zhuyin: 'ㄊㄚ', source: 'learned'};

function createConverterWith(...words) {
  const converter = createTestConverter();
  words.forEach(converter.userLexicon.setWord);
  return converter;
}

describe('lookup', () => {
  test.each(['ㄎㄜˉㄧㄡˋㄓㄣˉ', 'ㄎㄜㄧㄡㄓㄣ'])(
    'puts a user word first for %s',
    symbols => {
      expect(createConverterWith(NAME).getFirstText(symbols)).toBe('柯宥蓁');
    },
  );

  test('offers a user word for its initials', () => {
    expect(createConverterWith(NAME).getFirstPage('ㄎㄧㄓ')).toContain(
      '柯宥蓁',
    );
  });

  test('uses a user word inside a sentence', () => {
    expect(
      createConverterWith(NAME).getFirstText('ㄨㄛㄍㄣㄎㄜㄧㄡㄓㄣㄔㄈㄢ'),
    ).toBe('我跟柯宥蓁吃飯');
  });

  test('uses a rare bundled word inside a sentence once it is added by hand', () => {
    const converter = createConverterWith({
      hanzi: '宜君',
      zhuyin: 'ㄧˊ ㄐㄩㄣ',
      freq: 4,
      source: 'manual',
    });

    expect(converter.getFirstText('ㄨㄛㄍㄣㄧㄐㄩㄣㄔㄈㄢ')).toBe(
      '我跟宜君吃飯',
    );
  });

  test('puts the sentence second when a user word matches the whole input', () => {
    const converter = createConverterWith({
      hanzi: '窩香池坊',
      zhuyin: 'ㄨㄛ ㄒㄧㄤ ㄔˊ ㄈㄢ',
      freq: 1,
      source: 'import',
    });

    expect(converter.getFirstPage('ㄨㄛㄒㄧㄤㄔㄈㄢ').slice(0, 2)).toEqual([
      '窩香池坊',
      '我想吃飯',
    ]);
  });

  test('matches the spoken tone of 一 in a user word', () => {
    const converter = createConverterWith({
      ...NAME,
      hanzi: '一柚',
      zhuyin: 'ㄧ ㄧㄡˋ',
    });

    expect(converter.getFirstText('ㄧˊㄧㄡˋ', {toneOptional: false})).toBe(
      '一柚',
    );
  });

  test('compares every syllable of a long user word', () => {
    const converter = createConverterWith({
      ...NAME,
      zhuyin: 'ㄅㄚ ㄆㄚ ㄇㄚ ㄈㄚ ㄉㄚ ㄊㄚ ㄋㄚ',
    });

    expect(converter.getAllTexts('ㄅㄛㄆㄚㄇㄚㄈㄚㄉㄚㄊㄚㄋㄚ')).not.toContain(
      NAME.hanzi,
    );
  });

  test('finds a user word of 30 syllables that are each also an initial', () => {
    const converter = createConverterWith({
      ...NAME,
      zhuyin: Array(30).fill('ㄧ').join(' '),
    });

    expect(converter.getFirstText('ㄧ'.repeat(30))).toBe(NAME.hanzi);
  });

  test('leaves user words out with userWordsOn off', () => {
    const converter = createConverterWith(NAME);
    converter.convert('ㄎㄜㄧㄡㄓㄣ');

    expect(
      converter.getAllTexts('ㄎㄜㄧㄡㄓㄣ', {userWordsOn: false}),
    ).not.toContain('柯宥蓁');
  });

  test.each(['deleteWord', 'clear'])(
    'drops a word from the same keys after %s',
    method => {
      const converter = createConverterWith(NAME);
      converter.convert('ㄎㄜㄧㄡㄓㄣ');

      converter.userLexicon[method](NAME);

      expect(converter.getAllTexts('ㄎㄜㄧㄡㄓㄣ')).not.toContain('柯宥蓁');
    },
  );

  test('marks only the learned word as learned', () => {
    const candidates = createConverterWith({...SHE, freq: 1}).getAllCandidates(
      'ㄊㄚ',
    );

    expect(
      candidates.filter(each => each.isLearned).map(each => each.text),
    ).toEqual(['她']);
  });
});

describe('ranking', () => {
  test('moves 她 ahead of 他 after two commits', () => {
    expect(
      createConverterWith({...SHE, freq: 2})
        .getFirstPage('ㄊㄚ')
        .slice(0, 2),
    ).toEqual(['她', '他']);
  });

  test('prefers a frequently committed word inside a sentence', () => {
    expect(
      createConverterWith({...SHE, freq: 8}).getFirstText(
        'ㄊㄚㄇㄧㄥㄊㄧㄢㄏㄨㄟㄐㄧㄚ',
      ),
    ).toBe('她明天回家');
  });

  test('keeps a frequent user word of another tone behind the typed tone', () => {
    expect(createConverterWith({...SHE, freq: 99}).getFirstText('ㄊㄚˇ')).toBe(
      '塔',
    );
  });

  test("follows the user's bigram inside a sentence", () => {
    const converter = createConverterWith(
      {hanzi: '研究', zhuyin: 'ㄧㄢˊ ㄐㄧㄡˋ', freq: 2, source: 'learned'},
      {hanzi: '公式', zhuyin: 'ㄍㄨㄥ ㄕˋ', freq: 2, source: 'learned'},
      {hanzi: '宮室', zhuyin: 'ㄍㄨㄥ ㄕˋ', freq: 2, source: 'learned'},
    );

    converter.userLexicon.setBigram({prev: '研究', next: '宮室', count: 2});

    expect(converter.getFirstText('ㄧㄢㄐㄧㄡㄍㄨㄥㄕ')).toBe('研究宮室');
  });
});

describe('getTopRankFrequency', () => {
  const word = {hanzi: '塌', zhuyin: 'ㄊㄚ', source: 'manual'};

  test.each([0, 20])(
    'ranks a word first when a homophone has user freq %i',
    rivalFrequency => {
      const converter = createConverterWith({...SHE, freq: rivalFrequency});

      converter.userLexicon.setWord({
        ...word,
        freq: converter.getTopRankFrequency(word),
      });

      expect(converter.getFirstText('ㄊㄚ')).toBe('塌');
    },
  );

  test('is 1 for a word with no homophones', () => {
    expect(createConverterWith(NAME).getTopRankFrequency(NAME)).toBe(1);
  });
});

describe('prediction', () => {
  const getPredictedTexts = (converter, hanzi) =>
    converter.predict([hanzi], 5).map(({text}) => text);

  test('predicts from the bundled model with no user data', () => {
    expect(createConverterWith().predict(['重要'], 5)).toContainEqual({
      text: '的',
      words: [{hanzi: '的', zhuyin: 'ㄉㄜ˙'}],
      remainingKeyRuns: [],
      isLearned: false,
    });
  });

  test("puts the user's bigrams first, by count, and fills up from the model", () => {
    const converter = createConverterWith(NAME, {...SHE, freq: 1});
    const modelTexts = getPredictedTexts(converter, '謝謝');

    converter.userLexicon.setBigram({prev: '謝謝', next: NAME.hanzi, count: 2});
    converter.userLexicon.setBigram({prev: '謝謝', next: '她', count: 1});

    expect(getPredictedTexts(converter, '謝謝')).toEqual([
      NAME.hanzi,
      '她',
      ...modelTexts.slice(0, 3),
    ]);
  });

  test('stops predicting a bigram whose count is set to 0', () => {
    const converter = createConverterWith(NAME);
    converter.userLexicon.setBigram({prev: '謝謝', next: NAME.hanzi, count: 2});

    converter.userLexicon.setBigram({prev: '謝謝', next: NAME.hanzi, count: 0});

    expect(getPredictedTexts(converter, '謝謝')).not.toContain(NAME.hanzi);
  });
});
