import * as fc from 'fast-check';
import JSZip from 'jszip';
import {createTestServices} from './createTestServices.js';

export const POMELO = {hanzi: '文旦', zhuyin: 'ㄨㄣˊ ㄉㄢˋ'};
export const MADOU = {hanzi: '麻豆', zhuyin: 'ㄇㄚˊ ㄉㄡˋ'};

export function createTextFile(text, name = 'words.txt') {
  return {name, bytes: new TextEncoder().encode(text)};
}

/** `entries` maps a path to its text or bytes. */
export async function createZipFile(entries, compression = 'DEFLATE') {
  const archive = new JSZip();
  Object.entries(entries).forEach(([path, data]) => archive.file(path, data));
  const bytes = await archive.generateAsync({type: 'uint8array', compression});
  return {name: 'archive.zip', bytes};
}

export async function readZipEntries({bytes}) {
  const archive = await JSZip.loadAsync(bytes);
  return Object.fromEntries(
    await Promise.all(
      Object.values(archive.files).map(async entry => [
        entry.name,
        await entry.async('string'),
      ]),
    ),
  );
}

/** A dictionary file of `wordCount` distinct words. */
export function createLargeFile(wordCount) {
  const lines = Array.from(
    {length: wordCount},
    (_, index) => `詞${index}\tㄘˊ ㄏㄠˋ\t1`,
  );
  return createTextFile(lines.join('\n'));
}

/** The real services on the fake platform, with shortcuts to the stored rows. */
export async function createUserData(options) {
  const {services, platform} = await createTestServices(options);
  const {userDatabase, dictionaryTransfer, backup, settings} = services;

  function getWords(columns = 'hanzi, zhuyin') {
    return userDatabase.getAllSync(
      `SELECT ${columns} FROM UserWord ORDER BY id`,
    );
  }

  function getBigrams() {
    return userDatabase.getAllSync('SELECT * FROM Bigram ORDER BY prev, next');
  }

  return {
    ...services,
    platform,
    databaseSimulator: platform.userDatabaseFile.simulator,
    getWords,
    getBigrams,
    getSnapshot: () => ({
      words: getWords(
        'hanzi, zhuyin, pinyin, initials, freq, source, createdAt',
      ),
      bigrams: getBigrams(),
      clips: userDatabase.getAllSync(
        'SELECT text, pinned, sortOrder, createdAt FROM ClipEntry ORDER BY id',
      ),
      settings: settings.store.getState(),
    }),
    insertClip: (text, sortOrder = null) =>
      userDatabase.runSync(
        'INSERT INTO ClipEntry (text, pinned, sortOrder, createdAt) VALUES (?, ?, ?, ?)',
        [text, Number(sortOrder !== null), sortOrder, new Date().toISOString()],
      ),
    importText: text => dictionaryTransfer.importBytes(createTextFile(text)),
    async exportDictionary() {
      await dictionaryTransfer.exportFile();
      return platform.files.simulator.sharedFiles.at(-1);
    },
    async exportBackup() {
      await backup.shareArchive();
      return platform.files.simulator.sharedFiles.at(-1);
    },
    async restoreBackup(file, taskOptions) {
      platform.files.simulator.selectFile(file);
      return backup.restoreArchive(await backup.pickArchive(), taskOptions);
    },
    /** Starts new services on the same database file and settings storage. */
    restartProcess: () =>
      createUserData({
        platformOverrides: {
          storage: platform.storage,
          userDatabaseFile: platform.userDatabaseFile,
        },
      }),
  };
}

const SYLLABLES = [
  'ㄒㄧ',
  'ㄢ',
  'ㄒㄧㄢ',
  'ㄕˋ',
  'ㄉㄜ˙',
  'ㄌㄩˇ',
  'ㄦˊ',
  'ㄧ',
];

/** Words built from the characters that delimiters, quoting and comments use. */
export const wordArbitrary = fc.record({
  hanzi: fc
    .string({
      unit: fc.constantFrom(...'柚子𠮷😀ㄅˋa3 ,;|"\'#=-@{}<\\'),
      minLength: 1,
      maxLength: 10,
    })
    .filter(hanzi => hanzi === hanzi.trim()),
  zhuyin: fc
    .array(fc.constantFrom(...SYLLABLES), {minLength: 1, maxLength: 4})
    .map(syllables => syllables.join(' ')),
  freq: fc.integer({min: 1, max: 999_999}),
});

/** Imports `lines` into an empty dictionary. Resolves the summary and `getWords`. */
export async function importLines(lines) {
  const userData = await createUserData();
  const summary = await userData.importText(lines.join('\n'));
  return {...summary, getWords: userData.getWords};
}
