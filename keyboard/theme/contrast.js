import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

/** The WCAG AA ratio for text. */
const MIN_CONTRAST = 4.5;

const MIX_STEP_COUNT = 20;

export function getContrast(color, background) {
  return colord(color).contrast(background);
}

export function isReadable(color, background) {
  return getContrast(color, background) >= MIN_CONTRAST;
}

/** True if white text reads better than black on `color`. */
export function isDarkColor(color) {
  return getContrast('#ffffff', color) > getContrast('#000000', color);
}

/** `ratio` 0 gives `color`, and 1 gives `otherColor`. */
export function mixColors(color, otherColor, ratio) {
  return colord(color).mix(otherColor, ratio).toHex();
}

/** Lightens or darkens `color` just enough to be readable on `background`. */
export function ensureContrast(color, background) {
  const limitColor = isDarkColor(background) ? '#ffffff' : '#000000';
  let adjustedColor = color;
  for (let step = 1; step <= MIX_STEP_COUNT; step++) {
    if (isReadable(adjustedColor, background)) {
      return adjustedColor;
    }
    adjustedColor = mixColors(color, limitColor, step / MIX_STEP_COUNT);
  }
  return limitColor;
}
