import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { MAX_LOCATION_NAME_LENGTH } from '../../domain/location';
import { createThemedStyles } from '../../theme';

/** `lookup` is the result of `usePlaceNameLookup`. A differing place name is offered as a chip. */
export function NameField({ form, lookup, onType, onApplyPlaceName, onSubmit }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const { errorCode, isEdited, isBlurred } = form.getFieldState('name');
  const inputProps = form.getInputProps('name');
  const name = inputProps.value.trim();
  const isAwaitingName = inputProps.value === '' && lookup.status === 'pending';
  const errorMessages = {
    required: t('locationEditor.name.required'),
    tooLong: t('common.tooLong', { max: MAX_LOCATION_NAME_LENGTH }),
  };
  const error = (isEdited || isBlurred) && !isAwaitingName ? errorMessages[errorCode] : null;

  function handleChangeText(text) {
    onType(text);
    inputProps.onChangeText(text);
  }

  return (
    <View style={styles.group}>
      <TextField
        {...inputProps}
        label={t('locationEditor.name.label')}
        placeholder={lookup.status === 'pending' ? t('locationEditor.name.lookingUp') : undefined}
        error={error}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={handleChangeText}
        onSubmitEditing={onSubmit}
      />
      {lookup.status === 'notFound' && name === '' && !error ? (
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
