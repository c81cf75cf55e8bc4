import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { HeroPanel } from '../../components/HeroPanel';
import { selectNow } from '../../data/deviceSlice';
import { selectBetterDeparture, selectRidePlan } from '../../data/rideSelectors';
import { changeRideTimes } from '../../data/rideSlice';
import { getRidingSpan } from '../../domain/rideSamples';
import { DepartureSuggestion } from './DepartureSuggestion';
import { HazardBadges } from './HazardBadges';
import { HazardSheet } from './HazardSheet';
import { ChangeList } from './RideSummary/ChangeList';
import { DataProblems } from './RideSummary/DataProblems';
import { OutfitGrid } from './RideSummary/OutfitGrid';
import { OutfitWarnings } from './RideSummary/OutfitWarnings';
import { PackList } from './RideSummary/PackList';
import { ReasonSheet } from './RideSummary/ReasonSheet';
import { ShortfallList } from './RideSummary/ShortfallList';
import { Verdict } from './RideSummary/Verdict';
import { WeatherStatistics } from './RideSummary/WeatherStatistics';
import { Skeleton } from './Skeleton';

const SKELETON_ROWS = [58, 76, 76].map(height => ({ height, blockCount: 3 }));

export function RideSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const plan = useSelector(selectRidePlan);
  const suggestion = useSelector(selectBetterDeparture);
  const [explainedGearId, setExplainedGearId] = useState(null);
  const [explainedHazards, setExplainedHazards] = useState(null);

  const { weather, outfit } = plan;
  const isLoading = !weather && plan.dataProblems.some(({ status }) => status === 'loading');
  const explainedEntry = outfit?.entries.find(({ item }) => item.id === explainedGearId);

  function handleOpenGear() {
    setExplainedGearId(null);
    navigation.navigate('GearDetail', {
      gearId: explainedGearId,
      ridingSpan: getRidingSpan(explainedEntry.wornSamples),
    });
  }

  return (
    <>
      <HeroPanel testID="ride-summary">
        <Verdict plan={plan} isLoading={isLoading} now={now} />
        <DataProblems problems={plan.dataProblems} />
        {isLoading ? <Skeleton label={t('card.loading')} rows={SKELETON_ROWS} /> : null}
        {weather ? (
          <>
            <WeatherStatistics weather={weather} isComplete={plan.isComplete} />
            <HazardBadges
              hazards={weather.hazards}
              onPress={() => setExplainedHazards(weather.hazards)}
            />
          </>
        ) : null}
        {outfit ? (
          <>
            <OutfitGrid entries={outfit.entries} onExplain={setExplainedGearId} />
            <PackList packedGear={outfit.packedGear} onExplain={setExplainedGearId} />
            <ShortfallList shortfalls={outfit.shortfalls} />
            <OutfitWarnings outfit={outfit} />
            <ChangeList changes={outfit.changes} departureMs={plan.readings[0].timeMs} />
          </>
        ) : null}
        {suggestion ? (
          <DepartureSuggestion
            suggestion={suggestion}
            onApply={arrivalTime => dispatch(changeRideTimes({ arrivalTime }))}
          />
        ) : null}
      </HeroPanel>
      {explainedEntry ? (
        <ReasonSheet
          entry={explainedEntry}
          onOpenGear={handleOpenGear}
          onClose={() => setExplainedGearId(null)}
        />
      ) : null}
      {explainedHazards ? (
        <HazardSheet
          hazards={explainedHazards}
          now={now}
          onClose={() => setExplainedHazards(null)}
        />
      ) : null}
    </>
  );
}
