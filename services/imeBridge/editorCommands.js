import {createKeyPress} from '../../engine/input/commands/host.js';
import {KEY_CODES} from '../../engine/input/devices/keyCodes.js';
import {describeField, IME_MASK_ACTION} from '../../engine/input/field.js';

const IME_ACTION_SEND = 4;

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
