import {createStore} from 'zustand/vanilla';
import {describeReport} from './bluetooth/describeReport.js';

const HID_DEVICE_API_LEVEL = 28;

export const SAMPLE_HOSTS = [
  {address: '00:00:5E:00:53:01', name: 'Living Room TV', deviceClass: 0x43c},
  {address: '00:00:5E:00:53:02', name: '小柚的筆電', deviceClass: 0x10c},
];

const DISCONNECTED = {connection: 'disconnected', hostAddress: null};

const INITIAL_STATE = {
  apiLevel: 35,
  hasHidProfile: true,
  isEnabled: true,
  /** Another app holds the only HID device registration. */
  isRegistrationBlocked: false,
  isRegistered: false,
  /** The user's answer to the system's enable and discoverability prompts. */
  acceptsPrompts: true,
  isDiscoverable: false,
  isSettingsOpen: false,
  pairedHosts: [],
  /** What `connectHost` leads to: 'connected', 'connecting' or 'disconnected'. */
  connectionResult: 'connected',
  ...DISCONNECTED,
  /** The keys that the host received, as `describeReport` writes them. */
  receivedText: '',
  isKeyPressed: false,
};

function toNativeState(state) {
  const isRegistered = state.isRegistered && state.isEnabled;
  return {
    apiLevel: state.apiLevel,
    isSupported: state.apiLevel >= HID_DEVICE_API_LEVEL,
    isEnabled: state.isEnabled,
    isProfileConnected: state.hasHidProfile && state.isEnabled,
    isRegistered,
    phoneName: 'Titan 2',
    devices: state.pairedHosts.map(host => ({
      ...host,
      connection:
        isRegistered && host.address === state.hostAddress
          ? state.connection
          : 'disconnected',
    })),
  };
}

function canRegister({hasHidProfile, isEnabled, isRegistrationBlocked}) {
  return hasHidProfile && isEnabled && !isRegistrationBlocked;
}

/** The native Bluetooth module, and a host at the other end. */
export function createFakeBluetoothModule() {
  const store = createStore(() => INITIAL_STATE);

  // As on Android, a connection needs the registration, which needs the adapter.
  store.subscribe(state => {
    if (state.isRegistered && !canRegister(state)) {
      store.setState({isRegistered: false});
    }
  });
  store.subscribe((current, previous) => {
    if (previous.isRegistered && !current.isRegistered) {
      store.setState({...DISCONNECTED, isKeyPressed: false});
    }
  });

  async function sendReport(report) {
    const {connection, receivedText} = store.getState();
    if (connection !== 'connected') {
      return false;
    }
    const keyText = describeReport(report);
    store.setState({
      receivedText: receivedText + keyText,
      isKeyPressed: keyText !== '',
    });
    return true;
  }

  async function requestEnable() {
    store.setState(({isEnabled, acceptsPrompts}) => ({
      isEnabled: isEnabled || acceptsPrompts,
    }));
  }

  async function requestDiscoverable() {
    const {acceptsPrompts} = store.getState();
    store.setState({isDiscoverable: acceptsPrompts});
    return acceptsPrompts;
  }

  async function connectHost(hostAddress) {
    store.setState(({connectionResult}) => ({
      hostAddress,
      connection: connectionResult,
    }));
  }

  function addListener(eventName, listener) {
    const remove = store.subscribe((current, previous) => {
      const hasChanged =
        JSON.stringify(toNativeState(current)) !==
        JSON.stringify(toNativeState(previous));
      if (eventName === 'btState' && hasChanged) {
        listener();
      }
    });
    return {remove};
  }

  /** The host's side: pairs with the phone if it has not yet, and connects. */
  function connectFromHost(host = SAMPLE_HOSTS[0]) {
    store.setState(({pairedHosts}) => ({
      pairedHosts: pairedHosts.includes(host)
        ? pairedHosts
        : [...pairedHosts, host],
      hostAddress: host.address,
      connection: 'connected',
      isDiscoverable: false,
    }));
  }

  return {
    getState: async () => toNativeState(store.getState()),
    registerKeyboard: async () =>
      store.setState(state => ({isRegistered: canRegister(state)})),
    unregisterKeyboard: async () => store.setState({isRegistered: false}),
    requestEnable,
    requestDiscoverable,
    openSettings: async () => store.setState({isSettingsOpen: true}),
    connectHost,
    disconnectHost: async () =>
      store.setState({...DISCONNECTED, isKeyPressed: false}),
    sendReport,
    addListener,
    simulator: {store, connectFromHost},
  };
}
