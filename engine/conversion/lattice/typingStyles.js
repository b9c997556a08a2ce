/**
 * A hidden Markov model of how the user types: with tones, without, or by
 * initials. Every reading has a cost in each style and every hypothesis keeps
 * its three totals, so the style is inferred from the composition itself: after
 * ㄨㄛㄇㄣ the symbol ㄕ is probably 是, and after ㄨㄇ it may well be 說.
 * Costs are in the language model's unit, 100 a nat.
 */

function defineCosts(tonedCost, tonelessCost, initialsCost) {
  return {tonedCost, tonelessCost, initialsCost};
}

export const START_COSTS = defineCosts(0, 0, 300);
/** No style falls further behind the best one than this. */
export const SWITCH_COSTS = defineCosts(400, 600, 900);

export const SYLLABLE_COSTS = {
  marked: defineCosts(0, 300, 800),
  unmarked: defineCosts(0, 0, 600),
  /** A whole syllable of one symbol, such as ㄕ, is also its own initial. */
  unmarkedSymbol: defineCosts(0, 0, 0),
  abbreviated: defineCosts(900, 750, 0),
  incomplete: defineCosts(800, 750, 1000),
};

/** An initial that ends the input is mostly a syllable that is still being typed. */
export const LAST_INITIAL_DISCOUNT = 450;

/** In the toned style, for an unmarked syllable that is not in the first tone. */
export const OMITTED_TONE_COST = 500;
