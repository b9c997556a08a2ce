import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createLargeFile,
  createTextFile,
  POMELO,
} from '../../support/userData.js';
import {
  pressButton,
  renderDictionary,
  selectMenuItem,
} from '../../support/userDataScreens.js';

// Lists and toasts update on timers, which would fire outside act().
jest.useFakeTimers();

async function importFile(file, words) {
  const {platform} = await renderDictionary(words);
  platform.files.simulator.selectFile(file);
  await selectMenuItem('Import a file');
}

async function importContacts(contactsState) {
  const {platform} = await renderDictionary();
  platform.contacts.simulator.store.setState(contactsState);
  await selectMenuItem('Import contacts');
  return platform.contacts.simulator.store;
}

test('announces an import without faults and needs no dismissal', async () => {
  await importFile(createTextFile('文旦\tㄨㄣˊ ㄉㄢˋ'));

  expect(await screen.findByText('1 added, 0 skipped')).toBeOnTheScreen();
  expect(screen.queryByText('Done')).toBeNull();
});

test('shows the number and reason of a skipped line', async () => {
  await importFile(createTextFile('文旦\tㄨㄣˊ ㄉㄢˋ\n麻豆'));

  expect(await screen.findByText('Line 2')).toBeOnTheScreen();
  expect(screen.getByText(/No Zhuyin was found/)).toBeOnTheScreen();
});

test('shows further skipped lines on request', async () => {
  await importFile(createTextFile('a\nb\nc\nd\ne'));

  await pressButton('Show more (2)');

  expect(screen.getByText('Line 5')).toBeOnTheScreen();
});

test('counts the words that were already in the dictionary', async () => {
  await importFile(createTextFile('文旦\tㄨㄣˊ ㄉㄢˋ'), [POMELO]);

  expect(
    await screen.findByText(/^1 already in your dictionary/),
  ).toBeOnTheScreen();
});

test('says that an empty file had nothing to import', async () => {
  await importFile(createTextFile(''));

  expect(
    await screen.findByText('There was nothing to import.'),
  ).toBeOnTheScreen();
});

test('says to save a Big5 file as UTF-8', async () => {
  await importFile({
    name: 'big5.txt',
    bytes: Uint8Array.of(0xa4, 0xe5, 0x09, 0xa3, 0xb9),
  });

  expect(await screen.findByText(/save it as UTF-8/)).toBeOnTheScreen();
});

test('adds nothing when Cancel is pressed beside the progress bar', async () => {
  const {services, platform} = await renderDictionary();
  let resumeImport;
  jest
    .spyOn(services.userDictionary, 'yieldToEvents')
    .mockReturnValueOnce(new Promise(resolve => (resumeImport = resolve)));
  platform.files.simulator.selectFile(createLargeFile(1000));
  await selectMenuItem('Import a file');
  await screen.findByText('Importing words…');

  await pressButton('Cancel');
  await act(async () => resumeImport());

  expect(await screen.findByText('No words yet')).toBeOnTheScreen();
});

test('lists the imported contacts', async () => {
  await importContacts({names: [{familyName: '曾', givenName: '雅婷'}]});

  expect(await screen.findByText('曾雅婷')).toBeOnTheScreen();
});

test('explains a denied contacts permission and imports nothing', async () => {
  await importContacts({isGranted: false});

  expect(
    await screen.findByText(/needs the Contacts permission/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('No words yet', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('opens the system settings once the permission cannot be asked again', async () => {
  const contactsStore = await importContacts({
    isGranted: false,
    canAskAgain: false,
  });

  await pressButton('Open settings');

  expect(contactsStore.getState().isSettingsOpen).toBe(true);
});

test('shares the export as a dated text file', async () => {
  const {platform} = await renderDictionary([POMELO]);

  await selectMenuItem('Export words');

  await waitFor(() =>
    expect(platform.files.simulator.sharedFiles).toMatchObject([
      {
        name: expect.stringMatching(
          /^bopomelo-dictionary-\d{4}-\d\d-\d\d\.txt$/,
        ),
        mimeType: 'text/plain',
      },
    ]),
  );
});
