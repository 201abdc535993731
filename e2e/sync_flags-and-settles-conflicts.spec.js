const { expect, test } = require('./fixtures');
const { createAccount, expectSynced, goToSettings, signIn, syncNow } = require('./steps/account');
const { auditScreen } = require('./steps/audit');
const { addCase, openCase } = require('./steps/cases');
const { button, goToTab, press, text } = require('./steps/common');
const { addHearing, goToDay, rows, saveForm } = require('./steps/hearings');
const { openSheet, preview } = require('./steps/sheet');

test.describe.configure({ timeout: 300000 });

const YEAR = new Date().getFullYear() + 1;

const seed = async (draft) => {
  const parentId = await draft.create('case', { title: 'Smith v. Roe' });
  await draft.create('hearing', { date: `${YEAR}-03-03`, time: '09:30', purpose: 'Trial' }, { parentId });
};

const moveHearing = async (page, values) => {
  await goToDay(page, `${YEAR}-03-03`);
  await rows(page, /Trial/).first().click();
  await press(page, 'Edit');
  await saveForm(page, values);
};

test('a date changed on two devices is flagged on both days and both sheets, until one tap settles it', async ({
  page,
  openPlanner,
  openProfile,
}) => {
  const tablet = await openProfile('tablet');
  await openPlanner(page, { seed });
  await openPlanner(tablet);
  await signIn(tablet, (await createAccount(page)).credentials);

  await page.context().setOffline(true);
  await moveHearing(page, { Date: `${YEAR}-03-10`, 'Court room': '4B' });
  await moveHearing(tablet, { Date: `${YEAR}-03-12`, 'Court room': '7' });
  await goToSettings(tablet);
  await expectSynced(tablet);
  await goToSettings(page);
  await expect(button(page, 'Sync: Offline. 1 change waiting.')).toBeVisible();
  await auditScreen(page, 'sync-offline');
  await page.context().setOffline(false);
  await expectSynced(page);

  for (const day of ['10', '12']) {
    await goToDay(page, `${YEAR}-03-${day}`);
    await expect(rows(page, /Trial.*Date conflict: 12 Mar.* or 10 Mar/)).toBeVisible();
    await openSheet(page);
    await expect(preview(page)).toContainText('Date conflict');
  }

  await goToDay(page, `${YEAR}-03-10`);
  await auditScreen(page, 'review-notice');
  await press(page, 'Needs review 1');
  await expect(text(page, /^Set on this device, \d+ \w+ \d{4}, \d\d:\d\d$/)).toHaveCount(2);
  await expect(text(page, /^Set on (?!this device|another device)/)).toHaveCount(2);
  await auditScreen(page, 'review-conflicts');
  await press(page, `Keep 12 Mar ${YEAR}, 09:30`);
  await expect(button(page, `Keep 10 Mar ${YEAR}, 09:30`)).toBeHidden();
  await press(page, 'Undo');
  await press(page, `Keep 10 Mar ${YEAR}, 09:30`);
  await press(page, 'Keep 7');
  await expect(text(page, 'Nothing to review')).toBeVisible();
  await auditScreen(page, 'review-empty');

  await goToSettings(page);
  await expectSynced(page);
  await syncNow(tablet);
  await goToDay(tablet, `${YEAR}-03-10`);
  await expect(rows(tablet, /Trial/)).toBeVisible();
  await expect(text(tablet, 'Date conflict')).toBeHidden();
  await goToDay(tablet, `${YEAR}-03-12`);
  await expect(text(tablet, 'Nothing scheduled')).toBeVisible();
});

test('a postponement against a move is asked as whole stories, and the one kept is what the diary holds', async ({ page, openPlanner }) => {
  await openPlanner(page, {
    now: '2027-03-01T09:00:00Z',
    seed: async (draft) => {
      const parentId = await draft.create('case', { title: 'Smith v. Roe' });
      const add = (values) => draft.create('hearing', { purpose: 'Trial', ...values }, { parentId });
      await draft.create('device', { name: 'Chambers iPad' }, { id: 'device-tablet' });
      const previousId = await add({ date: '2027-03-05', state: 'postponed', postponeReason: 'Judge ill' });
      await add({ date: '2027-04-07', previousId });
      const slot = await draft.slot(previousId);
      slot.document.seen.tablet = 1;
      slot.document.edits.push({ by: 'tablet', seq: 1, at: draft.stamp.at + 1, values: { startsAt: ['2027-04-21', null], state: 'scheduled' } });
    },
  });
  await goToDay(page, '2027-04-07');
  await rows(page, /Trial.*Date conflict: 21 Apr 2027 or 7 Apr 2027/).click();
  await auditScreen(page, 'hearing-disputed');
  await press(page, 'Say which is right');
  await expect(text(page, 'From 5 Mar 2027 · Judge ill')).toBeVisible();
  await expect(text(page, /^Set on Chambers iPad/)).toBeVisible();
  await auditScreen(page, 'review-stories');
  await press(page, 'Keep Moved to 21 Apr 2027');
  await goToDay(page, '2027-04-21');
  await expect(rows(page, /Trial/)).toHaveText([/Trial$/]);
  await goToDay(page, '2027-04-07');
  await expect(text(page, 'Nothing scheduled')).toBeVisible();
});

