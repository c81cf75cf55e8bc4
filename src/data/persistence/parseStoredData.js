import { z } from 'zod/v3';

import { cachedForecastSchema } from '../../domain/forecast';
import { parseJson } from './parseJson';
import { validateRiderData } from './validateRiderData';

const recordListSchema = z.array(z.unknown());
const quarantineSchema = z.array(
  z.object({ key: z.string(), rawValue: z.string(), isAcknowledged: z.boolean() }),
);

/**
 * Parses `rawValues`, a map from storage key to JSON text or null, into
 * `{ riderData, quarantine, forecasts }`. The text of each value that fails validation is appended
 * to `quarantine`, except for an invalid forecast cache, which is dropped.
 */
export function parseStoredData(rawValues, defaultSettings) {
  const corruptEntries = [];

  function parseValue(key, schema, emptyValue) {
    const rawValue = rawValues[key] ?? null;
    const value = rawValue === null ? emptyValue : parseJson(rawValue, schema);
    if (value === undefined) {
      corruptEntries.push({ key, rawValue });
    }
    return value ?? emptyValue;
  }

  const storedQuarantine = parseValue('quarantine', quarantineSchema, []);
  const { riderData, rejectedEntries } = validateRiderData(
    {
      locations: parseValue('locations', recordListSchema, []),
      gear: parseValue('gear', recordListSchema, []),
      checklist: parseValue('checklist', recordListSchema, []),
      settings: parseValue('settings', z.record(z.unknown()), {}),
    },
    defaultSettings,
  );
  const newEntries = [...corruptEntries, ...rejectedEntries].map(entry => ({
    ...entry,
    isAcknowledged: false,
  }));

  return {
    riderData,
    quarantine: [...storedQuarantine, ...newEntries],
    forecasts: parseJson(rawValues.forecasts, z.record(cachedForecastSchema)) ?? {},
  };
}
