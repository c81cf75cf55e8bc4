import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import storageV1 from '../../../test/fixtures/storage-v1.json';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createRepository } from './createRepository';

const EMPTY_QUARANTINE = [];

test('version 1 data is read in full', async () => {
  const { locations, gear, checklist, settings, quarantine } = storageV1;
  const repository = createRepository(createFakeStorage(storageV1));

  expect(await repository.readData(DEFAULT_SETTINGS)).toMatchObject({
    riderData: { locations, gear, checklist, settings },
    quarantine,
  });
});

test('a write has the format version and only the changed values', async () => {
  const storage = createFakeStorage();
  const repository = createRepository(storage);
  const gear = ['jacket'];
  await repository.writeRiderData({ gear, checklist: [] }, EMPTY_QUARANTINE);

  await repository.writeRiderData({ gear, checklist: ['tires'] }, EMPTY_QUARANTINE);

  expect(storage.setMany).toHaveBeenLastCalledWith({ formatVersion: '1', checklist: '["tires"]' });
});

test('a slow write does not overwrite a later one', async () => {
  jest.useFakeTimers();
  const storage = createFakeStorage();
  const repository = createRepository(storage);
  storage.setMany.mockImplementationOnce(async entries => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    Object.assign(storage.rawValues, entries);
  });

  repository.writeRiderData({ gear: ['first'] }, EMPTY_QUARANTINE);
  repository.writeRiderData({ gear: ['second'] }, EMPTY_QUARANTINE);
  await jest.runAllTimersAsync();

  expect(storage.readStoredValue('gear')).toEqual(['second']);
});

test('a forecast write does not set the format version', async () => {
  const storage = createFakeStorage();

  await createRepository(storage).writeForecasts({});

  expect(storage.rawValues).toEqual({ forecasts: '{}' });
});
