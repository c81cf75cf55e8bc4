import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme';
import { CURVE_HEIGHT } from './chartGeometry';

const MAX_BAR_HEIGHT = 30;
const MIN_BAR_HEIGHT = 2;
const DOT_SIZE = 12;
const LABEL_WIDTH = 72;
// The labels have fixed positions. The readout above the chart scales with the font setting.
const MAX_LABEL_FONT_SCALE = 1.3;

function getBarHeight({ precipProbPct, rainy }) {
  const percentage = precipProbPct ?? (rainy ? 100 : 0);
  return Math.max((percentage / 100) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
}

/** One hour of the chart. `label` is its text equivalent. */
export function ChartColumn({ hour, label, curveY, isActive, hasAxisLabel }) {
  const { formatShortTemperature, formatTime } = useFormatters();
  const styles = useStyles();

  const { timeMs, isMarked, values } = hour;

  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <View style={styles.plotArea}>
        {isMarked ? <View style={styles.marker} /> : null}
        {values && isActive ? (
          <View style={[styles.point, { height: curveY + DOT_SIZE / 2 }]}>
            <AppText variant="label" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {formatShortTemperature(values.effectiveC)}
            </AppText>
            <View style={styles.dot} />
          </View>
        ) : null}
        {values ? (
          <View
            style={[styles.bar, values.rainy && styles.rainyBar, { height: getBarHeight(values) }]}
          />
        ) : null}
      </View>
      {hasAxisLabel ? (
        <AppText
          variant="label"
          color={isMarked ? 'text' : 'secondaryText'}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={[styles.axisLabel, isMarked && styles.markedAxisLabel]}
        >
          {formatTime(timeMs)}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  plotArea: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    height: CURVE_HEIGHT + MAX_BAR_HEIGHT,
  },
  marker: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.xs,
    backgroundColor: colors.accentText,
    opacity: 0.12,
  },
  point: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    width: LABEL_WIDTH,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
  bar: { width: '54%', borderRadius: 3, backgroundColor: colors.rainMuted },
  rainyBar: { backgroundColor: colors.rain },
  axisLabel: { width: LABEL_WIDTH, fontWeight: '500', textAlign: 'center' },
  markedAxisLabel: { fontWeight: '800' },
}));
