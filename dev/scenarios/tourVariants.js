import { addHours } from 'date-fns/addHours';

import { createWeatherClient } from '../../src/services/weatherClient';
import { createTourData } from './tourData';

const LONG_NAME_SUFFIX = ' Großglockner-Hochalpenstraße Sonderedition 2027 (generalüberholt)';

export function createTourWithGear(includesItem) {
  const tourData = createTourData();
  return { ...tourData, gear: tourData.gear.filter(includesItem) };
}

export function createRoundTripData() {
  const tourData = createTourData();
  const returnTime = addHours(tourData.settings.arrivalTime, 6).toISOString();
  return { ...tourData, settings: { ...tourData.settings, returnTime } };
}

/** The tour with forecasts that were fetched, and an arrival that passed, two hours ago. */
export async function createOutdatedData() {
  const tourData = createTourData();
  const pastTime = addHours(Date.now(), -2).toISOString();
  const weatherClient = createWeatherClient({ baseUrl: '/simulated/alpine' });
  const forecasts = {};
  for (const location of tourData.locations) {
    const forecast = await weatherClient.fetchForecast(location);
    forecasts[location.id] = { ...forecast, locationId: location.id, fetchedAt: pastTime };
  }
  return { ...tourData, forecasts, settings: { ...tourData.settings, arrivalTime: pastTime } };
}

/** The tour with every name 60 characters long. */
export function createLongNameData() {
  const { locations, gear, checklist, settings } = createTourData();
  const extendName = name => (name + LONG_NAME_SUFFIX).slice(0, 60);

  return {
    locations: locations.map(location => ({ ...location, name: extendName(location.name) })),
    gear: gear.map(item => ({ ...item, name: extendName(item.name) })),
    checklist: checklist.map(item => ({ ...item, text: extendName(item.text) })),
    settings,
  };
}
