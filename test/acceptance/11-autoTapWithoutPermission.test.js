import {screen} from '@testing-library/react-native';
import {EDITOR_ACTIONS} from '../../dev/fakes/ime/fieldTypes.js';
import {createTestKeyboard} from '../support/createTestKeyboard.js';
import {renderApp} from '../support/renderApp.js';

test('disables the auto-tap toggle while accessibility is not granted', async () => {
  await renderApp('/quick-send');

  expect(
    screen.getByRole('switch', {name: 'Auto-tap the send button'}),
  ).toBeDisabled();
});

test('sends the send action on Shift+Enter in a chat field while accessibility is not granted', async () => {
  const keyboard = await createTestKeyboard({fieldType: 'chat'});

  await keyboard.pressKeys('Shift+Enter');

  expect(keyboard.getEditor().performedActionIds).toEqual([
    EDITOR_ACTIONS.SEND,
  ]);
});
