import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TEMPERATURE_UNITS, WIND_UNITS } from '../../domain/units';

export function UnitsCard({ settings, onChange }) {
  const { t } = useTranslation();

  const toOption = unit => ({ value: unit, label: t(`units.${unit}`) });

  return (
    <Card>
      <SegmentedControl
        label={t('settings.tempUnit')}
        options={TEMPERATURE_UNITS.map(toOption)}
        value={settings.tempUnit}
        onChange={tempUnit => onChange({ tempUnit })}
      />
      <SegmentedControl
        label={t('settings.windUnit')}
        options={WIND_UNITS.map(toOption)}
        value={settings.windUnit}
        onChange={windUnit => onChange({ windUnit })}
      />
    </Card>
  );
}
