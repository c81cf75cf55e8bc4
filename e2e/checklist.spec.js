import { dragRow, expect, fillField, pressButton, pressControl, test } from './fixtures';

const TOUR_TEXTS = [
  'Tire pressure',
  'Chain tension',
  'Lights and indicators',
  'Earplugs',
  'License and insurance',
];

async function openChecklist(page, scenario) {
  await page.goto(`/?scenario=${scenario}`);
  await pressControl(page, 'tab', 'Checklist');
}

test('dragging a handle reorders the items', async ({ page }) => {
  await openChecklist(page, 'tour');

  await dragRow(page, { name: 'Earplugs', targetName: 'Tire pressure' });

  await expect(page.getByRole('checkbox')).toHaveText([
    'Earplugs',
    'Tire pressure',
    'Chain tension',
    'Lights and indicators',
    'License and insurance',
  ]);
});

test('a second drag starts from the new order', async ({ page }) => {
  await openChecklist(page, 'tour');
  await dragRow(page, { name: 'Earplugs', targetName: 'Tire pressure' });
  await expect(page.getByRole('checkbox').first()).toHaveText('Earplugs');

  await dragRow(page, { name: 'Earplugs', targetName: 'Lights and indicators' });

  await expect(page.getByRole('checkbox')).toHaveText(TOUR_TEXTS);
});

test('the rows still respond after a tap on a handle', async ({ page }) => {
  await openChecklist(page, 'tour');
  await pressButton(page, 'Reorder Earplugs');

  await pressControl(page, 'checkbox', 'Earplugs');

  await expect(page.getByRole('checkbox', { name: 'Earplugs' })).toBeChecked();
});

test('the add field keeps the focus from one item to the next', async ({ page }) => {
  await openChecklist(page, 'empty');

  await fillField(page, 'Add an item', 'Visor');
  await pressButton(page, 'Add');
  await page.keyboard.type('Oil\nMirrors\n', { delay: 20 });

  await expect(page.getByRole('checkbox')).toHaveText(['Visor', 'Oil', 'Mirrors']);
});

test('an item that is added to a long list scrolls into view', async ({ page }) => {
  await openChecklist(page, 'large');
  await pressButton(page, 'Options for Inspect Touring jacket 1');
  await pressButton(page, 'Delete');

  await fillField(page, 'Add an item', 'Visor');
  await pressButton(page, 'Add');

  await expect(page.getByRole('checkbox', { name: 'Visor' })).toBeInViewport({ ratio: 1 });
});

test('checking the last items completes the ring', async ({ page }) => {
  await openChecklist(page, 'tour');

  await pressControl(page, 'checkbox', 'Earplugs');
  await pressControl(page, 'checkbox', 'License and insurance');

  const ring = page.getByRole('progressbar', { name: 'Checklist progress' });
  await expect(ring.locator('circle').last()).toHaveCSS('stroke-dashoffset', '0px');
});
