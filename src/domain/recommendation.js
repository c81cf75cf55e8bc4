import { getExposure } from './exposure';
import { GEAR_CATEGORIES, groupGearByCategory, isWaterproof } from './gear';
import { findNearestGear, needsLiner, rankFittingGear } from './gearFit';

const MAX_ALTERNATIVE_COUNT = 3;

function needsRainSuit(jackets, exposure) {
  if (!exposure.rainy) {
    return false;
  }
  const [pickedJacket] = rankFittingGear(jackets, exposure);
  return pickedJacket === undefined || !isWaterproof(pickedJacket);
}

/**
 * Chooses gear for one weather snapshot.
 *
 * `picks` maps a category to `{ gearId, useLiner }`, and `alternatives` maps it to gear ids.
 * `missingCategories` lists the needed categories in which nothing fits. The alternative of
 * such a category, if it has one, is the nearest item and is out of range.
 */
export function recommendGear({ snapshot, gearItems, settings }) {
  const exposure = getExposure(snapshot, settings);
  const itemsByCategory = groupGearByCategory(gearItems);
  const neededCategories = GEAR_CATEGORIES.filter(
    category => category !== 'rainsuit' || needsRainSuit(itemsByCategory.jacket, exposure),
  );
  const picks = {};
  const alternatives = {};
  const missingCategories = [];

  for (const category of neededCategories) {
    const [bestItem, ...otherItems] = rankFittingGear(itemsByCategory[category], exposure);
    if (bestItem) {
      picks[category] = {
        gearId: bestItem.id,
        useLiner: needsLiner(bestItem, exposure.effectiveC),
      };
      alternatives[category] = otherItems.slice(0, MAX_ALTERNATIVE_COUNT).map(item => item.id);
    } else {
      const nearestItem = findNearestGear(itemsByCategory[category], exposure);
      alternatives[category] = nearestItem ? [nearestItem.id] : [];
      missingCategories.push(category);
    }
  }

  return { locationId: snapshot.locationId, ...exposure, picks, alternatives, missingCategories };
}
