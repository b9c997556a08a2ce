import {
  estimateEms,
  getAvailableEms,
  truncateStart,
} from '../text/textWidth.js';

const SINGLE_LINE = {isStacked: false, symbolSize: 17, pinyinSize: 14};
const STACKED = {isStacked: true, symbolSize: 15, pinyinSize: 11};

/** Returns the width of a composition on one line. */
export function measureComposition({symbols, pinyin}) {
  const {symbolSize, pinyinSize} = SINGLE_LINE;
  return symbols.length * symbolSize + estimateEms(`[${pinyin}]`) * pinyinSize;
}

/**
 * Returns `{symbols, pinyin, isStacked, symbolSize, pinyinSize}` that fit `width`.
 * A long composition has its Pinyin on a second line, and each line keeps its end.
 */
export function fitComposition({symbols, pinyin}, width) {
  if (measureComposition({symbols, pinyin}) <= width) {
    return {symbols, pinyin, ...SINGLE_LINE};
  }
  const partialSyllable = /^…\S* /;
  return {
    symbols: [
      ...truncateStart(
        symbols.join(''),
        getAvailableEms(width, STACKED.symbolSize),
      ),
    ],
    pinyin: truncateStart(
      pinyin,
      getAvailableEms(width, STACKED.pinyinSize),
    ).replace(partialSyllable, '…'),
    ...STACKED,
  };
}
