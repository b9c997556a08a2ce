// A transition is `{state, effects}`: the result of every input reducer.

export function createTransition(state, ...effects) {
  return {state, effects};
}

/** Runs `reduceNext` on the transition's state and keeps the effects in order. */
export function chainTransition({state, effects}, reduceNext) {
  const next = reduceNext(state);
  return {state: next.state, effects: [...effects, ...next.effects]};
}
