const { expect, test } = require('./fixtures');
const { RECOVERY_CODE, createAccount, expectSynced, goToSettings, newCredentials, signIn, submitSignIn, syncNow } = require('./steps/account');
const { auditScreen } = require('./steps/audit');
const { addCase, goToCases, openCase } = require('./steps/cases');
const { button, field, fill, press, text } = require('./steps/common');

const seed = (draft) => draft.create('case', { title: 'Smith v. Roe' });

const expectNoCases = async (page) => {
  await goToCases(page);
  await expect(text(page, 'No cases yet')).toBeVisible();
};

test('creating an account checks the form, and shows a recovery code that must be confirmed', async ({ page, openPlanner, server }) => {
  await openPlanner(page, { seed });
  await goToSettings(page);
  await button(page, 'Restore from file').scrollIntoViewIfNeeded();
  await auditScreen(page, 'settings-signed-out');
  await press(page, 'Create account');
  await expect(field(page, 'E-mail')).toBeVisible();
  await expect(field(page, 'Server address')).toHaveCount(0);
  await press(page, 'Use another server');
  await expect(field(page, 'Server address')).toHaveValue(server.url);
  await fill(page, { 'E-mail': 'imogen', Password: 'short', 'Server address': 'http://planner.example.com' });
  await press(page, 'Create account');
  for (const message of ['Enter an address like name@', 'Use 10 characters or more', 'Use an https address'])
    await expect(text(page, message)).toBeVisible();
  await auditScreen(page, 'create-account');

  await fill(page, { ...newCredentials(), 'Server address': server.url });
  await press(page, 'Create account');
  const code = await text(page, RECOVERY_CODE).textContent();
  await auditScreen(page, 'recovery-code');
  await press(page, 'Print');
  await expect(page.frameLocator('iframe').getByText(code)).toBeAttached();
  await press(page, 'Back');
  await expect(text(page, 'Have you kept the code?')).toBeVisible();
  await press(page, 'Cancel');

  await page.reload();
  await goToSettings(page);
  await expect(text(page, 'You have not confirmed keeping your recovery code')).toBeVisible();
  await press(page, 'New recovery code');
  await fill(page, { 'Current password': newCredentials().Password });
  await auditScreen(page, 'new-recovery-code');
  await press(page, 'Make a new code');
  await expect(text(page, RECOVERY_CODE)).not.toHaveText(code);
  await press(page, 'Continue');
  await expectSynced(page);
  await expect(text(page, 'You have not confirmed')).toHaveCount(0);
  await button(page, 'Delete cloud account').scrollIntoViewIfNeeded();
  await auditScreen(page, 'settings-signed-in');
});

test('a password change, a remote sign-out and a recovery each leave the other device working and asking', async ({ openPlanner, openProfile }) => {
  const [a, b] = [await openProfile('a'), await openProfile('b')];
  await openPlanner(a, { seed });
  await openPlanner(b);
  const { credentials, code } = await createAccount(a);
  await submitSignIn(b, { ...credentials, Password: 'not the password' });
  await expect(text(b, 'The e-mail address or the password is wrong.')).toBeVisible();
  await auditScreen(b, 'sign-in');
  await signIn(b, credentials);

  await press(a, 'Change password');
  await fill(a, { 'Current password': credentials.Password, 'New password': 'five newer words of law' });
  await auditScreen(a, 'change-password');
  await press(a, 'Set new password');
  await expect(text(a, 'Password changed')).toBeVisible();

  await goToSettings(b);
  await expect(text(b, 'Your password was changed on another device')).toBeVisible();
  await auditScreen(b, 'settings-refused');
  await addCase(b, { Title: 'Re Alder' });
  await goToSettings(b);
  await press(b, 'Enter password');
  await fill(b, { Password: 'five newer words of law' });
  await b.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expectSynced(b);
  await openCase(a, 'Re Alder');

  await goToSettings(a);
  await press(a, 'Devices');
  await expect(text(a, 'This device')).toBeVisible();
  await expect(text(a, /^Chrom.* on Linux 2$/).first()).toBeVisible();
  await press(a, 'Rename this device');
  await fill(a, { 'Device name': ' Chambers  desk' });
  await auditScreen(a, 'device-name');
  await press(a, 'Save');
  await expect(text(a, 'Chambers desk')).toBeVisible();
  await auditScreen(a, 'devices');
  await a.getByRole('button', { name: /^Sign out Chrom/ }).click();
  await press(a, 'Sign it out');
  await expect(text(a, /^Last seen/)).toHaveCount(0);

  await expect(text(b, 'This device was signed out from another one')).toBeVisible();
  await press(b, 'Enter password');
  await press(b, 'Forgotten? Use my recovery code');
  await fill(b, { 'Recovery code': code.toLowerCase(), 'New password': 'the third password' });
  await auditScreen(b, 'recover-account');
  await press(b, 'Set new password');
  await press(b, 'Make a new code');
  await expect(text(b, RECOVERY_CODE)).not.toHaveText(code);
  await press(b, 'Continue');
  await expectSynced(b);
  await expect(button(b, 'Make a new code')).toHaveCount(0);
});

