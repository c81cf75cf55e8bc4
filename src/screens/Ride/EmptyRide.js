import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RouteIllustration } from './RouteIllustration';

export function EmptyRide({ onAddLocation }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={<RouteIllustration />}
      title={t('ride.empty.title')}
      message={t('ride.empty.message')}
    >
      <Button icon={PlusIcon} label={t('ride.addLocation')} onPress={onAddLocation} />
    </EmptyState>
  );
}
