/** Returns the value that `compare` sorts first, or undefined if `values` is empty. */
export function findFirstInOrder(values, compare) {
  return values.reduce((first, value) => (compare(value, first) < 0 ? value : first), values[0]);
}

/** Returns the first value with the lowest score, or undefined if `values` is empty. */
export function findMinBy(values, getScore) {
  return findFirstInOrder(values, (first, second) => getScore(first) - getScore(second));
}

/** Returns the first value with the highest score, or undefined if `values` is empty. */
export function findMaxBy(values, getScore) {
  return findMinBy(values, value => -getScore(value));
}
