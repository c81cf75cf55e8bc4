import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme';
import { joinDetails } from '../joinDetails';

// A longer sentence uses the smaller type, so that the outfit stays in view.
const MAX_TITLE_LENGTH = 54;

export function Verdict({ plan: { readings, isComplete, weather }, isLoading, now }) {
  const { t } = useTranslation();
  const { formatDayTime, formatTemperature } = useFormatters();
  const styles = useStyles();

  const { timeMs: departureMs, isNow: departsNow } = readings[0];
  const endMs = readings.at(-1).timeMs;
  const startLabel = departsNow ? t('ride.now') : formatDayTime(departureMs, now);
  const period =
    endMs === departureMs ? startLabel : `${startLabel}–${formatDayTime(endMs, departureMs)}`;
  const scope = t(weather && !isComplete ? 'summary.partialRide' : 'summary.wholeRide');

  function formatVerdict({ type, sample, effectiveC }) {
    return t(`summary.verdict.${type}`, {
      context: sample.isNow ? 'now' : undefined,
      temperature: formatTemperature(effectiveC),
      place: sample.location.name,
      time: formatDayTime(sample.timeMs, departureMs),
    });
  }

  const sentence = weather
    ? formatVerdict(weather.verdict)
    : t(isLoading ? 'summary.loading' : 'summary.unavailable');

  return (
    <View style={styles.verdict}>
      <AppText variant="eyebrow" color="secondaryText">
        {joinDetails(scope, period)}
      </AppText>
      <AppText role="heading" variant={sentence.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
        {sentence}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  verdict: { gap: spacing.sm },
}));
