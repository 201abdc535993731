const { test, expect } = require('./fixtures');
const { addEntry, figure } = require('./steps/accounts');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { button, fill, goToTab, press, pressMore, text } = require('./steps/common');

const now = '2027-03-01T09:00:00Z';

const seed = async (draft) => {
  const parentId = await draft.create('case', { title: 'Smith v. Roe' });
  await draft.create('hearing', { date: '2027-03-09', time: '09:30', purpose: 'Trial' }, { parentId });
  await draft.create('meeting', { date: '2027-03-05', time: '14:00', durationMin: 60, subject: 'Conference' }, { parentId });
  await draft.create('deadline', { date: '2027-02-26', description: 'Return the papers' }, { parentId });
  await draft.create('case', { title: 'Abbott estate' });
};

test('archiving offers to close what is open, and leaves only notes and the ledger to change', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await openCase(page, 'Smith v. Roe');
  await pressMore(page, 'Archive');
  await expect(text(page, '3 items are still open')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Close them all' }).click();
  await page.getByRole('checkbox', { name: 'Close Return the papers' }).click();
  await expect(text(page, 'Will be cancelled')).toHaveCount(2);
  await auditScreen(page, 'archive');
  await press(page, 'Archive');
  await press(page, 'Dismiss');

  await expect(button(page, 'Unarchive')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Add|Link|Edit)\b/ })).toHaveCount(2);
  await addEntry(page, 'Income', { Amount: '40' });
  await expect(figure(page, 'Balance £40.00')).toBeVisible();

  await goToTab(page, 'Agenda');
  await expect(page.getByRole('button', { name: /^Overdue.*Return the papers Archived/ })).toBeVisible();
  await fill(page, { 'Go to date': '2027-03-09' });
  await expect(page.getByRole('button', { name: /Trial.*cancelled.*Archived/i })).toBeVisible();

  await goToTab(page, 'Cases');
  await press(page, 'Unarchive');
  await expect(button(page, 'Add hearing')).toBeVisible();
});

test('the form’s status leads to the same step', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await openCase(page, 'Abbott estate');
  await press(page, 'Edit');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await press(page, 'Save');
  await expect(text(page, 'Nothing is left open')).toBeVisible();
  await auditScreen(page, 'archive-empty');
  await press(page, 'Archive');
  await expect(button(page, 'Unarchive')).toBeVisible();
});

test('archiving several from Needs attention leaves out a case whose hearing waits, and names the balances', async ({ page, openPlanner }) => {
  const idleCases = async (draft) => {
    const [alder, birch] = [await draft.create('case', { title: 'Re Alder' }), await draft.create('case', { title: 'Re Birch' })];
    await draft.create('case', { title: 'Re Cedar' });
    await draft.create('hearing', { date: '2027-02-01', state: 'postponed', purpose: 'Trial' }, { parentId: alder });
    await draft.create('ledgerEntry', { date: '2027-01-04', type: 'income', amountMinor: 25000, currency: 'GBP' }, { parentId: birch });
  };
  await openPlanner(page, { now, seed: idleCases });
  await page.getByRole('button', { name: /needs? attention/i }).click();
  await page.getByRole('button', { name: 'Choose several' }).last().click();
  await page.getByRole('checkbox', { name: 'All 2' }).click();
  await press(page, 'Settle');
  await press(page, 'Archive');
  await expect(text(page, 'Re Birch has a balance of £250.00.')).toBeVisible();
  await auditScreen(page, 'archive-several');
  await press(page, 'Archive');
  await expect(text(page, '2 cases archived')).toBeVisible();
  await expect(button(page, 'Set new date')).toBeVisible();
});
