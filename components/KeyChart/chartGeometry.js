import {getLayout} from '../../engine/zhuyin/layouts.js';

export const KEY_WIDTH = 35;
export const KEY_HEIGHT = 46;
const KEY_GAP = 3;
const ROW_GAP = 5;

function getRowWidth(keyCount) {
  return keyCount * (KEY_WIDTH + KEY_GAP) - KEY_GAP;
}

/** Returns the chart's size and each LayoutKey with its `x` and `y`, in SVG units. */
export function getChartGeometry(layoutId) {
  const {rows} = getLayout(layoutId);
  const width = getRowWidth(Math.max(...rows.map(row => row.length)));
  const keys = rows.flatMap((row, rowIndex) =>
    row.map((layoutKey, columnIndex) => ({
      ...layoutKey,
      x:
        (width - getRowWidth(row.length)) / 2 +
        columnIndex * (KEY_WIDTH + KEY_GAP),
      y: rowIndex * (KEY_HEIGHT + ROW_GAP),
    })),
  );
  return {width, height: rows.length * (KEY_HEIGHT + ROW_GAP) - ROW_GAP, keys};
}
