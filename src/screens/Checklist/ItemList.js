import { useCallback } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { createThemedStyles } from '../../theme';
import { ItemRow } from './ItemRow';

// Measured in viewport heights. The default, 21, would mount over 100 rows on opening.
const WINDOW_SIZE = 5;
// Above both platforms' scroll thresholds, so the drag gesture does not capture a scroll.
const DRAG_ACTIVATION_DISTANCE = 12;
// In a scrolled list the library takes one autoscroll step as a drag starts. A step of less than
// half a row leaves the drop index unchanged.
const AUTOSCROLL_STEP = 28;

function getItemKey(itemId) {
  return itemId;
}

/** The virtualized rows. The three callbacks must be stable, because the rows are memoized. */
export function ItemList({ itemIds, onToggle, onOpenOptions, onMove, ...listProps }) {
  const styles = useStyles();

  const rowCount = itemIds.length;

  const renderItem = useCallback(
    ({ item: itemId, drag, isActive }) => (
      <ItemRow
        itemId={itemId}
        rowCount={rowCount}
        isDragged={isActive}
        onToggle={onToggle}
        onOpenOptions={onOpenOptions}
        onDragStart={drag}
        onMove={onMove}
      />
    ),
    [rowCount, onToggle, onOpenOptions, onMove],
  );

  function handleDragEnd({ from, to }) {
    if (from !== to) {
      onMove({ fromIndex: from, toIndex: to });
    }
  }

  return (
    <DraggableFlatList
      testID="checklist-items"
      data={itemIds}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      // Makes FlatList memoize its cell renderer.
      strictMode
      windowSize={WINDOW_SIZE}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      autoscrollSpeed={AUTOSCROLL_STEP}
      onDragEnd={handleDragEnd}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.container}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
}));
