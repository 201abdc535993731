const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { field, fill, press, text } = require('./steps/common');
const { row, showDay } = require('./steps/items');

const now = '2027-03-01T09:00:00Z';

const addEntry = async (page) => {
  await page.getByRole('button', { name: 'Add item' }).first().click();
  await page.getByRole('button', { name: /^Personal entry/ }).click();
};

test('a first meeting is a private entry, and becomes a case', async ({ page, openPlanner }) => {
  await openPlanner(page, { now });
  await addEntry(page);
  await expect(page.getByRole('switch', { name: 'Private' })).toBeChecked();
  await auditScreen(page, 'personal-form');
  await press(page, 'Save');
  await expect(text(page, 'Enter a title.')).toBeVisible();
  await fill(page, { Title: 'Ms Okafor', Time: '15:00', Duration: '45' });
  await press(page, 'More');
  await fill(page, { Place: 'Chambers', Details: 'Boundary dispute' });
  await press(page, 'Save');
  await expect(row(page, 'Ms Okafor')).toContainText('15:00 – 15:45 · Chambers');

  await row(page, 'Ms Okafor').click();
  await expect(text(page, 'it says only “Busy”')).toBeVisible();
  await auditScreen(page, 'personal-detail');
  await press(page, 'Make it a case');
  await fill(page, { Title: 'Okafor v. Lane' });
  await auditScreen(page, 'personal-make-case');
  await press(page, 'Save');
  await expect(text(page, 'Meetings (1)')).toBeVisible();
  await showDay(page, '2027-03-01');
  await expect(row(page, 'Ms Okafor')).toHaveText([/Okafor v. Lane/]);
});

test('a week away is on each of its days, and booking into it warns', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: (draft) => draft.create('case', { title: 'Smith v. Roe' }) });
  await addEntry(page);
  await page.getByRole('switch', { name: 'Away' }).click();
  await expect(field(page, 'Time')).toHaveCount(0);
  await fill(page, { 'First day': '2027-03-08', 'Last day': '2027-03-12' });
  await press(page, 'Save');
  await expect(text(page, 'Personal entry added: Away · 8 Mar 2027')).toBeVisible();
  await showDay(page, '2027-03-10');
  await expect(row(page, 'Away')).toContainText('Day 3 of 5');
  await auditScreen(page, 'personal-away-day');

  await openCase(page, 'Smith v. Roe');
  await press(page, 'Add meeting');
  await fill(page, { Date: '2027-03-10', Time: '10:00' });
  await expect(text(page, /away.*You can still save/)).toBeVisible();
  await fill(page, { Date: '2027-03-02' });
  await press(page, 'More');
  await page.getByRole('radio', { name: 'Every week' }).click();
  await expect(text(page, 'You are away on 9 Mar 2027.')).toBeVisible();
});
