// The paths that compete with the best one, read from the beam search's records.

import {sortByCost} from './sortByCost.js';

/** A path that costs this much more than the best is not worth offering. */
const MAX_EXTRA_COST = 700;

/** The matches from the start of the input to `hypothesis`. */
export function tracePath(hypothesis) {
  const matches = [];
  for (let step = hypothesis; step.match !== null; step = step.previous) {
    matches.push(step.match);
  }
  return matches.reverse();
}

/**
 * Returns the paths that leave the best one once, cheapest first, as
 * `{hypothesis, winner, extraCost}`. Such a path is `hypothesis` up to the
 * column where it lost to `winner`, and the best path from there on.
 */
export function findDetours(sentences) {
  const [best, ...others] = sentences;
  const detours = others.map(({hypothesis, cost}) => ({
    hypothesis,
    winner: best.hypothesis,
    extraCost: cost - best.cost,
  }));
  for (
    let winner = best.hypothesis;
    winner !== null;
    winner = winner.previous
  ) {
    for (const hypothesis of winner.rivals ?? []) {
      detours.push({
        hypothesis,
        winner,
        extraCost: hypothesis.cost - winner.cost,
      });
    }
  }
  return sortByCost(
    detours.filter(detour => detour.extraCost <= MAX_EXTRA_COST),
    detour => detour.extraCost,
  );
}

/** Steps back over the last words that `detour` shares with the best path. */
export function findLastDifference({hypothesis, winner}) {
  let step = hypothesis;
  let bestStep = winner;
  while (
    step.previous.match !== null &&
    step.match.word.key === bestStep.match.word.key &&
    step.match.span.start === bestStep.match.span.start
  ) {
    step = step.previous;
    bestStep = bestStep.previous;
  }
  return step;
}
