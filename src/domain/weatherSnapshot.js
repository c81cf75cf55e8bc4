import { isForecastStale } from './forecast';
import { HOUR_MS } from './time';

const NO_CONDITIONS = {
  tempC: null,
  feelsLikeC: null,
  precipMm: null,
  precipProbPct: null,
  windKmh: null,
  gustKmh: null,
  weatherCode: null,
  isDay: null,
  visibilityM: null,
};

/** Returns the entry in the hour that starts at `startMs`, or null if that hour has none. */
function findHourFrom({ hours }, startMs) {
  let lowIndex = 0;
  let highIndex = hours.length;
  // Binary search: the departure search reads hundreds of hours in one frame.
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (hours[middleIndex].timeMs < startMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  const hour = hours[lowIndex];
  return hour && hour.timeMs < startMs + HOUR_MS ? hour : null;
}

/** Returns the entry within half an hour of `timeMs`, or null. */
export function findNearestHour(forecast, timeMs) {
  // The extra millisecond resolves a tie to the later hour.
  return findHourFrom(forecast, timeMs - HOUR_MS / 2 + 1);
}

/** Returns the conditions at `timeMs` from the hourly entries, or null if they have no data. */
function getHourlyConditions(forecast, timeMs) {
  const nearestHour = findNearestHour(forecast, timeMs);
  // Precipitation, gusts and the weather code describe the hour that ends at their timestamp.
  const enclosingHour = findHourFrom(forecast, timeMs);
  if (nearestHour === null || enclosingHour === null) {
    return null;
  }
  return {
    tempC: nearestHour.tempC,
    feelsLikeC: nearestHour.feelsLikeC,
    windKmh: nearestHour.windKmh,
    isDay: nearestHour.isDay,
    visibilityM: nearestHour.visibilityM,
    precipMm: enclosingHour.precipMm,
    precipProbPct: enclosingHour.precipProbPct,
    gustKmh: enclosingHour.gustKmh,
    weatherCode: enclosingHour.weatherCode,
  };
}

function getCurrentConditions(forecast, now) {
  const nowMs = Date.parse(now);
  if (forecast.current === null || isForecastStale(forecast, now)) {
    return getHourlyConditions(forecast, nowMs);
  }
  const precipProbPct = findHourFrom(forecast, nowMs)?.precipProbPct ?? null;
  return { ...forecast.current, precipProbPct };
}

/**
 * Reads `forecast` at `targetTime`, an ISO instant or null for `now`.
 * With status `outOfRange`, every weather value is null.
 */
export function getWeatherSnapshot({ forecast, targetTime, now }) {
  const { locationId, fetchedAt } = forecast;
  const conditions =
    targetTime === null
      ? getCurrentConditions(forecast, now)
      : getHourlyConditions(forecast, Date.parse(targetTime));
  if (conditions === null) {
    return { locationId, targetTime, fetchedAt, status: 'outOfRange', ...NO_CONDITIONS };
  }
  const status = isForecastStale(forecast, now) ? 'stale' : 'ok';
  return { locationId, targetTime, fetchedAt, status, ...conditions };
}
