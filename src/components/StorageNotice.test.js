import { screen } from '@testing-library/react-native';

import { buildGearItem, buildRoute } from '../../test/builders';
import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { fillField, openTab, pressButton, pressControl, renderApp } from '../../test/renderApp';

const WRITE_FAILURE_NOTICE = /^Your latest changes are not saved yet/;

async function failModeChange() {
  const services = await renderApp({ storedData: { gear: [buildGearItem()] } });
  services.storage.setMany.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await pressControl('radio', 'Highway');
  return services;
}

test('a failed write is reported, and the change stays on screen', async () => {
  await failModeChange();

  expect(screen.getByText(WRITE_FAILURE_NOTICE)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Highway' })).toBeChecked();
});

test('the notice follows the rider to another screen', async () => {
  await failModeChange();

  await pressButton('Settings');

  expect(screen.getByText(WRITE_FAILURE_NOTICE)).toBeOnTheScreen();
});

test('a retry saves the change and removes the notice', async () => {
  const { storage } = await failModeChange();

  await pressButton('Try again');

  expect(storage.readStoredValue('settings').mode).toBe('highway');
  expect(screen.queryByText(WRITE_FAILURE_NOTICE)).not.toBeOnTheScreen();
});

test('the next write of other data includes the unsaved change', async () => {
  const { storage } = await failModeChange();

  await openTab('Gear');
  await pressButton(/^Touring jacket/);
  await pressButton('Edit gear');
  await fillField('Name', 'Winter jacket');
  await pressButton('Save');

  expect(storage.readStoredValue('settings').mode).toBe('highway');
});

test('a failed write of the forecast cache is not reported', async () => {
  const storage = createFakeStorage({ locations: buildRoute('Innsbruck') });
  storage.setMany.mockRejectedValue(new Error('SQLITE_FULL'));

  await renderApp({ storage });

  expect(storage.setMany).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(WRITE_FAILURE_NOTICE)).not.toBeOnTheScreen();
});
