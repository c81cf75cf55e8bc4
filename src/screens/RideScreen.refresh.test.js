import { screen } from '@testing-library/react-native';

import { buildLocalInstant } from '../../test/builders';
import { createFakeNetworkMonitor } from '../../test/fakes/createFakeServices';
import { createFakeWeatherClient } from '../../test/fakes/createFakeWeatherClient';
import { advanceTime, foregroundApp, pressButton, relaunchApp } from '../../test/renderApp';
import { buildConstantWeather } from '../../test/rideBuilders';
import {
  enterArrivalTime,
  failRequest,
  getCard,
  pullToRefresh,
  renderRide,
  setConnectivity,
  stallRequest,
} from '../../test/rideScreenDriver';
import { MINUTE_MS } from '../domain/time';

/** Launches with a first response of 15 °C. `getLaterForecast` answers each later request. */
function renderWithLaterResponse(getLaterForecast) {
  return renderRide({
    forecasts: { Innsbruck: jest.fn(getLaterForecast).mockReturnValueOnce({}) },
  });
}

describe('a refresh', () => {
  test.each([
    ['pull', pullToRefresh],
    ['button', () => pressButton('Refresh weather')],
  ])('by %s shows the new forecast', async (_, startRefresh) => {
    await renderWithLaterResponse(() => buildConstantWeather(9));

    await startRefresh();

    expect(getCard().getByText('9.0 °C')).toBeOnTheScreen();
  });

  test('keeps the old values on screen while it is pending', async () => {
    await renderWithLaterResponse(stallRequest);

    await pressButton('Refresh weather');

    expect(getCard().getByText('15.0 °C')).toBeOnTheScreen();
  });

  test('marks the old values stale with their fetch time when it fails', async () => {
    await renderWithLaterResponse(failRequest);
    await advanceTime(5 * MINUTE_MS);

    await pressButton('Refresh weather');

    expect(getCard().getByText('Stale · 06:00')).toBeOnTheScreen();
  });
});

describe('a superseded request', () => {
  async function supersedeSlowRequest() {
    const getForecast = jest
      .fn(() => buildConstantWeather(9))
      .mockImplementationOnce(() => new Promise(resolve => setTimeout(resolve, 8000)));
    const services = await renderRide({ forecasts: { Innsbruck: getForecast } });
    await enterArrivalTime('18:00');
    await pressButton('Done');
    return services;
  }

  test('is aborted', async () => {
    const { weatherClient } = await supersedeSlowRequest();

    const signals = weatherClient.fetchForecast.mock.calls.map(([, { signal }]) => signal);
    expect(signals.map(signal => signal.aborted)).toEqual([true, false]);
  });

  test('does not overwrite the newer response', async () => {
    await supersedeSlowRequest();

    await advanceTime(8000);

    expect(getCard().getByText('9.0 °C')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('acceptance 8: a pull keeps the old values, marked stale with their time', async () => {
    const services = await renderRide();
    await setConnectivity(services, false);

    await pullToRefresh();

    expect(getCard().getByText('15.0 °C')).toBeOnTheScreen();
    expect(getCard().getByText('Stale · 06:00')).toBeOnTheScreen();
    expect(services.weatherClient.fetchForecast).toHaveBeenCalledTimes(1);
  });

  test('the refresh button is disabled and a notice says why', async () => {
    await setConnectivity(await renderRide(), false);

    expect(screen.getByRole('button', { name: 'Refresh weather' })).toBeDisabled();
    expect(screen.getByText("You're offline. Showing the forecast from 06:00.")).toBeOnTheScreen();
  });

  test('a launch in the afternoon reads that hour from the morning forecast', async () => {
    const { storage } = await renderRide({
      forecasts: {
        Innsbruck: { conditions: { feelsLikeC: 4 }, conditionsByHour: { 17: { feelsLikeC: 18 } } },
      },
    });

    await relaunchApp({
      storage,
      now: buildLocalInstant('17:00'),
      networkMonitor: createFakeNetworkMonitor({ isOnline: false }),
    });

    expect(getCard().getByText('18.0 °C')).toBeOnTheScreen();
    expect(getCard().getByText('Stale · 06:00')).toBeOnTheScreen();
  });

  test('reconnecting loads a missing forecast', async () => {
    const services = await renderRide({
      networkMonitor: createFakeNetworkMonitor({ isOnline: false }),
    });
    expect(getCard().getByText("Weather unavailable while you're offline")).toBeOnTheScreen();

    await setConnectivity(services, true);

    expect(getCard().getByText('15.0 °C')).toBeOnTheScreen();
  });
});

describe('the cache', () => {
  test('shows at launch without waiting for the network', async () => {
    const { storage } = await renderRide();

    await relaunchApp({
      storage,
      now: buildLocalInstant('09:00'),
      weatherClient: createFakeWeatherClient(stallRequest),
    });

    expect(screen.getByText('Dress for 15 °C at Innsbruck right now')).toBeOnTheScreen();
  });

  test('is reported as stale after 60 minutes', async () => {
    await renderRide();

    await advanceTime(61 * MINUTE_MS);

    expect(getCard().getByText('Stale · 06:00')).toBeOnTheScreen();
    expect(screen.getByText('Forecast may be out of date: Innsbruck')).toBeOnTheScreen();
  });

  test.each([
    ['06:30', 'Updated 06:00'],
    ['08:00', 'Updated 08:00'],
  ])('is refreshed in the foreground only if stale: %s gives "%s"', async (time, expectedText) => {
    await renderRide();
    jest.setSystemTime(new Date(buildLocalInstant(time)));

    await foregroundApp();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
