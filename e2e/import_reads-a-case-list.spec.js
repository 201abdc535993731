const fs = require('fs');
const { unzipSync } = require('fflate');
const { test, expect, outsideData } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { goToCases, openCase } = require('./steps/cases');
const { button, field, fill, goOffline, goToTab, press, text } = require('./steps/common');
const { chooseFile, exportEverything, openFromSettings, openImport } = require('./steps/import');

test('a real case list imports offline, doubles nothing and survives a restart', async ({ openProfile, openPlanner }) => {
  const file = outsideData('real-cases.csv');
  let page = await openProfile('desk');
  await openPlanner(page);
  await goOffline(page);
  await goToCases(page);
  await press(page, 'Import cases');
  await chooseFile(page, file);
  await expect(text(page, '300 cases and 249 hearings to import')).toBeVisible();
  await press(page, 'Import');
  await expect(text(page, 'Imported 300 cases and 249 hearings')).toBeVisible();
  await page.context().close();

  page = await openProfile('desk');
  await openPlanner(page);
  await fill(page, { 'Go to date': '2031-03-18' });
  await page.getByRole('tab', { name: 'Month' }).click();
  await expect(page.getByRole('button', { name: /18 March 2031.*40 hearings/ })).toBeVisible();
  await goToTab(page, 'Cases');
  await field(page, 'Search cases').fill('freres');
  await expect(page.getByRole('button', { name: /Taylor Frères/ })).toBeVisible();

  await openImport(page);
  await chooseFile(page, file);
  await expect(text(page, '300 cases are already in the planner')).toBeVisible();
  await expect(text(page, 'left out')).toHaveCount(0);
  await expect(button(page, 'Import')).toBeDisabled();
});

const UNTIDY = `Open matters, spring term

Zaak;File no.;Next hearing;Time;Fee earner
Smith v. Roe;24-1;03/04/2031;9.30;JB
Oak v. Elm;24-2;31/02/2031;;JB
`;

test('the preview takes a corrected match, asks about dates and names each problem', async ({ page, openPlanner }) => {
  await openPlanner(page);
  await openImport(page);
  await chooseFile(page, { name: 'cases.xlsx', content: 'PK' });
  await expect(text(page, '“cases.xlsx” is damaged')).toBeVisible();
  await auditScreen(page, 'import-start');

  await chooseFile(page, { name: 'cases.csv', content: UNTIDY });
  await expect(text(page, 'Which column holds the cases’ titles?')).toBeVisible();
  await page.getByRole('button', { name: /^Zaak/ }).click();
  await auditScreen(page, 'import-column');
  await page.getByRole('radio', { name: 'Title' }).click();
  await expect(text(page, 'Which column')).toHaveCount(0);
  await expect(button(page, 'Import')).toBeDisabled();

  await page.getByRole('radio', { name: 'Month first: 4 Mar 2031' }).click();
  await expect(text(page, '1 case and 1 hearing to import')).toBeVisible();
  await expect(text(page, 'Row 5: The hearing date “31/02/2031” is not a date')).toBeVisible();
  await auditScreen(page, 'import-preview');
  await press(page, 'Import');
  await expect(text(page, 'Imported 1 case and 1 hearing')).toBeVisible();

  await openCase(page, 'Smith v. Roe');
  await expect(text(page, '4 Mar 2031, 09:30')).toBeVisible();
  await expect(text(page, 'Fee earner: JB')).toBeVisible();
});

const WINDOWS_1252 = Buffer.from(
  'Title;Court;Client\r\nMüller ./. Bäcker;AG Köln;\r\nScheidung;AG Köln;Weiß\r\nScheidung;LG Köln;Weiß\r\nScheidung;AG Köln;Groß\r\n',
  'latin1'
);

test('Excel’s plain CSV keeps its accents, a doubtful row is asked about, and the export imports again', async ({ page, openPlanner }) => {
  await openPlanner(page);
  await openImport(page);
  await chooseFile(page, { name: 'cases.csv', content: WINDOWS_1252 });
  await expect(text(page, '4 cases and 0 hearings to import')).toBeVisible();
  await expect(text(page, 'Müller ./. Bäcker').first()).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Separate' })).toBeChecked();
  await auditScreen(page, 'import-doubts');
  for (const [charset, title] of [
    ['Cyrillic', 'Mьller'],
    ['Western (Windows)', 'Müller'],
  ]) {
    await page.getByRole('button', { name: /^Character set/ }).click();
    await page.getByRole('radio', { name: charset }).click();
    await expect(text(page, title).first()).toBeVisible();
  }
  await page.getByRole('radio', { name: 'Same case' }).click();
  await expect(text(page, '3 cases and 0 hearings to import')).toBeVisible();
  await press(page, 'Import');
  await expect(text(page, 'Imported 3 cases')).toBeVisible();

  await openFromSettings(page, 'Export everything');
  await expect(text(page, 'The file is not encrypted')).toBeVisible();
  await auditScreen(page, 'export');
  const files = unzipSync(fs.readFileSync(await (await exportEverything(page)).path()));
  await expect(text(page, 'Exported')).toBeVisible();

  await openImport(page);
  await chooseFile(page, { name: 'planner.xlsx', content: files['planner.xlsx'] });
  await expect(text(page, '3 cases are already in the planner')).toBeVisible();
  await page.getByRole('button', { name: /^Sheet/ }).click();
  await page.getByRole('radio', { name: 'Contacts' }).click();
  await expect(text(page, 'already in the planner')).toHaveCount(0);
});
