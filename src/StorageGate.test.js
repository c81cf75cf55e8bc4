import { screen } from '@testing-library/react-native';

import { buildGearItem, buildRoute } from '../test/builders';
import { createFakeLocaleProvider } from '../test/fakes/createFakeServices';
import { createFakeStorage } from '../test/fakes/createFakeStorage';
import { openTab, pressButton, pressControl, relaunchApp, renderApp } from '../test/renderApp';

const QUARANTINE_NOTICE = /^Some saved data could not be read/;

describe('a read failure', () => {
  function renderWithReadFailure() {
    const storage = createFakeStorage({ gear: [buildGearItem()] });
    storage.getMany.mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    return renderApp({ storage });
  }

  test('is not treated as an empty install', async () => {
    const { storage } = await renderWithReadFailure();

    expect(
      screen.getByRole('heading', { name: 'Your data could not be opened' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Ride' })).not.toBeOnTheScreen();
    expect(storage.setMany).not.toHaveBeenCalled();
  });

  test('can be retried', async () => {
    await renderWithReadFailure();

    await pressButton('Try again');
    await openTab('Gear');

    expect(screen.getByText('Touring jacket')).toBeOnTheScreen();
  });
});

describe('corrupt JSON', () => {
  function renderWithCorruptChecklist() {
    const storage = createFakeStorage({ gear: [buildGearItem()] });
    storage.rawValues.checklist = '[{"text":"Tir';
    return renderApp({ storage });
  }

  test('is reported, and the other data loads', async () => {
    await renderWithCorruptChecklist();

    await openTab('Gear');

    expect(screen.getByText(QUARANTINE_NOTICE)).toBeOnTheScreen();
    expect(screen.getByText('Touring jacket')).toBeOnTheScreen();
  });

  test('is quarantined by the same write that overwrites it', async () => {
    const { storage } = await renderWithCorruptChecklist();

    await pressControl('radio', 'Highway');

    expect(storage.setMany).toHaveBeenCalledTimes(1);
    expect(storage.readStoredValue('checklist')).toEqual([]);
    expect(storage.readStoredValue('quarantine')).toEqual([
      { key: 'checklist', rawValue: '[{"text":"Tir', isAcknowledged: false },
    ]);
  });

  test('is reported after a relaunch if the notice was not dismissed', async () => {
    const { storage } = await renderWithCorruptChecklist();
    await pressControl('radio', 'Highway');

    await relaunchApp({ storage });

    expect(screen.getByText(QUARANTINE_NOTICE)).toBeOnTheScreen();
  });

  test('is not reported again once the notice is dismissed', async () => {
    const { storage } = await renderWithCorruptChecklist();
    await pressButton('Dismiss');

    await relaunchApp({ storage });

    expect(screen.queryByText(QUARANTINE_NOTICE)).not.toBeOnTheScreen();
  });

  test('that occurs again is reported and kept beside the first text', async () => {
    const { storage } = await renderWithCorruptChecklist();
    await pressButton('Dismiss');
    storage.rawValues.checklist = '[{"text":"Cha';

    await relaunchApp({ storage });
    await pressButton('Dismiss');

    expect(storage.readStoredValue('quarantine')).toMatchObject([
      { rawValue: '[{"text":"Tir' },
      { rawValue: '[{"text":"Cha' },
    ]);
  });
});

test.each([
  ['an invalid record', { minC: 99 }],
  ['a record with a repeated id', { id: 'First' }],
])('%s is reported, and the valid ones load', async (_, overrides) => {
  const gear = [
    buildGearItem({ name: 'First' }),
    buildGearItem({ name: 'Second', ...overrides }),
    buildGearItem({ name: 'Third' }),
  ];
  await renderApp({ storedData: { gear } });

  await openTab('Gear');

  expect(screen.getByText(QUARANTINE_NOTICE)).toBeOnTheScreen();
  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Second')).not.toBeOnTheScreen();
  expect(screen.getByText('Third')).toBeOnTheScreen();
});

test('data of a newer format asks for an update and is not written to', async () => {
  const { storage } = await renderApp({
    storedData: { formatVersion: 2, locations: buildRoute('Innsbruck') },
  });

  expect(screen.getByRole('heading', { name: 'Update Gearcast to continue' })).toBeOnTheScreen();
  expect(storage.setMany).not.toHaveBeenCalled();
});

test('a missing setting takes its default without a notice', async () => {
  await renderApp({ storedData: { settings: { tempUnit: 'F' } } });

  await pressButton('Settings');

  expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'km/h' })).toBeChecked();
  expect(screen.queryByText(QUARANTINE_NOTICE)).not.toBeOnTheScreen();
});

describe("the device's units", () => {
  const localeProvider = createFakeLocaleProvider({ tempUnit: 'F', windUnit: 'mph' });

  test('apply on first launch', async () => {
    await renderApp({ localeProvider });

    await pressButton('Settings');

    expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'mph' })).toBeChecked();
  });

  test('do not override saved units', async () => {
    await renderApp({ localeProvider, storedData: { settings: { tempUnit: 'C' } } });

    await pressButton('Settings');

    expect(screen.getByRole('radio', { name: '°C' })).toBeChecked();
  });
});
