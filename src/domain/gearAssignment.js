// An assignment says what the rider wears in one category: one item, or null, for each sample.
import { findFirstInOrder, findMinBy } from './collections';
import { getLowestCoveredC } from './gear';
import {
  compareGear,
  filterFittingItems,
  findNearestGear,
  fitsTemperature,
  getRangeDistanceC,
} from './gearFit';
import { getRidingSpan } from './rideSamples';

const SWAPPABLE_CATEGORIES = ['gloves', 'midlayer', 'neck'];
const OPTIONAL_CATEGORIES = ['base', 'midlayer', 'neck'];
const INSULATING_LAYER_LIMIT_C = 10;

function filterUncoveredSamples(samples, items) {
  return samples.filter(sample => !items.some(item => fitsTemperature(item, sample.effectiveC)));
}

/** Whether the rider needs `item` at a sample that is outside its range. */
export function isNeededOutOfRange(item, { effectiveC }) {
  if (!OPTIONAL_CATEGORIES.includes(item.category)) {
    return true;
  }
  // Below its range a fleece still helps, but a cooling shirt does not.
  const lowestCoveredC = getLowestCoveredC(item);
  return lowestCoveredC <= INSULATING_LAYER_LIMIT_C && effectiveC < lowestCoveredC;
}

/**
 * Returns the item that fits the most samples. Ties go to the one that fits the coldest sample,
 * then to `compareGear`. If no item fits any sample, it returns the nearest one.
 */
export function chooseItem(items, samples) {
  const { coldestC, warmestC } = getRidingSpan(samples);
  const exposure = {
    effectiveC: coldestC,
    rainy: samples.some(sample => sample.rainy),
    windy: samples.some(sample => sample.windy),
  };
  const candidates = items.map(item => {
    const fitCount = samples.filter(sample => fitsTemperature(item, sample.effectiveC)).length;
    const distanceC =
      fitCount > 0
        ? 0
        : Math.max(getRangeDistanceC(item, coldestC), getRangeDistanceC(item, warmestC));
    return { item, fitCount, distanceC, fitsColdest: fitsTemperature(item, coldestC) };
  });

  return findFirstInOrder(
    candidates,
    (first, second) =>
      second.fitCount - first.fitCount ||
      Number(second.fitsColdest) - Number(first.fitsColdest) ||
      first.distanceC - second.distanceC ||
      compareGear(first.item, second.item, exposure),
  )?.item;
}

function isUseful(item, sample) {
  return fitsTemperature(item, sample.effectiveC) || isNeededOutOfRange(item, sample);
}

function assignFixedItem(items, samples) {
  const item = chooseItem(items, samples);
  const isWorn = samples.some(sample => isUseful(item, sample));
  return samples.map(() => (isWorn ? item : null));
}

/** Returns `wornItems` (none or one) plus the best item for the samples that they leave. */
function addSpareItem(wornItems, items, samples) {
  const uncoveredSamples = filterUncoveredSamples(samples, wornItems);
  return uncoveredSamples.length === 0
    ? wornItems
    : [...wornItems, chooseItem(items, uncoveredSamples)];
}

/** Returns at most two items: the one to start in, then the one to pack. */
function chooseCarriedItems(items, samples) {
  const [startSample] = samples;
  const startItems = filterFittingItems(items, startSample.effectiveC);
  if (startItems.length === 0) {
    const nearestItem = findNearestGear(items, startSample);
    return addSpareItem(isUseful(nearestItem, startSample) ? [nearestItem] : [], items, samples);
  }
  // Two items cover a ride only if each reaches one end of its span, so the start item that
  // fits the most samples is not always part of the best pair.
  const { coldestC, warmestC } = getRidingSpan(samples);
  const options = [
    startItems,
    filterFittingItems(startItems, coldestC),
    filterFittingItems(startItems, warmestC),
  ]
    .filter(candidates => candidates.length > 0)
    .map(candidates => addSpareItem([chooseItem(candidates, samples)], items, samples));
  return findMinBy(options, option => filterUncoveredSamples(samples, option).length);
}

function assignSwappableItems(items, samples) {
  const carriedItems = chooseCarriedItems(items, samples);
  let [currentItem] = carriedItems;

  return samples.map(sample => {
    // `currentItem` wins a tie, so the rider swaps only for a better fit.
    currentItem = findMinBy([currentItem, ...carriedItems], item =>
      getRangeDistanceC(item, sample.effectiveC),
    );
    return isUseful(currentItem, sample) ? currentItem : null;
  });
}

/** Returns the assignment for `items`, the rider's gear in `category`. */
export function assignGear(category, items, samples) {
  if (items.length === 0) {
    return samples.map(() => null);
  }
  return SWAPPABLE_CATEGORIES.includes(category)
    ? assignSwappableItems(items, samples)
    : assignFixedItem(items, samples);
}
