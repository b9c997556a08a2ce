import {
  createUserData,
  importLines,
  MADOU,
  POMELO,
} from '../../support/userData.js';

describe('a file as people save it', () => {
  test.each([
    ['a byte order mark', '\ufeff文旦\tㄨㄣˊ ㄉㄢˋ\t1200'],
    ['CRLF and blank rows', '\r\n\t\t\r\n文旦\tㄨㄣˊ ㄉㄢˋ\t1200\r\n,,\r\n'],
    ['commas', '文旦,ㄨㄣˊ ㄉㄢˋ,1200'],
    ['full-width commas and digits', '文旦，ㄨㄣˊ　ㄉㄢˋ，１２００'],
    ['semicolons and a delimiter hint', 'sep=;\n文旦;ㄨㄣˊ ㄉㄢˋ;1200,0'],
    ['quotes', '"文旦", "ㄨㄣˊ ㄉㄢˋ", "1,200"'],
    ['stray spaces', ' 文旦 \t ㄨㄣˊ  ㄉㄢˋ\u00a0\t 1200 '],
    ['a line break in a reading', '文旦,"ㄨㄣˊ\nㄉㄢˋ",1200'],
    ['line breaks in a note', '文旦,ㄨㄣˊ ㄉㄢˋ,1200,"a\n""b""\nc"'],
    ['spaces for tabs', '文旦 ㄨㄣˊ ㄉㄢˋ 1200'],
    ['unseparated syllables', '文旦\tㄨㄣˊㄉㄢˋ\t1200'],
    ['empty columns', ',文旦,,ㄨㄣˊ ㄉㄢˋ,1200,,'],
    ['row numbers', '1,文旦,ㄨㄣˊ ㄉㄢˋ,1200'],
    ['the reading first', 'ㄨㄣˊ ㄉㄢˋ\t文旦\t1200'],
    ['a title and a header', '我的詞\n\n詞語,注音,詞頻\n文旦,ㄨㄣˊ ㄉㄢˋ,1200'],
    [
      'named columns in another order',
      'Note,Freq,Zhuyin,Word\nfruit,1.2E+03,ㄨㄣˊ ㄉㄢˋ,文旦',
    ],
    ['spaces around quotes', ' "文旦" ,  "ㄨㄣˊ ㄉㄢˋ", "1200" '],
    ['詞頻 before 詞', '詞頻,詞,注音\n1200,文旦,ㄨㄣˊ ㄉㄢˋ'],
    ['詞性 before 詞語', '詞性,詞語,注音,頻率\n名詞,文旦,ㄨㄣˊ ㄉㄢˋ,1200'],
    [
      '"word id" before "word"',
      'word id,word,zhuyin,freq\n7,文旦,ㄨㄣˊ ㄉㄢˋ,1200',
    ],
    ['longer column names', '單字,注音符號,使用次數\n文旦,ㄨㄣˊ ㄉㄢˋ,1200'],
    ['a Pinyin column', '文旦,ㄨㄣˊ ㄉㄢˋ,wen2 dan4,1200'],
    ['a trailing comment', '文旦 ㄨㄣˊ-ㄉㄢˋ 1200 # 水果'],
    ['a tab between syllables', '文旦 ㄨㄣˊ\tㄉㄢˋ 1200'],
  ])('reads the same word with %s', async (_, text) => {
    const {skippedCount, getWords} = await importLines([text]);

    expect(getWords('hanzi, zhuyin, freq')).toEqual([{...POMELO, freq: 1200}]);
    expect(skippedCount).toBe(0);
  });

  test('splits an unseparated reading by the number of characters', async () => {
    const {getWords} = await importLines(['西安\tㄒㄧㄢ', '先\tㄒㄧㄢ']);

    expect(getWords('zhuyin')).toEqual([
      {zhuyin: 'ㄒㄧ ㄢ'},
      {zhuyin: 'ㄒㄧㄢ'},
    ]);
  });

  test('keeps a separated reading that is shorter than its word', async () => {
    const {getWords} = await importLines(['柚子注音 ㄧㄡˋ-ㄓㄨˋ']);

    expect(getWords('zhuyin')).toEqual([{zhuyin: 'ㄧㄡˋ ㄓㄨˋ'}]);
  });

  test.each(['文旦 ㄨㄣˊ,ㄉㄢˋ', '文旦 ㄨㄣˊ\tㄉㄢˋ'])(
    'reads the whole reading of %j',
    async line => {
      const {getWords} = await importLines([line]);

      expect(getWords()).toEqual([POMELO]);
    },
  );

  test('keeps a word that ends in a Zhuyin symbol', async () => {
    const {getWords} = await importLines(['好ㄉ ㄏㄠˇ-ㄉㄜ˙']);

    expect(getWords('hanzi')).toEqual([{hanzi: '好ㄉ'}]);
  });

  test('refuses a GBK file although one line is valid UTF-8', async () => {
    const {dictionaryTransfer} = await createUserData();
    // 学校, 文 and 麻.
    const text = '\xd1\xa7\xd0\xa3\txue2 xiao4\n\xce\xc4\twen2\n\xc2\xe9\tma2';
    const bytes = new Uint8Array(Buffer.from(text, 'latin1'));

    await expect(
      dictionaryTransfer.importBytes({name: 'words.txt', bytes}),
    ).rejects.toMatchObject({code: 'unsupportedEncoding'});
  });

  test('reads the Han character 一 in a reading as ㄧ', async () => {
    const {getWords} = await importLines(['白柚\tㄅㄞˊ 一ㄡˋ']);

    expect(getWords('zhuyin')).toEqual([{zhuyin: 'ㄅㄞˊ ㄧㄡˋ'}]);
  });

  test('counts the length of a word in code points', async () => {
    const {addedCount} = await importLines([`${'𠮷'.repeat(10)}\tㄐㄧˊ`]);

    expect(addedCount).toBe(1);
  });

  test.each([
    ['文旦', 'noReadingFound'],
    ['文旦,?ㄨㄣˊ ㄉㄢˋ', 'noReadingFound'],
    ['文旦：ㄨㄣˊ ㄉㄢˋ', 'noReadingFound'],
    ['文旦ㄨㄣˊ ㄉㄢˋ', 'noReadingFound'],
    ['文旦,"unclosed', 'noReadingFound'],
    ['文旦\twendan', 'noReadingFound'],
    ['文旦\tㄨㄣˊˊ', 'invalidReading'],
    ['\tㄨㄣˊ ㄉㄢˋ', 'missingWord'],
    ['\tㄨㄣˊ ㄉㄢˋ\t5', 'missingWord'],
    ['一二三四五六七八九十一\tㄧ', 'wordTooLong'],
    ['文\u0007旦\tㄨㄣˊ ㄉㄢˋ', 'unprintableWord'],
    ['文旦\tㄨㄣˊ ㄉㄢˋ\tmany', 'invalidFrequency'],
  ])('skips the first line %j as %s', async (line, reason) => {
    const {skippedLines, getWords} = await importLines([
      line,
      '麻豆\tㄇㄚˊ ㄉㄡˋ',
    ]);

    expect(skippedLines).toMatchObject([{lineNumber: 1, reason}]);
    expect(getWords()).toEqual([MADOU]);
  });
});
