const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');

const projectDirectory = path.resolve(__dirname, '../..');
const { port } = baseConfig.webServer;

// Each scene loads the page once per variant, and a built preview loads faster than the dev server's modules.
module.exports = defineConfig({
  ...baseConfig,
  testDir: __dirname,
  testMatch: '*.scenes.js',
  outputDir: path.join(projectDirectory, 'output/playwright'),
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  webServer: {
    ...baseConfig.webServer,
    cwd: projectDirectory,
    command: `vite build --config dev/vite.config.mts && vite preview --config dev/vite.config.mts --port ${port} --strictPort`,
    timeout: 180_000,
  },
});
