import { useTranslation } from 'react-i18next';

import { StatisticRow } from '../../../components/StatisticRow';
import { useFormatters } from '../../../i18n/useFormatters';

const UNKNOWN_VALUE = '?';

export function WeatherStatistics({ weather: { ridingSpan, peakRain, rainy }, isComplete }) {
  const { t } = useTranslation();
  const { formatDegrees, formatNumber, temperatureSymbol: unit } = useFormatters();

  const { coldestC, warmestC } = ridingSpan;
  const describeTemperature = (labelKey, tempC) => ({
    label: t(labelKey, { unit }),
    value: formatDegrees(tempC, 1),
  });
  const temperatures =
    coldestC === warmestC
      ? [describeTemperature('summary.ridingTemperature', coldestC)]
      : [
          describeTemperature('summary.coldest', coldestC),
          describeTemperature('summary.warmest', warmestC),
        ];
  const rain =
    peakRain.precipProbPct === null
      ? { label: t('summary.rainAmount'), value: formatNumber(peakRain.precipMm, 1) }
      : { label: t('summary.rainChance'), value: formatNumber(peakRain.precipProbPct) };
  // A low figure for part of the ride would read as a dry ride.
  const isRainKnown = isComplete || rainy;

  return (
    <StatisticRow
      statistics={[...temperatures, isRainKnown ? rain : { ...rain, value: UNKNOWN_VALUE }]}
    />
  );
}
