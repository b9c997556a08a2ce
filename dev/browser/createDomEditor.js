import {KEY_CODES} from '../../engine/input/devices/keyCodes.js';
import {createTextEditor} from '../fakes/ime/createTextEditor.js';

function createDomBuffer(element) {
  // React ignores an input event after an assignment to `element.value`.
  const setValue = Object.getOwnPropertyDescriptor(
    Object.getPrototypeOf(element),
    'value',
  ).set;

  return {
    getState: () => ({
      text: element.value,
      selectionStart: element.selectionStart,
      selectionEnd: element.selectionEnd,
    }),
    setState({text, selectionStart, selectionEnd}) {
      setValue.call(element, text);
      element.setSelectionRange(selectionStart, selectionEnd);
      element.dispatchEvent(new Event('input', {bubbles: true}));
    },
  };
}

/** Returns the field type that Android would report for a TextInput. */
export function inferFieldType(element) {
  if (element.enterKeyHint === 'send') {
    return 'chat';
  }
  if (element.enterKeyHint === 'search') {
    return 'search';
  }
  return element.tagName === 'TEXTAREA' ? 'multiline' : 'text';
}

/** The fake's editor over a TextInput's element. An editor action calls its onSubmitEditing. */
export function createDomEditor(element, {fieldType, isOwnApp}) {
  const editor = createTextEditor({
    fieldType,
    isOwnApp,
    buffer: createDomBuffer(element),
  });

  function submitField() {
    element.dispatchEvent(
      new KeyboardEvent('keydown', {key: 'Enter', bubbles: true}),
    );
  }

  function sendKeyEvent(keyEvent, clipboard) {
    const isSubmit =
      keyEvent.keyCode === KEY_CODES.ENTER &&
      fieldType !== 'multiline' &&
      !keyEvent.metaState;
    if (!isSubmit) {
      editor.sendKeyEvent(keyEvent, clipboard);
    } else if (keyEvent.action === 'down') {
      submitField();
    }
  }

  return {...editor, sendKeyEvent, performEditorAction: submitField};
}
