const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { button, field, fill, goToTab, press, pressMore, text } = require('./steps/common');
const { checkbox, row, showDay } = require('./steps/items');
const { openSheet, preview, print, toPdf } = require('./steps/sheet');

const now = '2027-03-02T09:00:00Z';
const RED = 'rgb(174, 29, 32)';

const seedWith =
  (deadline, hearings = 1) =>
  async (draft) => {
    const caseId = await draft.create('case', { title: 'Smith v. Roe' });
    await draft.create('case', { title: 'Hale v. Low' });
    for (let count = 0; count < hearings; count++)
      await draft.create('hearing', { date: '2027-03-02', time: '10:00', purpose: 'Directions' }, { parentId: caseId });
    await draft.create('deadline', { description: 'File the appeal', ...deadline }, { parentId: caseId });
  };

const ticklers = (page) => page.getByRole('group', { name: 'Advance dates and reviews' });

test('an advance date takes its lead from Settings, and is ticked on its own', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith({ date: '2027-03-31' }) });
  await goToTab(page, 'Settings');
  await press(page, 'Advance date');
  await fill(page, { 'Days in advance': '10' });
  await press(page, 'Save');
  await showDay(page, '2027-03-31');
  await row(page, 'File the appeal').click();
  await press(page, /^Edit/);
  await page.getByRole('switch', { name: 'Advance date' }).click();
  await expect(field(page, 'Days in advance')).toHaveValue('10');
  await auditScreen(page, 'advance-form');
  await press(page, 'Save');
  await expect(button(page, 'Mark done')).toBeVisible();
  await expect(text(page, /Friday,? 19 March 2027/)).toBeVisible();
  await auditScreen(page, 'advance-detail');

  await showDay(page, '2027-03-19');
  await expect(ticklers(page)).toContainText(/File the appeal.*Due 31 Mar 2027/);
  await checkbox(page, 'Advance date: File the appeal').click();
  await expect(checkbox(page, 'Advance date: File the appeal')).toBeChecked();
  await auditScreen(page, 'advance-day');
  await openSheet(page);
  expect((await toPdf(page, await print(page), 'advance')).pages[0]).toMatch(/Advance date.*File the appeal.*Due 31 Mar 2027/);
  await showDay(page, '2027-03-31');
  await expect(checkbox(page, 'Done: File the appeal')).not.toBeChecked();
});

test('a case comes back on its day of review, and stays until it is reviewed', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith({ date: '2027-03-09', advanceDays: 7 }) });
  await openCase(page, 'Hale v. Low');
  await pressMore(page, 'Review on');
  await page.getByRole('textbox', { name: 'Review on' }).fill('2027-03-01');
  await auditScreen(page, 'review-form');
  await press(page, 'Save');
  await expect(page.getByRole('group', { name: 'At a glance' })).toHaveText(/^Review on.*1 Mar 2027/);

  await showDay(page, '2027-03-02');
  await expect(ticklers(page)).toContainText(/Hale v. Low.*Since 1 Mar 2027/);
  await expect(ticklers(page).getByText('Hale v. Low')).not.toHaveCSS('color', RED);
  await auditScreen(page, 'review-day');
  await press(page, 'Reviewed: Hale v. Low');
  await expect(ticklers(page)).not.toContainText('Hale v. Low');
  await press(page, 'Undo');
  await goToTab(page, 'Cases');
  await goToTab(page, 'Cases');
  await expect(row(page, 'Hale v. Low')).toContainText('Review on 1 Mar 2027');
});

test('a critical deadline heads its own day, even over a court list, and deleting it asks first', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith({ date: '2027-03-02', time: '16:00', critical: true }, 20) });
  const title = row(page, 'File the appeal').getByText('File the appeal');
  await expect(title).toBeInViewport();
  await expect(title).toHaveCSS('color', RED);
  await auditScreen(page, 'critical-day');
  await openSheet(page);
  await expect(preview(page)).toContainText('Critical deadline on this day: File the appeal');

  await showDay(page, '2027-03-02');
  await title.click();
  await press(page, 'Delete deadline');
  await expect(text(page, 'This deadline is critical')).toBeVisible();
  await press(page, 'Delete');
  await expect(text(page, /Deadline deleted/)).toBeVisible();
});
