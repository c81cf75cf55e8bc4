import { createSelector, createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../domain/settings';
import { selectChecklistItems } from './checklistSlice';
import { selectDeviceLocale } from './deviceSlice';
import { selectGearItems } from './gearSlice';
import { selectLocations } from './locationsSlice';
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
    loadFailed(storage, { payload: loadStatus }) {
      storage.loadStatus = loadStatus;
    },
    loadSucceeded(storage, { payload: quarantine }) {
      storage.loadStatus = 'ready';
      storage.quarantine = quarantine;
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
  },
});

const { loadFailed, loadSucceeded, writeFailed, writeSucceeded } = storageSlice.actions;
export const { selectHasWriteFailed, selectLoadStatus, selectQuarantine } = storageSlice.selectors;

export const selectRiderData = createSelector(
  [selectLocations, selectGearItems, selectChecklistItems, selectSettings],
  (locations, gear, checklist, settings) => ({ locations, gear, checklist, settings }),
);

export function loadStoredData() {
  return async (dispatch, getState, { repository }) => {
    const { tempUnit, windUnit } = selectDeviceLocale(getState());
    let result;
    try {
      result = await repository.readData({ ...DEFAULT_SETTINGS, tempUnit, windUnit });
    } catch {
      dispatch(loadFailed('readFailed'));
      return;
    }
    if (result === null) {
      dispatch(loadFailed('newerFormat'));
      return;
    }
    const { forecasts, quarantine, ...riderData } = result.data;
    dispatch(forecastCacheLoaded(forecasts));
    dispatch(riderDataLoaded(riderData));
    dispatch(loadSucceeded([...quarantine, ...result.rejectedEntries]));
  };
}

/** Resolves with whether the rider's current data is in storage. Never rejects. */
export function saveRiderData() {
  return async (dispatch, getState, { repository }) => {
    const state = getState();
    try {
      await repository.writeData({
        ...selectRiderData(state),
        quarantine: selectQuarantine(state),
      });
    } catch {
      dispatch(writeFailed());
      return false;
    }
    dispatch(writeSucceeded());
    return true;
  };
}
