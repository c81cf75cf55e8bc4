// A range is `{ minC, maxC }` and includes both limits.
import { findMaxBy } from './collections';

/** Returns the union of `ranges` as disjoint ranges, coldest first. */
export function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const { minC, maxC } of [...ranges].sort((first, second) => first.minC - second.minC)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && minC <= previousRange.maxC) {
      previousRange.maxC = Math.max(previousRange.maxC, maxC);
    } else {
      mergedRanges.push({ minC, maxC });
    }
  }
  return mergedRanges;
}

/** Returns the ranges that both lists of disjoint ranges cover. */
export function intersectRanges(firstRanges, secondRanges) {
  return firstRanges
    .flatMap(first =>
      secondRanges.map(second => ({
        minC: Math.max(first.minC, second.minC),
        maxC: Math.min(first.maxC, second.maxC),
      })),
    )
    .filter(({ minC, maxC }) => minC < maxC);
}

/** Returns null if `ranges` is empty. */
export function findWidestRange(ranges) {
  return findMaxBy(ranges, ({ minC, maxC }) => maxC - minC) ?? null;
}
