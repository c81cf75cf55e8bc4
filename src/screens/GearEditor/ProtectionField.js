import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { FieldGroup } from './FieldGroup';

/** `name` is `wind` or `water`. */
export function ProtectionField({ name, levels }) {
  const { t } = useTranslation();
  const { field } = useController({ name });

  const label = t(`gear.${name}.label`);
  const options = levels.map(value => ({ value, label: t(`gear.${name}.levels.${value}`) }));

  return (
    <FieldGroup label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldGroup>
  );
}
