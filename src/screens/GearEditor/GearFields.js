import { useFormContext } from 'react-hook-form';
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

/** Each field subscribes to its own form value, so a keystroke re-renders only that field. */
export function GearFields({ tempUnit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setFocus } = useFormContext();

  return (
    <View style={styles.fields}>
      <View style={styles.nameRow}>
        <PhotoField />
        <FormTextField
          name="name"
          label={t('gearEditor.name')}
          characterLimit={MAX_GEAR_NAME_LENGTH}
          onNext={() => setFocus('minimum')}
          style={styles.name}
        />
      </View>
      <CategoryField />
      <PresetField tempUnit={tempUnit} />
      <RangeFields tempUnit={tempUnit} />
      <ProtectionField name="wind" levels={WIND_PROTECTION_LEVELS} />
      <ProtectionField name="water" levels={WATER_PROTECTION_LEVELS} />
      <LinerFields />
      <FormTextField
        name="notes"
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
