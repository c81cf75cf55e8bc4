export const CURVE_HEIGHT = 76;

const CURVE_TOP = 28;
const CURVE_BOTTOM = 64;
// Keeps a nearly constant temperature from filling the whole height.
const MIN_SPAN_C = 6;

/** Returns the y coordinate of each hour's riding temperature, or null if it has no data. */
export function getCurveHeights(hours) {
  const temperatures = hours.flatMap(({ values }) => (values ? [values.effectiveC] : []));
  const minC = Math.min(...temperatures);
  const spanC = Math.max(Math.max(...temperatures) - minC, MIN_SPAN_C);
  const pointsPerDegree = (CURVE_BOTTOM - CURVE_TOP) / spanC;
  return hours.map(({ values }) =>
    values ? CURVE_BOTTOM - (values.effectiveC - minC) * pointsPerDegree : null,
  );
}

/** Returns the SVG paths `{ line, area }`. Both have a gap at each null in `heights`. */
export function buildCurvePaths(heights, columnWidth) {
  const runs = [[]];
  heights.forEach((y, index) => {
    if (y === null) {
      runs.push([]);
    } else {
      runs.at(-1).push({ x: (index + 0.5) * columnWidth, y });
    }
  });
  const drawnRuns = runs.filter(points => points.length > 0);
  const buildLine = points => `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

  return {
    line: drawnRuns.map(buildLine).join(''),
    area: drawnRuns.map(points => `${buildLine(points)}V${CURVE_HEIGHT}H${points[0].x}Z`).join(''),
  };
}
