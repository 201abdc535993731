const path = require('path');
const { DatabaseSync } = require('@photostructure/sqlite');
const { expect, test } = require('./fixtures');
const { createAccount, expectSynced, goToSettings, signIn } = require('./steps/account');
const { auditScreen } = require('./steps/audit');
const { addCase, goToCases, openCase } = require('./steps/cases');
const { button, field, fill, goToTab, press, text } = require('./steps/common');

const seed = (draft) => draft.create('case', { title: 'Smith v. Roe' });

/** Every row of every table of the server, as text. */
const serverRows = ({ dataDir }) => {
  const db = new DatabaseSync(path.join(dataDir, 'planner.sqlite'), { readOnly: true });
  const tables = db
    .prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`)
    .all()
    .map(({ name }) => name);
  const rows = tables.flatMap((table) => db.prepare(`SELECT '${table}' AS tableName, * FROM "${table}"`).all());
  db.close();
  return rows.map((row) => JSON.stringify(row));
};

test('Acceptance 9: Cross-device sync', async ({ openPlanner, openProfile }) => {
  const [a, b] = [await openProfile('a'), await openProfile('b')];
  await openPlanner(a, { seed });
  await openPlanner(b);
  await signIn(b, (await createAccount(a)).credentials);
  await openCase(b, 'Smith v. Roe');

  await a.context().setOffline(true);
  await openCase(a, 'Smith v. Roe');
  await press(a, 'Add deadline');
  await fill(a, { Description: 'File the defence', 'Due date': '2031-04-01' });
  await press(a, 'Save');
  await expect(text(a, 'File the defence').first()).toBeVisible();
  await goToSettings(a);
  await expect(text(a, 'Offline. 1 change waiting')).toBeVisible();
  await expect(text(b, 'File the defence')).toHaveCount(0);

  await a.context().setOffline(false);
  await expectSynced(a);
  await expect(text(b, 'File the defence').first()).toBeVisible();
});

test('Acceptance 10: Account deletion', async ({ openPlanner, openProfile, server }) => {
  const [a, b] = [await openProfile('a'), await openProfile('b')];
  await openPlanner(a, { seed });
  await openPlanner(b);
  const { credentials } = await createAccount(a);
  await expect(text(a, /^Last backup a few seconds ago/)).toBeVisible();
  await signIn(b, credentials);

  const { userId } = await a.evaluate(() => JSON.parse(localStorage.account));
  const rowsOfUser = () => serverRows(server).filter((row) => row.includes(userId) || row.includes(credentials['E-mail']));
  expect(rowsOfUser().length).toBeGreaterThan(5);
  expect(serverRows(server).join()).not.toContain('Smith v');

  await press(a, 'Delete cloud account');
  await expect(button(a, 'Delete')).toBeDisabled();
  await fill(a, { 'Type DELETE to confirm': 'DELETE' });
  await press(a, 'Delete');

  await expect(button(a, 'Sign in')).toBeVisible();
  expect(rowsOfUser()).toEqual([]);
  await a.reload();
  await goToSettings(a);
  await expect(button(a, 'Create account')).toBeVisible();
  await openCase(a, 'Smith v. Roe');

  await expect(text(b, 'This account was deleted. Sign out')).toBeVisible();
  await goToTab(b, 'Agenda');
  await b.getByRole('button', { name: /^No account/ }).click();
  await expect(button(b, 'Enter password')).toHaveCount(0);
  await press(b, 'Sign out');
  await expect(b.getByRole('button', { name: /^No account/ })).toHaveCount(0);
  await openCase(b, 'Smith v. Roe');
});

test('offline, the account cannot be deleted', async ({ page, openPlanner }) => {
  await openPlanner(page);
  await createAccount(page);
  await page.context().setOffline(true);
  await press(page, 'Delete cloud account');
  await expect(text(page, 'Connect to delete your cloud account')).toBeVisible();
  await press(page, 'Cancel');

  // The device has a network, but the server does not answer.
  await page.context().setOffline(false);
  await expectSynced(page);
  await page.route('**/account', (route) => route.abort());
  await press(page, 'Delete cloud account');
  await fill(page, { 'Type DELETE to confirm': 'delete' });
  await press(page, 'Delete');
  await expect(text(page, 'Connect to delete your cloud account')).toBeVisible();
  await auditScreen(page, 'delete-account');
  await expect(field(page, 'Type DELETE to confirm')).toHaveValue('delete');
  await page.reload();
  await goToSettings(page);
  await expect(button(page, 'Sign out')).toBeVisible();
});

test('a first sign-in gives the union, and the session outlives the browser', async ({ openPlanner, openProfile }) => {
  const [a, b] = [await openProfile('a'), await openProfile('b')];
  await openPlanner(a, { seed });
  await openPlanner(b);
  await addCase(b, { Title: 'Re Alder' });
  await signIn(b, (await createAccount(a)).credentials);
  await a.context().close();

  const reopened = await openProfile('a');
  await openPlanner(reopened);
  for (const page of [reopened, b]) {
    await goToCases(page);
    for (const title of ['Smith v. Roe', 'Re Alder']) await expect(text(page, title)).toHaveCount(1);
  }
});
