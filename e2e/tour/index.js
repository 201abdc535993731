const path = require('path');
const isEqual = require('lodash/isEqual');
const { expect } = require('@playwright/test');
const { speakerOf } = require('../steps/language');
const { findNavigation, measureOverflow, readTexts } = require('./inPage');
const { TODAY, practiceIn } = require('./practice');
const { LEGS } = require('./stops');

const NARROW = { width: 320, height: 900 };
const TALLEST = 2700;

/** Waits until the screen has more than its band, and has stopped changing. */
const settle = async (page) => {
  await expect(page.locator('[data-screen] > :last-child').filter({ visible: true }).locator('[dir], iframe').first()).toBeAttached();
  let texts;
  const isStill = async () => isEqual(texts, (texts = await page.evaluate(readTexts)));
  await expect.poll(isStill, { intervals: [200] }).toBe(true);
};

/**
 * Goes through every screen and paper at 320 points, and gives what `findFaults(usersTexts)` finds, by stop. It fails if the app
 * has a route that it did not reach. With SCREENSHOTS set to a folder, it saves a picture of each stop under `name`.
 */
const tour = async ({ page, openPlanner }, { name, language, messages, findFaults }) => {
  const { seed, texts } = practiceIn(language, messages);
  await page.setViewportSize(NARROW);
  const ids = await openPlanner(page, { now: `${TODAY}T10:00:00Z`, seed });
  const navigation = await page.evaluateHandle(findNavigation);
  const tabs = await navigation.evaluate((app) => app.getRootState().routeNames);
  const pushed = await navigation.evaluate((app) => app.getRootState().routes[0].state.routeNames);
  const unseen = new Set([...tabs.map((tab) => tab.replace(/Tab$/, '')), ...pushed]);
  const faults = [];
  let stops = 0;

  const open = async (route, params) => {
    const routes = tabs.includes(`${route}Tab`) ? [{ name: route }] : [{ name: 'Contacts' }, { name: route, params }];
    await navigation.evaluate((app, state) => app.resetRoot({ routes: [{ name: `${state.routes[0].name}Tab`, state }] }), { routes });
    await expect.poll(() => navigation.evaluate((app) => app.getCurrentRoute().name)).toBe(route);
  };
  const look = async (stop) => {
    await settle(page);
    const hidden = await page.evaluate(measureOverflow);
    if (hidden) {
      await page.setViewportSize({ ...NARROW, height: Math.min(NARROW.height + hidden, TALLEST) });
      await settle(page);
    }
    unseen.delete(await navigation.evaluate((app) => app.getCurrentRoute().name));
    faults.push(...(await findFaults(texts)).map((fault) => `${stop}: ${fault}`));
    const file = `${String(++stops).padStart(3, '0')}-${stop}.png`;
    if (process.env.SCREENSHOTS) await page.screenshot({ path: path.join(process.env.SCREENSHOTS, name, file) });
    if (hidden) await page.setViewportSize(NARROW);
  };
  const visit = async (route, params) => {
    await open(route, params);
    await look(route);
  };

  for (const leg of LEGS) await leg({ page, language, say: speakerOf(language, messages), open, look, visit }, ids);
  expect([...unseen], 'routes that the tour did not reach').toEqual([]);
  return faults;
};

module.exports = { tour };
