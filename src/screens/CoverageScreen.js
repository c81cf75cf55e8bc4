import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HeroPanel } from '../components/HeroPanel';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { StackHeader } from '../components/StackHeader';
import { selectGearItems } from '../data/gearSlice';
import { selectRidingSpan } from '../data/rideSelectors';
import { selectTempUnit } from '../data/settingsSlice';
import { getCoverage } from '../domain/coverage';
import { ChartLegend } from './Coverage/ChartLegend';
import { CoverageChart } from './Coverage/CoverageChart';
import { GapList } from './Coverage/GapList';
import { OutfitRange } from './Coverage/OutfitRange';

export function CoverageScreen({ navigation }) {
  const { t } = useTranslation();
  const gearItems = useSelector(selectGearItems);
  const ridingSpan = useSelector(selectRidingSpan);
  const tempUnit = useSelector(selectTempUnit);

  const { categories, outfitRange, gaps } = getCoverage(gearItems, ridingSpan);

  return (
    <Screen>
      <StackHeader title={t('coverage.title')} />
      <ScreenScrollView>
        <HeroPanel>
          <OutfitRange range={outfitRange} />
          <CoverageChart categories={categories} ridingSpan={ridingSpan} tempUnit={tempUnit} />
          <ChartLegend ridingSpan={ridingSpan} />
        </HeroPanel>
        <GapList
          gaps={gaps}
          onAddGear={category => navigation.navigate('GearEditor', { category })}
        />
      </ScreenScrollView>
    </Screen>
  );
}
