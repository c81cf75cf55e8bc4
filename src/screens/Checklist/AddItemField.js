import PlusIcon from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import {
  getChecklistTextError,
  MAX_CHECKLIST_COUNT,
  MAX_CHECKLIST_TEXT_LENGTH,
} from '../../domain/checklist';
import { createThemedStyles, useTheme } from '../../theme';

/** The field keeps the focus after `onAdd`, and keeps its text after a refusal. */
export function AddItemField({ isListFull, onAdd }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);

  const errorCode = getChecklistTextError(text);
  const isEmpty = errorCode === 'required';
  const errorMessage = getErrorMessage();

  function getErrorMessage() {
    if (isListFull && !isEmpty) {
      return t('checklist.limitReached', { max: MAX_CHECKLIST_COUNT });
    }
    return errorCode === 'tooLong' ? t('common.tooLong', { max: MAX_CHECKLIST_TEXT_LENGTH }) : null;
  }

  function handleAdd() {
    inputRef.current.focus();
    if (!isEmpty && errorMessage === null) {
      onAdd(text.trim());
      setText('');
    }
  }

  function handleSubmitEditing() {
    if (isEmpty) {
      inputRef.current.blur();
    } else {
      handleAdd();
    }
  }

  return (
    <>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      <View style={styles.row}>
        <TextInput
          ref={inputRef}
          aria-label={t('checklist.newItem')}
          placeholder={t('checklist.newItem')}
          placeholderTextColor={colors.secondaryText}
          value={text}
          enterKeyHint="done"
          blurOnSubmit={false}
          onChangeText={setText}
          onSubmitEditing={handleSubmitEditing}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && styles.focused, errorMessage && styles.invalid]}
        />
        <IconButton icon={PlusIcon} label={t('common.add')} variant="primary" onPress={handleAdd} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing, typography }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    color: colors.text,
    fontSize: typography.button.fontSize,
    fontWeight: typography.body.fontWeight,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
}));
