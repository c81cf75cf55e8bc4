import { createHighwaySpeedScale } from './highwaySpeedScale';

test.each([
  ['kmh', { min: 60, max: 160 }],
  ['ms', { min: 60, max: 160 }],
  ['mph', { min: 37, max: 99 }],
])('the slider range for the wind unit %s is %j', (windUnit, expectedRange) => {
  expect(createHighwaySpeedScale(windUnit).range).toEqual(expectedRange);
});

test.each([
  [37, 60],
  [70, 112.65],
  [99, 159.33],
])('%d mph is stored as %d km/h', (speedMph, expectedKmh) => {
  expect(createHighwaySpeedScale('mph').toSpeedKmh(speedMph)).toBe(expectedKmh);
});

test('every speed in mph converts back from its stored value', () => {
  const { toSliderValue, toSpeedKmh } = createHighwaySpeedScale('mph');
  const speedsMph = Array.from({ length: 63 }, (_, index) => 37 + index);

  expect(speedsMph.map(toSpeedKmh).map(toSliderValue)).toEqual(speedsMph);
});
