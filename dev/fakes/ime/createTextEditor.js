import {createStore} from 'zustand/vanilla';
import {KEY_CODES, META_FLAGS} from '../../../engine/input/devices/keyCodes.js';
import {describeField} from '../../../engine/input/field.js';
import {EDITOR_ACTIONS, FIELD_TYPES} from './fieldTypes.js';
import {
  findLineEnd,
  findLineStart,
  findNextGrapheme,
  findOffsetAbove,
  findOffsetBelow,
  findPreviousGrapheme,
  getSelectedText,
  replaceSelection,
  selectRange,
} from './textEditing.js';

const CURSOR_MOVEMENTS = {
  [KEY_CODES.DPAD_LEFT]: findPreviousGrapheme,
  [KEY_CODES.DPAD_RIGHT]: findNextGrapheme,
  [KEY_CODES.DPAD_UP]: findOffsetAbove,
  [KEY_CODES.DPAD_DOWN]: findOffsetBelow,
  [KEY_CODES.MOVE_HOME]: findLineStart,
  [KEY_CODES.MOVE_END]: findLineEnd,
};

const DELETIONS = {
  [KEY_CODES.DEL]: findPreviousGrapheme,
  [KEY_CODES.FORWARD_DEL]: findNextGrapheme,
};

const CTRL_SHORTCUTS = {a: 'selectAll', c: 'copy', v: 'paste', x: 'cut'};

const PRINTABLE_PATTERN = /^\P{C}$/u;

function createMemoryBuffer() {
  return createStore(() => ({text: '', selectionStart: 0, selectionEnd: 0}));
}

function getKeyCharacter(keyEvent) {
  if (keyEvent.metaState & META_FLAGS.ALT_ON) {
    return keyEvent.altCharacter;
  }
  if (keyEvent.keyCode === KEY_CODES.SPACE) {
    return ' ';
  }
  return keyEvent.metaState & META_FLAGS.SHIFT_ON
    ? keyEvent.shiftCharacter
    : keyEvent.baseCharacter;
}

/**
 * A host app's text field, which behaves as Android's EditText does. `buffer`
 * holds its text and selection; `info` overrides the values of `fieldType`.
 */
export function createTextEditor({
  fieldType = 'text',
  isOwnApp = false,
  info: infoOverrides,
  buffer = createMemoryBuffer(),
  onSend,
} = {}) {
  if (!Object.hasOwn(FIELD_TYPES, fieldType)) {
    throw new Error(`Unknown fieldType: ${fieldType}`);
  }
  const info = {...FIELD_TYPES[fieldType], isOwnApp, ...infoOverrides};
  const field = describeField(info);
  const receivedKeys = [];
  const performedActionIds = [];
  const sentMessages = [];
  let isCursorAtSelectionStart = false;

  function commitText(text) {
    buffer.setState(replaceSelection(buffer.getState(), text));
  }

  function deleteRange(startOffset, endOffset) {
    const state = selectRange(buffer.getState(), startOffset, endOffset);
    buffer.setState(replaceSelection(state, ''));
  }

  /** The host's send button. As in a chat app, an empty field sends nothing. */
  function sendMessage() {
    const {text} = buffer.getState();
    if (text !== '') {
      sentMessages.push(text);
      deleteRange(0, text.length);
      onSend?.(text);
    }
  }

  function performEditorAction(actionId) {
    performedActionIds.push(actionId);
    if (actionId === EDITOR_ACTIONS.SEND) {
      sendMessage();
    }
  }

  function performContextMenuAction(action, clipboard) {
    const state = buffer.getState();
    const selectedText = getSelectedText(state);
    if (action === 'selectAll') {
      isCursorAtSelectionStart = false;
      buffer.setState(selectRange(state, 0, state.text.length));
    } else if (action === 'paste') {
      commitText(clipboard.getText());
    } else if (selectedText !== '' && !field.isPassword) {
      clipboard.setText(selectedText);
      if (action === 'cut') {
        commitText('');
      }
    }
  }

  function deleteText({keyCode, metaState}) {
    const {text, selectionStart: start, selectionEnd: end} = buffer.getState();
    if (start !== end) {
      deleteRange(start, end);
    } else if (metaState & META_FLAGS.ALT_ON) {
      deleteRange(findLineStart(text, start), findLineEnd(text, start));
    } else {
      deleteRange(start, DELETIONS[keyCode](text, start));
    }
  }

  function moveCursor({keyCode, metaState}) {
    const state = buffer.getState();
    const {text, selectionStart: start, selectionEnd: end} = state;
    const [anchor, cursor] = isCursorAtSelectionStart
      ? [end, start]
      : [start, end];
    let offset = CURSOR_MOVEMENTS[keyCode](text, cursor);
    if (metaState & META_FLAGS.SHIFT_ON) {
      isCursorAtSelectionStart = offset < anchor;
      buffer.setState(selectRange(state, anchor, offset));
      return;
    }
    if (start !== end && keyCode === KEY_CODES.DPAD_LEFT) {
      offset = start;
    } else if (start !== end && keyCode === KEY_CODES.DPAD_RIGHT) {
      offset = end;
    }
    buffer.setState(selectRange(state, offset, offset));
  }

  function pressEnter({metaState}) {
    const hasShift = Boolean(metaState & META_FLAGS.SHIFT_ON);
    if (field.isMultiline && (hasShift || field.actionId === null)) {
      commitText('\n');
    } else if (field.actionId !== null) {
      performEditorAction(field.actionId);
    }
  }

  function handleKeyDown(keyEvent, clipboard) {
    const {keyCode, metaState, baseCharacter} = keyEvent;
    if (keyCode in CURSOR_MOVEMENTS) {
      moveCursor(keyEvent);
    } else if (keyCode in DELETIONS) {
      deleteText(keyEvent);
    } else if ([KEY_CODES.ENTER, KEY_CODES.NUMPAD_ENTER].includes(keyCode)) {
      pressEnter(keyEvent);
    } else if (metaState & (META_FLAGS.CTRL_ON | META_FLAGS.META_ON)) {
      if (metaState & META_FLAGS.CTRL_ON && baseCharacter in CTRL_SHORTCUTS) {
        performContextMenuAction(CTRL_SHORTCUTS[baseCharacter], clipboard);
      }
    } else if (PRINTABLE_PATTERN.test(getKeyCharacter(keyEvent) ?? '')) {
      commitText(getKeyCharacter(keyEvent));
    }
  }

  function sendKeyEvent(keyEvent, clipboard) {
    const {keyCode, action, metaState} = keyEvent;
    receivedKeys.push({keyCode, action, metaState});
    if (action === 'down') {
      handleKeyDown(keyEvent, clipboard);
    }
  }

  function getSelection() {
    const {selectionStart, selectionEnd} = buffer.getState();
    return {start: selectionStart, end: selectionEnd};
  }

  return {
    info,
    commitText,
    sendKeyEvent,
    performEditorAction,
    performContextMenuAction,
    sendMessage,
    getSelection,
    getText: () => buffer.getState().text,
    receivedKeys,
    performedActionIds,
    sentMessages,
  };
}
