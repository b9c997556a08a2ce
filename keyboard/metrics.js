// Every size of the input view, in dp. Android measures the view by its
// content, so these depend on the width alone, never on the window's height.

import {BLOCK_ROW_COUNT} from '../engine/input/panelGrid.js';

/** The width that is assumed until the first layout event. */
export const DEFAULT_WIDTH = 360;

export const BOX_HEIGHT = 36;
export const BAR_HEIGHT = 52;
export const STRIP_HEIGHT = BOX_HEIGHT + BAR_HEIGHT;

export const PANEL_HEADER_HEIGHT = 42;
export const PANEL_ROW_HEIGHT = 46;
export const PANEL_LEGEND_HEIGHT = 24;
export const PANEL_PADDING = 3;

const HARDWARE_PANEL_HEIGHT =
  PANEL_HEADER_HEIGHT +
  PANEL_PADDING +
  BLOCK_ROW_COUNT * PANEL_ROW_HEIGHT +
  PANEL_LEGEND_HEIGHT;

export const MIN_LANDSCAPE_WIDTH = 600;
const LANDSCAPE_STRIP_HEIGHT = 48;
const LANDSCAPE_BOX_SHARE = 0.46;

/** Four-row Dachen has one more row, and makes each row a little shorter. */
const HEIGHT_IN_ROWS = {dachen26: 4, dachen: 4.5};

function getRowHeight(width, hasHardwareKeyboard) {
  if (width >= MIN_LANDSCAPE_WIDTH) {
    return 38;
  }
  // A keyboard phone's screen is nearly square.
  if (hasHardwareKeyboard) {
    return 44;
  }
  return Math.min(58, Math.max(50, Math.round(width * 0.14)));
}

/** In landscape with soft keys, the box and the bar share one row. */
export function getKeyboardMetrics({
  width,
  hasSoftKeys,
  hasHardwareKeyboard,
  softLayoutId,
}) {
  const isSingleRow = hasSoftKeys && width >= MIN_LANDSCAPE_WIDTH;
  const boxWidth = isSingleRow
    ? Math.round(width * LANDSCAPE_BOX_SHARE)
    : width;
  const barLeft = isSingleRow ? boxWidth : 0;
  const stripHeight = isSingleRow ? LANDSCAPE_STRIP_HEIGHT : STRIP_HEIGHT;
  const keysHeight = hasSoftKeys
    ? Math.round(
        getRowHeight(width, hasHardwareKeyboard) * HEIGHT_IN_ROWS[softLayoutId],
      )
    : 0;
  const height = stripHeight + keysHeight;

  return {
    height,
    isSingleRow,
    stripHeight,
    boxWidth,
    barLeft,
    barWidth: width - barLeft,
    barHeight: isSingleRow ? stripHeight : BAR_HEIGHT,
    keysHeight,
    panelHeight: hasHardwareKeyboard
      ? Math.max(height, HARDWARE_PANEL_HEIGHT)
      : height,
  };
}
