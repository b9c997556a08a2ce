import {createFakeAccessibilityModule} from '../../dev/fakes/createFakeAccessibilityModule.js';
import {createFakeBluetoothModule} from '../../dev/fakes/createFakeBluetoothModule.js';
import {createFakePermissions} from '../../dev/fakes/createFakePermissions.js';
import {createKeyEvent} from '../../dev/fakes/createKeyEvent.js';
import {createFakeImeModule} from '../../dev/fakes/ime/createFakeImeModule.js';
import {createTextEditor} from '../../dev/fakes/ime/createTextEditor.js';
import {getProfile} from '../../engine/input/devices/profiles.js';
import {createImeBridge} from '../../services/imeBridge/imeBridge.js';

/** The real bridge on the fake native modules, with a focused field. The test acts as the engine. */
export async function createTestBridge({
  isAttached = true,
  ...editorOptions
} = {}) {
  const imeModule = createFakeImeModule();
  const {simulator} = imeModule;
  const imeBridge = createImeBridge({
    imeModule,
    accessibilityModule: createFakeAccessibilityModule(),
    bluetoothModule: createFakeBluetoothModule(),
    permissions: createFakePermissions(),
  });
  const editor = createTextEditor(editorOptions);
  const events = [];

  imeBridge.subscribeToInputEvents(event => events.push(event));
  simulator.focusEditor(editor);
  if (isAttached) {
    await imeBridge.attachEngine();
  }

  /** Resolves the events of `type` that native code has emitted so far. */
  async function getEvents(type) {
    // Events arrive before the result of a later call.
    await imeBridge.getImeStatus();
    return events.filter(event => event.type === type);
  }

  function dispatchKey(keyName, options) {
    return simulator.dispatchKey(
      createKeyEvent(keyName, getProfile('generic'), options),
    );
  }

  function forwardKey({sessionId, sequenceNumber}) {
    return imeBridge.applyOperations(sessionId, sequenceNumber, [
      {type: 'forwardKeyEvent'},
    ]);
  }

  return {
    imeModule,
    simulator,
    imeBridge,
    editor,
    getEvents,
    dispatchKey,
    forwardKey,
  };
}
