import { GEAR_RANGE_C } from './gear';
import { clampToRange } from './numbers';
import { convertToCelsius } from './units';

const TICK_VALUES = { C: [-30, -15, 0, 15, 30, 45], F: [0, 25, 50, 75, 100] };

/** Round numbers in `tempUnit`, converted to °C. */
export function getAxisTicksC(tempUnit) {
  return TICK_VALUES[tempUnit].map(value => convertToCelsius(value, tempUnit));
}

/** The position of `tempC`, from 0 to 100, on an axis that spans `GEAR_RANGE_C`. */
export function getAxisPercentage(tempC) {
  const { min, max } = GEAR_RANGE_C;
  return ((clampToRange(tempC, GEAR_RANGE_C) - min) / (max - min)) * 100;
}

/** The distances of a range from the two ends of the axis, as percentage strings. */
export function getAxisInsets({ minC, maxC }) {
  return { left: `${getAxisPercentage(minC)}%`, right: `${100 - getAxisPercentage(maxC)}%` };
}
