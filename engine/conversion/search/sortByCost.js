/**
 * Returns `items` in ascending order of the integer `getCost(item)`, which must
 * not be negative. The sort is stable. It sorts numbers that hold cost and
 * index, because Hermes calls a comparator slowly.
 */
export function sortByCost(items, getCost) {
  const count = items.length;
  const keys = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    keys[index] = getCost(items[index]) * count + index;
  }
  keys.sort();
  const sortedItems = [];
  for (let index = 0; index < count; index++) {
    sortedItems.push(items[keys[index] % count]);
  }
  return sortedItems;
}
