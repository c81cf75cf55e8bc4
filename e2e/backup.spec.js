import { readFile } from 'node:fs/promises';

import { expect, pressButton, pressControl, test } from './fixtures';

async function openBackupScreen(page, scenarioName) {
  await page.goto(`/?scenario=${scenarioName}`);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Back up and restore');
}

async function downloadBackup(page) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Create backup');
  const download = await downloadEvent;
  return readFile(await download.path());
}

async function pickBackup(page, buffer) {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a file');
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

async function restoreBackup(page, buffer) {
  await pickBackup(page, buffer);
  await pressButton(page, 'Replace my data');
  await expect(page.getByRole('heading', { name: 'Backup restored' })).toBeVisible();
}

test('a backup moves the wardrobe to a fresh install', async ({ page }) => {
  await openBackupScreen(page, 'tour');
  const backup = await downloadBackup(page);

  await openBackupScreen(page, 'empty');
  await restoreBackup(page, backup);
  await page.reload();
  await pressControl(page, 'tab', 'Gear');

  await expect(page.getByText('14 items')).toBeVisible();
});

test('a restored photo is backed up with the same bytes', async ({ page }) => {
  await openBackupScreen(page, 'empty');
  await restoreBackup(page, await readFile('test/fixtures/backup-v1.json'));

  const { photos } = JSON.parse(await downloadBackup(page));

  expect(photos).toMatchObject([{ base64: '/9j/4AAQSkZJRgABAQAAAQABAAD/2Q==' }]);
});

test('a truncated backup is refused and the wardrobe stays', async ({ page }) => {
  await openBackupScreen(page, 'tour');
  const backup = await downloadBackup(page);

  await pickBackup(page, backup.subarray(0, 2000));

  await expect(page.getByText('This file is cut off or damaged.')).toBeVisible();
  await expect(page.getByTestId('gear-count')).toHaveText('Gear14');
});

test('the wardrobe opens when a failed read is retried', async ({ page }) => {
  await page.goto('/?scenario=readFailure');

  await pressButton(page, 'Try again');
  await pressControl(page, 'tab', 'Gear');

  await expect(page.getByText('14 items')).toBeVisible();
});
