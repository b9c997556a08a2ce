import {createStore} from 'zustand/vanilla';

/**
 * Android's runtime permissions. In `simulator.store`, `promptResult` is the
 * user's answer to the next prompt: 'granted', 'denied' or 'blocked'.
 */
export function createFakePermissions() {
  const store = createStore(() => ({
    isGranted: true,
    promptResult: 'granted',
    isAppSettingsOpen: false,
  }));

  return {
    async hasPermissions() {
      return store.getState().isGranted;
    },
    async requestPermissions() {
      const {isGranted, promptResult} = store.getState();
      const result = isGranted ? 'granted' : promptResult;
      store.setState({isGranted: result === 'granted'});
      return result;
    },
    async openAppSettings() {
      store.setState({isAppSettingsOpen: true});
    },
    simulator: {store},
  };
}
