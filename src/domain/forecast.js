import { z } from 'zod/v3';

import { HOUR_MS } from './time';

const STALE_AFTER_MS = HOUR_MS;

const conditionsSchema = z.object({
  tempC: z.number(),
  feelsLikeC: z.number(),
  precipMm: z.number(),
  precipProbPct: z.number().nullable(),
  windKmh: z.number(),
  gustKmh: z.number(),
  weatherCode: z.number().nullable(),
  isDay: z.boolean().nullable(),
  visibilityM: z.number().nullable(),
});

/** `hours` is in ascending order and omits each hour that lacks a required value. */
export const cachedForecastSchema = z.object({
  locationId: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  timeZone: z.string().nullable(),
  fetchedAt: z.string().datetime(),
  current: conditionsSchema.nullable(),
  hours: z.array(conditionsSchema.extend({ timeMs: z.number() })),
});

export function isForecastStale(forecast, now) {
  // The absolute age also covers a device clock that was set back after the fetch.
  return Math.abs(Date.parse(now) - Date.parse(forecast.fetchedAt)) > STALE_AFTER_MS;
}

/**
 * Returns `ok` or `stale` when `forecast` exists, otherwise `loading` or `error`.
 * `requestStatus` is `pending`, `failed` or undefined.
 */
export function getForecastStatus({ forecast, requestStatus, isOnline, now }) {
  const isUnreachable = !isOnline || requestStatus === 'failed';
  if (!forecast) {
    return isUnreachable ? 'error' : 'loading';
  }
  return isUnreachable || isForecastStale(forecast, now) ? 'stale' : 'ok';
}
