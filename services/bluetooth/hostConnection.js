import {createStore} from 'zustand/vanilla';
import {DISCOVERABLE_SECONDS} from '../imeBridge/bluetooth.js';

export const REGISTRATION_TIMEOUT_MS = 5000;

const CLOSED_STATE = {
  mode: null,
  status: null,
  isPermissionBlocked: false,
  hasRegistrationTimedOut: false,
  isDiscoverable: false,
  requestedAddress: null,
  errorCode: null,
};

/**
 * The state that the status panel shows: 'starting', 'unsupported',
 * 'permission-denied', 'permission-blocked', 'off', 'registration-failed',
 * 'no-host', 'pairing', 'connecting' or 'connected'.
 */
export function getPanelState(connectionState) {
  const {status, isPermissionBlocked, hasRegistrationTimedOut, isDiscoverable} =
    connectionState;
  switch (status?.state) {
    case undefined:
      return 'starting';
    case 'permission-denied':
      return isPermissionBlocked ? 'permission-blocked' : 'permission-denied';
    case 'unregistered':
      if (!hasRegistrationTimedOut) {
        return 'starting';
      }
      // A phone without the HID device profile never connects its proxy.
      return status.isProfileConnected ? 'registration-failed' : 'unsupported';
    case 'no-host':
      return isDiscoverable ? 'pairing' : 'no-host';
    default:
      return status.state;
  }
}

/**
 * Registration, pairing and the connection to a host. `store` holds `mode`,
 * the result of `bt.getStatus()` as `status`, and `errorCode`: null,
 * 'connectionFailed' or 'requestFailed'. No action rejects.
 */
export function createHostConnection({bt}) {
  const store = createStore(() => CLOSED_STATE);
  let unsubscribeFromState = null;
  let registrationTimer = null;
  let discoverableTimer = null;
  let isConnectionRequested = false;
  let latestReadId = 0;

  function withErrorReport(action) {
    return (...parameters) =>
      action(...parameters).catch(() =>
        store.setState({errorCode: 'requestFailed'}),
      );
  }

  function createAction(action) {
    return withErrorReport(async (...parameters) => {
      store.setState({errorCode: null});
      await action(...parameters);
      await readStatus();
    });
  }

  function resetRegistration() {
    clearTimeout(registrationTimer);
    registrationTimer = null;
    store.setState({hasRegistrationTimedOut: false});
  }

  /** Makes one attempt until the next `resetRegistration`. */
  async function registerKeyboard() {
    if (registrationTimer !== null) {
      return;
    }
    registrationTimer = setTimeout(
      () => store.setState({hasRegistrationTimedOut: true}),
      REGISTRATION_TIMEOUT_MS,
    );
    await bt.registerKeyboard();
  }

  function stopPairing() {
    clearTimeout(discoverableTimer);
    store.setState({isDiscoverable: false});
  }

  function settleConnectionRequest(stateName) {
    if (isConnectionRequested && stateName === 'no-host') {
      store.setState({errorCode: 'connectionFailed'});
    }
    isConnectionRequested &&= stateName === 'connecting';
  }

  async function readStatus() {
    const readId = ++latestReadId;
    const status = await bt.getStatus();
    const {mode} = store.getState();
    if (readId !== latestReadId || mode === null) {
      return;
    }
    store.setState({status});
    settleConnectionRequest(status.state);
    if (status.state === 'connected') {
      store.setState({errorCode: null});
    }
    if (status.state === 'connected' || status.state === 'off') {
      stopPairing();
    }
    if (status.state !== 'unregistered') {
      resetRegistration();
    } else if (mode === 'phoneAsKeyboard') {
      await registerKeyboard();
    }
  }

  /**
   * `mode` is 'phoneAsKeyboard', 'externalKeyboard', or null when the screen
   * closes. Registration suspends the phone's own Bluetooth keyboards, so it
   * lasts only as long as the first mode.
   */
  async function setMode(mode) {
    const previousMode = store.getState().mode;
    resetRegistration();
    stopPairing();
    isConnectionRequested = false;
    unsubscribeFromState?.();
    unsubscribeFromState =
      mode === null ? null : bt.subscribeToState(withErrorReport(readStatus));
    store.setState({...CLOSED_STATE, mode});
    if (previousMode === 'phoneAsKeyboard' && mode !== previousMode) {
      await bt.unregisterKeyboard();
    }
  }

  async function requestPermission() {
    const result = await bt.requestPermission();
    store.setState({isPermissionBlocked: result === 'blocked'});
  }

  async function startPairing() {
    const isAccepted = await bt.pairHost();
    stopPairing();
    const {mode, status} = store.getState();
    const isWaitingForHost =
      mode === 'phoneAsKeyboard' && status?.state !== 'connected';
    if (isAccepted && isWaitingForHost) {
      store.setState({isDiscoverable: true});
      discoverableTimer = setTimeout(stopPairing, DISCOVERABLE_SECONDS * 1000);
    }
  }

  async function connectHost(address) {
    store.setState({requestedAddress: address});
    await bt.connectHost(address);
    isConnectionRequested = true;
  }

  async function disconnectHost() {
    isConnectionRequested = false;
    await bt.disconnectHost();
  }

  return {
    store,
    setMode: createAction(setMode),
    /** Reads the status again, and registers again if the registration has ended. */
    refreshStatus: createAction(resetRegistration),
    requestPermission: createAction(requestPermission),
    openAppSettings: createAction(bt.openAppSettings),
    requestEnable: createAction(bt.requestEnable),
    openSettings: createAction(bt.openSettings),
    startPairing: createAction(startPairing),
    stopPairing,
    connectHost: createAction(connectHost),
    disconnectHost: createAction(disconnectHost),
  };
}
