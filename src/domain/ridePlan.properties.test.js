import fc from 'fast-check';

import { buildGearItem } from '../../test/builders';
import { buildRideInput } from '../../test/rideBuilders';
import {
  ESSENTIAL_CATEGORIES,
  GEAR_CATEGORIES,
  WATER_PROTECTION_LEVELS,
  WIND_PROTECTION_LEVELS,
} from './gear';
import { fitsTemperature, getRangeDistanceC } from './gearFit';
import { recommendGear } from './recommendation';
import { planRide } from './ridePlan';
import { toSamples } from './rideSamples';
import { RIDING_MODES } from './settings';

const wardrobeArbitrary = fc
  .array(
    fc.record({
      category: fc.constantFrom(...GEAR_CATEGORIES),
      minC: fc.integer({ min: -20, max: 15 }),
      spanC: fc.integer({ min: 1, max: 30 }),
      wind: fc.constantFrom(...WIND_PROTECTION_LEVELS),
      water: fc.constantFrom(...WATER_PROTECTION_LEVELS),
      hasLiner: fc.boolean(),
      linerExtendC: fc.integer({ min: 0, max: 15 }),
    }),
    { minLength: 1, maxLength: 30, size: 'max' },
  )
  .map(records =>
    records.map(({ spanC, ...fields }, index) =>
      buildGearItem({ ...fields, name: `Item ${index}`, maxC: fields.minC + spanC }),
    ),
  );

const conditionsArbitrary = fc.record({
  tempC: fc.integer({ min: -5, max: 25 }),
  feelsLikeC: fc.integer({ min: -5, max: 25 }),
  precipProbPct: fc.integer({ min: 0, max: 70 }),
  gustKmh: fc.integer({ min: 0, max: 60 }),
});
const forecastArbitrary = fc.record({
  conditions: conditionsArbitrary,
  conditionsByHour: fc.record({ 7: conditionsArbitrary, 9: conditionsArbitrary }),
  hourCount: fc.constant(12),
});

const rideArbitrary = fc.record({
  forecasts: fc.dictionary(fc.constantFrom('A', 'B', 'C'), forecastArbitrary, { minKeys: 1 }),
  gearItems: wardrobeArbitrary,
  mode: fc.constantFrom(...RIDING_MODES),
  rideDurationMinutes: fc.constantFrom(null, 40, 240),
});

/** Calls `checkPlan` with the input, samples and outfit of 500 generated rides. */
function checkGeneratedRides(arbitrary, checkPlan) {
  const property = fc.property(arbitrary, options => {
    const input = buildRideInput(options);
    const { readings, outfit } = planRide(input);
    checkPlan({ ...input, samples: toSamples(readings, input.settings), outfit });
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
}

test('only saved gear is suggested', () => {
  checkGeneratedRides(rideArbitrary, ({ gearItems, outfit }) => {
    const actions = outfit.changes.flatMap(change => change.actions);
    const items = [...outfit.entries, ...outfit.packedGear, ...actions].map(({ item }) => item);

    expect(gearItems).toEqual(expect.arrayContaining(items));
  });
});

test('a category in which one item fits every sample has no swap and no shortfall', () => {
  checkGeneratedRides(rideArbitrary, ({ gearItems, samples, outfit }) => {
    const coveredCategories = gearItems
      .filter(item => samples.every(sample => fitsTemperature(item, sample.effectiveC)))
      .map(item => item.category);
    const swaps = outfit.changes
      .flatMap(change => change.actions)
      .filter(({ type }) => type !== 'addLiner' && type !== 'removeLiner');

    const violations = [...swaps, ...outfit.shortfalls].filter(({ item }) =>
      coveredCategories.includes(item.category),
    );
    expect(violations).toEqual([]);
  });
});

test('each essential category that the rider owns is worn at every sample', () => {
  checkGeneratedRides(rideArbitrary, ({ gearItems, samples, outfit }) => {
    const ownedCategories = ESSENTIAL_CATEGORIES.filter(category =>
      gearItems.some(item => item.category === category),
    );

    for (const category of ownedCategories) {
      const entries = outfit.entries.filter(({ item }) => item.category === category);
      expect(entries.flatMap(entry => entry.wornSamples)).toHaveLength(samples.length);
    }
  });
});

test('every sample is covered by each essential item or within its reported shortfall', () => {
  checkGeneratedRides(rideArbitrary, ({ outfit: { entries, shortfalls } }) => {
    const essentialEntries = entries.filter(({ item }) =>
      ESSENTIAL_CATEGORIES.includes(item.category),
    );

    for (const { item, wornSamples } of essentialEntries) {
      const distancesC = wornSamples.map(sample => getRangeDistanceC(item, sample.effectiveC));
      const itemShortfalls = shortfalls.filter(shortfall => shortfall.item === item);
      const reportedDistancesC = itemShortfalls.map(shortfall => shortfall.distanceC);
      expect(Math.max(0, ...reportedDistancesC)).toBe(Math.max(...distancesC));
    }
  });
});

test('a one-sample plan includes the picks of that card', () => {
  const singleSampleArbitrary = rideArbitrary.map(options => ({
    ...options,
    forecasts: { A: Object.values(options.forecasts)[0] },
    rideDurationMinutes: null,
  }));

  checkGeneratedRides(singleSampleArbitrary, ({ gearItems, settings, samples, outfit }) => {
    const { picks } = recommendGear({ snapshot: samples[0].snapshot, gearItems, settings });
    const plannedPicks = outfit.entries.map(({ item, useLiner }) => ({
      gearId: item.id,
      useLiner,
    }));

    expect(plannedPicks).toEqual(expect.arrayContaining(Object.values(picks)));
  });
});
