/**
 * A span is a chain of syllable arcs whose first symbols start some word. It
 * holds its node in the bundled and the user trie, the rhyme key and mask that
 * filter those nodes' words, and its cost in each typing style.
 */

import {NO_NODE} from '../languageModel/ngramTable.js';
import {ROOT_NODE} from '../lexicon/format.js';
import {appendRhyme} from '../lexicon/syllableCode.js';

/**
 * ㄧ is both a syllable and an initial, so a user word of many ㄧ doubles the spans
 * with every key. Real text stays well under this limit for a column.
 */
const MAX_EXTENDED_SPAN_COUNT = 400;

export function createEmptySpan(start) {
  return {
    start,
    length: 0,
    previous: null,
    arc: null,
    node: ROOT_NODE,
    userNode: ROOT_NODE,
    rhymeKey: 0,
    rhymeMask: 0,
    pressCost: 0,
    isPartial: false,
    tonedCost: 0,
    tonelessCost: 0,
    initialsCost: 0,
  };
}

/** Appends each of `arcs` to the spans that end where it starts. */
export function extendSpans(columns, arcs, {lexicon, userLexicon}) {
  const spans = [];
  for (const arc of arcs) {
    const previousSpans = columns[arc.start].spans;
    const count = Math.min(previousSpans.length, MAX_EXTENDED_SPAN_COUNT);
    for (let index = 0; index < count; index++) {
      const span = previousSpans[index];
      const node = lexicon.findChildNode(span.node, arc.firstSymbol);
      const userNode = userLexicon.findChildNode(
        span.userNode,
        arc.firstSymbol,
      );
      if (node === NO_NODE && userNode === NO_NODE) {
        continue;
      }
      spans.push({
        start: span.start,
        length: span.length + 1,
        previous: span,
        arc,
        node,
        userNode,
        rhymeKey: appendRhyme(span.rhymeKey, arc.rhyme & arc.rhymeMask),
        rhymeMask: appendRhyme(span.rhymeMask, arc.rhymeMask),
        pressCost: span.pressCost + arc.pressCost,
        isPartial: span.isPartial || arc.isPartial,
        tonedCost: span.tonedCost + arc.tonedCost,
        tonelessCost: span.tonelessCost + arc.tonelessCost,
        initialsCost: span.initialsCost + arc.initialsCost,
      });
    }
  }
  return spans;
}
