import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, StyleSheet} from 'react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {createStore} from 'zustand/vanilla';
import KeyboardRoot from '../../keyboard/KeyboardRoot.js';
import {LONG_PRESS_MS} from '../../keyboard/touch/touchTracker.js';
import {createTestKeyboard} from './createTestKeyboard.js';

/** The `eventType` values of Gesture Handler's Android touch events. */
const TOUCH_EVENT_TYPES = {down: 1, move: 2, up: 3, cancel: 4};

const TAP_MS = 50;
const SWIPE_MS = 120;
const PAUSE_BEFORE_SWIPE_MS = 300;

/** Returns the surface and the centre of a soft key or a candidate slot. */
function locateTarget(testId) {
  const {left, top, width, height} = StyleSheet.flatten(
    screen.getByTestId(testId).props.style,
  );
  const keySurface = screen.queryByTestId('panelGrid') ? 'panel' : 'keys';
  const surface = testId.startsWith('candidate') ? 'bar' : keySurface;
  return {surface, x: left + width / 2, y: top + height / 2};
}

/**
 * Renders the keyboard in English on the real services, with fake timers. Takes
 * the options of createTestKeyboard, and `hasHardwareKeyboard`.
 */
export async function renderKeyboard({
  hasHardwareKeyboard = false,
  ...options
} = {}) {
  jest.useRealTimers();
  const keyboard = await createTestKeyboard({language: 'en', ...options});
  // The worklets mock delivers touch events as microtasks.
  jest.useFakeTimers({doNotFake: ['queueMicrotask']});

  /** Runs `task`, and renders everything that it causes. */
  function runTask(task) {
    return act(async () => {
      await task();
      await keyboard.waitUntilIdle();
    });
  }

  function advanceTime(durationMs) {
    return runTask(() => jest.advanceTimersByTime(durationMs));
  }

  function emitTouch(type, {surface, x, y}, id = 0) {
    return runTask(() =>
      DeviceEventEmitter.emit('onGestureHandlerEvent', {
        handlerTag: getByGestureTestId(`${surface}Surface`).handlerTag,
        eventType: TOUCH_EVENT_TYPES[type],
        changedTouches: [{id, x, y}],
      }),
    );
  }

  async function touchTarget(testId, durationMs = TAP_MS) {
    const point = locateTarget(testId);
    await emitTouch('down', point);
    await advanceTime(durationMs);
    await emitTouch('up', point);
    await advanceTime(TAP_MS);
  }

  /** `script` is the names of soft keys, separated by spaces. */
  async function tapKeys(script) {
    for (const name of script.split(' ')) {
      await touchTarget(`softKey-${name}`);
    }
  }

  async function swipeFrom(testId, {deltaX = 0, deltaY = 0}) {
    const start = locateTarget(testId);
    const end = {...start, x: start.x + deltaX, y: start.y + deltaY};
    await advanceTime(PAUSE_BEFORE_SWIPE_MS);
    await emitTouch('down', start);
    await advanceTime(SWIPE_MS);
    await emitTouch('move', end);
    await emitTouch('up', end);
  }

  keyboard.simulator.store.setState({hasHardwareKeyboard});
  await keyboard.waitUntilIdle();
  const store = createStore(() => ({
    status: 'ready',
    services: keyboard.services,
  }));
  render(<KeyboardRoot startup={{store}} />);
  await advanceTime(TAP_MS);

  return {
    ...keyboard,
    runTask,
    advanceTime,
    locateTarget,
    emitTouch,
    touchTarget,
    tapKeys,
    swipeFrom,
    longPress: testId => touchTarget(testId, LONG_PRESS_MS),
    pressKeys: script => runTask(() => keyboard.pressKeys(script)),
    pressButton: (name, role = 'button') =>
      runTask(() => fireEvent.press(screen.getByRole(role, {name}))),
    getHeight: () =>
      StyleSheet.flatten(screen.getByTestId('keyboard').props.style).height,
  };
}
