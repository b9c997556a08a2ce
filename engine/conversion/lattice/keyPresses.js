/**
 * Key runs as single presses, and the symbols that presses can stand for.
 *
 * A key run is one position of the phonetic box: `{symbol, keySymbols,
 * pressCount}`. The lattice has a column after every press, so that a run can
 * also be read as several symbols: U U U is ㄧ in the box, and ㄧㄚ in 家.
 */

import {createKeyRun} from '../../zhuyin/keyRun.js';
import {isZhuyinSymbol} from '../../zhuyin/symbols.js';

/** A longer run is read only as the symbol that the box shows. */
const MAX_SPLIT_PRESS_COUNT = 6;
/** For each symbol boundary inside a run. */
const SPLIT_COST = 120;
/** For two presses that show a tone mark, read as two initials. */
const TONE_SPLIT_COST = 1200;
/** For each press that cycles past a key's last symbol, which only a slip needs. */
const WRAP_AROUND_COST = 450;

/** `pressCount` of a press counts the presses of its run up to and with it. */
export function expandKeyRuns(keyRuns) {
  const presses = [];
  for (let runIndex = 0; runIndex < keyRuns.length; runIndex++) {
    const run = keyRuns[runIndex];
    if (run.pressCount > MAX_SPLIT_PRESS_COUNT) {
      presses.push({keySymbols: [run.symbol], runIndex, pressCount: 1});
      continue;
    }
    for (let pressCount = 1; pressCount <= run.pressCount; pressCount++) {
      presses.push({keySymbols: run.keySymbols, runIndex, pressCount});
    }
  }
  return presses;
}

export function isSamePress(first, second) {
  return (
    first.pressCount === second.pressCount &&
    first.keySymbols[0] === second.keySymbols[0] &&
    first.keySymbols[1] === second.keySymbols[1]
  );
}

/** The key runs that are left when the first `pressIndex` presses are used. */
export function getRemainingKeyRuns(keyRuns, presses, pressIndex) {
  if (pressIndex === presses.length) {
    return [];
  }
  const {runIndex, pressCount} = presses[pressIndex];
  const {keySymbols} = keyRuns[runIndex];
  const remainingCount = keyRuns[runIndex].pressCount - pressCount + 1;
  const run = createKeyRun(keySymbols, remainingCount);
  // A composition cannot start with a tone mark: R R is then ㄐㄐ, not ˇ.
  const leadingRuns = isZhuyinSymbol(run.symbol)
    ? [run]
    : Array(remainingCount).fill(createKeyRun(keySymbols, 1));
  return [...leadingRuns, ...keyRuns.slice(runIndex + 1)];
}

/**
 * The symbols that can end at `press`, as `{symbol, length, cost, isLiteral}`.
 * `length` counts presses. A literal symbol takes its run from the first press.
 */
export function readSymbols({keySymbols, pressCount}, singleTapOn) {
  if (singleTapOn && keySymbols.length > 1) {
    return keySymbols
      .filter(isZhuyinSymbol)
      .map(symbol => ({symbol, length: 1, cost: 0, isLiteral: true}));
  }
  const literalSymbol = {
    symbol: createKeyRun(keySymbols, pressCount).symbol,
    length: pressCount,
    cost: Math.max(0, pressCount - keySymbols.length) * WRAP_AROUND_COST,
    isLiteral: true,
  };
  const splitSymbols = keySymbols
    .slice(0, pressCount - 1)
    .map((symbol, index) => ({
      symbol,
      length: index + 1,
      cost: isZhuyinSymbol(literalSymbol.symbol) ? SPLIT_COST : TONE_SPLIT_COST,
      isLiteral: false,
    }));
  return [literalSymbol, ...splitSymbols];
}
