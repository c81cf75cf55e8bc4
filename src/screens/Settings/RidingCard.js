import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { RAIN_THRESHOLD_RANGE_PCT } from '../../domain/settings';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { createHighwaySpeedScale } from './highwaySpeedScale';
import { SettingSlider } from './SettingSlider';

const RAIN_THRESHOLD_STEP_PCT = 5;

export function RidingCard({ settings, onChange }) {
  const { t } = useTranslation();
  const { formatPercent, formatRoadSpeed } = useFormatters();
  const styles = useStyles();

  const speedScale = createHighwaySpeedScale(settings.windUnit);

  return (
    <Card style={styles.card}>
      <SettingSlider
        label={t('settings.highwaySpeed')}
        hint={t('settings.highwaySpeedHint')}
        value={speedScale.toSliderValue(settings.highwaySpeedKmh)}
        range={speedScale.range}
        step={speedScale.step}
        formatValue={speed => formatRoadSpeed(speedScale.toSpeedKmh(speed))}
        onChange={speed => onChange({ highwaySpeedKmh: speedScale.toSpeedKmh(speed) })}
      />
      <SettingSlider
        label={t('settings.rainThreshold')}
        hint={t('settings.rainThresholdHint')}
        value={settings.rainThresholdPct}
        range={RAIN_THRESHOLD_RANGE_PCT}
        step={RAIN_THRESHOLD_STEP_PCT}
        formatValue={formatPercent}
        onChange={rainThresholdPct => onChange({ rainThresholdPct })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xl },
}));
