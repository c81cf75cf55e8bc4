import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { locationDeleted, locationMoved, selectLocations } from '../../data/locationsSlice';
import { selectLocationCards } from '../../data/rideSelectors';
import { MAX_LOCATION_COUNT } from '../../domain/location';
import { LocationCard } from './LocationCard';
import { ReorderSheet } from './ReorderSheet';

export function LocationList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const locations = useSelector(selectLocations);
  // After a change the summary paints first. The cards, which are many more views, follow it.
  const cards = useDeferredValue(useSelector(selectLocationCards));
  const [locationToDelete, setLocationToDelete] = useState(null);
  const [isReordering, setIsReordering] = useState(false);
  const handleReorder = useCallback(() => setIsReordering(true), []);

  const isAtLimit = locations.length >= MAX_LOCATION_COUNT;

  function handleConfirmDelete() {
    dispatch(locationDeleted(locationToDelete.id));
    setLocationToDelete(null);
  }

  return (
    <>
      {cards.map(card => (
        <LocationCard
          key={card.location.id}
          card={card}
          onDelete={setLocationToDelete}
          onReorder={cards.length > 1 ? handleReorder : null}
        />
      ))}
      <Button
        icon={PlusIcon}
        label={t('ride.addLocation')}
        variant="card"
        disabled={isAtLimit}
        onPress={() => navigation.navigate('LocationEditor')}
      />
      {isAtLimit ? (
        <AppText variant="caption" color="secondaryText" style={styles.limitMessage}>
          {t('ride.locationLimit', { max: MAX_LOCATION_COUNT })}
        </AppText>
      ) : null}
      {locationToDelete ? (
        <ConfirmSheet
          title={t('card.deleteTitle')}
          message={t('card.deleteMessage', { name: locationToDelete.name })}
          confirmLabel={t('common.delete')}
          onConfirm={handleConfirmDelete}
          onCancel={() => setLocationToDelete(null)}
        />
      ) : null}
      {isReordering ? (
        <ReorderSheet
          locations={locations}
          onMove={indexes => dispatch(locationMoved(indexes))}
          onClose={() => setIsReordering(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  limitMessage: { textAlign: 'center' },
});
