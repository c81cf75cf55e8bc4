import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';
import { getPresetFormValues } from '../../domain/gearForm';
import { GEAR_PRESETS } from '../../domain/gearPresets';
import { createThemedStyles } from '../../theme';

/** A preset leaves the name alone if `hasOwnName`, and the liner's name if `hasLinerName`. */
export const PresetField = memo(function PresetField({
  category,
  presetId,
  hasOwnName,
  hasLinerName,
  tempUnit,
  onChangeValues,
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleSelect(preset) {
    const values = getPresetFormValues(preset, tempUnit);
    if (!hasOwnName) {
      values.name = t(`gearPresets.${preset.id}.name`);
    }
    if (values.hasLiner && !hasLinerName) {
      values.linerName = t('gearEditor.presetLinerName');
    }
    onChangeValues(values);
  }

  return (
    <Section title={t('gearEditor.presets')}>
      <View role="radiogroup" aria-label={t('gearEditor.presets')} style={styles.chips}>
        {GEAR_PRESETS[category].map(preset => (
          <Chip
            key={preset.id}
            label={t(`gearPresets.${preset.id}.label`)}
            isSelected={preset.id === presetId}
            onPress={() => handleSelect(preset)}
          />
        ))}
      </View>
      <AppText variant="caption" color="secondaryText">
        {t('gearEditor.presetsHint')}
      </AppText>
    </Section>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
