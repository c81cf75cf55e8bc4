import { buildGearItem, buildInstant } from '../../test/builders';
import { describeOutfit } from '../../test/describeOutfit';
import { buildConstantWeather } from '../../test/rideBuilders';

function buildItem(name, category, [minC, maxC], overrides) {
  return buildGearItem({ name, category, minC, maxC, ...overrides });
}

/** The outfit for a ride through the locations A, B and C at `temperaturesC`. */
function getOutfitFor(temperaturesC, gearItems) {
  const forecasts = Object.fromEntries(
    temperaturesC.map((tempC, index) => ['ABC'[index], buildConstantWeather(tempC)]),
  );
  return describeOutfit({ forecasts, gearItems });
}

test('a 4 °C morning and an 18 °C ride home need the liner out and other gloves', () => {
  const outfit = describeOutfit({
    forecasts: { Work: { conditionsByHour: { 8: { feelsLikeC: 4 }, 17: { feelsLikeC: 18 } } } },
    arrivalTime: buildInstant('08:00'),
    returnTime: buildInstant('17:00'),
    gearItems: [
      buildItem('Textile', 'jacket', [10, 22], { hasLiner: true, linerExtendC: 8 }),
      buildItem('Winter gloves', 'gloves', [-8, 8]),
      buildItem('Summer gloves', 'gloves', [14, 42]),
    ],
  });

  expect(outfit).toMatchObject({
    wear: ['Textile + liner', 'Winter gloves'],
    pack: ['Summer gloves'],
    changes: ['Work: removeLiner Textile', 'Work: switchTo Summer gloves'],
    shortfalls: [],
  });
});

test('a wardrobe of one item is worn, and the essential categories that it lacks are listed', () => {
  expect(getOutfitFor([15], [buildItem('Jeans', 'pants', [10, 30])])).toMatchObject({
    wear: ['Jeans'],
    missing: ['jacket', 'gloves', 'boots'],
  });
});

describe('a category that cannot be swapped', () => {
  const winter = buildItem('Winter', 'jacket', [-10, 8]);
  const mesh = buildItem('Mesh', 'jacket', [18, 40]);

  test('takes the item that fits the most samples', () => {
    expect(getOutfitFor([4, 20, 22], [winter, mesh])).toMatchObject({ wear: ['Mesh'], pack: [] });
  });

  test('breaks a tie by the coldest sample', () => {
    expect(getOutfitFor([20, 4], [mesh, winter]).wear).toEqual(['Winter']);
  });

  test('reports the worst shortfall at each end of the range', () => {
    expect(getOutfitFor([12, 25, 43], [mesh]).shortfalls).toEqual([
      'A: 6 tooCold for Mesh',
      'C: 3 tooWarm for Mesh',
    ]);
  });

  test('takes the nearest item when nothing fits', () => {
    expect(getOutfitFor([14, 16], [winter, mesh])).toMatchObject({
      wear: ['Mesh'],
      shortfalls: ['A: 4 tooCold for Mesh'],
    });
  });

  test('packs a liner that is first needed on the road', () => {
    const jacket = buildItem('Textile', 'jacket', [10, 22], { hasLiner: true, linerExtendC: 8 });

    expect(getOutfitFor([15, 4], [jacket])).toMatchObject({
      wear: ['Textile'],
      pack: ['Textile liner'],
      changes: ['B: addLiner Textile'],
    });
  });
});

describe('gloves', () => {
  const winter = buildItem('Winter', 'gloves', [-8, 8]);
  const midSeason = buildItem('Mid-season', 'gloves', [3, 18]);
  const summer = buildItem('Summer', 'gloves', [14, 42]);

  test('one pair that fits the whole ride is preferred', () => {
    expect(getOutfitFor([4, 17], [winter, midSeason, summer])).toMatchObject({
      wear: ['Mid-season'],
      pack: [],
    });
  });

  test('at most one more pair is packed', () => {
    expect(getOutfitFor([10, -5, 30], [winter, midSeason, summer])).toMatchObject({
      wear: ['Mid-season'],
      pack: ['Winter'],
      shortfalls: ['C: 12 tooWarm for Mid-season'],
    });
  });

  test('the nearest pair is worn when none fits the start', () => {
    expect(getOutfitFor([10], [winter, summer]).wear).toEqual(['Winter']);
  });
});

describe('an optional layer', () => {
  const fleece = buildItem('Fleece', 'midlayer', [0, 10]);

  test('is neither worn nor reported on a warm day', () => {
    const baseLayer = buildItem('Merino', 'base', [-10, 12]);

    expect(getOutfitFor([22, 25], [fleece, baseLayer])).toMatchObject({
      wear: [],
      pack: [],
      shortfalls: [],
    });
  });

  test('is packed for a cold stretch and taken off after it', () => {
    expect(getOutfitFor([18, 5, 20], [fleece])).toMatchObject({
      wear: [],
      pack: ['Fleece'],
      changes: ['B: putOn Fleece', 'C: takeOff Fleece'],
    });
  });

  test('for hot weather is not worn on a cold day', () => {
    expect(getOutfitFor([2], [buildItem('Cooling shirt', 'base', [20, 45])]).wear).toEqual([]);
  });

  test('is worn and reported when the ride is colder than its range', () => {
    expect(getOutfitFor([-4], [fleece])).toMatchObject({
      wear: ['Fleece'],
      shortfalls: ['A: 4 tooCold for Fleece'],
    });
  });
});
