import { buildForecast, buildInstant, NOW } from '../../test/builders';
import { getWeatherSnapshot } from './weatherSnapshot';

function getSnapshotAt(time, forecast) {
  return getWeatherSnapshot({ forecast, targetTime: buildInstant(time), now: NOW });
}

function getCurrentSnapshot(time, forecast) {
  return getWeatherSnapshot({ forecast, targetTime: null, now: buildInstant(time) });
}

describe('at a target time', () => {
  const forecast = buildForecast({
    conditionsByHour: {
      18: { tempC: 12, precipMm: 0, precipProbPct: 10, gustKmh: 20 },
      19: { tempC: 9, precipMm: 3, precipProbPct: 90, gustKmh: 60 },
    },
  });

  test.each([
    ['17:31', 12],
    ['18:29', 12],
    ['18:31', 9],
  ])('the temperature at %s is that of the nearest hour', (time, expectedC) => {
    expect(getSnapshotAt(time, forecast).tempC).toBe(expectedC);
  });

  test('a tie goes to the later hour', () => {
    expect(getSnapshotAt('18:30', forecast).tempC).toBe(9);
  });

  test('rain and gusts come from the first entry after the time', () => {
    expect(getSnapshotAt('18:20', forecast)).toMatchObject({
      precipMm: 3,
      precipProbPct: 90,
      gustKmh: 60,
    });
  });

  test('rain on the full hour comes from that hour', () => {
    expect(getSnapshotAt('18:00', forecast).precipProbPct).toBe(10);
  });

  test('a time past the last hour is out of range', () => {
    expect(getSnapshotAt('18:01', buildForecast({ hourCount: 19 })).status).toBe('outOfRange');
  });

  test('a missing hour is not replaced by another hour', () => {
    const hours = forecast.hours.filter((_, hour) => hour !== 18);

    expect(getSnapshotAt('18:10', { ...forecast, hours })).toMatchObject({
      status: 'outOfRange',
      tempC: null,
    });
  });
});

describe('for now', () => {
  const forecast = buildForecast({
    conditions: { tempC: 4 },
    conditionsByHour: { 6: { tempC: 5 }, 7: { precipProbPct: 80 }, 17: { tempC: 18 } },
  });

  test('a fresh forecast gives the current conditions', () => {
    expect(getCurrentSnapshot('06:10', forecast).tempC).toBe(4);
  });

  test('the probability comes from the next hourly entry', () => {
    expect(getCurrentSnapshot('06:10', forecast).precipProbPct).toBe(80);
  });

  test('a forecast without current conditions gives the hourly entry', () => {
    expect(getCurrentSnapshot('06:10', { ...forecast, current: null }).tempC).toBe(5);
  });

  test('a stale forecast gives the hourly entry and keeps its fetch time', () => {
    expect(getCurrentSnapshot('17:00', forecast)).toMatchObject({
      tempC: 18,
      status: 'stale',
      fetchedAt: '2027-05-01T06:00:00.000Z',
    });
  });

  test.each([
    ['07:00', 'ok'],
    ['07:01', 'stale'],
  ])('at %s a forecast from 06:00 has the status %s', (time, expectedStatus) => {
    expect(getCurrentSnapshot(time, forecast).status).toBe(expectedStatus);
  });
});
