import CloudSunIcon from 'lucide-react-native/icons/cloud-sun';
import InfoIcon from 'lucide-react-native/icons/info';
import RouteIcon from 'lucide-react-native/icons/route';
import ThermometerIcon from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';

import { HeadlinePanel } from '../components/HeadlinePanel';
import { CATEGORY_ICONS } from '../components/icons/categoryIcons';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { StackHeader } from '../components/StackHeader';
import { TopicCard } from '../components/TopicCard';

const TOPICS = [
  { name: 'forecasts', icon: CloudSunIcon },
  { name: 'roads', icon: RouteIcon },
  { name: 'temperature', icon: ThermometerIcon },
  { name: 'protection', icon: CATEGORY_ICONS.jacket },
];

export function DisclaimerScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <StackHeader title={t('disclaimer.title')} />
      {/* The content has no control, so a hardware keyboard must focus the scroll view itself. */}
      <ScreenScrollView tabIndex={0}>
        <HeadlinePanel
          icon={InfoIcon}
          iconColor="warning"
          headline={t('disclaimer.headline')}
          summary={t('disclaimer.summary')}
        />
        {TOPICS.map(({ name, icon }) => (
          <TopicCard
            key={name}
            icon={icon}
            title={t(`disclaimer.${name}.title`)}
            text={t(`disclaimer.${name}.text`)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
