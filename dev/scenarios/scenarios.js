import { createGeneratedData, createLongNameData } from './generatedData';
import { STORAGE_SCENARIOS } from './storageScenarios';
import { createTourData } from './tourData';

const tour = { title: 'Alpine tour', weather: 'alpine', createStoredData: createTourData };

function createFailingPositionProvider(status) {
  return { getCurrentPosition: async () => ({ status }) };
}

/**
 * The values of the `scenario` query parameter. Besides its `title`, a scenario may have a
 * `weather` profile, `createStoredData()` and `overrideServices(services)`.
 */
export const SCENARIOS = {
  empty: { title: 'Fresh install' },
  tour,
  longNames: { ...tour, title: '60-character names', createStoredData: createLongNameData },
  large: { ...tour, title: '200 items', createStoredData: () => createGeneratedData(200) },
  denied: {
    title: 'Permissions denied',
    overrideServices: () => ({
      positionProvider: createFailingPositionProvider('denied'),
      photoPicker: { pickPhoto: async () => ({ status: 'denied' }) },
    }),
  },
  noMap: {
    title: 'No map, location off',
    overrideServices: () => ({
      MapPicker: null,
      positionProvider: createFailingPositionProvider('servicesOff'),
    }),
  },
  ...STORAGE_SCENARIOS,
};
