// Divides the box's own symbols into syllables, with no other split of a key run.

/**
 * `literalArcs[column]` is the last syllable of such a parse up to that column,
 * or null if there is none. The parse starts at column `origin`.
 */
function continuesParse(arc, literalArcs, origin) {
  return (
    arc.isLiteral &&
    (arc.start === origin ||
      (arc.start > origin && literalArcs[arc.start] !== null))
  );
}

/** The longest of `arcs` that continues a parse; the first of equals. */
export function chooseLiteralArc(arcs, literalArcs, origin) {
  let longest = null;
  for (const arc of arcs) {
    const isLonger = longest === null || arc.start < longest.start;
    if (isLonger && continuesParse(arc, literalArcs, origin)) {
      longest = arc;
    }
  }
  return longest;
}

export function isOneSyllable({literalArcs, origin, end}) {
  return literalArcs[end].start === origin && !literalArcs[end].isPartial;
}

/** The arcs of a whole parse, which follows `preferredArcs` where it can. */
export function traceLiteralArcs({literalArcs, origin, end}, preferredArcs) {
  const arcs = [];
  let index = preferredArcs.length - 1;
  for (
    let column = end;
    column > origin;
    column = arcs[arcs.length - 1].start
  ) {
    while (index > 0 && preferredArcs[index].end > column) {
      index--;
    }
    const arc = preferredArcs[index];
    const isUsable =
      arc?.end === column && continuesParse(arc, literalArcs, origin);
    arcs.push(isUsable ? arc : literalArcs[column]);
  }
  return arcs.reverse();
}
