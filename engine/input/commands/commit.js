// Moves the content of the phonetic box into the host field.

import {FIRST_TONE} from '../../zhuyin/symbols.js';
import {canLearn} from '../inputState.js';
import {getOutputText} from '../outputScript.js';
import {chainTransition, createTransition} from '../transition.js';
import {commitCalculation} from './calculation.js';
import {setKeyRuns} from './composition.js';
import {commitText} from './host.js';
import {updatePredictions} from './predictions.js';

const CONTEXT_WORD_COUNT = 2;

function joinPhrase(words) {
  return {
    hanzi: words.map(word => word.hanzi).join(''),
    zhuyin: words.map(word => word.zhuyin).join(' '),
  };
}

/** Commits and records a candidate's words. Leaves the phonetic box as it is. */
export function commitWords(state, candidate, context, phrase) {
  const {words} = candidate;
  const {previousWords} = state;
  const commit = commitText(
    state,
    getOutputText(candidate, context.settings.script),
  );
  const nextState = {
    ...commit.state,
    previousWords: [...previousWords, ...words.map(({hanzi}) => hanzi)].slice(
      -CONTEXT_WORD_COUNT,
    ),
  };
  if (!canLearn(state, context)) {
    return createTransition(nextState, ...commit.effects);
  }
  const previousWord = previousWords[previousWords.length - 1] ?? null;
  return createTransition(nextState, ...commit.effects, {
    type: 'recordCommit',
    commit: {words, previousWord, phrase},
  });
}

function commitPrefix(state, candidate, context) {
  const composition = {
    ...state.composition,
    chosenWords: [...state.composition.chosenWords, ...candidate.words],
  };
  return chainTransition(
    commitWords({...state, composition}, candidate, context),
    nextState =>
      createTransition(
        setKeyRuns(nextState, candidate.remainingKeyRuns, context),
      ),
  );
}

/** Commits a conversion or a prediction. A prefix leaves its remainder in the box. */
export function commitCandidate(state, candidate, context) {
  if (candidate.remainingKeyRuns.length > 0) {
    return commitPrefix(state, candidate, context);
  }
  const chosenWords = state.composition?.chosenWords ?? [];
  const phrase =
    chosenWords.length > 0
      ? joinPhrase([...chosenWords, ...candidate.words])
      : undefined;
  return chainTransition(
    commitWords(setKeyRuns(state, [], context), candidate, context, phrase),
    nextState => createTransition(updatePredictions(nextState, context)),
  );
}

/** Commits `symbols` as Zhuyin text, in which the first tone is unmarked. */
export function commitSymbols(state, symbols) {
  return commitText(
    state,
    symbols.filter(symbol => symbol !== FIRST_TONE).join(''),
  );
}

export function commitBareSymbols(state, command, context) {
  return commitSymbols(
    setKeyRuns(state, [], context),
    state.composition.conversion.symbols,
  );
}

/** Commits candidate 1 until the box is empty. Symbols with no candidate go out bare. */
function commitComposition(state, context) {
  if (!state.composition) {
    return createTransition(state);
  }
  const [candidate] = state.composition.candidates;
  return chainTransition(
    candidate
      ? commitCandidate(state, candidate, context)
      : commitBareSymbols(state, null, context),
    nextState => commitComposition(nextState, context),
  );
}

/**
 * Commits the content of the box, then runs `reduceNext`. An expression with no
 * result cannot be committed: it stays in the box, and `reduceNext` is skipped.
 */
export function runAfterCommit(state, context, reduceNext) {
  const commit = state.calculation
    ? commitCalculation(state)
    : commitComposition(state, context);
  return commit.state.calculation
    ? commit
    : chainTransition(commit, reduceNext);
}

/** Wraps the reducer of a command that must not overtake the content of the box. */
export function withBoxCommitted(reduceCommand) {
  return (state, command, context) =>
    runAfterCommit(state, context, nextState =>
      reduceCommand(nextState, command, context),
    );
}
