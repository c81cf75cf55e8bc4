import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildGearItem, buildLocation, NOW } from '../../test/builders';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressElement,
  renderApp,
} from '../../test/renderApp';

async function openNewItem() {
  const { storage } = await renderApp({ now: NOW });
  await openTab('Gear');
  await pressButton('Add gear');
  return storage;
}

async function openStoredItem(item = buildGearItem()) {
  const { storage } = await renderApp({ storedData: { gear: [item] } });
  await openTab('Gear');
  await pressButton(item.name);
  await pressButton('Edit gear');
  return storage;
}

test('Save stores every field', async () => {
  const storage = await openNewItem();

  await fillField('Name', ' Alpine pants ');
  await pressControl('radio', 'Pants');
  await fillField('Minimum, °C', '2,5');
  await fillField('Maximum, °C', '18');
  await pressControl('radio', 'Partial');
  await pressControl('radio', 'Waterproof');
  await act(async () =>
    fireEvent(screen.getByRole('switch', { name: 'Has a liner' }), 'valueChange', true),
  );
  await fillField('Liner name', 'Quilt');
  await fillField('Lowers the minimum by, °C', '6');
  await fillField('Notes', 'Wash cold');
  await pressButton('Save');

  expect(storage.readStoredValue('gear')).toEqual([
    {
      id: expect.any(String),
      name: 'Alpine pants',
      category: 'pants',
      minC: 2.5,
      maxC: 18,
      wind: 'partial',
      water: 'waterproof',
      hasLiner: true,
      linerName: 'Quilt',
      linerExtendC: 6,
      photoFileName: null,
      notes: 'Wash cold',
      updatedAt: expect.stringMatching(/^2027-05-01T06:00/),
    },
  ]);
});

test('an edit replaces the item and shows on its detail screen', async () => {
  const storage = await openStoredItem();

  await fillField('Name', 'Old faithful');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Old faithful' })).toBeOnTheScreen();
  expect(storage.readStoredValue('gear')).toHaveLength(1);
});

test.each(['Save', 'Save and add another'])('a double tap on "%s" creates one item', async name => {
  const storage = await openNewItem();
  await pressControl('radio', 'Mesh');
  const button = screen.getByRole('button', { name });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(storage.readStoredValue('gear')).toHaveLength(1);
});

test.each(['{{count}}', '{{name}}', '$t(common.save)', '<b>&', "$& $'", '🧥🏍️'])(
  'the name %s is shown as typed',
  async name => {
    await openNewItem();
    await fillField('Name', name);
    await pressControl('radio', 'Mesh');

    await pressButton('Save and add another');
    expect(screen.getByText(`Saved “${name}”.`)).toBeOnTheScreen();

    await pressButton('Done');
    expect(screen.getByText(name)).toBeOnTheScreen();
  },
);

test('a failed write is reported instead of a confirmation', async () => {
  const storage = await openNewItem();
  await pressControl('radio', 'Mesh');
  storage.setMany.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Save and add another');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Saved “Mesh jacket”.')).not.toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await openStoredItem();
  await fillField('Notes', 'New zip');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('New zip');
});

test('leaving after "Save and add another" does not ask', async () => {
  await openNewItem();
  await pressControl('radio', 'Touring textile');
  await pressButton('Save and add another');

  await pressButton('Back');

  expect(screen.getByText('1 item')).toBeOnTheScreen();
});

test('cancelling a deletion keeps the item', async () => {
  const storage = await openStoredItem();

  await pressButton('Delete item');
  await pressButton('Cancel');

  expect(storage.readStoredValue('gear')).toHaveLength(1);
});

test('deleting an item with unsaved changes returns to the list', async () => {
  await openStoredItem();
  await fillField('Notes', 'Worn out');

  await pressButton('Delete item');
  await pressButton('Delete');

  expect(screen.getByText('No gear yet. Add your first item.')).toBeOnTheScreen();
});

test('deleting an item that was opened from Ride returns to Ride', async () => {
  await renderApp({ storedData: { gear: [buildGearItem()], locations: [buildLocation()] } });
  await pressElement(screen.getByText(/5–25 °C/));
  await pressButton('Edit gear');

  await pressButton('Delete item');
  await pressButton('Delete');

  expect(screen.getByRole('tab', { name: 'Ride' })).toBeSelected();
});
