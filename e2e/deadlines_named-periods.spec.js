const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { button, field, fill, goToTab, press, pressMore, text } = require('./steps/common');
const { row } = require('./steps/items');

const now = '2027-03-02T09:00:00Z';
const CIVIL = 'A step in civil proceedings';
const FORTNIGHT = { from: 'date', start: '2027-06-01', amount: 14, unit: 'days', direction: 'forward', kind: 'civil' };

const seedWith = (countingMethod, more) => async (draft) => {
  const parentId = await draft.create('case', { title: 'Smith v. Roe', countingMethod });
  await more?.((entity, values) => draft.create(entity, values, { parentId }), draft);
};

const pick = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const flip = (page, name) => page.getByRole('switch', { name, exact: true }).click();
const working = (page) => page.getByRole('group', { name: 'Working', exact: true });
const listed = (page, words) => row(page, words).last();

const startDeadline = async (page, Description) => {
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Add deadline');
  await fill(page, { Description });
};

const expectInView = async (...locators) => {
  for (const locator of locators) await expect(locator).toBeInViewport({ ratio: 1 });
};

test('"517" leads to an appeal with its grounds, with the inputs, the date and the working in view together', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith('germany') });
  await startDeadline(page, 'appeal');
  await auditScreen(page, 'period-suggestions');
  await fill(page, { Description: '517' });
  await expect(field(page, 'Due date')).toHaveValue('');
  await press(page, /^Berufung/);
  await fill(page, { 'Full judgment served on': '2027-08-05' });
  await expect(field(page, 'Due date')).toHaveValue('2027-09-06');
  await expectInView(field(page, 'Full judgment served on'), field(page, 'Due date'), working(page).getByText(/^1 month from/));
  await auditScreen(page, 'period-named');
  await page.getByRole('checkbox', { name: /^Berufungsbegründung.*5 Oct 2027/ }).click();
  await press(page, 'Save');
  await expect(listed(page, '1 month after 5 Aug 2027')).toContainText(/Berufung.*Critical/);
  await expect(listed(page, 'Berufungsbegründung')).toContainText('2 months after 5 Aug 2027');

  await test.step('a corrected trigger reaches the grounds too', async () => {
    await listed(page, '1 month after 5 Aug 2027').click();
    await press(page, 'Edit');
    await fill(page, { 'Full judgment served on': '2027-07-08' });
    await expect(page.getByRole('checkbox', { name: 'Berufungsbegründung', exact: true })).toBeChecked();
    await auditScreen(page, 'period-corrected');
    await press(page, 'Save');
    await press(page, /^Move to 8 Sept? 2027/);
    await expect(text(page, 'All settled')).toBeVisible();
  });
});

test('another period does not show the due date of the one before', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith('germany') });
  await startDeadline(page, '517');
  await press(page, /^Berufung/);
  await fill(page, { 'Full judgment served on': '2027-08-05' });
  await expect(field(page, 'Due date')).toHaveValue('2027-09-06');
  await press(page, /^Change period/);
  await text(page, 'Verteidigungsanzeige').click();
  await expect(field(page, 'Due date')).toHaveValue('');
});

test('a deadline that is set during a trial counts from the day sat', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith('germany', (add) => add('hearing', { date: '2027-02-22', lastDate: '2027-03-05' })) });
  await press(page, /^What happened/);
  await press(page, 'Save and add deadline');
  await pick(page, CIVIL);
  await fill(page, { Description: 'Submissions in 2 weeks' });
  await expect(field(page, 'Due date')).toHaveValue('2027-03-16');
});

test('a period with a variant and service fits the screen too', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith('california') });
  await startDeadline(page, 'interrogatories');
  await press(page, /^Discovery responses/);
  await fill(page, { 'Served on': '2027-06-01' });
  await press(page, /^Service/);
  await pick(page, 'Mail in state');
  await expect(field(page, 'Due date')).toHaveValue('2027-07-06');
  await expectInView(field(page, 'Served on'), field(page, 'Due date'), working(page).getByText(/^30 days from/));
  await auditScreen(page, 'period-service');
});

