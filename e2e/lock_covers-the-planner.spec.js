// A browser has no App lock, so this builds the planner with the phone's lock screen, over a stand-in for the system's prompt.
const fs = require('fs');
const path = require('path');
const { startServer } = require('../api/src');
const { expect, test } = require('./fixtures');
const { goToTab } = require('./steps/common');

const PHONES = {
  'AppLock.web.js': "export { default } from './AppLock.js';",
  'phoneLock.web.js': "export const CAN_LOCK = true, setConcealed = () => {}, confirmOwner = async () => window.ownersAnswer ?? 'declined';",
};

const serveWithLock = async (folder) => {
  const { build } = await import('vite');
  const webDir = path.join(folder, 'web');
  await build({
    configFile: path.join(__dirname, '../app/web/vite.config.mjs'),
    logLevel: 'error',
    build: { outDir: webDir },
    plugins: [{ name: 'phone-lock', enforce: 'pre', load: (file) => PHONES[path.basename(file)] }],
  });
  return startServer({ port: 0, dataDir: path.join(folder, 'data'), webDir });
};

const withLock = test.extend({
  lockable: [
    async ({}, provide, testInfo) => {
      const folder = testInfo.outputPath('planner');
      const server = await serveWithLock(folder);
      await provide(server.url);
      await server.close();
      fs.rmSync(folder, { recursive: true });
    },
    { timeout: 180000 },
  ],
});

withLock('the lock screen covers the whole planner until its owner answers', async ({ page, lockable }, testInfo) => {
  const answerAsOwner = () => page.evaluate("window.ownersAnswer = 'confirmed'");
  await page.goto(lockable);
  await goToTab(page, 'Settings');
  await answerAsOwner();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await page.reload();
  const cover = page.getByTestId('cover');
  const unlock = cover.getByRole('button', { name: 'Unlock' });
  await unlock.click();
  for (const [width, height, colorScheme] of [
    [390, 844, 'light'],
    [568, 320, 'light'],
    [1024, 768, 'dark'],
  ]) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => cover.boundingBox()).toEqual({ x: 0, y: 0, width, height });
    await expect(cover).toHaveCSS('background-color', /^rgb\(/);
    await expect(cover.getByText('The planner is locked')).toBeInViewport({ ratio: 1 });
    await expect(unlock).toBeInViewport({ ratio: 1 });
    await page.screenshot({ path: testInfo.outputPath(`locked-${width}.png`) });
  }

  await answerAsOwner();
  await unlock.click();
  await expect(cover).toBeHidden();
  await goToTab(page, 'Cases');
});
