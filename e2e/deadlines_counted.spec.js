const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { button, field, fill, goToTab, press, text } = require('./steps/common');
const { row, showDay } = require('./steps/items');

const now = '2027-03-02T09:00:00Z';
const PREFERENCES_ID = '00000000-0000-4000-8000-0000000000c1';

const CIVIL = 'A step in civil proceedings';

const seedWith = (countingMethod, more) => async (draft) => {
  if (countingMethod) await draft.create('preferences', { countingMethod }, { id: PREFERENCES_ID });
  const parentId = await draft.create('case', { title: 'Smith v. Roe' });
  await draft.create('hearing', { date: '2027-06-24', time: '10:00', purpose: 'Trial' }, { parentId });
  await more?.((entity, values) => draft.create(entity, values, { parentId }), draft);
};

const flip = (page, name) => page.getByRole('switch', { name, exact: true }).click();
const pick = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const working = (page) => page.getByRole('group', { name: 'Working', exact: true });

const addDeadline = async (page, values) => {
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Add deadline');
  await fill(page, values);
};

test('a German deadline set for Good Friday names the holiday, and offers the open days around it', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith() });
  await goToTab(page, 'Settings');
  await press(page, /^Counting rules/);
  await pick(page, 'Germany');
  await press(page, /^Holidays of/);
  await fill(page, { 'Search regions': 'hess' });
  await press(page, 'Hessen, Germany');
  await auditScreen(page, 'counting-rules');
  await press(page, 'Save');
  await expect(button(page, /^Counting rules.*Germany · Hessen/)).toBeVisible();

  await addDeadline(page, { Description: 'Berufung', 'Due date': '2027-03-26' });
  await expect(text(page, 'This date falls on Good Friday')).toBeVisible();
  await expect(button(page, /Thu,? 25 Mar/)).toBeVisible();
  await press(page, /Tue,? 30 Mar/);
  await expect(field(page, 'Due date')).toHaveValue('2027-03-30');
});

test('one month from 5 August 2027 is Monday 6 September under German rules, until that day is made a holiday', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith('germany') });
  await addDeadline(page, { Description: 'Berufung' });
  await flip(page, 'Count');
  await pick(page, CIVIL);
  await fill(page, { Start: '', 'How many': '601' });
  await pick(page, 'Months');
  await press(page, 'Save');
  for (const error of ['Choose the day to count from.', 'Enter from 0 to 600 months.']) await expect(text(page, error)).toBeVisible();
  await fill(page, { Start: '2027-08-05', 'How many': '1' });
  await expect(field(page, 'Due date')).toHaveValue('2027-09-06');
  await expect(working(page)).toContainText(/is Sun, 5 Sept? 2027.*That is a Sunday, so Mon, 6 Sept? 2027 \(§ 222/);
  await press(page, 'Save');

  await goToTab(page, 'Settings');
  await press(page, 'Holidays and closed days');
  await expect(text(page, 'Good Friday')).toBeVisible();
  await auditScreen(page, 'closed-days');
  await press(page, 'Add closed day');
  await fill(page, { Date: '2027-09-06', Name: 'Stadtfest' });
  await pick(page, 'Legal holiday');
  await auditScreen(page, 'closed-day-form');
  await press(page, 'Save');
  await row(page, 'Berufung').click();
  await expect(text(page, /stays on 6 Sept? 2027 until you decide/)).toBeVisible();
  await auditScreen(page, 'deadline-recounted');
  await press(page, /Move to 7 Sept? 2027/);
  await expect(working(page)).toContainText('past Stadtfest');
});

test('service adds its days, the date can be overruled, and the working is kept', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith('us-federal') });
  await addDeadline(page, { Description: 'Answer' });
  await flip(page, 'Count');
  await fill(page, { Start: '2027-06-03', 'How many': '21' });
  await pick(page, CIVIL);
  await pick(page, 'It runs from a summons');
  await expect(page.getByRole('radio', { name: 'Mail' })).toHaveCount(0);
  await pick(page, 'It runs from service of a later paper');
  await pick(page, 'Mail');
  await expect(field(page, 'Due date')).toHaveValue('2027-06-28');
  await fill(page, { 'Due date': '2027-06-25' });
  await working(page).scrollIntoViewIfNeeded();
  await auditScreen(page, 'deadline-count');
  await press(page, 'Save');
  await row(page, 'Your own date. The count gave 28 Jun 2027').click();
  await expect(working(page)).toContainText(/Mail adds 3 days: Sun, 27 Jun 2027.*Overruled: it is due on Fri, 25 Jun 2027/);
});

