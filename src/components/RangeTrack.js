import { View } from 'react-native';

import { getAxisInsets } from '../domain/temperatureAxis';
import { createThemedStyles } from '../theme';

const TRACK_HEIGHT = 10;

/** Draws the result of `getGearRanges` on the scale of TemperatureAxis, with liners shaded. */
export function RangeTrack({ shellRanges, coveredRanges }) {
  const styles = useStyles();

  return (
    <View style={styles.track}>
      {coveredRanges.map(range => (
        <View key={range.minC} style={[styles.bar, styles.liner, getAxisInsets(range)]} />
      ))}
      {shellRanges.map(range => (
        <View key={range.minC} style={[styles.bar, styles.shell, getAxisInsets(range)]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.track },
  bar: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: radii.pill },
  liner: { borderWidth: 1, borderColor: colors.accentText, backgroundColor: colors.accentMuted },
  shell: { backgroundColor: colors.accentText },
}));
