import { createSelector, createSlice } from '@reduxjs/toolkit';

import { riderDataLoaded } from './riderDataLoaded';

export const gearSlice = createSlice({
  name: 'gear',
  initialState: [],
  reducers: {},
  extraReducers: builder => {
    builder.addCase(riderDataLoaded, (_, { payload }) => payload.gear);
  },
  selectors: {
    selectGearItems: gearItems => gearItems,
  },
});

export const { selectGearItems } = gearSlice.selectors;

export const selectGearItemsById = createSelector(
  [selectGearItems],
  gearItems => new Map(gearItems.map(item => [item.id, item])),
);
