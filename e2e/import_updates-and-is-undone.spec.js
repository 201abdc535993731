const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { goToCases, openCase } = require('./steps/cases');
const { button, goToTab, press, text } = require('./steps/common');
const { chooseFile, openFromSettings, openImport } = require('./steps/import');

const HEADINGS = 'Our ref,Case,Case no.,Client,Client phone,Stage,Next hearing,Time,Deadline';
const list = (name, ...rows) => ({ name, content: [HEADINGS, ...rows].join('\n') });
const MARCH = list(
  'march.csv',
  'CIVIL MATTERS',
  'F-1,Ash v. Elm Foods,31-1,Jo Ash,555-0134/555-0178 (24h),Pleadings,2031-03-18,,',
  'F-2,Fir v. Oak,31-2,Sam Fir,,,2031-03-20,,'
);
const APRIL = list(
  'april.csv',
  'F-1,Ash v. Elm Foods,31-1,Jo Ash,,Discovery,2031-03-18,09:30,2031-04-01',
  'F-2,Fir v. Oak,31-2,Sam Fir,,,2031-03-27,,'
);

const tick = (page, name) => page.getByRole('checkbox', { name });
const confirmUndo = (page) => page.getByRole('dialog').getByRole('button', { name: 'Undo import' }).click();

test.beforeEach(async ({ page, openPlanner }) => {
  await openPlanner(page);
  await openImport(page);
  await chooseFile(page, MARCH);
  await expect(page.getByRole('radio', { name: 'Heading' })).toBeChecked();
  await press(page, 'Import');
  await expect(text(page, 'Imported 2 cases, 2 hearings and 1 contact')).toBeVisible();
});

test('a newer list changes what is ticked, and is undone from its result', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, APRIL);
  await expect(text(page, 'Changes to what you have')).toBeVisible();
  await expect(tick(page, /to 18 Mar 2031, 09:30/)).toBeChecked();
  await expect(tick(page, /Stage: from Pleadings to Discovery/)).not.toBeChecked();
  await auditScreen(page, 'import-changes');
  await tick(page, /Move it instead/).click();
  await expect(tick(page, /New hearing/)).not.toBeChecked();
  await press(page, 'Tick all');
  await expect(text(page, '1 deadline and 3 changes to import')).toBeVisible();
  await press(page, 'Import');
  await expect(button(page, 'Undo import')).toBeVisible();
  await auditScreen(page, 'import-result');
  await press(page, 'Undo import');
  await expect(text(page, '3 entries get their old values back')).toBeVisible();
  await confirmUndo(page);
  await expect(text(page, 'Import undone')).toBeVisible();
  await openCase(page, 'Fir v. Oak');
  await expect(page.getByRole('button', { name: /20 Mar 2031/ }).first()).toBeVisible();
});

test('a calendar’s offers are accepted at once, and Settings then undoes all of the list but what was built on', async ({ page }) => {
  const events = [
    ['SUMMARY:Ash v. Elm Foods', 'LOCATION:Room 12', 'DESCRIPTION:Bring the exhibits', 'DTSTART:20310318T093000', 'DURATION:PT1H'],
    ['SUMMARY:Ash - reply DUE', 'DTSTART;VALUE=DATE:20310402'],
    ['SUMMARY:Appeal brief due', 'DTSTART;VALUE=DATE:20310409'],
  ];
  const lines = events.flatMap((own, uid) => ['BEGIN:VEVENT', `UID:${uid}`, ...own, 'END:VEVENT']);
  await openFromSettings(page, 'Import calendar');
  await chooseFile(page, { name: 'diary.ics', content: ['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR'].join('\r\n') });
  await expect(text(page, 'Looks like a deadline')).toBeVisible();
  await auditScreen(page, 'calendar-offers');
  await press(page, 'Accept all offers');
  await expect(text(page, '1 deadline, 1 personal entry and 2 changes to import')).toBeVisible();
  await tick(page, /Bring the exhibits/).scrollIntoViewIfNeeded();
  await auditScreen(page, 'calendar-changes');
  await press(page, 'Import');
  await press(page, 'Done');

  await openFromSettings(page, 'Undo import');
  await auditScreen(page, 'undo-which-import');
  await page.getByRole('button', { name: /^march\.csv/ }).click();
  await expect(text(page, 'This takes 1 case and 1 hearing out of the planner')).toBeVisible();
  await expect(page.getByRole('dialog').getByText('Ash v. Elm Foods')).toBeVisible();
  await auditScreen(page, 'undo-import');
  await confirmUndo(page);
  await expect(text(page, 'Import undone')).toBeVisible();
  await goToCases(page);
  await expect(page.getByRole('button', { name: / v\. / })).toHaveText([/Ash v\. Elm Foods/]);
});

test('a client’s two numbers are offered one by one', async ({ page }) => {
  await goToTab(page, 'Contacts');
  await press(page, 'Call Jo Ash');
  await expect(page.getByRole('button', { name: /^555/ })).toHaveText(['555-0134', '555-0178']);
});
