import {openDatabaseAsync} from 'expo-sqlite';
import {createLexiconFiles} from '../../../services/platform/lexiconFiles.js';
import {mockDisk} from '../../support/expoFileMocks.js';

jest.mock('expo-asset', () => require('../../support/expoFileMocks.js'));
jest.mock('expo-file-system', () => require('../../support/expoFileMocks.js'));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({execSync: jest.fn()})),
}));
jest.mock('../../../assets/generated/conversion.bin', () => 'conversion');
jest.mock('../../../assets/generated/lexicon.db', () => 'database');
jest.mock('../../../assets/generated/manifest.json', () => ({
  version: 'v2',
  byteCounts: {'conversion.bin': 10, 'lexicon.db': 8},
}));

const INSTALLED_URI = 'documents/lexicon/v2/conversion.bin';

beforeEach(() => mockDisk.reset());

test('leaves exactly one copy, under its version, after the first read', async () => {
  const content = await createLexiconFiles().readConversionBytes();

  expect(content).toBe('conversion');
  expect([...mockDisk.files.keys()]).toEqual([INSTALLED_URI]);
});

test('does not extract the asset on a later start', async () => {
  await createLexiconFiles().readConversionBytes();

  await createLexiconFiles().readConversionBytes();

  expect(mockDisk.extractionCount).toBe(1);
});

test('deletes the files of an older version', async () => {
  mockDisk.files.set('documents/lexicon/v1/lexicon.db', 'old');

  await createLexiconFiles().readConversionBytes();

  expect([...mockDisk.files.keys()]).toEqual([INSTALLED_URI]);
});

test('replaces a copy of the wrong size', async () => {
  mockDisk.files.set(INSTALLED_URI, 'conv');

  expect(await createLexiconFiles().readConversionBytes()).toBe('conversion');
});

test('leaves nothing under the final name when the copy is interrupted', async () => {
  mockDisk.isFull = true;

  await expect(createLexiconFiles().readConversionBytes()).rejects.toThrow(
    'ENOSPC',
  );

  expect(mockDisk.files.has(INSTALLED_URI)).toBe(false);
});

test('overwrites the temporary file of an interrupted copy', async () => {
  mockDisk.files.set(`${INSTALLED_URI}.tmp`, 'conv');

  await createLexiconFiles().readConversionBytes();

  expect([...mockDisk.files]).toEqual([[INSTALLED_URI, 'conversion']]);
});

test('installs again after deleteInstalledFiles in the same process', async () => {
  const lexiconFiles = createLexiconFiles();
  await lexiconFiles.readConversionBytes();
  mockDisk.files.set(INSTALLED_URI, 'corrupted!');

  await lexiconFiles.deleteInstalledFiles();

  expect(await lexiconFiles.readConversionBytes()).toBe('conversion');
});

test('keeps the conversion data when it installs the database', async () => {
  const lexiconFiles = createLexiconFiles();
  await lexiconFiles.readConversionBytes();

  await lexiconFiles.openLexiconDatabase();

  expect([...mockDisk.files.values()]).toEqual(['conversion', 'database']);
});

test('opens the installed database read-only', async () => {
  const database = await createLexiconFiles().openLexiconDatabase();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'lexicon.db',
    expect.anything(),
    'documents/lexicon/v2',
  );
  expect(database.execSync).toHaveBeenCalledWith('PRAGMA query_only = ON');
});
