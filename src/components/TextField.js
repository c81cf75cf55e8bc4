import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

/**
 * A labelled text input with its `error` below it. Pass `isInvalid` instead of `error` when the
 * parent renders the message. Use the variant `inset` inside a sheet or a card.
 */
export function TextField({
  label,
  error,
  isInvalid = Boolean(error),
  variant = 'card',
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <AppText variant="eyebrow" color="secondaryText">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          styles[variant],
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            !inputProps.value && styles.emptyInput,
          ]}
          {...inputProps}
        />
        {accessory}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing, typography }) => ({
  field: { gap: spacing.sm },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 2, borderRadius: radii.md },
  card: { borderColor: colors.card, backgroundColor: colors.card, boxShadow: shadows.card },
  inset: { borderColor: colors.inset, backgroundColor: colors.inset },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    color: colors.text,
    fontSize: typography.value.fontSize,
    fontWeight: typography.value.fontWeight,
  },
  multilineInput: {
    minHeight: sizes.control * 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontSize: typography.body.fontSize,
    fontWeight: typography.body.fontWeight,
    textAlignVertical: 'top',
  },
  emptyInput: { fontWeight: typography.body.fontWeight },
}));
