import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../domain/settings';
import { riderDataLoaded } from './riderDataLoaded';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, { payload: changes }) {
      Object.assign(settings, changes);
    },
    rideTimesExpired(settings, { payload: settingNames }) {
      for (const name of settingNames) {
        settings[name] = null;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(riderDataLoaded, (_, { payload }) => payload.settings);
  },
  selectors: {
    selectSettings: settings => settings,
    selectTempUnit: settings => settings.tempUnit,
    selectWindUnit: settings => settings.windUnit,
    selectLanguage: settings => settings.language,
    selectAppearance: settings => settings.appearance,
  },
});

export const { rideTimesExpired, settingsChanged } = settingsSlice.actions;
export const { selectAppearance, selectLanguage, selectSettings, selectTempUnit, selectWindUnit } =
  settingsSlice.selectors;
