import {createStore} from 'zustand/vanilla';
import {
  MAX_CLIP_LENGTH,
  MAX_HISTORY_COUNT,
} from '../../../services/clipboard/limits.js';
import {createInputMethodService} from './createInputMethodService.js';
import {createTransport} from './createTransport.js';

const DEFAULT_BUILD_INFO = {
  model: 'Simulated phone',
  device: 'simulator',
  brand: 'generic',
  manufacturer: 'generic',
  board: 'simulator',
  display: 'simulator',
  apiLevel: 36,
};

/**
 * Stands in for the native module BopomeloIme. Its `simulator` plays the parts
 * of Android, the host app and the user.
 */
export function createFakeImeModule({buildInfo} = {}) {
  const store = createStore(() => ({
    isEnabled: true,
    isSelected: true,
    hasHardwareKeyboard: true,
    isDeviceLocked: false,
    isWindowShown: false,
    windowColor: null,
    hapticCount: 0,
    externalKeyboards: [],
  }));
  const {addListener, emitEvent, defineFunction, waitUntilIdle} =
    createTransport();
  const requestListeners = new Set();
  let clipboardText = '';
  let pendingClips = [];
  let delayReply = null;

  const service = createInputMethodService({
    store,
    clipboard: {getText: () => clipboardText, setText: copyText},
    emitInputEvent: event => emitEvent('onInputEvent', event),
  });

  function copyText(text, {isSensitive = false} = {}) {
    clipboardText = text;
    const isRecordable = !isSensitive && text.length <= MAX_CLIP_LENGTH;
    if (isRecordable && store.getState().isSelected) {
      const clip = {text, editor: service.controls.getEditor()?.info ?? null};
      pendingClips = [...pendingClips, clip].slice(-MAX_HISTORY_COUNT);
      emitEvent('onClipsPending', {});
    }
  }

  async function applyOperations(sessionId, sequenceNumber, operations) {
    await delayReply?.();
    return service.applyOperations(sessionId, sequenceNumber, operations);
  }

  /** Makes each reply wait for the promise that `delay` returns. Null removes the delay. */
  function setReplyDelay(delay) {
    delayReply = delay;
  }

  /** Holds every reply until the returned function is called. */
  function pauseReplies() {
    let resumeReplies;
    const resumed = new Promise(resolve => {
      resumeReplies = resolve;
    });
    setReplyDelay(() => resumed);
    return resumeReplies;
  }

  function sendRequest(request) {
    requestListeners.forEach(listener => listener(request));
  }

  /** Reports the calls that would open one of Android's screens or the app. */
  function subscribeToRequests(listener) {
    requestListeners.add(listener);
    return () => void requestListeners.delete(listener);
  }

  store.subscribe(({externalKeyboards}, previousState) => {
    if (externalKeyboards !== previousState.externalKeyboards) {
      emitEvent('onExternalKeyboardsChange', {keyboards: externalKeyboards});
    }
  });

  return {
    addListener,
    attachEngine: defineFunction(service.attachEngine),
    applyOperations: defineFunction(applyOperations),
    setBoundKeyCodes: defineFunction(service.setBoundKeyCodes),
    takePendingClips: defineFunction(() => pendingClips.splice(0)),
    getImeStatus: defineFunction(() => {
      const {isEnabled, isSelected} = store.getState();
      return {isEnabled, isSelected: isEnabled && isSelected};
    }),
    getBuildInfo: defineFunction(() => ({...DEFAULT_BUILD_INFO, ...buildInfo})),
    getExternalKeyboards: defineFunction(
      () => store.getState().externalKeyboards,
    ),
    openInputMethodSettings: defineFunction(() =>
      sendRequest({type: 'openInputMethodSettings'}),
    ),
    showInputMethodPicker: defineFunction(() =>
      sendRequest({type: 'showInputMethodPicker'}),
    ),
    openApp: defineFunction(routePath =>
      sendRequest({type: 'openApp', routePath}),
    ),
    switchToNextInputMethod: defineFunction(() =>
      store.setState({isSelected: false}),
    ),
    hideKeyboard: defineFunction(() => store.setState({isWindowShown: false})),
    setWindowColor: defineFunction(windowColor =>
      store.setState({windowColor}),
    ),
    performKeyHaptic: defineFunction(() =>
      store.setState(({hapticCount}) => ({hapticCount: hapticCount + 1})),
    ),
    simulator: {
      ...service.controls,
      store,
      copyText,
      setReplyDelay,
      pauseReplies,
      subscribeToRequests,
      getClipboardText: () => clipboardText,
      waitUntilIdle: () => waitUntilIdle(service.isAwaitingReply),
    },
  };
}
