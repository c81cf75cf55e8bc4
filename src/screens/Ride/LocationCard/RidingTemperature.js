import HistoryIcon from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { getWeatherCondition } from '../../../domain/weatherCondition';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme';
import { CONDITION_ICONS } from './conditionIcons';

function Condition({ condition, isNight }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const { icon, nightIcon = icon, color } = CONDITION_ICONS[condition];

  return (
    <View style={styles.condition}>
      <Icon icon={isNight ? nightIcon : icon} color={color} size={44} />
      <AppText variant="caption" color="secondaryText" style={styles.conditionLabel}>
        {t(`condition.${condition}`)}
      </AppText>
    </View>
  );
}

export function RidingTemperature({ sample: { snapshot, status, effectiveC }, settings, now }) {
  const { t } = useTranslation();
  const { formatDayTime, formatDegrees, formatRoadSpeed, temperatureSymbol } = useFormatters();
  const styles = useStyles();

  const isStale = status === 'stale';
  const condition = getWeatherCondition(snapshot.weatherCode);

  return (
    <>
      <View style={styles.row}>
        <View accessible style={styles.temperature}>
          <AppText variant="display" color={isStale ? 'secondaryText' : 'text'}>
            {formatDegrees(effectiveC, 1)}
            <AppText variant="heading" color="secondaryText" style={styles.unit}>
              {' '}
              {temperatureSymbol}
            </AppText>
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t(`card.ridingTemperature.${settings.mode}`, {
              speed: formatRoadSpeed(settings.highwaySpeedKmh),
            })}
          </AppText>
        </View>
        {condition ? <Condition condition={condition} isNight={snapshot.isDay === false} /> : null}
      </View>
      {isStale ? (
        <View style={styles.badgeRow}>
          <Badge
            icon={HistoryIcon}
            tone="warning"
            label={t('card.stale', { time: formatDayTime(snapshot.fetchedAt, now) })}
          />
        </View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md, marginTop: -spacing.sm },
  temperature: { flex: 1 },
  // On Android, the line height of a nested Text would apply to the whole line.
  unit: { lineHeight: undefined },
  condition: { alignItems: 'center', maxWidth: '36%' },
  conditionLabel: { textAlign: 'center' },
  badgeRow: { flexDirection: 'row' },
}));
