import { screen } from '@testing-library/react-native';

import { buildChecklist } from '../../../test/builders';
import { fillField, openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp';

/** Opens the options of "Chain", the checked second item of three. */
async function openItemSheet() {
  const checklist = buildChecklist('Tires', 'Chain', 'Fuel');
  const { storage } = await renderApp({ storedData: { checklist } });
  await openTab('Checklist');
  await pressControl('checkbox', 'Chain');
  await pressButton('Options for Chain');
  return { getStoredTexts: () => storage.readStoredValue('checklist').map(item => item.text) };
}

async function enterNewText(text) {
  await pressButton('Rename');
  await fillField('Item', text);
}

describe('moving', () => {
  test.each([
    ['Move up', ['Chain', 'Tires', 'Fuel']],
    ['Move down', ['Tires', 'Fuel', 'Chain']],
  ])('%s stores the order %j', async (name, expectedTexts) => {
    const { getStoredTexts } = await openItemSheet();

    await pressButton(name);

    expect(getStoredTexts()).toEqual(expectedTexts);
  });

  test.each(['Move up', 'Move down'])('%s is disabled at the end of the list', async name => {
    await openItemSheet();

    await pressButton(name);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('renaming', () => {
  test('the new text is stored at the same index', async () => {
    const { getStoredTexts } = await openItemSheet();

    await enterNewText(' Belt ');
    await pressButton('Save');

    expect(getStoredTexts()).toEqual(['Tires', 'Belt', 'Fuel']);
  });

  test.each([
    ['blank text', ' ', 'Enter what to check.'],
    ['81 characters', 'a'.repeat(81), 'Use 80 characters or fewer.'],
  ])('the form refuses %s', async (_, text, expectedMessage) => {
    await openItemSheet();

    await enterNewText(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('Keep editing returns to the unsaved text', async () => {
    await openItemSheet();
    await enterNewText('Belt');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Item')).toHaveDisplayValue('Belt');
  });

  test('Discard keeps the saved text', async () => {
    const { getStoredTexts } = await openItemSheet();
    await enterNewText('Belt');

    await pressButton('Close');
    await pressButton('Discard');

    expect(getStoredTexts()).toEqual(['Tires', 'Chain', 'Fuel']);
  });
});

describe('deleting', () => {
  test('Delete removes the item from storage', async () => {
    const { getStoredTexts } = await openItemSheet();

    await pressButton('Delete');

    expect(getStoredTexts()).toEqual(['Tires', 'Fuel']);
  });

  test('Undo restores the item at its index', async () => {
    const { getStoredTexts } = await openItemSheet();
    await pressButton('Delete');

    await pressButton('Undo');

    expect(getStoredTexts()).toEqual(['Tires', 'Chain', 'Fuel']);
  });

  test('Undo restores the checked state', async () => {
    await openItemSheet();
    await pressButton('Delete');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Chain' })).toBeChecked();
  });

  test('adding an item removes the Undo button', async () => {
    await openItemSheet();
    await pressButton('Delete');

    await pressButton('Add Fuel level');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('leaving the tab removes the Undo button', async () => {
    await openItemSheet();
    await pressButton('Delete');

    await openTab('Gear');
    await openTab('Checklist');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });
});
