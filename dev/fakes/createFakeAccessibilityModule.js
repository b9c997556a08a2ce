import {createStore} from 'zustand/vanilla';
import {HOST_SCREENS} from './accessibility/hostScreens.js';

/**
 * The native accessibility module. Its delays are counted, not waited for.
 *
 * In `simulator.store`, `hostScreenId` is a key of HOST_SCREENS, `failure` is
 * 'none', 'exception' or 'timeout', and `onClick(node)` is the host's reaction
 * to a click.
 */
export function createFakeAccessibilityModule() {
  const store = createStore(() => ({
    isGranted: false,
    isConnected: true,
    hostScreenId: 'sendButton',
    failure: 'none',
    snapshotDurationMs: 5,
    onClick: null,
    clickCount: 0,
    elapsedMs: 0,
    isSettingsOpen: false,
    isAppInfoOpen: false,
  }));
  let latestSnapshot = null;
  let snapshotCount = 0;

  function isServiceBound({isGranted, isConnected}) {
    return isGranted && isConnected;
  }

  async function getWindowSnapshot(sessionId, delayMs, timeoutMs) {
    const state = store.getState();
    if (state.failure === 'exception') {
      throw new Error(`Simulated snapshot failure in session ${sessionId}`);
    }
    const hasTimedOut = state.failure === 'timeout';
    const durationMs = hasTimedOut ? timeoutMs : state.snapshotDurationMs;
    // Only the first snapshot of a search has no delay.
    const startMs = delayMs === 0 ? 0 : state.elapsedMs + delayMs;
    store.setState({elapsedMs: startMs + durationMs});
    if (hasTimedOut || !isServiceBound(state)) {
      return null;
    }
    latestSnapshot = {
      snapshotId: ++snapshotCount,
      nodes: HOST_SCREENS[state.hostScreenId](startMs),
      durationMs,
    };
    return latestSnapshot;
  }

  async function clickNode(sessionId, snapshotId, nodeIndex) {
    const state = store.getState();
    const snapshot = latestSnapshot;
    latestSnapshot = null;
    if (!isServiceBound(state) || snapshot?.snapshotId !== snapshotId) {
      return false;
    }
    store.setState({clickCount: state.clickCount + 1});
    state.onClick?.(snapshot.nodes[nodeIndex]);
    return true;
  }

  async function discardSnapshot() {
    latestSnapshot = null;
  }

  function addListener(eventName, listener) {
    const remove = store.subscribe((current, previous) => {
      const hasChanged = isServiceBound(current) !== isServiceBound(previous);
      if (eventName === 'onConnectionChange' && hasChanged) {
        listener();
      }
    });
    return {remove};
  }

  return {
    isGranted: async () => store.getState().isGranted,
    openSettings: async () => store.setState({isSettingsOpen: true}),
    openAppInfo: async () => store.setState({isAppInfoOpen: true}),
    getWindowSnapshot,
    clickNode,
    discardSnapshot,
    addListener,
    simulator: {store},
  };
}
