import { createSlice } from '@reduxjs/toolkit';

import { MAX_GEAR_COUNT } from '../domain/gear';
import { riderDataLoaded } from './riderDataLoaded';

export const gearSlice = createSlice({
  name: 'gear',
  initialState: [],
  reducers: {
    // An upsert by `id`, so a repeated save adds nothing.
    gearItemSaved: {
      prepare: fields => ({ payload: { ...fields, updatedAt: new Date().toISOString() } }),
      reducer(gearItems, { payload: item }) {
        const index = gearItems.findIndex(({ id }) => id === item.id);
        if (index !== -1) {
          gearItems[index] = item;
        } else if (gearItems.length < MAX_GEAR_COUNT) {
          gearItems.push(item);
        }
      },
    },
    gearItemDeleted: (gearItems, { payload: gearId }) =>
      gearItems.filter(({ id }) => id !== gearId),
  },
  extraReducers: builder => {
    builder.addCase(riderDataLoaded, (_, { payload }) => payload.gear);
  },
  selectors: {
    selectGearItems: gearItems => gearItems,
    selectGearItemById: (gearItems, gearId) => gearItems.find(({ id }) => id === gearId),
    selectIsGearLimitReached: gearItems => gearItems.length >= MAX_GEAR_COUNT,
  },
});

export const { gearItemDeleted, gearItemSaved } = gearSlice.actions;
export const { selectGearItemById, selectGearItems, selectIsGearLimitReached } =
  gearSlice.selectors;