test('the wait for a certified copy is left out, and each of its dates has room for its year', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith('india') });
  await startDeadline(page, 'SLP');
  await press(page, /^Special leave/);
  const dates = { 'Judgment pronounced on': '2027-02-01', 'Copy applied for on': '2027-02-03', 'Copy ready on': '2027-02-13' };
  await fill(page, dates);
  await expect(field(page, 'Due date')).toHaveValue('2027-05-12');
  const fields = [...Object.keys(dates), 'Due date'].map((label) => field(page, label));
  await expectInView(...fields, working(page).getByText(/^90 days from/));
  const widths = await Promise.all(fields.map(async (each) => (await each.boundingBox()).width));
  expect(Math.min(...widths)).toBe(widths.at(-1));
});

test('a set of the rules is there on the first day', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith('california') });
  await openCase(page, 'Smith v. Roe');
  await pressMore(page, 'Apply set');
  await press(page, /^Before a motion/);
  await fill(page, { 'Hearing on': '2027-07-29' });
  await expect(row(page, /^.{0,10}Motion/)).toContainText(/7\s*JUL/);
  await auditScreen(page, 'period-set');
  await press(page, 'Add deadlines');
  await expect(button(page, 'Deadlines (3)')).toBeVisible();
});

test('"What happened?" leads to the deadlines just set, each of which then takes its words and one tap', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith('germany', (add) => add('hearing', { date: '2027-03-02', time: '08:00', purpose: 'Directions' })) });
  await press(page, /^What happened/);
  await press(page, 'Save and add deadline');
  await pick(page, CIVIL);
  await fill(page, { Description: 'Name the witnesses in 2 weeks' });
  await expect(field(page, 'Due date')).toHaveValue('2027-03-16');
  await press(page, 'Save and add another');
  await expect(text(page, /^Deadline added for 16 Mar/)).toBeVisible();
  await fill(page, { Description: 'Bundle 7 days' });
  await expect(field(page, 'Due date')).toHaveValue('2027-03-09');
  await fill(page, { Description: 'Bundle 7 days before trial' });
  await expect(field(page, 'Due date')).toHaveValue('');
  await fill(page, { Description: 'Bundle by 14 May' });
  await expect(field(page, 'Due date')).toHaveValue('2027-05-14');
  await press(page, 'Save and add another');
  await expect(text(page, /^Deadline added for 14 May/)).toBeVisible();
  await fill(page, { Description: 'Pay the expert in 1 month' });
  await expect(field(page, 'Due date')).toHaveValue('2027-04-02');
  await auditScreen(page, 'period-another');
  await press(page, 'Save');
  await openCase(page, 'Smith v. Roe');
  await expect(listed(page, 'Pay the expert')).toContainText('1 month after the hearing');
});

test('the first deadline of an order takes six actions, and each further one two, whether it has a length or a date', async ({
  page,
  openPlanner,
}) => {
  await openPlanner(page, { now, seed: seedWith('germany') });
  await startDeadline(page, 'Zeugen benennen binnen 2 Wochen');
  await press(page, 'Other period');
  await pick(page, CIVIL);
  await fill(page, { Start: '2027-02-26' });
  for (const [added, Description] of [
    [/^Deadline added for 12 Mar/, 'Vorschuss bis 4.5.'],
    [/^Deadline added for 4 May/, 'Urkunden in 1 Monat'],
    [/^Deadline added for 30 Mar/, 'Fotos in 10 Tagen'],
  ]) {
    await press(page, 'Save and add another');
    await expect(text(page, added)).toBeVisible();
    await page.keyboard.type(Description);
  }
  await press(page, 'Save');
  await expect(listed(page, 'Fotos')).toContainText('10 days after 26 Feb 2027');
  await expect(button(page, 'Deadlines (4)')).toBeVisible();
});

test('a due date after the one in its description is warned of, and a recess offers no later day', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith('spain') });
  await startDeadline(page, 'Fee by 14 May');
  await fill(page, { 'Due date': '2027-08-12' });
  await expect(text(page, 'This date falls on the August recess. The last open day before it is:')).toBeVisible();
  await auditScreen(page, 'period-recess');
  await press(page, /^Use Fri,? 14 May/);
  await expect(field(page, 'Due date')).toHaveValue('2027-05-14');
});

