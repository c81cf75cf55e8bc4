import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { HOUR_MS } from '../src/domain/time';

/** The current instant in unit tests: Saturday, 06:00 UTC. */
export const NOW = '2027-05-01T06:00:00.000Z';

const FORECAST_HOUR_COUNT = 9 * 24;

const MILD_CONDITIONS = {
  tempC: 16,
  feelsLikeC: 15,
  precipMm: 0,
  precipProbPct: 10,
  windKmh: 10,
  gustKmh: 25,
  weatherCode: 3,
  isDay: true,
  visibilityM: 20_000,
};

/** The ISO instant of `time`, such as '18:10', in UTC on the day of `NOW`. */
export function buildInstant(time) {
  return `2027-05-01T${time}:00.000Z`;
}

/** Like `buildInstant` in the device's zone, in which screens show times. */
export function buildLocalInstant(time, date = '2027-05-01') {
  return new Date(`${date}T${time}`).toISOString();
}

/** The id defaults to the name, which keeps expected values readable. */
export function buildGearItem({ name = 'Touring jacket', ...overrides } = {}) {
  return {
    id: name,
    name,
    category: 'jacket',
    minC: 5,
    maxC: 25,
    wind: 'none',
    water: 'none',
    hasLiner: false,
    linerName: '',
    linerExtendC: 0,
    photoFileName: null,
    notes: '',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildLocation({ name = 'Innsbruck', ...overrides } = {}) {
  return { id: name, name, latitude: 47, longitude: 11, order: 0, createdAt: NOW, ...overrides };
}

/** Locations on one meridian, one degree apart: latitude 47, 46 and 45. */
export function buildRoute(...names) {
  return names.map((name, order) => buildLocation({ name, order, latitude: 47 - order }));
}

export function buildChecklist(...texts) {
  return texts.map((text, order) => ({ id: text, text, order, checked: false }));
}

export function buildSettings(overrides) {
  return { ...DEFAULT_SETTINGS, ...overrides };
}

export function buildSnapshot(overrides) {
  return {
    locationId: 'Innsbruck',
    targetTime: null,
    fetchedAt: NOW,
    status: 'ok',
    ...MILD_CONDITIONS,
    ...overrides,
  };
}

/**
 * A nine-day forecast with `conditions` throughout. `conditionsByHour` overrides single hours,
 * counted from `startTime`: `{ 18: { tempC: 12 } }` is 18:00.
 */
export function buildForecast({
  conditions,
  conditionsByHour = {},
  startTime = buildInstant('00:00'),
  hourCount = FORECAST_HOUR_COUNT,
  ...overrides
} = {}) {
  return {
    latitude: 47,
    longitude: 11,
    timeZone: 'UTC',
    fetchedAt: NOW,
    current: { ...MILD_CONDITIONS, ...conditions, precipProbPct: null },
    hours: Array.from({ length: hourCount }, (_, hour) => ({
      timeMs: Date.parse(startTime) + hour * HOUR_MS,
      ...MILD_CONDITIONS,
      ...conditions,
      ...conditionsByHour[hour],
    })),
    ...overrides,
  };
}
