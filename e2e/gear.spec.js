import { expect, pressButton, pressControl, test } from './fixtures';

const CATEGORY_PRESETS = [
  ['Jacket', 'Touring textile'],
  ['Pants', 'Jeans'],
  ['Gloves', 'Mid-season'],
  ['Base layer', 'Merino'],
  ['Mid layer', 'Fleece'],
  ['Boots', 'Touring'],
  ['Neck', 'Light tube'],
  ['Rain suit', 'One-piece'],
];

/** Counts the page's taps and key presses in `window.inputCounts`. */
function countInputEvents() {
  window.inputCounts = { pointerdown: 0, keydown: 0 };
  for (const eventType of Object.keys(window.inputCounts)) {
    window.addEventListener(eventType, () => (window.inputCounts[eventType] += 1), true);
  }
}

test('a new rider enters eight items in 27 taps without typing', async ({ page }) => {
  await page.addInitScript(countInputEvents);
  await page.goto('/');

  await pressControl(page, 'tab', 'Gear');
  await pressButton(page, 'Add an item');
  for (const [category, preset] of CATEGORY_PRESETS) {
    await pressControl(page, 'radio', category);
    await pressControl(page, 'radio', preset);
    await pressButton(page, 'Save and add another');
    await expect(page.getByRole('alert')).toContainText('Saved');
  }
  await pressButton(page, 'Done');

  await expect(page.getByText('8 items')).toBeVisible();
  expect(await page.evaluate(() => window.inputCounts)).toEqual({ pointerdown: 27, keydown: 0 });
});

test('an item keeps its photo after a reload', async ({ page }) => {
  await page.goto('/');
  await pressControl(page, 'tab', 'Gear');
  await pressButton(page, 'Add gear');
  await pressControl(page, 'radio', 'Leather');
  const photo = { name: 'jacket.png', mimeType: 'image/png', buffer: await page.screenshot() };
  page.once('filechooser', fileChooser => fileChooser.setFiles(photo));
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Choose from library');
  await pressButton(page, 'Save');
  await expect(page.getByText('1 item')).toBeVisible();

  await page.reload();
  await pressControl(page, 'tab', 'Gear');

  const image = page.getByRole('button', { name: 'Leather jacket' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 800);
});

test('the last of 200 items is rendered only once it is scrolled to', async ({ page }) => {
  await page.goto('/?scenario=large');
  await pressControl(page, 'tab', 'Gear');
  await page.getByRole('heading', { name: 'Jackets' }).hover();
  const lastItem = page.getByRole('button', { name: 'Rain suit 200' });
  await expect(lastItem).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(lastItem).toHaveCount(1, { timeout: 100 });
  }).toPass({ intervals: [100] });
});