test('saving with a question unanswered brings it into sight', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith('england-wales') });
  await startDeadline(page, 'Lodge the plans');
  await press(page, 'Other period');
  await pick(page, CIVIL);
  await expect(page.getByRole('radio', { name: /^(Clear|Court) days/ })).toHaveCount(0);
  await fill(page, { Start: '2027-06-05', 'How many': '14', Description: 'Lodge the maps' });
  await press(page, 'Save');
  await expectInView(text(page, 'The date depends on this.'));
});

test('a kept date outlasts switching Count off and on, and a count back is offered no later day', async ({ page, openPlanner }) => {
  const seed = seedWith('plain', (add) => add('deadline', { description: 'Reply', date: '2027-06-11', count: FORTNIGHT }));
  await openPlanner(page, { now, seed });
  await openCase(page, 'Smith v. Roe');
  await listed(page, 'Reply').click();
  await press(page, 'Edit');
  await expect(text(page, /^The due date is Fri/)).toBeVisible();
  await flip(page, 'Count');
  await expect(working(page)).toHaveCount(0);
  await fill(page, { Description: 'Reply in full' });
  await flip(page, 'Count');
  await expect(working(page)).toBeVisible();
  await expect(field(page, 'Due date')).toHaveValue('2027-06-11');
  await pick(page, 'Before');
  await fill(page, { 'How many': '2' });
  await expect(button(page, /^Fri,? 28 May/)).toBeVisible();
  await expect(button(page, /^Mon,? 31 May/)).toHaveCount(0);
});

test('deleting a closed day, or changing a case’s rules, opens the review', async ({ page, openPlanner }) => {
  const seed = seedWith('california', async (add, draft) => {
    for (const date of ['2027-06-15', '2027-06-22'])
      await draft.create('closedDay', { date, name: `Shut ${date}`, kind: 'closed', everyCourt: true });
    await add('deadline', { description: 'Reply', date: '2027-06-16', count: FORTNIGHT });
    await add('deadline', { description: 'Rejoinder', date: '2027-06-23', count: { ...FORTNIGHT, amount: 21 } });
  });
  await openPlanner(page, { now, seed });
  await goToTab(page, 'Settings');
  await press(page, 'Holidays and closed days');
  await press(page, 'Add closed day');
  await expect(text(page, 'It will not hold for cases with rules of their own: Smith v. Roe')).toBeVisible();
  await press(page, 'Back');
  await row(page, 'Shut 2027-06-15').click();
  await press(page, 'Delete closed day');
  await press(page, 'Move to 15 Jun 2027');
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Edit');
  await pick(page, 'Germany');
  await press(page, 'Save');
  await expect(button(page, 'Move to 22 Jun 2027')).toBeVisible();
});

test('a count of unknown kind is asked about in Needs attention', async ({ page, openPlanner }) => {
  const count = { from: 'date', start: '2022-06-05', amount: 5, unit: 'years', direction: 'forward' };
  await openPlanner(page, { now, seed: seedWith('france', (add) => add('deadline', { description: 'Sue', date: '2027-06-07', count })) });
  await press(page, /Needs attention/);
  await expect(button(page, 'A limitation period')).toBeVisible();
  await auditScreen(page, 'period-kind-asked');
  await press(page, 'A limitation period');
  await expect(button(page, CIVIL)).toHaveCount(0);
  await expect(button(page, 'Move to 5 Jun 2027')).toBeVisible();
});

test('a week of Saturday and Sunday only is refused, and a set’s line stays open while it is mended', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith() });
  await goToTab(page, 'Settings');
  await press(page, 'Deadline sets');
  await press(page, 'Add deadline set');
  await fill(page, { Name: 'Before trial', Description: 'Expert reports' });
  await press(page, 'Add a deadline');
  await fill(page, { Description: 'Bundle', 'How many': '7' });
  await press(page, 'Save');
  const amount = field(page.getByRole('group', { name: 'Deadline 1' }), 'How many');
  await amount.pressSequentially('90', { delay: 50 });
  await expect(amount).toHaveValue('90');
  await press(page, 'Save');
  await expect(row(page, 'Before trial')).toBeVisible();
  await press(page, 'Back');

  await press(page, /^Counting rules/);
  await pick(page, 'California');
  for (const day of await page.getByRole('group', { name: 'Working week' }).getByRole('checkbox').all()) await day.click();
  await press(page, 'Save');
  await expect(text(page, 'the working week needs at least one other day')).toBeVisible();
});
