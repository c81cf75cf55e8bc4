import { setTimeout } from 'node:timers/promises';

import { simulateResponse } from './simulateResponse.mjs';
import { WEATHER_PROFILES } from './weatherProfiles.mjs';

/** Serves `/simulated/<profile>/v1/forecast` in Open-Meteo's format. */
async function handleForecastRequest(request, response, next) {
  const { pathname, searchParams } = new URL(request.url, 'http://localhost');
  const profileName = pathname.split('/')[1];
  if (!Object.hasOwn(WEATHER_PROFILES, profileName)) {
    next();
    return;
  }
  const { delayMs = 0, errorStatus, ...profile } = WEATHER_PROFILES[profileName];
  const body = errorStatus
    ? { error: true, reason: 'Simulated failure' }
    : simulateResponse({
        latitude: Number(searchParams.get('latitude')),
        longitude: Number(searchParams.get('longitude')),
        dayCount: Number(searchParams.get('forecast_days')),
        ...profile,
      });

  await setTimeout(delayMs);
  response.writeHead(errorStatus ?? 200, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

function addMiddleware(server) {
  server.middlewares.use('/simulated', handleForecastRequest);
}

export const simulatedWeatherPlugin = {
  name: 'simulated-weather',
  configureServer: addMiddleware,
  configurePreviewServer: addMiddleware,
};
