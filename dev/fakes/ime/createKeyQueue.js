import {KEY_CODES, META_FLAGS} from '../../../engine/input/devices/keyCodes.js';

/** The most common of the keys for which Android's `KeyEvent.isSystem` is true. */
const SYSTEM_KEY_CODES = [
  KEY_CODES.HOME,
  KEY_CODES.BACK,
  KEY_CODES.MENU,
  KEY_CODES.VOLUME_UP,
  KEY_CODES.VOLUME_DOWN,
];

const ENTER_KEY_CODES = [KEY_CODES.ENTER, KEY_CODES.NUMPAD_ENTER];

const SHORTCUT_MODIFIERS = [
  {
    flag: META_FLAGS.CTRL_ON,
    keyCodes: [KEY_CODES.CTRL_LEFT, KEY_CODES.CTRL_RIGHT],
  },
  {
    flag: META_FLAGS.META_ON,
    keyCodes: [KEY_CODES.META_LEFT, KEY_CODES.META_RIGHT],
  },
];

/** The rules of the native module's KeyQueue.kt, without its timer. */
export function createKeyQueue({emitKey, forwardKey}) {
  const capturedKeyCodes = new Set();
  let boundKeyCodes = new Set();
  let pendingKeys = [];
  let engineState = 'STARTING';
  let sessionId = 1;
  let nextSequenceNumber = 1;
  let hasEditor = false;

  function isHostShortcut(metaState) {
    return SHORTCUT_MODIFIERS.some(
      ({flag, keyCodes}) =>
        metaState & flag && !keyCodes.some(code => boundKeyCodes.has(code)),
    );
  }

  function shouldCapture({keyCode, metaState}) {
    if (!hasEditor || engineState === 'BYPASS') {
      return false;
    }
    if (boundKeyCodes.has(keyCode)) {
      return true;
    }
    if (SYSTEM_KEY_CODES.includes(keyCode)) {
      return false;
    }
    return !isHostShortcut(metaState) || pendingKeys.length > 0;
  }

  function enqueueKey(keyEvent) {
    const sequenceNumber = nextSequenceNumber++;
    const key = {...keyEvent, type: 'key', sessionId, sequenceNumber};
    pendingKeys.push(key);
    if (engineState === 'READY') {
      emitKey(key);
    }
  }

  function captureKeyDown(keyEvent) {
    if (!shouldCapture(keyEvent)) {
      capturedKeyCodes.delete(keyEvent.keyCode);
      return false;
    }
    capturedKeyCodes.add(keyEvent.keyCode);
    enqueueKey(keyEvent);
    return true;
  }

  function captureKeyUp(keyEvent) {
    const isCaptured = capturedKeyCodes.delete(keyEvent.keyCode);
    if (isCaptured && engineState !== 'BYPASS') {
      enqueueKey(keyEvent);
    }
    return isCaptured;
  }

  function startSession(isEditorFocused) {
    sessionId += 1;
    hasEditor = isEditorFocused;
    pendingKeys = [];
  }

  function attachEngine(emitSession) {
    engineState = 'READY';
    emitSession();
    pendingKeys.forEach(key => emitKey(key));
  }

  /** If the reply is valid, calls `applyReply` with its key (null for touch input). */
  function acceptReply(replySessionId, sequenceNumber, applyReply) {
    const isTouchInput = sequenceNumber === null;
    const isValid =
      replySessionId === sessionId &&
      (isTouchInput || sequenceNumber === pendingKeys[0]?.sequenceNumber);
    if (isValid) {
      applyReply(isTouchInput ? null : pendingKeys.shift());
    }
    return isValid;
  }

  function enterBypass() {
    pendingKeys
      .filter(({keyCode}) => !ENTER_KEY_CODES.includes(keyCode))
      .forEach(key => forwardKey(key));
    engineState = 'BYPASS';
    startSession(hasEditor);
  }

  return {
    captureKeyDown,
    captureKeyUp,
    startSession,
    attachEngine,
    acceptReply,
    enterBypass,
    setBoundKeyCodes(keyCodes) {
      boundKeyCodes = new Set(keyCodes);
    },
    getSessionId: () => sessionId,
    getEngineState: () => engineState,
    isAwaitingReply: () => engineState === 'READY' && pendingKeys.length > 0,
  };
}
