import { GEAR_CATEGORIES, groupGearByCategory } from '../../domain/gear';

function splitIntoRows(items, columnCount) {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** One SectionList section for each category that has items, cold-weather items first. */
export function buildGridSections(items, columnCount) {
  const itemsByCategory = groupGearByCategory(
    [...items].sort((first, second) => first.minC - second.minC),
  );
  return GEAR_CATEGORIES.filter(category => itemsByCategory[category].length > 0).map(category => ({
    key: category,
    itemCount: itemsByCategory[category].length,
    data: splitIntoRows(itemsByCategory[category], columnCount),
  }));
}
