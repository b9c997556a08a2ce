import {router} from 'expo-router';
import {createStore} from 'zustand/vanilla';
import {getProfile} from '../../engine/input/devices/profiles.js';
import {createStartup} from '../../services/startup.js';
import {connectFields} from '../browser/connectFields.js';
import {connectLaptopKeyboard} from '../browser/connectLaptopKeyboard.js';
import {createBrowserPlatform} from '../browser/createBrowserPlatform.js';
import {dispatchBackPress, installShims} from '../browser/shims.js';
import {
  DEFAULT_PHONE_STATE,
  parseScreenSize,
  PHONE_STATE_KEY,
} from './phoneState.js';

// In a narrower window the phone fills the window, without the side panel.
const MIN_FRAMED_WIDTH = 900;

/** Builds the simulated phone around the fake platform, and starts the app's services. */
export async function createPhone() {
  const initialState = {
    ...DEFAULT_PHONE_STATE,
    ...JSON.parse(localStorage.getItem(PHONE_STATE_KEY)),
  };
  const store = createStore(() => initialState);
  const profile = getProfile(initialState.profileId);
  const platform = await createBrowserPlatform({
    buildInfo: {model: profile.matchModels[0] ?? 'Simulated phone'},
  });
  const startup = createStartup(platform);
  const {simulator} = platform.imeModule;
  const accessibilityStore = platform.accessibilityModule.simulator.store;
  const isFramed = window.innerWidth >= MIN_FRAMED_WIDTH;

  function saveState() {
    const {hasHardwareKeyboard, isEnabled, isSelected} =
      simulator.store.getState();
    localStorage.setItem(
      PHONE_STATE_KEY,
      JSON.stringify({
        ...store.getState(),
        hasHardwareKeyboard,
        isImeEnabled: isEnabled,
        isImeSelected: isSelected,
        isAccessibilityGranted: accessibilityStore.getState().isGranted,
      }),
    );
  }

  function switchApp(foregroundApp) {
    document.activeElement.blur();
    store.setState({foregroundApp});
  }

  function openRoute(routePath) {
    switchApp('bopomelo');
    router.navigate(routePath);
  }

  function pressBack() {
    if (simulator.store.getState().isWindowShown) {
      simulator.store.setState({isWindowShown: false});
    } else if (!dispatchBackPress() && router.canGoBack()) {
      router.back();
    }
  }

  simulator.store.setState({
    hasHardwareKeyboard: initialState.hasHardwareKeyboard,
    isEnabled: initialState.isImeEnabled,
    isSelected: initialState.isImeSelected,
  });
  accessibilityStore.setState({
    isGranted: initialState.isAccessibilityGranted,
    onClick: () =>
      document.activeElement
        .closest('#sampleChat, #bopomelo')
        .querySelector('[data-testid="sendButton"]')
        ?.click(),
  });
  [store, simulator.store, accessibilityStore].forEach(source =>
    source.subscribe(saveState),
  );
  simulator.subscribeToRequests(request => {
    if (request.type === 'openApp') {
      openRoute(request.routePath);
    }
  });

  installShims({
    imeStore: simulator.store,
    getDisplay: () => ({
      fontScale: initialState.fontScale,
      ...(isFramed && parseScreenSize(store.getState().screenSize)),
    }),
  });
  connectFields({simulator, phoneStore: store});
  connectLaptopKeyboard({simulator, profile});
  startup.start();

  return {
    store,
    platform,
    startup,
    profile,
    isFramed,
    switchApp,
    openRoute,
    pressBack,
  };
}
