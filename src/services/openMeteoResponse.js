import { z } from 'zod/v3';

import { roundTo } from '../domain/numbers';
import { HOUR_MS } from '../domain/time';

const SECONDS_PER_HOUR = 3600;

const REQUIRED_VARIABLES = [
  'temperature_2m',
  'apparent_temperature',
  'precipitation',
  'wind_speed_10m',
  'wind_gusts_10m',
];
export const CURRENT_VARIABLES = [...REQUIRED_VARIABLES, 'weather_code', 'is_day', 'visibility'];
export const HOURLY_VARIABLES = [...CURRENT_VARIABLES, 'precipitation_probability'];

function mapVariables(names, getValue) {
  return Object.fromEntries(names.map(name => [name, getValue(name)]));
}

const seriesSchema = z.array(z.number().nullable());

const responseSchema = z.object({
  utc_offset_seconds: z.number(),
  timezone: z.string().nullish(),
  current: z
    .object({
      interval: z.number().positive().nullish(),
      ...mapVariables(CURRENT_VARIABLES, () => z.number().nullish()),
    })
    .nullish(),
  hourly: z.object({
    time: z.array(z.string().regex(/^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$/)),
    ...mapVariables(HOURLY_VARIABLES, name =>
      REQUIRED_VARIABLES.includes(name) ? seriesSchema : seriesSchema.nullish(),
    ),
  }),
});

function hasRequiredValues(row) {
  return REQUIRED_VARIABLES.every(name => typeof row[name] === 'number');
}

function toConditions(row, intervalSeconds) {
  return {
    tempC: row.temperature_2m,
    feelsLikeC: row.apparent_temperature,
    // `precipitation` is a sum over the interval; the rain rule needs millimeters per hour.
    precipMm: roundTo((row.precipitation * SECONDS_PER_HOUR) / intervalSeconds, 2),
    precipProbPct: row.precipitation_probability ?? null,
    windKmh: row.wind_speed_10m,
    gustKmh: row.wind_gusts_10m,
    weatherCode: row.weather_code ?? null,
    isDay: typeof row.is_day === 'number' ? row.is_day === 1 : null,
    visibilityM: row.visibility ?? null,
  };
}

function toHours(hourly, utcOffsetSeconds) {
  // The provider shifts every hourly time by one offset, truncated to whole hours, even across
  // a DST change. Parsing in the device's zone or the IANA zone would select the wrong row.
  const offsetMs = Math.trunc(utcOffsetSeconds / SECONDS_PER_HOUR) * HOUR_MS;

  return hourly.time.flatMap((time, index) => {
    const row = mapVariables(HOURLY_VARIABLES, name => hourly[name]?.[index]);
    const timeMs = Date.parse(`${time}:00Z`) - offsetMs;
    return hasRequiredValues(row) ? [{ timeMs, ...toConditions(row, SECONDS_PER_HOUR) }] : [];
  });
}

/** Converts a response `body` to `{ timeZone, current, hours }`. Throws if it is malformed. */
export function parseOpenMeteoResponse(body) {
  const response = responseSchema.parse(body);
  const { current } = response;
  const isCurrentComplete = current?.interval && hasRequiredValues(current);
  return {
    timeZone: response.timezone ?? null,
    current: isCurrentComplete ? toConditions(current, current.interval) : null,
    hours: toHours(response.hourly, response.utc_offset_seconds),
  };
}
