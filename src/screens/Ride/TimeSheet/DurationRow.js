import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import TimerIcon from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { clampToRange } from '../../../domain/numbers';
import { MAX_RIDE_DURATION_MINUTES } from '../../../domain/settings';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme';
import { OptionalRow } from './OptionalRow';

const STEP_MINUTES = 10;
const INITIAL_MINUTES = 60;
const COMMON_MINUTES = [30, 60, 120, 240, 360, 480];
const RANGE_MINUTES = { min: STEP_MINUTES, max: MAX_RIDE_DURATION_MINUTES };

export function DurationRow({ value, onChange, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const styles = useStyles();

  return (
    <OptionalRow
      icon={TimerIcon}
      label={t('timeSheet.duration')}
      removeLabel={t('timeSheet.removeDuration')}
      value={value}
      initialValue={INITIAL_MINUTES}
      formatValue={formatDuration}
      onChange={onChange}
      {...rowProps}
    >
      <View style={styles.stepper}>
        <IconButton
          icon={MinusIcon}
          label={t('timeSheet.shorter')}
          disabled={value <= RANGE_MINUTES.min}
          onPress={() => onChange(clampToRange(value - STEP_MINUTES, RANGE_MINUTES))}
        />
        <AppText variant="title" aria-live="polite">
          {formatDuration(value)}
        </AppText>
        <IconButton
          icon={PlusIcon}
          label={t('timeSheet.longer')}
          disabled={value >= RANGE_MINUTES.max}
          onPress={() => onChange(clampToRange(value + STEP_MINUTES, RANGE_MINUTES))}
        />
      </View>
      <View role="radiogroup" aria-label={t('timeSheet.duration')} style={styles.chips}>
        {COMMON_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={minutes === value}
            onPress={() => onChange(minutes)}
            style={styles.chip}
          />
        ))}
      </View>
    </OptionalRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
  chip: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: spacing.xs },
}));
