// `assignments` maps a category to its assignment. See gearAssignment.js.
import { isWaterproof } from './gear';
import { chooseItem } from './gearAssignment';
import { fitsTemperature } from './gearFit';

function hasWaterproofShell(assignments, rainySamples) {
  const [jacket] = assignments.jacket;
  const [pants] = assignments.pants;
  return (
    [jacket, pants].every(item => item !== null && isWaterproof(item)) &&
    // As on the cards, a jacket that is out of range does not replace the rain suit.
    rainySamples.every(sample => fitsTemperature(jacket, sample.effectiveC))
  );
}

/** Assigns one of `rainSuits` to the rainy samples, unless jacket and pants are waterproof. */
export function assignRainSuit(rainSuits, assignments, samples) {
  const rainySamples = samples.filter(sample => sample.rainy);
  const isNeeded = rainySamples.length > 0 && !hasWaterproofShell(assignments, rainySamples);
  const rainSuit = isNeeded && rainSuits.length > 0 ? chooseItem(rainSuits, rainySamples) : null;
  return samples.map(sample => (sample.rainy ? rainSuit : null));
}

/**
 * Returns `{ category, item }` for each outer item that is worn in rain and is not waterproof.
 * `item` is null for a jacket or pants that the rider has not saved.
 */
export function listUnprotectedGear(assignments, samples) {
  const shellCategories = assignments.rainsuit.some(Boolean) ? ['rainsuit'] : ['jacket', 'pants'];

  return [...shellCategories, 'gloves', 'boots'].flatMap(category => {
    const itemsInRain = new Set(assignments[category].filter((_, index) => samples[index].rainy));
    return [...itemsInRain]
      .filter(item => (item === null ? shellCategories.includes(category) : !isWaterproof(item)))
      .map(item => ({ category, item }));
  });
}
