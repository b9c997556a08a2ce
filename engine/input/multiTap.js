// A key run is one position of the phonetic box. It keeps the key's symbols and
// the press count, so that the converter can try other splits of the presses.

export function createKeyRun(keySymbols) {
  return {symbol: keySymbols[0], keySymbols, pressCount: 1};
}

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
  const symbol = keySymbols[pressCount % keySymbols.length];
  return [
    ...keyRuns.slice(0, -1),
    {symbol, keySymbols, pressCount: pressCount + 1},
  ];
}
