import { createTourData } from './tourData';

function createTourScenario(title, storedOverrides) {
  const createStoredData = () => ({ ...createTourData(), ...storedOverrides });
  return { title, weather: 'alpine', createStoredData };
}

function failFirstRead(storage) {
  let readCount = 0;
  async function getMany(keys) {
    readCount += 1;
    if (readCount === 1) {
      throw new Error('Simulated read failure');
    }
    return storage.getMany(keys);
  }
  return { ...storage, getMany };
}

function failEveryWrite(storage) {
  return { ...storage, setMany: () => Promise.reject(new Error('Simulated write failure')) };
}

function CrashingMapPicker() {
  throw new Error('Simulated render error');
}

export const STORAGE_SCENARIOS = {
  readFailure: {
    ...createTourScenario('First storage read fails'),
    overrideServices: ({ storage }) => ({ storage: failFirstRead(storage) }),
  },
  writeFailure: {
    ...createTourScenario('Every save fails'),
    overrideServices: ({ storage }) => ({ storage: failEveryWrite(storage) }),
  },
  corruptData: createTourScenario('Corrupt checklist', { checklist: '[{"id":"check-0","te' }),
  newerFormat: createTourScenario('Data from a newer version', { formatVersion: 999 }),
  crash: {
    title: 'Crash on Add location',
    overrideServices: () => ({ MapPicker: CrashingMapPicker }),
  },
};
