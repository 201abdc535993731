const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { addCase, goToCases, openCase } = require('./steps/cases');
const { button, field, fill, goOffline, goToTab, press, text } = require('./steps/common');
const { addHearing, goToDay, rows, saveForm, tapDay } = require('./steps/hearings');

const BEFORE = '2027-03-01T09:00:00Z';
const ON_THE_DAY = '2027-03-03T11:00:00Z';

const seed = async (draft) => {
  const caseId = await draft.create('case', {
    title: 'Smith v. Roe',
    number: '24-2671',
    court: 'High Court',
    judge: 'Bullard',
    client: 'Jane Smith',
  });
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

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test.describe('from the Day’s row', () => {
  const withHistory = async (draft) => {
    const { caseId } = await seed(draft);
    await draft.create('hearing', { date: '2027-02-03', state: 'held', outcome: 'Witnesses listed' }, { parentId: caseId });
  };
  const taps = async (page) => {
    await page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));
    return () => page.evaluate(() => window.taps);
  };

  for (const [phrase, result] of [
    ['Witnesses listed', 'Held, next hearing'],
    ['Judge unavailable', 'Postponed to'],
  ]) {
    test(`“${result}” a day of next month, with a phrase, takes five taps, and one more undoes it`, async ({ page, openPlanner }) => {
      await openPlanner(page, { now: ON_THE_DAY, seed: withHistory });
      const countTaps = await taps(page);
      await press(page, 'What happened?');
      await expect(text(page, 'For Jane Smith')).toBeVisible();
      await expect(text(page, 'Last time, 3 Feb 2027, held: Witnesses listed')).toBeVisible();
      await radio(page, phrase).click();
      await press(page, 'Later month');
      await tapDay(page, '14 April 2027');
      await saveForm(page);
      expect(await countTaps()).toBe(5);

      await expect(rows(page, /Smith v. Roe/)).toHaveText([new RegExp(`${phrase}.*${result} 14 Apr 2027, 09:30`)]);
      await expect(text(page, `${result} 14 Apr 2027, 09:30: Trial · Smith v. Roe`)).toBeVisible();
      await expect(button(page, 'Tell client')).toBeVisible();
      await press(page, 'Undo');
      await expect(rows(page, /Smith v. Roe/)).toHaveText([/09:30.*High Court$/]);
      await goToDay(page, '2027-04-14');
      await expect(rows(page, /09:30.*Smith v. Roe/)).toBeHidden();
    });
  }
});

test('the result sheet says, with no scrolling, that the next date falls in a leave', async ({ page, openPlanner }) => {
  const withLeave = async (draft) => {
    await seed(draft);
    await draft.create('personalEntry', { title: 'Leave', date: '2027-03-22', lastDate: '2027-03-23', away: true });
  };
  await openPlanner(page, { now: ON_THE_DAY, seed: withLeave });
  await press(page, 'What happened?');
  await tapDay(page, '23 March 2027');
  await expect(text(page, 'Next date: Tue 23 Mar · Away: Leave')).toBeInViewport({ ratio: 1 });
  await tapDay(page, '24 March 2027');
  await expect(text(page, /^Next date: Wed 24 Mar$/)).toBeVisible();
});

test('a date typed in Edit becomes the postponement’s, and the old one stays', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: BEFORE, seed });
  await openHearing(page);
  await press(page, 'Edit');
  await fill(page, { Date: '2027-04-12' });
  await press(page, 'Postpone');
  await fill(page, { Reason: 'Judge ill' });
  await press(page, 'Back');
  await page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }).click();
  await expect(rows(page, /12 Apr 2027, 09:30.*Scheduled/)).toBeVisible();
  await expect(text(page, 'Postponed · Judge ill')).toBeVisible();
});

test('Postpone shows what a day holds, and a trial of four days moves as one', async ({ page, openPlanner }) => {
  const withMeeting = async (draft) => {
    const { caseId } = await seed(draft);
    await draft.create('meeting', { date: '2027-03-19', time: '10:00', durationMin: 60, subject: 'Mediation' }, { parentId: caseId });
  };
  await openPlanner(page, { now: BEFORE, seed: withMeeting });
  await openHearing(page);
  await press(page, 'Edit');
  await press(page, 'More');
  await saveForm(page, { 'Last day': '2027-03-08', 'List number': '14' });
  await expect(text(page, /4 days, to Mon,? 8 Mar 2027/)).toBeVisible();
  await press(page, 'Postpone');
  await tapDay(page, '18 March 2027');
  await expect(text(page, /Overlaps Mediation/)).toBeVisible();
  await press(page, '+4 weeks');
  await tapDay(page, '15 March 2027');
  await expect(text(page, 'Nothing else on these days')).toBeVisible();
  await saveForm(page);
  await goToDay(page, '2027-03-16');
  await expect(rows(page, /Smith v. Roe.*Day 2 of 4/)).toBeVisible();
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

test('a held hearing brings the next, which moves when it is reopened and held again', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: ON_THE_DAY, seed });
  await press(page, 'What happened?');
  await radio(page, 'Evidence heard').click();
  await fill(page, { 'Next date': '2027-05-04', 'Next date is for': 'Judgment' });
  await auditScreen(page, 'what-happened');
  await saveForm(page);
  await rows(page, /Evidence heard.*Held/).click();
  await expect(rows(page, /Next hearing.*4 May 2027/)).toBeVisible();
  await auditScreen(page, 'hearing-held');
  await press(page, 'Reopen hearing');
  await press(page, 'Keep the next hearing');
  await press(page, 'What happened?');
  await expect(field(page, 'Next date')).toHaveValue('2027-05-04');
  await saveForm(page, { 'Next date': '2027-05-11' });
  await openCase(page, 'Smith v. Roe');
  await expect(button(page, 'Hearings (2)')).toBeVisible();
  await goToDay(page, '2027-05-11');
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
  await fill(page, { Time: '10:29', 'Court room': 'Court 9' });
  await expect(text(page, /Overlaps Trial/)).toBeVisible();
  await auditScreen(page, 'hearing-form');
  await saveForm(page);
  await goToDay(page, '2027-03-03');
  await expect(rows(page, /Trial.*Overlaps/)).toHaveCount(2);
});

test('moving a hearing asks about its tied deadline, which waits in Needs attention until it is settled', async ({ page, openPlanner }) => {
  const withTie = async (draft) => {
    const { caseId, id } = await seed(draft);
    const count = { from: 'hearing', fromId: id, amount: 1, unit: 'days', direction: 'backward', method: 'plain' };
    await draft.create('deadline', { date: '2027-03-02', description: 'File bundle', count }, { parentId: caseId });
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
