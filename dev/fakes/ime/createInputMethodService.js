import {createKeyQueue} from './createKeyQueue.js';

/** Stands in for Android and KeyboardService.kt: routes keys and applies replies. */
export function createInputMethodService({store, clipboard, emitInputEvent}) {
  const keyQueue = createKeyQueue({emitKey: emitInputEvent, forwardKey});
  let focusedEditor = null;
  let reportedSelection = null;

  /** Android connects an editor only to the selected input method. */
  function getConnectedEditor() {
    const {isEnabled, isSelected} = store.getState();
    return isEnabled && isSelected ? focusedEditor : null;
  }

  function emitIfReady(event) {
    if (keyQueue.getEngineState() === 'READY') {
      emitInputEvent(event);
    }
  }

  function emitSession() {
    const {hasHardwareKeyboard, isDeviceLocked} = store.getState();
    emitIfReady({
      type: 'session',
      sessionId: keyQueue.getSessionId(),
      editor: getConnectedEditor()?.info ?? null,
      hasHardwareKeyboard,
      isDeviceLocked,
    });
  }

  function focusEditor(editor) {
    focusedEditor = editor;
    reportedSelection = editor?.getSelection();
    const hasEditor = getConnectedEditor() !== null;
    keyQueue.startSession(hasEditor);
    emitSession();
    store.setState({isWindowShown: hasEditor});
  }

  function reportSelection() {
    const selection = getConnectedEditor()?.getSelection();
    if (
      selection &&
      (selection.start !== reportedSelection.start ||
        selection.end !== reportedSelection.end)
    ) {
      reportedSelection = selection;
      const sessionId = keyQueue.getSessionId();
      emitIfReady({type: 'selection', sessionId, ...selection});
    }
  }

  function forwardKey(key) {
    if (key?.action === 'down') {
      const editor = getConnectedEditor();
      editor?.sendKeyEvent(key, clipboard);
      editor?.sendKeyEvent({...key, action: 'up'}, clipboard);
    }
  }

  function applyOperation({type, ...parameters}, key) {
    const editor = getConnectedEditor();
    switch (type) {
      case 'commitText':
        return editor?.commitText(parameters.text);
      case 'performEditorAction':
        return editor?.performEditorAction(parameters.actionId);
      case 'performContextMenuAction':
        return editor?.performContextMenuAction(parameters.action, clipboard);
      case 'sendKeyEvent':
        return editor?.sendKeyEvent({metaState: 0, ...parameters}, clipboard);
      case 'forwardKeyEvent':
        return forwardKey(key);
      default:
        throw new Error(`Unknown operation type: ${type}`);
    }
  }

  function applyOperations(sessionId, sequenceNumber, operations) {
    return keyQueue.acceptReply(sessionId, sequenceNumber, key => {
      operations.forEach(operation => applyOperation(operation, key));
      reportSelection();
    });
  }

  /** Returns whether the input method captured the key. If not, the host gets it. */
  function dispatchKey(keyEvent) {
    const isDown = keyEvent.action === 'down';
    const isCaptured = isDown
      ? keyQueue.captureKeyDown(keyEvent)
      : keyQueue.captureKeyUp(keyEvent);
    if (!isCaptured) {
      focusedEditor?.sendKeyEvent(keyEvent, clipboard);
      reportSelection();
    } else if (
      isDown &&
      keyEvent.baseCharacter.trim() !== '' &&
      !store.getState().isWindowShown
    ) {
      store.setState({isWindowShown: true});
      emitSession();
    }
    return isCaptured;
  }

  function dispatchMotion(motionEvent) {
    if (store.getState().isWindowShown) {
      emitIfReady({...motionEvent, type: 'motion'});
    }
  }

  function triggerTimeout() {
    keyQueue.enterBypass();
    emitInputEvent({type: 'timeout'});
  }

  store.subscribe((state, previousState) => {
    const hasChanged = key => state[key] !== previousState[key];
    if (hasChanged('isEnabled') || hasChanged('isSelected')) {
      focusEditor(focusedEditor);
    } else if (
      hasChanged('hasHardwareKeyboard') ||
      hasChanged('isDeviceLocked')
    ) {
      emitSession();
    }
  });

  return {
    applyOperations,
    attachEngine: () => keyQueue.attachEngine(emitSession),
    setBoundKeyCodes: keyQueue.setBoundKeyCodes,
    isAwaitingReply: keyQueue.isAwaitingReply,
    controls: {
      focusEditor,
      blurEditor: () => focusEditor(null),
      dispatchKey,
      dispatchMotion,
      reportSelection,
      triggerTimeout,
      getEditor: () => focusedEditor,
      getSessionId: keyQueue.getSessionId,
      getEngineState: keyQueue.getEngineState,
    },
  };
}
