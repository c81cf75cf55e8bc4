import { screen } from '@testing-library/react-native';

import { buildGearItem } from '../../../test/builders';
import { createFakeLocaleProvider } from '../../../test/fakes/createFakeServices';
import { fillField, openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp';

async function openStoredItem(itemFields, locale) {
  const { storage } = await renderApp({
    storedData: { gear: [buildGearItem(itemFields)] },
    localeProvider: createFakeLocaleProvider(locale),
  });
  await openTab('Gear');
  await pressButton('Touring jacket');
  await pressButton('Edit gear');
  return storage;
}

test('a liner extension of 5 °C is shown as 9 °F', async () => {
  await openStoredItem({ hasLiner: true, linerExtendC: 5 }, { tempUnit: 'F' });

  expect(screen.getByLabelText('Lowers the minimum by, °F')).toHaveDisplayValue('9');
});

test('a liner extension of 18 °F is stored as 10 °C', async () => {
  const storage = await openStoredItem({ hasLiner: true }, { tempUnit: 'F' });

  await fillField('Lowers the minimum by, °F', '18');
  await pressButton('Save');

  expect(storage.readStoredValue('gear')).toMatchObject([{ linerExtendC: 10 }]);
});

test('a minimum of 45 °F is unchanged after it is saved, reopened and saved again', async () => {
  const storage = await openStoredItem({}, { tempUnit: 'F' });
  await fillField('Minimum, °F', '45');
  await pressButton('Save');

  await pressButton('Edit gear');
  expect(screen.getByLabelText('Minimum, °F')).toHaveDisplayValue('45');
  await pressButton('Save');

  expect(storage.readStoredValue('gear')).toMatchObject([{ minC: 7.22 }]);
});

test('a minimum that was entered as 45 °F is unchanged by a save in °C', async () => {
  const storage = await openStoredItem({ minC: 7.22 }, { tempUnit: 'C' });

  await fillField('Maximum, °C', '30');
  await pressButton('Save');

  expect(storage.readStoredValue('gear')).toMatchObject([{ minC: 7.22, maxC: 30 }]);
});

test.each([
  ['en-GB', '-7.5'],
  ['de-DE', '-7,5'],
  ['ar-EG', '-7.5'],
])('on a %s device the minimum is prefilled as %s', async (formatLocale, expectedText) => {
  await openStoredItem({ minC: -7.5 }, { formatLocale });

  expect(screen.getByLabelText('Minimum, °C')).toHaveDisplayValue(expectedText);
});

test('a preset fills whole degrees in °F', async () => {
  await openStoredItem({}, { tempUnit: 'F' });

  await pressControl('radio', 'Mesh');

  expect(screen.getByLabelText('Minimum, °F')).toHaveDisplayValue('64');
});

test('the riding temperature is explained with an example in the rider’s unit', async () => {
  await openStoredItem({}, { tempUnit: 'F' });

  expect(
    screen.getByText(/5 to 22 °F below the air at highway speed: 50 °F feels like 39 °F/),
  ).toBeOnTheScreen();
});
