import fc from 'fast-check';

import { buildGearItem } from '../../test/builders';
import { proposeRangeCorrection } from './comfortFeedback';
import { gearItemSchema } from './gear';
import { fitsTemperature, needsLiner } from './gearFit';

const LINER = { hasLiner: true, linerExtendC: 8 };

/** The item's range is 5 to 25 °C unless `itemFields` override it. */
function proposeCorrection(sensation, ridingC, { tempUnit = 'C', ...itemFields } = {}) {
  const ridingSpan = { coldestC: ridingC, warmestC: ridingC };
  return proposeRangeCorrection({
    item: buildGearItem(itemFields),
    sensation,
    ridingSpan,
    tempUnit,
  });
}

test.each([
  ['cold', { minC: 10, maxC: 25 }],
  ['hot', { minC: 5, maxC: 20 }],
])('"%s" corrects the limit at that end of the riding span', (sensation, expectedRange) => {
  const { range } = proposeRangeCorrection({
    item: buildGearItem(),
    sensation,
    ridingSpan: { coldestC: 8.4, warmestC: 21.6 },
    tempUnit: 'C',
  });

  expect(range).toEqual(expectedRange);
});

test('"cold" with the liner in raises the lined minimum above the riding temperature', () => {
  expect(proposeCorrection('cold', 0, LINER)).toMatchObject({
    outcome: 'coldWithLiner',
    range: { minC: 9, maxC: 25 },
  });
});

test('"hot" with the liner in lowers the minimum and keeps the maximum', () => {
  expect(proposeCorrection('hot', 2.5, LINER)).toMatchObject({
    outcome: 'hotWithLiner',
    range: { minC: 2, maxC: 25 },
  });
});

test.each([
  ['cold', 24.5, { minC: 26, maxC: 31 }],
  ['hot', 5.5, { minC: -1, maxC: 4 }],
])('"%s" at %d °C also moves the opposite limit', (sensation, ridingC, expectedRange) => {
  expect(proposeCorrection(sensation, ridingC).range).toEqual(expectedRange);
});

test.each([
  ['cold', -3.1, 'alreadyBelowRange'],
  ['hot', 25.1, 'alreadyAboveRange'],
  ['cold', 44, 'beyondLimits'],
  ['hot', -31, 'beyondLimits'],
])('"%s" at %d °C proposes nothing: %s', (sensation, ridingC, outcome) => {
  expect(proposeCorrection(sensation, ridingC, LINER)).toEqual({ outcome, range: null, ridingC });
});

test('a corrected limit is a whole number in °F: 9.44 °C is 49 °F', () => {
  expect(proposeCorrection('cold', 8, { tempUnit: 'F' }).range.minC).toBe(9.44);
});

describe('for any item and riding temperature', () => {
  const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
  const createHundredths = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
  const feedbackArbitrary = fc.record({
    item: fc
      .record({
        minC: createHundredths(-30, 45),
        maxC: createHundredths(-30, 45),
        hasLiner: fc.boolean(),
        linerExtendC: createHundredths(0, 15),
      })
      .filter(({ minC, maxC }) => minC < maxC)
      .map(buildGearItem),
    sensation: fc.constantFrom('cold', 'hot'),
    ridingC: fc.integer({ min: -600, max: 600 }).map(value => value / 10),
    tempUnit: fc.constantFrom('C', 'F'),
  });

  function applyFeedback({ item, sensation, ridingC, tempUnit }) {
    const { range } = proposeCorrection(sensation, ridingC, { ...item, tempUnit });
    fc.pre(range !== null);
    return { ...item, ...range };
  }

  test('the corrected item passes validation', () => {
    const property = fc.property(feedbackArbitrary, feedback => {
      expect(gearItemSchema.safeParse(applyFeedback(feedback)).error).toBeUndefined();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the corrected item is not suggested the same way at that temperature', () => {
    const property = fc.property(feedbackArbitrary, feedback => {
      const { item, ridingC } = feedback;
      const correctedItem = applyFeedback(feedback);

      expect({
        fits: fitsTemperature(correctedItem, ridingC),
        useLiner: needsLiner(correctedItem, ridingC),
      }).not.toEqual({ fits: true, useLiner: needsLiner(item, ridingC) });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
