// Turns presses on the 26-key layout into keys of the standard Dachen layout.
// A host's input method cannot undo a symbol, because a new initial replaces the
// previous one. So a two-symbol key is held back until its press count is final.

import {isMultiTap} from '../../engine/input/multiTap.js';
import {findSymbolKey, getLayout} from '../../engine/zhuyin/layouts.js';
import {isToneMark} from '../../engine/zhuyin/symbols.js';

/** `run` is null or `{layoutKey, pressCount, eventTime}`. */
export const INITIAL_TRANSLATION = {run: null, isSyllableOpen: false};

/** The symbol that the held-back key gives if it is not pressed again, or null. */
export function getPendingSymbol({run}) {
  return run && run.layoutKey.symbols[run.pressCount - 1];
}

export function getDachenKey(symbol) {
  return findSymbolKey(getLayout('dachen'), symbol).letter;
}

function emitSymbols(symbols) {
  const isSyllableOpen = !isToneMark(symbols[symbols.length - 1]);
  return {state: {run: null, isSyllableOpen}, symbols};
}

/** Ends the run. Returns the next `state` and the `symbols` to send. */
export function flushTranslation(state) {
  return state.run
    ? emitSymbols([getPendingSymbol(state)])
    : {state, symbols: []};
}

function continueRun(state, eventTime) {
  const {layoutKey, pressCount} = state.run;
  const [firstSymbol, secondSymbol] = layoutKey.symbols;
  // Three presses are both symbols: ㄧㄚ, ㄙㄥ, ㄗ˙.
  if (pressCount === 2) {
    return emitSymbols([firstSymbol, secondSymbol]);
  }
  // A tone ends its syllable, so a third press would start the next one.
  if (state.isSyllableOpen && isToneMark(secondSymbol)) {
    return emitSymbols([secondSymbol]);
  }
  const run = {layoutKey, pressCount: 2, eventTime};
  return {state: {...state, run}, symbols: []};
}

/** Returns the next `state` and the `symbols` that the press made final. */
export function translateKeyPress(state, press, multiTapMs) {
  const {layoutKey, eventTime, isLongPress} = press;
  if (!isLongPress && isMultiTap(state.run, press, multiTapMs)) {
    return continueRun(state, eventTime);
  }

  const flushed = flushTranslation(state);
  if (isLongPress || layoutKey.symbols.length === 1) {
    return emitSymbols([...flushed.symbols, ...layoutKey.symbols.slice(-1)]);
  }
  const run = {layoutKey, pressCount: 1, eventTime};
  return {state: {...flushed.state, run}, symbols: flushed.symbols};
}
