const MIN_UNSEEN_PROBABILITY = 1e-6;

/** Stolcke's criterion: the relative entropy that removing each n-gram adds. */
function measureEntropyLosses(trie, {probabilities, backoffs}) {
  const {childStarts, suffixes, weights} = trie;
  const losses = new Float32Array(probabilities.length).fill(Infinity);
  for (let context = 0; context < backoffs.length; context++) {
    const start = childStarts[context];
    const end = childStarts[context + 1];
    let lowerSeen = 0;
    for (let node = start; node < end; node++) {
      lowerSeen += probabilities[suffixes[node]];
    }
    const lowerUnseen = Math.max(1 - lowerSeen, MIN_UNSEEN_PROBABILITY);
    const unseen = backoffs[context] * lowerUnseen;
    for (let node = start; node < end; node++) {
      const probability = probabilities[node];
      const lower = probabilities[suffixes[node]];
      const newBackoff = (unseen + probability) / (lowerUnseen + lower);
      losses[node] =
        weights[context] *
        (probability * Math.log(probability / (newBackoff * lower)) +
          unseen * Math.log(backoffs[context] / newBackoff));
    }
  }
  return losses;
}

/**
 * Flags about `ngramCount` n-grams whose removal would change `estimate` most.
 * All unigrams stay, and so do the prefix and the suffix of a kept n-gram.
 */
export function selectNgrams(trie, estimate, ngramCount) {
  const {levelStarts, parents, suffixes} = trie;
  const losses = measureEntropyLosses(trie, estimate);
  for (let node = losses.length - 1; node >= levelStarts[1]; node--) {
    losses[parents[node]] = Math.max(losses[parents[node]], losses[node]);
    losses[suffixes[node]] = Math.max(losses[suffixes[node]], losses[node]);
  }
  const minLoss = losses.slice().sort().at(-ngramCount) ?? -Infinity;
  return new Uint8Array(losses.length).map((_, node) =>
    losses[node] >= minLoss ? 1 : 0,
  );
}
