/**
 * A span is a chain of syllable arcs whose first symbols start some word. It
 * holds its node in the bundled and the user trie, the rhyme key and mask that
 * filter those nodes' words, and its cost in each typing style.
 */

import {NO_NODE} from '../languageModel/ngramTable.js';
import {ROOT_NODE} from '../lexicon/format.js';
import {appendRhyme} from '../lexicon/syllableCode.js';
import {NO_TONE} from './syllableGraph.js';

/** Bounds the spans of ambiguous input. A span this costly in every style is dropped. */
const MAX_SPAN_COST = 2000;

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
    hasToneMark: false,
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
    for (let index = 0; index < previousSpans.length; index++) {
      const span = previousSpans[index];
      const tonedCost = span.tonedCost + arc.tonedCost;
      const tonelessCost = span.tonelessCost + arc.tonelessCost;
      const initialsCost = span.initialsCost + arc.initialsCost;
      if (Math.min(tonedCost, tonelessCost, initialsCost) > MAX_SPAN_COST) {
        continue;
      }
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
        hasToneMark: span.hasToneMark || arc.tone !== NO_TONE,
        tonedCost,
        tonelessCost,
        initialsCost,
      });
    }
  }
  return spans;
}
