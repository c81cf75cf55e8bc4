import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../theme';

/** Rows separated by dividers. Use the variant `inset` inside a sheet or a card. */
export function RowGroup({ children, variant = 'card', ...viewProps }) {
  const styles = useStyles();

  return (
    <View style={[styles.group, styles[variant]]} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 ? styles.dividedRow : null}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  group: { paddingHorizontal: spacing.lg, borderRadius: radii.card },
  card: { backgroundColor: colors.card, boxShadow: shadows.card },
  inset: { backgroundColor: colors.inset },
  dividedRow: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider },
}));
