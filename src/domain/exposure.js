import { roundTo } from './numbers';

const WIND_CHILL_MAX_TEMP_C = 10;
const HIGHWAY_COOLING_C = 3;
export const RAINY_PRECIP_MM = 0.2;
const WINDY_GUST_KMH = 40;

/** Environment Canada's wind chill index, which is defined for `tempC` up to 10 °C. */
export function calculateWindChillC(tempC, windKmh) {
  const windFactor = windKmh ** 0.16;
  return 13.12 + 0.6215 * tempC - 11.37 * windFactor + 0.3965 * tempC * windFactor;
}

function calculateEffectiveC({ tempC, feelsLikeC, windKmh }, { mode, highwaySpeedKmh }) {
  if (mode === 'city') {
    return feelsLikeC;
  }
  return tempC <= WIND_CHILL_MAX_TEMP_C
    ? calculateWindChillC(tempC, highwaySpeedKmh + windKmh)
    : feelsLikeC - HIGHWAY_COOLING_C;
}

function isRainy({ precipMm, precipProbPct }, { rainThresholdPct }) {
  const isProbable = precipProbPct !== null && precipProbPct >= rainThresholdPct;
  return isProbable || precipMm >= RAINY_PRECIP_MM;
}

/** Reduces weather `conditions` to the three values that gear is matched against. */
export function getExposure(conditions, settings) {
  return {
    effectiveC: roundTo(calculateEffectiveC(conditions, settings), 1),
    rainy: isRainy(conditions, settings),
    windy: settings.mode === 'highway' || conditions.gustKmh >= WINDY_GUST_KMH,
  };
}
