const fs = require('fs');
const os = require('os');
const path = require('path');
const base = require('@playwright/test');
const { startServer } = require('../api/src');
require('../app/test/english');
const { installSeed } = require('./seed');

const { expect } = base;

const temporaryFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'planner-e2e-'));

const test = base.test.extend({
  /** The real API on its own database, serving the built planner. */
  server: [
    async ({}, provide) => {
      const dataDir = temporaryFolder();
      const server = await startServer({ port: 0, dataDir, bcryptCost: 4, limits: { attemptsPerAddress: 1e6 } });
      await provide({ ...server, dataDir });
      await server.close();
      fs.rmSync(dataDir, { recursive: true });
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /**
   * `openPlanner(page, { now, seed })` opens the planner, with the clock stopped at `now` if given, on a store that `seed(draft)`
   * has filled. Returns what `seed` returns. An uncaught error in the page fails the test. The browser promises to keep the store,
   * unless it `isEvictable`.
   */
  openPlanner: async ({ server }, provide) => {
    const errors = [];
    await provide(async (page, { now, seed, isEvictable = false } = {}) => {
      await page.addInitScript(`if (navigator.storage) navigator.storage.persist = async () => ${!isEvictable}`);
      page.on('pageerror', (error) => errors.push(error.stack));
      const seeded = seed && (await installSeed(page, server.url, seed));
      if (now) await page.clock.setFixedTime(now);
      await page.goto(server.url);
      await expect(page.getByRole('tab').last()).toBeVisible();
      return seeded;
    });
    expect(errors).toEqual([]);
  },

  /** `openProfile(name)` gives a page in a browser of its own. The same name, once that browser is closed, finds what it stored. */
  openProfile: async ({ playwright, launchOptions, viewport, locale, timezoneId }, provide) => {
    const folder = temporaryFolder();
    const browsers = [];
    await provide(async (name) => {
      const browser = await playwright.chromium.launchPersistentContext(path.join(folder, name), { ...launchOptions, viewport, locale, timezoneId });
      browsers.push(browser);
      return browser.pages()[0];
    });
    await Promise.all(browsers.map((browser) => browser.close()));
    fs.rmSync(folder, { recursive: true, maxRetries: 5 });
  },
});

/** The path of a file of outside test data, kept beside the checkout. The test is skipped without it. */
const outsideData = (name) => {
  const file = path.join(__dirname, '../../shared/data', name);
  test.skip(!fs.existsSync(file), `${name} is not beside the checkout`);
  return file;
};

module.exports = { test, expect, outsideData };
