import {
  createReport,
  RELEASE_REPORT,
  REPORT_DESCRIPTOR,
} from '../bluetooth/hidKeyboard.js';
import {listHosts} from '../bluetooth/listHosts.js';

// Earlier versions grant Bluetooth access at installation.
const RUNTIME_PERMISSION_API_LEVEL = 31;
const RUNTIME_PERMISSIONS = [
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_ADVERTISE',
];

export const DISCOVERABLE_SECONDS = 120;
const REPORT_INTERVAL_MS = 10;
const RELEASE_DELAYS_MS = [REPORT_INTERVAL_MS, 40, 120];

function getStateName(nativeState, hasPermission, activeHost) {
  if (!nativeState.isSupported) {
    return 'unsupported';
  }
  if (!hasPermission) {
    return 'permission-denied';
  }
  if (!nativeState.isEnabled) {
    return 'off';
  }
  if (!nativeState.isRegistered) {
    return 'unregistered';
  }
  return activeHost?.connection ?? 'no-host';
}

/** `imeBridge.bt`: the phone as a Bluetooth HID keyboard. */
export function createBluetoothBridge({bluetoothModule, permissions}) {
  let lastTask = Promise.resolve();

  /** Nothing comes between a key's press and its release, not even unregistering. */
  function enqueueTask(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  /**
   * `state` is 'unsupported', 'permission-denied', 'off', 'unregistered',
   * 'no-host', 'connecting' or 'connected'. `activeHost` is the member of
   * `hosts` that is connecting or connected, or null.
   */
  async function getStatus() {
    const nativeState = await bluetoothModule.getState();
    const {apiLevel, isEnabled, isProfileConnected, phoneName} = nativeState;
    const hosts = listHosts(nativeState.devices);
    const hasPermission =
      apiLevel < RUNTIME_PERMISSION_API_LEVEL ||
      (await permissions.hasPermissions(RUNTIME_PERMISSIONS));
    const activeHost =
      hosts.find(host => host.connection !== 'disconnected') ?? null;
    return {
      state: getStateName(nativeState, hasPermission, activeHost),
      isEnabled,
      isProfileConnected,
      phoneName,
      hosts,
      activeHost,
    };
  }

  /** Calls `listener` whenever `getStatus` may have a new result. */
  function subscribeToState(listener) {
    const subscription = bluetoothModule.addListener('btState', listener);
    return () => subscription.remove();
  }

  function sendReport(report, delayMs) {
    return bluetoothModule.sendReport(report, delayMs).catch(() => false);
  }

  async function releaseKeys() {
    for (const delayMs of RELEASE_DELAYS_MS) {
      if (await sendReport(RELEASE_REPORT, delayMs)) {
        return true;
      }
    }
    return false;
  }

  async function sendKeystroke(code, modifiers) {
    const report = createReport(code, modifiers);
    if (!(await sendReport(report, REPORT_INTERVAL_MS))) {
      return false;
    }
    const wasReleased = await releaseKeys();
    if (!wasReleased) {
      // The host repeats a pressed key until the connection ends.
      await bluetoothModule.disconnectHost();
    }
    return wasReleased;
  }

  async function sendUntilFailure(keystrokes) {
    for (const {code, modifiers} of keystrokes) {
      if (!(await sendKeystroke(code, modifiers))) {
        return false;
      }
    }
    return true;
  }

  /**
   * Presses and releases each `{code, modifiers}`, after all earlier keys.
   * `code` is a HID usage. Resolves false at the first key that fails.
   */
  function sendKeys(keystrokes) {
    return enqueueTask(() => sendUntilFailure(keystrokes)).catch(() => false);
  }

  return {
    getStatus,
    subscribeToState,
    sendKeys,
    sendKey: (code, modifiers = 0) => sendKeys([{code, modifiers}]),
    requestPermission: () =>
      permissions.requestPermissions(RUNTIME_PERMISSIONS),
    openAppSettings: () => permissions.openAppSettings(),
    requestEnable: () => bluetoothModule.requestEnable(),
    openSettings: () => bluetoothModule.openSettings(),
    registerKeyboard: () =>
      enqueueTask(() => bluetoothModule.registerKeyboard(REPORT_DESCRIPTOR)),
    unregisterKeyboard: () =>
      enqueueTask(() => bluetoothModule.unregisterKeyboard()),
    /** Lets hosts find the phone. Resolves false if the user declines. */
    pairHost: () => bluetoothModule.requestDiscoverable(DISCOVERABLE_SECONDS),
    connectHost: address => bluetoothModule.connectHost(address),
    disconnectHost: () => bluetoothModule.disconnectHost(),
  };
}
