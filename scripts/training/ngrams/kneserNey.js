const MAX_DISCOUNTED_COUNT = 3;
const MIN_DISCOUNT = 0.1;
const MAX_DISCOUNT_SHARE = 0.95;

/** Chen and Goodman's discounts, indexed by count: 1, 2, and 3 or more. */
function estimateDiscounts(counts) {
  const countsOfCounts = new Float64Array(MAX_DISCOUNTED_COUNT + 2).fill(1);
  for (let index = 0; index < counts.length; index++) {
    if (counts[index] < countsOfCounts.length) {
      countsOfCounts[counts[index]]++;
    }
  }
  const base = countsOfCounts[1] / (countsOfCounts[1] + 2 * countsOfCounts[2]);
  return Float64Array.from({length: MAX_DISCOUNTED_COUNT + 1}, (_, count) => {
    const ratio = countsOfCounts[count + 1] / countsOfCounts[count];
    const discount = count - (count + 1) * base * ratio;
    return Math.min(
      Math.max(discount, MIN_DISCOUNT),
      MAX_DISCOUNT_SHARE * count,
    );
  });
}

/**
 * Returns each n-gram's continuation weight, and the part of it that remains
 * after discounting. A kept n-gram passes one average occurrence to its
 * suffix. A pruned one passes all of them, since the suffix now predicts them.
 */
function discountWeights(trie, isKept) {
  const {levelStarts, suffixes} = trie;
  const counts = new Uint32Array(trie.counts.length);
  const weights = new Float64Array(counts.length);
  const discountedWeights = new Float32Array(counts.length);
  for (let depth = levelStarts.length - 2; depth >= 0; depth--) {
    const [start, end] = levelStarts.slice(depth);
    for (let node = start; node < end; node++) {
      // Nothing extends the longest n-grams, or those that start a clause.
      if (counts[node] === 0) {
        counts[node] = trie.counts[node];
        weights[node] = trie.weights[node];
      }
    }
    const discounts = estimateDiscounts(counts.subarray(start, end));
    for (let node = start; node < end; node++) {
      const count = counts[node];
      if (isKept[node] && count > 0) {
        const discount = discounts[Math.min(count, MAX_DISCOUNTED_COUNT)];
        discountedWeights[node] = weights[node] * (1 - discount / count);
      }
      if (depth > 0) {
        const passedCount = isKept[node] ? 1 : count;
        counts[suffixes[node]] += passedCount;
        weights[suffixes[node]] += (weights[node] * passedCount) / count;
      }
    }
  }
  return {weights, discountedWeights};
}

function sumRange(values, start, end) {
  let sum = 0;
  for (let index = start; index < end; index++) {
    sum += values[index];
  }
  return sum;
}

/**
 * Interpolated modified Kneser-Ney smoothing over weighted counts. Returns
 * P(last token | the others) for each node of `trie`, and the back-off weight
 * of each context. `isKept` flags the nodes that pruning leaves.
 */
export function estimateKneserNey(trie, isKept) {
  const {levelStarts, childStarts, suffixes} = trie;
  const {weights, discountedWeights} = discountWeights(trie, isKept);
  const tokenCount = levelStarts[1];
  const probabilities = new Float32Array(weights.length);

  function interpolateSiblings(start, end) {
    if (start === end) {
      return 1;
    }
    const total = sumRange(weights, start, end);
    const backoff = 1 - sumRange(discountedWeights, start, end) / total;
    for (let node = start; node < end; node++) {
      const lowerProbability =
        node < tokenCount ? 1 / tokenCount : probabilities[suffixes[node]];
      probabilities[node] =
        discountedWeights[node] / total + backoff * lowerProbability;
    }
    return backoff;
  }

  interpolateSiblings(0, tokenCount);
  const backoffs = new Float32Array(childStarts.length - 1).map((_, context) =>
    interpolateSiblings(childStarts[context], childStarts[context + 1]),
  );
  return {probabilities, backoffs};
}
