// WMO weather interpretation codes, as Open-Meteo reports them.
const CODES_BY_CONDITION = {
  clear: [0],
  partlyCloudy: [1, 2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  lightRain: [61],
  rain: [63],
  heavyRain: [65],
  showers: [80, 81, 82],
  freezingRain: [56, 57, 66, 67],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 97, 98, 99],
};

const CONDITIONS_BY_CODE = new Map(
  Object.entries(CODES_BY_CONDITION).flatMap(([condition, codes]) =>
    codes.map(code => [code, condition]),
  ),
);

/** Returns a key of `CODES_BY_CONDITION`, or null for a missing or unknown `weatherCode`. */
export function getWeatherCondition(weatherCode) {
  return CONDITIONS_BY_CODE.get(weatherCode) ?? null;
}
