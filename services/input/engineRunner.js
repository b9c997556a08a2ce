import {createStore} from 'zustand/vanilla';
import {INITIAL_INPUT_STATE} from '../../engine/input/inputState.js';
import {reduceInput} from '../../engine/input/reduceInput.js';
import {createViewSelector} from './inputView.js';

/**
 * Holds the engine's state, publishes its view in `store`, and runs its effects.
 * `getContext()` returns the current context of `reduceInput`.
 */
export function createEngineRunner({
  imeBridge,
  settings,
  notices,
  userDictionary,
  clipboard,
  quickSend,
  getContext,
}) {
  const selectView = createViewSelector();
  let state = INITIAL_INPUT_STATE;
  const store = createStore(() => selectView(state, getContext()));

  /** Any other effect is an operation of the native protocol. */
  const serviceEffects = {
    recordCommit: ({commit}) => userDictionary.recordCommit(commit),
    sendMessage: ({sessionId}) => quickSend.sendMessage(sessionId),
    forgetWord({word}) {
      userDictionary.forgetWord(word);
      applyEvent({type: 'refreshCandidates'});
    },
    setClipPinned({id, pinned}) {
      const errorCode = clipboard.setPinned(id, pinned);
      applyEvent({type: 'refreshClipboardPanel', errorCode});
    },
    deleteClipEntry({id}) {
      const errorCode = clipboard.deleteEntry(id);
      applyEvent({type: 'refreshClipboardPanel', errorCode});
    },
    // The change applies at once, so the next key does not wait for storage.
    updateSettings({changes}) {
      settings.update(changes);
    },
  };

  function publishView() {
    const view = selectView(state, getContext());
    const previousView = store.getState();
    if (Object.keys(view).some(key => view[key] !== previousView[key])) {
      store.setState(view, true);
    }
  }

  /** For an event that has no effects and needs no reply. */
  function applyEvent(event) {
    state = reduceInput(state, event, getContext()).state;
    publishView();
  }

  /** If the engine throws, the host gets the key, so the user can still type. */
  function reduceOrForward(event) {
    try {
      return reduceInput(state, event, getContext());
    } catch {
      notices.show('unexpectedError');
      return reduceInput(state, {type: 'recoverFromError'}, getContext());
    }
  }

  /**
   * Handles a key or a tap, and replies to `sequenceNumber` (null for touch).
   * Nothing is learned, stored or sent unless the host took the reply.
   */
  async function handleInput(event, sequenceNumber = null) {
    const previousState = state;
    const {state: nextState, effects} = reduceOrForward(event);
    state = nextState;
    const operations = effects.filter(({type}) => !(type in serviceEffects));
    const reply = imeBridge
      .applyOperations(state.sessionId, sequenceNumber, operations)
      .catch(() => false);
    publishView();

    if (await reply) {
      for (const effect of effects) {
        await serviceEffects[effect.type]?.(effect);
      }
    } else if (operations.length > 0) {
      applyEvent({type: 'revertCommit', previousState});
    }
  }

  return {store, publishView, applyEvent, handleInput};
}
