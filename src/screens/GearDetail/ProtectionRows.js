import DropletIcon from 'lucide-react-native/icons/droplet';
import LayersIcon from 'lucide-react-native/icons/layers';
import WindIcon from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useFormatters } from '../../i18n/useFormatters';

export function ProtectionRows({ item }) {
  const { t } = useTranslation();
  const { formatTemperatureDelta } = useFormatters();

  const linerValue = item.hasLiner
    ? t('gearDetail.linerExtension', { extension: formatTemperatureDelta(item.linerExtendC) })
    : t('gearDetail.noLiner');

  return (
    <RowGroup>
      <ListRow
        icon={WindIcon}
        label={t('gear.wind.label')}
        value={t(`gear.wind.levels.${item.wind}`)}
      />
      <ListRow
        icon={DropletIcon}
        label={t('gear.water.label')}
        value={t(`gear.water.levels.${item.water}`)}
      />
      <ListRow icon={LayersIcon} label={item.linerName || t('gear.liner')} value={linerValue} />
    </RowGroup>
  );
}
