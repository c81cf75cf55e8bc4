import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../src/App';
import { buildLocalInstant } from './builders';
import { createFakeServices } from './fakes/createFakeServices';
import { createFakeStorage } from './fakes/createFakeStorage';

/** Runs the timers and promises that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Launches the whole app at `now` with fake timers and returns its services.
 * `storedData` maps storage keys to values. Any other option replaces the service of that name.
 */
export async function renderApp({
  now = buildLocalInstant('06:00'),
  storedData,
  ...serviceOverrides
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const services = createFakeServices({
    storage: createFakeStorage(storedData),
    ...serviceOverrides,
  });
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Closes the app and launches it again. Pass the previous services to keep their data. */
export function relaunchApp(options) {
  screen.unmount();
  return renderApp(options);
}

export async function pressElement(element) {
  await userEvent.press(element);
  await advanceTime();
}

export function pressControl(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

/** Replaces the text of the field named `label`, then leaves the field. */
export async function fillField(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function foregroundApp() {
  await act(async () => {
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener('active'));
  });
}
