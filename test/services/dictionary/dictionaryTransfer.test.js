import * as fc from 'fast-check';
import {parseReading} from '../../../engine/zhuyin/reading.js';
import {DISK_FULL_MESSAGE} from '../../../dev/fakes/createFakeUserDatabaseFile.js';
import {parseDictionaryFile} from '../../../services/dictionary/dictionaryFile.js';
import {
  MAX_FILE_BYTE_COUNT,
  MAX_WORD_COUNT,
} from '../../../services/dictionary/limits.js';
import {UserDataError} from '../../../services/dictionary/userDataError.js';
import {
  isFrequency,
  parseWordForm,
  validateHanzi,
} from '../../../services/dictionary/wordSchema.js';
import {
  createLargeFile,
  createTextFile,
  createUserData,
  createZipFile,
  POMELO,
  wordArbitrary,
} from '../../support/userData.js';

const SEED = 20270109;

/** Task options that call `callback(abort)` once, when most words are written. */
function createMidwayOptions(callback) {
  const controller = new AbortController();
  let hasRun = false;
  return {
    signal: controller.signal,
    onProgress(progress) {
      if (progress > 0.7 && !hasRun) {
        hasRun = true;
        callback(() => controller.abort());
      }
    },
  };
}

test('adds nothing when a file is imported again', async () => {
  const {importText, getWords} = await createUserData();
  await importText('文旦\tㄨㄣˊ ㄉㄢˋ\t3');

  const summary = await importText('文旦\tㄨㄣˊㄉㄢˋ\t3');

  expect(summary).toMatchObject({
    addedCount: 0,
    duplicateCount: 1,
    skippedCount: 0,
  });
  expect(getWords('freq')).toEqual([{freq: 3}]);
});

describe('a long import', () => {
  test('keeps a commit that is typed meanwhile', async () => {
    const {dictionaryTransfer, userDictionary} = await createUserData();

    await dictionaryTransfer.importBytes(
      createLargeFile(1000),
      createMidwayOptions(() => userDictionary.recordCommit({words: [POMELO]})),
    );

    expect(userDictionary.countWords()).toBe(1001);
  });

  test('removes its words when cancelled, except one typed meanwhile', async () => {
    const {dictionaryTransfer, userDictionary, getWords} =
      await createUserData();
    const typedWord = {hanzi: '詞0', zhuyin: 'ㄘˊ ㄏㄠˋ'};

    const result = dictionaryTransfer.importBytes(
      createLargeFile(1000),
      createMidwayOptions(abort => {
        userDictionary.recordCommit({words: [typedWord]});
        abort();
      }),
    );

    await expect(result).rejects.toMatchObject({code: 'cancelled'});
    expect(getWords()).toEqual([typedWord]);
  });

  test('removes its words and reports diskFull when the disk fills', async () => {
    const {dictionaryTransfer, databaseSimulator, getWords} =
      await createUserData();

    const result = dictionaryTransfer.importBytes(
      createLargeFile(1000),
      createMidwayOptions(() =>
        databaseSimulator.injectFault(({sql}) =>
          sql.startsWith('INSERT') ? DISK_FULL_MESSAGE : null,
        ),
      ),
    );

    await expect(result).rejects.toMatchObject({code: 'diskFull'});
    expect(getWords()).toEqual([]);
  });
});

test.each([
  [
    'unsupportedEncoding',
    () => ({
      name: 'big5.txt',
      bytes: Uint8Array.of(
        0xa4,
        0xe5,
        0x09,
        0xa3,
        0xb9,
        0xa3,
        0xb4,
        0xa3,
        0xbd,
      ),
    }),
  ],
  [
    'exclusionList',
    () => createTextFile('文旦 ㄨㄣˊ-ㄉㄢˋ', 'exclude-phrases-cht.txt'),
  ],
  ['unsupportedJson', () => createTextFile('{"userphrase": [{"phrase"')],
  [
    'unsupportedArchive',
    () => createZipFile({'xl/workbook.xml': '<workbook/>'}),
  ],
  [
    'fileTooLarge',
    () => ({name: 'large.txt', bytes: new Uint8Array(MAX_FILE_BYTE_COUNT + 1)}),
  ],
  ['tooManyRows', () => createTextFile('a\n'.repeat(MAX_WORD_COUNT + 1))],
])('refuses a file with the code %s', async (code, createFile) => {
  const {dictionaryTransfer} = await createUserData();

  const result = dictionaryTransfer.importBytes(await createFile());

  await expect(result).rejects.toMatchObject({code});
});

test('exports a word that looks like a formula as text', async () => {
  const {userDictionary, exportDictionary} = await createUserData();
  userDictionary.addWord({...POMELO, freq: 3});
  userDictionary.addWord({hanzi: '=1+1', zhuyin: 'ㄦˋ', freq: 1});

  const {bytes} = await exportDictionary();

  expect(new TextDecoder().decode(bytes)).toBe(
    `文旦\tㄨㄣˊ ㄉㄢˋ\t3\n"'=1+1"\tㄦˋ\t1\n`,
  );
});

test('imports any exported dictionary back unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(wordArbitrary, {maxLength: 60, size: 'max'}),
      async words => {
        const source = await createUserData();
        const target = await createUserData();
        words
          .map(word => parseWordForm({...word, freq: String(word.freq)}).word)
          .forEach(source.userDictionary.addWord);

        await target.dictionaryTransfer.importBytes(
          await source.exportDictionary(),
        );

        const columns = 'hanzi, zhuyin, freq';
        expect(target.getWords(columns)).toEqual(source.getWords(columns));
      },
    ),
    {seed: SEED, numRuns: 40},
  );
});

test('parses any file into valid words, or refuses it with a code', async () => {
  const {lexicon} = await createUserData();
  const textArbitrary = fc.tuple(
    fc.constantFrom(
      '',
      '# Rime user dictionary\n',
      '# Gboard Dictionary version:2\n',
      'name: a\ncolumns:\n...\n',
      '詞,注音,詞頻\n',
      '{"userphrase":[',
      'PK\x03\x04',
    ),
    fc.string({
      unit: fc.constantFrom(
        ...'\t\t\n\n\r ,;"-#\u3000˙ˋ]}',
        '文',
        '😀',
        'ㄨㄣˊ',
        'ㄉ',
        'wen2',
        '12',
        '1e999',
      ),
      maxLength: 200,
      size: 'max',
    }),
  );
  const bytesArbitrary = fc.oneof(
    {
      weight: 5,
      arbitrary: textArbitrary.map(
        parts => createTextFile(parts.join('')).bytes,
      ),
    },
    {weight: 1, arbitrary: fc.uint8Array()},
  );

  await fc.assert(
    fc.asyncProperty(bytesArbitrary, async bytes => {
      const {words} = await parseDictionaryFile(
        {name: 'words.txt', bytes},
        lexicon,
        () => {},
      ).catch(error => {
        expect(error).toBeInstanceOf(UserDataError);
        return {words: []};
      });

      for (const {hanzi, zhuyin, freq = 1} of words) {
        expect(validateHanzi(hanzi)).toBeNull();
        expect(parseReading(zhuyin)).toBe(zhuyin);
        expect(isFrequency(freq)).toBe(true);
      }
    }),
    {seed: SEED, numRuns: 1000},
  );
});
