/** Returns `getRandom()`: Marsaglia's xorshift32, scaled to [0, 1). */
export function createRandom(seed) {
  const state = Uint32Array.of(seed);
  return function getRandom() {
    state[0] ^= state[0] << 13;
    state[0] ^= state[0] >>> 17;
    state[0] ^= state[0] << 5;
    return state[0] / 2 ** 32;
  };
}

/** Fisher-Yates shuffle, in place. */
export function shuffleArray(values, getRandom) {
  for (let index = values.length - 1; index > 0; index--) {
    const otherIndex = Math.floor(getRandom() * (index + 1));
    [values[index], values[otherIndex]] = [values[otherIndex], values[index]];
  }
  return values;
}
