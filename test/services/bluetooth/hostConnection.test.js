import {
  createFakeBluetoothModule,
  SAMPLE_HOSTS,
} from '../../../dev/fakes/createFakeBluetoothModule.js';
import {createFakePermissions} from '../../../dev/fakes/createFakePermissions.js';
import {
  createHostConnection,
  getPanelState,
  REGISTRATION_TIMEOUT_MS,
} from '../../../services/bluetooth/hostConnection.js';
import {
  createBluetoothBridge,
  DISCOVERABLE_SECONDS,
} from '../../../services/imeBridge/bluetooth.js';

const [{address: HOST_ADDRESS}] = SAMPLE_HOSTS;

async function openConnection(phoneState, permissionState) {
  const bluetoothModule = createFakeBluetoothModule();
  const permissions = createFakePermissions();
  const phoneStore = bluetoothModule.simulator.store;
  phoneStore.setState({pairedHosts: SAMPLE_HOSTS, ...phoneState});
  permissions.simulator.store.setState({...permissionState});
  const connection = createHostConnection({
    bt: createBluetoothBridge({bluetoothModule, permissions}),
  });
  await connection.setMode('phoneAsKeyboard');
  await jest.advanceTimersByTimeAsync(0);

  return {
    ...connection,
    bluetoothModule,
    phoneStore,
    async readPanelState(delayMs = 0) {
      await jest.advanceTimersByTimeAsync(delayMs);
      return getPanelState(connection.store.getState());
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('permission', () => {
  test('is required from Android 12', async () => {
    const connection = await openConnection({apiLevel: 31}, {isGranted: false});

    expect(await connection.readPanelState()).toBe('permission-denied');
  });

  test('is not required on Android 11', async () => {
    const connection = await openConnection({apiLevel: 30}, {isGranted: false});

    expect(await connection.readPanelState()).toBe('no-host');
  });

  test.each([
    ['granted', 'no-host'],
    ['denied', 'permission-denied'],
    ['blocked', 'permission-blocked'],
  ])('that is %s at the prompt gives %s', async (promptResult, expected) => {
    const connection = await openConnection(
      {},
      {isGranted: false, promptResult},
    );

    await connection.requestPermission();

    expect(await connection.readPanelState()).toBe(expected);
  });
});

describe('registration', () => {
  test('is unsupported before Android 9', async () => {
    const connection = await openConnection({apiLevel: 27});

    expect(await connection.readPanelState()).toBe('unsupported');
  });

  test('is starting until its timeout', async () => {
    const connection = await openConnection({hasHidProfile: false});

    expect(await connection.readPanelState(REGISTRATION_TIMEOUT_MS - 1)).toBe(
      'starting',
    );
  });

  test('is unsupported on a phone without the HID device profile', async () => {
    const connection = await openConnection({hasHidProfile: false});

    expect(await connection.readPanelState(REGISTRATION_TIMEOUT_MS)).toBe(
      'unsupported',
    );
  });

  test('fails while another app is registered', async () => {
    const connection = await openConnection({isRegistrationBlocked: true});

    expect(await connection.readPanelState(REGISTRATION_TIMEOUT_MS)).toBe(
      'registration-failed',
    );
  });

  test('succeeds on a refresh after the other app has unregistered', async () => {
    const connection = await openConnection({isRegistrationBlocked: true});
    await jest.advanceTimersByTimeAsync(REGISTRATION_TIMEOUT_MS);
    connection.phoneStore.setState({isRegistrationBlocked: false});

    await connection.refreshStatus();

    expect(await connection.readPanelState()).toBe('no-host');
  });

  test('does not time out while Bluetooth is off', async () => {
    const connection = await openConnection({isEnabled: false});

    expect(await connection.readPanelState(REGISTRATION_TIMEOUT_MS)).toBe(
      'off',
    );
  });

  test('follows when Bluetooth is turned on', async () => {
    const connection = await openConnection({isEnabled: false});

    await connection.requestEnable();

    expect(await connection.readPanelState()).toBe('no-host');
  });

  test('is repeated when Android ends it', async () => {
    const connection = await openConnection();

    connection.phoneStore.setState({isRegistered: false});

    expect(await connection.readPanelState()).toBe('no-host');
  });

  test.each(['externalKeyboard', null])(
    'ends when the mode becomes %s',
    async mode => {
      const connection = await openConnection();

      await connection.setMode(mode);
      await jest.advanceTimersByTimeAsync(0);

      expect(connection.phoneStore.getState().isRegistered).toBe(false);
    },
  );

  test('holds when the screen closes and opens at once', async () => {
    const connection = await openConnection();

    connection.setMode(null);
    connection.setMode('phoneAsKeyboard');

    expect(await connection.readPanelState()).toBe('no-host');
  });
});

describe('pairing', () => {
  test.each([
    [true, 'pairing'],
    [false, 'no-host'],
  ])('with acceptsPrompts %s gives %s', async (acceptsPrompts, expected) => {
    const connection = await openConnection({acceptsPrompts});

    await connection.startPairing();

    expect(await connection.readPanelState()).toBe(expected);
  });

  test('ends when the phone is no longer discoverable', async () => {
    const connection = await openConnection();

    await connection.startPairing();

    expect(await connection.readPanelState(DISCOVERABLE_SECONDS * 1000)).toBe(
      'no-host',
    );
  });

  test('does not resume when the new host disconnects', async () => {
    const connection = await openConnection();
    await connection.startPairing();
    connection.bluetoothModule.simulator.connectFromHost();
    await jest.advanceTimersByTimeAsync(0);

    connection.phoneStore.setState({connection: 'disconnected'});

    expect(await connection.readPanelState()).toBe('no-host');
  });

  test('reports requestFailed when the prompt cannot open', async () => {
    const connection = await openConnection();
    jest
      .spyOn(connection.bluetoothModule, 'requestDiscoverable')
      .mockRejectedValue(new Error('SecurityException'));

    await connection.startPairing();

    expect(connection.store.getState().errorCode).toBe('requestFailed');
  });
});

describe('a connection to a paired host', () => {
  test('gives connected', async () => {
    const connection = await openConnection();

    await connection.connectHost(HOST_ADDRESS);

    expect(await connection.readPanelState()).toBe('connected');
  });

  test('gives off when Bluetooth is turned off', async () => {
    const connection = await openConnection();
    await connection.connectHost(HOST_ADDRESS);

    connection.phoneStore.setState({isEnabled: false});

    expect(await connection.readPanelState()).toBe('off');
  });

  test('reports connectionFailed when the host never answers', async () => {
    const connection = await openConnection({connectionResult: 'connecting'});
    await connection.connectHost(HOST_ADDRESS);

    connection.phoneStore.setState({connection: 'disconnected'});
    await jest.advanceTimersByTimeAsync(0);

    expect(connection.store.getState().errorCode).toBe('connectionFailed');
  });

  test('reports no error when the user cancels it', async () => {
    const connection = await openConnection({connectionResult: 'connecting'});
    await connection.connectHost(HOST_ADDRESS);

    await connection.disconnectHost();

    expect(connection.store.getState().errorCode).toBeNull();
  });
});
