import { fireEvent, screen } from '@testing-library/react-native';

import { buildLocation } from '../../../test/builders';
import { advanceTime, fillField, pressButton, renderApp } from '../../../test/renderApp';

async function openSavedLocation() {
  const locations = [buildLocation({ name: 'Innsbruck', latitude: 47.26921234 })];
  const services = await renderApp({ storedData: { locations } });
  await pressButton('Edit Innsbruck');
  return services;
}

async function movePinToMunich() {
  fireEvent(screen.getByTestId('map-picker'), 'pick', { latitude: 48.1, longitude: 11.6 });
  await advanceTime(1000);
}

test('renaming keeps the id and every decimal of the coordinate', async () => {
  const { storage } = await openSavedLocation();

  await fillField('Name', 'Home');
  await pressButton('Save');

  expect(storage.readStoredValue('locations')).toMatchObject([
    { id: 'Innsbruck', name: 'Home', latitude: 47.26921234, longitude: 11 },
  ]);
});

test('opening a saved location sends nothing to the geocoder', async () => {
  const { placeNamer } = await openSavedLocation();

  await advanceTime(1000);

  expect(placeNamer.getPlaceName).not.toHaveBeenCalled();
});

test('moving the pin keeps the saved name', async () => {
  const { storage } = await openSavedLocation();

  await movePinToMunich();
  await pressButton('Save');

  expect(storage.readStoredValue('locations')).toMatchObject([
    { name: 'Innsbruck', latitude: 48.1, longitude: 11.6 },
  ]);
});

test('moving the pin offers the new place name', async () => {
  await openSavedLocation();
  await movePinToMunich();

  await pressButton('Use “Munich”');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Munich');
});
