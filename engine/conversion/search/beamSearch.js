/**
 * Viterbi beam search, one lattice column at a time.
 *
 * A beam is `{hypotheses, states}`: the best paths to a column, cheapest first,
 * and their language model states. A hypothesis is `{cost, match, previous}`,
 * with its total in each typing style, and `rivals`: the costlier hypotheses
 * that were recombined into it.
 *
 * Each column is pruned three times, each by a dearer score than the last: the
 * look-ahead cost, the model's estimate, and the model's exact cost.
 */

import {STATE_LENGTH} from '../languageModel/languageModel.js';
import {START_COSTS, SWITCH_COSTS} from '../lattice/typingStyles.js';
import {createBoundedQueue} from './boundedQueue.js';

const MAX_SPAN_COUNT = 40;
const SPAN_WIDTH = 2500;
const MAX_SPAN_MATCH_COUNT = 32;
const MAX_ESTIMATE_COUNT = 24;
const ESTIMATE_WIDTH = 1000;
const BEAM_SIZE = 12;
const BEAM_WIDTH = 900;

export const UNLIMITED_COST = 2 ** 29;

/** The cost of `hypothesis` and `reading` in the style that suits both best. */
export function getJointCost(hypothesis, reading) {
  const toned = hypothesis.tonedCost + reading.tonedCost;
  const toneless = hypothesis.tonelessCost + reading.tonelessCost;
  const initials = hypothesis.initialsCost + reading.initialsCost;
  const spelled = toned < toneless ? toned : toneless;
  return spelled < initials ? spelled : initials;
}

function hasSameLastWords(first, second) {
  return (
    first.match.word.key === second.match.word.key &&
    first.previous.match?.word.key === second.previous.match?.word.key
  );
}

export function createBeamSearch(resources, findMatches) {
  const {lexicon, model, userLexicon, userModel} = resources;
  const spanQueue = createBoundedQueue(MAX_SPAN_COUNT, SPAN_WIDTH);
  const estimateQueue = createBoundedQueue(MAX_ESTIMATE_COUNT, ESTIMATE_WIDTH);
  const exactQueue = createBoundedQueue(MAX_ESTIMATE_COUNT, BEAM_WIDTH);

  function createStartBeam(previousWords) {
    const states = new Int32Array(STATE_LENGTH);
    model.writeStartState(states, 0);
    for (const hanzi of previousWords) {
      model.appendWord(states, 0, lexicon.findWordId(hanzi), states, 0);
    }
    const hypothesis = {
      cost: 0,
      tonedCost: START_COSTS.tonedCost,
      tonelessCost: START_COSTS.tonelessCost,
      initialsCost: START_COSTS.initialsCost,
      match: null,
      previous: null,
      rivals: null,
      successors: userLexicon.getSuccessors(previousWords.at(-1)),
      stateOffset: 0,
    };
    return {hypotheses: [hypothesis], states};
  }

  function estimateExtensions(span, {hypotheses, states}, spanCost) {
    const maxCost = estimateQueue.maxCost - spanCost;
    const matches = findMatches(span, maxCost, MAX_SPAN_MATCH_COUNT);
    for (let matchIndex = 0; matchIndex < matches.length; matchIndex++) {
      const match = matches[matchIndex];
      const {word, lookaheadCost} = match;
      for (let index = 0; index < hypotheses.length; index++) {
        const hypothesis = hypotheses[index];
        const baseCost = getJointCost(hypothesis, match);
        if (baseCost + lookaheadCost >= estimateQueue.maxCost) {
          break;
        }
        let wordCost = model.estimateCost(
          states,
          hypothesis.stateOffset,
          word.wordId,
        );
        if (word.userWord !== null) {
          wordCost = userModel.adaptCost(wordCost, word, hypothesis.successors);
        }
        if (baseCost + wordCost < estimateQueue.maxCost) {
          estimateQueue.insert(baseCost + wordCost, hypothesis, match);
        }
      }
    }
  }

  function extendHypothesis(
    previous,
    match,
    previousStates,
    states,
    stateOffset,
  ) {
    const {word} = match;
    let wordCost = model.appendWord(
      previousStates,
      previous.stateOffset,
      word.wordId,
      states,
      stateOffset,
    );
    if (word.userWord !== null) {
      wordCost = userModel.adaptCost(wordCost, word, previous.successors);
    }
    const cost = getJointCost(previous, match) + wordCost;
    return {
      cost,
      tonedCost: Math.min(
        previous.tonedCost + match.tonedCost + wordCost,
        cost + SWITCH_COSTS.tonedCost,
      ),
      tonelessCost: Math.min(
        previous.tonelessCost + match.tonelessCost + wordCost,
        cost + SWITCH_COSTS.tonelessCost,
      ),
      initialsCost: Math.min(
        previous.initialsCost + match.initialsCost + wordCost,
        cost + SWITCH_COSTS.initialsCost,
      ),
      match,
      previous,
      rivals: null,
      successors:
        word.userWord && userLexicon.getSuccessors(word.userWord.hanzi),
      stateOffset,
    };
  }

  function recombineHypotheses() {
    const hypotheses = [];
    const maxCost = exactQueue.costs[0] + BEAM_WIDTH;
    for (let index = 0; index < exactQueue.size; index++) {
      const hypothesis = exactQueue.firsts[index];
      let winnerIndex = 0;
      while (
        winnerIndex < hypotheses.length &&
        !hasSameLastWords(hypotheses[winnerIndex], hypothesis)
      ) {
        winnerIndex++;
      }
      if (winnerIndex < hypotheses.length) {
        (hypotheses[winnerIndex].rivals ??= []).push(hypothesis);
      } else if (hypotheses.length < BEAM_SIZE && hypothesis.cost < maxCost) {
        hypotheses.push(hypothesis);
      }
    }
    return hypotheses;
  }

  /** The beam of the paths that end with a word of `spans` below `maxCost`. */
  function searchColumn(columns, spans, maxCost) {
    spanQueue.reset(maxCost);
    for (const span of spans) {
      const best = columns[span.start].beam.hypotheses[0];
      const hasWords =
        lexicon.entryStarts[span.node + 1] > lexicon.entryStarts[span.node] ||
        userLexicon.getNodeWords(span.userNode).length > 0;
      if (best && hasWords) {
        const cost = getJointCost(best, span);
        if (cost < spanQueue.maxCost) {
          spanQueue.insert(cost, span, null);
        }
      }
    }

    estimateQueue.reset(maxCost);
    for (let index = 0; index < spanQueue.size; index++) {
      const span = spanQueue.firsts[index];
      if (spanQueue.costs[index] < estimateQueue.maxCost) {
        estimateExtensions(
          span,
          columns[span.start].beam,
          spanQueue.costs[index],
        );
      }
    }

    exactQueue.reset(UNLIMITED_COST);
    const states = new Int32Array(estimateQueue.size * STATE_LENGTH);
    for (let index = 0; index < estimateQueue.size; index++) {
      if (estimateQueue.costs[index] > estimateQueue.maxCost) {
        break;
      }
      const match = estimateQueue.seconds[index];
      const hypothesis = extendHypothesis(
        estimateQueue.firsts[index],
        match,
        columns[match.span.start].beam.states,
        states,
        index * STATE_LENGTH,
      );
      if (hypothesis.cost < exactQueue.maxCost) {
        exactQueue.insert(hypothesis.cost, hypothesis, null);
      }
    }
    return {hypotheses: recombineHypotheses(), states};
  }

  return {createStartBeam, searchColumn};
}
