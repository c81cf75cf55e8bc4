import { buildChecklist, buildGearItem, buildLocation } from '../../../test/builders';
import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { parseStoredData } from './parseStoredData';

const names = Array.from({ length: 201 }, (_, index) => `Item ${index}`);

function parseValues(storedData) {
  return parseStoredData(createFakeStorage(storedData).rawValues, DEFAULT_SETTINGS);
}

test.each([
  ['gear', 200, names.map(name => buildGearItem({ name }))],
  ['checklist', 200, buildChecklist(...names)],
  ['locations', 3, ['A', 'B', 'C', 'D'].map(name => buildLocation({ name }))],
])('a record of %s beyond the limit of %i is quarantined', (key, limit, records) => {
  const { riderData, quarantine } = parseValues({ [key]: records });

  expect(riderData[key]).toEqual(records.slice(0, limit));
  expect(quarantine).toMatchObject([{ key, rawValue: JSON.stringify(records[limit]) }]);
});

test.each([
  ['gear', ''],
  ['gear', 'null'],
  ['locations', '{"0":{}}'],
  ['settings', '[]'],
  ['quarantine', '[{"key":"gear"'],
])('the %s text %j is quarantined whole', (key, rawValue) => {
  const { quarantine } = parseStoredData({ [key]: rawValue }, DEFAULT_SETTINGS);

  expect(quarantine).toEqual([{ key, rawValue, isAcknowledged: false }]);
});

test('an invalid setting is quarantined and takes its default', () => {
  const { riderData, quarantine } = parseValues({
    settings: { mode: 'highway', highwaySpeedKmh: 300 },
  });

  expect(riderData.settings).toMatchObject({ mode: 'highway', highwaySpeedKmh: 100 });
  expect(quarantine).toMatchObject([{ key: 'settings', rawValue: '{"highwaySpeedKmh":300}' }]);
});

test('a corrupt forecast cache is dropped without being quarantined', () => {
  const { forecasts, quarantine } = parseStoredData({ forecasts: '{"a":' }, DEFAULT_SETTINGS);

  expect(forecasts).toEqual({});
  expect(quarantine).toEqual([]);
});
