import {createAccessibilityBridge} from './accessibility.js';
import {createBluetoothBridge} from './bluetooth.js';
import {createEditorCommands} from './editorCommands.js';
import {createInputEvents} from './inputEvents.js';

/** The app's only interface to the native modules in modules/ime/. */
export function createImeBridge({
  imeModule,
  accessibilityModule,
  bluetoothModule,
  permissions,
}) {
  const {subscribeToInputEvents, getSession} = createInputEvents(imeModule);

  /**
   * Replies to the key `sequenceNumber`, which is null for touch input.
   * Resolves false, with nothing applied, if the session or the key is stale.
   */
  function applyOperations(sessionId, sequenceNumber, operations) {
    return imeModule.applyOperations(sessionId, sequenceNumber, operations);
  }

  function subscribeToExternalKeyboards(listener) {
    const subscription = imeModule.addListener(
      'onExternalKeyboardsChange',
      ({keyboards}) => listener(keyboards),
    );
    return () => subscription.remove();
  }

  /**
   * Delivers each clip once, oldest first, starting with those copied before
   * this call. A clip is `{text, editor}`, with the editor that had focus.
   */
  function subscribeToClips(listener) {
    async function deliverPendingClips() {
      for (const clip of await imeModule.takePendingClips()) {
        listener(clip);
      }
    }
    const subscription = imeModule.addListener(
      'onClipsPending',
      deliverPendingClips,
    );
    deliverPendingClips();
    return () => subscription.remove();
  }

  return {
    subscribeToInputEvents,
    subscribeToExternalKeyboards,
    subscribeToClips,
    getSession,
    applyOperations,
    attachEngine: () => imeModule.attachEngine(),
    setBoundKeyCodes: keyCodes => imeModule.setBoundKeyCodes(keyCodes),
    getImeStatus: () => imeModule.getImeStatus(),
    getBuildInfo: () => imeModule.getBuildInfo(),
    getExternalKeyboards: () => imeModule.getExternalKeyboards(),
    openInputMethodSettings: () => imeModule.openInputMethodSettings(),
    showInputMethodPicker: () => imeModule.showInputMethodPicker(),
    switchToNextInputMethod: () => imeModule.switchToNextInputMethod(),
    hideKeyboard: () => imeModule.hideKeyboard(),
    setWindowColor: hexColor => imeModule.setWindowColor(hexColor),
    performKeyHaptic: () => imeModule.performKeyHaptic(),
    openApp: routePath => imeModule.openApp(routePath),
    ...createEditorCommands({getSession, applyOperations}),
    ...createAccessibilityBridge({
      accessibilityModule,
      getSessionId: () => getSession().sessionId,
    }),
    bt: createBluetoothBridge({bluetoothModule, permissions}),
  };
}
