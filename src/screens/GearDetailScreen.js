import PencilIcon from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { StackHeader } from '../components/StackHeader';
import { gearItemSaved, selectGearItemById } from '../data/gearSlice';
import { selectTempUnit } from '../data/settingsSlice';
import { ComfortFeedback } from './GearDetail/ComfortFeedback';
import { GearHero } from './GearDetail/GearHero';
import { NotesCard } from './GearDetail/NotesCard';
import { ProtectionRows } from './GearDetail/ProtectionRows';
import { RangeCard } from './GearDetail/RangeCard';

/** The route has a `ridingSpan`, `{ coldestC, warmestC }`, if a recommendation opened the item. */
export function GearDetailScreen({ navigation, route }) {
  const { gearId, ridingSpan } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const item = useSelector(state => selectGearItemById(state, gearId));
  const tempUnit = useSelector(selectTempUnit);

  // The screen is still mounted when the editor above it deletes the item.
  if (item === undefined) {
    return <Screen />;
  }

  return (
    <Screen>
      <StackHeader
        action={
          <IconButton
            icon={PencilIcon}
            label={t('gear.edit')}
            onPress={() => navigation.navigate('GearEditor', { gearId })}
          />
        }
      />
      <ScreenScrollView>
        <GearHero item={item} />
        {ridingSpan ? (
          <ComfortFeedback
            item={item}
            ridingSpan={ridingSpan}
            tempUnit={tempUnit}
            onRangeChange={range => dispatch(gearItemSaved({ ...item, ...range }))}
          />
        ) : null}
        <RangeCard item={item} tempUnit={tempUnit} />
        <ProtectionRows item={item} />
        {item.notes ? <NotesCard notes={item.notes} /> : null}
      </ScreenScrollView>
    </Screen>
  );
}
