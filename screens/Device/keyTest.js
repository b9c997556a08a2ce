/** No thumb presses a key again this soon after releasing it. */
const MAX_BOUNCE_MS = 30;

export const INITIAL_KEY_TEST = {
  lastPress: null,
  lastRelease: null,
  testedKeys: [],
  bounceMs: null,
};

/** `input` is `{nativeEvent, keyEvent, profile}`. `bounceMs` is the longest contact bounce seen. */
export function reduceKeyTest(state, input) {
  const {key, action, isRepeat, eventTime} = input.keyEvent;
  if (isRepeat) {
    return state;
  }
  if (action === 'up') {
    return {...state, lastRelease: input.keyEvent};
  }

  const intervalMs =
    state.lastRelease?.key === key
      ? eventTime - state.lastRelease.eventTime
      : Infinity;
  return {
    ...state,
    lastPress: input,
    testedKeys: [...new Set([...state.testedKeys, key])],
    bounceMs:
      intervalMs <= MAX_BOUNCE_MS
        ? Math.max(intervalMs, state.bounceMs ?? 0)
        : state.bounceMs,
  };
}
