/**
 * A priority queue of pairs that keeps the `capacity` cheapest, in order, and
 * none that costs `width` more than the best. Inserting allocates nothing.
 * `maxCost` is the limit that a new pair must stay below.
 */
export function createBoundedQueue(capacity, width) {
  const costs = new Int32Array(capacity);
  const firsts = new Array(capacity).fill(null);
  const seconds = new Array(capacity).fill(null);
  const queue = {costs, firsts, seconds, size: 0, maxCost: 0, reset, insert};

  function reset(maxCost) {
    queue.size = 0;
    queue.maxCost = maxCost;
  }

  function insert(cost, first, second) {
    let index = queue.size < capacity ? queue.size++ : capacity - 1;
    for (; index > 0 && costs[index - 1] > cost; index--) {
      costs[index] = costs[index - 1];
      firsts[index] = firsts[index - 1];
      seconds[index] = seconds[index - 1];
    }
    costs[index] = cost;
    firsts[index] = first;
    seconds[index] = second;
    queue.maxCost = Math.min(
      costs[0] + width,
      queue.maxCost,
      queue.size === capacity ? costs[capacity - 1] : queue.maxCost,
    );
  }

  return queue;
}
