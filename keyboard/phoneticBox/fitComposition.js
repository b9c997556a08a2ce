import {estimateEms, truncateStart} from '../text/textWidth.js';

const REGULAR_SIZES = {symbolSize: 17, pinyinSize: 14};
const COMPACT_SIZES = {symbolSize: 15, pinyinSize: 12};

/** When both are truncated, the symbols get this share of the width. */
const SYMBOL_SHARE = 0.65;

/** Returns the width of a composition at its regular size. */
export function measureComposition({symbols, pinyin}) {
  const {symbolSize, pinyinSize} = REGULAR_SIZES;
  return symbols.length * symbolSize + estimateEms(`[${pinyin}]`) * pinyinSize;
}

/** Returns `{symbols, pinyin, symbolSize, pinyinSize}` that fit `width`, keeping the end of each. */
export function fitComposition({symbols, pinyin}, width) {
  if (measureComposition({symbols, pinyin}) <= width) {
    return {symbols, pinyin, ...REGULAR_SIZES};
  }
  const {symbolSize, pinyinSize} = COMPACT_SIZES;
  const fullPinyinWidth = estimateEms(`[${pinyin}]`) * pinyinSize;
  const symbolsWidth = Math.max(width * SYMBOL_SHARE, width - fullPinyinWidth);
  const visibleSymbols = [
    ...truncateStart(symbols.join(''), symbolsWidth / symbolSize),
  ];
  const pinyinEms =
    (width - visibleSymbols.length * symbolSize) / pinyinSize -
    estimateEms('[]');
  const partialSyllable = /^…\S* /;

  return {
    symbols: visibleSymbols,
    pinyin: truncateStart(pinyin, pinyinEms).replace(partialSyllable, '…'),
    ...COMPACT_SIZES,
  };
}
