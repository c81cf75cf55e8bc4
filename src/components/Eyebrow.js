import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';

/** The uppercase line with an accent dot above a heading. */
export function Eyebrow({ label }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.dot} />
      <AppText variant="eyebrow" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accentText },
  label: { flexShrink: 1 },
}));
