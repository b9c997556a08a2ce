// The geometry of a panel. A block is the three rows that hold the focus; its
// items are labelled with the letters at the same positions on the keyboard.

const HINT_ROWS = ['qwertyu', 'asdfghj', 'zxcvbnm'];
const COLUMN_COUNTS = {symbols: 7, candidates: 5, clipboard: 2};
const KAOMOJI_COLUMN_COUNT = 3;

export const BLOCK_ROW_COUNT = HINT_ROWS.length;

/** One block, so that every recent symbol has a key. */
export const MAX_RECENT_SYMBOL_COUNT = BLOCK_ROW_COUNT * COLUMN_COUNTS.symbols;

export function getColumnCount({type, tabs, tabIndex}) {
  return tabs[tabIndex].id === 'kaomoji'
    ? KAOMOJI_COLUMN_COUNT
    : COLUMN_COUNTS[type];
}

export function getPanelItems({tabs, tabIndex}) {
  return tabs[tabIndex].items;
}

/** Returns the letter of each item in a block, in item order. */
export function getHintKeys(panel) {
  return HINT_ROWS.flatMap(row => [...row.slice(0, getColumnCount(panel))]);
}

export function getBlockSize(panel) {
  return BLOCK_ROW_COUNT * getColumnCount(panel);
}

export function getBlockStartIndex(panel) {
  return panel.focusedIndex - (panel.focusedIndex % getBlockSize(panel));
}
