import * as fc from 'fast-check';
import {MAX_UNPACKED_BYTE_COUNT} from '../../../services/dictionary/limits.js';
import {readBackup} from '../../../services/backup/readBackup.js';
import {MAX_HISTORY_COUNT} from '../../../services/clipboard/limits.js';
import {UserDataError} from '../../../services/dictionary/userDataError.js';
import {COLOUR_KEYS} from '../../../services/settings/schema.js';
import {
  createLargeFile,
  createTextFile,
  createUserData,
  createZipFile,
  POMELO,
  readZipEntries,
  wordArbitrary,
} from '../../support/userData.js';

const SEED = 20270109;
const CREATED_AT = '2027-01-09T08:00:00.000Z';

/** A format version 1 archive. Every later release must restore it. */
const VERSION_1_ENTRIES = {
  'settings.json': `{"formatVersion":1,"createdAt":"${CREATED_AT}","settings":{"multiTapMs":700}}`,
  'userwords.tsv': `hanzi\tzhuyin\tfreq\tsource\tcreatedAt\n文旦\tㄨㄣˊ ㄉㄢˋ\t3\tmanual\t${CREATED_AT}\n`,
  'bigrams.tsv': 'prev\tnext\tcount\n麻豆\t文旦\t2\n',
  'clips.json': `[{"text":"地址","pinned":true,"sortOrder":0,"createdAt":"${CREATED_AT}"}]`,
};

function createEditedBackup(fileName, searchText, replacement) {
  return createZipFile({
    ...VERSION_1_ENTRIES,
    [fileName]: VERSION_1_ENTRIES[fileName].replace(searchText, replacement),
  });
}

function readArchive({bytes}) {
  return readBackup(bytes, () => {});
}

test('writes the four files of a backup', async () => {
  const {exportBackup} = await createUserData();

  const entries = await readZipEntries(await exportBackup());

  expect(Object.keys(entries)).toEqual(Object.keys(VERSION_1_ENTRIES));
});

test('restores a format version 1 archive', async () => {
  const {restoreBackup, getSnapshot} = await createUserData();

  await restoreBackup(await createZipFile(VERSION_1_ENTRIES));

  expect(getSnapshot()).toMatchObject({
    words: [{...POMELO, freq: 3, source: 'manual', createdAt: CREATED_AT}],
    bigrams: [{prev: '麻豆', next: '文旦', count: 2}],
    clips: [{text: '地址', pinned: 1, sortOrder: 0}],
    settings: {multiTapMs: 700},
  });
});

test('gives the restored bigrams and clips to the keyboard at once', async () => {
  const {restoreBackup, converter, clipboard} = await createUserData();

  await restoreBackup(await createZipFile(VERSION_1_ENTRIES));

  expect(converter.predict(['麻豆'], 1)).toMatchObject([{text: '文旦'}]);
  expect(clipboard.store.getState().favourites).toMatchObject([{text: '地址'}]);
});

test('carries colours and key bindings to another phone', async () => {
  const settings = {
    colourScheme: {
      id: 'custom',
      ...Object.fromEntries(COLOUR_KEYS.map(key => [key, '#123456'])),
    },
    keyBindings: {'titan-2': {paste: 'Sym+p'}},
  };
  const source = await createUserData({settings});
  const target = await createUserData();

  await target.restoreBackup(await source.exportBackup());

  expect(target.settings.store.getState()).toMatchObject(settings);
});

test('keeps this phone’s auto-tap and device settings, whatever the archive says', async () => {
  const {restoreBackup, settings} = await createUserData({
    settings: {deviceId: 'titan-2'},
  });
  const file = await createEditedBackup(
    'settings.json',
    '"multiTapMs":700',
    '"autoTapSend":true,"deviceId":"blackberry-key2"',
  );

  await restoreBackup(file);

  expect(settings.store.getState()).toMatchObject({
    autoTapSend: false,
    deviceId: 'titan-2',
    isSetupComplete: true,
  });
});

test('restores a full clipboard history and its favourites in order', async () => {
  const source = await createUserData();
  const target = await createUserData();
  const {simulator} = source.platform.imeModule;
  ['地址', '電話'].forEach(source.clipboard.addFavourite);
  for (let index = 0; index <= MAX_HISTORY_COUNT; index++) {
    simulator.copyText(`clip ${index}`);
    await simulator.waitUntilIdle();
  }

  await target.restoreBackup(await source.exportBackup());

  const {history, favourites} = target.clipboard.store.getState();
  expect(history).toHaveLength(MAX_HISTORY_COUNT);
  expect(history[0].text).toBe(`clip ${MAX_HISTORY_COUNT}`);
  expect(favourites).toMatchObject([{text: '地址'}, {text: '電話'}]);
});

