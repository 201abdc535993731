const fs = require('fs');
const Papa = require('papaparse');
const { PREFERENCES_ID } = require('../app/src/rules/entities/preferences');
const { test, expect, outsideData } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { button, field, fill, goToTab, press, text } = require('./steps/common');
const { goToDay, rows, saveForm } = require('./steps/hearings');
const { checkbox, choose } = require('./steps/items');

const NOW = '2027-03-03T08:00:00Z';
const heading = (page, name) => page.getByRole('heading', { name });

const seed = async (draft) => {
  const parentId = await draft.create('case', { title: 'Smith v. Roe', court: 'High Court' });
  await draft.create('hearing', { date: '2027-03-08', lastDate: '2027-03-11', time: '10:00', purpose: 'Trial' }, { parentId });
  await draft.create('meeting', { date: '2027-03-09', time: '14:00', durationMin: 60, subject: 'Conference' }, { parentId });
  await draft.create('deadline', { date: '2027-03-12', description: 'File reply' }, { parentId });
  await draft.create('personalEntry', { title: 'Leave', away: true, date: '2027-04-12', lastDate: '2027-04-16' });
};

test('a trial from Monday to Thursday is on each of its days, in Day, Week and Month', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: NOW, seed });
  await expect(rows(page, /Trial.*Day 1 of 4/)).toBeVisible();
  await press(page, 'Go to that day');
  for (const day of [1, 2, 3, 4]) {
    await expect(rows(page, new RegExp(`^10:00.*Trial.*Day ${day} of 4`))).toBeVisible();
    await press(page, 'Next day');
  }
  await expect(rows(page, /^Due.*File reply/)).toBeVisible();
  await expect(rows(page, /Trial/)).toBeHidden();

  await goToTab(page, 'Month');
  await expect(rows(page, /March 2027: 1 hearing.*a full day/)).toHaveText([/^8/, /^9/, /^10/, /^11/]);
  await goToTab(page, 'Week');
  await expect(rows(page, /Smith v. Roe/)).toHaveText([/^MON8.*Day 1/, /^TUE9.*Day 2.*Conference/, /^WED10.*Day 3/, /^THU11.*Day 4/, /File reply/]);
  await auditScreen(page, 'week');
  await rows(page, /^TUE/).click();
  await expect(heading(page, 'Tuesday, 9 March 2027')).toBeVisible();
});

test('a date is chosen in a calendar that shows each day’s load and absences, and what the day holds', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: NOW, seed });
  await press(page, 'Add to this day');
  await choose(page, 'Meeting');
  await rows(page, /^Smith v. Roe/).click();
  await press(page, 'Calendar for Date');
  await rows(page, /9 March 2027: 1 hearing, 1 meeting, a full day/).click();
  await expect(page.getByRole('dialog')).toContainText(/10:00 · Trial.*14:00 · Conference/);
  await auditScreen(page, 'calendar');
  await press(page, 'Later month');
  await expect(text(page, '12 Apr – 16 Apr · Away: Leave')).toBeVisible();
  await rows(page, /14 April 2027: nothing scheduled, Away/).click();
  await press(page, 'Cancel');
  await expect(field(page, 'Date')).toHaveValue('2027-03-03');

  await press(page, 'Calendar for Date');
  await fill(page, { 'Chosen date': '2027-04-14' });
  await expect(page.getByRole('dialog').locator('[aria-current=date]')).toHaveText(/^14/);
  await press(page, 'Choose');
  await expect(text(page, 'You are away that day (Leave).')).toBeVisible();
  await fill(page, { Date: '2027-04-17' });
  await expect(text(page, 'That day is a Saturday.')).toBeVisible();
  await saveForm(page, { Date: '2027-03-10', Time: '11:00', Subject: 'Witness' });

  await press(page, 'Calendar for Go to date');
  await rows(page, /10 March 2027:/).click();
  await rows(page, /^11:00.*Witness.*Overlaps Trial/).click();
  await rows(page, /^Overlaps Trial · Smith v. Roe/).click();
  await expect(rows(page, /^Overlaps (Conference|Witness)/)).toHaveCount(2);
});

test('a holiday is named in Day, Week, Month and the calendar, and a year without holidays says so', async ({ page, openPlanner }) => {
  const bavaria = (draft) => draft.create('preferences', { countingMethod: 'germany', countingRegion: 'DE-BY' }, { id: PREFERENCES_ID });
  await openPlanner(page, { now: '2027-03-26T08:00:00Z', seed: bavaria });
  for (const [date, words] of [
    ['2027-03-26', /Good Friday|Karfreitag/],
    ['2190-03-26', /Holidays for 2190 are not known/],
  ]) {
    await goToDay(page, date);
    for (const [view, title] of [
      ['Day', /26 March/],
      ['Week', /– 28 Mar/],
      ['Month', /^March/],
    ]) {
      await goToTab(page, view);
      await expect(heading(page, title)).toBeVisible();
      await expect(text(page, words)).toBeVisible();
    }
    await press(page, 'Calendar for Go to date');
    await expect(page.getByRole('dialog')).toContainText(words);
    await press(page, 'Cancel');
  }
});

