const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./test/support/findChromium');

const port = Number(process.env.PREVIEW_PORT ?? 5199);

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  outputDir: 'output/playwright',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // Touch gestures depend on real time, which a busy CI machine can stretch. The report lists each retry.
  retries: process.env.CI ? 2 : 0,
  fullyParallel: true,
  workers: Number(process.env.BROWSER_WORKERS ?? 2),
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    port,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
  },
});
