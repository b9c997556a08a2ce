import {
  ELLIPSIS,
  estimateEms,
  splitGraphemes,
  truncateEnd,
  truncateStart,
} from './textWidth.js';

const MIN_SINGLE_LINE_FONT_SIZE = 15;
const TWO_LINE_FONT_SIZE = 13;

/** Returns the part of `text` that starts just before it departs from `referenceText`. */
function excerptDifference(text, referenceText, maxEms) {
  const graphemes = splitGraphemes(text);
  const referenceGraphemes = splitGraphemes(referenceText);
  const differenceIndex = graphemes.findIndex(
    (grapheme, index) => grapheme !== referenceGraphemes[index],
  );
  const excerpt =
    differenceIndex > 1
      ? ELLIPSIS + graphemes.slice(differenceIndex - 1).join('')
      : text;
  return differenceIndex === -1 || estimateEms(excerpt) <= maxEms
    ? truncateStart(text, maxEms)
    : truncateEnd(excerpt, maxEms);
}

/**
 * Returns `{text, fontSize, lineCount}` that fits `width`: first by a smaller
 * font, then on two lines, and last by truncation. Truncated text keeps its
 * end, or the part that differs from `referenceText`.
 */
export function fitText(text, {width, maxFontSize, referenceText = text}) {
  const fontSize = Math.min(maxFontSize, Math.floor(width / estimateEms(text)));
  if (fontSize >= MIN_SINGLE_LINE_FONT_SIZE) {
    return {text, fontSize, lineCount: 1};
  }
  const maxEms = 2 * Math.floor(width / TWO_LINE_FONT_SIZE);
  return {
    text: excerptDifference(text, referenceText, maxEms),
    fontSize: TWO_LINE_FONT_SIZE,
    lineCount: 2,
  };
}