test('a court list of 40 shows eight or more, by time or court, and keeps its place', async ({ page, openPlanner }) => {
  const date = '2031-03-18';
  const cases = Papa.parse(fs.readFileSync(outsideData('real-cases.csv'), 'utf8'), { header: true }).data;
  const listed = new Map(cases.filter((row) => row['Hearing date'] === date).map((row) => [row.Title, row]));
  const list = async (draft) => {
    for (const [index, row] of [...listed.values()].entries()) {
      const parentId = await draft.create('case', { title: row.Title, number: row['Case number'], court: row.Court });
      const hearing = { date, time: row['Hearing time'], purpose: row.Purpose, state: index < 12 ? 'held' : 'scheduled' };
      await draft.create('hearing', { ...hearing, listNumber: index % 2 ? `${index}` : null }, { parentId });
    }
  };
  await openPlanner(page, { now: `${date}T08:00:00Z`, seed: list });
  const inView = () =>
    page.locator('[data-row]').evaluateAll((all) => {
      const { top, bottom } = all[0].closest('[tabindex="0"]').getBoundingClientRect();
      const boxes = all.map((row) => ({ words: row.textContent, box: row.getBoundingClientRect() }));
      const seen = boxes.filter(({ box }) => box.top >= top && box.bottom <= bottom).sort((one, other) => one.box.top - other.box.top);
      return seen.map(({ words }) => words);
    });
  await expect(text(page, '12 of 40 recorded')).toBeVisible();
  await expect.poll(async () => (await inView()).length).toBeGreaterThanOrEqual(8);
  await expect(text(page, 'Overlap: due in 4 courts at 09:00')).toBeVisible();
  await auditScreen(page, 'court-list');

  await rows(page, /Charter Communications/).hover();
  await page.mouse.wheel(0, 900);
  await expect.poll(async () => (await inView())[0]).toMatch(/^10:/);
  const place = await inView();
  for (const [away, back] of [
    [() => press(page, 'Next day'), () => press(page, 'Today')],
    [() => goToTab(page, 'Month'), () => rows(page, /^Today.*40 hearings/).click()],
  ]) {
    await away();
    await expect(page.locator('[data-row]')).toHaveCount(0);
    await back();
    await expect(page.locator('[data-row]').first()).toBeAttached();
    await expect.poll(inView).toEqual(place);
  }

  await press(page, 'Filter and order');
  await fill(page, { Filter: 'indtc assessor' });
  await expect(rows(page, /indtc/)).toHaveCount(3);
  await checkbox(page, 'Hide done').click();
  await expect(rows(page, /indtc/)).toHaveText([/Piotrowski.*21T-TA-00004/]);
  await choose(page, 'By court');
  await expect(heading(page, 'indtc (1)')).toBeVisible();
});

test('Add item leads to a personal entry or an absence with no case', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: NOW });
  await goToDay(page, '2027-03-09');
  await press(page, 'Add item');
  await press(page, 'Away');
  await saveForm(page);
  await goToTab(page, 'Month');
  await expect(button(page, 'Tuesday, 9 March 2027: nothing scheduled, Away')).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1024, height: 768 } });
  const rightEdge = async (control) => control.boundingBox().then(({ x, width }) => x + width);

  test('Week and Month take the whole width, and what opens beside them follows the day', async ({ page, openPlanner }) => {
    await openPlanner(page, { now: NOW, seed });
    await goToTab(page, 'Month');
    await expect(rows(page, /12 March 2027:/)).toContainText('File reply');
    expect(await rightEdge(rows(page, /14 March 2027:/))).toBeGreaterThan(1000);
    await rows(page, /12 March 2027:/).click();
    await expect(checkbox(page, 'Done: File reply')).toBeVisible();
    await rows(page, /, 9 March 2027:/).click();
    await expect(heading(page, 'Tuesday, 9 March 2027')).toBeVisible();
    await press(page, 'Back');

    await goToTab(page, 'Week');
    const [trial, conference] = await Promise.all([/9 Mar.*Day 2 of 4/, /Conference/].map((name) => rows(page, name).boundingBox()));
    expect((conference.y - trial.y) / (conference.height + 1)).toBeCloseTo(4);
    expect(await rightEdge(rows(page, /14 March 2027:/))).toBeGreaterThan(1000);
    await rows(page, /Conference/).click();
    await expect(heading(page, 'Meeting')).toBeVisible();

    await goToTab(page, 'Day');
    await press(page, 'Daily sheet');
    const sheet = page.frameLocator('iframe').locator('body');
    await expect(sheet).toContainText('9 March 2027');
    await press(page, 'Next day');
    await expect(sheet).toContainText('10 March 2027');
  });
});
