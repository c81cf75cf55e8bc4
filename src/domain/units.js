import { roundTo } from './numbers';

export const TEMPERATURE_UNITS = ['C', 'F'];
export const WIND_UNITS = ['kmh', 'mph', 'ms'];

const TEMPERATURE_SCALES = { C: { factor: 1, offset: 0 }, F: { factor: 1.8, offset: 32 } };
const KMH_PER_UNIT = { kmh: 1, mph: 1.609344, ms: 3.6 };

// With two stored decimals, an input with one decimal converts back to the same value.
const STORED_DECIMAL_COUNT = 2;

export function convertFromCelsius(tempC, tempUnit) {
  const { factor, offset } = TEMPERATURE_SCALES[tempUnit];
  return tempC * factor + offset;
}

export function convertToCelsius(temperature, tempUnit) {
  const { factor, offset } = TEMPERATURE_SCALES[tempUnit];
  return roundTo((temperature - offset) / factor, STORED_DECIMAL_COUNT);
}

/** Converts a temperature difference, to which the 32 °F offset does not apply. */
export function convertDeltaFromCelsius(deltaC, tempUnit) {
  return deltaC * TEMPERATURE_SCALES[tempUnit].factor;
}

export function convertDeltaToCelsius(delta, tempUnit) {
  return roundTo(delta / TEMPERATURE_SCALES[tempUnit].factor, STORED_DECIMAL_COUNT);
}

export function convertFromKmh(speedKmh, speedUnit) {
  return speedKmh / KMH_PER_UNIT[speedUnit];
}

export function convertToKmh(speed, speedUnit) {
  return roundTo(speed * KMH_PER_UNIT[speedUnit], STORED_DECIMAL_COUNT);
}

export function getRoadSpeedUnit(windUnit) {
  return windUnit === 'mph' ? 'mph' : 'kmh';
}
