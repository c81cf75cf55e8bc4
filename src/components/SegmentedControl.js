import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A single choice among `options`, each `{ value, label }`. `label` names the group. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onAccent' : 'secondaryText'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
  segment: { flexGrow: 1, minHeight: sizes.control, padding: spacing.xs },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
  selectedPill: { backgroundColor: colors.accent },
  label: { fontWeight: '600', textAlign: 'center' },
}));
