import { buildGearItem, buildSettings, buildSnapshot } from '../../test/builders';
import { recommendGear } from './recommendation';

const RAIN = { precipProbPct: 70 };
const WIND = { gustKmh: 50 };
const rainSuit = buildGearItem({ name: 'Rain suit', category: 'rainsuit', water: 'waterproof' });

/** City mode, so the effective temperature is `feelsLikeC`, which defaults to 15. */
function getRecommendation(gearItems, conditions) {
  return recommendGear({
    snapshot: buildSnapshot(conditions),
    gearItems,
    settings: buildSettings(),
  });
}

describe('fit', () => {
  const jacket = buildGearItem({ name: 'A', minC: 10, maxC: 20, hasLiner: true, linerExtendC: 6 });

  test.each([
    [20.1, undefined],
    [20, { gearId: 'A', useLiner: false }],
    [10, { gearId: 'A', useLiner: false }],
    [9.9, { gearId: 'A', useLiner: true }],
    [4, { gearId: 'A', useLiner: true }],
    [3.9, undefined],
  ])('at %s °C the pick for a 10–20 °C jacket with a 6 °C liner is %j', (feelsLikeC, expected) => {
    expect(getRecommendation([jacket], { feelsLikeC }).picks.jacket).toEqual(expected);
  });

  test('the extension of an item without a liner is ignored', () => {
    expect(getRecommendation([{ ...jacket, hasLiner: false }], { feelsLikeC: 8 }).picks).toEqual(
      {},
    );
  });

  test('the lower bound of a decimal liner range is inclusive', () => {
    const item = { ...jacket, minC: 10.3, linerExtendC: 6.1 };

    expect(getRecommendation([item], { feelsLikeC: 4.2 }).picks.jacket.gearId).toBe('A');
  });
});

describe('ranking', () => {
  const jackets = [
    buildGearItem({ name: 'Waterproof', minC: 0, maxC: 16, water: 'waterproof' }),
    buildGearItem({ name: 'Windproof', minC: 5, maxC: 17, wind: 'full' }),
    buildGearItem({ name: 'Centered', minC: 10, maxC: 20, water: 'resistant', wind: 'partial' }),
  ];

  test.each([
    ['calm, dry weather', {}, 'Centered'],
    ['rain', RAIN, 'Waterproof'],
    ['wind', WIND, 'Windproof'],
    ['rain and wind', { ...RAIN, ...WIND }, 'Waterproof'],
  ])('the pick in %s follows the protection and the range center', (_, conditions, expectedId) => {
    expect(getRecommendation(jackets, conditions).picks.jacket.gearId).toBe(expectedId);
  });

  test('the most recently updated item wins a tie', () => {
    const items = [
      buildGearItem({ name: 'Older' }),
      buildGearItem({ name: 'Newer', updatedAt: '2027-02-01T00:00:00.000Z' }),
    ];

    expect(getRecommendation(items).picks.jacket.gearId).toBe('Newer');
  });

  test('the next three items are the alternatives', () => {
    const items = [9, 8, 7, 6, 5].map(minC => buildGearItem({ name: `From ${minC}`, minC }));

    expect(getRecommendation(items).alternatives.jacket).toEqual(['From 6', 'From 7', 'From 8']);
  });
});

describe('a category without a fit', () => {
  const jackets = [
    buildGearItem({ name: 'Unlined', minC: 19, maxC: 30 }),
    buildGearItem({ name: 'Lined', minC: 22, maxC: 30, hasLiner: true, linerExtendC: 5 }),
  ];

  test('is listed as missing', () => {
    expect(getRecommendation(jackets).missingCategories).toContain('jacket');
  });

  test('offers the nearest item, counting the liner', () => {
    expect(getRecommendation(jackets).alternatives.jacket).toEqual(['Lined']);
  });
});

describe('the rain suit', () => {
  test('is picked in rain when the jacket is not waterproof', () => {
    const { picks } = getRecommendation([buildGearItem(), rainSuit], RAIN);

    expect(picks.rainsuit).toEqual({ gearId: 'Rain suit', useLiner: false });
  });

  test('is picked in rain when the waterproof jacket is out of range', () => {
    const jacket = buildGearItem({ water: 'waterproof', maxC: 10 });

    expect(Object.keys(getRecommendation([jacket, rainSuit], RAIN).picks)).toEqual(['rainsuit']);
  });

  test('is not picked with a waterproof jacket', () => {
    const jacket = buildGearItem({ water: 'waterproof' });

    expect(Object.keys(getRecommendation([jacket, rainSuit], RAIN).picks)).toEqual(['jacket']);
  });

  test('is not picked on a dry day', () => {
    expect(getRecommendation([rainSuit]).picks).toEqual({});
  });

  test('is not missing on a dry day', () => {
    expect(getRecommendation([buildGearItem()]).missingCategories).not.toContain('rainsuit');
  });

  test('is only an alternative when it is out of range', () => {
    const { picks, alternatives } = getRecommendation([{ ...rainSuit, maxC: 10 }], RAIN);

    expect(picks).toEqual({});
    expect(alternatives.rainsuit).toEqual(['Rain suit']);
  });
});
