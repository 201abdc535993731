const { getRecord } = require('../app/src/services/planner/records');
const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { button, field, fill, goToTab, press, text } = require('./steps/common');
const { goToDay, rows, saveForm } = require('./steps/hearings');
const { speakerOf } = require('./steps/language');

const NOW = '2027-03-03T08:00:00Z';
const heading = (page, name) => page.getByRole('heading', { name });

const seed = async (draft) => {
  const addCase = async (values) => {
    const parentId = await draft.create('case', values);
    return (entity, item) => draft.create(entity, { date: '2027-03-03', ...item }, { parentId });
  };
  const smith = await addCase({ title: 'Smith v. Roe', court: 'High Court', client: 'Anna Smith' });
  const taylor = await addCase({ title: 'Taylor Frères Holdings Limited v. Oakfield Borough Council', court: 'County Court' });
  await smith('hearing', { time: '09:30', purpose: 'Trial', room: 'Court 4', durationMin: 120 });
  await taylor('hearing', { time: '10:00', purpose: 'Directions', room: 'Room 2' });
  await taylor('hearing', { time: '12:00', purpose: 'Costs', state: 'cancelled', cancelReason: 'Settled' });
  await smith('meeting', { time: '15:00', subject: 'Client conference', durationMin: 45, place: 'Chambers' });
  await taylor('deadline', { time: '16:00', description: 'File reply' });
  await smith('hearing', { date: '2027-03-15', purpose: 'Judgment' });
  await smith('hearing', { date: '2027-03-01', time: '14:00', purpose: 'Bail review' });
  await draft.create('case', { title: 'Abbott estate', client: 'Ruth Abbott' });
};

test('a day lists its items by time, and turns by button, date and swipe', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: NOW, seed });
  await expect(rows(page, /Smith|Taylor/)).toHaveText([
    /Trial.*Overlaps Directions/,
    /Directions.*Overlaps Trial/,
    /Settled.*Cancelled/,
    /conference/,
    /File reply/,
  ]);
  await expect(button(page, 'Needs attention (2)')).toBeVisible();
  await auditScreen(page, 'day');

  await press(page, 'Previous day');
  await expect(heading(page, '2 March 2027')).toBeVisible();
  await goToDay(page, '2027-03-15');
  await expect(rows(page, /No time.*Judgment/)).toBeVisible();
  await press(page, 'Today');

  const { y } = await rows(page, /^09:30/).boundingBox();
  await page.mouse.move(260, y + 20);
  await page.mouse.down();
  await page.mouse.move(60, y + 24, { steps: 8 });
  await page.mouse.up();
  await expect(heading(page, '4 March 2027')).toBeVisible();
  await expect(text(page, 'Nothing scheduled')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });
  test('a finger turns the page', async ({ page, openPlanner }) => {
    await openPlanner(page, { now: NOW, seed });
    await expect(rows(page, /^09:30/)).toBeVisible();
    const screen = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    const swipeRight = async () => {
      await touch('touchStart', { x: 80, y: 450 });
      for (let x = 100; x <= 300; x += 20) await touch('touchMove', { x, y: 452 });
      await touch('touchEnd');
    };
    await swipeRight();
    await expect(heading(page, '2 March 2027')).toBeVisible();
    await goToTab(page, 'Month');
    await expect(rows(page, /^Today.*hearings/)).toBeVisible();
    await swipeRight();
    await expect(heading(page, 'February 2027')).toBeVisible();
  });
});

test('a date can be typed digit by digit', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: NOW });
  await field(page, 'Go to date').focus();
  await page.keyboard.type('05052031');
  await expect(heading(page, '5 May 2031')).toBeVisible();
});

test('the agenda follows midnight while it is on today, and only then', async ({ page, openPlanner }) => {
  await page.clock.install({ time: '2027-03-03T12:00:00Z' });
  await openPlanner(page, { seed });
  await expect(heading(page, '3 March 2027')).toBeVisible();
  await page.clock.fastForward('12:00:00');
  await expect(heading(page, '4 March 2027')).toBeVisible();
  await expect(button(page, 'Needs attention (3)')).toBeVisible();

  await goToDay(page, '2027-03-06');
  await page.clock.fastForward('24:00:00');
  await expect(text(page, 'Tomorrow')).toBeVisible();
  await expect(heading(page, '6 March 2027')).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await expect(button(page, 'Today')).toHaveAttribute('aria-current', 'date');
  await page.clock.fastForward('24:00:00');
  await expect(heading(page, '7 March 2027')).toBeVisible();
});

