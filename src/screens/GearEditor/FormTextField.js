import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';

const ERROR_KEYS = { required: 'gearEditor.errors.required', tooLong: 'common.tooLong' };

/** Reports over-long text as an error, because `maxLength` would cut a paste without notice. */
export const FormTextField = memo(function FormTextField({
  errorCode,
  isEdited,
  isBlurred,
  characterLimit,
  ...fieldProps
}) {
  const { t } = useTranslation();

  const showsError = errorCode === 'tooLong' || (errorCode && isEdited && isBlurred);
  const error = showsError ? t(ERROR_KEYS[errorCode], { max: characterLimit }) : null;

  return <TextField error={error} {...fieldProps} />;
});
