const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { button, field, fill, press, text } = require('./steps/common');
const { goToDay, rows, saveForm, tapDay } = require('./steps/hearings');
const { choose } = require('./steps/items');

const TODAY = '2027-03-02';
const now = `${TODAY}T08:00:00Z`;

const withHearing = (values) => async (draft) =>
  draft.create('hearing', { date: TODAY, ...values }, { parentId: await draft.create('case', { title: 'Smith v. Roe' }) });

const fortyUntimed = async (draft) => {
  for (let index = 1; index <= 40; index++) {
    const legalCase = {
      title: `Claimant ${index} v. Roe`,
      number: `OS ${index}/2026`,
      court: 'City Civil Court',
      ourSide: 'Plaintiff',
      stage: 'Evidence',
    };
    const parentId = await draft.create('case', legalCase);
    await draft.create('hearing', { date: '2027-01-12', state: 'held' }, { parentId });
    await draft.create('hearing', { date: TODAY }, { parentId });
  }
};

const askWhatHappened = (page) => button(page, 'What happened?').first().click();

test('a court list starts in the top quarter, and is numbered in one pass', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: fortyUntimed });
  const first = rows(page, /Claimant 1 v/);
  await expect(first).toHaveText(/For Plaintiff · Evidence.*Previous 12 Jan/);
  expect((await first.boundingBox()).y).toBeLessThan(page.viewportSize().height / 4);
  await expect(text(page, 'No time')).toHaveCount(0);

  await press(page, 'List numbers');
  await field(page, 'List number: Claimant 1 v. Roe').click();
  await page.keyboard.type('14\n\n3A\n');
  await auditScreen(page, 'list-numbers');
  await saveForm(page);
  await press(page, 'Filter and order');
  await choose(page, 'By court');
  await expect(rows(page, /^No\./)).toHaveText([/^No. 3AClaimant 3 /, /^No. 14Claimant 1 /]);
  await press(page, 'Undo');
  await expect(rows(page, /^No\./)).toHaveCount(0);
  await auditScreen(page, 'untimed-list');
});

test('Postponed saves its own phrase only, and what the next date is for', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: fortyUntimed });
  await askWhatHappened(page);
  await expect(rows(page, /\b2 March 2027:/)).toHaveText(/^2\s*39$/);
  await fill(page, { Outcome: 'Called late' });
  await choose(page, 'Evidence heard');
  await choose(page, 'Not reached');
  await expect(field(page, 'Reason')).toHaveValue('Called late. Not reached');
  await fill(page, { 'Next date is for': 'Arguments' });
  await press(page, 'Save');
  await expect(text(page, 'Choose the next date, or leave this empty.')).toBeVisible();
  await tapDay(page, '23 March 2027');
  await auditScreen(page, 'postponed');
  await saveForm(page);
  await goToDay(page, '2027-03-23');
  await expect(rows(page, /Claimant 1 v.*Arguments/)).toBeVisible();
});

test('“+1 week” on a hearing long past counts from today, and its warning is in view on a small phone', async ({ page, openPlanner }) => {
  const seed = async (draft) => {
    await withHearing({ date: '2026-11-03' })(draft);
    await draft.create('personalEntry', { title: 'Leave', away: true, date: '2027-03-09' });
  };
  await page.setViewportSize({ width: 320, height: 568 });
  await openPlanner(page, { now, seed });
  await goToDay(page, '2026-11-03');
  await askWhatHappened(page);
  await choose(page, 'Postponed');
  await expect(text(page, /With no next date/)).toBeInViewport({ ratio: 1 });
  await press(page, '+1 week');
  await expect(text(page, /Next date: Tue.* 9 Mar.*Away/)).toBeInViewport({ ratio: 1 });
});

test('“What happened?” stays beside a hearing in large text', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: withHearing() });
  await page.evaluate(() => {
    document.documentElement.style.fontSize = '32px';
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(text(page, /What\shappened/)).toBeHidden();
  await askWhatHappened(page);
  await saveForm(page);
  await expect(rows(page, /Smith v. Roe.*Held/)).toBeVisible();
});

test('on day 2 of 4, a trial goes on, and then goes part-heard with its days sat left as they were', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: withHearing({ date: '2027-03-01', lastDate: '2027-03-04', purpose: 'Trial' }) });
  await askWhatHappened(page);
  await choose(page, 'Evidence heard');
  await expect(page.getByRole('radio', { name: 'Goes on Wed 3 Mar' })).toBeChecked();
  await auditScreen(page, 'trial-goes-on');
  await saveForm(page);
  await expect(rows(page, /Evidence heard.*Day 2 of 4/)).toBeVisible();

  await askWhatHappened(page);
  await choose(page, 'Judge unavailable');
  await expect(page.getByRole('radio', { name: 'Tue 2 Mar' })).toBeChecked();
  await tapDay(page, '22 March 2027');
  await auditScreen(page, 'trial-part-heard');
  await saveForm(page);
  await expect(rows(page, /Day 2 of 2/)).toHaveText(/Part-heard, goes on 22 Mar/);
  await goToDay(page, '2027-03-03');
  await expect(text(page, 'Nothing scheduled')).toBeVisible();
  await goToDay(page, '2027-03-23');
  await expect(rows(page, /Trial.*Day 2 of 2/)).toBeVisible();
});
