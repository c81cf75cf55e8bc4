import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { selectIsOnline, selectNow } from '../../data/deviceSlice';
import { fetchLocationForecast } from '../../data/weatherSlice';
import { HazardBadges } from './HazardBadges';
import { HazardSheet } from './HazardSheet';
import { AlternativeList } from './LocationCard/AlternativeList';
import { CardHeader } from './LocationCard/CardHeader';
import { HourlyChart } from './LocationCard/HourlyChart';
import { MissingWeather } from './LocationCard/MissingWeather';
import { RecommendedList } from './LocationCard/RecommendedList';
import { RidingTemperature } from './LocationCard/RidingTemperature';
import { WeatherDetails } from './LocationCard/WeatherDetails';

/** `card` is one result of `buildLocationCards`. */
export const LocationCard = memo(function LocationCard({ card, onDelete, onReorder }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const isOnline = useSelector(selectIsOnline);
  const [explainedHazards, setExplainedHazards] = useState(null);

  const { location, sample, gear } = card;

  function handleOpenPick(gearId) {
    const ridingSpan = { coldestC: sample.effectiveC, warmestC: sample.effectiveC };
    navigation.navigate('GearDetail', { gearId, ridingSpan });
  }

  return (
    <Card testID={`location-card-${location.name}`}>
      <CardHeader
        card={card}
        now={now}
        onEdit={() => navigation.navigate('LocationEditor', { locationId: location.id })}
        onDelete={() => onDelete(location)}
        onReorder={onReorder}
      />
      {sample ? (
        <>
          <RidingTemperature sample={sample} settings={card.settings} now={now} />
          <HazardBadges hazards={card.hazards} onPress={() => setExplainedHazards(card.hazards)} />
          <WeatherDetails sample={sample} />
          <HourlyChart hours={card.hourlySeries} />
        </>
      ) : (
        <MissingWeather
          status={card.status}
          isOnline={isOnline}
          onRetry={() => dispatch(fetchLocationForecast(location))}
        />
      )}
      {gear ? (
        <>
          <RecommendedList gear={gear} onOpenGear={handleOpenPick} />
          <AlternativeList
            alternatives={gear.alternatives}
            onOpenGear={gearId => navigation.navigate('GearDetail', { gearId })}
          />
        </>
      ) : null}
      {explainedHazards ? (
        <HazardSheet
          hazards={explainedHazards}
          now={now}
          onClose={() => setExplainedHazards(null)}
        />
      ) : null}
    </Card>
  );
});
