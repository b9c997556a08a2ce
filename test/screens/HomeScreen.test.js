import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createFakeImeModule} from '../../dev/fakes/ime/createFakeImeModule.js';
import {renderApp} from '../support/renderApp.js';
import {returnToApp} from '../support/returnToApp.js';

test('shows that the keyboard is enabled and selected', async () => {
  await renderApp('/');

  expect(screen.getByText('Enabled · Selected')).toBeVisible();
});

test.each([
  [{isEnabled: false}, 'Turn on', 'openInputMethodSettings'],
  [{isSelected: false}, 'Switch keyboard', 'showInputMethodPicker'],
])(
  'after returning with %j, "%s" calls %s',
  async (imeState, name, expectedType) => {
    const {platform} = await renderApp('/');
    const {simulator} = platform.imeModule;
    const onRequest = jest.fn();
    simulator.subscribeToRequests(onRequest);
    await returnToApp(platform, () => simulator.store.setState(imeState));

    fireEvent.press(await screen.findByRole('button', {name}));

    await waitFor(() =>
      expect(onRequest).toHaveBeenCalledWith({type: expectedType}),
    );
  },
);

test('names the detected phone', async () => {
  const imeModule = createFakeImeModule({buildInfo: {model: 'BBB100-2'}});

  await renderApp('/', {platformOverrides: {imeModule}});

  expect(screen.getByText('BlackBerry KEYone')).toBeVisible();
});

test('suggests choosing a model on an unknown phone', async () => {
  await renderApp('/');

  expect(screen.getByText('Tap to choose your model')).toBeVisible();
});

test('says that only English is available when the lexicon cannot be opened', async () => {
  const lexiconFiles = {
    readConversionBytes: async () => new Uint8Array(8),
    deleteInstalledFiles: async () => {},
  };

  await renderApp('/', {
    platformOverrides: {lexiconFiles},
    prepare: ({services}) => services.notices.dismiss('lexiconUnavailable'),
  });

  expect(screen.getByText(/Only English is available/)).toBeVisible();
});

test.each([
  'Input',
  'Device',
  'Gestures',
  'Appearance',
  'Quick send',
  'Clipboard',
  'Dictionary',
  'Bluetooth',
])('the %s shortcut opens its screen', async name => {
  await renderApp('/');

  fireEvent.press(screen.getByRole('button', {name}));

  const [title] = await screen.findAllByRole('heading');
  expect(title).toHaveTextContent(new RegExp(name, 'i'));
});
