import { buildGearItem } from '../../test/builders';
import { describeOutfit } from '../../test/describeOutfit';

const WET = { conditions: { precipProbPct: 80 } };
const jacket = buildGearItem({ name: 'Laminate', water: 'waterproof' });
const jeans = buildGearItem({ name: 'Jeans', category: 'pants' });
const rainPants = buildGearItem({ name: 'Rain pants', category: 'pants', water: 'waterproof' });
const rainSuit = buildGearItem({ name: 'Rain suit', category: 'rainsuit', water: 'waterproof' });

function getOutfitInRain(...gearItems) {
  return describeOutfit({ forecasts: { Start: WET }, gearItems });
}

test('the rain suit is packed for a wet pass between a dry start and destination', () => {
  const outfit = describeOutfit({
    forecasts: { Start: {}, Pass: WET, End: {} },
    gearItems: [jeans, rainSuit],
  });

  expect(outfit).toMatchObject({ wear: ['Jeans'], pack: ['Rain suit'], unprotected: [] });
});

test('the rain suit is not part of a dry ride', () => {
  const outfit = describeOutfit({ forecasts: { Start: {} }, gearItems: [jeans, rainSuit] });

  expect(outfit).toMatchObject({ wear: ['Jeans'], pack: [], unprotected: [] });
});

test('a waterproof jacket with jeans needs the rain suit', () => {
  expect(getOutfitInRain(jacket, jeans, rainSuit).wear).toEqual(['Laminate', 'Jeans', 'Rain suit']);
});

test('a waterproof jacket with waterproof pants needs no rain suit', () => {
  expect(getOutfitInRain(jacket, rainPants, rainSuit).wear).toEqual(['Laminate', 'Rain pants']);
});

test('without a rain suit the jeans are unprotected', () => {
  expect(getOutfitInRain(jacket, jeans).unprotected).toEqual(['Jeans']);
});

test('pants that are not saved count as unprotected', () => {
  expect(getOutfitInRain(jacket).unprotected).toEqual(['pants']);
});

test('a rain suit does not protect the gloves', () => {
  const gloves = buildGearItem({ name: 'Leather gloves', category: 'gloves' });

  expect(getOutfitInRain(gloves, rainSuit).unprotected).toEqual(['Leather gloves']);
});

test('a rain suit that is out of range is worn and reported', () => {
  expect(getOutfitInRain({ ...rainSuit, maxC: 12 })).toMatchObject({
    wear: ['Rain suit'],
    shortfalls: ['Start: 3 tooWarm for Rain suit'],
  });
});
