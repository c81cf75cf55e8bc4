import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useRidingSpanText } from '../../components/useRidingSpanText';
import { createThemedStyles } from '../../theme';

function LegendEntry({ label, variant }) {
  const styles = useStyles();

  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, styles[variant]]} />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

function RideLegendEntry({ ridingSpan }) {
  const { t } = useTranslation();
  const temperature = useRidingSpanText(ridingSpan);

  return <LegendEntry label={t('coverage.rideRange', { temperature })} variant="ride" />;
}

export function ChartLegend({ ridingSpan }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.legend}>
      <LegendEntry label={t('coverage.range')} variant="shell" />
      <LegendEntry label={t('gear.liner')} variant="liner" />
      {ridingSpan ? <RideLegendEntry ridingSpan={ridingSpan} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  entry: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.md, height: spacing.sm, borderRadius: radii.pill },
  shell: { backgroundColor: colors.accentText },
  liner: { borderWidth: 1, borderColor: colors.accentText, backgroundColor: colors.accentMuted },
  ride: { height: spacing.xs, backgroundColor: colors.sun },
  label: { flexShrink: 1 },
}));
