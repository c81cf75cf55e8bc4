import CloudRainIcon from 'lucide-react-native/icons/cloud-rain';
import InfoIcon from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/useFormatters';
import { WarningLine } from './WarningLine';

export function OutfitWarnings({ outfit: { unprotectedGear, missingCategories } }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();

  const missingNames = missingCategories.map(category => t(`category.${category}`));
  const unprotectedNames = unprotectedGear.map(
    ({ category, item }) => item?.name ?? t(`category.${category}`),
  );

  return (
    <>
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
