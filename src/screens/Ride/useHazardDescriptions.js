import CloudFogIcon from 'lucide-react-native/icons/cloud-fog';
import CloudHailIcon from 'lucide-react-native/icons/cloud-hail';
import CloudLightningIcon from 'lucide-react-native/icons/cloud-lightning';
import CloudSnowIcon from 'lucide-react-native/icons/cloud-snow';
import MoonIcon from 'lucide-react-native/icons/moon';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import ThermometerSunIcon from 'lucide-react-native/icons/thermometer-sun';
import WindIcon from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { SEVERE_HAZARD_TYPES } from '../../domain/hazards';
import { useFormatters } from '../../i18n/useFormatters';

const HAZARD_ICONS = {
  thunderstorm: CloudLightningIcon,
  freezingRain: CloudHailIcon,
  snow: CloudSnowIcon,
  severeGusts: WindIcon,
  ice: SnowflakeIcon,
  gusts: WindIcon,
  poorVisibility: CloudFogIcon,
  heat: ThermometerSunIcon,
  darkness: MoonIcon,
};

/** Adds an `icon`, a `label` and a `tone` to each of `hazards`, `{ type, sample }`. */
export function useHazardDescriptions(hazards) {
  const { t } = useTranslation();
  const { formatWindSpeed } = useFormatters();

  return hazards.map(({ type, sample }) => ({
    type,
    sample,
    icon: HAZARD_ICONS[type],
    label: t(`hazards.label.${type}`, { speed: formatWindSpeed(sample.snapshot.gustKmh) }),
    tone: SEVERE_HAZARD_TYPES.includes(type) ? 'danger' : 'warning',
  }));
}
