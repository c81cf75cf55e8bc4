// A model maps `{ latitude, longitude, localHour, epochDay }` to
// `{ meanTempC, wetness, windKmh }`, where `wetness` runs from 0 (clear) to 1 (downpour).

function calculateBellCurve(value, center, width) {
  return Math.exp(-(((value - center) / width) ** 2));
}

/** Latitude and season set the temperature, and a front passes every few days. */
function modelClimate({ latitude, longitude, epochDay }) {
  const summerFactor = -Math.cos((2 * Math.PI * (epochDay - 20)) / 365.25);
  const frontPhase = epochDay * 2.1 + longitude * 0.4 + latitude * 0.7;
  const wetness = Math.max(0, 0.2 + 0.45 * Math.sin(frontPhase) + 0.2 * Math.sin(frontPhase * 5));
  return {
    meanTempC: 28 - 0.007 * latitude ** 2 + 0.17 * latitude * summerFactor,
    wetness,
    windKmh: 8 + 16 * wetness,
  };
}

/** A cold, windy pass at 47° N with morning showers, between two milder valleys. */
function modelAlpinePass({ latitude, localHour }) {
  const altitudeFactor = calculateBellCurve(latitude, 47, 0.18);
  const showerFactor = calculateBellCurve(localHour, 9.3, 2.2);
  return {
    meanTempC: 14.4 + 3.5 * Math.tanh((47 - latitude) * 2) - 8.8 * altitudeFactor,
    wetness: 0.05 + showerFactor * (0.15 + 0.55 * altitudeFactor),
    windKmh: 8 + altitudeFactor * (8 + 14 * showerFactor),
  };
}

/** The values of the preview's `weather` query parameter, besides `live`. */
export const WEATHER_PROFILES = {
  seasonal: { model: modelClimate },
  alpine: { model: modelAlpinePass },
  storm: { model: () => ({ meanTempC: 12, wetness: 1, windKmh: 42 }) },
  snow: { model: () => ({ meanTempC: -6, wetness: 0.85, windKmh: 18 }) },
  heat: { model: () => ({ meanTempC: 36, wetness: 0, windKmh: 6 }) },
  truncated: { model: modelAlpinePass, dayCount: 1 },
  mobile: { model: modelAlpinePass, delayMs: 200 },
  slow: { model: modelAlpinePass, delayMs: 5000 },
  failing: { errorStatus: 503 },
};
