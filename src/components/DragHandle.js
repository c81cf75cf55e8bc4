import GripVerticalIcon from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/**
 * The grip of a draggable row at `index` in a list of `rowCount` rows.
 * A screen reader moves the row with accessibility actions, which call `onMove`.
 */
export function DragHandle({ name, index, rowCount, onDragStart, onMove }) {
  const { t } = useTranslation();

  const actions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('common.moveUp') }] : []),
    ...(index < rowCount - 1 ? [{ name: 'moveDown', label: t('common.moveDown') }] : []),
  ];

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    onMove({ fromIndex: index, toIndex: actionName === 'moveUp' ? index - 1 : index + 1 });
  }

  return (
    <IconButton
      icon={GripVerticalIcon}
      label={t('common.reorder', { name })}
      variant="plain"
      onPressIn={onDragStart}
      accessibilityActions={actions}
      onAccessibilityAction={handleAccessibilityAction}
    />
  );
}
