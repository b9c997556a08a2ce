import {getModifierName} from '../modifiers.js';
import {createBinding} from './bindings.js';

export const INITIAL_BINDING_CAPTURE = {heldModifiers: [], isLoneTap: false};

function createChord(heldModifiers, key) {
  return createBinding(heldModifiers.map(getModifierName).join('+'), key);
}

/**
 * Reads one binding from normalized key events and returns `{state, binding}`.
 * A modifier counts as a key of its own when it is released without a chord.
 */
export function reduceBindingCapture(state, {key, action, isRepeat}) {
  const otherModifiers = state.heldModifiers.filter(held => held !== key);

  if (isRepeat) {
    return {state, binding: null};
  }
  if (action === 'up') {
    const isTap = state.isLoneTap && state.heldModifiers.includes(key);
    return {
      state: {...state, heldModifiers: otherModifiers},
      binding: isTap ? key : null,
    };
  }
  if (getModifierName(key)) {
    return {
      state: {
        heldModifiers: [...otherModifiers, key],
        isLoneTap: otherModifiers.length === 0,
      },
      binding: null,
    };
  }
  return {
    state: {...state, isLoneTap: false},
    binding: createChord(state.heldModifiers, key),
  };
}
