import { screen } from '@testing-library/react-native';

import { buildGearItem } from '../../test/builders';
import { openTab, pressButton, pressControl, renderApp } from '../../test/renderApp';

const JACKET = buildGearItem({ name: 'Summer mesh', minC: 18, maxC: 38 });
const GLOVES = buildGearItem({ name: 'Winter gloves', category: 'gloves', minC: -10, maxC: 12 });

function buildJackets(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => buildGearItem({ name: `Item ${index}` }));
}

async function openGearList(gear) {
  await renderApp({ storedData: { gear } });
  await openTab('Gear');
}

function getTexts(pattern) {
  return screen.getAllByText(pattern).map(element => element.props.children);
}

test('the empty list leads to the editor', async () => {
  await openGearList([]);
  expect(screen.getByText('No gear yet. Add your first item.')).toBeOnTheScreen();

  await pressButton('Add an item');

  expect(screen.getByRole('heading', { name: 'New gear' })).toBeOnTheScreen();
});

test('items are grouped by category, cold-weather items first', async () => {
  await openGearList([GLOVES, JACKET, buildGearItem({ name: 'Winter jacket', minC: -5 })]);

  expect(getTexts(/^(Summer|Winter)/)).toEqual(['Winter jacket', 'Summer mesh', 'Winter gloves']);
});

test('a card shows the range and names its protection icons', async () => {
  await openGearList([buildGearItem({ minC: 5, maxC: 15, wind: 'full', water: 'resistant' })]);

  expect(screen.getByText('5–15 °C')).toBeOnTheScreen();
  expect(screen.getByLabelText('Full wind protection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Water-resistant')).toBeOnTheScreen();
});

test('a filter hides the other categories', async () => {
  await openGearList([JACKET, GLOVES]);

  await pressControl('radio', 'Gloves');

  expect(getTexts(/^(Summer|Winter)/)).toEqual(['Winter gloves']);
});

test('an empty category opens the editor in that category', async () => {
  await openGearList([JACKET]);
  await pressControl('radio', 'Boots');
  expect(screen.getByText('No boots yet.')).toBeOnTheScreen();

  await pressButton('Add an item');

  expect(screen.getByRole('radio', { name: 'Sneakers' })).toBeOnTheScreen();
});

test.each([
  ['Jacket', 'Jackets'],
  ['Pants', 'All'],
])('saving in the category %s leaves the jacket filter on %s', async (category, expectedFilter) => {
  await openGearList([JACKET]);
  await pressControl('radio', 'Jackets');

  await pressButton('Add gear');
  await pressControl('radio', category);
  await pressControl('radio', 'Leather');
  await pressButton('Save');

  expect(screen.getByRole('radio', { name: expectedFilter })).toBeChecked();
});

test('opening a list of 200 items renders only its first cards', async () => {
  await openGearList(buildJackets(200));

  expect(screen.getByText('200 items')).toBeOnTheScreen();
  expect(getTexts(/^Item/).length).toBeLessThan(20);
});

test('at 200 items the list explains why no more can be added', async () => {
  await openGearList(buildJackets(200));

  expect(screen.getByRole('button', { name: 'Add gear' })).toBeDisabled();
  expect(screen.getByText(/limit of 200 items/)).toBeOnTheScreen();
});

test('"Save and add another" stops at 200 items', async () => {
  await openGearList(buildJackets(199));
  await pressButton('Add gear');
  await pressControl('radio', 'Mesh');
  await pressButton('Save and add another');

  await pressControl('radio', 'Leather');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText(/limit of 200 items/)).toBeOnTheScreen();
});
