const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { goToCases, openCase } = require('./steps/cases');
const { button, fill, press, text } = require('./steps/common');
const { goToDay, rows } = require('./steps/hearings');

const now = '2027-03-02T09:00:00Z';
const WHOLE = { ratio: 1 };

const seed = async (draft) => {
  const caseId = await draft.create('case', {
    title: 'Müller v. Metro Transit Authority',
    client: 'Anna Müller',
    opposingParty: 'Metro Transit Authority',
  });
  const add = (entity, values, parentId = caseId) => draft.create(entity, values, { parentId });
  await draft.create('contact', { name: 'Anna Müller', phone: '07700 900461', caseIds: [caseId] });
  await add('hearing', { date: '2027-02-10', purpose: 'Directions', state: 'held', outcome: 'Disclosure ordered' });
  await add('hearing', { date: '2027-03-16', time: '10:30', purpose: 'Trial' });
  const meetingId = await add('meeting', { date: '2027-01-20', time: '14:00', durationMin: 60, subject: 'Conference', state: 'held' });
  await add('note', { parentType: 'meeting', isMinutes: true, text: 'She would settle' }, meetingId);
  for (const date of ['2027-02-24', '2027-02-25', '2027-02-26', '2027-03-04', '2027-03-05'])
    await add('deadline', { date, description: `File by ${date}` });
  await add('todo', { description: 'Ring the clerk' });
  await add('ledgerEntry', { date: '2027-02-01', type: 'income', amountMinor: 130000, currency: 'GBP' });
  const otherId = await draft.create('case', { title: 'Lindqvist Holdings Limited v. Northgate Freight', court: 'County Court' });
  for (const hour of [10, 11, 12, 14, 15])
    await add('hearing', { date: '2027-03-02', time: `${hour}:00`, purpose: 'Mention', room: 'Room 2' }, otherId);
  return caseId;
};

test('a case’s first screen answers a client who rings, in order and with no scrolling', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await openCase(page, 'Müller');
  const tops = [];
  for (const name of [
    /^Overdue 24 Feb/,
    /^Next: File/,
    /^Next hearing: Trial.*16 Mar/,
    /^Last:.*Disclosure ordered/,
    'Call client',
    /^Balance.*£1,300.00/,
  ]) {
    await expect(rows(page, name)).toBeInViewport(WHOLE);
    tops.push((await rows(page, name).boundingBox()).y);
  }
  expect(tops).toEqual([...tops].sort((one, other) => one - other));
  for (const name of ['Message client', 'Tell client']) await expect(button(page, name)).toBeInViewport(WHOLE);
  await expect(rows(page, 'She would settle')).toContainText(/Conference.*Minutes/);
  await auditScreen(page, 'case-at-a-glance');

  await openCase(page, 'Lindqvist');
  await expect(button(page, 'Add meeting')).toBeInViewport(WHOLE);
  await expect(text(page, '(0)')).toHaveCount(0);
});

test('with three overdue and some due soon, four hearings are in view, and the to-dos are a tap away', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await expect(rows(page, /^Overdue/)).toHaveCount(3);
  await expect(rows(page, 'Due soon (2)')).toBeVisible();
  await expect(rows(page, '14:00')).toBeInViewport(WHOLE);
  await auditScreen(page, 'busy-day');
  await press(page, 'To-dos (1)');
  await expect(rows(page, 'Ring the clerk')).toBeVisible();

  await goToDay(page, '2027-03-15');
  await expect(text(page, 'Coming next')).toContainText('16 Mar');
  await expect(rows(page, 'Trial')).toContainText('Müller v. Metro');
});

test('an overdue critical deadline never folds', async ({ page, openPlanner }) => {
  const withCritical = async (draft) =>
    draft.create('deadline', { date: '2027-01-04', description: 'Limitation', critical: true }, { parentId: await seed(draft) });
  await openPlanner(page, { now, seed: withCritical });
  await expect(rows(page, /^Overdue/).first()).toContainText(/Limitation.*Critical/);
  await expect(button(page, '1 more overdue')).toBeVisible();
});

test('a form opens all that a day holds, and says why a party may be a conflict', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await goToCases(page);
  await press(page, 'Add case');
  await fill(page, { Title: 'Re Depot', Client: 'Metro Transit', 'Opposing party': 'Anna Mueller' });
  await expect(text(page, /Metro Transit Authority is the opposing party in .* One name is part of the other/)).toBeVisible();
  await expect(text(page, /Anna Müller is your client in .* another spelling/)).toBeVisible();
  await auditScreen(page, 'conflict-warning');
  await press(page, 'Save');
  await press(page, 'Add meeting');
  await fill(page, { Date: '2027-03-02' });
  await press(page, 'and 3 more');
  await expect(text(page, 'Mention · Lindqvist')).toHaveCount(5);
});

test('Tell client warns when devices disagree on the earlier hearing that it names', async ({ page, openPlanner }) => {
  const withDispute = async (draft) => {
    const { document } = await draft.slot(await draft.create('hearing', { date: '2027-03-09' }, { parentId: await seed(draft) }));
    document.seen.tablet = 1;
    document.edits.push({ by: 'tablet', seq: 1, at: draft.stamp.at + 1, values: { startsAt: ['2027-03-10', null] } });
  };
  await openPlanner(page, { now, seed: withDispute });
  await goToDay(page, '2027-03-16');
  await rows(page, /^10:30.*Trial/).click();
  await press(page, 'Tell client');
  await expect(text(page, /Date conflict: .*9 Mar.*before you tell the client/)).toBeVisible();
});
