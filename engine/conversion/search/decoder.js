/**
 * The incremental decoder. A lattice has one immutable column for each key
 * press, and the next lattice shares them, so a key costs one new column however
 * long the composition is. A column holds:
 *
 * - `prefixes`, `arcs`, `finalArcs`: its part of the syllable graph
 * - `spans`: the chains of syllables that end here and can start a word
 * - `beam`: the best paths that end here
 *
 * The composition runs from column `origin` to column `end`.
 */

import {isSamePress} from '../lattice/keyPresses.js';
import {chooseLiteralArc} from '../lattice/literalParse.js';
import {createEmptySpan, extendSpans} from '../lattice/spans.js';
import {
  createEmptyPrefix,
  extendSyllableGraph,
} from '../lattice/syllableGraph.js';
import {TONELESS_TIER} from '../lattice/toneMatching.js';
import {createWordLookup, UNLIMITED_COST} from '../lattice/wordLookup.js';
import {NO_ENTRY} from '../lexicon/bundledLexicon.js';
import {createBeamSearch} from './beamSearch.js';
import {createScorer} from './hypothesis.js';
import {createLeadingWordLookup} from './leadingWords.js';
import {tracePath} from './nBest.js';
import {sortByCost} from './sortByCost.js';

/** How much an incomplete last syllable may cost above the best complete path. */
const FINAL_WIDTH = 300;

const EMPTY_COLUMN = {
  press: null,
  prefixes: [],
  arcs: [],
  finalArcs: [],
  spans: [],
  beam: [],
};

/** Whether a path is one word, typed in full, that only the user's lexicon has. */
function isOwnWord({previous, match}) {
  return (
    previous?.match === null &&
    match.word.entryIndex === NO_ENTRY &&
    match.tier < TONELESS_TIER
  );
}

/** How many of `presses` equal those of the columns after `start`. */
export function countSharedPresses({columns, end}, start, presses) {
  const maxCount = Math.min(presses.length, end - start);
  let count = 0;
  while (
    count < maxCount &&
    isSamePress(presses[count], columns[start + count + 1].press)
  ) {
    count++;
  }
  return count;
}

/** `options` are `{abbrevOn, toneOptional, singleTapOn}`. */
export function createDecoder(resources, options) {
  const scorer = createScorer(resources);
  const wordLookup = createWordLookup(resources, options);
  const searchColumn = createBeamSearch(wordLookup, scorer);

  /** The lattice of no presses, after the hanzi of `previousWords`. */
  function createLattice(previousWords) {
    const start = scorer.createStartHypothesis(previousWords);
    const column = {
      ...EMPTY_COLUMN,
      prefixes: [createEmptyPrefix(0)],
      spans: [createEmptySpan(0)],
      beam: [start],
    };
    return {
      columns: [column],
      literalArcs: [],
      origin: 0,
      end: 0,
      findLeadingWords: createLeadingWordLookup(wordLookup, scorer, start, 0),
    };
  }

  /** Drops the columns before `origin`, whose words are now `previousWords`. */
  function moveOrigin({columns, end}, origin, previousWords) {
    const start = scorer.createStartHypothesis(previousWords);
    return {
      columns: columns.slice().fill(EMPTY_COLUMN, 0, origin),
      literalArcs: new Array(origin).fill(null),
      origin,
      end,
      findLeadingWords: createLeadingWordLookup(
        wordLookup,
        scorer,
        start,
        origin,
      ),
    };
  }

  function createColumn(columns, press) {
    const {prefixes, arcs, finalArcs} = extendSyllableGraph(
      columns,
      press,
      options,
    );
    const spans = extendSpans(columns, arcs, resources);
    const beam = searchColumn(columns, spans, UNLIMITED_COST);
    spans.unshift(createEmptySpan(columns.length));
    return {press, prefixes, arcs, finalArcs, spans, beam};
  }

  /** A user's own word is listed anyway, so it does not hide the best sentence. */
  function findSentences(columns, finalSpans, origin) {
    const {spans, beam} = columns[columns.length - 1];
    const maxCost =
      beam.length > 0 ? beam[0].cost + FINAL_WIDTH : UNLIMITED_COST;
    let hypotheses = beam.filter(hypothesis => !isOwnWord(hypothesis));
    if (hypotheses.length === 0) {
      const laterSpans = spans.filter(
        span => span.start > origin && span.length > 0,
      );
      hypotheses = searchColumn(columns, laterSpans, UNLIMITED_COST);
    }
    hypotheses.push(...searchColumn(columns, finalSpans, maxCost));
    if (origin > 0) {
      hypotheses = hypotheses.filter(
        each => tracePath(each, origin).length > 0,
      );
    }
    return sortByCost(hypotheses.map(scorer.endSentence));
  }

  /**
   * Returns the lattice of `presses`, sharing the columns of `lattice` that
   * still hold. It also has:
   *
   * - `sentences`: the paths over all of it as `{hypothesis, cost}`, best first
   * - `bestPath`: the matches of the first; empty if there is none
   * - `wholeWords`: the words over all of it as `{match, cost}`
   * - `literalArcs`: see literalParse.js; the last is null for an impossible sequence
   */
  function decodePresses(lattice, presses) {
    const {origin, findLeadingWords} = lattice;
    const end = origin + presses.length;
    const sharedEnd = origin + countSharedPresses(lattice, origin, presses);
    const columns = lattice.columns.slice(0, sharedEnd + 1);
    const literalArcs = lattice.literalArcs.slice(0, sharedEnd);
    while (columns.length <= end) {
      columns.push(createColumn(columns, presses[columns.length - origin - 1]));
    }
    while (literalArcs.length <= end) {
      const {arcs} = columns[literalArcs.length];
      literalArcs.push(chooseLiteralArc(arcs, literalArcs, origin));
    }

    const {finalArcs, spans} = columns[end];
    literalArcs[end] ??= chooseLiteralArc(finalArcs, literalArcs, origin);
    const finalSpans = extendSpans(columns, finalArcs, resources);
    const sentences = findSentences(columns, finalSpans, origin);
    return {
      columns,
      literalArcs,
      origin,
      end,
      findLeadingWords,
      sentences,
      bestPath:
        sentences.length > 0 ? tracePath(sentences[0].hypothesis, origin) : [],
      wholeWords: findLeadingWords(spans).concat(findLeadingWords(finalSpans)),
    };
  }

  return {createLattice, moveOrigin, decodePresses};
}