test('an Italian count that runs into August asks whether the suspension applies', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith('italy') });
  await addDeadline(page, { Description: 'Appello' });
  await flip(page, 'Count');
  await pick(page, CIVIL);
  await fill(page, { Start: '2027-07-15', 'How many': '30' });
  await expect(field(page, 'Due date')).toHaveValue('2027-08-16');
  await press(page, 'Save');
  await expect(text(page, 'The date depends on this.')).toBeVisible();
  await pick(page, 'It applies');
  await expect(field(page, 'Due date')).toHaveValue('2027-09-14');
  await press(page, 'Save');
  await expect(row(page, 'Appello').last()).toContainText('30 days after 15 Jul 2027');
});

test('a set is written, applied to a hearing with one preview, and taken back with one Undo', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith('california') });
  await showDay(page, '2027-06-24');
  await row(page, 'Trial').click();
  await press(page, 'Apply set');
  await press(page, 'Add deadline set');
  await fill(page, { Name: 'Before trial', Description: 'Expert reports', 'How many': '90' });
  await press(page, 'Add a deadline');
  await fill(page, { Description: 'Rebuttal', 'How many': '7' });
  await pick(page, 'After');
  await pick(page, 'Court days');
  await pick(page, 'Expert reports');
  await auditScreen(page, 'set-form');
  await press(page, 'Save');
  await press(page, /^Before trial/);
  await expect(page.getByRole('group', { name: 'Preview' }).getByRole('button')).toHaveText([/26.*Expert reports/, /6.*Rebuttal/]);
  await row(page, 'Rebuttal').click();
  await expect(working(page)).toContainText(/may or may not be closed on 31 Mar.*César Chávez Day/);
  await auditScreen(page, 'set-preview');
  await press(page, 'Add deadlines');
  await expect(button(page, 'Tied deadlines (2)')).toBeVisible();
  await press(page, 'Undo');
  await expect(button(page, 'Tied deadlines (0)')).toBeVisible();
});

test('today shows what is due soon and a critical warning, a deadline in a leave says so, and a to-do is given a date', async ({
  page,
  openPlanner,
}) => {
  const seed = seedWith(undefined, async (add, draft) => {
    for (const day of ['03', '05', '10', '16']) await add('deadline', { description: `File part ${day}`, date: `2027-03-${day}` });
    await add('deadline', { description: 'Limitation', date: '2027-05-31', critical: true });
    await add('todo', { description: 'Ring the expert' });
    await draft.create('personalEntry', { title: 'Leave', date: '2027-03-08', lastDate: '2027-03-12', away: true });
  });
  await openPlanner(page, { now, seed });
  const soon = page.getByRole('group', { name: 'Due soon' });
  await expect(soon).toContainText(/Due soon \(5\).*Tomorrow.*File part 03.*3 days left.*8 days left/);
  await expect(row(page, '90 days left: Limitation')).toContainText(/Critical.*Smith v. Roe/);
  await auditScreen(page, 'due-soon');
  await press(page, 'Seen: Limitation');
  await expect(button(page, 'Seen: Limitation')).toHaveCount(0);
  await press(page, '2 more due soon · 1 critical');
  await expect(soon).toContainText(/90 days left.*Limitation/);

  await press(page, 'All deadlines');
  await expect(row(page, 'File part 10')).toContainText('You are away that day');
  await auditScreen(page, 'all-deadlines');
  await goToTab(page, 'To-do');
  await row(page, 'Ring the expert').click();
  await fill(page, { 'Due date': '2027-03-04' });
  await press(page, 'Save');
  await expect(text(page, 'Nothing to do')).toBeVisible();
  await goToTab(page, 'Open');
  await expect(row(page, 'Ring the expert')).toBeVisible();
});
