import {
  GEAR_CATEGORIES,
  WATER_PROTECTION_LEVELS,
  WIND_PROTECTION_LEVELS,
} from '../../src/domain/gear';
import { createTourData } from './tourData';

/** The Park–Miller generator. The result returns an integer from 0 to `limit - 1`. */
function createRandomGenerator(seed) {
  let state = seed;
  return limit => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

/** The tour with `itemCount` generated gear items and as many checklist items. */
export function createGeneratedData(itemCount, seed = 1) {
  const getRandomInteger = createRandomGenerator(seed);
  const tourData = createTourData();

  const gear = Array.from({ length: itemCount }, (_, index) => {
    const category = GEAR_CATEGORIES[index % GEAR_CATEGORIES.length];
    const template = tourData.gear.find(item => item.category === category);
    const minC = getRandomInteger(36) - 18;
    return {
      ...template,
      id: `gear-${index}`,
      name: `${template.name} ${index + 1}`,
      minC,
      maxC: minC + 10 + getRandomInteger(15),
      wind: WIND_PROTECTION_LEVELS[getRandomInteger(WIND_PROTECTION_LEVELS.length)],
      water: WATER_PROTECTION_LEVELS[getRandomInteger(WATER_PROTECTION_LEVELS.length)],
    };
  });
  const checklist = gear.map((item, order) => ({
    id: `check-${order}`,
    text: `Inspect ${item.name}`,
    order,
    checked: false,
  }));
  return { ...tourData, gear, checklist };
}
