import { createSlice } from '@reduxjs/toolkit';

import { sortByOrder } from '../domain/ordering';
import { riderDataLoaded } from './riderDataLoaded';

export const checklistSlice = createSlice({
  name: 'checklist',
  initialState: [],
  reducers: {},
  extraReducers: builder => {
    builder.addCase(riderDataLoaded, (_, { payload }) => sortByOrder(payload.checklist));
  },
  selectors: {
    selectChecklistItems: items => items,
  },
});

export const { selectChecklistItems } = checklistSlice.selectors;
