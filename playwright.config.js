const path = require('node:path');
const {defineConfig} = require('@playwright/test');
const {getLaunchOptions} = require('./dev/browser/launchOptions');
const {OUTPUT_DIRECTORY} = require('./dev/stack/settings');

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: path.join(OUTPUT_DIRECTORY, 'e2e/results'),
  globalSetup: './e2e/support/globalSetup.js',
  // Every test has a company of its own, so any two can run at once.
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second run is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90000,
  expect: {timeout: 15000},
  use: {
    actionTimeout: 20000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
