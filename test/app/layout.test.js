import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {DeviceEventEmitter, KeyboardAvoidingView} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {renderApp} from '../support/renderApp.js';

test('an unknown route offers the way Home', async () => {
  await renderApp('/nowhere');

  fireEvent.press(screen.getByRole('button', {name: 'Go to Home'}));

  expect(await screen.findByText('Ready to type')).toBeVisible();
});

test('Back from a screen opened by link leads to Home', async () => {
  await renderApp('/input');

  fireEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByText('Ready to type')).toBeVisible();
});

test('a notice appears as a toast while the app is in front', async () => {
  const {services} = await renderApp('/');

  act(() => services.notices.show('saveFailed'));

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
});

test('a notice is left for the keyboard while another app is in front', async () => {
  const {services, platform} = await renderApp('/');
  act(() => platform.simulator.setAppFocus(false));

  act(() => services.notices.show('saveFailed'));

  expect(services.notices.store.getState().codes).toEqual(['saveFailed']);
});

test('screens take their insets from the area above the keyboard', async () => {
  await renderApp('/');

  const paddedView = screen.UNSAFE_getByType(KeyboardAvoidingView);
  const provider = within(paddedView).UNSAFE_getByType(SafeAreaProvider);

  expect(within(provider).getByText('Ready to type')).toBeVisible();
});

describe('the tab bar', () => {
  function emitKeyboardEvent(eventName) {
    const endCoordinates = {screenX: 0, screenY: 500, width: 360, height: 88};
    return act(async () =>
      DeviceEventEmitter.emit(eventName, {endCoordinates}),
    );
  }

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test('is hidden while the keyboard is shown', async () => {
    await renderApp('/');

    await emitKeyboardEvent('keyboardDidShow');

    expect(screen.queryByRole('tab', {name: 'Settings'})).toBeNull();
  });

  test('is shown after an earlier Activity ended with the keyboard shown', async () => {
    await renderApp('/');
    await emitKeyboardEvent('keyboardDidShow');
    screen.unmount();

    await renderApp('/');

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeVisible();
  });
});
