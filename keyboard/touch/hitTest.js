/** A finger that has slid farther than this above or below every target, in dp, types nothing. */
const MAX_VERTICAL_DISTANCE = 40;

function getHorizontalDistance({frame: {left, width}}, x) {
  return Math.max(left - x, 0, x - left - width);
}

function getVerticalDistance({frame: {top, height}}, y) {
  return Math.max(top - y, 0, y - top - height);
}

/** Returns the target in `row` that is nearest to `x`. `row` is not empty. */
export function findTargetInRow(row, x) {
  const distances = row.map(target => getHorizontalDistance(target, x));
  return row[distances.indexOf(Math.min(...distances))];
}

/** Returns the target under a finger, or null. A margin belongs to the nearest target of its row. */
export function findTouchedTarget(targets, {x, y}) {
  const rowDistance = Math.min(
    ...targets.map(target => getVerticalDistance(target, y)),
  );
  if (rowDistance > MAX_VERTICAL_DISTANCE) {
    return null;
  }
  const row = targets.filter(
    target => getVerticalDistance(target, y) === rowDistance,
  );
  return findTargetInRow(row, x);
}
