import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { SectionList, View } from 'react-native';

import { useColumnCount } from '../../components/useColumnCount';
import { createThemedStyles } from '../../theme';
import { buildGridSections } from './buildGridSections';
import { CategoryHeading } from './CategoryHeading';
import { GearCard } from './GearCard';

const COLUMNS = { minColumnWidth: 150, initialCount: 2 };
// Counted in cells: a heading, a row of cards and a section's empty footer are one cell each.
const INITIAL_CELL_COUNT = 8;
const RENDERED_VIEWPORT_COUNT = 5;

function renderSectionHeader({ section }) {
  return <CategoryHeading category={section.key} itemCount={section.itemCount} />;
}

/** A virtualized grid of `items`, grouped by category. `children` scroll above the first group. */
export function GearGrid({ items, emptyState, onOpenItem, children }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const { columnCount, columnStyle, handleLayout } = useColumnCount(COLUMNS);
  const sections = useMemo(() => buildGridSections(items, columnCount), [items, columnCount]);
  useScrollToTop(listRef);

  function renderRow({ item: rowItems }) {
    return (
      <View style={styles.row}>
        {rowItems.map(item => (
          <View key={item.id} style={[styles.column, columnStyle]}>
            <GearCard item={item} onOpen={onOpenItem} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={([firstItem]) => firstItem.id}
      renderItem={renderRow}
      renderSectionHeader={renderSectionHeader}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={RENDERED_VIEWPORT_COUNT}
      onLayout={handleLayout}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { padding: spacing.xs },
}));
