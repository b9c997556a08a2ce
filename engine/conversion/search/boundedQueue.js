/**
 * A priority queue of pairs that keeps the `capacity` cheapest, in order, and
 * none that costs `width` more than the best. Inserting allocates nothing. The
 * caller inserts only a pair whose cost is below `maxCost`.
 */
export function createBoundedQueue(capacity, width) {
  const costs = new Array(capacity).fill(0);
  const firsts = new Array(capacity).fill(null);
  const seconds = new Array(capacity).fill(null);
  const queue = {firsts, seconds, size: 0, maxCost: 0, reset, insert};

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

    if (cost + width < queue.maxCost) {
      queue.maxCost = cost + width;
      while (costs[queue.size - 1] > queue.maxCost) {
        queue.size--;
      }
    }
    if (queue.size === capacity) {
      queue.maxCost = costs[capacity - 1];
    }
  }

  return queue;
}
