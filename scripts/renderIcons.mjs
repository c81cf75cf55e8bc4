// Renders assets/icon.svg into the PNG files of both native projects.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import which from 'which';

const IOS_ASSETS = 'ios/Gearcast/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_ICON_SIZE_PT = 112;

const BASE_CSS = 'body { margin: 0; overflow: hidden } svg { display: block }';
const ROUNDED_CSS = 'svg { border-radius: 22.5% }';
// A launcher may mask everything outside the central 66 dp of the 108 dp canvas.
const ADAPTIVE_CSS = 'svg { overflow: visible; scale: 0.62 }';

const ANDROID_LAYERS = [
  { name: 'ic_launcher', sizeDp: 48, css: ROUNDED_CSS },
  { name: 'ic_launcher_background', sizeDp: 108, css: `${ADAPTIVE_CSS} #symbol { opacity: 0 }` },
  { name: 'ic_launcher_foreground', sizeDp: 108, css: `${ADAPTIVE_CSS} #sky { opacity: 0 }` },
  {
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    css: `${ADAPTIVE_CSS} #sky, #visor { opacity: 0 }`,
  },
];

const iosImages = [
  { path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, sizePx: 1024, css: '' },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    sizePx: LAUNCH_ICON_SIZE_PT * scale,
    css: ROUNDED_CSS,
  })),
];

const androidImages = Object.entries(ANDROID_DENSITY_SCALES).flatMap(([density, scale]) =>
  ANDROID_LAYERS.map(({ name, sizeDp, css }) => ({
    path: `${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`,
    sizePx: sizeDp * scale,
    css,
  })),
);

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
});
const page = await browser.newPage();

for (const { path, sizePx, css } of [...iosImages, ...androidImages]) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<style>${BASE_CSS} ${css}</style>${svg}`);
  await page.screenshot({ path, omitBackground: true });
}

await browser.close();
