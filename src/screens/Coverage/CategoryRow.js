import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { CATEGORY_ICONS } from '../../components/icons/categoryIcons';
import { RangeTrack } from '../../components/RangeTrack';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

/** One category's bars, below the same ranges as text. */
export function CategoryRow({ category, ranges }) {
  const { t } = useTranslation();
  const { formatList, formatTemperatureRange } = useFormatters();
  const styles = useStyles();

  const hasItems = ranges.coveredRanges.length > 0;
  const color = hasItems ? 'text' : 'secondaryText';

  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Icon icon={CATEGORY_ICONS[category]} color={color} />
        <AppText variant="captionStrong" color={color} style={styles.name}>
          {t(`category.${category}`)}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.ranges}>
          {hasItems
            ? formatList(ranges.coveredRanges.map(formatTemperatureRange))
            : t('coverage.nothingSaved')}
        </AppText>
      </View>
      <RangeTrack {...ranges} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { gap: spacing.xs },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1 },
  ranges: { flexShrink: 1 },
}));
