import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedNumberField } from '../../components/SignedNumberField';
import { TextField } from '../../components/TextField';

/** A number field for a value within `limitsC`. `formatLimit` formats them for its error. */
export const DegreesField = memo(function DegreesField({
  errorCode,
  isEdited,
  isBlurred,
  limitsC,
  formatLimit,
  ...fieldProps
}) {
  const { t } = useTranslation();

  // A partly typed number is not an error. An unedited maximum can be, through the minimum.
  const showsError = isEdited ? errorCode && isBlurred : errorCode === 'notAboveMinimum';
  const limits = { min: formatLimit(limitsC.min), max: formatLimit(limitsC.max) };
  const error = showsError ? t(`gearEditor.errors.${errorCode}`, limits) : null;
  const Field = limitsC.min < 0 ? SignedNumberField : TextField;

  return <Field inputMode="decimal" error={error} {...fieldProps} />;
});
