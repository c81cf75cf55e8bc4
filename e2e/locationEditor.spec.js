import { expect, fillField, pressButton, test } from './fixtures';

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Add location');
});

test('a location from the map is still saved after a reload', async ({ page }) => {
  await page.getByRole('img', { name: 'Map', exact: true }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Edit Brenner Pass' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Edit Brenner Pass' })).toBeVisible();
});

test('Use my location fills the whole form', async ({ page }) => {
  await pressButton(page, 'Use my location');

  await expect(getField(page, 'Latitude')).toHaveValue('48.1372');
  await expect(getField(page, 'Longitude')).toHaveValue('11.5756');
  await expect(getField(page, 'Name')).toHaveValue('Munich');
});

test('a pair that is typed key by key keeps every digit', async ({ page }) => {
  await getField(page, 'Latitude').pressSequentially('47.0037, 11.5064\n');

  await expect(getField(page, 'Latitude')).toHaveValue('47.0037');
  await expect(getField(page, 'Longitude')).toHaveValue('11.5064');
});

test('the return key moves from latitude to longitude to name', async ({ page }) => {
  await fillField(page, 'Latitude', '47');

  await page.keyboard.press('Enter');
  await expect(getField(page, 'Longitude')).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(getField(page, 'Name')).toBeFocused();
});
