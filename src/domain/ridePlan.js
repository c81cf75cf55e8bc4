import { planOutfit } from './outfit';
import { readRide, toSamples } from './rideSamples';
import { summarizeWeather } from './rideWeather';

const PROBLEM_STATUSES = ['error', 'outOfRange', 'loading', 'stale'];

/** Returns `{ status, locations }` for each status other than `ok` among `readings`. */
function listDataProblems(readings) {
  return PROBLEM_STATUSES.flatMap(status => {
    const affectedReadings = readings.filter(reading => reading.status === status);
    const locations = [...new Set(affectedReadings.map(reading => reading.location))];
    return locations.length > 0 ? [{ status, locations }] : [];
  });
}

/**
 * Plans the whole ride over `stops`, each `{ location, forecast, status }`.
 * `weather` and `outfit` cover the readings that have data, and are null if none does.
 * `outfit` is also null if `gearItems` is empty.
 */
export function planRide({ stops, gearItems, settings, now }) {
  const readings = readRide({ stops, settings, now });
  const samples = toSamples(readings, settings);
  const hasSamples = samples.length > 0;

  return {
    readings,
    isComplete: samples.length === readings.length,
    dataProblems: listDataProblems(readings),
    weather: hasSamples ? summarizeWeather(samples) : null,
    outfit: hasSamples && gearItems.length > 0 ? planOutfit(samples, gearItems) : null,
  };
}
