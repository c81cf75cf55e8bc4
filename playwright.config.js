const { defineConfig } = require('@playwright/test');
const which = require('which');

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const viteConfig = '--config dev/vite.config.mjs';

module.exports = defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'tests', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.capture.js' },
  ],
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Etc/GMT-1',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: {
    command: `vite build ${viteConfig} && vite preview ${viteConfig} --port ${port} --strictPort`,
    port,
    timeout: 300_000,
  },
});
