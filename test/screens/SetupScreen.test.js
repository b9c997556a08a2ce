import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp.js';
import {returnToApp} from '../support/returnToApp.js';

function launchFirstTime(imeState) {
  return renderApp('/', {
    settings: {isSetupComplete: false},
    prepare: ({platform}) =>
      platform.imeModule.simulator.store.setState(imeState),
  });
}

test('the first launch opens step 1, which explains the system warning', async () => {
  await launchFirstTime({isEnabled: false});

  expect(
    await screen.findByText(/Android warns that any new keyboard/),
  ).toBeOnTheScreen();
});

test.each([
  [{}, 'Step 1 of 3'],
  [{isEnabled: true}, 'Step 2 of 3'],
  [{isEnabled: true, isSelected: true}, 'Step 3 of 3'],
])(
  'returning after the system change %j shows %s',
  async (imeState, expectedStep) => {
    const {platform} = await launchFirstTime({
      isEnabled: false,
      isSelected: false,
    });

    await returnToApp(platform, () =>
      platform.imeModule.simulator.store.setState(imeState),
    );

    expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
  },
);

test('skipping the accessibility step leads to Home', async () => {
  await launchFirstTime({});

  fireEvent.press(await screen.findByRole('button', {name: 'Skip'}));

  expect(await screen.findByText('Ready to type')).toBeVisible();
});

test('system settings stay closed until the disclosure is accepted', async () => {
  const {platform} = await launchFirstTime({});

  fireEvent.press(await screen.findByRole('button', {name: 'Allow'}));

  await screen.findByRole('button', {name: 'Close'});
  expect(
    platform.accessibilityModule.simulator.store.getState().isSettingsOpen,
  ).toBe(false);
});

test('finishing with accessibility granted turns auto-tap on', async () => {
  const {platform, services} = await launchFirstTime({});
  await returnToApp(platform, () =>
    platform.accessibilityModule.simulator.store.setState({isGranted: true}),
  );

  fireEvent.press(await screen.findByRole('button', {name: 'Start typing'}));

  await screen.findByText('Ready to type');
  expect(services.settings.store.getState().autoTapSend).toBe(true);
});
