const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { button, field, fill, press, text } = require('./steps/common');
const { checkbox, choose, row, showDay } = require('./steps/items');

const now = '2027-03-02T09:00:00Z';
const RED = 'rgb(174, 29, 32)';

const seedWith = (deadlines) => async (draft) => {
  const caseId = await draft.create('case', { title: 'Smith v. Roe' });
  await draft.create('hearing', { date: '2027-03-02', time: '08:00', purpose: 'Directions' }, { parentId: caseId });
  const trialId = await draft.create('hearing', { date: '2027-03-24', time: '10:00', purpose: 'Trial' }, { parentId: caseId });
  for (const { daysBefore: amount, ...values } of deadlines) {
    const count = amount && { from: 'hearing', fromId: trialId, amount, unit: 'days', direction: 'backward', method: 'plain' };
    await draft.create('deadline', { ...values, count }, { parentId: caseId });
  }
};

const TIED = [
  { description: 'File the bundle', date: '2027-03-10', daysBefore: 14 },
  { description: 'Serve skeleton', date: '2027-03-21', daysBefore: 3 },
];

const openTrial = async (page) => {
  await showDay(page, '2027-03-24');
  await row(page, 'Trial').click();
};

test('Acceptance 4: Overdue deadline', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith([]) });
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Add deadline');
  await fill(page, { Description: 'File reply', 'Due date': '2027-03-01' });
  await press(page, 'Save');
  await expect(row(page, 'File reply').first()).toContainText('Overdue');
  await showDay(page, '2027-03-02');

  await expect(row(page, 'File reply')).toContainText(/Overdue.*Smith v. Roe/);
  await expect(row(page, 'File reply').getByText('File reply')).toHaveCSS('color', RED);
  const [overdue, first] = [await row(page, 'File reply').boundingBox(), await row(page, 'Directions').boundingBox()];
  expect(overdue.y).toBeLessThan(first.y);
  await auditScreen(page, 'overdue');

  await checkbox(page, 'Done: File reply').click();
  await expect(row(page, 'File reply')).toHaveCount(0);
  await press(page, 'Undo');
  await expect(row(page, 'File reply')).toContainText('Overdue');

  await press(page, 'Previous day');
  await expect(page.getByRole('heading', { name: '1 March' })).toBeVisible();
  await expect(row(page, 'File reply')).toHaveText([/Overdue/]);

  await openCase(page, 'Smith v. Roe');
  await press(page, /^Deadlines/);
  await press(page, 'Timeline');
  await expect(checkbox(page, 'Done: File reply')).toHaveCount(2);
  await checkbox(page, 'Done: File reply').last().click();
  await expect(row(page, 'File reply')).toHaveText([/done/]);
});

test('past three, overdue deadlines fold behind a count, on any day, and a double tap ticks only one', async ({ page, openPlanner }) => {
  const many = Array.from({ length: 40 }, (_, index) => ({ description: `Missed ${index}`, date: '2027-02-01' }));
  await openPlanner(page, { now, seed: seedWith(many) });
  await press(page, 'Next day');
  await expect(row(page, 'Missed')).toHaveCount(3);
  await checkbox(page, 'Done: Missed 39').dblclick({ delay: 60 });
  await expect(text(page, 'Done: Missed 39 · Smith v. Roe')).toBeVisible();
  await press(page, 'Dismiss');
  await press(page, '36 more overdue');
  await expect(row(page, 'Missed')).toHaveCount(28);
  await press(page, 'Show fewer');
  await expect(row(page, 'Missed')).toHaveCount(3);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('a deadline on 1 March with no time is on 1 March alone', async ({ page, openPlanner }) => {
      await openPlanner(page, { now: '2027-02-20T12:00:00Z', seed: seedWith([{ description: 'File reply', date: '2027-03-01' }]) });
      await showDay(page, '2027-02-28');
      await expect(page.getByRole('heading', { name: '28 February' })).toBeVisible();
      await expect(text(page, 'Nothing scheduled')).toBeVisible();
      for (const [day, count] of Object.entries({ '1 March': 1, '2 March': 0 })) {
        await press(page, 'Next day');
        await expect(page.getByRole('heading', { name: day })).toBeVisible();
        await expect(text(page, 'Nothing scheduled')).toHaveCount(0);
        await expect(row(page, 'File reply')).toHaveCount(count);
      }
    });
  });
}

test('a deadline’s form refuses what is missing or out of range, and keeps any reminder', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith([]) });
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Add deadline');
  await expect(page.getByRole('radio', { name: '1 day before' })).toBeChecked();
  await auditScreen(page, 'deadline-form-empty');
  await choose(page, 'Other');
  await fill(page, { 'Minutes before': '20161' });
  await press(page, 'Save');
  for (const error of ['Enter a description.', 'Choose a date.', 'Enter from 0 to 20,160 minutes']) await expect(text(page, error)).toBeVisible();
  await fill(page, { Description: 'Pay the fee', 'Due date': '2027-03-12', Time: '16:00', 'Minutes before': '1530', Notes: 'By card' });
  await press(page, 'Save');
  await row(page, 'Pay the fee').click();
  await expect(text(page, '1 day 1 hour 30 minutes before')).toBeVisible();
  await expect(row(page, 'By card')).toBeVisible();
  await press(page, 'Edit');
  await expect(field(page, 'Minutes before')).toHaveValue('1530');
  await page.getByRole('switch', { name: 'Done' }).click();
  await press(page, 'Save');
  await press(page, 'Reopen');
  await expect(button(page, 'Mark done')).toBeVisible();
});

