const HORIZONTAL_PADDING = 1.5;
const BOTTOM_PADDING = 3;

/**
 * Returns the keys of `rows` as one list, each with its `frame`. Frames touch
 * each other; the gap between keycaps is drawn inside them.
 */
export function layOutKeys(rows, {width, height}) {
  const rowHeight = (height - BOTTOM_PADDING) / rows.length;

  return rows.flatMap((row, rowIndex) => {
    const totalSpan = row.reduce((sum, key) => sum + key.span, 0);
    const spanWidth = (width - 2 * HORIZONTAL_PADDING) / totalSpan;
    let left = HORIZONTAL_PADDING;

    return row.flatMap(key => {
      const frame = {
        left,
        top: rowIndex * rowHeight,
        width: key.span * spanWidth,
        height: rowHeight,
      };
      left += frame.width;
      return key.name ? [{...key, frame}] : [];
    });
  });
}
