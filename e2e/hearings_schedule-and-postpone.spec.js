const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { addCase, goToCases, openCase } = require('./steps/cases');
const { button, field, fill, goOffline, goToTab, press, text } = require('./steps/common');
const { addHearing, goToDay, rows, saveForm } = require('./steps/hearings');

const BEFORE = '2027-03-01T09:00:00Z';
const ON_THE_DAY = '2027-03-03T11:00:00Z';

const seed = async (draft) => {
  const caseId = await draft.create('case', { title: 'Smith v. Roe', number: '24-2671', court: 'High Court', judge: 'Bullard' });
  const id = await draft.create('hearing', { date: '2027-03-03', time: '09:30', room: 'Court 4', purpose: 'Trial' }, { parentId: caseId });
  await draft.create('note', { parentType: 'hearing', text: 'Bring the surveyor’s report' }, { parentId: id });
  return { caseId, id };
};

const openHearing = async (page, date = '2027-03-03') => {
  await goToDay(page, date);
  await rows(page, /Smith v. Roe.*Trial/).click();
};

test('Acceptance 1: Offline case creation', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: BEFORE });
  await goOffline(page);
  await addCase(page, { Title: 'Smith v. Roe' });
  await addHearing(page, { Date: '2027-03-02', Time: '09:30' });
  await goToCases(page);
  await expect(rows(page, /Smith v. Roe.*Hearing 2 Mar 2027, 09:30/)).toBeVisible();
  await goToTab(page, 'Agenda');
  await press(page, 'Next day');
  await expect(text(page, 'Tomorrow')).toBeVisible();
  await expect(rows(page, /09:30.*Smith v. Roe/)).toBeVisible();
});

test('Acceptance 2: Postponement', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: BEFORE, seed });
  await goOffline(page);
  await openHearing(page);
  await auditScreen(page, 'hearing');
  await press(page, 'Postpone');
  await fill(page, { Date: '2027-04-10', Reason: 'Judge ill' });
  await auditScreen(page, 'postpone');
  await saveForm(page);
  await press(page, 'Dismiss');

  await goToDay(page, '2027-03-03');
  await expect(rows(page, /Smith v. Roe.*Judge ill.*Postponed to 10 Apr 2027, 09:30/)).toBeVisible();
  await expect(text(page, 'Smith v. Roe')).toHaveCSS('text-decoration-line', 'line-through');
  await openHearing(page, '2027-04-10');
  await expect(text(page, 'Bring the surveyor’s report')).toBeVisible();
  await auditScreen(page, 'hearing-chain');
  await openCase(page, 'Smith v. Roe');
  await expect(rows(page, /Postponed|Court 4/)).toHaveText([/3 Mar 2027, 09:30Postponed · Judge ill/, /10APRTrial09:30/]);
  await expect(button(page, 'Hearings (1)')).toBeVisible();
  await auditScreen(page, 'case-with-chain');
});

test('Acceptance 3: Postpone validation', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: BEFORE, seed });
  await goOffline(page);
  await openHearing(page);
  await press(page, 'Edit');
  await press(page, 'Postpone');
  await fill(page, { Reason: 'Judge ill', Date: '2027-03-01' });
  await press(page, 'Save');
  await expect(text(page, /must be later than the original.*use Edit/)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Don’t save');

  await goToDay(page, '2027-03-01');
  await expect(text(page, 'Nothing scheduled')).toBeVisible();
  await openCase(page, 'Smith v. Roe');
  await expect(rows(page, /Postponed|Court 4/)).toHaveText([/3MARTrial09:30 · Court 4$/]);
});

test('from today’s agenda a postponement takes three taps, and one more undoes it', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: ON_THE_DAY, seed });
  await press(page, 'What happened?');
  await press(page, 'Postponed to a date');
  await fill(page, { Date: '2027-03-03', Time: '14:00', Reason: 'Witness late' });
  await press(page, 'Save');
  await expect(rows(page, /Smith v. Roe/)).toHaveText([/09:30.*Postponed to 3 Mar 2027, 14:00/, /14:00/]);
  await press(page, 'Undo');
  await expect(rows(page, /Smith v. Roe/)).toHaveText([/09:30.*High Court$/]);
});

test('an edit cannot put a chain out of order, and the postponement can be undone from its new date', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: BEFORE, seed });
  await openHearing(page);
  await press(page, 'Postpone');
  await press(page, '+2 weeks');
  await saveForm(page);
  await press(page, 'Dismiss');
  await openHearing(page, '2027-03-17');
  await press(page, 'Edit');
  await fill(page, { Date: '2027-03-02' });
  await press(page, 'Save');
  await expect(text(page, /must stay later/)).toBeVisible();
  await saveForm(page, { Date: '2027-03-16' });

  await press(page, 'Undo postponement');
  await press(page, 'Restore the old date');
  await expect(text(page, /Wednesday,? 3 March 2027/)).toBeVisible();
  await expect(button(page, 'Postpone')).toBeVisible();
  await goToDay(page, '2027-03-16');
  await expect(text(page, 'Nothing scheduled')).toBeVisible();
});

test('a held hearing brings the next, and can be reopened', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: ON_THE_DAY, seed });
  await press(page, 'What happened?');
  await auditScreen(page, 'what-happened');
  await press(page, 'Held');
  await page.getByRole('switch', { name: 'Add the next hearing' }).click();
  await fill(page, { Outcome: 'Evidence closed', Date: '2027-05-04', Purpose: 'Judgment' });
  await auditScreen(page, 'hearing-held');
  await saveForm(page);
  await press(page, 'Dismiss');
  await rows(page, /Evidence closed.*Held/).click();
  await press(page, 'Reopen hearing');
  await expect(button(page, 'Postpone')).toBeVisible();
  await goToDay(page, '2027-05-04');
  await expect(rows(page, /09:30.*Judgment.*Court 4/)).toBeVisible();
});

test('a new hearing starts from the last room and time, and warns of an overlap without blocking', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: BEFORE, seed });
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Add hearing');
  await expect(field(page, 'Court room')).toHaveValue('Court 4');
  await expect(field(page, 'Time')).toHaveValue('09:30');
  await press(page, 'Save');
  await expect(text(page, 'Choose a date.')).toBeVisible();
  await fill(page, { Date: '2027-03-03', Time: '10:30', Purpose: 'tr' });
  await press(page, 'Trial');
  await expect(text(page, '09:30 · Trial · Smith v. Roe')).toBeVisible();
  await expect(text(page, /Overlaps/)).toBeHidden();
  await fill(page, { Time: '10:29' });
  await expect(text(page, /Overlaps Trial/)).toBeVisible();
  await auditScreen(page, 'hearing-form');
  await saveForm(page);
  await goToDay(page, '2027-03-03');
  await expect(rows(page, /Trial.*Overlaps/)).toHaveCount(2);
});

test('moving a hearing asks about its tied deadline, which waits in Needs attention until it is settled', async ({ page, openPlanner }) => {
  const withTie = async (draft) => {
    const { caseId, id } = await seed(draft);
    await draft.create('deadline', { date: '2027-03-02', description: 'File bundle', tiedHearingId: id, tiedDays: -1 }, { parentId: caseId });
  };
  await openPlanner(page, { now: BEFORE, seed: withTie });
  await openHearing(page);
  await press(page, 'Edit');
  await saveForm(page, { Date: '2027-03-10' });
  await press(page, 'Decide later');
  await expect(text(page, '1 tied deadline is out of step')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Needs attention (1)');
  await expect(rows(page, /File bundle.*9 Mar 2027/)).toBeVisible();
});
