import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { calculateWindChillC } from '../../domain/exposure';
import { GEAR_RANGE_C } from '../../domain/gear';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { convertDeltaFromCelsius } from '../../domain/units';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { DegreesField } from './DegreesField';

const MIN_FIELD_WIDTH = 112;
const TYPICAL_HIGHWAY_COOLING_C = { min: 3, max: 12 };
const EXAMPLE_AIR_C = 10;
const EXAMPLE_RIDING_C = calculateWindChillC(EXAMPLE_AIR_C, DEFAULT_SETTINGS.highwaySpeedKmh);

export function RangeFields({ form: { values, getFieldProps }, tempUnit }) {
  const { t } = useTranslation();
  const { formatNumber, formatTemperature, temperatureSymbol } = useFormatters();
  const styles = useStyles();

  const formatCooling = deltaC => formatNumber(convertDeltaFromCelsius(deltaC, tempUnit));

  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <DegreesField
          {...getFieldProps('minimum', 'maximum')}
          label={t('gearEditor.minimum', { unit: temperatureSymbol })}
          limitsC={GEAR_RANGE_C}
          formatLimit={formatTemperature}
          style={styles.field}
        />
        <DegreesField
          {...getFieldProps('maximum', values.hasLiner ? 'linerName' : 'notes')}
          label={t('gearEditor.maximum', { unit: temperatureSymbol })}
          limitsC={GEAR_RANGE_C}
          formatLimit={formatTemperature}
          style={styles.field}
        />
      </View>
      <AppText variant="caption" color="secondaryText">
        {t('gearEditor.rangeHint', {
          minCooling: formatCooling(TYPICAL_HIGHWAY_COOLING_C.min),
          maxCooling: formatCooling(TYPICAL_HIGHWAY_COOLING_C.max),
          unit: temperatureSymbol,
          air: formatTemperature(EXAMPLE_AIR_C),
          riding: formatTemperature(EXAMPLE_RIDING_C),
        })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: { gap: spacing.sm, paddingTop: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // With enlarged text the two fields stack.
  field: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * PixelRatio.getFontScale() },
}));
