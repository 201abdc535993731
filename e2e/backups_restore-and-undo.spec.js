const fs = require('fs');
const { expect, test } = require('./fixtures');
const { createAccount, goToSettings } = require('./steps/account');
const { auditScreen } = require('./steps/audit');
const { addCase, goToCases, openCase } = require('./steps/cases');
const { button, fill, press, pressMore, text } = require('./steps/common');

const PASSPHRASE = 'seven green ledgers';

const seed = async (draft) => {
  const parentId = await draft.create('case', { title: 'Smith v. Roe' });
  await draft.create('hearing', { date: '2131-03-03', time: '09:30', purpose: 'Directions' }, { parentId });
  await draft.create('note', { parentType: 'case', text: 'Counsel is briefed' }, { parentId });
  await draft.create('deadline', { date: '2131-02-20', description: 'File the bundle' }, { parentId });
};

const chooseFile = async (page, buffer) => {
  await goToSettings(page);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Restore from file')]);
  await chooser.setFiles({ name: 'planner.lcpbackup', mimeType: 'application/octet-stream', buffer });
};

test('a cloud backup is listed, previewed, restored and undone', async ({ page, openPlanner }) => {
  await openPlanner(page, { seed });
  await createAccount(page);
  await expect(text(page, /^Last backup a few seconds ago/)).toBeVisible();
  await press(page, 'Back up now');
  await expect(text(page, 'nothing has changed since the last backup')).toBeVisible();
  await press(page, 'Dismiss');

  await openCase(page, 'Smith v. Roe');
  await pressMore(page, 'Delete case');
  await press(page, 'Delete');
  await press(page, 'Dismiss');
  await addCase(page, { Title: 'Re Alder' });
  await goToSettings(page);
  await press(page, 'Back up now');
  await press(page, 'Dismiss');

  await press(page, 'Restore from backup');
  await expect(text(page, /^Chrom.* on Linux$/)).toHaveCount(2);
  await auditScreen(page, 'backup-list');
  await text(page, '1 case, 1 hearing, 1 deadline, 1 note').click();
  for (const name of ['Will go (1)', 'Will come back (4)']) await expect(button(page, name)).toBeVisible();
  for (const name of ['Re Alder', 'Directions', 'File the bundle']) await expect(text(page, name)).toBeVisible();
  await auditScreen(page, 'restore-preview');
  await press(page, 'Restore');
  await expect(text(page, 'Restored: 5 records changed')).toBeVisible();
  await press(page, 'Dismiss');
  await goToCases(page);
  await expect(text(page, 'Smith v. Roe')).toBeVisible();
  await expect(text(page, 'Re Alder')).toHaveCount(0);

  await page.reload();
  await goToSettings(page);
  await button(page, 'Undo restore').scrollIntoViewIfNeeded();
  await auditScreen(page, 'settings-backups');
  await press(page, 'Undo restore');
  await expect(button(page, 'Will go (4)')).toBeVisible();
  await expect(text(page, 'Counsel is briefed')).toBeVisible();
  await auditScreen(page, 'undo-preview');
  await press(page, 'Undo restore');
  await expect(text(page, 'Restore undone')).toBeVisible();
  await expect(button(page, 'Undo restore')).toHaveCount(0);
  await goToCases(page);
  await expect(text(page, 'Re Alder')).toBeVisible();
  await expect(text(page, 'Smith v. Roe')).toHaveCount(0);
});

test('with no account, a backup file carries the planner to another browser, and bad files change nothing', async ({ openPlanner, openProfile }) => {
  const [old, fresh] = [await openProfile('old'), await openProfile('fresh')];
  await openPlanner(old, { seed });
  await openPlanner(fresh);
  const calls = [];
  for (const page of [old, fresh]) page.on('request', (request) => request.resourceType() === 'xhr' && calls.push(request.url()));

  await goToSettings(old);
  await expect(text(old, 'This device holds the only copy')).toBeVisible();
  await press(old, 'Save backup file');
  await fill(old, { Passphrase: PASSPHRASE, 'Type it again': 'seven green lodgers' });
  await press(old, 'Save');
  await expect(text(old, 'The two passphrases differ.')).toBeVisible();
  await auditScreen(old, 'save-backup-file');
  await fill(old, { 'Type it again': PASSPHRASE });
  const [download] = await Promise.all([old.waitForEvent('download'), press(old, 'Save')]);
  expect(download.suggestedFilename()).toMatch(/^planner-backup-\d{4}-\d\d-\d\d\.lcpbackup$/);
  await expect(text(old, 'Last saved a few seconds ago')).toBeVisible();
  await expect(text(old, 'This device holds the only copy')).toHaveCount(0);
  const file = fs.readFileSync(await download.path());

  await chooseFile(fresh, file.subarray(0, -20));
  await expect(text(fresh, 'This backup is cut short')).toBeVisible();
  await press(fresh, 'Dismiss');

  await chooseFile(fresh, Buffer.concat([file.subarray(0, -4), Buffer.from('oops')]));
  await fill(fresh, { Passphrase: PASSPHRASE });
  await press(fresh, 'Continue');
  await expect(text(fresh, 'This backup is damaged')).toBeVisible();
  await expect(button(fresh, 'Restore')).toHaveCount(0);

  await chooseFile(fresh, file);
  await fill(fresh, { Passphrase: 'a wrong guess' });
  await press(fresh, 'Continue');
  await expect(text(fresh, 'This is not the passphrase')).toBeVisible();
  await auditScreen(fresh, 'open-backup-file');
  await fill(fresh, { Passphrase: PASSPHRASE });
  await press(fresh, 'Continue');
  await press(fresh, 'Restore');
  await expect(text(fresh, 'Restored: 4 records changed')).toBeVisible();
  await openCase(fresh, 'Smith v. Roe');
  expect(calls).toEqual([]);
});
