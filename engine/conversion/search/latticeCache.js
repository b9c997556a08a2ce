// Decides how much of the last lattice the next conversion can reuse.

import {countSharedPresses, createDecoder} from './decoder.js';

/**
 * A full composition loses its oldest word every few keys, and decoding all the
 * rest again would stall those keys. A remainder this long keeps its columns.
 */
const MIN_REUSED_COLUMN_COUNT = 64;

/** Returns `getLattice(presses, previousWords)`. */
export function createLatticeCache(resources, options) {
  const {createLattice, moveOrigin, decodePresses} = createDecoder(
    resources,
    options,
  );
  let lattice = null;
  let latticeContext = null;

  /** Whether `presses` are the last lattice without its first word. */
  function isLongRemainder(presses) {
    const wordEnd = lattice.bestPath[0]?.span.arc.end;
    return (
      presses.length >= MIN_REUSED_COLUMN_COUNT &&
      presses.length === lattice.end - wordEnd &&
      presses.length === countSharedPresses(lattice, wordEnd, presses)
    );
  }

  function findReusableLattice(presses, previousWords, context) {
    if (lattice === null) {
      return null;
    }
    const {origin, end} = lattice;
    if (isLongRemainder(presses)) {
      return moveOrigin(lattice, end - presses.length, previousWords);
    }
    if (origin === 0) {
      return context === latticeContext ? lattice : null;
    }
    if (
      countSharedPresses(lattice, origin, presses) < MIN_REUSED_COLUMN_COUNT
    ) {
      return null;
    }
    return context === latticeContext
      ? lattice
      : moveOrigin(lattice, origin, previousWords);
  }

  return function getLattice(presses, previousWords) {
    const context = JSON.stringify([
      previousWords,
      resources.userLexicon.getVersion(),
    ]);
    const reusable = findReusableLattice(presses, previousWords, context);
    lattice = decodePresses(reusable ?? createLattice(previousWords), presses);
    // Later keys may have pruned every path with a word boundary at the origin.
    if (lattice.origin > 0 && lattice.bestPath.length === 0) {
      lattice = decodePresses(createLattice(previousWords), presses);
    }
    latticeContext = context;
    return lattice;
  };
}
