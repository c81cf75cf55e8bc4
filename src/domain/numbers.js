/** Rounds half away from zero and never returns negative zero. */
export function roundTo(value, decimalCount) {
  const factor = 10 ** decimalCount;
  const rounded = (Math.sign(value) * Math.round(Math.abs(value) * factor)) / factor;
  return rounded === 0 ? 0 : rounded;
}

export function clampToRange(value, { min, max }) {
  return Math.min(Math.max(value, min), max);
}
