import { useState } from 'react';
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

function getErrorKey(name, { errorCode, isEdited, isBlurred }) {
  // Text such as "-" is the start of a valid value, so it is an error only after a blur.
  if (errorCode === 'incomplete') {
    return isBlurred ? `locationEditor.${name}.notANumber` : null;
  }
  return errorCode && (isEdited || isBlurred) ? `locationEditor.${name}.${errorCode}` : null;
}

/** The latitude and longitude fields. Either one accepts a pair. */
export function CoordinateFields({ form, onType }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [rowWidth, setRowWidth] = useState(Infinity);

  const isStacked = rowWidth < MIN_ROW_WIDTH * PixelRatio.getFontScale();
  const inputs = Object.entries(NEXT_FIELD_NAMES).map(([name, nextName]) => {
    const errorKey = getErrorKey(name, form.getFieldState(name));
    return { name, inputProps: form.getInputProps(name, nextName), error: errorKey && t(errorKey) };
  });
  // Half a row is too narrow for a message, so fields in one row share the width below it.
  const rowErrors = isStacked ? [] : inputs.map(input => input.error).filter(Boolean);

  function applyPair(text) {
    const pair = splitCoordinatePair(text);
    if (pair !== null) {
      form.changeValues(pair);
    }
  }

  function handleChangeText(inputProps, text) {
    onType();
    inputProps.onChangeText(text);
    // A typed pair is split on blur: "47.1, 1" is already a pair, but more digits may follow.
    if (!isSingleKeystroke(inputProps.value, text)) {
      applyPair(text);
    }
  }

  function handleBlur(inputProps) {
    inputProps.onBlur();
    applyPair(inputProps.value);
  }

  return (
    <View
      testID="coordinate-fields"
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      style={styles.group}
    >
      <View style={isStacked ? styles.column : styles.row}>
        {inputs.map(({ name, inputProps, error }) => (
          <SignedNumberField
            key={name}
            {...inputProps}
            label={t(`locationEditor.${name}.label`)}
            error={isStacked ? error : null}
            isInvalid={error !== null}
            onChangeText={text => handleChangeText(inputProps, text)}
            onBlur={() => handleBlur(inputProps)}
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
