import { StyleSheet, View } from 'react-native';

import { createThemedStyles, heroTheme, ThemeContext } from '../theme';

/** A screen's near-black panel. Its children render with the hero theme. */
export function HeroPanel({ children, style, ...viewProps }) {
  const styles = useStyles();

  return (
    <View style={[styles.panel, style]} {...viewProps}>
      <ThemeContext value={heroTheme}>{children}</ThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  panel: {
    gap: spacing.md,
    // The panel extends into half of the screen gutter.
    marginHorizontal: -spacing.sm,
    padding: spacing.xl,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.heroBorder,
    borderRadius: radii.hero,
    backgroundColor: heroTheme.colors.card,
  },
}));
