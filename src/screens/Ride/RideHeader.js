import { useNavigation } from '@react-navigation/native';
import RefreshIcon from 'lucide-react-native/icons/rotate-cw';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { selectIsOnline, selectNow } from '../../data/deviceSlice';
import {
  refreshAllForecasts,
  selectIsRefreshing,
  selectOldestFetchTime,
} from '../../data/weatherSlice';
import { ForecastSource } from './ForecastSource';

export function RideHeader({ hasLocations }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const isOnline = useSelector(selectIsOnline);
  const isRefreshing = useSelector(selectIsRefreshing);
  const fetchedAt = useSelector(selectOldestFetchTime);

  return (
    <TabHeader
      title={t('tabs.Ride')}
      style={styles.header}
      subtitle={
        hasLocations ? <ForecastSource fetchedAt={fetchedAt} now={now} /> : t('ride.tagline')
      }
    >
      {hasLocations ? (
        <IconButton
          icon={RefreshIcon}
          label={t('ride.refresh')}
          isBusy={isRefreshing}
          disabled={!isOnline}
          onPress={() => dispatch(refreshAllForecasts())}
        />
      ) : null}
      <IconButton
        icon={SettingsIcon}
        label={t('ride.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  // The enclosing scroll view supplies the gutter and the gap.
  header: { paddingHorizontal: 0, paddingBottom: 0 },
});
