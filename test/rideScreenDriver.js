import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildLocalInstant, buildRoute } from './builders';
import { createFakeWeatherClient } from './fakes/createFakeWeatherClient';
import { advanceTime, pressButton, pressControl, renderApp } from './renderApp';

/**
 * Launches the app with one location for each key of `forecasts`. A value is the options of
 * `buildForecast`, or a function that returns them, delays or throws.
 */
export function renderRide({
  forecasts = { Innsbruck: {} },
  gear = [],
  settings = {},
  ...options
} = {}) {
  const locations = buildRoute(...Object.keys(forecasts));
  const weatherClient = createFakeWeatherClient(({ latitude }) => {
    const forecast = forecasts[locations.find(location => location.latitude === latitude).name];
    return typeof forecast === 'function' ? forecast() : forecast;
  });
  return renderApp({ storedData: { locations, gear, settings }, weatherClient, ...options });
}

export function failRequest() {
  throw new Error('Forecast request failed with HTTP status 429');
}

export function stallRequest() {
  return new Promise(() => {});
}

export function getCard(locationName = 'Innsbruck') {
  return within(screen.getByTestId(`location-card-${locationName}`));
}

export function getCardSection(title) {
  return within(getCard().getByLabelText(title));
}

export function getSummary() {
  return within(screen.getByTestId('ride-summary'));
}

/** Expands the time sheet's row named `rowName` and picks the local `time`, such as '18:10'. */
export async function pickTime(rowName, time) {
  await pressButton(rowName);
  fireEvent(screen.getByTestId('time-picker'), 'change', new Date(buildLocalInstant(time)));
}

export async function enterArrivalTime(time) {
  await pressButton('Now');
  await pressControl('radio', 'Arrival time');
  await pickTime('Arrive at', time);
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}

export function setConnectivity({ networkMonitor }, isOnline) {
  return act(async () => networkMonitor.emitConnectivity(isOnline));
}
