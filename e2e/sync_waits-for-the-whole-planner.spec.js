const { expect, test } = require('./fixtures');
const { createAccount, expectSynced, goToSettings, signIn, submitSignIn, syncNow } = require('./steps/account');
const { auditScreen } = require('./steps/audit');
const { addCase, goToCases, openCase } = require('./steps/cases');
const { button, fill, goToTab, press, text } = require('./steps/common');
const { showDay } = require('./steps/items');
const { openSheet, preview } = require('./steps/sheet');

const seed = (draft) => draft.create('case', { title: 'Smith v. Roe' });

test('after a cut download no list is called empty and nothing is exported, until the rest is in', async ({ page, openPlanner, openProfile }) => {
  await openPlanner(page, { seed });
  const { credentials } = await createAccount(page);
  const tablet = await openProfile('tablet');
  await openPlanner(tablet);
  await tablet.context().route('**/sync/pull*', (route) => route.abort());
  await submitSignIn(tablet, credentials);
  await press(tablet, 'Export everything');
  await press(tablet, 'Export');
  await expect(text(tablet, 'Nothing was exported. This device has not downloaded all of your planner yet.')).toBeVisible();
  for (const tab of ['Contacts', 'Accounts', 'Cases']) {
    await goToTab(tablet, tab);
    for (const words of ['Still downloading your planner.', 'Not downloaded yet']) await expect(text(tablet, words)).toBeVisible();
  }
  await auditScreen(tablet, 'not-yet-whole');

  await tablet.context().unrouteAll();
  await syncNow(tablet);
  await expectSynced(tablet);
  await goToCases(tablet);
  await expect(text(tablet, 'Smith v. Roe')).toBeVisible();
  await expect(text(tablet, 'Still downloading')).toBeHidden();
});

test('no day is called free during a cut download, on screen or on paper, until the user gives the rest up', async ({
  page,
  openPlanner,
  openProfile,
}) => {
  await openPlanner(page, { seed });
  const { credentials } = await createAccount(page);
  const tablet = await openProfile('tablet');
  await openPlanner(tablet);
  await addCase(tablet, { Title: 'Re Alder' });
  await tablet.context().route('**/sync/pull*', (route) => route.abort());
  await submitSignIn(tablet, credentials);
  await expect(text(tablet, 'Still downloading your planner.')).toBeVisible();

  await showDay(tablet, '2040-03-05');
  await auditScreen(tablet, 'not-yet-whole-day');
  await expect(text(tablet, 'Nothing scheduled')).toBeHidden();
  await openSheet(tablet);
  await expect(preview(tablet)).toContainText('This device is still downloading the planner, so this may be incomplete.');

  await openCase(tablet, 'Re Alder');
  await auditScreen(tablet, 'not-yet-whole-case');
  await expect(text(tablet, 'Nothing ahead')).toBeHidden();
  await press(tablet, 'Add meeting');
  await fill(tablet, { Subject: 'Conference', Date: '2040-03-06', Time: '10:00' });
  await expect(text(tablet, 'More may still be downloading')).toBeVisible();
  await auditScreen(tablet, 'not-yet-whole-form');
  await press(tablet, 'Save');
  await expect(button(tablet, 'Save')).toBeHidden();

  await goToSettings(tablet);
  await press(tablet, 'Sign out');
  await expect(text(tablet, 'Some of your planner was never downloaded. Sign in to get the rest.')).toBeVisible();
  await auditScreen(tablet, 'never-downloaded');
  await press(tablet, 'Go on without it');
  await press(tablet, 'Keep what is here');
  await expect(text(tablet, 'never downloaded')).toBeHidden();
  await showDay(tablet, '2040-03-05');
  await expect(text(tablet, 'Nothing scheduled')).toBeVisible();
});

test('a restore shows a case that synced during its preview before it takes that case away', async ({ page, openPlanner, openProfile }) => {
  await openPlanner(page, { seed });
  const { credentials } = await createAccount(page);
  await expect(text(page, /^Last backup/)).toBeVisible();
  await addCase(page, { Title: 'Re Alder' });
  await goToSettings(page);
  await press(page, 'Restore from backup');
  await text(page, /^1 case/).click();
  await expect(button(page, 'Will go (1)')).toBeVisible();

  const tablet = await openProfile('tablet');
  await openPlanner(tablet);
  await signIn(tablet, credentials);
  const arrived = page.waitForResponse(async (reply) => reply.url().includes('/sync/pull') && (await reply.text()).includes('"entity":"case"'));
  await addCase(tablet, { Title: 'Abbott estate' });
  await arrived;
  await press(page, 'Restore');
  await expect(text(page, 'Your planner has changed meanwhile, so nothing was restored.')).toBeVisible();
  await expect(text(page, 'Abbott estate')).toBeVisible();
  await press(page, 'Restore');
  await expect(text(page, 'Restored: 2 records changed')).toBeVisible();
});