test('when the reply to a sign-up is lost, signing in asks for a new recovery code until there is one', async ({ page, openPlanner }) => {
  await openPlanner(page);
  const credentials = newCredentials();
  await page.route('**/auth/signup', (route) => route.fetch().then(() => route.abort()));
  await goToSettings(page);
  await press(page, 'Create account');
  await fill(page, credentials);
  await press(page, 'Create account');
  await expect(text(page, 'The server cannot be reached.')).toBeVisible();

  await submitSignIn(page, credentials);
  await expect(text(page, 'Make a new recovery code?')).toBeVisible();
  await press(page, 'Cancel');
  await expectSynced(page);
  await button(page, 'Make a new code').scrollIntoViewIfNeeded();
  await auditScreen(page, 'settings-needs-code');
  await press(page, 'Make a new code');
  await fill(page, { 'Current password': credentials.Password });
  await press(page, 'Make a new code');
  await press(page, 'Continue');
  await expectSynced(page);
  await expect(text(page, 'never reached you')).toHaveCount(0);
});

test('signing out keeps the planner and its unsent edits; removing the data warns of them, and spares the account', async ({ page, openPlanner }) => {
  await openPlanner(page, { seed });
  const { credentials } = await createAccount(page);
  await press(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await addCase(page, { Title: 'Re Alder' });
  await signIn(page, credentials);

  await page.context().setOffline(true);
  await addCase(page, { Title: 'Never sent' });
  await goToSettings(page);
  await press(page, 'Sign out and remove data');
  await expect(text(page, '1 change on this device has not been synced')).toBeVisible();
  await press(page, 'Remove data');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectNoCases(page);

  await page.context().setOffline(false);
  await signIn(page, credentials);
  await goToCases(page);
  for (const title of ['Smith v. Roe', 'Re Alder']) await expect(text(page, title)).toBeVisible();
  await expect(text(page, 'Never sent')).toHaveCount(0);
});

test('nothing goes to another account until the user chooses to copy it', async ({ openPlanner, openProfile }) => {
  const [mine, theirs] = [await openProfile('mine'), await openProfile('theirs')];
  await openPlanner(mine, { seed });
  await openPlanner(theirs);
  const first = await createAccount(mine);
  const second = await createAccount(theirs);
  const switchTo = async ({ credentials }, choice) => {
    await submitSignIn(mine, credentials);
    await expect(text(mine, `The records on this device came from ${first.credentials['E-mail']}`)).toBeVisible();
    await press(mine, choice);
  };

  await press(mine, 'Sign out');
  await switchTo(second, 'Cancel');
  await expect(button(mine, 'Create account')).toBeVisible();
  await switchTo(second, 'Remove from this device');
  await expectSynced(mine);
  await syncNow(theirs);
  await expectSynced(theirs);
  for (const page of [mine, theirs]) await expectNoCases(page);

  await goToSettings(mine);
  await press(mine, 'Sign out');
  await signIn(mine, first.credentials);
  await press(mine, 'Sign out');
  await switchTo(second, 'Copy into this account');
  await expectSynced(mine);
  await syncNow(theirs);
  await openCase(theirs, 'Smith v. Roe');
});
