import { View } from 'react-native';

import { createThemedStyles } from '../theme';

export function Card({ style, ...viewProps }) {
  const styles = useStyles();

  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
