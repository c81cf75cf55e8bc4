import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { openScreenState, SCREEN_STATE_NAMES } from './states/screenStates';

const MIN_TARGET_SIZE = 44;
// A switch is left out: it has the platform's size, and its label is the larger target.
const CONTROL_SELECTOR = '[role=button], [role=checkbox], [role=link], [role=radio], [role=tab]';

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(control => `target-size: ${control.ariaLabel ?? control.textContent}`),
      MIN_TARGET_SIZE,
    );
}

// Without transitions, axe never measures the contrast of a half-transparent sheet.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const stateName of SCREEN_STATE_NAMES) {
  test(`${stateName} has no accessibility violation`, async ({ page }) => {
    await openScreenState(page, stateName);

    expect([...(await listAxeViolations(page)), ...(await listSmallTargets(page))]).toEqual([]);
  });
}
