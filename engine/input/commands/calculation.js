// Calculator mode. A calculation is `{expression, displayText, hasError, candidates}`,
// where `expression` is what follows the leading '='.

import {
  evaluateExpression,
  MAX_EXPRESSION_LENGTH,
} from '../../calculator/calculator.js';
import {NO_PREDICTIONS} from '../inputState.js';
import {createTransition} from '../transition.js';
import {commitText} from './host.js';

export const CALCULATOR_PREFIX = '=';

function setExpression(state, expression) {
  const {status, resultText, displayText} = evaluateExpression(expression);
  const candidates =
    status === 'ok'
      ? [{text: resultText}, {text: `${displayText} = ${resultText}`}]
      : [];
  return createTransition({
    ...state,
    panel: null,
    calculation: {
      expression,
      displayText,
      hasError: status === 'error',
      candidates,
    },
  });
}

export function startCalculation(state) {
  return setExpression({...state, predictions: NO_PREDICTIONS}, '');
}

export function endCalculation(state) {
  return {...state, calculation: null, panel: null};
}

export function appendToExpression(state, character) {
  const {expression} = state.calculation;
  return expression.length < MAX_EXPRESSION_LENGTH
    ? setExpression(state, expression + character)
    : createTransition(state);
}

/** Deletes the last character. Deleting the leading '=' leaves the calculator. */
export function deleteFromExpression(state) {
  const {expression} = state.calculation;
  return expression === ''
    ? createTransition(endCalculation(state))
    : setExpression(state, expression.slice(0, -1));
}

/** Commits the candidate at `slotIndex`, if there is one. */
export function commitResult(state, slotIndex) {
  const candidate = state.calculation.candidates[slotIndex];
  return candidate
    ? commitText(endCalculation(state), candidate.text)
    : createTransition(state);
}

/** Commits the result. With nothing after it, the '=' was meant as text. */
export function commitCalculation(state) {
  return state.calculation.expression === ''
    ? commitText(endCalculation(state), CALCULATOR_PREFIX)
    : commitResult(state, 0);
}
