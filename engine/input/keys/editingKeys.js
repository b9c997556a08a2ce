// Space, Enter and Backspace, as the hardware and soft keyboards share them.

import {getMode, hasSelectionKeys} from '../inputState.js';

export function resolveSpace(state, settings) {
  const isAfterBareEqualsSign = state.calculation?.expression === '';
  return hasSelectionKeys(state, settings) && !isAfterBareEqualsSign
    ? {type: 'selectWithSpace'}
    : {type: 'typeCharacter', character: ' '};
}

/** Returns null when the box is empty, and Enter belongs to the host. */
export function resolveEnter({composition, calculation}) {
  if (composition) {
    return {type: 'commitBareSymbols'};
  }
  return calculation ? {type: 'commitCalculation'} : null;
}

/** A held key repeats its first command, so emptying the box deletes no committed text. */
export function resolveBackspace(state) {
  return getMode(state) === 'idle'
    ? {type: 'deleteHostCharacter'}
    : {type: 'deleteFromBox'};
}
