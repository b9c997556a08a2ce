import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {MADOU, POMELO} from '../support/userData.js';
import {
  pressButton,
  renderDictionary,
  selectMenuItem,
} from '../support/userDataScreens.js';

test('brings back both words after back up, delete and restore', async () => {
  const {platform} = await renderDictionary([POMELO, MADOU]);
  const {sharedFiles, selectFile} = platform.files.simulator;

  await selectMenuItem('Backup and restore');
  await pressButton('Back up');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  await pressButton('Back');

  for (const {hanzi} of [POMELO, MADOU]) {
    fireEvent.press(await screen.findByText(hanzi));
    await pressButton('Delete');
  }
  await screen.findByText('No words yet');

  await selectMenuItem('Backup and restore');
  selectFile(sharedFiles[0]);
  await pressButton('Choose a backup');
  await pressButton('Restore');
  await screen.findByText('Backup restored');
  await pressButton('Back');

  expect(await screen.findByText('文旦')).toBeOnTheScreen();
  expect(screen.getByText('麻豆')).toBeOnTheScreen();
});
