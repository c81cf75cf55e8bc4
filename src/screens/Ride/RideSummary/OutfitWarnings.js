import CloudRainIcon from 'lucide-react-native/icons/cloud-rain';
import InfoIcon from 'lucide-react-native/icons/info';
import ThermometerSnowflakeIcon from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSunIcon from 'lucide-react-native/icons/thermometer-sun';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/useFormatters';
import { WarningLine } from './WarningLine';

export function OutfitWarnings({ outfit: { shortfalls, unprotectedGear, missingCategories } }) {
  const { t } = useTranslation();
  const { formatList, formatTemperatureDelta } = useFormatters();

  const missingNames = missingCategories.map(category => t(`category.${category}`));
  const unprotectedNames = unprotectedGear.map(
    ({ category, item }) => item?.name ?? t(`category.${category}`),
  );

  return (
    <>
      {shortfalls.map(({ item, direction, sample, distanceC }) => (
        <WarningLine
          key={`${item.id}-${direction}`}
          icon={direction === 'tooCold' ? ThermometerSnowflakeIcon : ThermometerSunIcon}
          message={t(`summary.shortfall.${direction}`, {
            place: sample.location.name,
            degrees: formatTemperatureDelta(distanceC),
            name: item.name,
          })}
        />
      ))}
      {unprotectedNames.length > 0 ? (
        <WarningLine
          icon={CloudRainIcon}
          color="rain"
          message={t('summary.unprotected', { names: formatList(unprotectedNames) })}
        />
      ) : null}
      {missingNames.length > 0 ? (
        <WarningLine
          icon={InfoIcon}
          color="secondaryText"
          message={t('summary.missingCategories', { names: formatList(missingNames) })}
        />
      ) : null}
    </>
  );
}
