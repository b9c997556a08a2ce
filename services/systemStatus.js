import {createStore} from 'zustand/vanilla';

/** The switches that the user sets for this app in Android's settings. */
export function createSystemStatus({imeBridge}) {
  const store = createStore(() => ({
    isImeEnabled: false,
    isImeSelected: false,
    isAccessibilityGranted: false,
  }));

  async function refresh() {
    const [imeStatus, isAccessibilityGranted] = await Promise.all([
      imeBridge.getImeStatus(),
      imeBridge.isAccessibilityGranted(),
    ]);
    store.setState({
      isImeEnabled: imeStatus.isEnabled,
      isImeSelected: imeStatus.isSelected,
      isAccessibilityGranted,
    });
  }

  return {store, refresh};
}
