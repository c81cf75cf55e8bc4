import { buildForecast, buildRoute, buildSettings, NOW } from './builders';

/**
 * The input of the ride functions. `forecasts` maps each location's name, in riding order, to
 * the options of `buildForecast`, or to a status such as 'error' if it has no forecast.
 */
export function buildRideInput({ forecasts, gearItems = [], now = NOW, ...settings }) {
  const stops = buildRoute(...Object.keys(forecasts)).map(location => {
    const options = forecasts[location.name];
    return typeof options === 'string'
      ? { location, forecast: null, status: options }
      : { location, forecast: buildForecast(options), status: 'ok' };
  });
  return { stops, gearItems, now, settings: buildSettings(settings) };
}

/** Options for a forecast in which the riding temperature in the city is always `feelsLikeC`. */
export function buildConstantWeather(feelsLikeC, conditions) {
  return { conditions: { feelsLikeC, ...conditions } };
}

/** Formats a reading or a sample as its location and UTC time, such as 'Innsbruck 08:00'. */
export function formatReading({ location, timeMs }) {
  return `${location.name} ${new Date(timeMs).toISOString().slice(11, 16)}`;
}
