import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp';

let storage;

beforeEach(async () => {
  ({ storage } = await renderApp({ storedData: { gear: [] } }));
  await openTab('Gear');
  await pressButton('Add gear');
});

test('a preset fills the name, range, protection and liner', async () => {
  await pressControl('radio', 'Touring textile');
  await pressButton('Save');

  expect(storage.readStoredValue('gear')).toMatchObject([
    {
      name: 'Touring jacket',
      minC: 4,
      maxC: 22,
      wind: 'full',
      water: 'resistant',
      hasLiner: true,
      linerName: 'Thermal liner',
      linerExtendC: 10,
    },
  ]);
});

test('a preset saves nothing by itself', async () => {
  await pressControl('radio', 'Mesh');

  await pressButton('Back');
  await pressButton('Discard');

  expect(storage.readStoredValue('gear')).toEqual([]);
});

test('a preset replaces the name that a previous preset filled in', async () => {
  await pressControl('radio', 'Mesh');

  await pressControl('radio', 'Gloves');
  await pressControl('radio', 'Heated');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Heated gloves');
});

test('a preset keeps a typed name', async () => {
  await pressControl('radio', 'Mesh');
  await fillField('Name', 'Old faithful');

  await pressControl('radio', 'Leather');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Old faithful');
});

test('a preset clears the errors of the fields that it fills', async () => {
  await pressButton('Save');

  await pressControl('radio', 'Mesh');

  expect(screen.queryAllByText(/^Enter a/)).toEqual([]);
});

test('each further item takes three taps and inherits nothing', async () => {
  await pressControl('radio', 'Winter');
  await fillField('Notes', 'Heavy');
  await pressButton('Save and add another');

  await pressControl('radio', 'Gloves');
  await pressControl('radio', 'Summer');
  await pressButton('Save and add another');

  expect(storage.readStoredValue('gear')).toMatchObject([
    { name: 'Winter jacket', category: 'jacket', hasLiner: true, notes: 'Heavy' },
    { name: 'Summer gloves', category: 'gloves', hasLiner: false, notes: '' },
  ]);
});
