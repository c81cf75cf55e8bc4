import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DragHandle } from '../../components/DragHandle';
import { Eyebrow } from '../../components/Eyebrow';
import { IconButton } from '../../components/IconButton';
import { getRouteRole } from '../../domain/route';
import { createThemedStyles } from '../../theme';

export function ReorderRow({ location: { name, order }, locationCount, onDragStart, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Eyebrow label={t(`card.role.${getRouteRole(order, locationCount)}`)} />
        <AppText variant="button" numberOfLines={2}>
          {name}
        </AppText>
      </View>
      <IconButton
        icon={ChevronUpIcon}
        label={t('reorder.moveUp', { name })}
        variant="plain"
        disabled={order === 0}
        onPress={() => onMove({ fromIndex: order, toIndex: order - 1 })}
      />
      <IconButton
        icon={ChevronDownIcon}
        label={t('reorder.moveDown', { name })}
        variant="plain"
        disabled={order === locationCount - 1}
        onPress={() => onMove({ fromIndex: order, toIndex: order + 1 })}
      />
      <DragHandle
        name={name}
        index={order}
        rowCount={locationCount}
        onDragStart={onDragStart}
        onMove={onMove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
    paddingStart: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
