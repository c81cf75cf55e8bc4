import { buildOpenMeteoResponse } from '../../test/buildOpenMeteoResponse';
import { getWeatherSnapshot } from '../domain/weatherSnapshot';
import { parseOpenMeteoResponse } from './openMeteoResponse';

function parseResponse(options) {
  return parseOpenMeteoResponse(buildOpenMeteoResponse(options));
}

function getSnapshotAt(targetTime, options) {
  const forecast = { ...parseResponse(options), fetchedAt: targetTime };
  return getWeatherSnapshot({ forecast, targetTime, now: targetTime });
}

test('one offset applies after the end of daylight saving time', () => {
  const snapshot = getSnapshotAt('2026-10-25T07:00Z', {
    utc_offset_seconds: 7200,
    timezone: 'Europe/Berlin',
    rows: [
      { time: '2026-10-25T08:00', temperature_2m: 2 },
      { time: '2026-10-25T09:00', temperature_2m: 5 },
    ],
  });

  expect(snapshot.tempC).toBe(5);
});

test('times are in the zone of the location, not of the device', () => {
  const snapshot = getSnapshotAt('2026-07-11T21:00Z', {
    utc_offset_seconds: -21_600,
    timezone: 'America/Denver',
    rows: [
      { time: '2026-07-11T14:00', temperature_2m: 14 },
      { time: '2026-07-11T15:00', temperature_2m: 15 },
    ],
  });

  expect(snapshot.tempC).toBe(15);
});

test.each([
  [19_800, '2027-05-01T13:00Z'],
  [-9000, '2027-05-01T20:00Z'],
])('an offset of %s seconds is truncated to whole hours', (offsetSeconds, expectedTime) => {
  const { hours } = parseResponse({ utc_offset_seconds: offsetSeconds });

  expect(hours[0].timeMs).toBe(Date.parse(expectedTime));
});

test('current precipitation is scaled to millimeters per hour', () => {
  const { current } = parseResponse({ current: { interval: 900, precipitation: 0.1 } });

  expect(current.precipMm).toBe(0.4);
});

test('incomplete current conditions are dropped', () => {
  expect(parseResponse({ current: { temperature_2m: null } }).current).toBeNull();
});

test('a null probability is kept', () => {
  const { hours } = parseResponse({ rows: [{ precipitation_probability: null }] });

  expect(hours).toMatchObject([{ tempC: 12, precipProbPct: null }]);
});

test('an hour that lacks a required value has no data', () => {
  expect(parseResponse({ rows: [{ wind_gusts_10m: null }] }).hours).toEqual([]);
});

test('absent optional variables are null', () => {
  expect(parseResponse().hours).toMatchObject([
    { weatherCode: null, isDay: null, visibilityM: null },
  ]);
});

test('optional variables are read, including an unknown weather code', () => {
  const { hours } = parseResponse({ rows: [{ weather_code: 42, is_day: 0, visibility: 800 }] });

  expect(hours).toMatchObject([{ weatherCode: 42, isDay: false, visibilityM: 800 }]);
});
