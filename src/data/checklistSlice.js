import { createSelector, createSlice } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';

import { MAX_CHECKLIST_COUNT } from '../domain/checklist';
import { assignOrder, moveRecord, sortByOrder } from '../domain/ordering';
import { riderDataLoaded } from './riderDataLoaded';

function findItem(items, itemId) {
  return items.find(item => item.id === itemId);
}

export const checklistSlice = createSlice({
  name: 'checklist',
  initialState: [],
  reducers: {
    checklistItemAdded: {
      prepare: text => ({ payload: { id: createUuid(), text } }),
      reducer(items, { payload: fields }) {
        if (items.length < MAX_CHECKLIST_COUNT) {
          items.push({ ...fields, order: items.length, checked: false });
        }
      },
    },
    checklistItemToggled(items, { payload: itemId }) {
      const item = findItem(items, itemId);
      item.checked = !item.checked;
    },
    checklistItemRenamed(items, { payload: { id, text } }) {
      findItem(items, id).text = text;
    },
    checklistItemMoved: (items, { payload: indexes }) => moveRecord(items, indexes),
    checklistItemDeleted: (items, { payload: itemId }) =>
      assignOrder(items.filter(item => item.id !== itemId)),
    // The payload is a deleted item, whose `order` is still its former index.
    checklistItemRestored(items, { payload: item }) {
      if (findItem(items, item.id) || items.length >= MAX_CHECKLIST_COUNT) {
        return items;
      }
      return moveRecord([...items, item], { fromIndex: items.length, toIndex: item.order });
    },
    checklistReset(items) {
      for (const item of items) {
        item.checked = false;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(riderDataLoaded, (_, { payload }) => sortByOrder(payload.checklist));
  },
  selectors: {
    selectChecklistItems: items => items,
    selectChecklistItemById: findItem,
  },
});

export const {
  checklistItemAdded,
  checklistItemDeleted,
  checklistItemMoved,
  checklistItemRenamed,
  checklistItemRestored,
  checklistItemToggled,
  checklistReset,
} = checklistSlice.actions;
export const { selectChecklistItemById, selectChecklistItems } = checklistSlice.selectors;

export const selectChecklistItemIds = createSelector([selectChecklistItems], items =>
  items.map(item => item.id),
);
