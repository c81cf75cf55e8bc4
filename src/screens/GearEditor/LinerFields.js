import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { LINER_EXTENSION_RANGE_C, MAX_GEAR_NAME_LENGTH } from '../../domain/gear';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, useTheme } from '../../theme';
import { DegreesField } from './DegreesField';
import { FormTextField } from './FormTextField';

export function LinerFields({ form: { values, changeValues, getFieldProps } }) {
  const { t } = useTranslation();
  const { formatTemperatureDelta, temperatureSymbol } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Card>
      <View style={styles.switchRow}>
        {/* The label extends the touch target. A screen reader uses the switch itself. */}
        <Touchable
          aria-hidden
          tabIndex={-1}
          onPress={() => changeValues({ hasLiner: !values.hasLiner })}
          style={styles.switchLabel}
        >
          <AppText variant="bodyStrong">{t('gearEditor.hasLiner')}</AppText>
        </Touchable>
        <Switch
          aria-label={t('gearEditor.hasLiner')}
          value={values.hasLiner}
          onValueChange={hasLiner => changeValues({ hasLiner })}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.onAccent}
        />
      </View>
      {values.hasLiner ? (
        <>
          <FormTextField
            {...getFieldProps('linerName', 'linerExtension')}
            label={t('gearEditor.linerName')}
            characterLimit={MAX_GEAR_NAME_LENGTH}
            variant="inset"
          />
          <DegreesField
            {...getFieldProps('linerExtension', 'notes')}
            label={t('gearEditor.linerExtension', { unit: temperatureSymbol })}
            limitsC={LINER_EXTENSION_RANGE_C}
            formatLimit={formatTemperatureDelta}
            variant="inset"
          />
        </>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  switchRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  switchLabel: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingEnd: spacing.md,
  },
}));
