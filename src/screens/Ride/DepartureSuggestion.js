import SunIcon from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

function hasLowerRainChance(plannedRain, shiftedRain) {
  return (
    shiftedRain.precipProbPct !== null && shiftedRain.precipProbPct < plannedRain.precipProbPct
  );
}

/** Offers the result of `findBetterDeparture`. A press calls `onApply` with its arrival time. */
export function DepartureSuggestion({ suggestion, onApply }) {
  const { t } = useTranslation();
  const { formatDayTime, formatList, formatPercent } = useFormatters();
  const styles = useStyles();

  const { avoidedProblems, planned, shifted } = suggestion;
  const avoidsRain = avoidedProblems.includes('rain');
  const showsRainChange = avoidsRain && hasLowerRainChance(planned.peakRain, shifted.peakRain);
  const otherProblems = avoidedProblems.filter(type => type !== 'rain' || !showsRainChange);
  const time = formatDayTime(shifted.departureMs, planned.departureMs);

  return (
    <Touchable onPress={() => onApply(suggestion.arrivalTime)} style={styles.suggestion}>
      <Icon icon={SunIcon} color="accentText" size={22} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color="accentText">
          {t(avoidsRain ? 'departure.drierTitle' : 'departure.betterTitle', { time })}
        </AppText>
        {showsRainChange ? (
          <AppText variant="caption" color="secondaryText">
            {t('departure.rainChange', {
              shifted: formatPercent(shifted.peakRain.precipProbPct),
              planned: formatPercent(planned.peakRain.precipProbPct),
            })}
          </AppText>
        ) : null}
        {otherProblems.length > 0 ? (
          <AppText variant="caption" color="secondaryText">
            {t('departure.avoids', {
              problems: formatList(otherProblems.map(type => t(`departure.problem.${type}`))),
            })}
          </AppText>
        ) : null}
      </View>
      <AppText variant="bodyStrong" color="accentText">
        {t('departure.apply')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1 },
}));
