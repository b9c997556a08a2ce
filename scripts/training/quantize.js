import {STEPS_PER_NAT} from '../../engine/conversion/languageModel/format.js';

const MAX_STEP_COUNT = 255;

/** Returns -ln(`probability`) as a step count that fits one byte. */
export function quantizeProbability(probability) {
  const stepCount = Math.round(-Math.log(probability) * STEPS_PER_NAT);
  return Math.min(Math.max(stepCount, 0), MAX_STEP_COUNT);
}
