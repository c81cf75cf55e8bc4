import { screen } from '@testing-library/react-native';

import { createFakeLocaleProvider } from '../test/fakes/createFakeServices';
import { openTab, pressButton, pressControl, renderApp } from '../test/renderApp';
import { getCard, renderRide } from '../test/rideScreenDriver';

test.each([
  ['Ride', 'Add a location to see the weather.'],
  ['Gear', 'No gear yet. Add your first item.'],
  ['Checklist', 'Add items to check before you ride.'],
])('acceptance 1: on a fresh install, %s shows its empty state', async (tabName, expectedText) => {
  await renderApp();

  await openTab(tabName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['de-AT', 'Einstellungen'],
  ['es-MX', 'Ajustes'],
  ['fr-CA', 'Réglages'],
  ['it-IT', 'Impostazioni'],
  ['pt-BR', 'Ajustes'],
  ['ja-JP', '設定'],
  ['zh-Hans-CN', '设置'],
])('on a %s device the app starts in that language', async (languageTag, expectedLabel) => {
  await renderApp({ localeProvider: createFakeLocaleProvider({ languageTags: [languageTag] }) });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('a language change applies without a restart', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton('Language');
  await pressControl('radio', 'Deutsch');

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('numbers follow the device, not the chosen language', async () => {
  await renderRide({
    settings: { language: 'en' },
    localeProvider: createFakeLocaleProvider({ formatLocale: 'de-DE' }),
  });

  expect(getCard().getByText('15,0 °C')).toBeOnTheScreen();
});
