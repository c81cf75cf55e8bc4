import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { clampToRange } from '../../domain/numbers';
import { createThemedStyles, useTheme } from '../../theme';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider whose readout follows the thumb. `onChange` is called once, on release. */
export function SettingSlider({ label, hint, value, range, step, formatValue, onChange }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [draggedValue, setDraggedValue] = useState(null);

  const readout = formatValue(draggedValue ?? value);

  function handleSlidingComplete(releasedValue) {
    setDraggedValue(null);
    onChange(releasedValue);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    onChange(clampToRange(actionName === 'increment' ? value + step : value - step, range));
  }

  return (
    // Screen readers get this view, because the native slider speaks a percentage of its track.
    <View
      accessible
      // On iOS, `role="slider"` does not set the trait that enables the adjust gestures.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={Math.round(value)}
      aria-valuetext={readout}
      accessibilityHint={hint}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View style={styles.header}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="heading">{readout}</AppText>
      </View>
      <View aria-hidden>
        <Slider
          testID="slider-track"
          tapToSeek
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          minimumTrackTintColor={colors.accentText}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accentText}
          onValueChange={setDraggedValue}
          onSlidingComplete={handleSlidingComplete}
          style={styles.slider}
        />
      </View>
      <AppText variant="caption" color="secondaryText">
        {hint}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: { flexShrink: 1 },
  slider: { height: sizes.touchTarget },
}));
