import { screen } from '@testing-library/react-native';

import { buildLocalInstant } from '../../../test/builders';
import { advanceTime, pressButton, pressControl } from '../../../test/renderApp';
import {
  enterArrivalTime,
  getCard,
  getSummary,
  pickTime,
  renderRide,
} from '../../../test/rideScreenDriver';
import { MINUTE_MS } from '../../domain/time';

const EVENING_FORECASTS = {
  Innsbruck: { conditionsByHour: { 18: { tempC: 12, feelsLikeC: 10, precipMm: 0, windKmh: 10 } } },
};

async function setArrivalTime(time) {
  await enterArrivalTime(time);
  await pressButton('Done');
}

test('acceptance 4: an arrival at 18:10 shows the 18:00 forecast', async () => {
  await renderRide({ forecasts: EVENING_FORECASTS });

  await setArrivalTime('18:10');

  expect(getCard().getByText('12 °C')).toBeOnTheScreen();
  expect(getCard().getByText('Feels like 10 °C')).toBeOnTheScreen();
  expect(getCard().getByText('10.0 °C')).toBeOnTheScreen();
});

test('acceptance 5: Highway recomputes the riding temperature without a request', async () => {
  const { weatherClient } = await renderRide({
    forecasts: EVENING_FORECASTS,
    settings: { arrivalTime: buildLocalInstant('18:10') },
  });

  await pressControl('radio', 'Highway');

  expect(getCard().getByText('7.0 °C')).toBeOnTheScreen();
  expect(weatherClient.fetchForecast).toHaveBeenCalledTimes(1);
});

test('the week strip moves the arrival to another day', async () => {
  await renderRide();
  await enterArrivalTime('18:10');

  await pressControl('radio', /^Monday/);
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Arrive Mon 18:10' })).toBeOnTheScreen();
});

test('changing the time fetches again', async () => {
  const { weatherClient } = await renderRide();

  await setArrivalTime('18:10');

  expect(weatherClient.fetchForecast).toHaveBeenCalledTimes(2);
});

test('closing the sheet discards its changes', async () => {
  await renderRide();
  await enterArrivalTime('18:10');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Now' })).toBeOnTheScreen();
});

test('an arrival in the past gets an inline message and disables Done', async () => {
  await renderRide();

  await enterArrivalTime('05:00');

  expect(screen.getByText('That time has passed. Choose a later arrival.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('a ride back before the arrival gets an inline message', async () => {
  await renderRide();
  await enterArrivalTime('12:00');

  await pickTime('Ride back at', '11:00');

  expect(screen.getByText('The ride back must start after you arrive.')).toBeOnTheScreen();
});

test('a duration gives each card its own time', async () => {
  await renderRide({ forecasts: { Innsbruck: {}, Brenner: {}, Bolzano: {} } });
  await enterArrivalTime('10:10');

  await pressButton('Ride takes');
  await pressControl('radio', '2 h');
  await pressButton('Longer');
  await pressButton('Done');

  expect(getCard('Innsbruck').getByText('Start · 08:00')).toBeOnTheScreen();
  expect(getCard('Brenner').getByText('On the way · 09:05')).toBeOnTheScreen();
  expect(getCard('Bolzano').getByText('Destination · 10:10')).toBeOnTheScreen();
});

test('a ride back can be removed', async () => {
  await renderRide({ settings: { returnTime: buildLocalInstant('17:00') } });

  await pressButton('Now');
  await pressButton('Ride back at');
  await pressButton('Remove ride back');
  await pressButton('Done');

  expect(getSummary().getByText('Whole ride · Now')).toBeOnTheScreen();
});

describe('an arrival that has passed', () => {
  const NOTICE = 'Your arrival time has passed, so the time is back to Now.';

  test('switches to Now with a notice while the app is open', async () => {
    await renderRide({ settings: { arrivalTime: buildLocalInstant('06:02') } });

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Now' })).toBeOnTheScreen();
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('is reported at launch', async () => {
    await renderRide({ settings: { arrivalTime: buildLocalInstant('05:00') } });

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('leaves a ride back that is still ahead in the plan', async () => {
    await renderRide({
      forecasts: EVENING_FORECASTS,
      settings: { arrivalTime: buildLocalInstant('05:00'), returnTime: buildLocalInstant('18:00') },
    });

    expect(screen.getByText('Dress for 10 °C at Innsbruck around 18:00')).toBeOnTheScreen();
  });
});
