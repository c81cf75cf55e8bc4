import { View } from 'react-native';

import { createThemedStyles } from '../../theme';

/** `progress` is a fraction from 0 to 1, and `label` is the accessibility name. */
export function ProgressBar({ label, progress }) {
  const styles = useStyles();

  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.accentText },
}));
