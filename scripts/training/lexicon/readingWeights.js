// Readings are `[zhuyin, weight]` pairs, in an array or a Map.

/** Sorts by weight, keeps each reading's largest, and scales the first to 1. */
export function scaleToLargest(pairs) {
  const sortedPairs = [...pairs].sort((first, second) => second[1] - first[1]);
  const readings = new Map();
  for (const [zhuyin, weight] of sortedPairs) {
    if (!readings.has(zhuyin)) {
      readings.set(zhuyin, weight / sortedPairs[0][1]);
    }
  }
  return readings;
}

export function mapWeights(pairs, transform) {
  return [...pairs].map(([zhuyin, weight]) => [zhuyin, transform(weight)]);
}

/** Turns counts, which may be 0, into weights of which the largest is 1. */
export function smoothCounts(pairs) {
  return scaleToLargest(mapWeights(pairs, count => count + 1));
}

/** Returns every reading of a sequence, given the readings of each part. */
export function combineReadings(partReadings) {
  return partReadings.reduce((prefixes, readings) =>
    [...prefixes].flatMap(([prefix, prefixWeight]) =>
      [...readings].map(([zhuyin, weight]) => [
        `${prefix} ${zhuyin}`,
        prefixWeight * weight,
      ]),
    ),
  );
}
