/**
 * The best path and its competitors, read from the beam search's records. A
 * path is an array of matches.
 */

import {sortByCost} from './sortByCost.js';

/** The path from column `origin` to `hypothesis`; empty if no word starts there. */
export function tracePath(hypothesis, origin) {
  const path = [];
  for (
    let step = hypothesis;
    step.match?.span.start >= origin;
    step = step.previous
  ) {
    path.push(step.match);
  }
  path.reverse();
  return path[0]?.span.start === origin ? path : [];
}

/** Steps back over the last words that `hypothesis` shares with `winner`. */
function findLastDifference(hypothesis, winner) {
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

/**
 * Returns the sentences that leave the best one once and cost less than
 * `maxCost` more, as `{hypothesis, cost}`, cheapest first. `hypothesis` ends
 * with the last word that differs, and `cost` is the extra cost.
 */
export function findSidetracks([best, ...others], maxCost) {
  const sidetracks = [];

  function addSidetrack(hypothesis, winner, cost) {
    if (cost < maxCost) {
      sidetracks.push({
        hypothesis: findLastDifference(hypothesis, winner),
        cost,
      });
    }
  }

  for (const {hypothesis, cost} of others) {
    addSidetrack(hypothesis, best.hypothesis, cost - best.cost);
  }
  for (
    let winner = best.hypothesis;
    winner !== null;
    winner = winner.previous
  ) {
    winner.rivals?.forEach(rival =>
      addSidetrack(rival, winner, rival.cost - winner.cost),
    );
  }
  return sortByCost(sidetracks);
}
