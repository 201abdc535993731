const { randomUUID } = require('crypto');
const { expect } = require('@playwright/test');
const { button, fill, goToTab, press, text } = require('./common');

const RECOVERY_CODE = /^\w{4}(-\w{4}){7}$/;

/** A second press on a tab returns to its list. */
const goToSettings = async (page) => {
  await goToTab(page, 'Settings');
  await goToTab(page, 'Settings');
  await expect(button(page, 'Save backup file')).toBeVisible();
};

const newCredentials = () => ({ 'E-mail': `${randomUUID().slice(0, 8)}@example.org`, Password: 'four words of law' });

/** Sync has nothing left to do. It looks at Settings, which must be on show. */
const expectSynced = (page) => expect(text(page, /^Up to date$/).last()).toBeVisible();

/** Returns `{ credentials, code }`, and ends on Settings once synced. */
const createAccount = async (page, credentials = newCredentials()) => {
  await goToSettings(page);
  await press(page, 'Create account');
  await fill(page, credentials);
  await press(page, 'Create account');
  const code = await text(page, RECOVERY_CODE).textContent();
  await press(page, 'Continue');
  await expectSynced(page);
  return { credentials, code };
};

const submitSignIn = async (page, credentials) => {
  await goToSettings(page);
  await press(page, 'Sign in');
  await fill(page, credentials);
  await press(page, 'Sign in');
};

const signIn = async (page, credentials) => {
  await submitSignIn(page, credentials);
  await expectSynced(page);
};

/** Presses "Sync now", and waits for the server's answer. */
const syncNow = async (page) => {
  await goToSettings(page);
  await Promise.all([page.waitForResponse(/\/sync\/(pull|push)/), press(page, 'Sync now')]);
};

module.exports = { RECOVERY_CODE, createAccount, expectSynced, goToSettings, newCredentials, signIn, submitSignIn, syncNow };