test('imports the userwords.tsv of a backup as a dictionary file', async () => {
  const {importText, getWords} = await createUserData();

  await importText(VERSION_1_ENTRIES['userwords.tsv']);

  expect(getWords('hanzi, zhuyin, freq')).toEqual([{...POMELO, freq: 3}]);
});

test('restores more rows than one chunk holds', async () => {
  const source = await createUserData();
  const target = await createUserData();
  await source.dictionaryTransfer.importBytes(createLargeFile(3000));
  source.userDictionary.recordCommit({words: source.getWords().slice(0, 500)});

  await target.restoreBackup(await source.exportBackup());

  expect(target.getSnapshot()).toEqual(source.getSnapshot());
});

test('restores any backup unchanged, over the previous restore', async () => {
  const clipArbitrary = fc
    .string({
      unit: fc.oneof(
        fc.constantFrom(...'\t\n\r"\\'),
        fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
      ),
    })
    .filter(text => text.trim() !== '');
  const target = await createUserData();

  await fc.assert(
    fc.asyncProperty(
      fc.array(wordArbitrary),
      fc.uniqueArray(clipArbitrary),
      async (words, clips) => {
        const source = await createUserData();
        words.forEach(source.userDictionary.addWord);
        source.userDictionary.recordCommit({words});
        clips.forEach((text, index) =>
          source.insertClip(text, index % 2 ? index : null),
        );

        await target.restoreBackup(await source.exportBackup());

        expect(target.getSnapshot()).toEqual(source.getSnapshot());
      },
    ),
    {seed: SEED, numRuns: 40},
  );
});

describe('validation', () => {
  test.each([
    ['settings.json', '"formatVersion":1', '"formatVersion":2', 'newerBackup'],
    ['settings.json', '}}', '}', 'invalidBackupFile'],
    ['userwords.tsv', 'hanzi', 'word', 'invalidBackupFile'],
    ['userwords.tsv', 'ㄨㄣˊ', 'wen', 'invalidBackupLine'],
    ['userwords.tsv', 'manual', 'unknown', 'invalidBackupLine'],
    ['bigrams.tsv', '\t2', '\t-2', 'invalidBackupLine'],
    ['clips.json', '"地址"', '5', 'invalidBackupFile'],
  ])(
    'refuses %s with %j changed to %j as %s',
    async (fileName, searchText, replacement, code) => {
      const file = await createEditedBackup(fileName, searchText, replacement);

      await expect(readArchive(file)).rejects.toMatchObject({code});
    },
  );

  test('names the file that an archive lacks', async () => {
    const entries = {...VERSION_1_ENTRIES};
    delete entries['bigrams.tsv'];

    await expect(
      readArchive(await createZipFile(entries)),
    ).rejects.toMatchObject({
      code: 'missingBackupFile',
      details: {fileName: 'bigrams.tsv'},
    });
  });

  test('refuses a text file as notBackup', async () => {
    await expect(readArchive(createTextFile('文旦'))).rejects.toMatchObject({
      code: 'notBackup',
    });
  });

  test('refuses a small archive that unpacks past the limit', async () => {
    const file = await createZipFile({
      'userwords.tsv': new Uint8Array(MAX_UNPACKED_BYTE_COUNT + 1),
    });

    await expect(readArchive(file)).rejects.toMatchObject({
      code: 'unpackedTooLarge',
    });
  });

  test.each(['STORE', 'DEFLATE'])(
    'reads a %s archive with one changed byte unchanged, or refuses it',
    async compression => {
      const file = await createZipFile(VERSION_1_ENTRIES, compression);
      const expected = await readArchive(file);

      await fc.assert(
        fc.asyncProperty(
          fc.noBias(fc.nat(file.bytes.length - 1)),
          fc.nat(255),
          async (index, byte) => {
            const result = await readArchive({
              bytes: file.bytes.with(index, byte),
            }).catch(error => error);

            expect([expected, expect.any(UserDataError)]).toContainEqual(
              result,
            );
          },
        ),
        {seed: SEED, numRuns: 200},
      );
    },
  );

  test('restores an archive with any edited text, or refuses it and keeps the data', async () => {
    const {restoreBackup, getSnapshot} = await createUserData();
    const editArbitrary = fc.tuple(
      fc.constantFrom(...Object.keys(VERSION_1_ENTRIES)),
      fc.noBias(fc.nat(90)).map(index => new RegExp(`(?<=^.{${index}}).`, 's')),
      fc.constantFrom(...'\t\n\0"9-,]}😀', '', 'null', '1e999'),
    );

    await fc.assert(
      fc.asyncProperty(editArbitrary, async edit => {
        const expected = getSnapshot();

        await restoreBackup(await createEditedBackup(...edit)).catch(error => {
          expect(error.code).toMatch(/^(invalid|newer)Backup/);
          expect(getSnapshot()).toEqual(expected);
        });
      }),
      {seed: SEED, numRuns: 200},
    );
  });
});
