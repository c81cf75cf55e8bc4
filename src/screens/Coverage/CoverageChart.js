import { View } from 'react-native';

import { TemperatureAxis } from '../../components/TemperatureAxis';
import { getAxisInsets } from '../../domain/temperatureAxis';
import { createThemedStyles } from '../../theme';
import { CategoryRow } from './CategoryRow';

const MARKER_LINE_WIDTH = 3;
// A ride at a single temperature has no width of its own.
const MARKER_OVERHANG = 2;

export function CoverageChart({ categories, ridingSpan, tempUnit }) {
  const styles = useStyles();

  const markerInsets =
    ridingSpan && getAxisInsets({ minC: ridingSpan.coldestC, maxC: ridingSpan.warmestC });

  return (
    <View style={styles.chart}>
      <View style={styles.plot}>
        {markerInsets ? <View style={[styles.rideMarker, markerInsets]} /> : null}
        {categories.map(({ category, ...ranges }) => (
          <CategoryRow key={category} category={category} ranges={ranges} />
        ))}
      </View>
      <TemperatureAxis tempUnit={tempUnit} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  chart: { gap: spacing.xs },
  plot: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
  rideMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    marginHorizontal: -MARKER_OVERHANG,
    borderTopWidth: MARKER_LINE_WIDTH,
    borderBottomWidth: MARKER_LINE_WIDTH,
    borderColor: colors.sun,
    backgroundColor: colors.inset,
  },
}));
