/**
 * A hypothesis is a path through the word lattice:
 *
 * - `match`, `previous`: its last word, and the hypothesis that this extends
 * - `cost`: its total, which is the least of its totals in each typing style
 * - `states`, `stateOffset`: its language model state
 * - `successors`: the user's bigrams after its last word, or null
 * - `rivals`: the costlier hypotheses that were recombined into it, or null
 */

import {createContextState} from '../context.js';
import {
  LAST_INITIAL_DISCOUNT,
  START_COSTS,
  SWITCH_COSTS,
} from '../lattice/typingStyles.js';
import {adaptCost} from '../userModel.js';

/** People also commit in the middle of a clause, after any word. */
const MAX_END_COST = 450;

/** The cost of `hypothesis` and a span or match, in the style that suits both. */
export function getJointCost(hypothesis, reading) {
  const toned = hypothesis.tonedCost + reading.tonedCost;
  const toneless = hypothesis.tonelessCost + reading.tonelessCost;
  const initials = hypothesis.initialsCost + reading.initialsCost;
  const spelled = toned < toneless ? toned : toneless;
  return spelled < initials ? spelled : initials;
}

function getEndDiscount({previous, match}) {
  if (match === null || match.span.arc.isSyllable) {
    return 0;
  }
  const discountedMatch = {
    tonedCost: match.tonedCost - LAST_INITIAL_DISCOUNT,
    tonelessCost: match.tonelessCost - LAST_INITIAL_DISCOUNT,
    initialsCost: match.initialsCost,
  };
  return (
    getJointCost(previous, match) - getJointCost(previous, discountedMatch)
  );
}

export function createScorer(resources) {
  const {model, userLexicon} = resources;

  /** The empty path after the hanzi of `previousWords`. */
  function createStartHypothesis(previousWords) {
    return {
      match: null,
      previous: null,
      cost: 0,
      tonedCost: START_COSTS.tonedCost,
      tonelessCost: START_COSTS.tonelessCost,
      initialsCost: START_COSTS.initialsCost,
      states: createContextState(previousWords, resources),
      stateOffset: 0,
      successors: userLexicon.getSuccessors(previousWords.at(-1)),
      rivals: null,
    };
  }

  function estimateWordCost(previous, word) {
    const cost = model.estimateCost(
      previous.states,
      previous.stateOffset,
      word.wordId,
    );
    return word.userWord === null
      ? cost
      : adaptCost(cost, word, previous.successors);
  }

  /** Appends `match` at its exact cost, and writes the new state to `states`. */
  function extendHypothesis(previous, match, states, stateOffset) {
    const {word} = match;
    const modelCost = model.appendWord(
      previous.states,
      previous.stateOffset,
      word.wordId,
      states,
      stateOffset,
    );
    const wordCost =
      word.userWord === null
        ? modelCost
        : adaptCost(modelCost, word, previous.successors);
    const cost = getJointCost(previous, match) + wordCost;
    return {
      match,
      previous,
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
      states,
      stateOffset,
      successors:
        word.userWord && userLexicon.getSuccessors(word.userWord.hanzi),
      rivals: null,
    };
  }

  /**
   * Returns `{hypothesis, cost}` for a composition that ends here. Several words
   * are scored as a whole clause. One word is not, because many people type word
   * by word: 超級 cannot end a clause, and yet it is meant more often than 超急.
   */
  function endSentence(hypothesis) {
    const {previous, match, cost, states, stateOffset} = hypothesis;
    const finalCost =
      previous?.match === null
        ? Math.min(cost, getJointCost(previous, match) + match.word.unigramCost)
        : cost + Math.min(model.getEndCost(states, stateOffset), MAX_END_COST);
    return {hypothesis, cost: finalCost - getEndDiscount(hypothesis)};
  }

  return {
    createStartHypothesis,
    estimateWordCost,
    extendHypothesis,
    endSentence,
  };
}
