import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { getChecklistTextError, MAX_CHECKLIST_TEXT_LENGTH } from '../../domain/checklist';

const ERROR_KEYS = { required: 'checklist.textRequired', tooLong: 'common.tooLong' };

export function RenameForm({ text, onChangeText, onSave }) {
  const { t } = useTranslation();

  const errorCode = getChecklistTextError(text);

  function handleSave() {
    if (errorCode === null) {
      onSave(text.trim());
    }
  }

  return (
    <>
      <TextField
        label={t('checklist.itemText')}
        variant="inset"
        value={text}
        error={errorCode ? t(ERROR_KEYS[errorCode], { max: MAX_CHECKLIST_TEXT_LENGTH }) : null}
        autoFocus
        enterKeyHint="done"
        onChangeText={onChangeText}
        onSubmitEditing={handleSave}
      />
      <Button label={t('common.save')} disabled={errorCode !== null} onPress={handleSave} />
    </>
  );
}
