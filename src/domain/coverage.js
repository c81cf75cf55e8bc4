import {
  ESSENTIAL_CATEGORIES,
  GEAR_CATEGORIES,
  getLowestCoveredC,
  groupGearByCategory,
  isWaterproof,
} from './gear';
import { findWidestRange, intersectRanges, mergeRanges } from './temperatureRanges';

/** A gap outside this range is reported only if the current ride reaches it. */
export const TYPICAL_RIDING_RANGE = { minC: -10, maxC: 35 };

/** The merged ranges of `items`: `shellRanges` without their liners, `coveredRanges` with them. */
export function getGearRanges(items) {
  return {
    shellRanges: mergeRanges(items),
    coveredRanges: mergeRanges(
      items.map(item => ({ minC: getLowestCoveredC(item), maxC: item.maxC })),
    ),
  };
}

/** The complement of `coveredRanges`. A gap excludes its `minC` and `maxC`. */
function getUncoveredRanges(coveredRanges) {
  if (coveredRanges.length === 0) {
    return [{ type: 'missing', minC: -Infinity, maxC: Infinity }];
  }
  return [
    { type: 'below', minC: -Infinity, maxC: coveredRanges[0].minC },
    ...coveredRanges.slice(1).map((range, previousIndex) => ({
      type: 'between',
      minC: coveredRanges[previousIndex].maxC,
      maxC: range.minC,
    })),
    { type: 'above', minC: coveredRanges.at(-1).maxC, maxC: Infinity },
  ];
}

function overlapsGap(gap, { minC, maxC }) {
  return minC < gap.maxC && maxC > gap.minC;
}

function findTemperatureGaps({ category, coveredRanges }, rideRange) {
  return getUncoveredRanges(coveredRanges)
    .map(gap => ({
      ...gap,
      category,
      affectsRide: rideRange !== null && overlapsGap(gap, rideRange),
    }))
    .filter(gap => gap.affectsRide || overlapsGap(gap, TYPICAL_RIDING_RANGE));
}

function findWaterproofGaps(itemsByCategory) {
  return ESSENTIAL_CATEGORIES.filter(category => {
    const items = itemsByCategory[category];
    return items.length > 0 && !items.some(isWaterproof);
  }).map(category => ({ type: 'waterproof', category, affectsRide: false }));
}

/**
 * Summarizes a wardrobe. `ridingSpan` is the current ride's `{ coldestC, warmestC }`, or null.
 *
 * `categories` holds each category's merged ranges. `outfitRange` is the widest range that every
 * essential category covers, or null. `gaps` concern essential categories only, because the other
 * layers are optional; those that affect the ride come first.
 */
export function getCoverage(gearItems, ridingSpan) {
  const rideRange = ridingSpan && { minC: ridingSpan.coldestC, maxC: ridingSpan.warmestC };
  const itemsByCategory = groupGearByCategory(gearItems);
  const categories = GEAR_CATEGORIES.map(category => ({
    category,
    ...getGearRanges(itemsByCategory[category]),
  }));
  const essentials = categories.filter(({ category }) => ESSENTIAL_CATEGORIES.includes(category));
  const outfitRanges = essentials.map(({ coveredRanges }) => coveredRanges).reduce(intersectRanges);
  const temperatureGaps = essentials.flatMap(essential =>
    findTemperatureGaps(essential, rideRange),
  );

  return {
    categories,
    outfitRange: findWidestRange(outfitRanges),
    gaps: [
      ...temperatureGaps.filter(gap => gap.affectsRide),
      ...temperatureGaps.filter(gap => !gap.affectsRide),
      ...findWaterproofGaps(itemsByCategory),
    ],
  };
}
