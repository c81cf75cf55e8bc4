import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { selectIsOnline } from '../data/deviceSlice';
import { selectGearItems } from '../data/gearSlice';
import { selectLocations } from '../data/locationsSlice';
import { refreshAllForecasts } from '../data/weatherSlice';
import { useTheme } from '../theme';
import { DisclaimerBanner } from './Ride/DisclaimerBanner';
import { EmptyRide } from './Ride/EmptyRide';
import { GearPrompt } from './Ride/GearPrompt';
import { LocationList } from './Ride/LocationList';
import { RideControls } from './Ride/RideControls';
import { RideHeader } from './Ride/RideHeader';
import { RideNotices } from './Ride/RideNotices';
import { RideSummary } from './Ride/RideSummary';

export function RideScreen({ navigation }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const hasLocations = useSelector(state => selectLocations(state).length > 0);
  const hasGear = useSelector(state => selectGearItems(state).length > 0);
  const [isPulling, setIsPulling] = useState(false);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  async function handlePull() {
    setIsPulling(true);
    await dispatch(refreshAllForecasts());
    setIsPulling(false);
  }

  return (
    <Screen>
      <ScreenScrollView
        ref={scrollViewRef}
        refreshControl={
          <RefreshControl
            enabled={isOnline}
            refreshing={isPulling}
            onRefresh={handlePull}
            colors={[colors.accent]}
            tintColor={colors.secondaryText}
          />
        }
      >
        <RideHeader hasLocations={hasLocations} />
        <RideControls />
        <RideNotices />
        {hasLocations ? (
          <RideSummary />
        ) : (
          <EmptyRide onAddLocation={() => navigation.navigate('LocationEditor')} />
        )}
        {hasGear ? null : <GearPrompt onPress={() => navigation.navigate('Gear')} />}
        {hasLocations ? <LocationList /> : null}
      </ScreenScrollView>
      <DisclaimerBanner />
    </Screen>
  );
}
