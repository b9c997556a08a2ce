import {act} from '@testing-library/react-native';
import {createKeyEvent} from '../../dev/fakes/createKeyEvent.js';
import {createFakeImeModule} from '../../dev/fakes/ime/createFakeImeModule.js';
import {createTextEditor} from '../../dev/fakes/ime/createTextEditor.js';
import {parseKeyScript} from '../../dev/replay/keyScript.js';
import {resolveProfile} from '../../engine/input/devices/profiles.js';
import {renderApp} from './renderApp.js';

/** Renders a screen that captures raw keys, on a phone that reports `model`. */
export async function renderKeyScreen(
  routePath,
  {model = 'BBB100-1', settings, phoneState} = {},
) {
  const imeModule = createFakeImeModule({buildInfo: {model}});
  const {simulator} = imeModule;
  simulator.store.setState({...phoneState});
  const {services} = await renderApp(routePath, {
    settings,
    platformOverrides: {imeModule},
    prepare: () => simulator.focusEditor(createTextEditor({isOwnApp: true})),
  });
  const getSettings = services.settings.store.getState;
  const profile = resolveProfile({settings: {}, buildInfo: services.buildInfo});
  let eventTime = 0;

  function runOnPhone(callback) {
    return act(async () => {
      callback(simulator);
      await simulator.waitUntilIdle();
      await services.inputController.waitUntilIdle();
    });
  }

  function dispatchKey(keyName, action, eventOverrides) {
    const event = createKeyEvent(keyName, profile, {action, eventTime});
    return runOnPhone(() =>
      simulator.dispatchKey({...event, ...eventOverrides}),
    );
  }

  async function pressKeys(script, eventOverrides) {
    await act(simulator.waitUntilIdle);
    for (const {intervalMs, keyNames} of parseKeyScript(script)) {
      eventTime += intervalMs;
      for (const keyName of keyNames) {
        await dispatchKey(keyName, 'down', eventOverrides);
      }
      for (const keyName of keyNames.toReversed()) {
        await dispatchKey(keyName, 'up', eventOverrides);
      }
    }
  }

  return {simulator, getSettings, pressKeys, runOnPhone};
}
