import {describeField} from '../../engine/input/field.js';

const MESSAGE_ENTER_ACTIONS = ['send', 'newline', 'done'];

/** False for amounts, passwords, addresses, searches and the steps of a form. */
function isMessageField(editor) {
  const {kind, enterAction} = describeField(editor);
  return kind === 'text' && MESSAGE_ENTER_ACTIONS.includes(enterAction);
}

/** Sends a message on Shift+Enter, and turns auto-tap off when its grant is lost. */
export function createQuickSend({imeBridge, settings, notices, systemStatus}) {
  function isAutoTapOn() {
    return settings.store.getState().autoTapSend;
  }

  function isCurrentSession(sessionId) {
    return imeBridge.getSession()?.sessionId === sessionId;
  }

  /** Resolves true if auto-tap is on and granted. A failed check is not a revocation. */
  async function verifyAutoTap() {
    if (!isAutoTapOn()) {
      return false;
    }
    const isGranted = await imeBridge
      .isAccessibilityGranted()
      .catch(() => null);
    // Checks overlap; only the first one to finish raises the notice.
    if (isGranted === false && isAutoTapOn()) {
      settings.update({autoTapSend: false});
      notices.show('accessibilityRevoked');
    }
    return isGranted === true;
  }

  async function tapSendButton(sessionId) {
    const canTap =
      (await verifyAutoTap()) &&
      isCurrentSession(sessionId) &&
      isMessageField(imeBridge.getSession().editor);
    return canTap && imeBridge.tapSend().catch(() => false);
  }

  /**
   * Taps the send button or sends Enter, never both. Does neither once the
   * field of `sessionId` has lost focus.
   */
  async function sendMessage(sessionId) {
    const wasTapped = await tapSendButton(sessionId);
    if (!wasTapped && isCurrentSession(sessionId)) {
      await imeBridge.sendEnter();
    }
  }

  imeBridge.subscribeToAccessibilityService(systemStatus.refresh);
  systemStatus.store.subscribe(verifyAutoTap);
  imeBridge.subscribeToInputEvents(event => {
    if (event.type === 'session') {
      verifyAutoTap();
    }
  });
  // A restored backup can turn auto-tap on where it was never granted.
  settings.store.subscribe((current, previous) => {
    if (current.autoTapSend && !previous.autoTapSend) {
      verifyAutoTap();
    }
  });

  return {sendMessage};
}
