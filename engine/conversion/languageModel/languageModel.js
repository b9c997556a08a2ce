import {
  BOUNDARY_TOKEN,
  CHARACTER_ORDER,
  LANGUAGE_MODEL_FORMAT,
  NGRAM_TABLE_FORMAT,
  STEPS_PER_NAT,
  WORD_ORDER,
} from './format.js';
import {createNgramScorer, NO_NODE} from './ngramTable.js';
import {readSections} from './sections.js';

/** Costs are integers: -ln(probability) times this. */
export const COST_PER_NAT = 100;
export const UNKNOWN_WORD_ID = -1;

const CHARACTER_SLOT = WORD_ORDER - 1;
export const STATE_LENGTH = CHARACTER_SLOT + CHARACTER_ORDER - 1;

const COST_PER_STEP = COST_PER_NAT / STEPS_PER_NAT;
const WORD_WEIGHT = 6;
const CHARACTER_WEIGHT = 4;

export function openLanguageModel(bytes) {
  const sections = readSections(bytes, LANGUAGE_MODEL_FORMAT);
  const {wordTokens, wordCosts, unigramCosts, spellingStarts, spellings} =
    sections;
  const {tokenWordIds, predictionFlags} = sections;
  const wordTable = readSections(sections.wordTable, NGRAM_TABLE_FORMAT);
  const appendWordToken = createNgramScorer(wordTable, WORD_ORDER);
  const appendCharacterToken = createNgramScorer(
    readSections(sections.characterTable, NGRAM_TABLE_FORMAT),
    CHARACTER_ORDER,
  );
  const discardedState = new Int32Array(STATE_LENGTH);

  function writeStartState(states, offset) {
    states.fill(NO_NODE, offset, offset + STATE_LENGTH);
    states[offset] = BOUNDARY_TOKEN;
    states[offset + CHARACTER_SLOT] = BOUNDARY_TOKEN;
  }

  function getUnigramCost(wordId) {
    return unigramCosts[wordId + 1] * COST_PER_STEP;
  }

  function estimateCost(states, offset, wordId) {
    const row = wordId + 1;
    return (
      (appendWordToken(states, offset, wordTokens[row], discardedState, 0) +
        wordCosts[row]) *
      COST_PER_STEP
    );
  }

  function appendWord(states, offset, wordId, nextStates, nextOffset) {
    const row = wordId + 1;
    const wordSteps =
      appendWordToken(states, offset, wordTokens[row], nextStates, nextOffset) +
      wordCosts[row];
    const characterOffset = nextOffset + CHARACTER_SLOT;
    const start = spellingStarts[row];
    const end = spellingStarts[row + 1];
    let characterSteps = appendCharacterToken(
      states,
      offset + CHARACTER_SLOT,
      spellings[start],
      nextStates,
      characterOffset,
    );
    for (let index = start + 1; index < end; index++) {
      characterSteps += appendCharacterToken(
        nextStates,
        characterOffset,
        spellings[index],
        nextStates,
        characterOffset,
      );
    }
    return wordSteps * WORD_WEIGHT + characterSteps * CHARACTER_WEIGHT;
  }

  function getEndCost(states, offset) {
    const wordSteps = appendWordToken(
      states,
      offset,
      BOUNDARY_TOKEN,
      discardedState,
      0,
    );
    const characterSteps = appendCharacterToken(
      states,
      offset + CHARACTER_SLOT,
      BOUNDARY_TOKEN,
      discardedState,
      0,
    );
    return wordSteps * WORD_WEIGHT + characterSteps * CHARACTER_WEIGHT;
  }

  function getNextWordIds(states, offset, count) {
    const {tokens, costs, childStarts} = wordTable;
    const wordIds = new Set();
    for (let slot = WORD_ORDER - 2; slot >= 0; slot--) {
      const context = states[offset + slot];
      if (context === NO_NODE) {
        continue;
      }
      const nodes = [];
      for (
        let node = childStarts[context];
        node < childStarts[context + 1];
        node++
      ) {
        if (predictionFlags[node >> 3] & (1 << (node & 7))) {
          nodes.push(node);
        }
      }
      nodes.sort(
        (first, second) => costs[first] - costs[second] || first - second,
      );
      nodes.forEach(node => wordIds.add(tokenWordIds[tokens[node]]));
    }
    return [...wordIds].slice(0, count);
  }

  return {
    wordCount: wordTokens.length - 1,
    writeStartState,
    getUnigramCost,
    estimateCost,
    appendWord,
    getEndCost,
    getNextWordIds,
  };
}
