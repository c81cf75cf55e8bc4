import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildLocation, buildSettings } from '../../test/builders';
import {
  advanceTime,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../test/renderApp';
import { getCard, renderRide } from '../../test/rideScreenDriver';

async function openSettings(storedData) {
  const services = await renderApp({ storedData });
  await pressButton('Settings');
  return services;
}

function getSlider(name) {
  return screen.getByRole('adjustable', { name });
}

async function fireSliderEvent(name, eventName, value) {
  const track = within(getSlider(name)).getByTestId('slider-track', { hidden: true });
  fireEvent(track, eventName, value);
  await advanceTime();
}

async function adjustSlider(name, actionName) {
  fireEvent(getSlider(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

describe('units', () => {
  test.each(['°F', 'mph', 'm/s'])('%s stays selected after a relaunch', async unit => {
    const services = await openSettings();

    await pressControl('radio', unit);
    await relaunchApp(services);
    await pressButton('Settings');

    expect(screen.getByRole('radio', { name: unit })).toBeChecked();
  });

  test.each([
    ['mph', '62 mph'],
    ['m/s', '100 km/h'],
  ])('with wind in %s the highway speed reads %s', async (unit, expectedReadout) => {
    await openSettings();

    await pressControl('radio', unit);

    expect(screen.getByText(expectedReadout)).toBeOnTheScreen();
  });
});

describe('sliders', () => {
  test('the readout follows the thumb', async () => {
    await openSettings();

    await fireSliderEvent('Highway speed', 'valueChange', 130);

    expect(screen.getByText('130 km/h')).toBeOnTheScreen();
  });

  test('a value is not stored before the thumb is released', async () => {
    const { storage } = await openSettings({ settings: buildSettings() });

    await fireSliderEvent('Highway speed', 'valueChange', 130);

    expect(storage.readStoredValue('settings').highwaySpeedKmh).toBe(100);
  });

  test('a highway speed in mph is stored in km/h', async () => {
    const { storage } = await openSettings({ settings: buildSettings({ windUnit: 'mph' }) });

    await fireSliderEvent('Highway speed', 'slidingComplete', 70);

    expect(storage.readStoredValue('settings').highwaySpeedKmh).toBe(112.65);
  });

  test('the rain threshold is stored on release', async () => {
    const { storage } = await openSettings();

    await fireSliderEvent('Dress for rain from', 'slidingComplete', 65);

    expect(storage.readStoredValue('settings').rainThresholdPct).toBe(65);
  });

  test.each([
    ['increment', '45%'],
    ['decrement', '35%'],
  ])('the screen reader action %s changes 40 percent to %s', async (actionName, expectedText) => {
    await openSettings();

    await adjustSlider('Dress for rain from', actionName);

    expect(getSlider('Dress for rain from')).toHaveAccessibilityValue({ text: expectedText });
  });

  test('a screen reader cannot exceed the maximum', async () => {
    const { storage } = await openSettings({ settings: buildSettings({ highwaySpeedKmh: 158 }) });

    await adjustSlider('Highway speed', 'increment');

    expect(storage.readStoredValue('settings').highwaySpeedKmh).toBe(160);
  });
});

describe('language', () => {
  test('languages are listed by their own names after System', async () => {
    await openSettings();

    await pressButton(/^Language/);

    const labels = within(screen.getAllByLabelText('Language').at(-1)).getAllByText(/./);
    expect(labels.map(label => label.props.children)).toEqual([
      'System',
      'English',
      'Deutsch',
      'Español',
      'Français',
      'Italiano',
      'Português (Brasil)',
      '日本語',
      '简体中文',
    ]);
  });

  test('a selected language is stored by its tag', async () => {
    const { storage } = await openSettings();

    await pressButton(/^Language/);
    await pressControl('radio', 'Português (Brasil)');

    expect(storage.readStoredValue('settings').language).toBe('pt-BR');
  });
});

test('the dark appearance applies without a relaunch', async () => {
  await openSettings();

  await pressButton(/^Appearance/);
  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F5F5F5' });
});

test('changing settings makes no weather request', async () => {
  const { weatherClient } = await openSettings({ locations: [buildLocation()] });
  weatherClient.fetchForecast.mockClear();

  await pressControl('radio', '°F');
  await fireSliderEvent('Highway speed', 'slidingComplete', 130);
  await fireSliderEvent('Dress for rain from', 'slidingComplete', 10);

  expect(weatherClient.fetchForecast).not.toHaveBeenCalled();
});

test('a new highway speed recomputes the riding temperature', async () => {
  await renderRide({
    forecasts: { Innsbruck: { conditions: { tempC: 10, windKmh: 10 } } },
    settings: { mode: 'highway' },
  });
  await pressButton('Settings');

  await fireSliderEvent('Highway speed', 'slidingComplete', 160);
  await pressButton('Back');

  expect(getCard().getByText('2.5 °C')).toBeOnTheScreen();
});

test('the app version is shown', async () => {
  await openSettings();

  expect(screen.getByText(/^Gearcast \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});
