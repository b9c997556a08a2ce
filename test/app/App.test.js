import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../App.js';
import {createNodePlatform} from '../../dev/fakes/createNodePlatform.js';
import {createStartup} from '../../services/startup.js';

async function renderBeforeStart() {
  const platform = await createNodePlatform();
  const startup = createStartup(platform);
  render(<App startup={startup} platform={platform} />);
  return {platform, startup};
}

async function renderFailedStart() {
  const {platform, startup} = await renderBeforeStart();
  jest
    .spyOn(platform.imeModule, 'getBuildInfo')
    .mockRejectedValueOnce(new Error('Injected failure'));
  await act(startup.start);
}

test('shows the start-up screen until the services are ready', async () => {
  await renderBeforeStart();

  expect(screen.getByText('Loading…')).toBeVisible();
});

test('says so when start-up fails', async () => {
  await renderFailedStart();

  expect(screen.getByText('Bopomelo could not start')).toBeVisible();
});

test('"Try again" recovers from a failed start-up', async () => {
  await renderFailedStart();

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByText('Step 3 of 3')).toBeOnTheScreen();
});

test('an error in a screen shows the crash screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {startup} = await renderBeforeStart();
  await act(startup.start);

  act(() =>
    startup.store.getState().services.notices.store.setState({codes: null}),
  );

  expect(screen.getByRole('button', {name: 'Reopen'})).toBeVisible();
});
