import {screen} from '@testing-library/react-native';
import {MAX_FAVOURITE_COUNT} from '../../../services/clipboard/limits.js';
import {renderKeyboard} from '../../support/renderKeyboard.js';

async function renderClipboardPanel(texts, options) {
  const keyboard = await renderKeyboard(options);
  await keyboard.runTask(() =>
    texts.forEach(text => keyboard.simulator.copyText(text)),
  );
  await keyboard.pressButton('Clipboard');
  return keyboard;
}

test('says "Nothing copied yet" when the history is empty', async () => {
  await renderClipboardPanel([]);

  expect(screen.getByText('Nothing copied yet')).toBeOnTheScreen();
});

test('offers to turn the history on when it is off', async () => {
  const keyboard = await renderClipboardPanel([], {clipboardHistoryOn: false});

  await keyboard.pressButton('Turn on');

  expect(keyboard.getSettings().clipboardHistoryOn).toBe(true);
});

test('inserts the whole of a clip whose preview is shortened', async () => {
  const text = '很長的一行\n'.repeat(200);
  const keyboard = await renderClipboardPanel([text], {fieldType: 'multiline'});

  await keyboard.pressButton(/^很長的一行.*…$/);

  expect(keyboard.getHostText()).toBe(text);
});

test('moves a pinned clip to Favourites', async () => {
  const keyboard = await renderClipboardPanel(['收到']);

  await keyboard.pressButton('Pin or delete');
  await keyboard.pressButton('Pin');
  await keyboard.pressButton('Favourites', 'radio');

  expect(screen.getByText('收到')).toBeOnTheScreen();
});

test('explains why a clip cannot be pinned when Favourites is full', async () => {
  const keyboard = await renderClipboardPanel(['收到']);
  await keyboard.runTask(() => {
    for (let index = 0; index < MAX_FAVOURITE_COUNT; index++) {
      keyboard.services.clipboard.addFavourite(`favourite ${index}`);
    }
  });

  await keyboard.pressButton('Pin or delete');
  await keyboard.pressButton('Pin');

  expect(screen.getByText(/Delete one to add another/)).toBeOnTheScreen();
});

test('removes a deleted clip', async () => {
  const keyboard = await renderClipboardPanel(['收到']);

  await keyboard.pressButton('Pin or delete');
  await keyboard.pressButton('Delete');

  expect(screen.getByText('Nothing copied yet')).toBeOnTheScreen();
});

test('hides the clips and says why when the phone locks', async () => {
  const keyboard = await renderClipboardPanel(['收到']);

  await keyboard.runTask(() =>
    keyboard.simulator.store.setState({isDeviceLocked: true}),
  );

  expect(screen.queryByText('收到')).toBeNull();
  expect(screen.getByRole('button', {name: 'Clipboard'})).toBeDisabled();
  expect(
    screen.getByText('Unlock the phone to use the clipboard'),
  ).toBeOnTheScreen();
});
