const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { fill, goToTab, press, pressMore, text } = require('./steps/common');
const { checkbox, row, showDay } = require('./steps/items');
const { preview, print, toPdf } = require('./steps/sheet');

const now = '2031-03-04T09:00:00Z';

const seed = async (draft) => {
  const caseId = await draft.create('case', { title: 'Smith v. Roe', number: 'CV-31-0114' });
  await draft.create('deadline', { description: 'File the appeal', date: '2031-03-04' }, { parentId: caseId });
  await draft.create('deadline', { description: 'Serve the reply', date: '2031-03-03' }, { parentId: caseId });
  await draft.create('deadline', { description: 'Limitation', date: '2031-09-03', critical: true, advanceDays: 14 }, { parentId: caseId });
};

test('a deadline that was moved and done says so in its History and in Changes', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await row(page, 'File the appeal').click();
  await press(page, /^Edit/);
  await fill(page, { 'Due date': '2031-03-11' });
  await press(page, 'Save');
  await press(page, 'Mark done');
  await expect(text(page, 'Marked done').locator('..')).toContainText('4 Mar 2031');

  const lines = page.getByRole('list', { name: 'History' }).getByRole('listitem');
  await expect(lines).toHaveCount(0);
  await press(page, 'History');
  await expect(lines).toHaveText([/^Entered/, /^MovedDate: 4 Mar 2031 → 11 Mar 2031.*Chrome on/, /^Done/]);
  await expect(lines.nth(1).getByText('4 Mar 2031', { exact: true })).toHaveCSS('text-decoration-line', 'line-through');
  await auditScreen(page, 'history');

  await goToTab(page, 'Settings');
  await press(page, 'Changes');
  await expect(preview(page).locator('del').first()).toHaveText('4 Mar 2031');
  await auditScreen(page, 'changes');
  const { pages } = await toPdf(page, await print(page), 'changes');
  expect(pages[0]).toMatch(/2 changes.*Smith v. Roe.*Moved.*11 Mar 2031.*Done.*not tamper-\s?proof/);
});

test('a case has Changes of its own, between any two dates', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await checkbox(page, 'Done: File the appeal').click();
  await openCase(page, 'Smith v. Roe');
  await pressMore(page, 'Changes');
  await expect(preview(page)).toContainText(/File the appeal.*Done/s);
  await press(page, /^Period/);
  await fill(page, { 'First day': '2031-03-01', 'Last day': '2031-03-03' });
  await press(page, 'Show these days');
  await expect(preview(page)).toContainText('No changes');
});

test('All deadlines is printed', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await showDay(page, '2031-03-04');
  await press(page, 'All deadlines');
  await press(page, 'Print');
  await expect(preview(page)).toContainText('End of list');
  const { pages } = await toPdf(page, await print(page), 'all-deadlines');
  expect(pages[0]).toMatch(/Overdue deadlines.*Serve the reply.*Coming deadlines.*File the appeal.*Limitation.*20 Aug 2031/);
});
