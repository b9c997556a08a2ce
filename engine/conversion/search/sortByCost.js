/**
 * Returns `items` in ascending order of their integer `cost`. The sort is stable.
 * It sorts numbers that hold cost and index, because Hermes calls a comparator
 * slowly.
 */
export function sortByCost(items) {
  const count = items.length;
  if (count < 2) {
    return items;
  }
  const keys = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    keys[index] = items[index].cost * count + index;
  }
  keys.sort();
  const sortedItems = [];
  for (let index = 0; index < count; index++) {
    sortedItems.push(items[((keys[index] % count) + count) % count]);
  }
  return sortedItems;
}
