import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { card: 'text', inset: 'text', primary: 'onAccent', plain: 'secondaryText' };

/** A round button without text. `label` is its accessibility name. */
export function IconButton({
  icon,
  label,
  variant = 'card',
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();

  const color = ICON_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  card: { width: sizes.control, height: sizes.control, backgroundColor: colors.card },
  primary: {
    width: sizes.control,
    height: sizes.control,
    backgroundColor: colors.accent,
    boxShadow: shadows.accent,
  },
  inset: { backgroundColor: colors.inset },
  disabled: { opacity: 0.4 },
}));
