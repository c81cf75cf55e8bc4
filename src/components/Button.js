import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  card: 'text',
  inset: 'text',
  danger: 'danger',
  link: 'accentText',
  disabled: 'secondaryText',
};

/** A pill button. Use the variant `card` on the screen background and `inset` on a card. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();

  const activeVariant = disabled ? 'disabled' : variant;
  const color = CONTENT_COLORS[activeVariant];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[activeVariant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[color]} /> : null}
      {icon && !isBusy ? <Icon icon={icon} color={color} size={isCompact ? 18 : 20} /> : null}
      <AppText variant={isCompact ? 'bodyStrong' : 'button'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.accent },
  card: { backgroundColor: colors.card },
  inset: { backgroundColor: colors.inset },
  danger: { backgroundColor: colors.dangerSurface },
  disabled: { backgroundColor: colors.track },
}));
