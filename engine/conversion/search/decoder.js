/**
 * The incremental decoder. It keeps one immutable column for each key press, so
 * a key costs one new column however long the composition is. A column holds:
 *
 * - `prefixes`, `arcs`, `finalArcs`: its part of the syllable graph
 * - `spans`: the chains of syllables that end here and can start a word
 * - `beam`: the best paths that end here
 * - `leadingWords`: the words that reach here from the first press
 * - `literalArc`: the last syllable of a parse of the box's own symbols
 */

import {isSamePress} from '../lattice/keyPresses.js';
import {createEmptySpan, extendSpans} from '../lattice/spans.js';
import {
  createEmptyPrefix,
  extendSyllableGraph,
} from '../lattice/syllableGraph.js';
import {createWordLookup} from '../lattice/wordLookup.js';
import {createBeamSearch, getJointCost, UNLIMITED_COST} from './beamSearch.js';
import {sortByCost} from './sortByCost.js';

/** An abbreviation lists this many words. Typing more of it finds the rest. */
const MAX_PARTIAL_MATCH_COUNT = 60;
/** The rarer words of a span are ordered by their unigram cost plus a back-off. */
const CONTEXT_MATCH_COUNT = 24;
const BACKOFF_COST = 100;
/** How much an incomplete last syllable may cost above the best complete path. */
const FINAL_WIDTH = 300;

export function createDecoder(resources, options) {
  const {model, userModel} = resources;
  const findMatches = createWordLookup(resources, options);
  const {createStartBeam, searchColumn} = createBeamSearch(
    resources,
    findMatches,
  );
  const startBeam = createStartBeam(options.previousWords);
  const columns = [
    {
      prefixes: [createEmptyPrefix(0)],
      spans: [createEmptySpan(0)],
      beam: startBeam,
      leadingWords: [],
      finalArcs: [],
      literalArc: null,
    },
  ];

  /** Returns `{match, cost}` for each word of the spans that start the input. */
  function findLeadingWords(spans) {
    const [start] = startBeam.hypotheses;
    const leadingWords = [];
    for (const span of spans) {
      if (span.start > 0) {
        continue;
      }
      const maxCount = span.isPartial ? MAX_PARTIAL_MATCH_COUNT : Infinity;
      findMatches(span, UNLIMITED_COST, maxCount).forEach((match, index) => {
        const {word} = match;
        let cost = word.unigramCost + BACKOFF_COST;
        if (index < CONTEXT_MATCH_COUNT) {
          cost = model.estimateCost(startBeam.states, 0, word.wordId);
          if (word.userWord !== null) {
            cost = userModel.adaptCost(cost, word, start.successors);
          }
        }
        leadingWords.push({match, cost: cost + getJointCost(start, match)});
      });
    }
    return leadingWords.length > 0
      ? sortByCost(leadingWords, each => each.cost)
      : leadingWords;
  }

  /** Prefers a whole syllable to a partial one, then the longer. */
  function chooseLiteralArc(arcs) {
    let best = null;
    for (const arc of arcs) {
      const isReachable =
        arc.isLiteral && (arc.start === 0 || columns[arc.start].literalArc);
      if (isReachable && (!best || arc.start < best.start)) {
        best = arc;
      }
    }
    return best;
  }

  function appendColumn(press) {
    const {prefixes, arcs, finalArcs} = extendSyllableGraph(
      columns,
      press,
      options,
    );
    const spans = extendSpans(columns, arcs, resources);
    const beam = searchColumn(columns, spans, UNLIMITED_COST);
    const leadingWords = findLeadingWords(spans);
    const literalArc = chooseLiteralArc(arcs);
    spans.push(createEmptySpan(columns.length));
    columns.push({
      press,
      prefixes,
      spans,
      beam,
      leadingWords,
      finalArcs,
      literalArc,
    });
  }

  function getSentences({hypotheses, states}) {
    return hypotheses.map(hypothesis => ({
      hypothesis,
      cost: hypothesis.cost + model.getEndCost(states, hypothesis.stateOffset),
    }));
  }

  /**
   * Returns the lattice of `presses`: its `columns`, the `sentences` that cover
   * it as `{hypothesis, cost}`, best first, the `wholeWords` that cover it, and
   * the `literalArc` that ends it, which is null for an impossible sequence.
   */
  return function decodePresses(presses) {
    let sharedCount = 0;
    while (
      sharedCount < Math.min(presses.length, columns.length - 1) &&
      isSamePress(presses[sharedCount], columns[sharedCount + 1].press)
    ) {
      sharedCount++;
    }
    columns.length = sharedCount + 1;
    presses.slice(sharedCount).forEach(appendColumn);

    const {beam, leadingWords, finalArcs, literalArc} = columns[presses.length];
    const finalSpans = extendSpans(columns, finalArcs, resources);
    const maxCost = (beam.hypotheses[0]?.cost ?? UNLIMITED_COST) + FINAL_WIDTH;
    const finalBeam = searchColumn(columns, finalSpans, maxCost);
    return {
      columns: columns.slice(),
      sentences: sortByCost(
        [...getSentences(beam), ...getSentences(finalBeam)],
        each => each.cost,
      ),
      wholeWords: leadingWords.concat(findLeadingWords(finalSpans)),
      literalArc: literalArc ?? chooseLiteralArc(finalArcs),
    };
  };
}
