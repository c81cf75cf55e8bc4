/** Joins independent labels, such as a category and a range, into one caption. */
export function joinDetails(...labels) {
  return labels.join(' · ');
}
