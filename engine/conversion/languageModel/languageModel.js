/**
 * The language model: a weighted sum of the costs of a trigram model and a
 * small network. Scoring allocates nothing.
 *
 * A state is STATE_LENGTH slots of the caller's Int32Array, at `offset`.
 */

import {
  BOUNDARY_ROW,
  FIRST_WORD_ROW,
  LANGUAGE_MODEL_FORMAT,
  STEPS_PER_NAT,
} from './format.js';
import {
  createNetworkScorer,
  NETWORK_STATE_LENGTH,
  SCORE_PER_NAT,
} from './networkScorer.js';
import {createNgramScorer, NGRAM_STATE_LENGTH} from './ngramTable.js';
import {readSections} from './sections.js';

/** Costs are non-negative integers: -ln(probability) times this. */
export const COST_PER_NAT = 100;
/** Stands for a word outside the lexicon. */
export const UNKNOWN_WORD_ID = -1;
/** Stands for a run of Latin letters or digits. */
export const FOREIGN_WORD_ID = -2;

const NETWORK_SLOT = NGRAM_STATE_LENGTH;
export const STATE_LENGTH = NETWORK_SLOT + NETWORK_STATE_LENGTH;

const COST_PER_STEP = COST_PER_NAT / STEPS_PER_NAT;

/** The network's score is relative to the unigram cost. `perWord` is in nats. */
const WEIGHTS = {trigram: 0.5, network: 0.6, unigram: 0.42, perWord: 0.2};

// The weights in fixed point, since an interpreter may allocate each fraction.
const FRACTION_BITS = 12;
const scaleWeight = (weight, unitsPerNat) =>
  Math.round((weight * (COST_PER_NAT << FRACTION_BITS)) / unitsPerNat);
const TRIGRAM_FACTOR = scaleWeight(WEIGHTS.trigram, STEPS_PER_NAT);
const UNIGRAM_FACTOR = scaleWeight(WEIGHTS.unigram, STEPS_PER_NAT);
const NETWORK_FACTOR = scaleWeight(WEIGHTS.network, SCORE_PER_NAT);
const PER_WORD_TERM = scaleWeight(WEIGHTS.perWord, 1);

/** Opens `bytes` without copying. Throws if they are truncated or of another version. */
export function openLanguageModel(bytes) {
  const sections = readSections(bytes, LANGUAGE_MODEL_FORMAT);
  const {wordTokens, wordCosts, unigramCosts} = sections;
  const {predictionStarts, predictionTokens, completionCosts, tokenWordIds} =
    sections;
  const ngrams = createNgramScorer(sections);
  const network = createNetworkScorer(sections);
  const discardedState = new Int32Array(STATE_LENGTH);

  /** Writes the state at the start of a clause. */
  function writeStartState(states, offset) {
    ngrams.writeStartState(states, offset);
    network.writeStartState(states, offset + NETWORK_SLOT);
  }

  function getUnigramCost(wordId) {
    return unigramCosts[FIRST_WORD_ROW + wordId] * COST_PER_STEP;
  }

  /** A fast approximation of `appendWord`, from the trigrams alone. */
  function estimateCost(states, offset, wordId) {
    const row = FIRST_WORD_ROW + wordId;
    const tokenCost = ngrams.appendToken(
      states,
      offset,
      wordTokens[row],
      null,
      0,
    );
    return (tokenCost + wordCosts[row]) * COST_PER_STEP;
  }

  /** Returns the word's cost and writes the next state, in place if asked. */
  function appendWord(states, offset, wordId, nextStates, nextOffset) {
    const row = FIRST_WORD_ROW + wordId;
    const tokenCost = ngrams.appendToken(
      states,
      offset,
      wordTokens[row],
      nextStates,
      nextOffset,
    );
    const networkOffset = offset + NETWORK_SLOT;
    const networkScore = network.getScore(states, networkOffset, row);
    network.writeNextState(
      states,
      networkOffset,
      row,
      nextStates,
      nextOffset + NETWORK_SLOT,
    );
    const cost =
      TRIGRAM_FACTOR * (tokenCost + wordCosts[row]) +
      UNIGRAM_FACTOR * unigramCosts[row] -
      NETWORK_FACTOR * networkScore +
      PER_WORD_TERM;
    return cost > 0 ? cost >> FRACTION_BITS : 0;
  }

  /** The cost of ending the clause in this state. */
  function getEndCost(states, offset) {
    return appendWord(
      states,
      offset,
      BOUNDARY_ROW - FIRST_WORD_ROW,
      discardedState,
      0,
    );
  }

  /** Ranks the words that training allows after the last one, best first. */
  function getNextWordIds(states, offset, count) {
    const token = ngrams.getLastToken(states, offset);
    const predictions = [];
    const end = predictionStarts[token + 1];
    for (let index = predictionStarts[token]; index < end; index++) {
      const wordId = tokenWordIds[predictionTokens[index]];
      const cost = Math.min(
        appendWord(states, offset, wordId, discardedState, 0),
        completionCosts[index] * COST_PER_STEP,
      );
      predictions.push({wordId, cost});
    }
    return predictions
      .sort((first, second) => first.cost - second.cost)
      .slice(0, count)
      .map(prediction => prediction.wordId);
  }

  return {
    wordCount: wordTokens.length - FIRST_WORD_ROW,
    writeStartState,
    getUnigramCost,
    estimateCost,
    appendWord,
    getEndCost,
    getNextWordIds,
  };
}
