import { buildForecast, buildInstant, buildSettings } from '../../test/builders';
import { getHourlySeries } from './hourlySeries';

function getSeriesAt(time, forecast = buildForecast(), settings = buildSettings()) {
  return getHourlySeries(forecast, Date.parse(buildInstant(time)), settings);
}

function listUtcHours(series) {
  return series.map(({ timeMs }) => new Date(timeMs).getUTCHours());
}

test('the series has the 12 hours around the time', () => {
  expect(listUtcHours(getSeriesAt('09:10'))).toEqual([4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15]);
});

test('the series does not start before the forecast', () => {
  expect(listUtcHours(getSeriesAt('01:00'))).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

test('the nearest hour is marked', () => {
  expect(listUtcHours(getSeriesAt('09:40').filter(hour => hour.isMarked))).toEqual([10]);
});

test('the temperatures follow the riding mode', () => {
  const [firstHour] = getSeriesAt('09:00', buildForecast(), buildSettings({ mode: 'highway' }));

  expect(firstHour.values.effectiveC).toBe(12);
});

test('hours beyond the forecast have no values', () => {
  const series = getSeriesAt('09:00', buildForecast({ hourCount: 14 }));

  expect(listUtcHours(series.filter(hour => hour.values === null))).toEqual([14, 15]);
});
