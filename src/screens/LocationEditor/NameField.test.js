import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, fillField, pressButton, renderApp } from '../../../test/renderApp';

const DEBOUNCE_MS = 500;
const PLACES_BY_LATITUDE = {
  47: { name: 'Innsbruck', delayMs: 3000 },
  46: { name: 'Bolzano', delayMs: 100 },
  0: { name: null, delayMs: 100 },
};

async function openEditor() {
  const getPlaceName = jest.fn(({ latitude }) => {
    const { name, delayMs } = PLACES_BY_LATITUDE[latitude];
    return new Promise(resolve => setTimeout(resolve, delayMs, name));
  });
  const services = await renderApp({ placeNamer: { getPlaceName } });
  await pressButton('Add location');
  return services;
}

/** By default, waits until every lookup has ended. */
async function dropPin(latitude, waitMs = 5000) {
  fireEvent(screen.getByTestId('map-picker'), 'pick', { latitude, longitude: 11 });
  await advanceTime(waitMs);
}

test('the place name fills an empty name', async () => {
  await openEditor();

  await dropPin(47);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Innsbruck');
});

test('a filled name follows the pin', async () => {
  await openEditor();
  await dropPin(47);

  await dropPin(46);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bolzano');
});

test('a filled name cannot be saved with another coordinate', async () => {
  await openEditor();
  await dropPin(47);

  await dropPin(46, 0);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a late place name does not overwrite a typed name', async () => {
  await openEditor();
  await dropPin(47, DEBOUNCE_MS);

  await fillField('Name', 'Home');
  await advanceTime(5000);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
});

test('a filled name that the rider edited stays when the pin moves', async () => {
  await openEditor();
  await dropPin(47);
  await fillField('Name', 'Innsbruck hotel');

  await dropPin(46);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Innsbruck hotel');
});

test('one press replaces a typed name with the place name', async () => {
  await openEditor();
  await fillField('Name', 'Home');
  await dropPin(46);

  await pressButton('Use “Bolzano”');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bolzano');
});

test('the response to a superseded lookup is ignored', async () => {
  await openEditor();
  await dropPin(47, DEBOUNCE_MS);

  await dropPin(46);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bolzano');
});

test('only the last of several rapid changes is looked up', async () => {
  const { placeNamer } = await openEditor();

  await dropPin(47, DEBOUNCE_MS - 1);
  await dropPin(46);

  expect(placeNamer.getPlaceName.mock.calls).toEqual([[{ latitude: 46, longitude: 11 }]]);
});

test('a failed lookup asks the rider for a name', async () => {
  await openEditor();

  await dropPin(0);

  expect(screen.getByText('No place name was found here. Enter your own.')).toBeOnTheScreen();
});
