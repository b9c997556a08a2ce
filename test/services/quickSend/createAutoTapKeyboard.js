import {KEY_CODES} from '../../../engine/input/devices/keyCodes.js';
import {createTestKeyboard} from '../../support/createTestKeyboard.js';

/**
 * A test keyboard with auto-tap on, in a chat app where Enter only inserts a
 * line break. `accessibilityState` overrides the fake service's state.
 */
export async function createAutoTapKeyboard({
  fieldType = 'multiline',
  ...accessibilityState
} = {}) {
  const keyboard = await createTestKeyboard({fieldType});
  const {accessibilityModule} = keyboard.platform;
  const {store} = accessibilityModule.simulator;
  store.setState({
    isGranted: true,
    onClick: () => keyboard.getEditor().sendMessage(),
    ...accessibilityState,
  });
  await keyboard.services.settings.update({autoTapSend: true});

  /** How often the focused field received Enter, and how often any button was clicked. */
  function getSendCounts() {
    const enterPresses = keyboard
      .getEditor()
      .receivedKeys.filter(
        ({keyCode, action}) => keyCode === KEY_CODES.ENTER && action === 'down',
      );
    return {
      clickCount: store.getState().clickCount,
      enterCount: enterPresses.length,
    };
  }

  /** Runs `action` just before the next call of a native function. */
  function runBeforeCall(functionName, action) {
    const nativeFunction = accessibilityModule[functionName];
    jest
      .spyOn(accessibilityModule, functionName)
      .mockImplementationOnce(async (...parameters) => {
        await action();
        return nativeFunction(...parameters);
      });
  }

  return {
    ...keyboard,
    accessibilityModule,
    accessibilityStore: store,
    getSendCounts,
    runBeforeCall,
  };
}
