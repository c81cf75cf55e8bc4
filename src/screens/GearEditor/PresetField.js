import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';
import { getPresetFormValues } from '../../domain/gearForm';
import { GEAR_PRESETS } from '../../domain/gearPresets';
import { createThemedStyles } from '../../theme';

export function PresetField({ form, tempUnit }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const { category, presetId, name, linerName } = form.values;

  function handleSelect(preset) {
    const values = getPresetFormValues(preset, tempUnit);
    const isPreviousPresetName = presetId !== null && name === t(`gearPresets.${presetId}.name`);
    if (name.trim() === '' || isPreviousPresetName) {
      values.name = t(`gearPresets.${preset.id}.name`);
    }
    if (values.hasLiner && linerName.trim() === '') {
      values.linerName = t('gearEditor.presetLinerName');
    }
    form.changeValues(values);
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
}

const useStyles = createThemedStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
