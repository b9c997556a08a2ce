import {shuffleArray} from './random.js';

/** Flattens the unigram distribution, so that rare words are sampled too. */
const COUNT_EXPONENT = 0.75;

/**
 * `sampleNoise()` draws a wrong label to contrast with the right one.
 * `logRatios[label]` is ln(unigram probability / noise probability).
 */
export function createNoiseSampler(labels, getRandom) {
  const slotCounts = labels.map(({count}) =>
    Math.ceil(count ** COUNT_EXPONENT),
  );
  const slots = shuffleArray(
    Int32Array.from(
      slotCounts.flatMap((count, label) => Array(count).fill(label)),
    ),
    getRandom,
  );
  const totalCount = labels.reduce((sum, {count}) => sum + count, 0);
  let nextSlot = 0;

  return {
    logRatios: Float32Array.from(labels, ({count}, label) =>
      Math.log(count / totalCount / (slotCounts[label] / slots.length)),
    ),
    sampleNoise() {
      nextSlot = (nextSlot + 1) % slots.length;
      return slots[nextSlot];
    },
  };
}
