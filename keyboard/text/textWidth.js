// Text is sized from an estimate, because measuring it would cost a second
// layout pass on every key. Han and Zhuyin glyphs are exactly 1 em wide.

export const ELLIPSIS = '…';

/** A flag, or a character with its selectors, skin tone, tags and joined emoji. */
const GRAPHEME_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\ufe0f|\u20e3|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^])*/gu;

const FIRST_WIDE_CODE_POINT = 0x2000;
const EMOJI_PATTERN = /[\u{1f000}-\u{1ffff}]|\ufe0f/u;

/** Android rounds a font size up to whole pixels, which widens text by about this ratio. */
const FONT_ROUNDING_RATIO = 1.03;

/** Returns how many ems of text fit `width` at `fontSize`. */
export function getAvailableEms(width, fontSize) {
  return width / (fontSize * FONT_ROUNDING_RATIO);
}

/** Returns the largest font size at which `text` fits `width`. */
export function getFittingFontSize(text, width) {
  return Math.floor(getAvailableEms(width, 1) / estimateEms(text));
}

export function splitGraphemes(text) {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

function getGraphemeEms(grapheme) {
  if (EMOJI_PATTERN.test(grapheme)) {
    return 1.25;
  }
  if (grapheme.codePointAt(0) >= FIRST_WIDE_CODE_POINT) {
    return 1;
  }
  return ' .,:()[]ijl'.includes(grapheme) ? 0.3 : 0.63;
}

/** Returns the width of `text` in ems. */
export function estimateEms(text) {
  return splitGraphemes(text).reduce(
    (sum, grapheme) => sum + getGraphemeEms(grapheme),
    0,
  );
}

function takeGraphemes(graphemes, maxEms) {
  let usedEms = 0;
  return graphemes.filter(grapheme => {
    usedEms += getGraphemeEms(grapheme);
    return usedEms <= maxEms;
  });
}

/** Replaces the start of `text` with an ellipsis if it is wider than `maxEms`. */
export function truncateStart(text, maxEms) {
  if (estimateEms(text) <= maxEms) {
    return text;
  }
  const tail = takeGraphemes(splitGraphemes(text).reverse(), maxEms - 1);
  return ELLIPSIS + tail.reverse().join('').trimStart();
}

/** Replaces the end of `text` with an ellipsis if it is wider than `maxEms`. */
export function truncateEnd(text, maxEms) {
  if (estimateEms(text) <= maxEms) {
    return text;
  }
  return takeGraphemes(splitGraphemes(text), maxEms - 1).join('') + ELLIPSIS;
}
