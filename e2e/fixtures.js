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
