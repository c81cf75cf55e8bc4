import { useTranslation } from 'react-i18next';

import { SignedNumberField } from '../../components/SignedNumberField';
import { TextField } from '../../components/TextField';
import { useInputField } from './useInputField';

/** A number field for a value within `limitsC`. `formatLimit` formats them for its error. */
export function DegreesField({ name, limitsC, formatLimit, onChange, onNext, ...fieldProps }) {
  const { t } = useTranslation();
  const { errorCode, inputProps } = useInputField({ name, onChange, onNext });

  const Field = limitsC.min < 0 ? SignedNumberField : TextField;
  const error =
    errorCode &&
    t(`gearEditor.errors.${errorCode}`, {
      min: formatLimit(limitsC.min),
      max: formatLimit(limitsC.max),
    });

  return <Field inputMode="decimal" error={error} {...inputProps} {...fieldProps} />;
}
