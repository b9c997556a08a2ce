import {createBinding} from '../devices/bindings.js';
import {hasSelectionKeys} from '../inputState.js';
import {resolveSpace} from './editingKeys.js';
import {getHardwareLayoutId, isZhuyinKey} from './zhuyinKeys.js';

/** False for 0 where it is a digit of an expression, or ㄢ of the four-row layout. */
export function canBindingSelect(binding, isCalculating, layoutId) {
  return isCalculating ? binding !== '0' : !isZhuyinKey(layoutId, binding);
}

function findSlotIndex(state, binding, context) {
  if (!hasSelectionKeys(state, context.settings)) {
    return state.predictions.length > 0
      ? context.profile.predictionBindings.indexOf(binding)
      : -1;
  }
  const layoutId = getHardwareLayoutId(context);
  return canBindingSelect(binding, Boolean(state.calculation), layoutId)
    ? context.profile.selectionBindings.findIndex(slotBindings =>
        slotBindings.includes(binding),
      )
    : -1;
}

/** Returns null when `binding` selects nothing now. */
export function resolveSelectionKey(state, binding, context) {
  const slotIndex = findSlotIndex(state, binding, context);
  if (binding === 'Space' && slotIndex === 0) {
    return resolveSpace(state, context.settings);
  }
  return slotIndex === -1 ? null : {type: 'selectCandidate', slotIndex};
}

/** True for Sym+H and the like, which type nothing even when the bar is empty. */
export function isSelectionChord({key, heldNames}, {predictionBindings}) {
  return (
    heldNames.includes('Sym') &&
    predictionBindings.includes(createBinding('Sym', key))
  );
}
