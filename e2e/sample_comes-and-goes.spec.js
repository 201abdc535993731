const { test, expect } = require('./fixtures');
const { createAccount, expectSynced, goToSettings, newCredentials, signIn } = require('./steps/account');
const { auditScreen } = require('./steps/audit');
const { addCase, goToCases, openCase } = require('./steps/cases');
const { button, fill, goToTab, press, text } = require('./steps/common');
const { addHearing } = require('./steps/hearings');

test('the sample practice is dated around today, and one tap removes it without trace', async ({ page, openPlanner }) => {
  await openPlanner(page);
  await press(page, 'Try a sample practice');
  await expect(text(page, 'Harlow v. Brightwater Homes').first()).toBeVisible();
  await expect(text(page, 'File the inventory')).toBeVisible();
  await auditScreen(page, 'sample-day');
  await goToTab(page, 'Settings');
  await auditScreen(page, 'settings');
  await addCase(page, { Title: 'Smith v. Roe' });

  await goToTab(page, 'Agenda');
  await press(page, 'Remove sample');
  await expect(text(page, 'Nothing scheduled')).toBeVisible();
  await goToCases(page);
  await expect(page.getByRole('button', { name: / v\. |Estate/ })).toHaveText([/Smith v. Roe/]);
  await goToSettings(page);
  await press(page, 'Recently deleted');
  await expect(text(page, 'Nothing deleted')).toBeVisible();
});

test('removing a sample that was worked in asks first', async ({ page, openPlanner }) => {
  await openPlanner(page);
  await press(page, 'Try a sample practice');
  await openCase(page, 'Estate of Henri Duval');
  await addHearing(page, { Date: '2031-03-18' });
  await goToTab(page, 'Agenda');
  await press(page, 'Remove sample');
  await expect(text(page, 'What you added to its cases')).toBeVisible();
  await press(page, 'Cancel');
  await expect(button(page, 'Remove sample')).toBeVisible();
});

test('signing in removes the sample first, so that it never reaches the account', async ({ openPlanner, openProfile }) => {
  const [first, second] = [await openProfile('first'), await openProfile('second')];
  const credentials = newCredentials();
  await openPlanner(first);
  await createAccount(first, credentials);

  await openPlanner(second);
  await press(second, 'Try a sample practice');
  await addCase(second, { Title: 'Smith v. Roe' });
  await goToSettings(second);
  await press(second, 'Sign in');
  await fill(second, credentials);
  await press(second, 'Sign in');
  await second.getByRole('dialog').getByRole('button', { name: 'Remove sample' }).click();
  await expectSynced(second);

  const third = await openProfile('third');
  await openPlanner(third);
  await signIn(third, credentials);
  await goToCases(third);
  await expect(third.getByRole('button', { name: / v\. |Estate/ })).toHaveText([/Smith v. Roe/]);
});
