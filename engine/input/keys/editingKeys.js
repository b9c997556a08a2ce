// Space and Enter, as the hardware and soft keyboards share them.

import {hasSelectionKeys} from '../inputState.js';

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
