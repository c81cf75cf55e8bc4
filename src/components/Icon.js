import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme';

/** A decorative icon. `icon` is a Lucide or category icon component, `color` a color token. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 20 }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
