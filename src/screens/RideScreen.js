import SettingsIcon from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';

export function RideScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <TabHeader title={t('tabs.Ride')}>
        <IconButton
          icon={SettingsIcon}
          label={t('ride.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <Button label={t('ride.addLocation')} onPress={() => navigation.navigate('LocationEditor')} />
    </Screen>
  );
}
