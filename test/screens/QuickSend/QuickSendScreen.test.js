import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import {createFakeImeModule} from '../../../dev/fakes/ime/createFakeImeModule.js';
import {renderApp} from '../../support/renderApp.js';
import {returnToApp} from '../../support/returnToApp.js';

const AUTO_TAP_SWITCH = {name: 'Auto-tap the send button'};

async function renderQuickSend({isGranted = false, ...options} = {}) {
  const app = await renderApp('/quick-send', {
    prepare: ({platform}) =>
      platform.accessibilityModule.simulator.store.setState({isGranted}),
    ...options,
  });
  return {
    platform: app.platform,
    getSettings: app.services.settings.store.getState,
    accessibilityStore: app.platform.accessibilityModule.simulator.store,
  };
}

function pressControl(role, name) {
  return fireEventAsync.press(screen.getByRole(role, {name}));
}

test('turns shiftEnterSend off', async () => {
  const {getSettings} = await renderQuickSend();

  await pressControl('switch', 'Send with Shift+Enter');

  expect(getSettings().shiftEnterSend).toBe(false);
});

test('turns autoTapSend on while accessibility is granted', async () => {
  const {getSettings} = await renderQuickSend({isGranted: true});

  await pressControl('switch', AUTO_TAP_SWITCH.name);

  expect(getSettings().autoTapSend).toBe(true);
});

test('enables the auto-tap switch when accessibility becomes granted', async () => {
  const {accessibilityStore} = await renderQuickSend();

  await act(async () => accessibilityStore.setState({isGranted: true}));

  expect(screen.getByRole('switch', AUTO_TAP_SWITCH)).toBeEnabled();
});

test('shows "Granted" on return from settings, before the service has connected', async () => {
  const {platform, accessibilityStore} = await renderQuickSend();

  await returnToApp(platform, () =>
    accessibilityStore.setState({isGranted: true, isConnected: false}),
  );

  expect(screen.getByText('Granted')).toBeOnTheScreen();
});

test('shows a toast when accessibility is revoked while auto-tap is on', async () => {
  const {accessibilityStore} = await renderQuickSend({isGranted: true});
  await pressControl('switch', AUTO_TAP_SWITCH.name);

  await act(async () => accessibilityStore.setState({isGranted: false}));

  expect(await screen.findByText(/auto-tap was turned off/)).toBeOnTheScreen();
});

test('says what the service reads before system settings open', async () => {
  await renderQuickSend();

  await pressControl('button', 'Open system settings');

  expect(screen.getByText('What it reads')).toBeOnTheScreen();
});

test.each([
  ['Agree and open settings', true],
  ['Not now', false],
])(
  'after "%s" in the disclosure, isSettingsOpen is %s',
  async (name, expected) => {
    const {accessibilityStore} = await renderQuickSend();
    await pressControl('button', 'Open system settings');

    await pressControl('button', name);

    expect(accessibilityStore.getState().isSettingsOpen).toBe(expected);
  },
);

test('opens App info from the restricted settings help', async () => {
  const {accessibilityStore} = await renderQuickSend();
  await pressControl('button', 'Seeing “Restricted setting”?');

  await pressControl('button', 'Open App info');

  expect(accessibilityStore.getState().isAppInfoOpen).toBe(true);
});

test('omits the restricted settings help before Android 13', async () => {
  const imeModule = createFakeImeModule({buildInfo: {apiLevel: 32}});

  await renderQuickSend({platformOverrides: {imeModule}});

  expect(screen.queryByText('Seeing “Restricted setting”?')).toBeNull();
});

test('shows a practice message that the send button sent', async () => {
  await renderQuickSend();
  fireEvent.changeText(screen.getByLabelText('Message'), '你好');

  await pressControl('button', 'Send');

  expect(screen.getByText('你好')).toBeOnTheScreen();
});

test('shows a practice message that the send action sent', async () => {
  await renderQuickSend();

  fireEvent(screen.getByLabelText('Message'), 'submitEditing', {
    nativeEvent: {text: '你好'},
  });

  expect(screen.getByText('你好')).toBeOnTheScreen();
});
