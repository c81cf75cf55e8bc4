import { getCountry, getLocales, getTemperatureUnit, uses24HourClock } from 'react-native-localize';

import { localeProvider } from './localeProvider';

jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));

const AMERICAN_ENGLISH = { languageCode: 'en', languageTag: 'en-US' };
const GERMAN = { languageCode: 'de', languageTag: 'de-DE' };

test('a US device gives Fahrenheit, mph and a 12-hour clock', () => {
  getLocales.mockReturnValueOnce([AMERICAN_ENGLISH, GERMAN]);
  getCountry.mockReturnValueOnce('US');
  getTemperatureUnit.mockReturnValueOnce('fahrenheit');
  uses24HourClock.mockReturnValueOnce(false);

  expect(localeProvider.getLocale()).toEqual({
    languageTags: ['en-US', 'de-DE'],
    formatLocale: 'en-US',
    uses24HourClock: false,
    tempUnit: 'F',
    windUnit: 'mph',
  });
});

test.each([
  ['GB', 'mph'],
  ['DE', 'kmh'],
])('region %s pairs Celsius with %s', (region, windUnit) => {
  getCountry.mockReturnValueOnce(region);
  getTemperatureUnit.mockReturnValueOnce('celsius');

  expect(localeProvider.getLocale()).toMatchObject({ tempUnit: 'C', windUnit });
});

test.each([
  ['en-DE', 'DE', AMERICAN_ENGLISH],
  ['zh-Hans-HK', 'HK', { languageCode: 'zh', scriptCode: 'Hans', languageTag: 'zh-Hans-HK' }],
  ['es-419', 'UN', { languageCode: 'es', languageTag: 'es-UN' }],
])('formatLocale is %s in device region %s', (expectedLocale, region, locale) => {
  getLocales.mockReturnValueOnce([locale]);
  getCountry.mockReturnValueOnce(region);

  expect(localeProvider.getLocale().formatLocale).toBe(expectedLocale);
});
