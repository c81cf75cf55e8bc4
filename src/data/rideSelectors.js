import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { findBetterDeparture } from '../domain/betterDeparture';
import { getForecastStatus } from '../domain/forecast';
import { buildLocationCards } from '../domain/locationCards';
import { planRide } from '../domain/ridePlan';
import { selectIsOnline, selectNow } from './deviceSlice';
import { selectGearItems } from './gearSlice';
import { selectLocations } from './locationsSlice';
import { selectSettings } from './settingsSlice';
import { selectForecastRequests, selectForecasts } from './weatherSlice';

// The default memoizer retains a result for every primitive input, such as each minute's `now`.
const LATEST_RESULT_ONLY = { memoize: lruMemoize };

export const selectStops = createSelector(
  [selectLocations, selectForecasts, selectForecastRequests, selectIsOnline, selectNow],
  (locations, forecasts, requests, isOnline, now) =>
    locations.map(location => {
      const forecast = forecasts[location.id] ?? null;
      const requestStatus = requests[location.id]?.status;
      const status = getForecastStatus({ forecast, requestStatus, isOnline, now });
      return { location, forecast, status };
    }),
  LATEST_RESULT_ONLY,
);

const selectRideInput = createSelector(
  [selectStops, selectGearItems, selectSettings, selectNow],
  (stops, gearItems, settings, now) => ({ stops, gearItems, settings, now }),
  LATEST_RESULT_ONLY,
);

export const selectLocationCards = createSelector([selectRideInput], buildLocationCards);
export const selectRidePlan = createSelector([selectRideInput], planRide);
export const selectBetterDeparture = createSelector([selectRideInput], findBetterDeparture);

/** Returns the ride's `{ coldestC, warmestC }`, or null if it has no forecast. */
export function selectRidingSpan(state) {
  return selectRidePlan(state).weather?.ridingSpan ?? null;
}
