import { createSlice } from '@reduxjs/toolkit';

import { MAX_LOCATION_COUNT } from '../domain/location';
import { assignOrder, moveRecord, sortByOrder } from '../domain/ordering';
import { riderDataLoaded } from './riderDataLoaded';

export const locationsSlice = createSlice({
  name: 'locations',
  initialState: [],
  reducers: {
    // An upsert of `{ id, name, latitude, longitude }`, so a repeated save adds nothing.
    locationSaved: {
      prepare: fields => ({ payload: fields, meta: { savedAt: new Date().toISOString() } }),
      reducer(locations, { payload: fields, meta }) {
        const existingLocation = locations.find(location => location.id === fields.id);
        if (existingLocation) {
          Object.assign(existingLocation, fields);
        } else if (locations.length < MAX_LOCATION_COUNT) {
          locations.push({ ...fields, order: locations.length, createdAt: meta.savedAt });
        }
      },
    },
    locationDeleted: (locations, { payload: locationId }) =>
      assignOrder(locations.filter(location => location.id !== locationId)),
    locationMoved: (locations, { payload: indexes }) => moveRecord(locations, indexes),
  },
  extraReducers: builder => {
    builder.addCase(riderDataLoaded, (_, { payload }) => sortByOrder(payload.locations));
  },
  selectors: {
    selectLocations: locations => locations,
    selectLocationById: (locations, locationId) => locations.find(({ id }) => id === locationId),
  },
});

export const { locationDeleted, locationMoved, locationSaved } = locationsSlice.actions;
export const { selectLocationById, selectLocations } = locationsSlice.selectors;
