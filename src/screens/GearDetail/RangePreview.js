import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RangeTrack } from '../../components/RangeTrack';
import { getGearRanges } from '../../domain/coverage';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

/** The range of `item` as text in the token `color`, and as a bar. */
export function RangePreview({ label, item, color }) {
  const { t } = useTranslation();
  const { formatTemperatureRange } = useFormatters();
  const styles = useStyles();

  const ranges = getGearRanges([item]);

  return (
    <View accessible style={styles.preview}>
      <AppText variant="eyebrow" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.values}>
        <AppText variant="title" color={color}>
          {formatTemperatureRange(item)}
        </AppText>
        {item.hasLiner ? (
          <AppText variant="caption" color={color}>
            {t('comfort.withLiner', { range: formatTemperatureRange(ranges.coveredRanges[0]) })}
          </AppText>
        ) : null}
      </View>
      <RangeTrack {...ranges} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  preview: { gap: spacing.xs, paddingTop: spacing.xs },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
