import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import { findMinBy } from '../domain/collections';
import { isForecastStale } from '../domain/forecast';
import { hasSameCoordinates } from '../domain/location';
import { selectIsOnline, selectNow } from './deviceSlice';
import { locationDeleted, locationSaved, selectLocations } from './locationsSlice';
import { riderDataLoaded } from './riderDataLoaded';

export const fetchLocationForecast = createAsyncThunk(
  'weather/fetchLocationForecast',
  async ({ id, latitude, longitude }, { extra: { weatherClient, forecastAbortControllers } }) => {
    const controller = new AbortController();
    forecastAbortControllers.get(id)?.abort();
    forecastAbortControllers.set(id, controller);
    const forecast = await weatherClient.fetchForecast(
      { latitude, longitude },
      { signal: controller.signal },
    );
    return { ...forecast, locationId: id };
  },
  { condition: (_, { getState }) => selectIsOnline(getState()) },
);

function isLatestRequest(weather, { arg: location, requestId }) {
  return weather.requests[location.id]?.requestId === requestId;
}

/** Deletes each forecast and request for which `isObsolete(locationId, entry)` is true. */
function discardEntries(weather, isObsolete) {
  for (const entriesById of [weather.forecasts, weather.requests]) {
    for (const [locationId, entry] of Object.entries(entriesById)) {
      if (isObsolete(locationId, entry)) {
        delete entriesById[locationId];
      }
    }
  }
}

/** Both maps are keyed by location id. A request is deleted when it succeeds. */
export const weatherSlice = createSlice({
  name: 'weather',
  initialState: { forecasts: {}, requests: {} },
  reducers: {
    forecastCacheLoaded(weather, { payload: forecasts }) {
      weather.forecasts = forecasts;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(fetchLocationForecast.pending, (weather, { meta: { arg, requestId } }) => {
        const { id, latitude, longitude } = arg;
        weather.requests[id] = { requestId, latitude, longitude, status: 'pending' };
      })
      .addCase(fetchLocationForecast.fulfilled, (weather, { meta, payload: forecast }) => {
        if (isLatestRequest(weather, meta)) {
          weather.forecasts[forecast.locationId] = forecast;
          delete weather.requests[forecast.locationId];
        }
      })
      .addCase(fetchLocationForecast.rejected, (weather, { meta }) => {
        if (isLatestRequest(weather, meta)) {
          weather.requests[meta.arg.id].status = 'failed';
        }
      })
      .addCase(locationSaved, (weather, { payload: location }) => {
        discardEntries(
          weather,
          (id, entry) => id === location.id && !hasSameCoordinates(entry, location),
        );
      })
      .addCase(locationDeleted, (weather, { payload: locationId }) => {
        discardEntries(weather, id => id === locationId);
      })
      .addCase(riderDataLoaded, (weather, { payload: { locations } }) => {
        discardEntries(
          weather,
          (id, entry) =>
            !locations.some(location => id === location.id && hasSameCoordinates(entry, location)),
        );
      });
  },
  selectors: {
    selectForecasts: weather => weather.forecasts,
    selectForecastRequests: weather => weather.requests,
    selectOldestFetchTime: weather =>
      findMinBy(Object.values(weather.forecasts), ({ fetchedAt }) => Date.parse(fetchedAt))
        ?.fetchedAt,
    selectIsRefreshing: weather =>
      Object.values(weather.requests).some(request => request.status === 'pending'),
  },
});

export const { forecastCacheLoaded } = weatherSlice.actions;
export const {
  selectForecastRequests,
  selectForecasts,
  selectIsRefreshing,
  selectOldestFetchTime,
} = weatherSlice.selectors;

export function refreshAllForecasts() {
  return (dispatch, getState) =>
    Promise.all(
      selectLocations(getState()).map(location => dispatch(fetchLocationForecast(location))),
    );
}

function needsRefresh(state, location) {
  const request = selectForecastRequests(state)[location.id];
  if (request) {
    return request.status === 'failed';
  }
  const forecast = selectForecasts(state)[location.id];
  return !forecast || isForecastStale(forecast, selectNow(state));
}

/** Fetches each forecast that is missing, stale or failed, unless its request is pending. */
export function refreshOutdatedForecasts() {
  return (dispatch, getState) => {
    selectLocations(getState())
      .filter(location => needsRefresh(getState(), location))
      .forEach(location => dispatch(fetchLocationForecast(location)));
  };
}
