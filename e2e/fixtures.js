import { expect, test as baseTest } from '@playwright/test';

export { expect };

/** Playwright's `test`, which here also fails on a console warning or an uncaught error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const messages = [];
    page.on('pageerror', error => messages.push(error.message));
    page.on('console', message => {
      // Chromium itself logs each HTTP error status, which some scenarios simulate.
      const isNetworkLog = message.text().startsWith('Failed to load resource');
      if (['warning', 'error'].includes(message.type()) && !isNetworkLog) {
        messages.push(message.text());
      }
    });
    await runTest(page);
    expect(messages).toEqual([]);
  },
});

export function pressControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Drags the handle of the row `name` onto the handle of the row `targetName`. */
export async function dragRow(page, { name, targetName }) {
  const findHandle = rowName => page.getByRole('button', { name: `Reorder ${rowName}` }).last();
  await findHandle(name).hover();
  const target = await findHandle(targetName).boundingBox();
  await page.mouse.down();
  // The list disables pointer events on its rows once the drag has started.
  await expect(findHandle(name)).toHaveCSS('pointer-events', 'none');
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 30 });
  await page.mouse.up();
}
