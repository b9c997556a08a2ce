// Typing and deleting characters, in the phonetic box or in the host.

import {isCalculatorCharacter} from '../../calculator/calculator.js';
import {NO_PREDICTIONS} from '../inputState.js';
import {toFullWidth} from '../punctuation.js';
import {createTransition} from '../transition.js';
import {
  appendToExpression,
  CALCULATOR_PREFIX,
  deleteFromExpression,
  startCalculation,
} from './calculation.js';
import {runAfterCommit} from './commit.js';
import {setKeyRuns} from './composition.js';
import {clearCursorContext, commitText, performMenuAction} from './host.js';

function insertCharacter(state, character) {
  if (state.language === 'english') {
    return commitText(state, character);
  }
  return character === CALCULATOR_PREFIX
    ? startCalculation(state)
    : commitText(state, toFullWidth(character, state.textBeforeCursor));
}

export function typeCharacter(state, {character}, context) {
  if (state.calculation && isCalculatorCharacter(character)) {
    return appendToExpression(state, character);
  }
  // The '=' that closes "=1+2=" commits the result and starts nothing new.
  const isClosingSign =
    state.calculation?.expression && character === CALCULATOR_PREFIX;
  return runAfterCommit(state, context, nextState =>
    isClosingSign
      ? createTransition(nextState)
      : insertCharacter(nextState, character),
  );
}

export function deleteFromBox(state, command, context) {
  if (state.composition) {
    const keyRuns = state.composition.keyRuns.slice(0, -1);
    return createTransition(setKeyRuns(state, keyRuns, context));
  }
  return state.calculation
    ? deleteFromExpression(state)
    : createTransition(state);
}

export function clearBox(state) {
  return createTransition({
    ...state,
    composition: null,
    calculation: null,
    predictions: NO_PREDICTIONS,
    panel: null,
  });
}

export function insertLineBreak(state) {
  return commitText(state, '\n');
}

export function pasteClip(state) {
  return state.isDeviceLocked
    ? createTransition(state)
    : performMenuAction(state, {action: 'paste'});
}

export function sendMessage(state) {
  return createTransition(clearCursorContext(state), {
    type: 'sendMessage',
    sessionId: state.sessionId,
  });
}
