/**
 * Keyboard layouts. A LayoutKey is `{letter, symbols, isTone}`: `symbols[0]`
 * takes one press and `symbols[1]` two, and `isTone` says that one of them is a
 * tone mark.
 */

import layouts from '../../assets/data/layouts.json' with {type: 'json'};

/** `layoutId` is 'dachen26' or 'dachen'. Returns `{id, rows: LayoutKey[][]}`. */
export function getLayout(layoutId) {
  return layouts.find(layout => layout.id === layoutId);
}

function findKey(layout, predicate) {
  for (const row of layout.rows) {
    const key = row.find(predicate);
    if (key) {
      return key;
    }
  }
  return null;
}

/** Returns the LayoutKey of a lower-case `letter`, or null. */
export function findLayoutKey(layout, letter) {
  return findKey(layout, key => key.letter === letter);
}

/** Returns the `{letter, pressCount}` that types `symbol`, or null. */
export function findSymbolKey(layout, symbol) {
  const key = findKey(layout, ({symbols}) => symbols.includes(symbol));
  return (
    key && {letter: key.letter, pressCount: key.symbols.indexOf(symbol) + 1}
  );
}
