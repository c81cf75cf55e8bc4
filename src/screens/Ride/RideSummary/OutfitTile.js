import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GearImage } from '../../../components/GearImage';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../theme';

export const OutfitTile = memo(function OutfitTile({ item, useLiner, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t(useLiner ? 'summary.wearWithLiner' : 'summary.wear', { name: item.name })}
      onPress={() => onPress(item.id)}
      style={styles.tile}
    >
      <View style={styles.imageRow}>
        <GearImage item={item} iconSize={34} style={styles.image} />
        {useLiner ? (
          <View style={styles.linerBadge}>
            <AppText variant="label" color="onAccent">
              {t('summary.liner')}
            </AppText>
          </View>
        ) : null}
      </View>
      <AppText variant="label" numberOfLines={2}>
        {item.name}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  imageRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  image: { width: 38, height: 38, borderRadius: radii.xs },
  linerBadge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
