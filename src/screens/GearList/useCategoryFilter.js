import { useMemo, useState } from 'react';

/** Filters `gearItems` by the selected `category`, which is undefined while all are shown. */
export function useCategoryFilter(gearItems) {
  const [category, selectCategory] = useState();
  const [previousItems, setPreviousItems] = useState(gearItems);
  const visibleItems = useMemo(
    () => (category ? gearItems.filter(item => item.category === category) : gearItems),
    [gearItems, category],
  );

  // The filter is cleared if it would hide the item that was just saved, or if no gear is left.
  if (gearItems !== previousItems) {
    setPreviousItems(gearItems);
    const hidesSavedItem = gearItems.some(
      item => item.category !== category && !previousItems.includes(item),
    );
    if (hidesSavedItem || gearItems.length === 0) {
      selectCategory(undefined);
    }
  }

  return { category, visibleItems, selectCategory };
}
