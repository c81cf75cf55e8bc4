import { expect, pressButton, pressControl, test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Settings');
});

test('the lowest highway speed in mph is still set after a reload', async ({ page }) => {
  const slider = page.getByRole('slider', { name: 'Highway speed' });
  await pressControl(page, 'radio', 'mph');

  await slider.getByTestId('slider-track').dragTo(slider, { targetPosition: { x: 0, y: 0 } });
  await expect(slider).toContainText('37 mph');
  await page.reload();
  await pressButton(page, 'Settings');

  await expect(slider).toContainText('37 mph');
});

test('the light appearance overrides a dark system', async ({ page }) => {
  const heading = page.getByRole('heading', { name: 'Settings' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(heading).toHaveCSS('color', 'rgb(245, 245, 245)');

  await page.getByRole('button', { name: 'Appearance' }).click();
  await pressControl(page, 'radio', 'Light');

  await expect(heading).toHaveCSS('color', 'rgb(26, 26, 26)');
});
