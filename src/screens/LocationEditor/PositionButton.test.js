import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, fillField, pressButton, renderApp } from '../../../test/renderApp';

const MUNICH_POSITION = { status: 'ok', latitude: 48.137154, longitude: 11.576124 };

/** Presses "Use my location", which gives `result` after `delayMs`. */
async function requestPosition(result, delayMs = 0) {
  const getCurrentPosition = () => new Promise(resolve => setTimeout(resolve, delayMs, result));
  const services = await renderApp({ positionProvider: { getCurrentPosition } });
  await pressButton('Add location');
  await pressButton('Use my location');
  return services;
}

test('acceptance 11: a denied permission is explained, and manual entry still works', async () => {
  const { storage } = await requestPosition({ status: 'denied' });

  expect(screen.getByText(/^Gearcast is not allowed to use your location/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();

  await fillField('Name', 'Home');
  await fillField('Latitude', '47');
  await fillField('Longitude', '11');
  await pressButton('Save');

  expect(storage.readStoredValue('locations')).toMatchObject([{ latitude: 47, longitude: 11 }]);
});

test('the settings link opens the system settings', async () => {
  const { systemSettings } = await requestPosition({ status: 'denied' });

  await pressButton('Open settings');

  expect(systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['servicesOff', /^Location is turned off on this phone/],
  ['timeout', /^Finding your location took too long/],
  ['unavailable', /^Your phone could not find your location/],
])('the status %s is explained', async (status, expectedMessage) => {
  await requestPosition({ status });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the position fills both fields', async () => {
  await requestPosition(MUNICH_POSITION);

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('48.1372');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('11.5761');
});

test('the button is busy during the request', async () => {
  await requestPosition(MUNICH_POSITION, 5000);

  expect(screen.getByRole('button', { name: 'Finding your location…' })).toBeBusy();
});

test('a late position does not overwrite a typed coordinate', async () => {
  await requestPosition(MUNICH_POSITION, 5000);

  await fillField('Latitude', '47');
  await advanceTime(5000);

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('47');
});

test('a late position does not move a dropped pin', async () => {
  await requestPosition(MUNICH_POSITION, 5000);

  fireEvent(screen.getByTestId('map-picker'), 'pick', { latitude: 47, longitude: 11 });
  await advanceTime(5000);

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('47');
});
