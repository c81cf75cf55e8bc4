import { getCountry, getLocales, getTemperatureUnit, uses24HourClock } from 'react-native-localize';

// The system's metric setting does not decide this: the UK is metric but posts speeds in mph.
const MPH_REGIONS = ['GB', 'US'];

function getRegion() {
  const countryCode = getCountry();
  // react-native-localize renames region 419 (Latin America) to UN, for which Intl has no formats.
  return countryCode === 'UN' ? '419' : countryCode;
}

export const localeProvider = {
  getLocale() {
    const locales = getLocales();
    const [{ languageCode, scriptCode }] = locales;
    const region = getRegion();

    return {
      languageTags: locales.map(locale => locale.languageTag),
      formatLocale: [languageCode, scriptCode, region].filter(Boolean).join('-'),
      uses24HourClock: uses24HourClock(),
      tempUnit: getTemperatureUnit() === 'fahrenheit' ? 'F' : 'C',
      windUnit: MPH_REGIONS.includes(region) ? 'mph' : 'kmh',
    };
  },
};
