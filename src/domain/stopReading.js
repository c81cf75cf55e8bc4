import { toIsoString } from './time';
import { getWeatherSnapshot } from './weatherSnapshot';

/**
 * Reads a stop, `{ location, forecast, status }`, at `timeMs`.
 *
 * Returns `{ location, timeMs, isNow, status, snapshot }`. With status `ok` or `stale` there is
 * a snapshot; with `loading`, `error` or `outOfRange` it is null.
 */
export function readStop({ location, forecast, status }, timeMs, now) {
  const isNow = timeMs === Date.parse(now);
  if (forecast === null) {
    return { location, timeMs, isNow, status, snapshot: null };
  }
  const targetTime = isNow ? null : toIsoString(timeMs);
  const snapshot = getWeatherSnapshot({ forecast, targetTime, now });
  return snapshot.status === 'outOfRange'
    ? { location, timeMs, isNow, status: 'outOfRange', snapshot: null }
    : { location, timeMs, isNow, status, snapshot };
}
