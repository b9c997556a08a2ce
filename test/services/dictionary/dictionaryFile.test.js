import {
  createUserData,
  createZipFile,
  MADOU,
  POMELO,
} from '../../support/userData.js';

async function importLines(lines) {
  const userData = await createUserData();
  const summary = await userData.importText(lines.join('\n'));
  return {...summary, getWords: userData.getWords};
}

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

describe('the export of another input method', () => {
  test.each([
    [
      'Gboard saved by a spreadsheet',
      ['"# Gboard Dictionary version:1",,', ',"文旦","zh-TW"'],
    ],
    [
      'a Rime snapshot saved by a spreadsheet',
      ['# Rime user dictionary;;', '#@/user_id\tme', 'wen2 dan4 ;文旦;c=3'],
    ],
    ['McBopomofo', ['# 我的詞', '文旦 ㄨㄣˊ-ㄉㄢˋ']],
    ['vChewing', ['# 𝙵𝙾𝚁𝙼𝙰𝚃', ' 麻豆 ㄇㄚˊ-ㄉㄡˋ', '文旦 ㄨㄣˊ-ㄉㄢˋ -3.5']],
    [
      'chewing-editor',
      ['{"userphrase":[{"bopomofo":"ㄨㄣˊ ㄉㄢˋ","phrase":"文旦"}]}'],
    ],
    ['chewing-cli', ['# dc:title 詞庫', '文旦 12 ㄨㄣˊ ㄉㄢˋ']],
    [
      'chewing-cli CSV',
      ['詞(phrase),詞頻(freq),注音(bopomofo)', '文旦,12,ㄨㄣˊ　ㄉㄢˋ'],
    ],
    [
      'a Chewing history',
      [
        '# === unigrams ===',
        '文旦,ㄨㄣˊ ㄉㄢˋ,3,90',
        '# === bigrams ===',
        '麻豆 文旦,1,90',
      ],
    ],
    ['Guileless Bopomofo', ['"phrase","bopomofo"', '"文旦","ㄨㄣˊ ㄉㄢˋ"']],
    [
      'a Rime snapshot',
      [
        '# Rime user dictionary',
        '#@/user_id\tme',
        'wen2 dan4 \t文旦\tc=3 d=0.5 t=9',
      ],
    ],
    ['a Rime export', ['# Rime user dictionary export', '文旦\twen2 dan4\t3']],
    [
      'a Rime dict.yaml without codes',
      ['---', 'name: mine', 'version: "1"', '...', '文旦'],
    ],
    [
      'a Rime dict.yaml with columns',
      [
        'name: mine',
        'columns:',
        '  - weight # first',
        '  - code',
        '  - text',
        'version: "1"',
        '...',
        '9\twen2 dan4\t文旦',
      ],
    ],
    [
      'KeyKey',
      [
        'MJSR version 1.0.0',
        '文旦\tㄨㄣˊ,ㄉㄢˋ\t-1.0\t0.0',
        '# data',
        '<database>',
        '0a1b2c',
        '</database>',
      ],
    ],
    [
      'Gboard with a Latin shortcut',
      ['# Gboard Dictionary version:2', 'wd\t文旦\tzh-TW\t'],
    ],
    [
      'Gboard with an abbreviation',
      ['# Gboard Dictionary version:1', 'ㄉㄓ\t文旦\t'],
    ],
  ])('reads %s', async (_, lines) => {
    const {skippedCount, getWords} = await importLines(lines);

    expect(getWords()).toEqual([POMELO]);
    expect(skippedCount).toBe(0);
  });

  test('reads the padded syllables of a Microsoft UTF-16 file', async () => {
    const {dictionaryTransfer, getWords} = await createUserData();
    const text = '\ufeff文旦  　ㄨㄣˊ ㄉ　ㄢˋ\r\n山  ㄕ　ㄢˉ\r\n';
    const bytes = new Uint8Array(Buffer.from(text, 'utf16le'));

    await dictionaryTransfer.importBytes({name: 'words.txt', bytes});

    expect(getWords()).toEqual([POMELO, {hanzi: '山', zhuyin: 'ㄕㄢ'}]);
  });

  test('reads the dictionary inside a Gboard zip', async () => {
    const {dictionaryTransfer, getWords} = await createUserData();
    const file = await createZipFile({
      'dictionary.txt': '# Gboard Dictionary version:1\n\t文旦\tzh-TW\n',
    });

    await dictionaryTransfer.importBytes(file);

    expect(getWords()).toEqual([POMELO]);
  });

  test('keeps the spaces and digits of a McBopomofo word', async () => {
    const {getWords} = await importLines(['台北 101 ㄊㄞˊ-ㄅㄟˇ']);

    expect(getWords('hanzi')).toEqual([{hanzi: '台北 101'}]);
  });

  test('reads a line that starts with # after Rime’s "# no comment"', async () => {
    const {getWords} = await importLines([
      '# Rime user dictionary export',
      '# no comment',
      '#\tjing3\t1',
    ]);

    expect(getWords()).toEqual([{hanzi: '#', zhuyin: 'ㄐㄧㄥˇ'}]);
  });

  test.each([
    [['文旦 90000 ㄨㄣˊ ㄉㄢˋ']],
    [['文旦,90000,ㄨㄣˊ　ㄉㄢˋ']],
    [['詞(phrase),詞頻(freq),注音(bopomofo)', '文旦,90000,ㄨㄣˊ　ㄉㄢˋ']],
    [['# === unigrams ===', '文旦,ㄨㄣˊ ㄉㄢˋ,90000,1']],
    [['# Rime user dictionary export', '文旦\twen2 dan4\t90000']],
  ])('clamps the count in %j to 5', async lines => {
    const {getWords} = await importLines(lines);

    expect(getWords('freq')).toEqual([{freq: 5}]);
  });

  test.each([
    [
      ['# Rime user dictionary', 'wen2 dan4 \t文旦\tc=-1 d=0 t=9'],
      'deletedWord',
    ],
    [
      ['# Gboard Dictionary version:1', 'omw\ton my way\ten'],
      'unknownCharacter',
    ],
    [['{"userphrase":[{"phrase":7,"bopomofo":"ㄑㄧ"}]}'], 'missingWord'],
    [['{"userphrase":[null]}'], 'missingWord'],
  ])('skips the entry of %j as %s', async (lines, reason) => {
    const {skippedLines} = await importLines(lines);

    expect(skippedLines).toMatchObject([{reason}]);
  });
});
