import {
  ELLIPSIS,
  estimateEms,
  getAvailableEms,
  getFittingFontSize,
  splitGraphemes,
  truncateEnd,
  truncateStart,
} from './textWidth.js';

const MIN_FONT_SIZE = 13;
const EXCERPT_FONT_SIZE = 15;

/** Returns `text` on one line in the largest font that fits, or null. */
function shrinkToFit(text, {width, maxFontSize}) {
  const fontSize = Math.min(maxFontSize, getFittingFontSize(text, width));
  return fontSize >= MIN_FONT_SIZE ? {text, fontSize, lineCount: 1} : null;
}

/** Returns the part of `text` where it departs from `referenceText`, or else its end. */
function excerptDifference(text, referenceText, maxEms) {
  const graphemes = splitGraphemes(text);
  const referenceGraphemes = splitGraphemes(referenceText);
  const differenceIndex = graphemes.findIndex(
    (grapheme, index) => grapheme !== referenceGraphemes[index],
  );
  const excerpt =
    differenceIndex > 0
      ? ELLIPSIS + graphemes.slice(differenceIndex).join('')
      : text;
  return differenceIndex === -1 || estimateEms(excerpt) <= maxEms
    ? truncateStart(text, maxEms)
    : truncateEnd(excerpt, maxEms);
}

/**
 * Returns `{text, fontSize, lineCount}` that fits `limits`, `{width, maxFontSize}`:
 * first by a smaller font, then on two lines, and last by dropping its start.
 */
export function fitText(text, limits) {
  return (
    shrinkToFit(text, limits) ?? {
      text: truncateStart(
        text,
        2 * Math.floor(getAvailableEms(limits.width, MIN_FONT_SIZE)),
      ),
      fontSize: MIN_FONT_SIZE,
      lineCount: 2,
    }
  );
}

/** Like `fitText`, but on one line that shows how `text` differs from `referenceText`. */
export function fitAlternative(text, referenceText, limits) {
  return (
    shrinkToFit(text, limits) ?? {
      text: excerptDifference(
        text,
        referenceText,
        getAvailableEms(limits.width, EXCERPT_FONT_SIZE),
      ),
      fontSize: EXCERPT_FONT_SIZE,
      lineCount: 1,
    }
  );
}
