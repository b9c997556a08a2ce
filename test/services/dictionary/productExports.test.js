import {
  createUserData,
  createZipFile,
  importLines,
  POMELO,
} from '../../support/userData.js';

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
    [
      'Gboard with toneless Zhuyin',
      ['# Gboard Dictionary version:1', 'ㄨㄣㄉㄢ\t文旦\t'],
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

  test('keeps a Gboard shortcut that does not spell its word', async () => {
    const {getWords} = await importLines([
      '# Gboard Dictionary version:1',
      'ㄐㄧㄚ\t台南市麻豆區\t',
    ]);

    expect(getWords('zhuyin')).toEqual([{zhuyin: 'ㄐㄧㄚ'}]);
  });

  test('picks the reading that a toneless Rime code spells', async () => {
    const {getWords} = await importLines([
      '# Rime user dictionary export',
      '曾小樂\tzeng xiao yue\t3',
    ]);

    expect(getWords('zhuyin')).toEqual([{zhuyin: 'ㄗㄥ ㄒㄧㄠˇ ㄩㄝˋ'}]);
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
