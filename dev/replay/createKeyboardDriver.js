import {resolveProfile} from '../../engine/input/devices/profiles.js';
import {createServices} from '../../services/createServices.js';
import {getPhoneticText} from '../../services/input/inputView.js';
import {createKeyEvent, getMetaState} from '../fakes/createKeyEvent.js';
import {createNodePlatform} from '../fakes/createNodePlatform.js';
import {createTextEditor} from '../fakes/ime/createTextEditor.js';
import {parseKeyScript} from './keyScript.js';

/**
 * Starts the real services on the fake platform, with empty user data and a
 * focused field, and presses hardware keys on a virtual clock.
 */
export async function createKeyboardDriver({
  settings = {},
  fieldType,
  platformOverrides,
} = {}) {
  const platform = await createNodePlatform(platformOverrides);
  const services = await createServices(platform);
  const {simulator} = platform.imeModule;
  const {inputController, buildInfo} = services;
  /** The keys that are down -> their metaState bits. */
  const heldKeys = new Map();
  let eventTime = 0;

  /** Returns the new time. */
  function advanceClock(durationMs) {
    eventTime += durationMs;
    return eventTime;
  }

  /** Emits one key event and does not wait for the reply. Returns whether it was captured. */
  function dispatchKey(keyName, action, eventOverrides) {
    const profile = resolveProfile({
      settings: services.settings.store.getState(),
      buildInfo,
    });
    if (action === 'down') {
      heldKeys.set(keyName, getMetaState(keyName, profile));
    } else {
      heldKeys.delete(keyName);
    }
    const metaState = [...heldKeys.values()].reduce(
      (all, bits) => all | bits,
      0,
    );
    return simulator.dispatchKey({
      ...createKeyEvent(keyName, profile, {action, eventTime, metaState}),
      ...eventOverrides,
    });
  }

  /** Emits the events of one press from `parseKeyScript`, without waiting. */
  function dispatchPress({intervalMs, keyNames}) {
    advanceClock(intervalMs);
    keyNames.forEach(keyName => dispatchKey(keyName, 'down'));
    keyNames.toReversed().forEach(keyName => dispatchKey(keyName, 'up'));
  }

  /** The second round covers what a touch or a send makes the host report. */
  async function waitUntilIdle() {
    await simulator.waitUntilIdle();
    await inputController.waitUntilIdle();
    await simulator.waitUntilIdle();
    await inputController.waitUntilIdle();
  }

  async function pressKeys(script) {
    for (const press of parseKeyScript(script)) {
      dispatchPress(press);
      await waitUntilIdle();
    }
  }

  /** Moves the focus to a new field, which it returns. Takes the options of createTextEditor. */
  function focusField(options) {
    const editor = createTextEditor(options);
    simulator.focusEditor(editor);
    return editor;
  }

  const getView = inputController.store.getState;

  await services.settings.update(settings);
  focusField({fieldType});
  await waitUntilIdle();

  return {
    services,
    platform,
    advanceClock,
    dispatchKey,
    dispatchPress,
    pressKeys,
    focusField,
    waitUntilIdle,
    getView,
    getEditor: simulator.getEditor,
    getSymbols: () => getView().symbols,
    getPhoneticText: () => getPhoneticText(getView()),
    getCandidates: () => getView().candidates.map(({text}) => text),
    getHostText: () => simulator.getEditor().getText(),
    getSentMessages: () => simulator.getEditor().sentMessages,
    /** Frees the user database, which sql.js keeps outside the garbage collector. */
    closeDatabase: () => services.userDatabase.closeSync(),
  };
}
