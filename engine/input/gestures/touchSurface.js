import {classifySwipe} from './classifySwipe.js';

/** Nominal size of a touch-sensitive keyboard, about 64 by 32 mm. */
const SURFACE_WIDTH_DP = 400;
const SURFACE_HEIGHT_DP = 200;

/** A step this long within one frame is a second finger, not a movement. */
const POINTER_JUMP_DP = 120;
const FRAME_MS = 20;

const SLOT_COUNT = 5;

export const INITIAL_TOUCH_SURFACE = {startEvent: null, lastEvent: null};

/** Returns the candidate slot above `x`, which runs from 0 to 1. */
export function getSlotIndex(x) {
  return Math.min(Math.max(Math.floor(x * SLOT_COUNT), 0), SLOT_COUNT - 1);
}

function measureMovement(fromEvent, toEvent) {
  return {
    deltaX: (toEvent.x - fromEvent.x) * SURFACE_WIDTH_DP,
    deltaY: (toEvent.y - fromEvent.y) * SURFACE_HEIGHT_DP,
    durationMs: toEvent.eventTime - fromEvent.eventTime,
  };
}

function isPointerJump(fromEvent, toEvent) {
  const {deltaX, deltaY, durationMs} = measureMovement(fromEvent, toEvent);
  return durationMs <= FRAME_MS && Math.hypot(deltaX, deltaY) > POINTER_JUMP_DP;
}

/**
 * Tracks one touch on a touch-sensitive keyboard and returns `{state, swipe}`.
 * The event that ends a touch also returns the `movement` that was classified.
 * `lastKeyTime` is null before the first key press.
 */
export function reduceTouchSurface(state, event, {sensitivity, lastKeyTime}) {
  const {startEvent, lastEvent} = state;
  if (event.action === 'down') {
    return {state: {startEvent: event, lastEvent: event}, swipe: null};
  }
  if (
    !startEvent ||
    event.action === 'cancel' ||
    isPointerJump(lastEvent, event)
  ) {
    return {state: INITIAL_TOUCH_SURFACE, swipe: null};
  }
  if (event.action === 'move') {
    return {state: {startEvent, lastEvent: event}, swipe: null};
  }

  const movement = {
    ...measureMovement(startEvent, event),
    msSinceLastKey: startEvent.eventTime - (lastKeyTime ?? -Infinity),
  };
  const direction = classifySwipe(movement, sensitivity);
  return {
    state: INITIAL_TOUCH_SURFACE,
    swipe: direction && {direction, slotIndex: getSlotIndex(startEvent.x)},
    movement,
  };
}
