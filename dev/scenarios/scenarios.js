import { createGeneratedData } from './generatedData';
import { STORAGE_SCENARIOS } from './storageScenarios';
import { createTourData } from './tourData';
import {
  createLongNameData,
  createOutdatedData,
  createRoundTripData,
  createTourWithGear,
} from './tourVariants';

const tour = { title: 'Alpine tour', weather: 'alpine', createStoredData: createTourData };

const offlineNetworkMonitor = {
  subscribe(listener) {
    listener(false);
    return () => {};
  },
};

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
  roundTrip: { ...tour, title: 'With a ride back', createStoredData: createRoundTripData },
  summerGear: {
    ...tour,
    title: 'Summer gear only',
    createStoredData: () => createTourWithGear(item => item.minC >= 10),
  },
  noGear: {
    ...tour,
    title: 'No gear',
    createStoredData: () => createTourWithGear(() => false),
  },
  storm: { ...tour, title: 'Thunderstorm', weather: 'storm' },
  snow: { ...tour, title: 'Snow', weather: 'snow' },
  heat: { ...tour, title: 'Heat wave', weather: 'heat' },
  loading: { ...tour, title: 'Slow network', weather: 'slow' },
  failing: { ...tour, title: 'Weather unavailable', weather: 'failing' },
  outOfRange: { ...tour, title: 'Beyond the forecast', weather: 'truncated' },
  offline: {
    title: 'Offline, arrival passed',
    createStoredData: createOutdatedData,
    overrideServices: () => ({ networkMonitor: offlineNetworkMonitor }),
  },
  longNames: { ...tour, title: '60-character names', createStoredData: createLongNameData },
  generated: { ...tour, title: '20 items', createStoredData: () => createGeneratedData(20) },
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
  deviceFaults: {
    title: 'Position and photos fail',
    overrideServices: ({ photoStore }) => ({
      positionProvider: createFailingPositionProvider('timeout'),
      photoStore: {
        ...photoStore,
        importPhoto: () => Promise.reject(new Error('Simulated copy failure')),
      },
    }),
  },
  ...STORAGE_SCENARIOS,
};
