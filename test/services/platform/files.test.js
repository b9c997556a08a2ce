import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {createFiles} from '../../../services/platform/files.js';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const BYTES = Uint8Array.of(1, 2, 3);

function selectDocument() {
  const file = new File(Paths.document, 'words.txt');
  file.write(BYTES);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{name: 'words.txt', size: BYTES.length, uri: file.uri}],
  });
}

async function shareBytes(name) {
  await createFiles().shareFile({
    name,
    bytes: BYTES,
    mimeType: 'application/zip',
  });
  return new File(shareAsync.mock.lastCall[0]);
}

test('gives the name and bytes of the picked document', async () => {
  selectDocument();

  expect(await createFiles().pickFile({maxByteCount: 3})).toEqual({
    name: 'words.txt',
    bytes: BYTES,
  });
});

test('refuses a document over maxByteCount', async () => {
  selectDocument();

  await expect(createFiles().pickFile({maxByteCount: 2})).rejects.toMatchObject(
    {code: 'fileTooLarge'},
  );
});

test('gives null when the picker is closed', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await createFiles().pickFile({maxByteCount: 3})).toBeNull();
});

test('shares a file that holds the bytes', async () => {
  const sharedFile = await shareBytes('backup.zip');

  expect(await sharedFile.bytes()).toEqual(BYTES);
});

test('deletes the previous export when it shares another', async () => {
  const firstFile = await shareBytes('first.zip');

  await shareBytes('second.zip');

  expect(firstFile.exists).toBe(false);
});
