/** A touch that starts this soon after a key press is part of typing. */
const TYPING_GUARD_MS = 200;

/** A shorter movement is two thumbs that were reported as one pointer. */
const MIN_DURATION_MS = 30;

/** A longer movement is a resting finger that drifted. */
const MAX_DURATION_MS = 1000;

/** The main axis must be this many times longer than the cross axis. */
const MIN_AXIS_RATIO = 1.5;

/** Returns the minimum swipe length in dp: 56 at `sensitivity` 1, 20 at 10. */
function getSwipeThreshold(sensitivity) {
  return 60 - 4 * sensitivity;
}

/**
 * Returns null for a swipe, and otherwise why `movement` is not one:
 * 'tooShort', 'typing', 'tooSlow' or 'diagonal'.
 */
export function getSwipeRejection(movement, sensitivity) {
  const {deltaX, deltaY, durationMs, msSinceLastKey} = movement;
  const mainDistance = Math.max(Math.abs(deltaX), Math.abs(deltaY));
  const crossDistance = Math.min(Math.abs(deltaX), Math.abs(deltaY));

  if (mainDistance < getSwipeThreshold(sensitivity)) {
    return 'tooShort';
  }
  if (msSinceLastKey < TYPING_GUARD_MS || durationMs < MIN_DURATION_MS) {
    return 'typing';
  }
  if (durationMs > MAX_DURATION_MS) {
    return 'tooSlow';
  }
  return mainDistance < crossDistance * MIN_AXIS_RATIO ? 'diagonal' : null;
}

/**
 * Returns 'up', 'down', 'left', 'right' or null. `deltaX` and `deltaY` are in
 * dp. `msSinceLastKey` runs from the last key press to the start of the touch:
 * negative if a key was pressed during it, and Infinity if there was none.
 */
export function classifySwipe(movement, sensitivity) {
  if (getSwipeRejection(movement, sensitivity)) {
    return null;
  }
  const {deltaX, deltaY} = movement;
  if (Math.abs(deltaX) > Math.abs(deltaY)) {
    return deltaX < 0 ? 'left' : 'right';
  }
  return deltaY < 0 ? 'up' : 'down';
}
