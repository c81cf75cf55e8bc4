import { buildChecklist } from '../../test/builders';
import { checklistItemAdded, checklistItemRestored, checklistSlice } from './checklistSlice';

const { reducer } = checklistSlice;
const FULL_LIST = buildChecklist(...Array.from({ length: 200 }, (_, index) => `Item ${index}`));

test('an item is not added to a full list', () => {
  expect(reducer(FULL_LIST, checklistItemAdded('Fuel'))).toHaveLength(200);
});

test('an item is not restored to a full list', () => {
  const [deletedItem] = buildChecklist('Fuel');

  expect(reducer(FULL_LIST, checklistItemRestored(deletedItem))).toHaveLength(200);
});

test('restoring an item twice inserts it once', () => {
  const action = checklistItemRestored(buildChecklist('Fuel')[0]);

  expect(reducer(reducer([], action), action)).toHaveLength(1);
});

test('items with the same text get different ids', () => {
  const items = reducer(reducer([], checklistItemAdded('Fuel')), checklistItemAdded('Fuel'));

  expect(new Set(items.map(item => item.id)).size).toBe(2);
});
