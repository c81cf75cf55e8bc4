import { screen } from '@testing-library/react-native';

import { buildGearItem, buildLocation } from '../../../test/builders';
import { pressButton, pressElement, renderApp } from '../../../test/renderApp';

/** Opens a jacket for 5 to 25 °C from a location card whose riding temperature is 15 °C. */
async function openRecommendedJacket(itemFields) {
  const { storage } = await renderApp({
    storedData: { gear: [buildGearItem(itemFields)], locations: [buildLocation()] },
  });
  await pressElement(screen.getByText(/5–25 °C/));
  return storage;
}

test.each([
  ['I was cold', '16–25 °C'],
  ['I was hot', '5–14 °C'],
])('"%s" shows the current range and proposes %s', async (buttonLabel, expectedRange) => {
  await openRecommendedJacket();

  await pressButton(buttonLabel);

  expect(screen.getByText('5–25 °C')).toBeOnTheScreen();
  expect(screen.getByText(expectedRange)).toBeOnTheScreen();
});

test('the proposal shows how the range with the liner changes', async () => {
  await openRecommendedJacket({ hasLiner: true, linerExtendC: 6 });

  await pressButton('I was cold');

  expect(screen.getByText('With liner: −1 to 25 °C')).toBeOnTheScreen();
  expect(screen.getByText('With liner: 10–25 °C')).toBeOnTheScreen();
});

test('confirming stores the proposed range', async () => {
  const storage = await openRecommendedJacket();
  await pressButton('I was cold');

  await pressButton('Update range');

  expect(storage.readStoredValue('gear')).toMatchObject([{ minC: 16, maxC: 25 }]);
  expect(screen.getByText(/^Range updated/)).toBeOnTheScreen();
});

test('cancelling changes nothing', async () => {
  const storage = await openRecommendedJacket();
  await pressButton('I was cold');

  await pressButton('Cancel');

  expect(storage.readStoredValue('gear')).toMatchObject([{ minC: 5, maxC: 25 }]);
});

test('a range that already excludes the temperature gets no proposal', async () => {
  await openRecommendedJacket();
  await pressButton('I was hot');
  await pressButton('Update range');

  await pressButton('I was hot');

  expect(screen.getByText(/^15.0 °C is already above this item’s range/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Update range' })).not.toBeOnTheScreen();
});
