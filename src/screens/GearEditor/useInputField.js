import { useController } from 'react-hook-form';

/**
 * Connects a text input to the form value `name`. `onChange` runs after each edit. If `onNext` is
 * given, the return key calls it and leaves the keyboard open.
 */
export function useInputField({ name, onChange, onNext }) {
  const { field, fieldState } = useController({ name, rules: { onChange } });

  const returnKeyProps = onNext
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext }
    : {};

  return {
    errorCode: fieldState.error?.message,
    inputProps: {
      ref: field.ref,
      value: field.value,
      onChangeText: field.onChange,
      // Only an edited field validates on blur: closing the keyboard also blurs a reset form.
      onBlur: fieldState.isDirty ? field.onBlur : undefined,
      ...returnKeyProps,
    },
  };
}
