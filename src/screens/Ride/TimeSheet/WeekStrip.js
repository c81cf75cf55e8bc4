import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { MAX_DAYS_AHEAD } from '../../../domain/rideTimes';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme';
import { combineDayAndTime } from './localTimes';

/** Moves the instant `value` to another day and keeps its clock time. */
export function WeekStrip({ label, value, now, onChange, style }) {
  const { formatDay, formatNumber, formatWeekday } = useFormatters();
  const styles = useStyles();

  const days = Array.from({ length: MAX_DAYS_AHEAD + 1 }, (_, index) => addDays(now, index));

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={style}
      contentContainerStyle={styles.strip}
    >
      {days.map(day => {
        const isSelected = isSameDay(day, value);
        return (
          <Touchable
            key={day.getDate()}
            role="radio"
            aria-label={formatDay(day)}
            aria-checked={isSelected}
            onPress={() => onChange(combineDayAndTime(day, value))}
            style={styles.day}
          >
            <AppText variant="caption" color="secondaryText">
              {formatWeekday(day)}
            </AppText>
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <AppText variant="button" color={isSelected ? 'onSelected' : 'text'}>
                {formatNumber(day.getDate())}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  strip: { flexGrow: 1 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 2,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selectedCircle: { backgroundColor: colors.selected },
}));
