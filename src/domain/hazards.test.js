import { buildSnapshot } from '../../test/builders';
import { detectHazards } from './hazards';

test.each([
  [{ tempC: 3.1 }, []],
  [{ tempC: 3 }, ['ice']],
  [{ tempC: 33.9 }, []],
  [{ tempC: 34 }, ['heat']],
  [{ gustKmh: 54.9 }, []],
  [{ gustKmh: 55 }, ['gusts']],
  [{ gustKmh: 75 }, ['severeGusts']],
  [{ visibilityM: 1000 }, []],
  [{ visibilityM: 999 }, ['poorVisibility']],
  [{ isDay: false }, ['darkness']],
  [{ weatherCode: 66 }, ['freezingRain']],
  [{ weatherCode: 85 }, ['snow']],
  [{ weatherCode: 99 }, ['thunderstorm']],
])('the hazards of %j are %j', (conditions, expected) => {
  expect(detectHazards(buildSnapshot(conditions))).toEqual(expected);
});

test('missing optional values are not hazards', () => {
  const snapshot = buildSnapshot({ weatherCode: null, isDay: null, visibilityM: null });

  expect(detectHazards(snapshot)).toEqual([]);
});

test('the most serious hazard comes first', () => {
  const snapshot = buildSnapshot({ isDay: false, tempC: 0, weatherCode: 73 });

  expect(detectHazards(snapshot)).toEqual(['snow', 'ice', 'darkness']);
});
