/**
 * Viterbi beam search, one lattice column at a time. A beam is the best
 * hypotheses that end at a column, cheapest first.
 *
 * Each column is pruned three times, each time by a score that takes longer to
 * compute: the look-ahead cost, the model's estimate and the model's exact cost.
 */

import {STATE_LENGTH} from '../languageModel/languageModel.js';
import {UNLIMITED_COST} from '../lattice/wordLookup.js';
import {createBoundedQueue} from './boundedQueue.js';
import {getJointCost} from './hypothesis.js';

// Each stage keeps a count of entries, within a width of cost above its best.
const MAX_SPAN_COUNT = 12;
const SPAN_WIDTH = 750;
const FULL_MATCH_LIMITS = {maxCount: 28, maxUserCount: 6};
const PARTIAL_MATCH_LIMITS = {maxCount: 20, maxUserCount: 2};
const MAX_ESTIMATE_COUNT = 16;
const ESTIMATE_WIDTH = 750;
const BEAM_SIZE = 8;
const BEAM_WIDTH = 650;

/** The model gives every continuation of two such hypotheses nearly the same cost. */
function hasSameLastWords(first, second) {
  return (
    first.match.word.key === second.match.word.key &&
    first.previous.match?.word.key === second.previous.match?.word.key
  );
}

function findWinner(beam, hypothesis) {
  for (let index = 0; index < beam.length; index++) {
    if (hasSameLastWords(beam[index], hypothesis)) {
      return beam[index];
    }
  }
  return null;
}

export function createBeamSearch({findMatches, getMinWordCost}, scorer) {
  const {estimateWordCost, extendHypothesis} = scorer;
  const spanQueue = createBoundedQueue(MAX_SPAN_COUNT, SPAN_WIDTH);
  const estimateQueue = createBoundedQueue(MAX_ESTIMATE_COUNT, ESTIMATE_WIDTH);
  const exactQueue = createBoundedQueue(MAX_ESTIMATE_COUNT, BEAM_WIDTH);

  /** The best span goes first, so that the cost limit tightens early. */
  function enqueueSpans(columns, spans) {
    spanQueue.reset(UNLIMITED_COST);
    for (let index = 0; index < spans.length; index++) {
      const span = spans[index];
      const {beam} = columns[span.start];
      const spanCost =
        beam.length > 0 ? getJointCost(beam[0], span) : UNLIMITED_COST;
      if (spanCost < spanQueue.maxCost) {
        const cost = spanCost + getMinWordCost(span);
        if (cost < spanQueue.maxCost) {
          spanQueue.insert(cost, span, beam);
        }
      }
    }
  }

  /** The inner loop: each word of `span` after each hypothesis of `beam`. */
  function enqueueEstimates(span, beam) {
    const maxCost = estimateQueue.maxCost - getJointCost(beam[0], span);
    const limits = span.isPartial ? PARTIAL_MATCH_LIMITS : FULL_MATCH_LIMITS;
    const matches = findMatches(span, maxCost, limits);
    for (let matchIndex = 0; matchIndex < matches.length; matchIndex++) {
      const match = matches[matchIndex];
      const {word, lookaheadCost} = match;
      for (let index = 0; index < beam.length; index++) {
        const hypothesis = beam[index];
        const jointCost = getJointCost(hypothesis, match);
        if (jointCost + lookaheadCost >= estimateQueue.maxCost) {
          break;
        }
        const cost = jointCost + estimateWordCost(hypothesis, word);
        if (cost < estimateQueue.maxCost) {
          estimateQueue.insert(cost, hypothesis, match);
        }
      }
    }
  }

  function enqueueHypotheses() {
    const {size, firsts, seconds} = estimateQueue;
    const states = new Int32Array(size * STATE_LENGTH);
    exactQueue.reset(UNLIMITED_COST);
    for (let index = 0; index < size; index++) {
      const hypothesis = extendHypothesis(
        firsts[index],
        seconds[index],
        states,
        index * STATE_LENGTH,
      );
      if (hypothesis.cost < exactQueue.maxCost) {
        exactQueue.insert(hypothesis.cost, hypothesis, null);
      }
    }
  }

  function recombineHypotheses() {
    const beam = [];
    for (let index = 0; index < exactQueue.size; index++) {
      const hypothesis = exactQueue.firsts[index];
      const winner = findWinner(beam, hypothesis);
      if (winner !== null) {
        (winner.rivals ??= []).push(hypothesis);
      } else if (beam.length < BEAM_SIZE) {
        beam.push(hypothesis);
      }
    }
    return beam;
  }

  /** Returns the beam of the paths below `maxCost` that end with one of `spans`. */
  return function searchColumn(columns, spans, maxCost) {
    enqueueSpans(columns, spans);
    estimateQueue.reset(maxCost);
    for (let index = 0; index < spanQueue.size; index++) {
      enqueueEstimates(spanQueue.firsts[index], spanQueue.seconds[index]);
    }
    enqueueHypotheses();
    return recombineHypotheses();
  };
}
