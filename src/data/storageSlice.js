import { createSelector, createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../domain/settings';
import { selectChecklistItems } from './checklistSlice';
import { selectDeviceLocale } from './deviceSlice';
import { selectGearItems } from './gearSlice';
import { selectLocations } from './locationsSlice';
import { deletePhotos, findOrphanedPhotos } from './photoFiles';
import { riderDataLoaded } from './riderDataLoaded';
import { selectSettings } from './settingsSlice';
import { forecastCacheLoaded } from './weatherSlice';

/**
 * `loadStatus` is `loading`, `ready`, `readFailed` or `newerFormat`; only `ready` permits writes.
 * `quarantine` holds the raw text of each stored value that failed validation.
 */
export const storageSlice = createSlice({
  name: 'storage',
  initialState: { loadStatus: 'loading', hasWriteFailed: false, quarantine: [] },
  reducers: {
    loadStarted(storage) {
      storage.loadStatus = 'loading';
    },
    loadFailed(storage, { payload: loadStatus }) {
      storage.loadStatus = loadStatus;
    },
    loadSucceeded(storage, { payload: quarantine }) {
      storage.loadStatus = 'ready';
      storage.quarantine = quarantine;
    },
    quarantineAcknowledged(storage) {
      for (const entry of storage.quarantine) {
        entry.isAcknowledged = true;
      }
    },
    writeFailed(storage) {
      storage.hasWriteFailed = true;
    },
    writeSucceeded(storage) {
      storage.hasWriteFailed = false;
    },
  },
  selectors: {
    selectLoadStatus: storage => storage.loadStatus,
    selectHasWriteFailed: storage => storage.hasWriteFailed,
    selectQuarantine: storage => storage.quarantine,
    selectIsQuarantineAcknowledged: storage =>
      storage.quarantine.every(entry => entry.isAcknowledged),
  },
});

const { loadFailed, loadStarted, writeFailed, writeSucceeded } = storageSlice.actions;
export const { loadSucceeded, quarantineAcknowledged } = storageSlice.actions;
export const {
  selectHasWriteFailed,
  selectIsQuarantineAcknowledged,
  selectLoadStatus,
  selectQuarantine,
} = storageSlice.selectors;

export const selectRiderData = createSelector(
  [selectLocations, selectGearItems, selectChecklistItems, selectSettings],
  (locations, gear, checklist, settings) => ({ locations, gear, checklist, settings }),
);

export function loadStoredData() {
  return async (dispatch, getState, { photoStore, repository }) => {
    dispatch(loadStarted());
    const { tempUnit, windUnit } = selectDeviceLocale(getState());
    let storedData;
    try {
      storedData = await repository.readData({ ...DEFAULT_SETTINGS, tempUnit, windUnit });
    } catch {
      dispatch(loadFailed('readFailed'));
      return;
    }
    if (storedData === null) {
      dispatch(loadFailed('newerFormat'));
      return;
    }
    const { riderData, quarantine, forecasts } = storedData;
    // Listed before any screen renders, so the list cannot include a photo that is being saved.
    const photoFileNames = await photoStore.listPhotos().catch(() => []);

    dispatch(forecastCacheLoaded(forecasts));
    dispatch(riderDataLoaded(riderData));
    dispatch(loadSucceeded(quarantine));
    await deletePhotos(photoStore, findOrphanedPhotos(photoFileNames, riderData.gear, quarantine));
  };
}

/** Resolves with whether the rider's current data is in storage. Never rejects. */
export function saveRiderData() {
  return async (dispatch, getState, { repository }) => {
    try {
      await repository.writeRiderData(selectRiderData(getState()), selectQuarantine(getState()));
    } catch {
      dispatch(writeFailed());
      return false;
    }
    dispatch(writeSucceeded());
    return true;
  };
}
