// The syllables that the phonetic box shows.

import {getPinyin, getPinyinInitial} from '../../zhuyin/syllables.js';
import {TONE_MARKS} from '../../zhuyin/symbols.js';
import {NO_TONE} from '../lattice/syllableGraph.js';

/**
 * Divides the box's own symbols into syllable arcs. The division follows
 * `path`, the first candidate, wherever that reads the key runs literally.
 */
export function parseLiteralArcs({columns, literalArc}, path) {
  const pathArcByEnd = new Map();
  for (const match of path) {
    for (let span = match.span; span.length > 0; span = span.previous) {
      const {arc} = span;
      if (arc.isLiteral && (arc.start === 0 || columns[arc.start].literalArc)) {
        pathArcByEnd.set(arc.end, arc);
      }
    }
  }
  const arcs = [];
  let arc = pathArcByEnd.get(literalArc.end) ?? literalArc;
  while (arc) {
    arcs.push(arc);
    arc = pathArcByEnd.get(arc.start) ?? columns[arc.start].literalArc;
  }
  return arcs.reverse();
}

export function formatPinyin(arcs) {
  return arcs
    .map(({spelling, isPartial}) =>
      isPartial && spelling.length === 1
        ? getPinyinInitial(spelling)
        : getPinyin(spelling),
    )
    .join(' ');
}

export function listSymbols(arcs) {
  return arcs
    .map(({spelling, tone}) =>
      tone === NO_TONE ? spelling : spelling + TONE_MARKS[tone - 1],
    )
    .join('')
    .split('');
}
