import { planRide } from '../src/domain/ridePlan';
import { buildRideInput } from './rideBuilders';

/** Plans a ride (see `buildRideInput`) and reduces its outfit to lists of short strings. */
export function describeOutfit(options) {
  const { outfit } = planRide(buildRideInput(options));

  return {
    wear: outfit.entries
      .filter(entry => entry.isWornAtStart)
      .map(({ item, useLiner }) => (useLiner ? `${item.name} + liner` : item.name)),
    pack: outfit.packedGear.map(({ item, isLinerOnly }) =>
      isLinerOnly ? `${item.name} liner` : item.name,
    ),
    changes: outfit.changes.flatMap(({ sample, actions }) =>
      actions.map(({ type, item }) => `${sample.location.name}: ${type} ${item.name}`),
    ),
    shortfalls: outfit.shortfalls.map(
      ({ item, direction, sample, distanceC }) =>
        `${sample.location.name}: ${distanceC} ${direction} for ${item.name}`,
    ),
    unprotected: outfit.unprotectedGear.map(({ category, item }) => item?.name ?? category),
    missing: outfit.missingCategories,
  };
}