for (const [timezoneId, locale, firstWeekday, fifteenth, busy, light] of [
  ['America/Los_Angeles', 'en-US', 'Sun', 'Monday, March 15, 2027', /2 hearings, 1 meeting, 1 deadline/, ': 1 hearing'],
  ['Pacific/Auckland', 'fr-FR', 'lun.', 'lundi 15 mars 2027', /2 audiences, 1 rendez-vous, 1 délai/, ' : 1 audience'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId, locale });
    test('tapping 15 in the month grid opens the Day view of the 15th', async ({ page, openPlanner }) => {
      await openPlanner(page, { now: NOW, seed });
      await goToTab(page, speakerOf(locale.slice(0, 2))('Month'));
      await expect(text(page, /^(Sun|Mon|lun\.|dim\.)$/).first()).toHaveText(firstWeekday);
      await expect(rows(page, busy)).toBeVisible();
      await button(page, `${fifteenth}${light}`).getByText('15').click();
      await expect(heading(page, fifteenth)).toBeVisible();
      await expect(rows(page, /Judgment/)).toBeVisible();
    });
  });
}

test('the month turns, and fits every screen', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: NOW, seed });
  await goToTab(page, 'Month');
  await expect(rows(page, /^Today.*: 2 hearings/)).toBeVisible();
  await auditScreen(page, 'month');
  await press(page, 'Previous month');
  await expect(rows(page, /February 2027: nothing scheduled/)).toHaveCount(28);
});

test('Add item creates or finds the case, and fills in the day', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: NOW });
  await auditScreen(page, 'day-empty');
  await goToDay(page, '2027-03-09');
  await press(page, 'Add item');
  await auditScreen(page, 'add-item-empty');
  await fill(page, { 'Search cases': 'Smith v. Roe' });
  await press(page, 'New case');
  await expect(field(page, 'Title')).toHaveValue('Smith v. Roe');
  await press(page, 'Save');
  await expect(field(page, 'Date')).toHaveValue('2027-03-09');
  await saveForm(page, { Purpose: 'Trial' });

  await press(page, 'Add to this day');
  await page.getByRole('radio', { name: 'Deadline' }).click();
  await auditScreen(page, 'add-item');
  await rows(page, /Smith v. Roe/).click();
  await saveForm(page, { Description: 'File reply' });
  await expect(rows(page, /Smith v. Roe/)).toHaveText([/Trial/, /File reply/]);
});

test('a day of 300 hearings draws only what is on screen', async ({ page, openPlanner }) => {
  const crowded = async (draft) => {
    const parentId = await draft.create('case', { title: 'Smith v. Roe' });
    for (let number = 1; number <= 300; number++) await draft.create('hearing', { date: '2027-03-03', purpose: `Motion ${number}` }, { parentId });
  };
  await openPlanner(page, { now: NOW, seed: crowded });
  await rows(page, /Motion 1$/).hover();
  expect(await rows(page, /Motion/).count()).toBeLessThan(40);
  await expect(async () => {
    await page.mouse.wheel(0, 50000);
    await expect(rows(page, /Motion 300/)).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('an archived case’s hearing stays on its day, and cannot be changed', async ({ page, openPlanner }) => {
  const archived = async (draft) => {
    const parentId = await draft.create('case', { title: 'Smith v. Roe' });
    await draft.create('hearing', { date: '2027-03-03' }, { parentId });
    await draft.update(await getRecord(draft, parentId), { status: 'archived' });
  };
  await openPlanner(page, { now: NOW, seed: archived });
  await rows(page, /Smith v. Roe.*Archived/).click();
  await expect(text(page, 'Its case is archived')).toBeVisible();
  await expect(rows(page, /^(Edit|Postpone|What happened\?|Delete hearing)$/)).toHaveCount(0);
  await rows(page, /Smith v. Roe/).click();
  await expect(button(page, 'Hearings (1)')).toBeVisible();
  await expect(button(page, 'Add hearing')).toBeHidden();
});
