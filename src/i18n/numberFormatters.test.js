import { createI18n } from './createI18n';
import { createNumberFormatters } from './numberFormatters';

function createFormatters(overrides) {
  const { t } = createI18n('en');
  return createNumberFormatters({
    formatLocale: 'en-GB',
    tempUnit: 'C',
    windUnit: 'kmh',
    t,
    ...overrides,
  });
}

test.each([
  [-0.4, 0, '0\u00a0°C'],
  [-0.04, 1, '0.0\u00a0°C'],
])('%s °C with %s decimals has no sign', (tempC, decimalCount, expected) => {
  expect(createFormatters().formatTemperature(tempC, decimalCount)).toBe(expected);
});

test('a negative temperature has a minus sign, not a hyphen', () => {
  expect(createFormatters().formatDegrees(-7, 1)).toBe('−7.0');
});

test('the decimal separator follows the device', () => {
  expect(createFormatters({ formatLocale: 'de-DE' }).formatDegrees(6.5, 1)).toBe('6,5');
});

test('a temperature converts to Fahrenheit', () => {
  expect(createFormatters({ tempUnit: 'F' }).formatTemperature(10)).toBe('50\u00a0°F');
});

test('a temperature difference converts to Fahrenheit without the offset', () => {
  expect(createFormatters({ tempUnit: 'F' }).formatTemperatureDelta(5)).toBe('9\u00a0°F');
});

test.each([
  [{ minC: 5, maxC: 15 }, '5–15\u00a0°C'],
  [{ minC: -10, maxC: 12.5 }, '−10 to 12.5\u00a0°C'],
])('the range %j is %s', (range, expected) => {
  expect(createFormatters().formatTemperatureRange(range)).toBe(expected);
});

test.each([
  [36, 'ms', '10\u00a0m/s'],
  [54, 'ms', '15\u00a0m/s'],
  [36, 'mph', '22\u00a0mph'],
  [54, 'mph', '34\u00a0mph'],
])('wind of %s km/h in %s is %s', (speedKmh, windUnit, expected) => {
  expect(createFormatters({ windUnit }).formatWindSpeed(speedKmh)).toBe(expected);
});

test('road speed stays in km/h when wind is in m/s', () => {
  expect(createFormatters({ windUnit: 'ms' }).formatRoadSpeed(100)).toBe('100\u00a0km/h');
});

test.each([
  [40, '40 min'],
  [120, '2 h'],
  [130, '2 h 10 min'],
])('a duration of %s minutes is %s', (minutes, expected) => {
  expect(createFormatters().formatDuration(minutes)).toBe(expected);
});
