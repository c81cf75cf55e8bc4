import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { SignedNumberField } from '../../components/SignedNumberField';
import { splitCoordinatePair } from '../../domain/coordinateInput';
import { isSingleKeystroke } from '../../domain/locationForm';
import { createThemedStyles } from '../../theme';

const NEXT_FIELD_NAMES = { latitude: 'longitude', longitude: 'name' };
// Fits two fields with "-122.4194" and a sign button at the default font scale.
const MIN_ROW_WIDTH = 340;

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
  const [rowWidth, setRowWidth] = useState(Infinity);

  const isStacked = rowWidth < MIN_ROW_WIDTH * PixelRatio.getFontScale();
  const inputs = controllers.map(controller => {
    const errorKey = getErrorKey(controller);
    return { field: controller.field, error: errorKey ? t(errorKey) : null };
  });
  // Half a row is too narrow for a message, so fields in one row share the width below it.
  const rowErrors = isStacked ? [] : inputs.map(input => input.error).filter(Boolean);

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
    <View
      testID="coordinate-fields"
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      style={styles.group}
    >
      <View style={isStacked ? styles.column : styles.row}>
        {inputs.map(({ field, error }) => (
          <SignedNumberField
            key={field.name}
            ref={field.ref}
            label={t(`locationEditor.${field.name}.label`)}
            value={field.value}
            error={isStacked ? error : null}
            isInvalid={error !== null}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={text => handleChangeText(field, text)}
            onBlur={() => handleBlur(field)}
            onSubmitEditing={() => setFocus(NEXT_FIELD_NAMES[field.name])}
            style={isStacked ? null : styles.rowField}
          />
        ))}
      </View>
      {rowErrors.map(error => (
        <FieldError key={error} message={error} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: { gap: spacing.sm },
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  rowField: { flex: 1 },
}));
