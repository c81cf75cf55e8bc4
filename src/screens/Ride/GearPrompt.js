import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { GearLine } from './GearLine';

export function GearPrompt({ onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable onPress={onPress}>
      <Card>
        <GearLine
          item={{ category: 'jacket' }}
          title={t('ride.gearPrompt.title')}
          caption={t('ride.gearPrompt.message')}
        >
          <Icon icon={ChevronRightIcon} />
        </GearLine>
      </Card>
    </Touchable>
  );
}
