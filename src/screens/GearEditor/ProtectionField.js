import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';

/** `name` is `wind` or `water`. */
export function ProtectionField({ name, levels }) {
  const { t } = useTranslation();
  const { field } = useController({ name });

  const label = t(`gear.${name}.label`);
  const options = levels.map(value => ({ value, label: t(`gear.${name}.levels.${value}`) }));

  return (
    <Section title={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Section>
  );
}
