import {screen, within} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp.js';
import {
  createTextFile,
  createUserData,
  MADOU,
  POMELO,
} from '../../support/userData.js';
import {pressButton} from '../../support/userDataScreens.js';

/** Renders the screen on a phone with one word. */
function renderBackup() {
  return renderApp('/backup', {
    prepare: ({services}) => services.userDictionary.addWord(POMELO),
  });
}

async function chooseTwoWordBackup() {
  const source = await createUserData();
  [POMELO, MADOU].forEach(source.userDictionary.addWord);
  const file = await source.exportBackup();
  const app = await renderBackup();
  app.platform.files.simulator.selectFile(file);
  await pressButton('Choose a backup');
  await screen.findByText('Restore this backup?');
  return app;
}

test('shows what this phone holds', async () => {
  await renderBackup();

  expect(screen.getByTestId('wordCount')).toHaveTextContent('1Words');
});

test('shows what a backup holds before it is restored', async () => {
  await chooseTwoWordBackup();

  const sheet = within(screen.getByLabelText('Restore this backup?'));
  expect(sheet.getByTestId('wordCount')).toHaveTextContent('2Words');
});

test('keeps the data when the confirmation is cancelled', async () => {
  const {services} = await chooseTwoWordBackup();

  await pressButton('Cancel');

  expect(screen.queryByText('Restore this backup?')).toBeNull();
  expect(services.userDictionary.countWords()).toBe(1);
});

test('shows the new counts after a restore', async () => {
  await chooseTwoWordBackup();

  await pressButton('Restore');

  await screen.findByText('Backup restored');
  expect(screen.getByTestId('wordCount')).toHaveTextContent('2Words');
});

test('reports a full disk as a failed restore', async () => {
  const {platform} = await chooseTwoWordBackup();
  platform.userDatabaseFile.simulator.fillDisk();

  await pressButton('Restore');

  expect(await screen.findByText('Nothing was restored')).toBeOnTheScreen();
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test('says so when the chosen file is not a backup', async () => {
  const {platform} = await renderBackup();
  platform.files.simulator.selectFile(createTextFile('文旦'));

  await pressButton('Choose a backup');

  expect(await screen.findByText(/not a Bopomelo backup/)).toBeOnTheScreen();
});

test('reports a backup that could not be shared', async () => {
  const {platform} = await renderBackup();
  jest
    .spyOn(platform.files, 'shareFile')
    .mockRejectedValue(new Error('No activity'));

  await pressButton('Back up');

  expect(await screen.findByText('Backup failed')).toBeOnTheScreen();
});
