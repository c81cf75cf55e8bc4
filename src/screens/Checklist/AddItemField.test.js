import { screen, userEvent } from '@testing-library/react-native';

import { buildChecklist } from '../../../test/builders';
import { advanceTime, fillField, openTab, pressButton, renderApp } from '../../../test/renderApp';

async function openChecklist(itemCount = 0) {
  const texts = Array.from({ length: itemCount }, (_, index) => `Item ${index}`);
  const { storage } = await renderApp({ storedData: { checklist: buildChecklist(...texts) } });
  await openTab('Checklist');
  return { getStoredTexts: () => storage.readStoredValue('checklist').map(item => item.text) };
}

async function addItem(text) {
  await fillField('Add an item', text);
  await pressButton('Add');
}

describe('typed items', () => {
  test('an item is stored last, without surrounding spaces', async () => {
    const { getStoredTexts } = await openChecklist(1);

    await addItem('  Earplugs ');

    expect(getStoredTexts()).toEqual(['Item 0', 'Earplugs']);
  });

  test('the return key adds the item', async () => {
    const { getStoredTexts } = await openChecklist();

    await userEvent.type(screen.getByLabelText('Add an item'), 'Oil', { submitEditing: true });
    await advanceTime();

    expect(getStoredTexts()).toEqual(['Oil']);
  });

  test('the first item clears the field without remounting it', async () => {
    await openChecklist();
    const field = screen.getByLabelText('Add an item');

    await addItem('Earplugs');

    expect(field).toBeOnTheScreen();
    expect(field).toHaveDisplayValue('');
  });

  test.each(['{{count}}', '{{text}}', '$t(common.save)', '<b>& $&', '🧤 Gloves'])(
    '%s is displayed exactly as typed',
    async text => {
      await openChecklist();

      await addItem(text);

      expect(screen.getByText(text)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: `Options for ${text}` })).toBeOnTheScreen();
    },
  );

  test('blank text adds nothing', async () => {
    const { getStoredTexts } = await openChecklist();

    await addItem('   ');

    expect(getStoredTexts()).toEqual([]);
  });

  test('the 200th item is accepted', async () => {
    const { getStoredTexts } = await openChecklist(199);

    await addItem('Earplugs');

    expect(getStoredTexts()).toHaveLength(200);
  });

  test.each([
    ['81 characters', 0, 'a'.repeat(81), 'Use 80 characters or fewer.'],
    ['a 201st item', 200, 'Oil', 'The checklist is full at 200 items. Delete one to add another.'],
  ])('the field refuses %s and keeps its text', async (_, itemCount, text, expectedMessage) => {
    const { getStoredTexts } = await openChecklist(itemCount);

    await addItem(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue(text);
    expect(getStoredTexts()).toHaveLength(itemCount);
  });
});

describe('common checks', () => {
  test('only the pressed checks are stored', async () => {
    const { getStoredTexts } = await openChecklist();

    await pressButton('Add Fuel level');
    await pressButton('Add Tire pressure');

    expect(getStoredTexts()).toEqual(['Fuel level', 'Tire pressure']);
  });

  test('an added check is no longer offered', async () => {
    await openChecklist();

    await pressButton('Add Fuel level');

    expect(screen.queryByRole('button', { name: 'Add Fuel level' })).not.toBeOnTheScreen();
  });
});
