import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { RangeTrack } from '../../components/RangeTrack';
import { StatisticRow } from '../../components/StatisticRow';
import { TemperatureAxis } from '../../components/TemperatureAxis';
import { getGearRanges } from '../../domain/coverage';
import { getLowestCoveredC } from '../../domain/gear';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

export function RangeCard({ item, tempUnit }) {
  const { t } = useTranslation();
  const { formatRangeLimit, temperatureSymbol } = useFormatters();
  const styles = useStyles();

  const createStatistic = (labelKey, tempC) => ({
    label: t(labelKey, { unit: temperatureSymbol }),
    value: formatRangeLimit(tempC),
  });
  const statistics = [
    ...(item.hasLiner ? [createStatistic('gearDetail.withLiner', getLowestCoveredC(item))] : []),
    createStatistic('gearDetail.from', item.minC),
    createStatistic('gearDetail.upTo', item.maxC),
  ];

  return (
    <Card>
      <StatisticRow statistics={statistics} />
      <View style={styles.chart}>
        <RangeTrack {...getGearRanges([item])} />
        <TemperatureAxis tempUnit={tempUnit} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  chart: { gap: spacing.sm },
}));
