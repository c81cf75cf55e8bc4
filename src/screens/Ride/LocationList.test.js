import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../test/renderApp';
import { getCard, renderRide, stallRequest } from '../../../test/rideScreenDriver';

const forecasts = { Innsbruck: {}, Brenner: {}, Bolzano: {} };

test('acceptance 2: "Add location" is disabled with three locations', async () => {
  await renderRide({ forecasts });

  expect(screen.getByRole('button', { name: 'Add location' })).toBeDisabled();
  expect(screen.getByText('3 of 3 locations. Remove one to add another.')).toBeOnTheScreen();
});

test('a confirmed deletion removes the card', async () => {
  await renderRide({ forecasts });

  await pressButton('Delete Brenner');
  await pressButton('Delete');

  expect(screen.queryByText('Brenner')).toBeNull();
});

test('a cancelled deletion keeps the card', async () => {
  await renderRide({ forecasts });

  await pressButton('Delete Brenner');
  await pressButton('Cancel');

  expect(screen.getByText('Brenner')).toBeOnTheScreen();
});

test('deleting a location deletes its cached forecast', async () => {
  const { storage } = await renderRide({ forecasts });

  await pressButton('Delete Brenner');
  await pressButton('Delete');

  expect(Object.keys(storage.readStoredValue('forecasts'))).toEqual(['Innsbruck', 'Bolzano']);
});

describe('reordering', () => {
  async function moveBrennerUp() {
    await pressButton('Reorder Brenner');
    await pressButton('Move Brenner up');
    await pressButton('Done');
  }

  test('changes the roles of the cards', async () => {
    await renderRide({ forecasts });

    await moveBrennerUp();

    expect(getCard('Brenner').getByText('Start · Now')).toBeOnTheScreen();
    expect(getCard('Innsbruck').getByText('On the way · Now')).toBeOnTheScreen();
  });

  test('makes no request', async () => {
    const { weatherClient } = await renderRide({ forecasts });

    await moveBrennerUp();

    expect(weatherClient.fetchForecast).toHaveBeenCalledTimes(3);
  });
});

describe('editing', () => {
  async function editInnsbruck(fieldLabel, text) {
    await pressButton('Edit Innsbruck');
    await fillField(fieldLabel, text);
    await pressButton('Save');
  }

  test('the name makes no request', async () => {
    const { weatherClient } = await renderRide();

    await editInnsbruck('Name', 'Home');

    expect(weatherClient.fetchForecast).toHaveBeenCalledTimes(1);
  });

  test('the coordinates requests a forecast for the new ones', async () => {
    const { weatherClient } = await renderRide();

    await editInnsbruck('Longitude', '12,5');

    expect(weatherClient.fetchForecast.mock.lastCall[0]).toEqual({ latitude: 47, longitude: 12.5 });
  });

  test('the coordinates discards the old forecast', async () => {
    const { weatherClient } = await renderRide();
    weatherClient.fetchForecast.mockImplementation(stallRequest);

    await editInnsbruck('Longitude', '12.5');

    expect(getCard().getByRole('progressbar')).toBeOnTheScreen();
  });
});
