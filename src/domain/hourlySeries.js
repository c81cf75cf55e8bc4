import { getExposure } from './exposure';
import { HOUR_MS } from './time';
import { findNearestHour } from './weatherSnapshot';

const HOUR_COUNT = 12;
const PRECEDING_HOUR_COUNT = 5;

/**
 * Returns the 12 hours around `timeMs`, each `{ timeMs, isMarked, values }`, or no hours if the
 * forecast lacks the nearest one. `values` is null for an hour without data.
 */
export function getHourlySeries(forecast, timeMs, settings) {
  const markedHour = findNearestHour(forecast, timeMs);
  if (markedHour === null) {
    return [];
  }
  const startMs = Math.max(
    markedHour.timeMs - PRECEDING_HOUR_COUNT * HOUR_MS,
    forecast.hours[0].timeMs,
  );

  return Array.from({ length: HOUR_COUNT }, (_, index) => {
    const hourMs = startMs + index * HOUR_MS;
    const hour = findNearestHour(forecast, hourMs);
    const values = hour && {
      precipMm: hour.precipMm,
      precipProbPct: hour.precipProbPct,
      ...getExposure(hour, settings),
    };
    return { timeMs: hourMs, isMarked: hour === markedHour, values };
  });
}
