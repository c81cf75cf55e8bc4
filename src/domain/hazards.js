import { getWeatherCondition } from './weatherCondition';

const ICE_MAX_TEMP_C = 3;
const HEAT_MIN_TEMP_C = 34;
const STRONG_GUST_KMH = 55;
const SEVERE_GUST_KMH = 75;
const POOR_VISIBILITY_M = 1000;

const HAZARD_PREDICATES = {
  thunderstorm: ({ weatherCode }) => getWeatherCondition(weatherCode) === 'thunderstorm',
  freezingRain: ({ weatherCode }) => getWeatherCondition(weatherCode) === 'freezingRain',
  snow: ({ weatherCode }) => getWeatherCondition(weatherCode) === 'snow',
  severeGusts: ({ gustKmh }) => gustKmh >= SEVERE_GUST_KMH,
  ice: ({ tempC }) => tempC <= ICE_MAX_TEMP_C,
  gusts: ({ gustKmh }) => gustKmh >= STRONG_GUST_KMH && gustKmh < SEVERE_GUST_KMH,
  poorVisibility: ({ visibilityM }) => visibilityM !== null && visibilityM < POOR_VISIBILITY_M,
  heat: ({ tempC }) => tempC >= HEAT_MIN_TEMP_C,
  darkness: ({ isDay }) => isDay === false,
};

/** Most serious first. */
export const HAZARD_TYPES = Object.keys(HAZARD_PREDICATES);
export const SEVERE_HAZARD_TYPES = ['thunderstorm', 'freezingRain', 'snow', 'severeGusts'];

/** Returns the hazard types in `snapshot`, most serious first. */
export function detectHazards(snapshot) {
  return HAZARD_TYPES.filter(type => HAZARD_PREDICATES[type](snapshot));
}
