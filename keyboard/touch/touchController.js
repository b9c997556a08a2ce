import {createStore} from 'zustand/vanilla';
import {classifySwipe} from '../../engine/input/gestures/classifySwipe.js';
import {isGestureAreaActive} from '../../engine/input/gestures/gestureArea.js';
import {findTargetInRow, findTouchedTarget} from './hitTest.js';
import {INITIAL_TOUCH_STATE, reduceTouch} from './touchTracker.js';

/** The emoji key opens the first of these tabs that exists. */
const EMOJI_TAB_IDS = ['recent', 'commonEmoji'];

/**
 * Connects the touch tracker to the input controller. Its store holds what only
 * the view knows:
 * - `layerId`: the soft-key layer that the user chose.
 * - `pressedTarget`, `isLongPressed`: what is under the finger.
 * - `forgetRequest`: `{candidates, slotIndex}` after a long press on a slot.
 */
export function createTouchController({inputController, imeBridge, settings}) {
  const store = createStore(() => ({
    layerId: 'letters',
    pressedTarget: null,
    isLongPressed: false,
    forgetRequest: null,
  }));
  /** 'bar', 'keys' or 'panel' -> `{targets, left}` of the mounted surface. */
  const surfaces = new Map();
  let trackerState = INITIAL_TOUCH_STATE;
  let holdTimeoutId;

  const trackerContext = {
    findTarget: (surface, point) =>
      findTouchedTarget(surfaces.get(surface)?.targets ?? [], point),
    classifySwipe(surface, movement) {
      const values = settings.store.getState();
      const hasSlots = surfaces.get('bar')?.targets.length > 0;
      return hasSlots && isGestureAreaActive(values, surface)
        ? classifySwipe(movement, values.gestureSensitivity)
        : null;
    },
  };

  const actionHandlers = {
    pressKey: ({key, isLongPress = false, isRepeat = false}, eventTime) =>
      inputController.pressSoftKey({key, eventTime, isLongPress, isRepeat}),
    typeCharacter: ({character}, eventTime) =>
      inputController.typeCharacter(character, eventTime),
    selectCandidate: ({slotIndex}) =>
      inputController.selectCandidate(slotIndex),
    requestForget({slotIndex}) {
      const {candidates} = inputController.store.getState();
      store.setState({forgetRequest: {candidates, slotIndex}});
    },
    showLayer: ({layerId}) => store.setState({layerId}),
    toggleLanguage: () => inputController.toggleLanguage(),
    async openEmoji() {
      await inputController.openPanel('symbols');
      const tabIds = inputController.store.getState().panel?.tabIds ?? [];
      await inputController.selectPanelTab(
        tabIds.findIndex(id => EMOJI_TAB_IDS.includes(id)),
      );
    },
    closePanel() {
      store.setState({layerId: 'letters'});
      inputController.closePanel();
    },
    pickInputMethod: () => imeBridge.showInputMethodPicker(),
  };

  /** Performs a target's `action` or `longPressAction`. TalkBack calls this directly. */
  function performAction(action, eventTime = performance.now()) {
    actionHandlers[action.type](action, eventTime);
  }

  function performHaptic() {
    if (settings.store.getState().hapticsOn) {
      imeBridge.performKeyHaptic();
    }
  }

  const effectHandlers = {
    contact: performHaptic,
    tap: ({target, time}) => performAction(target.action, time),
    repeat: ({target, time}) =>
      performAction({...target.action, isRepeat: true}, time),
    longPress({target, time}) {
      performHaptic();
      performAction(target.longPressAction, time);
    },
    swipe({direction, surface, x}) {
      const bar = surfaces.get('bar');
      const barX = x + surfaces.get(surface).left - bar.left;
      const {slotIndex} = findTargetInRow(bar.targets, barX);
      inputController.applySwipe({direction, slotIndex});
    },
  };

  function dispatchEvent(event) {
    const {state, effects} = reduceTouch(trackerState, event, trackerContext);
    if (state === trackerState) {
      return;
    }
    trackerState = state;
    effects.forEach(effect => effectHandlers[effect.type](effect));

    const {touch} = state;
    clearTimeout(holdTimeoutId);
    if (touch?.holdTime) {
      holdTimeoutId = setTimeout(
        () => dispatchEvent({type: 'hold', time: touch.holdTime}),
        touch.holdTime - event.time,
      );
    }
    store.setState({
      pressedTarget:
        touch && trackerContext.findTarget(touch.surface, touch.anchor),
      isLongPressed: touch?.phase === 'longPressed',
    });
  }

  function cancelTouch() {
    if (trackerState.touch) {
      const {surface, pointerId} = trackerState.touch;
      dispatchEvent({type: 'cancel', surface, pointerId});
    }
  }

  function selectPanelItem(index) {
    performHaptic();
    inputController.selectPanelItem(index);
  }

  function setSurface(surface, {targets, left}) {
    surfaces.set(surface, {targets, left});
  }

  /** An unmounted surface reports no 'up', so its touch is cancelled here. */
  function removeSurface(surface) {
    if (trackerState.touch?.surface === surface) {
      cancelTouch();
    }
    surfaces.delete(surface);
  }

  /** Resets the layer and stops a repeating key when another field takes focus. Returns `unsubscribe`. */
  function subscribeToSessions() {
    let sessionId = imeBridge.getSession()?.sessionId;
    return imeBridge.subscribeToInputEvents(event => {
      if (event.type === 'session' && event.sessionId !== sessionId) {
        sessionId = event.sessionId;
        cancelTouch();
        store.setState({layerId: 'letters'});
      }
    });
  }

  return {
    store,
    dispatchEvent,
    performAction,
    selectPanelItem,
    setSurface,
    removeSurface,
    subscribeToSessions,
    clearForgetRequest: () => store.setState({forgetRequest: null}),
  };
}
