import { buildForecast, buildLocalInstant } from '../builders';

/**
 * A weather client for locations in the device's zone. `getForecastOptions(coordinates)` returns
 * options for `buildForecast`. A promise delays the response, and a rejection fails it.
 */
export function createFakeWeatherClient(getForecastOptions = () => ({})) {
  return {
    fetchForecast: jest.fn(async coordinates =>
      buildForecast({
        ...coordinates,
        startTime: buildLocalInstant('00:00'),
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        fetchedAt: new Date().toISOString(),
        ...(await getForecastOptions(coordinates)),
      }),
    ),
  };
}
