import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { SignedNumberField } from '../../components/SignedNumberField';
import { splitCoordinatePair } from '../../domain/coordinateInput';
import { isSingleKeystroke } from '../../domain/locationForm';
import { createThemedStyles } from '../../theme';

const NEXT_FIELD_NAMES = { latitude: 'longitude', longitude: 'name' };
// Fits "-122.4194" and the sign button at the default font scale. Narrower fields are stacked.
const MIN_FIELD_WIDTH = 164;

function getErrorKey({ field, fieldState: { error, isTouched } }) {
  // Text such as "-" is the start of a valid value, so it is an error only after a blur.
  if (error?.message === 'incomplete') {
    return isTouched ? `locationEditor.${field.name}.notANumber` : null;
  }
  return error ? `locationEditor.${field.name}.${error.message}` : null;
}

/** `onChangeTexts` receives the new text of one field, or of both if either was given a pair. */
export function CoordinateFields({ form: { control, setFocus }, onChangeTexts }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const controllers = [
    useController({ control, name: 'latitude' }),
    useController({ control, name: 'longitude' }),
  ];

  const errorKeys = controllers.map(getErrorKey).filter(Boolean);
  const flexBasis = MIN_FIELD_WIDTH * PixelRatio.getFontScale();

  function handleChangeText(field, text) {
    // A typed pair is split on blur: "47.1, 1" is already a pair, but more digits may follow.
    const pair = isSingleKeystroke(field.value, text) ? null : splitCoordinatePair(text);
    onChangeTexts(pair ?? { [field.name]: text });
  }

  function handleBlur(field) {
    const pair = splitCoordinatePair(field.value);
    if (pair !== null) {
      onChangeTexts(pair);
    }
    field.onBlur();
  }

  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {controllers.map(controller => {
          const { field } = controller;
          return (
            <SignedNumberField
              key={field.name}
              ref={field.ref}
              label={t(`locationEditor.${field.name}.label`)}
              value={field.value}
              isInvalid={getErrorKey(controller) !== null}
              enterKeyHint="next"
              submitBehavior="submit"
              onChangeText={text => handleChangeText(field, text)}
              onBlur={() => handleBlur(field)}
              onSubmitEditing={() => setFocus(NEXT_FIELD_NAMES[field.name])}
              style={[styles.field, { flexBasis }]}
            />
          );
        })}
      </View>
      {errorKeys.map(errorKey => (
        <FieldError key={errorKey} message={t(errorKey)} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
}));
