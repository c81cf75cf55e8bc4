import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';

import { checklistItemDeleted, checklistItemRestored } from '../../data/checklistSlice';

/**
 * Deletes items and keeps the latest one as `deletedItem` until the screen loses the focus.
 * The undo has no timeout, so it also works in gloves or with a screen reader.
 */
export function useUndoableDelete() {
  const dispatch = useDispatch();
  const [deletedItem, setDeletedItem] = useState(null);
  const dismissUndo = useCallback(() => setDeletedItem(null), []);
  useFocusEffect(useCallback(() => dismissUndo, [dismissUndo]));

  function deleteItem(item) {
    dispatch(checklistItemDeleted(item.id));
    setDeletedItem(item);
  }

  function undoDelete() {
    dispatch(checklistItemRestored(deletedItem));
    dismissUndo();
  }

  return { deletedItem, deleteItem, undoDelete, dismissUndo };
}
