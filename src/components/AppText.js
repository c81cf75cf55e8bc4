import { memo } from 'react';
import { Text } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';

const LARGE_FONT_SIZE = 24;
const MAX_LARGE_FONT_SCALE = 1.3;
const MAX_FONT_SCALE = 2;

/** `variant` names a typography token and `color` a color token. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) {
  const { typography } = useTheme();
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();

  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE;

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
});

const useVariantStyles = createThemedStyles(({ typography }) => typography);

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);
