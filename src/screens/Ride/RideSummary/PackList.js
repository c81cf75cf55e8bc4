import BackpackIcon from 'lucide-react-native/icons/backpack';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GearImage } from '../../../components/GearImage';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme';
import { SummaryLine } from './SummaryLine';

export function PackList({ packedGear, onExplain }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const styles = useStyles();

  const placeNames = [...new Set(packedGear.map(({ sample }) => sample.location.name))];

  if (packedGear.length === 0) {
    return null;
  }

  return (
    <View style={styles.list}>
      <SummaryLine icon={BackpackIcon}>
        <AppText variant="bodyStrong">
          {t('summary.packTitle', { places: formatList(placeNames) })}
        </AppText>
      </SummaryLine>
      <View style={styles.chips}>
        {packedGear.map(({ item, isLinerOnly }) => {
          const name = isLinerOnly
            ? item.linerName || t('summary.linerOf', { name: item.name })
            : item.name;
          return (
            <Touchable
              key={item.id}
              aria-label={t('summary.pack', { name })}
              onPress={() => onExplain(item.id)}
              style={styles.chip}
            >
              <GearImage item={item} iconSize={24} style={styles.image} />
              <AppText variant="label" numberOfLines={2} style={styles.name}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  list: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexGrow: 1,
    flexBasis: 100,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.md,
  },
  image: { width: 28, height: 28, borderRadius: radii.xs },
  name: { flex: 1 },
}));
