const { test, expect, outsideData } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { addCase, goToCases, openCase } = require('./steps/cases');
const { button, field, fill, press, pressMore, text } = require('./steps/common');
const { chooseFile, openImport } = require('./steps/import');

const NOW = '2027-03-01T09:00:00Z';

const seed = async (draft) => {
  const smith = await draft.create('case', {
    title: 'Smith v. Roe',
    number: '24-2671',
    client: 'Anna Smith',
    opposingParty: 'Roe, Inc.',
    court: 'High Court',
  });
  const taylor = await draft.create('case', { title: 'Taylor Frères v. Oak', number: 'A22A0472', client: 'Taylor Frères', judge: 'Bullard' });
  await draft.create('case', { title: 'Abbott estate' });
  const hearing = await draft.create('hearing', { date: '2027-03-09', time: '09:30', purpose: 'Trial' }, { parentId: smith });
  await draft.create('note', { parentType: 'hearing', text: 'Bring the surveyor’s report' }, { parentId: hearing });
  await draft.create('deadline', { date: '2027-03-04', description: 'File reply' }, { parentId: taylor });
  await draft.create('contact', { name: 'Jane Witness', caseIds: [smith] });
};

const caseTitles = (page) => page.getByRole('button', { name: / v\. |estate/ });

test('cases are listed by their next event, and search says where it matched', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: NOW, seed });
  await goToCases(page);
  await expect(caseTitles(page)).toHaveText([/Taylor.*Deadline 4 Mar 2027/, /Smith.*Hearing 9 Mar 2027, 09:30/, /Abbott.*Nothing ahead/]);
  await auditScreen(page, 'cases');

  const searches = {
    FRERES: /Taylor.*Found in title/,
    267: /Smith.*case number: 24-2671/,
    bull: /judge: Bullard/,
    witn: /contact: Jane Witness/,
    survey: /note: Bring the surveyor/,
  };
  for (const [typed, found] of Object.entries(searches)) {
    await field(page, 'Search cases').fill(typed);
    await expect(caseTitles(page)).toHaveText([found]);
  }
  await field(page, 'Search cases').fill('"NEAR(* OR');
  await expect(text(page, 'No case found')).toBeVisible();
});

test('a case form shows its errors, saves once on a double tap and never drops typed text unasked', async ({ page, openPlanner }) => {
  await openPlanner(page);
  await goToCases(page);
  await expect(text(page, 'No cases yet')).toBeVisible();
  await auditScreen(page, 'cases-empty');
  await press(page, 'Add case');
  await press(page, 'Save');
  await expect(text(page, 'Enter a title.')).toBeVisible();
  await auditScreen(page, 'case-form');

  await fill(page, { Title: 'Smith v. Roe' });
  await press(page, 'Back');
  await auditScreen(page, 'leave-prompt');
  await press(page, 'Cancel');
  await expect(field(page, 'Title')).toHaveValue('Smith v. Roe');
  await button(page, 'Save').dblclick();

  await press(page, 'Edit');
  await fill(page, { Title: 'Smith v. Doe' });
  await press(page, 'Back');
  await page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Smith v. Doe' })).toBeVisible();

  await press(page, 'Edit');
  await fill(page, { Title: 'Wrong v. Title' });
  await press(page, 'Back');
  await press(page, 'Don’t save');
  await goToCases(page);
  await expect(caseTitles(page)).toHaveText([/Smith v. Doe/]);
});

test('the form suggests courts, and warns of a number in use and of a conflict of interest', async ({ page, openPlanner }) => {
  await openPlanner(page, { seed });
  await goToCases(page);
  await press(page, 'Add case');
  await fill(page, { Title: 'Roe v. Smith', 'Case number': '24 2671', Client: 'ROE INC', 'Opposing party': 'anna smith', Court: 'hi' });
  await press(page, 'High Court');
  await expect(field(page, 'Court')).toHaveValue('High Court');
  await expect(text(page, 'This case number is already used by “Smith v. Roe”')).toBeVisible();
  await expect(text(page, 'is the opposing party in “Smith v. Roe”')).toBeVisible();
  await expect(text(page, 'is your client in “Smith v. Roe”')).toBeVisible();
});

test('deleting a case asks first, takes its children and can be undone', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: NOW, seed });
  await openCase(page, 'Smith v. Roe');
  await expect(text(page, 'Next: Trial')).toBeVisible();
  await auditScreen(page, 'case-detail');
  await press(page, 'Timeline');
  await expect(text(page, 'Bring the surveyor’s report')).toHaveCount(2);
  await pressMore(page, 'Delete case');
  await press(page, 'Delete');
  await expect(caseTitles(page)).toHaveCount(2);
  await press(page, 'Undo');
  await expect(caseTitles(page)).toContainText([/Smith.*Hearing 9 Mar/]);
});

test('a tablet shows the list beside the detail, and asks before the list replaces a changed form', async ({ page, openPlanner }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openPlanner(page, { seed });
  await addCase(page, { Title: 'New v. Old' });
  await expect(caseTitles(page)).toHaveCount(4);
  await press(page, 'Edit');
  await fill(page, { Judge: 'Eaton' });
  await page.getByRole('button', { name: 'Abbott estate' }).click();
  await press(page, 'Don’t save');
  await expect(page.getByRole('heading', { name: 'Abbott estate' })).toBeVisible();
});

test('a save that the store refuses keeps the form, says why and writes nothing', async ({ page, openPlanner }) => {
  const refuseNotes = `CREATE TRIGGER no_room BEFORE INSERT ON records WHEN new.entity = 'note'
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`;
  await openPlanner(page, { now: NOW, seed: (draft) => draft.all(refuseNotes) });
  await goToCases(page);
  await press(page, 'Add case');
  await fill(page, { Title: 'Re Alder', 'Initial note': 'Referred by the clerk' });
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('This device’s storage is full. Free some space, then try again.');
  await expect(field(page, 'Title')).toHaveValue('Re Alder');
  await expect(field(page, 'Initial note')).toHaveValue('Referred by the clerk');
  await auditScreen(page, 'failed-save');

  await fill(page, { 'Initial note': '' });
  await press(page, 'Save');
  await expect(button(page, 'Timeline')).toBeVisible();
  await goToCases(page);
  await expect(page.getByRole('button', { name: 'Re Alder' })).toHaveCount(1);
});

test('a phone shows six real cases whole', async ({ page, openPlanner }) => {
  const file = outsideData('real-cases.csv');
  await openPlanner(page, { now: '2031-03-18T08:00:00Z' });
  await openImport(page);
  await chooseFile(page, file);
  await press(page, 'Import');
  await expect(text(page, 'Imported 300 cases')).toBeVisible();
  await goToCases(page);

  const { y: foot } = await page.getByRole('tab', { name: 'Cases' }).boundingBox();
  const countInView = () =>
    page
      .getByRole('button', { name: /Hearing 18 Mar 2031/ })
      .evaluateAll((rows, bottom) => rows.filter((row) => row.getBoundingClientRect().bottom <= bottom).length, foot);
  await expect.poll(countInView).toBeGreaterThanOrEqual(6);
});
