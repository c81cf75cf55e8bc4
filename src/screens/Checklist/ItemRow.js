import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { DragHandle } from '../../components/DragHandle';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { selectChecklistItemById } from '../../data/checklistSlice';
import { createThemedStyles } from '../../theme';
import { CheckMark } from './CheckMark';

export const ItemRow = memo(function ItemRow({
  itemId,
  rowCount,
  isDragged,
  onToggle,
  onOpenOptions,
  onDragStart,
  onMove,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const item = useSelector(state => selectChecklistItemById(state, itemId));

  const { id, text, order, checked } = item;

  return (
    <View style={[styles.row, isDragged && styles.draggedRow]}>
      <Touchable
        role="checkbox"
        aria-label={text}
        aria-checked={checked}
        onPress={() => onToggle(id)}
        style={styles.checkbox}
      >
        <CheckMark isChecked={checked} />
        <AppText
          variant="button"
          color={checked ? 'secondaryText' : 'text'}
          style={[styles.text, checked && styles.checkedText]}
        >
          {text}
        </AppText>
      </Touchable>
      <IconButton
        icon={EllipsisIcon}
        label={t('checklist.itemOptions', { text })}
        variant="plain"
        onPress={() => onOpenOptions(id)}
      />
      <DragHandle
        name={text}
        index={order}
        rowCount={rowCount}
        onDragStart={onDragStart}
        onMove={onMove}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    // A margin, because the draggable list does not count a `gap` in its drop offsets.
    marginBottom: spacing.sm,
    paddingEnd: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  draggedRow: { backgroundColor: colors.accentSurface, boxShadow: shadows.accent },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingStart: spacing.md,
    paddingVertical: spacing.md,
  },
  // Both states have one weight, so that checking an item never rewraps its text.
  text: { flex: 1, minWidth: 0, fontWeight: '600' },
  checkedText: { textDecorationLine: 'line-through' },
}));
