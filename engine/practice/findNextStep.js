import {findSymbolKey, getLayout} from '../zhuyin/layouts.js';

const LAYOUT = getLayout('dachen26');

function isSameKey(symbol, otherSymbol) {
  return (
    findSymbolKey(LAYOUT, symbol)?.letter ===
    findSymbolKey(LAYOUT, otherSymbol)?.letter
  );
}

function findSelectionStep(hanzi, {candidates}) {
  const slotIndex = candidates.findIndex(({text}) => text === hanzi);
  return slotIndex === -1 ? {type: 'turnPage'} : {type: 'select', slotIndex};
}

/**
 * Returns what the typist does next in `drill`, given the input state.
 * `type` is 'press', 'pressTwice', 'pressAgain', 'delete', 'select', 'turnPage'
 * or 'switchLanguage'; `matchedCount` is the number of symbols typed correctly.
 */
export function findNextStep(drill, inputState, {singleTapOn}) {
  if (inputState.language !== 'chinese') {
    return {type: 'switchLanguage', matchedCount: 0};
  }

  // In single-tap mode the box may show either symbol of a key.
  const isMatch = singleTapOn ? isSameKey : Object.is;
  const typedSymbols = inputState.symbols;
  const mismatchIndex = typedSymbols.findIndex(
    (typedSymbol, index) => !isMatch(typedSymbol, drill.symbols[index]),
  );
  const matchedCount =
    mismatchIndex === -1 ? typedSymbols.length : mismatchIndex;
  const extraSymbols = typedSymbols.slice(matchedCount);
  const symbol = drill.symbols[matchedCount];

  if (symbol === undefined) {
    const step =
      extraSymbols.length > 0
        ? {type: 'delete'}
        : findSelectionStep(drill.hanzi, inputState);
    return {...step, matchedCount};
  }

  const {letter, pressCount} = findSymbolKey(LAYOUT, symbol);
  const needsTwoPresses = pressCount === 2 && !singleTapOn;
  if (extraSymbols.length === 0) {
    return {
      type: needsTwoPresses ? 'pressTwice' : 'press',
      symbol,
      letter,
      matchedCount,
    };
  }
  if (
    needsTwoPresses &&
    extraSymbols.length === 1 &&
    isSameKey(extraSymbols[0], symbol)
  ) {
    return {type: 'pressAgain', symbol, letter, matchedCount};
  }
  return {type: 'delete', matchedCount};
}
