import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';

/** `name` is `wind` or `water`. */
export const ProtectionField = memo(function ProtectionField({
  name,
  levels,
  value,
  onChangeValues,
}) {
  const { t } = useTranslation();

  const label = t(`gear.${name}.label`);
  const options = levels.map(level => ({ value: level, label: t(`gear.${name}.levels.${level}`) }));

  return (
    <Section title={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={level => onChangeValues({ [name]: level })}
      />
    </Section>
  );
});
