import { combineSlices, configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import { checklistSlice } from './checklistSlice';
import { clockTicked, deviceSlice, getCurrentMinute } from './deviceSlice';
import { gearSlice } from './gearSlice';
import { locationsSlice } from './locationsSlice';
import { createRepository } from './persistence/createRepository';
import { riderDataLoaded } from './riderDataLoaded';
import { clearExpiredRideTimes, rideSlice } from './rideSlice';
import { settingsSlice } from './settingsSlice';
import { addStorageListeners } from './storageListeners';
import { storageSlice } from './storageSlice';
import { addWeatherListeners } from './weatherListeners';
import { weatherSlice } from './weatherSlice';

const rootReducer = combineSlices(
  checklistSlice,
  deviceSlice,
  gearSlice,
  locationsSlice,
  rideSlice,
  settingsSlice,
  storageSlice,
  weatherSlice,
);

export function createStore(services) {
  const extraArgument = {
    ...services,
    repository: createRepository(services.storage),
    forecastAbortControllers: new Map(),
  };

  const listeners = createListenerMiddleware({ extra: extraArgument });
  addStorageListeners(listeners.startListening);
  addWeatherListeners(listeners.startListening);
  listeners.startListening({
    matcher: isAnyOf(clockTicked, riderDataLoaded),
    effect: (_, { dispatch }) => dispatch(clearExpiredRideTimes()),
  });

  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      device: {
        ...deviceSlice.getInitialState(),
        now: getCurrentMinute(),
        locale: services.localeProvider.getLocale(),
      },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks would traverse every cached forecast hour on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
