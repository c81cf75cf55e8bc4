import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An outlined pill. It is a radio button if `isSelected` is given, otherwise a button. */
export function Chip({ label, icon, isSelected, style, ...touchableProps }) {
  const styles = useStyles();

  const color = isSelected ? 'onSelected' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon ? <Icon icon={icon} color={color} size={16} /> : null}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  label: { flexShrink: 1, fontWeight: '600' },
}));
