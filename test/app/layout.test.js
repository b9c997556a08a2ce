import {act, fireEvent, screen} from '@testing-library/react-native';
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
