const { test, expect } = require('./fixtures');
const { addEntry, figure } = require('./steps/accounts');
const { auditScreen } = require('./steps/audit');
const { addCase, openCase } = require('./steps/cases');
const { button, fill, goOffline, goToTab, press, pressMore, text } = require('./steps/common');
const { keepEnglish } = require('./steps/language');

test('Acceptance 5: Case ledger balance', async ({ page, openPlanner }) => {
  await openPlanner(page);
  await goOffline(page);
  await goToTab(page, 'Accounts');
  await expect(text(page, 'No entries yet')).toBeVisible();
  await auditScreen(page, 'accounts-empty');

  await addCase(page, { Title: 'Smith v. Roe' });
  await addEntry(page, 'Income', { Amount: '1,500.00', Category: 'Fee', Description: 'Advice on merits' });
  await addEntry(page, 'Expense', { Amount: '200.00', Date: '2027-01-04', Category: 'Court fee' });
  await expect(figure(page, 'Balance £1,300.00')).toBeVisible();

  await goToTab(page, 'Accounts');
  await page.getByRole('button', { name: 'Smith v. Roe' }).click();
  await expect(figure(page, 'Expense -£200.00')).toBeVisible();
  await auditScreen(page, 'ledger');
});

test('Acceptance 6: Archive totals', async ({ page, openPlanner }) => {
  const seed = async (draft) => {
    for (const [title, type, amountMinor] of [
      ['Abbott estate', 'income', 10000],
      ['Oak v. Elm', 'expense', 3000],
      ['Smith v. Roe', 'income', 50000],
    ]) {
      const parentId = await draft.create('case', { title });
      await draft.create('ledgerEntry', { date: '2027-01-04', type, amountMinor, currency: 'GBP' }, { parentId });
    }
  };
  await openPlanner(page, { seed });
  for (const title of ['Abbott estate', 'Oak v. Elm']) {
    await openCase(page, title);
    await pressMore(page, 'Archive');
    await expect(page.getByText('Its ledger has a balance of')).toBeVisible();
    await press(page, 'Archive');
    await expect(button(page, 'Unarchive')).toBeVisible();
    await press(page, 'Dismiss');
  }
  await goToTab(page, 'Accounts');
  await expect(figure(page, 'Balance £570.00')).toBeVisible();
  await auditScreen(page, 'accounts');
  await goToTab(page, 'Archive');
  await expect(figure(page, 'Balance £70.00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Case balance' })).toHaveText([/Abbott.*£100.00/, /Oak.*-£30.00/]);
  await goToTab(page, 'Active');
  await expect(figure(page, 'Balance £500.00')).toBeVisible();
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('an ambiguous amount is refused, currencies stay apart, and an entry can be edited and deleted', async ({ page, openPlanner }) => {
    const chooseCurrency = async (search, name) => {
      await fill(page, { 'Search currencies': search });
      await page.getByRole('button', { name }).last().click();
    };
    await keepEnglish(page);
    await openPlanner(page);
    await addCase(page, { Title: 'Smith v. Roe' });
    await press(page, 'Add entry');
    await fill(page, { Amount: '1,500' });
    await expect(text(page, '“1,500” could mean thousands or decimals. Type 1500 or 1,50.')).toBeVisible();
    await press(page, 'Save');
    await expect(text(page, 'Check the marked field.')).toBeVisible();
    await auditScreen(page, 'entry-form');
    await fill(page, { Amount: '1.500', Category: 'Fee' });
    await expect(text(page, 'Read as 1.500,00 €')).toBeVisible();
    await press(page, 'Save');

    await goToTab(page, 'Settings');
    await page.getByRole('button', { name: 'Default currency' }).click();
    await chooseCurrency('yen', 'JPY, Yen');
    await expect(page.getByRole('button', { name: /Default currency.*JPY/ })).toBeVisible();
    await goToTab(page, 'Cases');
    await addEntry(page, 'Expense', { Amount: '800', Category: 'Courier' });
    await expect(figure(page, 'Balance in EUR 1.500,00 €')).toBeVisible();
    await expect(figure(page, 'Balance in JPY -800 ¥')).toBeVisible();
    await auditScreen(page, 'ledger-section');

    await page.getByRole('button', { name: 'Courier' }).click();
    await press(page, 'Delete ledger entry');
    await press(page, 'Dismiss');
    await page.getByRole('button', { name: 'Fee Income' }).click();
    await fill(page, { Amount: '99,9' });
    await page.getByRole('button', { name: /^Currency/ }).click();
    await auditScreen(page, 'currencies');
    await chooseCurrency('switzerland', 'CHF, Swiss Franc');
    await press(page, 'Save');
    await expect(figure(page, 'Balance 99,90 CHF')).toBeVisible();
  });
});
