import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {SAMPLE_HOSTS} from '../../../dev/fakes/createFakeBluetoothModule.js';
import {createKeyEvent} from '../../../dev/fakes/createKeyEvent.js';
import {createTextEditor} from '../../../dev/fakes/ime/createTextEditor.js';
import {getProfile} from '../../../engine/input/devices/profiles.js';
import {REGISTRATION_TIMEOUT_MS} from '../../../services/bluetooth/hostConnection.js';
import {renderApp} from '../../support/renderApp.js';
import {returnToApp} from '../../support/returnToApp.js';

const CONNECTED = {
  pairedHosts: SAMPLE_HOSTS,
  hostAddress: SAMPLE_HOSTS[0].address,
  connection: 'connected',
};

async function renderBluetooth(phoneState = {}, permissionState = {}) {
  const app = await renderApp('/bluetooth', {
    prepare({platform}) {
      jest.useFakeTimers();
      platform.bluetoothModule.simulator.store.setState(phoneState);
      platform.permissions.simulator.store.setState(permissionState);
    },
  });
  return {
    platform: app.platform,
    phoneStore: app.platform.bluetoothModule.simulator.store,
    permissionStore: app.platform.permissions.simulator.store,
    imeSimulator: app.platform.imeModule.simulator,
  };
}

function pressControl(name, role = 'button') {
  return fireEventAsync.press(screen.getByRole(role, {name}));
}

function waitForRegistrationTimeout() {
  return act(() => jest.advanceTimersByTimeAsync(REGISTRATION_TIMEOUT_MS));
}

afterEach(() => jest.useRealTimers());

describe('the status panel', () => {
  test('shows "Bluetooth off" while the adapter is off', async () => {
    await renderBluetooth({isEnabled: false});

    expect(screen.getByText('Bluetooth off')).toBeOnTheScreen();
  });

  test('shows "No host paired" after Bluetooth is turned on', async () => {
    await renderBluetooth({isEnabled: false});

    await pressControl('Turn on Bluetooth');

    expect(screen.getByText('No host paired')).toBeOnTheScreen();
  });

  test('shows "No host paired" after the permission is granted', async () => {
    await renderBluetooth({}, {isGranted: false});

    await pressControl('Allow');

    expect(screen.getByText('No host paired')).toBeOnTheScreen();
  });

  test("opens the app's settings when Android no longer prompts", async () => {
    const {permissionStore} = await renderBluetooth(
      {},
      {isGranted: false, promptResult: 'blocked'},
    );
    await pressControl('Allow');

    await pressControl('Open app settings');

    expect(permissionStore.getState().isAppSettingsOpen).toBe(true);
  });

  test('shows "No host paired" on return from granting the permission in settings', async () => {
    const {platform, permissionStore} = await renderBluetooth(
      {},
      {isGranted: false},
    );

    await returnToApp(platform, () =>
      permissionStore.setState({isGranted: true}),
    );

    expect(screen.getByText('No host paired')).toBeOnTheScreen();
  });

  test('says that a phone without the HID device profile is unsupported', async () => {
    await renderBluetooth({hasHidProfile: false});

    await waitForRegistrationTimeout();

    expect(screen.getByText('Not available on this phone')).toBeOnTheScreen();
  });

  test('shows the recovery step when registration fails', async () => {
    await renderBluetooth({isRegistrationBlocked: true});

    await waitForRegistrationTimeout();

    expect(screen.getByText(/turn Bluetooth off and on/)).toBeOnTheScreen();
  });

  test("gives the phone's Bluetooth name while pairing", async () => {
    await renderBluetooth();

    await pressControl('Start pairing');

    expect(screen.getByText(/appears as “Titan 2”/)).toBeOnTheScreen();
  });

  test('names the host while connecting', async () => {
    await renderBluetooth({
      pairedHosts: SAMPLE_HOSTS,
      connectionResult: 'connecting',
    });

    await pressControl('Connect to Living Room TV');

    expect(screen.getByText(/Waiting for “Living Room TV”/)).toBeOnTheScreen();
  });

  test('advises pairing again when a paired host refuses the keyboard', async () => {
    await renderBluetooth({
      pairedHosts: SAMPLE_HOSTS,
      connectionResult: 'disconnected',
    });

    await pressControl('Connect to Living Room TV');

    expect(screen.getByText(/forget the pairing on both/)).toBeOnTheScreen();
  });

  test('returns to "No host paired" when the host disconnects', async () => {
    const {phoneStore} = await renderBluetooth(CONNECTED);

    await act(async () => phoneStore.setState({connection: 'disconnected'}));

    expect(screen.getByText('No host paired')).toBeOnTheScreen();
  });

  test('returns to "No host paired" when the user disconnects', async () => {
    await renderBluetooth(CONNECTED);

    await pressControl('Disconnect');

    expect(screen.getByText('No host paired')).toBeOnTheScreen();
  });
});

describe('with a connected host, the screen', () => {
  test('sends a hardware key', async () => {
    const {phoneStore, imeSimulator} = await renderBluetooth(CONNECTED);

    await act(async () => {
      imeSimulator.focusEditor(createTextEditor({isOwnApp: true}));
      imeSimulator.dispatchKey(createKeyEvent('h', getProfile('generic')));
      await imeSimulator.waitUntilIdle();
    });

    expect(phoneStore.getState().receivedText).toBe('h');
  });

  test('sends the keys of the TV remote', async () => {
    const {phoneStore} = await renderBluetooth(CONNECTED);
    await pressControl('TV remote');

    for (const name of ['Down', 'OK', 'Volume up']) {
      await pressControl(name);
    }

    expect(phoneStore.getState().receivedText).toBe('[Down][Enter][VolumeUp]');
  });

  test('sends a navigation key with the latched modifier', async () => {
    const {phoneStore} = await renderBluetooth(CONNECTED);
    await pressControl('Ctrl', 'checkbox');
    await pressControl('More keys');

    await pressControl('End');

    expect(phoneStore.getState().receivedText).toBe('[Ctrl+End]');
  });

  test('says that Bluetooth carries no Chinese text', async () => {
    await renderBluetooth(CONNECTED);

    expect(screen.getByText(/not Chinese text/)).toBeOnTheScreen();
  });

  test('unregisters the keyboard when it closes', async () => {
    const {phoneStore} = await renderBluetooth(CONNECTED);

    await act(async () => screen.unmount());

    expect(phoneStore.getState().isRegistered).toBe(false);
  });
});

describe('the external keyboard mode', () => {
  async function renderExternalMode(phoneState) {
    const stores = await renderBluetooth(phoneState);
    await pressControl('External keyboard', 'radio');
    return stores;
  }

  test("ends the phone's own registration as a keyboard", async () => {
    const {phoneStore} = await renderExternalMode(CONNECTED);

    expect(phoneStore.getState().isRegistered).toBe(false);
  });

  test('opens system pairing', async () => {
    const {phoneStore} = await renderExternalMode();

    await pressControl('Pair a keyboard');

    expect(phoneStore.getState().isSettingsOpen).toBe(true);
  });

  test('shows "Bluetooth off" while the adapter is off', async () => {
    await renderExternalMode({isEnabled: false});

    expect(screen.getByText('Bluetooth off')).toBeOnTheScreen();
  });

  test('lists a keyboard when it connects', async () => {
    const {imeSimulator} = await renderExternalMode();

    await act(async () =>
      imeSimulator.store.setState({
        externalKeyboards: [{id: 7, name: 'Desk Keyboard'}],
      }),
    );

    expect(screen.getByText('Desk Keyboard')).toBeOnTheScreen();
  });
});
