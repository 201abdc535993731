// The main flows in a stock Firefox, driven through WebDriver BiDi. To go offline, the test stops its server.
const fs = require('fs');
const os = require('os');
const path = require('path');
const { expect, test: base } = require('@playwright/test');
const { startServer } = require('../api/src');
const { firefoxOptions } = require('./browser');
const { createAccount, signIn } = require('./steps/account');
const { addCase, openCase } = require('./steps/cases');
const { fill, goToTab, press, text } = require('./steps/common');
const { addHearing, goToDay, rows, saveForm } = require('./steps/hearings');
const { openSheet, preview } = require('./steps/sheet');

const YEAR = new Date().getFullYear() + 1;
const [FIRST_DATE, NEW_DATE] = [`${YEAR}-03-03`, `${YEAR}-04-10`];

const expectOpen = (page) => expect(page.getByRole('tab', { name: 'Agenda' })).toBeVisible();

// Over BiDi, Playwright fills a field by assigning its value, which React does not take for typing. This has Firefox type it.
const typeWhatIsFilled = () => {
  const retype = ({ isTrusted, target }) => {
    if (isTrusted || ['date', 'time'].includes(target.type)) return;
    const { value } = target;
    target.value = '';
    document.execCommand('insertText', false, value);
  };
  window.addEventListener('input', retype, { capture: true });
};

const test = base.extend({
  folder: async ({}, provide) => {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'planner-firefox-'));
    await provide(folder);
    fs.rmSync(folder, { recursive: true, maxRetries: 5 });
  },

  server: async ({ folder }, provide) => {
    const start = (port) => startServer({ port, dataDir: path.join(folder, 'server'), bcryptCost: 4 });
    let running = await start(0);
    const { url } = running;
    const stop = async () => {
      await running?.close();
      running = undefined;
    };
    await provide({ url, stop, restart: async () => (running = await start(Number(new URL(url).port))) });
    await stop();
  },

  /** `openProfile(name)` gives the planner in a Firefox of its own. An uncaught error in the page fails the test. */
  openProfile: async ({ playwright, folder, server, viewport, locale }, provide) => {
    const [browsers, errors] = [[], []];
    await provide(async (name) => {
      const browser = await playwright.firefox.launchPersistentContext(path.join(folder, name), { ...firefoxOptions, viewport, locale });
      browsers.push(browser);
      const page = await browser.newPage();
      page.on('pageerror', (error) => errors.push(error.message));
      await page.addInitScript(typeWhatIsFilled);
      await page.goto(server.url);
      await expectOpen(page);
      return page;
    });
    await Promise.all(browsers.map((browser) => browser.close()));
    expect(errors).toEqual([]);
  },
});

test.slow();
// CI installs one, and must not pass without it.
test.skip(!firefoxOptions.executablePath && !process.env.CI, 'No Firefox is on the PATH or in FIREFOX_PATH');

const addCaseWithHearing = async (page, title, time = '09:30') => {
  await addCase(page, { Title: title });
  await addHearing(page, { Date: FIRST_DATE, Time: time });
};

test('offline, a hearing is added and postponed, is kept through a reload, and is on its sheet', async ({ openProfile, server }) => {
  const page = await openProfile('phone');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await server.stop();
  await page.reload();
  await addCaseWithHearing(page, 'Smith v. Roe');

  await goToDay(page, FIRST_DATE);
  await rows(page, /09:30.*Smith v. Roe/).click();
  await press(page, 'Postpone');
  await fill(page, { Date: NEW_DATE, Reason: 'Judge ill' });
  await saveForm(page);

  await page.reload();
  await expectOpen(page);
  await openCase(page, 'Smith v. Roe');
  await expect(text(page, /Postponed.*Judge ill/)).toBeVisible();
  await goToDay(page, NEW_DATE);
  await expect(rows(page, /09:30.*Smith v. Roe/)).toBeVisible();
  await openSheet(page);
  await expect(preview(page)).toContainText(/09:30.*Smith v. Roe/s);
});

test('two profiles sync, and what one added offline reaches the other', async ({ openProfile, server }) => {
  const phone = await openProfile('phone');
  await addCaseWithHearing(phone, 'Smith v. Roe');
  const { credentials } = await createAccount(phone);
  const tablet = await openProfile('tablet');
  await signIn(tablet, credentials);
  await goToDay(tablet, FIRST_DATE);
  await expect(rows(tablet, /09:30.*Smith v. Roe/)).toBeVisible();

  await server.stop();
  await addCaseWithHearing(tablet, 'Doe v. Poe', '14:00');
  await server.restart();
  for (const page of [tablet, phone]) {
    await goToTab(page, 'Settings');
    await press(page, 'Sync now');
    await expect(text(page, /^Up to date$/).last()).toBeVisible();
  }
  await goToDay(phone, FIRST_DATE);
  await expect(rows(phone, /14:00.*Doe v. Poe/)).toBeVisible();
});
