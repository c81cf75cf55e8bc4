import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { calculateWindChillC } from '../../domain/exposure';
import { GEAR_RANGE_C } from '../../domain/gear';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { DegreesField } from './DegreesField';

const TYPICAL_HIGHWAY_COOLING_C = { min: 3, max: 12 };
const EXAMPLE_AIR_C = 10;
const EXAMPLE_RIDING_C = calculateWindChillC(EXAMPLE_AIR_C, DEFAULT_SETTINGS.highwaySpeedKmh);

export function RangeFields() {
  const { t } = useTranslation();
  const { formatTemperature, formatTemperatureDelta, temperatureSymbol } = useFormatters();
  const styles = useStyles();
  const { getValues, setFocus, trigger } = useFormContext();

  // The error for a minimum above the maximum belongs to the maximum field.
  function handleMinimumChange() {
    if (getValues('maximum') !== '') {
      trigger('maximum');
    }
  }

  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <DegreesField
          name="minimum"
          label={t('gearEditor.minimum', { unit: temperatureSymbol })}
          limitsC={GEAR_RANGE_C}
          formatLimit={formatTemperature}
          onChange={handleMinimumChange}
          onNext={() => setFocus('maximum')}
          style={styles.field}
        />
        <DegreesField
          name="maximum"
          label={t('gearEditor.maximum', { unit: temperatureSymbol })}
          limitsC={GEAR_RANGE_C}
          formatLimit={formatTemperature}
          onNext={() => setFocus(getValues('hasLiner') ? 'linerName' : 'notes')}
          style={styles.field}
        />
      </View>
      <AppText variant="caption" color="secondaryText">
        {t('gearEditor.rangeHint', {
          minCooling: formatTemperatureDelta(TYPICAL_HIGHWAY_COOLING_C.min),
          maxCooling: formatTemperatureDelta(TYPICAL_HIGHWAY_COOLING_C.max),
          air: formatTemperature(EXAMPLE_AIR_C),
          riding: formatTemperature(EXAMPLE_RIDING_C),
        })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: { gap: spacing.sm, paddingTop: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
}));
