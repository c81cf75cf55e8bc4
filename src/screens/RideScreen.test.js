import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, pressControl } from '../../test/renderApp';
import { failRequest, getCard, renderRide, stallRequest } from '../../test/rideScreenDriver';

const RETRY_LABEL = 'Weather unavailable, tap to retry';

test('the disclaimer shows without any location', async () => {
  await renderRide({ forecasts: {} });

  expect(screen.getByText(/^For reference only/)).toBeOnTheScreen();
});

test('the header shows the fetch time', async () => {
  await renderRide();

  expect(screen.getByText('Updated 06:00')).toBeOnTheScreen();
});

test('the provider link opens the site of Open-Meteo', async () => {
  await renderRide();

  await pressControl('link', 'Open-Meteo.com');

  expect(Linking.openURL).toHaveBeenCalledWith('https://open-meteo.com/');
});

test('without gear a prompt links to the Gear tab', async () => {
  await renderRide();

  await pressButton('Add your gear');

  expect(screen.getByRole('tab', { name: 'Gear' })).toBeSelected();
});

test('a slow location shows a skeleton and delays no other card', async () => {
  await renderRide({ forecasts: { Innsbruck: stallRequest, Bolzano: {} } });

  expect(getCard('Innsbruck').getByRole('progressbar')).toBeOnTheScreen();
  expect(getCard('Bolzano').getByText('15.0 °C')).toBeOnTheScreen();
});

test('a failed location offers a retry and affects no other card', async () => {
  await renderRide({ forecasts: { Innsbruck: failRequest, Bolzano: {} } });

  expect(getCard('Innsbruck').getByText(RETRY_LABEL)).toBeOnTheScreen();
  expect(getCard('Bolzano').getByText('15.0 °C')).toBeOnTheScreen();
});

test('a retry loads the failed location', async () => {
  const getForecast = jest.fn().mockImplementationOnce(failRequest);
  await renderRide({ forecasts: { Innsbruck: getForecast } });

  await pressButton(RETRY_LABEL);

  expect(getCard().getByText('15.0 °C')).toBeOnTheScreen();
});

test('a time beyond the forecast is reported on the card', async () => {
  await renderRide({ forecasts: { Innsbruck: { current: null, hourCount: 2 } } });

  expect(getCard().getByText('No forecast is available for that time')).toBeOnTheScreen();
});
