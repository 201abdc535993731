const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./e2e/browser');
require('./e2e/macros');

module.exports = defineConfig({
  testDir: 'e2e',
  // Plain ES modules, which Node loads itself. Compiled for a seed's require(), they would no longer serve its import().
  build: { external: ['**/app/src/rules/counting/**'] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
  },
});
