const { DAY, fullCase, longList } = require('../app/test/courtDay');
const { expect, test } = require('./fixtures');
const { figure } = require('./steps/accounts');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { button, field, fill, goToTab, press, pressMore, text } = require('./steps/common');
const { email, openSheet, preview, previewHtml, print, switchOptions, toPdf } = require('./steps/sheet');

const now = `${DAY}T08:00:00Z`;

const showDays = async (page, first, last) => {
  await fill(page, { 'First day': first, 'Last day': last });
  await press(page, 'Show these days');
};

test('a week is one page, with its holiday and absences, and a range may have 31 days', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: fullCase });
  await goToTab(page, 'Week');
  await press(page, 'Week sheet');
  await expect(preview(page)).toContainText('End of sheet');
  await auditScreen(page, 'week-sheet');
  const { pages } = await toPdf(page, await print(page), 'week');
  expect(pages).toEqual([expect.stringMatching(/St Patrick’s Day.*Smith v\. Roe.*Busy.*Day 2 of 4.*Bar conference/)]);
  expect((await email(page)).text).not.toContain('Dentist');

  await press(page, /^Days:/);
  await showDays(page, '2031-03-17', '2031-04-17');
  await expect(text(page, 'Choose up to 31 days.')).toBeVisible();
  await auditScreen(page, 'week-sheet-days');
  await showDays(page, '2031-03-17', '2031-04-16');
  await expect(preview(page)).toContainText('Sheet of 31 days');
  expect((await toPdf(page, await previewHtml(page), 'range')).pages.join(' ')).toMatch(/Thu,? 10 Apr 10:00 In re the Estate/);
});

test('a week of 25 hearings still fits a page, and so does an empty one', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: (draft) => longList(draft, 25) });
  await goToTab(page, 'Week');
  for (const [name, ending] of [
    ['week-full', '25 items'],
    ['week-empty', '· 0 items'],
  ]) {
    await press(page, 'Week sheet');
    await expect(preview(page)).toContainText(ending);
    expect((await toPdf(page, await previewHtml(page), name)).pages).toHaveLength(1);
    await press(page, 'Back');
    await press(page, 'Next week');
  }
});

test('room to write and the closing block are remembered', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: fullCase });
  await openSheet(page);
  await switchOptions(page, 'Room to write', 'Overdue and coming deadlines');
  await expect(preview(page).locator('.ruled')).toHaveCount(3);
  await page.reload();
  expect((await toPdf(page, await print(page), 'room-to-write')).pages.join(' ')).toMatch(
    /Overdue deadlines.*hearing fee.*Coming deadlines.*expert’s report/
  );
});

test('a case’s history gains a deadline or a note only when it is ticked', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: fullCase });
  await openCase(page, 'Smith v. Roe');
  await pressMore(page, 'Case history');
  await expect(preview(page)).toContainText('Withdrawn by consent');
  await expect(preview(page)).not.toContainText(/lease|hearing fee|First interview/);
  await auditScreen(page, 'case-history');
  await press(page, 'Options');
  await expect(page.getByRole('dialog')).toContainText('original lease');
  await expect(page.getByRole('dialog')).not.toContainText(/40,000|slow to pay/);
  for (const name of ['Pay the hearing fee', 'assigned in 2027', 'original lease']) await page.getByRole('checkbox', { name }).click();
  await press(page, 'Done');
  await expect(preview(page)).toContainText(/Pay the hearing fee.*assigned in 2027/s);
  expect((await toPdf(page, await print(page), 'history')).pages.join(' ')).toContain('Bring the original lease');
  expect((await email(page)).fileName).toBe('Case-history-2031-03-18-Smith-v.-Roe.eml');
});

test('Accounts totals a year or two dates, and a statement starts on that period', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: fullCase });
  await goToTab(page, 'Accounts');
  await press(page, 'Period: All time');
  await showDays(page, '2030-10-20', '2031-01-15');
  await expect(figure(page, 'Balance £1,945.00')).toBeVisible();
  await press(page, /^Period:/);
  await page.getByRole('radio', { name: '2031' }).click();
  await expect(figure(page, 'Balance £2,361.60')).toBeVisible();
  await page.getByRole('button', { name: 'Smith v. Roe' }).click();
  await press(page, 'Statement');
  await expect(preview(page)).toContainText(/Brought forward\s*£1,045.00/);
  await auditScreen(page, 'statement');
  await press(page, 'Print');
  expect((await toPdf(page, await print(page, 'Continue'), 'statement')).pages[0]).toContain('Total £2,400.00 £38.40 £3,406.60');
});

test('the client is told by an edited mail, and another contact is chosen for that once', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: fullCase });
  await page
    .getByRole('button', { name: /Directions/ })
    .first()
    .click();
  await press(page, 'Tell client');
  await expect(page.getByRole('radio', { name: 'Zoë Smith' })).toBeChecked();
  await auditScreen(page, 'tell-client');
  await fill(page, { Message: `Dear Zoë,\n${await field(page, 'Message').inputValue()}` });
  const mail = await email(page, 'Open to send');
  expect(mail.to).toMatchObject([{ address: 'zoe@example.com' }]);
  expect(mail.text).toMatch(/^Dear Zoë,.*CV-31-0114.*18 March 2031 at 09:30.*Central County Court/s);

  await press(page, 'Tell client');
  await page.getByRole('radio', { name: 'Dr Ada Whitlock' }).click();
  await email(page, 'Open to send');
  await expect(button(page, 'Tell client')).toBeVisible();
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Statement');
  await press(page, 'E-mail');
  expect((await email(page, 'Continue')).to).toMatchObject([{ address: 'zoe@example.com' }]);
});
