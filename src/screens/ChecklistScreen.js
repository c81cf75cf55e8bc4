import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import {
  checklistItemAdded,
  checklistItemMoved,
  checklistItemRenamed,
  checklistItemToggled,
  checklistReset,
  selectChecklistItemById,
  selectChecklistItemIds,
} from '../data/checklistSlice';
import { MAX_CHECKLIST_COUNT } from '../domain/checklist';
import { useServices } from '../services/ServicesContext';
import { AddItemField } from './Checklist/AddItemField';
import { CommonChecks } from './Checklist/CommonChecks';
import { EmptyChecklist } from './Checklist/EmptyChecklist';
import { ItemList } from './Checklist/ItemList';
import { ItemSheet } from './Checklist/ItemSheet';
import { ProgressPanel } from './Checklist/ProgressPanel';
import { ResetButton } from './Checklist/ResetButton';
import { useListScrolling } from './Checklist/useListScrolling';
import { useUndoableDelete } from './Checklist/useUndoableDelete';

export function ChecklistScreen() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useDispatch();
  // Rows select their own item, so checking one does not render the list.
  const itemIds = useSelector(selectChecklistItemIds, shallowEqual);
  const { listProps, scrollToNewRow } = useListScrolling();
  const { deletedItem, deleteItem, undoDelete, dismissUndo } = useUndoableDelete();
  const [selectedItemId, setSelectedItemId] = useState(null);
  const selectedItem = useSelector(state => selectChecklistItemById(state, selectedItemId));

  const hasItems = itemIds.length > 0;

  const handleToggle = useCallback(
    itemId => {
      haptics.playTick();
      dispatch(checklistItemToggled(itemId));
    },
    [dispatch, haptics],
  );

  const handleMove = useCallback(indexes => dispatch(checklistItemMoved(indexes)), [dispatch]);

  function handleAdd(text) {
    // The new item may fill the list, which would leave an undo no room.
    dismissUndo();
    scrollToNewRow(itemIds.length);
    dispatch(checklistItemAdded(text));
  }

  function handleRename(text) {
    dispatch(checklistItemRenamed({ id: selectedItemId, text }));
    setSelectedItemId(null);
  }

  function handleDelete() {
    deleteItem(selectedItem);
    setSelectedItemId(null);
  }

  return (
    <Screen
      footer={
        <>
          {deletedItem ? (
            <Notice
              key={deletedItem.id}
              tone="accent"
              icon={TrashIcon}
              message={t('checklist.deleted')}
              action={{ label: t('checklist.undo'), onPress: undoDelete }}
              onDismiss={dismissUndo}
            />
          ) : null}
          <AddItemField isListFull={itemIds.length >= MAX_CHECKLIST_COUNT} onAdd={handleAdd} />
        </>
      }
    >
      <TabHeader title={t('tabs.Checklist')} subtitle={t('checklist.subtitle')}>
        {hasItems ? <ResetButton onPress={() => dispatch(checklistReset())} /> : null}
      </TabHeader>
      <ItemList
        itemIds={itemIds}
        onToggle={handleToggle}
        onOpenOptions={setSelectedItemId}
        onMove={handleMove}
        ListHeaderComponent={hasItems ? <ProgressPanel /> : <EmptyChecklist />}
        ListFooterComponent={<CommonChecks onAdd={handleAdd} />}
        {...listProps}
      />
      {selectedItem ? (
        <ItemSheet
          item={selectedItem}
          rowCount={itemIds.length}
          onMove={handleMove}
          onRename={handleRename}
          onDelete={handleDelete}
          onClose={() => setSelectedItemId(null)}
        />
      ) : null}
    </Screen>
  );
}
