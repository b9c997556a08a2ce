import {createKeyRun} from '../zhuyin/keyRun.js';

/** A tap is `{layoutKey, eventTime}`. `previousTap` is null after any other key. */
export function isMultiTap(previousTap, {layoutKey, eventTime}, multiTapMs) {
  return (
    layoutKey.symbols.length > 1 &&
    previousTap?.layoutKey === layoutKey &&
    // Soft and hardware keys may be stamped by different clocks.
    Math.abs(eventTime - previousTap.eventTime) <= multiTapMs
  );
}

/** Makes the next press of the last key append a symbol instead of cycling one. */
export function endMultiTap(state) {
  const {composition} = state;
  return composition?.lastTap
    ? {...state, composition: {...composition, lastTap: null}}
    : state;
}

/** Replaces the last run's symbol with the other symbol of its key. */
export function cycleLastKeyRun(keyRuns) {
  const {keySymbols, pressCount} = keyRuns[keyRuns.length - 1];
  return [...keyRuns.slice(0, -1), createKeyRun(keySymbols, pressCount + 1)];
}
