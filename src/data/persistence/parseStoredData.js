import { z } from 'zod/v3';

import { checklistItemSchema } from '../../domain/checklist';
import { cachedForecastSchema } from '../../domain/forecast';
import { gearItemSchema } from '../../domain/gear';
import { locationSchema } from '../../domain/location';
import { settingsSchema } from '../../domain/settings';

const quarantineEntrySchema = z.object({ key: z.string(), rawValue: z.string() });

/** Returns undefined if `text` is not JSON or does not match `schema`. */
function parseJson(text, schema) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * Validates `rawValues`, a map from storage key to JSON text or null.
 *
 * Returns `{ data, rejectedEntries }`. Every value that fails validation is left out of `data`
 * and listed in `rejectedEntries` as `{ key, rawValue }`; invalid forecasts are only dropped.
 */
export function parseStoredData(rawValues, defaultSettings) {
  const rejectedEntries = [];

  function parseContainer(key, schema, emptyValue) {
    const rawValue = rawValues[key] ?? null;
    const container = rawValue === null ? emptyValue : parseJson(rawValue, schema);
    if (container === undefined) {
      rejectedEntries.push({ key, rawValue });
    }
    return container ?? emptyValue;
  }

  function parseRecords(key, recordSchema) {
    return parseContainer(key, z.array(z.unknown()), []).flatMap(record => {
      const result = recordSchema.safeParse(record);
      if (!result.success) {
        rejectedEntries.push({ key, rawValue: JSON.stringify(record) });
      }
      return result.success ? [result.data] : [];
    });
  }

  function parseSettings() {
    const storedSettings = parseContainer('settings', z.record(z.unknown()), {});
    const settings = { ...defaultSettings };
    for (const [name, schema] of Object.entries(settingsSchema.shape)) {
      const value = storedSettings[name];
      if (schema.safeParse(value).success) {
        settings[name] = value;
      } else if (value !== undefined) {
        rejectedEntries.push({ key: 'settings', rawValue: JSON.stringify({ [name]: value }) });
      }
    }
    return settings;
  }

  const data = {
    locations: parseRecords('locations', locationSchema),
    gear: parseRecords('gear', gearItemSchema),
    checklist: parseRecords('checklist', checklistItemSchema),
    settings: parseSettings(),
    quarantine: parseRecords('quarantine', quarantineEntrySchema),
    forecasts: parseJson(rawValues.forecasts, z.record(cachedForecastSchema)) ?? {},
  };
  return { data, rejectedEntries };
}