test('a deadline is counted from a hearing, in words and with a weekend flag', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith([]) });
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Add deadline');
  await fill(page, { Description: 'Serve skeleton' });
  await page.getByRole('switch', { name: 'Count' }).click();
  await choose(page, 'A hearing');
  await press(page, 'Save');
  await expect(text(page, 'Choose a hearing.')).toBeVisible();
  await choose(page, 'Trial');
  await page.getByRole('radio', { name: 'Before', exact: true }).click();
  await fill(page, { 'How many': '3' });
  await expect(field(page, 'Due date')).toHaveValue('2027-03-21');
  await expect(text(page, '3 days before Wed, 24 Mar 2027 is Sun, 21 Mar 2027.')).toBeVisible();
  await expect(text(page, 'This date falls on a Sunday')).toBeVisible();
  await press(page, /Fri,? 19 Mar/);
  await expect(field(page, 'Due date')).toHaveValue('2027-03-19');
  await press(page, 'Save');
  await expect(row(page, 'Serve skeleton')).toContainText('Your own date. The count gave 21 Mar 2027');
});

test('when its hearing is postponed, each tied deadline is asked about, and none moves by itself', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith(TIED) });
  await openTrial(page);
  await press(page, 'Postpone');
  await fill(page, { Date: '2027-04-14' });
  await press(page, 'Save');
  await expect(row(page, 'File the bundle')).toContainText(/10 Mar 2027.*31 Mar 2027/);
  await expect(row(page, 'Serve skeleton')).toContainText(/21 Mar 2027.*11 Apr 2027.*falls on a Sunday/);
  await press(page, 'Dismiss');
  await auditScreen(page, 'tied-deadlines');
  await press(page, 'Move all 2');
  await expect(text(page, 'All settled')).toBeVisible();
  await press(page, 'Undo');
  await press(page, 'Move to 31 Mar 2027');
  await expect(row(page, 'File the bundle')).toHaveCount(0);
  await press(page, 'Decide later');

  await showDay(page, '2027-03-31');
  await expect(row(page, 'File the bundle')).toBeVisible();
  await showDay(page, '2027-03-21');
  await expect(row(page, 'Serve skeleton')).toContainText('Out of step');
  await row(page, 'Serve skeleton').click();
  await press(page, 'Edit');
  await fill(page, { Description: 'Serve argument' });
  await press(page, 'Save');
  await expect(text(page, 'stays on 21 Mar 2027 until you decide')).toBeVisible();
  await auditScreen(page, 'deadline-detail');
  await press(page, 'Back');
  await press(page, /Needs attention/);
  await press(page, 'Keep date');
  await expect(text(page, 'Date kept')).toBeVisible();
  await showDay(page, '2027-03-21');
  await expect(row(page, 'Serve argument')).not.toContainText(/Out of step|hearing/);
});

test('the deadlines of a deleted hearing wait in Needs attention', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith(TIED) });
  await openTrial(page);
  await press(page, 'Delete hearing');
  await press(page, /Needs attention/);
  await expect(row(page, 'the hearing, which was deleted')).toHaveCount(2);
  await button(page, 'Put off').first().click();
  await press(page, 'Save');
  await expect(row(page, 'the hearing, which was deleted')).toHaveText([/Serve skeleton/]);
  await press(page, 'Put off for now');
  await expect(row(page, 'File the bundle')).toContainText('Put off until 9 Mar 2027');
  await auditScreen(page, 'deadline-put-off');
  await press(page, 'Bring back');
  await expect(button(page, 'Deadlines out of step (2)')).toBeVisible();
  await button(page, 'Mark done').first().click();
  await expect(row(page, 'the hearing, which was deleted')).toHaveText([/Serve skeleton/]);
});

test('a deadline added from a hearing waits through a postponement with no date, and is asked about at the new one', async ({
  page,
  openPlanner,
}) => {
  await openPlanner(page, { now, seed: seedWith([]) });
  await openTrial(page);
  await press(page, 'Add deadline');
  await choose(page, 'After');
  await fill(page, { Description: 'Lodge the order', 'How many': '7' });
  await expect(field(page, 'Due date')).toHaveValue('2027-03-31');
  await press(page, 'Save');
  await expect(row(page, 'Lodge the order')).toContainText('7 days after the hearing');
  await press(page, 'Postpone');
  await page.getByRole('switch', { name: 'No date yet' }).click();
  await press(page, 'Save');
  await expect(row(page, 'Lodge the order')).toContainText('which is postponed with no date yet');
  await press(page, 'Decide later');
  await press(page, 'Set new date');
  await fill(page, { Date: '2027-05-05' });
  await press(page, 'Save');
  await press(page, 'Move to 12 May 2027');
  await expect(text(page, 'All settled')).toBeVisible();
});
