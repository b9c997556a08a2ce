import {KEY_CODES} from '../../engine/input/devices/keyCodes.js';
import {describeField} from '../../engine/input/field.js';

const IME_MASK_ACTION = 0xff;
const IME_ACTION_SEND = 4;

function createKeyPress(keyCode) {
  return ['down', 'up'].map(action => ({
    type: 'sendKeyEvent',
    keyCode,
    action,
    metaState: 0,
  }));
}

/** Commands for the focused field. Each resolves false if the focus has moved. */
export function createEditorCommands({getSession, applyOperations}) {
  function applyToSession(operations) {
    return applyOperations(getSession().sessionId, null, operations);
  }

  /**
   * Performs the field's send action, or else presses Enter. Multiline chat
   * fields set IME_FLAG_NO_ENTER_ACTION, so that flag is not consulted.
   */
  function sendEnter() {
    const imeOptions = getSession().editor?.imeOptions ?? 0;
    return applyToSession(
      (imeOptions & IME_MASK_ACTION) === IME_ACTION_SEND
        ? [{type: 'performEditorAction', actionId: IME_ACTION_SEND}]
        : createKeyPress(KEY_CODES.ENTER),
    );
  }

  return {
    sendEnter,
    commitText: text => applyToSession([{type: 'commitText', text}]),
    deleteBackward: () => applyToSession(createKeyPress(KEY_CODES.DEL)),
    isPasswordField: () => describeField(getSession().editor).isPassword,
  };
}
