import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { MAX_LOCATION_NAME_LENGTH } from '../../domain/location';
import { createThemedStyles } from '../../theme';

/** `lookup` is the result of `usePlaceNameLookup`. A differing place name is offered as a chip. */
export function NameField({ control, lookup, onType, onApplyPlaceName, onSubmit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'name' });

  const name = field.value.trim();
  const errorMessages = {
    required: t('locationEditor.name.required'),
    tooLong: t('common.tooLong', { max: MAX_LOCATION_NAME_LENGTH }),
  };

  function handleChangeText(text) {
    onType();
    field.onChange(text);
  }

  return (
    <View style={styles.group}>
      <TextField
        ref={field.ref}
        label={t('locationEditor.name.label')}
        value={field.value}
        placeholder={lookup.status === 'pending' ? t('locationEditor.name.lookingUp') : undefined}
        error={errorMessages[fieldState.error?.message]}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={handleChangeText}
        onBlur={field.onBlur}
        onSubmitEditing={onSubmit}
      />
      {lookup.status === 'notFound' && name === '' && !fieldState.error ? (
        <AppText variant="caption" color="secondaryText">
          {t('locationEditor.name.notFound')}
        </AppText>
      ) : null}
      {lookup.status === 'found' && name !== lookup.placeName ? (
        <View style={styles.suggestion}>
          <Chip
            icon={MapPinIcon}
            label={t('locationEditor.name.useSuggestion', { name: lookup.placeName })}
            onPress={onApplyPlaceName}
          />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: { gap: spacing.sm },
  suggestion: { alignItems: 'flex-start' },
}));
