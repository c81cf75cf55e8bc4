import { buildSettings, buildSnapshot } from '../../test/builders';
import { getExposure } from './exposure';

const city = buildSettings({ mode: 'city' });
const highway = buildSettings({ mode: 'highway', highwaySpeedKmh: 100 });

describe('effective temperature', () => {
  test('is the feels-like temperature in the city, rounded to 0.1', () => {
    expect(getExposure(buildSnapshot({ feelsLikeC: 6.46 }), city).effectiveC).toBe(6.5);
  });

  test('is the wind chill on the highway at 10 °C', () => {
    expect(getExposure(buildSnapshot({ tempC: 10, windKmh: 10 }), highway).effectiveC).toBe(3.6);
  });

  test('is 3 °C below feels-like on the highway above 10 °C', () => {
    expect(getExposure(buildSnapshot({ tempC: 10.1, feelsLikeC: 10 }), highway).effectiveC).toBe(7);
  });

  test('falls as the highway speed rises', () => {
    const settings = { ...highway, highwaySpeedKmh: 160 };

    expect(getExposure(buildSnapshot({ tempC: 10, windKmh: 10 }), settings).effectiveC).toBe(2.5);
  });
});

test.each([
  { precipProbPct: 39, precipMm: 0.1, expected: false },
  { precipProbPct: 40, precipMm: 0, expected: true },
  { precipProbPct: 0, precipMm: 0.2, expected: true },
  { precipProbPct: null, precipMm: 0.1, expected: false },
  { precipProbPct: null, precipMm: 0.3, expected: true },
])('rainy is $expected at $precipProbPct % and $precipMm mm', ({ expected, ...conditions }) => {
  expect(getExposure(buildSnapshot(conditions), city).rainy).toBe(expected);
});

test('a null probability does not reach a rain threshold of 0', () => {
  const settings = buildSettings({ rainThresholdPct: 0 });

  expect(getExposure(buildSnapshot({ precipProbPct: null }), settings).rainy).toBe(false);
});

test.each([
  { mode: 'city', gustKmh: 39.9, expected: false },
  { mode: 'city', gustKmh: 40, expected: true },
  { mode: 'highway', gustKmh: 0, expected: true },
])(
  'windy is $expected in $mode mode with gusts of $gustKmh km/h',
  ({ mode, gustKmh, expected }) => {
    expect(getExposure(buildSnapshot({ gustKmh }), buildSettings({ mode })).windy).toBe(expected);
  },
);
