import { test } from './fixtures';
import { openScreenState, SCREEN_STATE_NAMES } from './states/screenStates';

const SMALL_VIEWPORT = { width: 320, height: 640 };
// Covers a sheet's transition and the reading of a picked file.
const SETTLE_TIME_MS = 600;

const VARIANTS = {
  light: { language: 'en' },
  dark: { language: 'en', colorScheme: 'dark' },
  german: { language: 'de', locale: 'de-DE', viewport: SMALL_VIEWPORT },
  japanese: { language: 'ja', locale: 'ja-JP', viewport: SMALL_VIEWPORT },
};

for (const [variantName, { language, ...browserOptions }] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ ...browserOptions, deviceScaleFactor: 2 });

    for (const stateName of SCREEN_STATE_NAMES) {
      test(stateName, async ({ page }) => {
        await openScreenState(page, stateName, language);
        await page.waitForTimeout(SETTLE_TIME_MS);
        await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });
      });
    }
  });
}
