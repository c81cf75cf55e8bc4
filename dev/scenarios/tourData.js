import { addDays } from 'date-fns/addDays';

import { DEFAULT_SETTINGS } from '../../src/domain/settings';

const CREATED_AT = '2027-01-01T12:00:00.000Z';

const LOCATION_ROWS = [
  ['Innsbruck', 47.2692, 11.4041],
  ['Brenner Pass', 47.0037, 11.5064],
  ['Bolzano', 46.4983, 11.3548],
];

// Name, category, minC, maxC, wind, water, linerExtendC, notes.
const GEAR_ROWS = [
  ['Touring jacket', 'jacket', 4, 22, 'full', 'resistant', 12, 'Open the chest vents above 14 °C.'],
  ['Leather jacket', 'jacket', 10, 24, 'full', 'none'],
  ['Summer mesh', 'jacket', 18, 38, 'none', 'none'],
  ['Textile pants', 'pants', -8, 20, 'full', 'resistant'],
  ['Riding jeans', 'pants', 10, 34, 'partial', 'none'],
  ['Winter gloves', 'gloves', -10, 14, 'full', 'waterproof'],
  ['Short leather', 'gloves', 11, 32, 'partial', 'none'],
  ['Merino top', 'base', -12, 20, 'none', 'none'],
  ['Cooling shirt', 'base', 18, 42, 'none', 'none'],
  ['Down vest', 'midlayer', -20, -9, 'partial', 'none'],
  ['Touring boots', 'boots', -10, 24, 'full', 'waterproof'],
  ['Riding sneakers', 'boots', 12, 38, 'partial', 'none'],
  ['Fleece tube', 'neck', -12, 18, 'partial', 'none'],
  ['Rain suit', 'rainsuit', -15, 30, 'full', 'waterproof'],
];

const CHECKLIST_TEXTS = [
  'Tire pressure',
  'Chain tension',
  'Lights and indicators',
  'Earplugs',
  'License and insurance',
];

function toGearItem(
  [name, category, minC, maxC, wind, water, linerExtendC = 0, notes = ''],
  index,
) {
  return {
    id: `gear-${index}`,
    name,
    category,
    minC,
    maxC,
    wind,
    water,
    hasLiner: linerExtendC > 0,
    linerName: linerExtendC > 0 ? 'Thermal liner' : '',
    linerExtendC,
    photoFileName: null,
    notes,
    updatedAt: CREATED_AT,
  };
}

/** A ride over the Brenner Pass tomorrow morning, during the `alpine` profile's showers. */
export function createTourData() {
  const arrivalDate = addDays(Date.now(), 1);
  arrivalDate.setUTCHours(9, 10, 0, 0);

  return {
    locations: LOCATION_ROWS.map(([name, latitude, longitude], order) => ({
      id: `location-${order}`,
      name,
      latitude,
      longitude,
      order,
      createdAt: CREATED_AT,
    })),
    gear: GEAR_ROWS.map(toGearItem),
    checklist: CHECKLIST_TEXTS.map((text, order) => ({
      id: `check-${order}`,
      text,
      order,
      checked: order < 3,
    })),
    settings: {
      ...DEFAULT_SETTINGS,
      mode: 'highway',
      arrivalTime: arrivalDate.toISOString(),
      rideDurationMinutes: 130,
    },
  };
}
