const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { press, text } = require('./steps/common');

// What Chromium does with "Don't allow sites to save data".
const blockSiteData = () => {
  const deny = () => {
    throw new DOMException('Access is denied for this document.', 'SecurityError');
  };
  for (const name of ['localStorage', 'sessionStorage']) Object.defineProperty(window, name, { get: deny });
  navigator.storage.getDirectory = navigator.locks.request = async () => deny();
};

const removeStorage = () => delete Navigator.prototype.storage;

for (const [title, prepare] of [
  ['This browser blocks the planner’s storage', blockSiteData],
  ['This browser cannot keep the planner', removeStorage],
]) {
  test(`“${title}” comes with no offer to set the store aside`, async ({ page }) => {
    await page.addInitScript(prepare);
    await page.goto('/');
    await expect(text(page, title)).toBeVisible();
    await auditScreen(page, `storage-${prepare.name}`);
    await expect(page.getByRole('button')).toHaveText(['Try again']);
  });
}

test('a browser that may erase the only copy says so, leads to a backup file, and asks again a week later', async ({ page, openPlanner }) => {
  const warning = text(page, 'This browser may erase your planner');
  await openPlanner(page, { now: new Date('2027-03-01T09:00Z'), isEvictable: true });
  await expect(warning).toBeVisible();
  await auditScreen(page, 'storage-evictable');
  await warning.click();
  await auditScreen(page, 'storage-ways');
  await press(page, 'Save backup file');
  await expect(page.getByLabel('Passphrase', { exact: true })).toBeVisible();

  await page.reload();
  await warning.click();
  await press(page, 'Remind me in a week');
  await expect(warning).toBeHidden();
  await page.clock.setFixedTime(new Date('2027-03-09T09:00Z'));
  await page.reload();
  await expect(warning).toBeVisible();
});
