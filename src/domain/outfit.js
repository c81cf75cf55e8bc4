import { findMaxBy } from './collections';
import { ESSENTIAL_CATEGORIES, GEAR_CATEGORIES, groupGearByCategory } from './gear';
import { assignGear, isNeededOutOfRange } from './gearAssignment';
import { fitsTemperature, getRangeDistanceC, needsLiner } from './gearFit';
import { assignRainSuit, listUnprotectedGear } from './rainProtection';

const CLOTHING_CATEGORIES = GEAR_CATEGORIES.filter(category => category !== 'rainsuit');

function getReason(item, wornSamples, sampleCount) {
  const fitCount = wornSamples.filter(sample => fitsTemperature(item, sample.effectiveC)).length;
  if (item.category === 'rainsuit') {
    return 'rain';
  }
  if (fitCount === 0) {
    return 'nearest';
  }
  if (wornSamples.length < sampleCount) {
    return 'fitsPart';
  }
  return fitCount === sampleCount ? 'fitsAll' : 'fitsMost';
}

/** Returns `{ item, wornSamples, isWornAtStart, useLiner, reason }` for each assigned item. */
function listEntries(assignment, samples) {
  return [...new Set(assignment)].filter(Boolean).map(item => {
    const wornSamples = samples.filter((_, index) => assignment[index] === item);
    return {
      item,
      wornSamples,
      isWornAtStart: assignment[0] === item,
      useLiner: needsLiner(item, wornSamples[0].effectiveC),
      reason: getReason(item, wornSamples, samples.length),
    };
  });
}

/** Returns `{ item, isLinerOnly, sample }` if the item or its liner is first needed on the road. */
function listPackedGear({ item, wornSamples, isWornAtStart, useLiner }) {
  if (!isWornAtStart) {
    return [{ item, isLinerOnly: false, sample: wornSamples[0] }];
  }
  const linerSample = wornSamples.find(sample => needsLiner(item, sample.effectiveC));
  return linerSample && !useLiner ? [{ item, isLinerOnly: true, sample: linerSample }] : [];
}

/** Returns `{ item, direction, sample, distanceC }` for the worst sample beyond each range end. */
function listShortfalls({ item, wornSamples }) {
  const getDistanceC = sample => getRangeDistanceC(item, sample.effectiveC);
  const uncoveredSamples = wornSamples.filter(
    sample => !fitsTemperature(item, sample.effectiveC) && isNeededOutOfRange(item, sample),
  );
  const samplesByDirection = {
    tooCold: uncoveredSamples.filter(sample => sample.effectiveC < item.minC),
    tooWarm: uncoveredSamples.filter(sample => sample.effectiveC > item.maxC),
  };

  return Object.entries(samplesByDirection).flatMap(([direction, directionSamples]) => {
    const sample = findMaxBy(directionSamples, getDistanceC);
    return sample ? [{ item, direction, sample, distanceC: getDistanceC(sample) }] : [];
  });
}

/** Returns the `{ type, item, useLiner }` action that leads to the sample at `index`, or null. */
function getAction(assignment, samples, index) {
  const previousItem = assignment[index - 1];
  const item = assignment[index];
  if (item === null) {
    return previousItem === null ? null : { type: 'takeOff', item: previousItem };
  }
  const useLiner = needsLiner(item, samples[index].effectiveC);
  if (item !== previousItem) {
    return { type: previousItem === null ? 'putOn' : 'switchTo', item, useLiner };
  }
  const hasLinerChanged = useLiner !== needsLiner(item, samples[index - 1].effectiveC);
  return hasLinerChanged ? { type: useLiner ? 'addLiner' : 'removeLiner', item } : null;
}

/** Returns `{ sample, actions }` for each sample at which the clothing changes. */
function listChanges(assignments, samples) {
  return samples.slice(1).flatMap((sample, previousIndex) => {
    const actions = CLOTHING_CATEGORIES.map(category =>
      getAction(assignments[category], samples, previousIndex + 1),
    ).filter(Boolean);
    return actions.length > 0 ? [{ sample, actions }] : [];
  });
}

/** Chooses one outfit for `samples`, which must not be empty. See docs/rules.md. */
export function planOutfit(samples, gearItems) {
  const itemsByCategory = groupGearByCategory(gearItems);
  const assignments = Object.fromEntries(
    CLOTHING_CATEGORIES.map(category => [
      category,
      assignGear(category, itemsByCategory[category], samples),
    ]),
  );
  assignments.rainsuit = assignRainSuit(itemsByCategory.rainsuit, assignments, samples);
  const entries = GEAR_CATEGORIES.flatMap(category => listEntries(assignments[category], samples));

  return {
    entries,
    packedGear: entries.flatMap(listPackedGear),
    changes: listChanges(assignments, samples),
    shortfalls: entries.flatMap(listShortfalls),
    unprotectedGear: listUnprotectedGear(assignments, samples),
    missingCategories: ESSENTIAL_CATEGORIES.filter(
      category => itemsByCategory[category].length === 0,
    ),
  };
}
