/** A finger that has slid farther than this from every target, in dp, types nothing. */
const MAX_TARGET_DISTANCE = 56;

function getDistance({left, top, width, height}, {x, y}) {
  return Math.hypot(
    Math.max(left - x, 0, x - left - width),
    Math.max(top - y, 0, y - top - height),
  );
}

/** Returns the target whose `frame` is nearest to `point`. `targets` is not empty. */
export function findNearestTarget(targets, point) {
  const distances = targets.map(({frame}) => getDistance(frame, point));
  return targets[distances.indexOf(Math.min(...distances))];
}

/** Returns the target that a finger at `point` means, or null. Margins belong to the nearest key. */
export function findTouchedTarget(targets, point) {
  if (targets.length === 0) {
    return null;
  }
  const target = findNearestTarget(targets, point);
  return getDistance(target.frame, point) <= MAX_TARGET_DISTANCE
    ? target
    : null;
}
