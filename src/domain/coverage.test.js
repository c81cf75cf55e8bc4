import { buildGearItem } from '../../test/builders';
import { getCoverage, getGearRanges } from './coverage';

function buildWaterproofItem(category, [minC, maxC]) {
  return buildGearItem({ category, minC, maxC, water: 'waterproof' });
}

/** A wardrobe whose jacket, pants and boots cover −20 to 40 °C. */
function buildWardrobe(...gloveRanges) {
  return [
    ...['jacket', 'pants', 'boots'].map(category => buildWaterproofItem(category, [-20, 40])),
    ...gloveRanges.map(range => buildWaterproofItem('gloves', range)),
  ];
}

test('overlapping, nested and touching ranges merge', () => {
  const ranges = [
    [20, 25],
    [0, 12],
    [2, 4],
    [10, 20],
    [30, 35],
  ];

  const { shellRanges } = getGearRanges(ranges.map(range => buildWaterproofItem('gloves', range)));

  expect(shellRanges).toEqual([
    { minC: 0, maxC: 25 },
    { minC: 30, maxC: 35 },
  ]);
});

test('a liner extends the covered range but not the shell range', () => {
  expect(getGearRanges([buildGearItem({ hasLiner: true, linerExtendC: 8 })])).toEqual({
    shellRanges: [{ minC: 5, maxC: 25 }],
    coveredRanges: [{ minC: -3, maxC: 25 }],
  });
});

test('essentials for −10 to 35 °C leave no gap, even without optional layers', () => {
  expect(getCoverage(buildWardrobe([-10, 35]), null).gaps).toEqual([]);
});

test('gaps are found below, between and above the ranges', () => {
  expect(getCoverage(buildWardrobe([3, 12], [18, 30]), null).gaps).toMatchObject([
    { category: 'gloves', type: 'below', maxC: 3 },
    { category: 'gloves', type: 'between', minC: 12, maxC: 18 },
    { category: 'gloves', type: 'above', minC: 30 },
  ]);
});

test('an essential category without items is a single gap', () => {
  expect(getCoverage(buildWardrobe(), null).gaps).toMatchObject([
    { category: 'gloves', type: 'missing' },
  ]);
});

test('a water-resistant item leaves a waterproof gap', () => {
  const gloves = buildGearItem({ category: 'gloves', minC: -10, maxC: 35, water: 'resistant' });

  expect(getCoverage([...buildWardrobe(), gloves], null).gaps).toMatchObject([
    { category: 'gloves', type: 'waterproof' },
  ]);
});

test('a gap that the ride reaches comes first, even outside the typical range', () => {
  const { gaps } = getCoverage(buildWardrobe([3, 36]), { coldestC: 20, warmestC: 38 });

  expect(gaps).toMatchObject([
    { type: 'above', affectsRide: true },
    { type: 'below', affectsRide: false },
  ]);
});

test('a ride at the exact limit of a range is covered', () => {
  const { gaps } = getCoverage(buildWardrobe([3, 35]), { coldestC: 3, warmestC: 3 });

  expect(gaps).toMatchObject([{ type: 'below', affectsRide: false }]);
});

test('the outfit range is the widest range that all essential categories share', () => {
  const { outfitRange } = getCoverage(buildWardrobe([-5, 5], [10, 45]), null);

  expect(outfitRange).toEqual({ minC: 10, maxC: 40 });
});

test('there is no outfit range while an essential category is empty', () => {
  expect(getCoverage(buildWardrobe(), null).outfitRange).toBeNull();
});