test('a contested delete, an arrival, a refused change and unreadable rows each say what happened and offer a way on', async ({
  page,
  openPlanner,
}) => {
  await openPlanner(page, {
    seed: async (draft) => {
      const parentId = await draft.create('case', { title: 'Smith v. Roe' });
      const noteId = await draft.create('note', { parentType: 'case', text: 'Call the clerk' }, { parentId });
      const archivedId = await draft.create('case', { title: 'Doe v. Poe' });
      const deadlineId = await draft.create('deadline', { date: `${YEAR}-05-01`, description: 'File appeal' }, { parentId: archivedId });
      draft.put(await draft.slot(archivedId), { status: ['archived', 1] }, () => true);
      const fromTablet = async (id, values) => {
        const slot = await draft.slot(id);
        slot.document.seen.tablet = 1;
        slot.document.edits.push({ by: 'tablet', seq: 1, at: draft.stamp.at + 1, values });
      };
      await fromTablet(parentId, { deleted: true });
      await fromTablet(noteId, { text: 'Bring the bundle' });
      await draft.all('INSERT INTO arrivals VALUES (?)', [deadlineId]);
      await draft.all(`UPDATE changeLog SET parked = 'The record is over 2 MB.' WHERE key = (SELECT key FROM records WHERE id = ?)`, [deadlineId]);
      await draft.all(`INSERT INTO keptAside VALUES ('lost', 'meeting', 1, 'damaged'), (?, 'case', 2, 'newer')`, [archivedId]);
    },
  });
  await press(page, 'Needs review 6');
  await expect(text(page, /^Deleted on another device/)).toBeVisible();
  await auditScreen(page, 'review-disputes');
  await press(page, 'Keep Smith v. Roe');
  await press(page, 'Keep both');
  await expect(text(page, 'which is right?')).toBeHidden();
  await auditScreen(page, 'review-others');
  for (const answer of ['Try again', 'Unarchive case', 'Leave it out']) {
    await press(page, answer);
    await expect(button(page, answer)).toBeHidden();
  }
  await expect(text(page, 'Update the app on this device')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, 'Needs review 1')).toBeVisible();
  await openCase(page, 'Smith v. Roe');
  await expect(text(page, /Call the clerk\s+Bring the bundle/).first()).toBeVisible();
});

test('behind a captive portal the dot names the trouble, the edit waits, and "Sync now" recovers', async ({ page, openPlanner }) => {
  await openPlanner(page);
  await createAccount(page);
  await page.context().route('**/sync/**', (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Court Wi-Fi</h1>' }));
  await addCase(page, { Title: 'Smith v. Roe' });
  await goToTab(page, 'Agenda');
  const dot = page.getByRole('button', { name: /sign-in page.* 1 change waiting/ });
  await expect(dot).toBeVisible();
  await auditScreen(page, 'sync-failed');
  await dot.click();
  await expect(text(page, /Last synced \d/)).toBeVisible();
  await auditScreen(page, 'sync-explained');
  await page.context().unroute('**/sync/**');
  await press(page, 'Sync now');
  await expect(button(page, 'Sync: Up to date')).toBeVisible();
});

test('with no account, the planner requests nothing but its own files', async ({ page, openPlanner, server }) => {
  const requested = [];
  page.context().on('request', (request) => requested.push(`${request.method()} ${request.url().replace(server.url, '')}`));
  await page.clock.install();
  await openPlanner(page);
  await addCase(page, { Title: 'Smith v. Roe' });
  await addHearing(page, { Date: `${YEAR}-03-03` });
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  for (const tab of ['Agenda', 'Contacts', 'Accounts', 'Settings']) await goToTab(page, tab);
  await page.clock.runFor('03:00');
  await openCase(page, 'Smith v. Roe');

  const ownFile = /^GET \/($|[\w./-]+\.(js|html|css|wasm|ttf|png|svg|webmanifest)\b)/;
  expect(requested.filter((request) => !ownFile.test(request))).toEqual([]);
  expect(requested).toContain('GET /');
  await expect(page.getByRole('button', { name: /^Sync/ })).toBeHidden();
});
