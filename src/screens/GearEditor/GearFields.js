import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  MAX_GEAR_NAME_LENGTH,
  MAX_GEAR_NOTES_LENGTH,
  WATER_PROTECTION_LEVELS,
  WIND_PROTECTION_LEVELS,
} from '../../domain/gear';
import { createThemedStyles } from '../../theme';
import { CategoryField } from './CategoryField';
import { FormTextField } from './FormTextField';
import { LinerFields } from './LinerFields';
import { PhotoField } from './PhotoField';
import { PresetField } from './PresetField';
import { ProtectionField } from './ProtectionField';
import { RangeFields } from './RangeFields';

/** The larger fields are memoized and take single values, so a keystroke does not render them. */
export function GearFields({ form, tempUnit }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const { values, changeValues, getFieldProps } = form;
  const presetName = values.presetId && t(`gearPresets.${values.presetId}.name`);

  return (
    <View style={styles.fields}>
      <View style={styles.nameRow}>
        <PhotoField
          category={values.category}
          photoFileName={values.photoFileName}
          pickedPhotoUri={values.pickedPhotoUri}
          onChangeValues={changeValues}
        />
        <FormTextField
          {...getFieldProps('name', 'minimum')}
          label={t('gearEditor.name')}
          characterLimit={MAX_GEAR_NAME_LENGTH}
          style={styles.name}
        />
      </View>
      <CategoryField value={values.category} onChangeValues={changeValues} />
      <PresetField
        category={values.category}
        presetId={values.presetId}
        hasOwnName={values.name.trim() !== '' && values.name !== presetName}
        hasLinerName={values.linerName.trim() !== ''}
        tempUnit={tempUnit}
        onChangeValues={changeValues}
      />
      <RangeFields form={form} tempUnit={tempUnit} />
      <ProtectionField
        name="wind"
        levels={WIND_PROTECTION_LEVELS}
        value={values.wind}
        onChangeValues={changeValues}
      />
      <ProtectionField
        name="water"
        levels={WATER_PROTECTION_LEVELS}
        value={values.water}
        onChangeValues={changeValues}
      />
      <LinerFields form={form} />
      <FormTextField
        {...getFieldProps('notes')}
        label={t('gear.notes')}
        characterLimit={MAX_GEAR_NOTES_LENGTH}
        multiline
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { gap: spacing.md, paddingBottom: spacing.xs },
  nameRow: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
}));
