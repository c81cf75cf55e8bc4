import ChartIcon from 'lucide-react-native/icons/chart-gantt';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { GearLimitNotice } from '../components/GearLimitNotice';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { RowGroup } from '../components/RowGroup';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { TabHeader } from '../components/TabHeader';
import { selectGearItems, selectIsGearLimitReached } from '../data/gearSlice';
import { CategoryFilter } from './GearList/CategoryFilter';
import { EmptyGear } from './GearList/EmptyGear';
import { GearGrid } from './GearList/GearGrid';
import { useCategoryFilter } from './GearList/useCategoryFilter';

export function GearListScreen({ navigation }) {
  const { t } = useTranslation();
  const gearItems = useSelector(selectGearItems);
  const isLimitReached = useSelector(selectIsGearLimitReached);
  const { category, visibleItems, selectCategory } = useCategoryFilter(gearItems);

  const hasGear = gearItems.length > 0;

  const handleOpenItem = useCallback(
    gearId => navigation.navigate('GearDetail', { gearId }),
    [navigation],
  );

  function handleAdd() {
    navigation.navigate('GearEditor', { category });
  }

  const coverageRow = (
    <RowGroup>
      <ListRow
        icon={ChartIcon}
        label={t('gearList.coverage')}
        trailingIcon={ChevronRightIcon}
        onPress={() => navigation.navigate('Coverage')}
      />
    </RowGroup>
  );
  const emptyState = <EmptyGear category={category} canAdd={!isLimitReached} onAdd={handleAdd} />;

  return (
    <Screen>
      <TabHeader
        title={t('tabs.Gear')}
        subtitle={
          hasGear
            ? t('gearList.itemCount', { count: gearItems.length })
            : t('gearList.emptySubtitle')
        }
      >
        <IconButton
          icon={PlusIcon}
          label={t('gear.add')}
          variant="primary"
          disabled={isLimitReached}
          onPress={handleAdd}
        />
      </TabHeader>
      {hasGear ? (
        <>
          <CategoryFilter selectedCategory={category} onSelect={selectCategory} />
          {/* The key resets the scroll position when the filter changes. */}
          <GearGrid
            key={category}
            items={visibleItems}
            emptyState={emptyState}
            onOpenItem={handleOpenItem}
          >
            {isLimitReached ? <GearLimitNotice /> : null}
            {category ? null : coverageRow}
          </GearGrid>
        </>
      ) : (
        <ScreenScrollView>{emptyState}</ScreenScrollView>
      )}
    </Screen>
  );
}
