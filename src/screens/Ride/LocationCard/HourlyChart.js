import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { clampToRange } from '../../../domain/numbers';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme';
import { ChartColumn } from './ChartColumn';
import { getCurveHeights } from './chartGeometry';
import { TemperatureCurve } from './TemperatureCurve';

const HOURS_PER_AXIS_LABEL = 3;

/** Charts the result of `getHourlySeries`. A touch or a drag reads out one hour. */
export function HourlyChart({ hours }) {
  const { t } = useTranslation();
  const { formatPercent, formatPrecipitation, formatTemperature, formatTime } = useFormatters();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [touchedTimeMs, setTouchedTimeMs] = useState(null);

  const markedIndex = hours.findIndex(hour => hour.isMarked);
  const activeHour = hours.find(hour => hour.timeMs === touchedTimeMs) ?? hours[markedIndex];
  const heights = getCurveHeights(hours);

  function describeHour({ timeMs, values }) {
    const time = formatTime(timeMs);
    if (values === null) {
      return t('chart.missingHour', { time });
    }
    const { effectiveC, precipMm, precipProbPct } = values;
    const rain =
      precipProbPct === null ? formatPrecipitation(precipMm) : formatPercent(precipProbPct);
    return t('chart.hour', { time, temperature: formatTemperature(effectiveC, 1), rain });
  }

  function hasAxisLabel(index) {
    // A label under the last column would reach the edge of the card.
    return index < hours.length - 1 && (index - markedIndex) % HOURS_PER_AXIS_LABEL === 0;
  }

  function handleTouch({ nativeEvent: { locationX } }) {
    const index = Math.floor((locationX / width) * hours.length);
    setTouchedTimeMs(hours[clampToRange(index, { min: 0, max: hours.length - 1 })].timeMs);
  }

  if (hours.length === 0) {
    return null;
  }

  return (
    <View style={styles.chart}>
      <View style={styles.header}>
        <AppText role="heading" variant="eyebrow" color="secondaryText">
          {t('chart.title')}
        </AppText>
        <AppText variant="label">{describeHour(activeHour)}</AppText>
      </View>
      <View
        testID="hourly-chart"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        style={styles.plot}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <TemperatureCurve heights={heights} />
        </View>
        {hours.map((hour, index) => (
          <ChartColumn
            key={hour.timeMs}
            hour={hour}
            label={describeHour(hour)}
            curveY={heights[index]}
            isActive={hour === activeHour}
            hasAxisLabel={hasAxisLabel(index)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  chart: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // `box-only` makes `locationX` relative to the plot instead of the touched column.
  plot: { flexDirection: 'row', pointerEvents: 'box-only' },
}));
