import { useTranslation } from 'react-i18next';

import { StatisticRow } from '../../../components/StatisticRow';
import { useFormatters } from '../../../i18n/useFormatters';

const UNKNOWN_VALUE = '?';

export function WeatherStatistics({ weather: { ridingSpan, peakRain, rainy }, isComplete }) {
  const { t } = useTranslation();
  const { formatDegrees, formatNumber, temperatureSymbol: unit } = useFormatters();

  const rain =
    peakRain.precipProbPct === null
      ? { label: t('summary.rainAmount'), value: formatNumber(peakRain.precipMm, 1) }
      : { label: t('summary.rainChance'), value: formatNumber(peakRain.precipProbPct) };
  // A low figure for part of the ride would read as a dry ride.
  const isRainKnown = isComplete || rainy;

  return (
    <StatisticRow
      statistics={[
        { label: t('summary.coldest', { unit }), value: formatDegrees(ridingSpan.coldestC, 1) },
        { label: t('summary.warmest', { unit }), value: formatDegrees(ridingSpan.warmestC, 1) },
        isRainKnown ? rain : { ...rain, value: UNKNOWN_VALUE },
      ]}
    />
  );
}
