import { dragRow, expect, fillField, pressButton, pressControl, test } from './fixtures';

test('a new rider gets a recommendation that is still there after a reload', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Add location');
  await fillField(page, 'Latitude', '47.2692, 11.4041');
  await fillField(page, 'Name', 'Home');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Add your gear' }).click();
  await pressButton(page, 'Add an item');
  await pressControl(page, 'radio', 'Touring textile');
  await pressButton(page, 'Save');
  await expect(page.getByText('1 item')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: /at Home right now$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Wear Touring jacket' })).toBeVisible();
});

test('the verdict and the outfit are in view at launch', async ({ page }) => {
  await page.goto('/?scenario=tour');

  const outfitItems = page.getByRole('button', { name: /^(Wear|Pack) / });
  await expect(page.getByRole('heading', { name: /^Dress for/ })).toBeInViewport({ ratio: 1 });
  await expect(outfitItems).toHaveCount(7);
  await expect(outfitItems.last()).toBeInViewport({ ratio: 1 });
});

test('the time picker sets the arrival time', async ({ page }) => {
  await page.goto('/?scenario=tour');
  await page.getByRole('button', { name: /^Arrive/ }).click();

  await page.getByRole('button', { name: 'Arrive at' }).click();
  await page.getByRole('radiogroup', { name: 'Hour' }).getByText('11').click();
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: /^Arrive.* 11:10$/ })).toBeVisible();
});

test('a press on the chart reads out that hour', async ({ page }) => {
  await page.goto('/?scenario=tour');
  const card = page.getByTestId('location-card-Innsbruck');

  await card.getByTestId('hourly-chart').click({ position: { x: 5, y: 50 } });

  await expect(card.getByText(/^03:00: /)).toBeVisible();
});

test('dragging a location reorders the ride', async ({ page }) => {
  await page.goto('/?scenario=tour');
  await pressButton(page, 'Reorder Innsbruck');

  await dragRow(page, { name: 'Innsbruck', targetName: 'Brenner Pass' });

  await expect(page.getByTestId(/^location-card/).first()).toContainText('Brenner Pass');
});

test('going offline keeps the forecast and marks it stale', async ({ page, context }) => {
  await page.goto('/?scenario=tour');
  await expect(page.getByTestId('hourly-chart')).toHaveCount(3);

  await context.setOffline(true);

  await expect(page.getByText(/^Stale · /)).toHaveCount(3);
});
