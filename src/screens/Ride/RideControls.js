import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import { selectNow } from '../../data/deviceSlice';
import { selectSettings, settingsChanged } from '../../data/settingsSlice';
import { RIDING_MODES } from '../../domain/settings';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { TimeSheet } from './TimeSheet';

export function RideControls() {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const styles = useStyles();
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const { mode, arrivalTime } = useSelector(selectSettings);
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  return (
    <View style={styles.row}>
      <SegmentedControl
        label={t('ride.modeLabel')}
        options={RIDING_MODES.map(value => ({ value, label: t(`ride.mode.${value}`) }))}
        value={mode}
        onChange={value => dispatch(settingsChanged({ mode: value }))}
        style={styles.modeControl}
      />
      <Touchable
        accessibilityHint={t('timeSheet.title')}
        onPress={() => setIsTimeSheetOpen(true)}
        style={[styles.timeButton, arrivalTime && styles.arrivalButton]}
      >
        <Icon icon={ClockIcon} size={18} />
        <AppText variant="bodyStrong" style={styles.timeLabel}>
          {arrivalTime
            ? t('ride.arrive', { time: formatDayTime(arrivalTime, now) })
            : t('ride.now')}
        </AppText>
        <Icon icon={ChevronDownIcon} size={16} />
      </Touchable>
      {isTimeSheetOpen ? <TimeSheet onClose={() => setIsTimeSheetOpen(false)} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  modeControl: { flexGrow: 4 },
  timeButton: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  // Takes the spare width, and wraps its label before it wraps below the mode control.
  arrivalButton: { flexGrow: 100, flexBasis: 170 },
  timeLabel: { flexShrink: 1, textAlign: 'center' },
}));
