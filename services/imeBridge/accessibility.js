import {findSendButton} from '../quickSend/findSendButton.js';

// Native code does the waiting, because JavaScript timers stop while the
// keyboard is hidden. The worst case (the search, one more snapshot and the
// click) is under 1.5 s, so keys typed meanwhile meet their 2 s reply timeout.
const POLL_INTERVAL_MS = 80;
const SEARCH_TIMEOUT_MS = 600;
const CALL_TIMEOUT_MS = 400;

/** The part of ImeBridge that uses the accessibility service. */
export function createAccessibilityBridge({accessibilityModule, getSessionId}) {
  /** Polls, since a send button often appears only after the text does. */
  async function waitForSendButton(sessionId) {
    let elapsedMs = 0;
    let delayMs = 0;
    while (elapsedMs + delayMs <= SEARCH_TIMEOUT_MS) {
      const snapshot = await accessibilityModule.getWindowSnapshot(
        sessionId,
        delayMs,
        CALL_TIMEOUT_MS,
      );
      if (!snapshot || getSessionId() !== sessionId) {
        return null;
      }
      const nodeIndex = findSendButton(snapshot.nodes);
      if (nodeIndex !== null) {
        return {snapshotId: snapshot.snapshotId, nodeIndex};
      }
      elapsedMs += delayMs + snapshot.durationMs;
      delayMs = POLL_INTERVAL_MS;
    }
    return null;
  }

  async function clickSendButton(sessionId) {
    const button = await waitForSendButton(sessionId);
    if (!button) {
      return false;
    }
    return accessibilityModule.clickNode(
      sessionId,
      button.snapshotId,
      button.nodeIndex,
      CALL_TIMEOUT_MS,
    );
  }

  /**
   * Clicks the current field's send button, at most once. After a result of
   * false or a rejection, no click is pending.
   */
  async function tapSend() {
    try {
      return await clickSendButton(getSessionId());
    } finally {
      // A failure here must not make a completed click look like a failed one.
      accessibilityModule.discardSnapshot().catch(() => {});
    }
  }

  /** Calls `listener` when Android binds or unbinds the service. */
  function subscribeToAccessibilityService(listener) {
    const subscription = accessibilityModule.addListener(
      'onConnectionChange',
      listener,
    );
    return () => subscription.remove();
  }

  return {
    isAccessibilityGranted: () => accessibilityModule.isGranted(),
    openAccessibilitySettings: () => accessibilityModule.openSettings(),
    openAppInfo: () => accessibilityModule.openAppInfo(),
    subscribeToAccessibilityService,
    tapSend,
  };
}
