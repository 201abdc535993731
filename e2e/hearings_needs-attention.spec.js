const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { button, field, press, text } = require('./steps/common');
const { rows, saveForm } = require('./steps/hearings');

const now = '2027-03-10T09:00:00Z';

const withHearings = (count) => async (draft) => {
  const parentId = await draft.create('case', { title: 'Smith v. Roe' });
  for (let number = 1; number <= count; number++) await draft.create('hearing', { date: '2027-03-01', purpose: `Review ${number}.` }, { parentId });
};

test('a hearing with no date is given one, waits again and is cancelled, and only then is its case listed', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: withHearings(1) });
  await press(page, 'Needs attention (1)');
  await press(page, 'What happened?');
  await page.getByRole('radio', { name: 'Not reached' }).click();
  await saveForm(page);
  await expect(button(page, 'What next?')).toHaveCount(0);
  await press(page, 'Set new date');
  await auditScreen(page, 'set-new-date');
  await saveForm(page, { Date: '2027-03-22' });
  await expect(text(page, 'Nothing needs attention')).toBeVisible();
  await press(page, 'Undo');

  await rows(page, /Review 1.*Not reached/).click();
  await press(page, 'Cancel hearing');
  await page.getByRole('radio', { name: 'Settled' }).click();
  await expect(field(page, 'Reason')).toHaveValue('Settled');
  await saveForm(page);
  await press(page, 'Back');
  await press(page, 'Put off');
  await expect(text(page, /^Smith v\. Roe$/)).toBeVisible();
  await saveForm(page, { Until: '2027-03-20' });
  await expect(text(page, 'Put off until 20 Mar 2027: Smith v. Roe')).toBeVisible();
  await press(page, 'Put off for now');
  await press(page, 'Bring back');
  await expect(button(page, 'What next?')).toBeVisible();
});

test('a long list is counted in full, and its chosen rows or all are put off or settled at once, with Undo', async ({ page, openPlanner }) => {
  const list = 'Past hearings with no outcome';
  await openPlanner(page, { now, seed: withHearings(140) });
  await press(page, 'Needs attention (1)');
  await auditScreen(page, 'attention');
  await press(page, `Choose several: ${list}`);
  for (const number of [140, 138]) await page.getByRole('checkbox', { name: `Review ${number}.` }).click();
  await auditScreen(page, 'attention-choose');
  await press(page, 'Put off');
  await saveForm(page);
  await expect(button(page, `${list} (138)`)).toBeVisible();

  await press(page, `Choose several: ${list}`);
  await page.getByRole('checkbox', { name: 'All 138' }).click();
  await press(page, 'Settle');
  await press(page, 'Mark held');
  await expect(text(page, 'Marked held: 138 hearings')).toBeVisible();
  await expect(rows(page, list)).toHaveCount(0);
  await press(page, 'Undo');
  await expect(button(page, `${list} (138)`)).toBeVisible();
});
