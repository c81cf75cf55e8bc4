import { createSlice } from '@reduxjs/toolkit';

import { findExpiredRideTimes } from '../domain/rideTimes';
import { selectNow } from './deviceSlice';
import { rideTimesExpired, selectSettings, settingsChanged } from './settingsSlice';
import { refreshAllForecasts } from './weatherSlice';

export const rideSlice = createSlice({
  name: 'ride',
  initialState: { isArrivalNoticeVisible: false },
  reducers: {
    arrivalNoticeDismissed(ride) {
      ride.isArrivalNoticeVisible = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(rideTimesExpired, (ride, { payload: settingNames }) => {
      ride.isArrivalNoticeVisible ||= settingNames.includes('arrivalTime');
    });
  },
  selectors: {
    selectIsArrivalNoticeVisible: ride => ride.isArrivalNoticeVisible,
  },
});

export const { arrivalNoticeDismissed } = rideSlice.actions;
export const { selectIsArrivalNoticeVisible } = rideSlice.selectors;

/** Applies `rideTimes` (see domain/rideTimes.js) and, if any value changed, refreshes. */
export function changeRideTimes(rideTimes) {
  return (dispatch, getState) => {
    const previousSettings = selectSettings(getState());
    dispatch(settingsChanged(rideTimes));
    dispatch(arrivalNoticeDismissed());
    if (selectSettings(getState()) !== previousSettings) {
      dispatch(refreshAllForecasts());
    }
  };
}

export function clearExpiredRideTimes() {
  return (dispatch, getState) => {
    const settingNames = findExpiredRideTimes(selectSettings(getState()), selectNow(getState()));
    if (settingNames.length > 0) {
      dispatch(rideTimesExpired(settingNames));
    }
  };
}
