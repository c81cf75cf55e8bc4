import { createSlice } from '@reduxjs/toolkit';
import { startOfMinute } from 'date-fns/startOfMinute';

/** The app's clock has a resolution of one minute, like the times that a rider enters. */
export function getCurrentMinute() {
  return startOfMinute(Date.now()).toISOString();
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { now: null, locale: null, isOnline: true },
  reducers: {
    clockTicked(device, { payload: now }) {
      device.now = now;
    },
    localeChanged(device, { payload: locale }) {
      device.locale = locale;
    },
    connectivityChanged(device, { payload: isOnline }) {
      device.isOnline = isOnline;
    },
  },
  selectors: {
    selectNow: device => device.now,
    selectDeviceLocale: device => device.locale,
    selectIsOnline: device => device.isOnline,
  },
});

export const { clockTicked, connectivityChanged, localeChanged } = deviceSlice.actions;
export const { selectDeviceLocale, selectIsOnline, selectNow } = deviceSlice.selectors;
