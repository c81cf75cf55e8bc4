import { z } from 'zod/v3';

import { TEMPERATURE_UNITS, WIND_UNITS } from './units';

export const RIDING_MODES = ['city', 'highway'];
export const APPEARANCES = ['system', 'light', 'dark'];
export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pt-BR', 'ja', 'zh-Hans'];
export const HIGHWAY_SPEED_RANGE_KMH = { min: 60, max: 160 };
export const RAIN_THRESHOLD_RANGE_PCT = { min: 0, max: 100 };
export const MAX_RIDE_DURATION_MINUTES = 12 * 60;

export const settingsSchema = z.object({
  mode: z.enum(RIDING_MODES),
  arrivalTime: z.string().datetime().nullable(),
  rideDurationMinutes: z.number().int().positive().max(MAX_RIDE_DURATION_MINUTES).nullable(),
  returnTime: z.string().datetime().nullable(),
  tempUnit: z.enum(TEMPERATURE_UNITS),
  windUnit: z.enum(WIND_UNITS),
  highwaySpeedKmh: z.number().min(HIGHWAY_SPEED_RANGE_KMH.min).max(HIGHWAY_SPEED_RANGE_KMH.max),
  rainThresholdPct: z.number().min(RAIN_THRESHOLD_RANGE_PCT.min).max(RAIN_THRESHOLD_RANGE_PCT.max),
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(APPEARANCES),
});

/** On first launch the device's units replace `tempUnit` and `windUnit`. */
export const DEFAULT_SETTINGS = {
  mode: 'city',
  arrivalTime: null,
  rideDurationMinutes: null,
  returnTime: null,
  tempUnit: 'C',
  windUnit: 'kmh',
  highwaySpeedKmh: 100,
  rainThresholdPct: 40,
  language: 'system',
  appearance: 'system',
};
