import { checklistItemSchema, MAX_CHECKLIST_COUNT } from '../../domain/checklist';
import { gearItemSchema, MAX_GEAR_COUNT } from '../../domain/gear';
import { locationSchema, MAX_LOCATION_COUNT } from '../../domain/location';
import { settingsSchema } from '../../domain/settings';

/**
 * Validates each record and setting of `values`, `{ locations, gear, checklist, settings }`.
 *
 * Returns `{ riderData, rejectedEntries }`. A value that is invalid, repeats an id or exceeds a
 * count limit is left out of `riderData` and listed in `rejectedEntries` as `{ key, rawValue }`.
 * A missing or rejected setting takes its value from `defaultSettings`.
 */
export function validateRiderData(values, defaultSettings) {
  const rejectedEntries = [];

  function rejectValue(key, value) {
    rejectedEntries.push({ key, rawValue: JSON.stringify(value) });
  }

  function validateRecords(key, recordSchema, maxCount) {
    const recordsById = new Map();
    for (const value of values[key]) {
      const { success, data: record } = recordSchema.safeParse(value);
      if (success && !recordsById.has(record.id) && recordsById.size < maxCount) {
        recordsById.set(record.id, record);
      } else {
        rejectValue(key, value);
      }
    }
    return [...recordsById.values()];
  }

  function validateSettings() {
    const settings = { ...defaultSettings };
    for (const [name, schema] of Object.entries(settingsSchema.shape)) {
      const value = values.settings[name];
      if (schema.safeParse(value).success) {
        settings[name] = value;
      } else if (value !== undefined) {
        rejectValue('settings', { [name]: value });
      }
    }
    return settings;
  }

  const riderData = {
    locations: validateRecords('locations', locationSchema, MAX_LOCATION_COUNT),
    gear: validateRecords('gear', gearItemSchema, MAX_GEAR_COUNT),
    checklist: validateRecords('checklist', checklistItemSchema, MAX_CHECKLIST_COUNT),
    settings: validateSettings(),
  };
  return { riderData, rejectedEntries };
}
