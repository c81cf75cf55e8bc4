import { findFirstInOrder } from './collections';
import { getLowestCoveredC, isWaterproof } from './gear';
import { roundTo } from './numbers';

export function fitsTemperature(item, effectiveC) {
  return effectiveC <= item.maxC && effectiveC >= getLowestCoveredC(item);
}

export function filterFittingItems(items, effectiveC) {
  return items.filter(item => fitsTemperature(item, effectiveC));
}

export function needsLiner(item, effectiveC) {
  return item.hasLiner && effectiveC < item.minC;
}

/** Degrees by which `effectiveC` is outside the item's range, liner included; 0 if it fits. */
export function getRangeDistanceC(item, effectiveC) {
  return roundTo(Math.max(getLowestCoveredC(item) - effectiveC, effectiveC - item.maxC, 0), 2);
}

/** Waterproofing in rain outweighs full wind protection in wind. */
function getProtectionScore(item, { rainy, windy }) {
  const waterScore = rainy && isWaterproof(item) ? 2 : 0;
  const windScore = windy && item.wind === 'full' ? 1 : 0;
  return waterScore + windScore;
}

function getCenterDistanceC(item, { effectiveC }) {
  return roundTo(Math.abs((item.minC + item.maxC) / 2 - effectiveC), 3);
}

/** Sort order: protection, then the nearest range center, then the most recent update. */
export function compareGear(first, second, exposure) {
  return (
    getProtectionScore(second, exposure) - getProtectionScore(first, exposure) ||
    getCenterDistanceC(first, exposure) - getCenterDistanceC(second, exposure) ||
    Date.parse(second.updatedAt) - Date.parse(first.updatedAt)
  );
}

/** Returns the `items` that fit `exposure`, best first. */
export function rankFittingGear(items, exposure) {
  return filterFittingItems(items, exposure.effectiveC).sort((first, second) =>
    compareGear(first, second, exposure),
  );
}

/** Returns the item with the smallest range distance, or undefined if `items` is empty. */
export function findNearestGear(items, exposure) {
  const { effectiveC } = exposure;
  return findFirstInOrder(
    items,
    (first, second) =>
      getRangeDistanceC(first, effectiveC) - getRangeDistanceC(second, effectiveC) ||
      compareGear(first, second, exposure),
  );
}
