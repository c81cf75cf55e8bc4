import { Text } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';

const LARGE_FONT_SIZE = 24;
const MAX_LARGE_FONT_SCALE = 1.3;
const MAX_FONT_SCALE = 2;

/** `variant` names a typography token and `color` a color token. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors, typography } = useTheme();
  const styles = useStyles();

  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE;

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const useStyles = createThemedStyles(({ typography }) => typography);
