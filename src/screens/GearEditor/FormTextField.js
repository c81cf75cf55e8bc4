import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import { useInputField } from './useInputField';

const ERROR_KEYS = { required: 'gearEditor.errors.required', tooLong: 'common.tooLong' };

/** Validates on each edit, because `maxLength` would cut pasted text without notice. */
export function FormTextField({ name, characterLimit, onNext, ...fieldProps }) {
  const { t } = useTranslation();
  const { trigger } = useFormContext();
  const { errorCode, inputProps } = useInputField({ name, onChange: () => trigger(name), onNext });

  const error = errorCode && t(ERROR_KEYS[errorCode], { max: characterLimit });

  return <TextField error={error} {...inputProps} {...fieldProps} />;
}
