import {createTestKeyboard} from '../../support/createTestKeyboard.js';
import {createAutoTapKeyboard} from './createAutoTapKeyboard.js';

const REVOKED = {autoTapSend: false, noticeCodes: ['accessibilityRevoked']};

function getRevocationState({services}) {
  return {
    autoTapSend: services.settings.store.getState().autoTapSend,
    noticeCodes: services.notices.store.getState().codes,
  };
}

test('turns auto-tap off with a notice when Android unbinds the revoked service', async () => {
  const keyboard = await createAutoTapKeyboard();

  keyboard.accessibilityStore.setState({isGranted: false});
  await keyboard.waitUntilIdle();

  expect(getRevocationState(keyboard)).toEqual(REVOKED);
});

test.each([
  ['the next field gets focus', keyboard => keyboard.focusField()],
  [
    'the user returns to the app',
    ({services}) => services.systemStatus.refresh(),
  ],
  ['Shift+Enter is pressed', keyboard => keyboard.pressKeys('Shift+Enter')],
])(
  'detects a revocation that had no unbind event when %s',
  async (_, trigger) => {
    const keyboard = await createAutoTapKeyboard({isConnected: false});
    keyboard.accessibilityStore.setState({isGranted: false});

    await trigger(keyboard);
    await keyboard.waitUntilIdle();

    expect(getRevocationState(keyboard)).toEqual(REVOKED);
  },
);

test('raises the notice once when several checks detect the revocation', async () => {
  const keyboard = await createAutoTapKeyboard();
  const showNotice = jest.spyOn(keyboard.services.notices, 'show');

  keyboard.accessibilityStore.setState({isGranted: false});
  keyboard.focusField();
  await keyboard.pressKeys('Shift+Enter Shift+Enter');

  expect(showNotice).toHaveBeenCalledTimes(1);
});

test('keeps auto-tap on while the service is granted but disconnected', async () => {
  const keyboard = await createAutoTapKeyboard();

  keyboard.accessibilityStore.setState({isConnected: false});
  await keyboard.pressKeys('Shift+Enter');

  expect(getRevocationState(keyboard)).toEqual({
    autoTapSend: true,
    noticeCodes: [],
  });
});

test('keeps auto-tap on when the grant cannot be read', async () => {
  const keyboard = await createAutoTapKeyboard();
  jest
    .spyOn(keyboard.accessibilityModule, 'isGranted')
    .mockRejectedValue(new Error('Native failure'));

  await keyboard.pressKeys('Shift+Enter');

  expect(getRevocationState(keyboard)).toEqual({
    autoTapSend: true,
    noticeCodes: [],
  });
});

test('raises no notice for a revocation while auto-tap is off', async () => {
  const keyboard = await createAutoTapKeyboard();
  await keyboard.services.settings.update({autoTapSend: false});

  keyboard.accessibilityStore.setState({isGranted: false});
  await keyboard.waitUntilIdle();

  expect(getRevocationState(keyboard).noticeCodes).toEqual([]);
});

test('turns off auto-tap from restored settings when it was never granted', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.services.settings.replaceAll({autoTapSend: true});
  await keyboard.waitUntilIdle();

  expect(getRevocationState(keyboard)).toEqual(REVOKED);
});
