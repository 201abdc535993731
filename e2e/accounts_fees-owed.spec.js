const { expect, test } = require('./fixtures');
const { figure } = require('./steps/accounts');
const { auditScreen } = require('./steps/audit');
const { button, fill, goToTab, press, text } = require('./steps/common');
const { preview } = require('./steps/sheet');

const now = new Date('2027-01-20T10:00:00Z');

const seed = async (draft) => {
  const parentId = await draft.create('case', { title: 'Smith v. Roe', client: 'Zoë Smith' });
  const enter = (values) => draft.create('ledgerEntry', { type: 'income', currency: 'GBP', ...values }, { parentId });
  await enter({ date: '2026-11-02', amountMinor: 50000, description: 'Retainer' });
  await enter({ date: '2026-12-01', amountMinor: 150000, description: 'Invoice 14', category: 'Fee', unpaid: true });
  await enter({ date: '2027-01-09', type: 'expense', amountMinor: 7700, description: 'Team lunch, do not bill' });
};

const openLedger = (page) => page.getByRole('button', { name: 'Smith v. Roe' }).click();

test('a bill is owed until it is paid, in part or in whole, and the balance stays', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await goToTab(page, 'Accounts');
  await expect(figure(page, 'Unpaid £1,500.00')).toBeVisible();
  await auditScreen(page, 'fees-accounts');
  await page.getByRole('radio', { name: 'By month' }).click();
  await expect(text(page, 'December 2026')).toBeVisible();
  await auditScreen(page, 'fees-by-month');
  await page.getByRole('radio', { name: 'By category' }).click();
  await expect(text(page, 'No category')).toBeVisible();

  await press(page, 'Owed to you');
  await expect(text(page, '50 days, since 1 Dec 2026')).toBeVisible();
  await auditScreen(page, 'fees-owed');
  await openLedger(page);
  await press(page, 'Mark paid: Invoice 14');
  await fill(page, { Amount: '2,000' });
  await press(page, 'Save');
  await expect(text(page, 'This is more than is unpaid.')).toBeVisible();
  await auditScreen(page, 'fees-mark-paid');
  await fill(page, { Amount: '600' });
  await press(page, 'Save');
  await expect(text(page, 'Part paid: £900.00 unpaid')).toBeVisible();
  await expect(figure(page, 'Balance £1,923.00')).toBeVisible();
  await auditScreen(page, 'fees-ledger');

  await press(page, 'Mark paid: Invoice 14');
  await press(page, 'Save');
  await expect(text(page, /^Paid$/)).toBeVisible();
  await press(page, 'Undo');
  await expect(figure(page, 'Unpaid £900.00')).toBeVisible();

  await text(page, 'Invoice 14').click();
  await auditScreen(page, 'fees-payments');
  await press(page, 'Remove £600.00 paid on 20 Jan 2027');
  await page.getByRole('switch', { name: 'Unpaid', checked: true }).click();
  await press(page, 'Save');
  await expect(button(page, 'Add entry')).toBeVisible();
  await press(page, 'Back');
  await expect(text(page, 'Nothing is owed')).toBeVisible();
});

test('a statement first shows which entries go, and shares its period with its ledger', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await goToTab(page, 'Accounts');
  await openLedger(page);
  await press(page, 'Statement');
  await expect(preview(page)).toContainText(/Billed:?\s*£2,000.00.*Paid:?\s*£500.00.*Due:?\s*£1,500.00/s);
  await press(page, 'E-mail');
  await page.getByRole('checkbox', { name: 'Team lunch, do not bill' }).click();
  await auditScreen(page, 'fees-which-entries');
  await Promise.all([page.waitForEvent('download'), press(page, 'Continue')]);
  await expect(preview(page)).not.toContainText('lunch');
  await auditScreen(page, 'fees-statement');
  await Promise.all([page.waitForEvent('download'), press(page, 'E-mail')]);

  await press(page, 'Period: All time');
  await page.getByRole('radio', { name: '2027' }).click();
  await press(page, 'Back');
  await expect(figure(page, 'Balance -£77.00')).toBeVisible();
  await expect(text(page, 'Kept off the statement')).toBeVisible();
  await press(page, 'Show 2 entries outside this period');
  await expect(text(page, 'Retainer')).toBeVisible();
});
