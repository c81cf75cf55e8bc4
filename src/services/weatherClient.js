import { roundTo } from '../domain/numbers';
import { CURRENT_VARIABLES, HOURLY_VARIABLES, parseOpenMeteoResponse } from './openMeteoResponse';

const OPEN_METEO_API_URL = 'https://api.open-meteo.com';
const REQUEST_TIMEOUT_MS = 10_000;
// Data starts at local midnight, so 8 days fall short of now + 7 days after 23:00.
const FORECAST_DAY_COUNT = 9;
// About 11 m, finer than the provider's elevation grid.
const COORDINATE_DECIMAL_COUNT = 4;

function buildForecastUrl(baseUrl, { latitude, longitude }) {
  const query = [
    `latitude=${roundTo(latitude, COORDINATE_DECIMAL_COUNT)}`,
    `longitude=${roundTo(longitude, COORDINATE_DECIMAL_COUNT)}`,
    `hourly=${HOURLY_VARIABLES.join(',')}`,
    `current=${CURRENT_VARIABLES.join(',')}`,
    'wind_speed_unit=kmh',
    'timezone=auto',
    `forecast_days=${FORECAST_DAY_COUNT}`,
  ].join('&');
  return `${baseUrl}/v1/forecast?${query}`;
}

export function createWeatherClient({ baseUrl = OPEN_METEO_API_URL } = {}) {
  /** Rejects on timeout, a non-2xx status, a malformed body, or an abort through `signal`. */
  async function fetchForecast({ latitude, longitude }, { signal } = {}) {
    // Hermes has neither AbortSignal.timeout nor AbortSignal.any.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);

    try {
      const response = await fetch(buildForecastUrl(baseUrl, { latitude, longitude }), {
        credentials: 'omit',
        signal: controller.signal,
      });
      if (!response.ok) {
        throw new Error(`Forecast request failed with HTTP status ${response.status}`);
      }
      const weather = parseOpenMeteoResponse(await response.json());
      return { latitude, longitude, fetchedAt: new Date().toISOString(), ...weather };
    } finally {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return { fetchForecast };
}
