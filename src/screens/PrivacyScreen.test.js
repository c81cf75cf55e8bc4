import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, pressControl, renderApp } from '../../test/renderApp';

async function openPrivacyScreen() {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Privacy and data credits');
}

test.each([
  ['the weather provider', /Open-Meteo receives the coordinates.*IP address.*90 days/],
  ['the map provider', /Google receives the map area.*identifiers and analytics/],
  ['the geocoder', /coordinates.*Apple on an iPhone, usually Google on Android/],
])('the text says what %s receives', async (_, expectedText) => {
  await openPrivacyScreen();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Open-Meteo.com', 'https://open-meteo.com/'],
  ['CC BY 4.0 license', 'https://creativecommons.org/licenses/by/4.0/'],
])('the link "%s" opens %s', async (name, expectedUrl) => {
  await openPrivacyScreen();

  await pressControl('link', name);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('a link that cannot be opened shows its URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity handles the URL'));
  await openPrivacyScreen();

  await pressControl('link', 'Open-Meteo.com');

  expect(
    screen.getByText('No browser could open this link. The address is https://open-meteo.com/'),
  ).toBeOnTheScreen();
});
