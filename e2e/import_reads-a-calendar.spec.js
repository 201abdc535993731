const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { button, fill, press, text } = require('./steps/common');
const { chooseFile, openFromSettings, openImport } = require('./steps/import');

const SYDNEY = '(GMT+10:00) Canberra, Melbourne, Sydney';

const EVENTS = [
  ['SUMMARY:Smith v Roe: motion hearing', 'LOCATION:Court 4', 'DTSTART;TZID=Europe/Paris:20310318T103000', 'DURATION:PT2H'],
  ['SUMMARY:Expert’s report due', 'DTSTART;VALUE=DATE:20310310'],
  ['SUMMARY:Chambers meeting', `DTSTART;TZID="${SYDNEY}":20310303T200000`, 'DURATION:PT1H', 'RRULE:FREQ=WEEKLY'],
];

const CALENDAR = {
  name: 'Outlook.ics',
  content: ['BEGIN:VCALENDAR', ...EVENTS.flatMap((lines, uid) => ['BEGIN:VEVENT', `UID:${uid}`, ...lines, 'END:VEVENT']), 'END:VCALENDAR'].join(
    '\r\n'
  ),
};

test.use({ timezoneId: 'Europe/London' });

const chooseCalendar = async (page) => {
  await openFromSettings(page, 'Import calendar');
  await chooseFile(page, CALENDAR);
  await expect(text(page, 'Europe/London')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await page.getByRole('button', { name: /Which zone is this/ }).click();
};

const answerSydney = (page) => page.getByRole('button', { name: /Australia.*Sydney/ }).click();

test('a calendar asks about its zone, proposes its events for cases, and imports once', async ({ page, openPlanner }) => {
  await openPlanner(page);
  await openImport(page);
  await chooseFile(page, { name: 'cases.csv', content: 'Title,Case number\nSmith v. Roe,24-2671' });
  await press(page, 'Import');
  await expect(text(page, 'Imported 1 case')).toBeVisible();

  await chooseCalendar(page);
  await auditScreen(page, 'calendar-zone');
  await answerSydney(page);
  await expect(text(page, '1 hearing and 106 personal entries to import')).toBeVisible();
  await expect(text(page, 'It repeats with no end')).toBeVisible();
  await page.getByRole('button', { name: /Expert’s report due/ }).click();
  await page.getByRole('radio', { name: 'Deadline' }).click();
  await fill(page, { 'Search cases': 'smith' });
  await page.getByRole('button', { name: /^Smith v\. Roe/ }).click();
  await expect(text(page, '1 hearing, 1 deadline and 105 personal entries to import')).toBeVisible();
  await auditScreen(page, 'calendar-preview');
  await press(page, 'Import');
  await expect(text(page, 'Imported 1 hearing, 1 deadline and 105 personal entries')).toBeVisible();

  await chooseCalendar(page);
  await answerSydney(page);
  await expect(text(page, '107 are already in the planner')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();

  await openCase(page, 'Smith v. Roe');
  await expect(page.getByRole('button', { name: /18 Mar 2031.*motion hearing 09:30.*Court 4/i })).toBeVisible();
});
