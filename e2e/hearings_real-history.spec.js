// Three years of one real case's hearings, entered row by row. The history itself says what the screens must show.
const fs = require('fs');
const Papa = require('papaparse');
const { test, expect, outsideData } = require('./fixtures');
const { addCase, openCase } = require('./steps/cases');
const { button, press, text } = require('./steps/common');
const { addHearing, goToDay, rows, saveForm } = require('./steps/hearings');

const TITLE = 'Doe v. Acme';
const CANCELLED = { 'not called': 'Not called', 'taken on the papers': 'Taken on the papers', cancelled: 'Settled' };

const written = ({ date, time }) => `${new Date(date).toLocaleDateString('en-GB', { dateStyle: 'medium', timeZone: 'UTC' })}, ${time}`;

/** A day's row leads with its time, and may name another that it clashes with. */
const rowOf = (purpose) => new RegExp(`^\\d\\d:\\d\\d ${TITLE} ${purpose}`);

/** Adds a row to `chain`, the dates of its hearing so far. */
const record = (chain, happened, [date, time]) => {
  const last = chain.at(-1);
  if (happened === 'held') last.ending = 'Held';
  else if (CANCELLED[happened]) last.ending = `${CANCELLED[happened]}.*Cancelled`;
  else if (last) last.ending = date ? `Postponed to ${written({ date, time })}` : 'Postponed, no date yet';
  if (date) chain.push({ date, time });
};

const enter = async (page, purpose, last, happened, [date, time]) => {
  if (happened === 'set') {
    await openCase(page, TITLE);
    return addHearing(page, { Date: date, Time: time, Purpose: purpose });
  }
  await goToDay(page, last.date);
  await rows(page, rowOf(purpose)).click();
  if (happened === 'given its new date') await press(page, 'Set new date');
  else await press(page, 'What happened?');
  const answer = CANCELLED[happened] ?? { held: 'Held', postponed: 'Postponed', 'postponed with no date': 'Postponed' }[happened];
  if (answer) await page.getByRole('radio', { name: answer, exact: true }).click();
  await saveForm(page, date ? { [answer ? 'Next date' : 'Date']: date, Time: time } : {});
  await press(page, 'Dismiss');
};

const expectAgendaAndChain = async (page, purpose, chains) => {
  const chain = chains.get(purpose);
  const row = rows(page, rowOf(purpose));
  for (const { date, time, ending } of chain) {
    await goToDay(page, date);
    await expect(row).toHaveText(new RegExp(`${time}.*${ending ?? purpose}$`));
  }
  await row.click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(text(page, /^\d+ \w+ \d{4}, \d\d:\d\d$/)).toHaveText(chain.length > 1 ? chain.map(written) : []);
};

const expectAttention = async (page, chains, today) => {
  const latest = [...chains].map(([purpose, chain]) => ({ purpose, ...chain.at(-1) }));
  const waiting = latest.filter(({ date, ending }) => (ending ? ending.endsWith('no date yet') : date < today));
  const nothingAhead = !latest.some(({ date, ending }) => !ending && date >= today);
  await goToDay(page, today);
  await press(page, `Needs attention (${Number(waiting.length > 0 || nothingAhead)})`);
  await expect(button(page, 'Put off for now')).toBeVisible();
  await expect(rows(page, TITLE)).toHaveCount(waiting.length || Number(nothingAhead));
  for (const { purpose } of waiting) await expect(rows(page, purpose)).toBeVisible();
};

test('a real case’s hearings leave the chain, the agenda and Needs attention right after every step', async ({ page, openPlanner }) => {
  test.setTimeout(600000);
  const history = Papa.parse(fs.readFileSync(outsideData('real-hearing-history.csv'), 'utf8'), { header: true, skipEmptyLines: true }).data;
  expect(history).toHaveLength(25);
  await openPlanner(page, { now: `${history[0]['Recorded on']}T17:00:00Z` });
  await addCase(page, { Title: TITLE });

  const chains = new Map();
  for (const { 'Recorded on': today, Hearing: purpose, 'What happened': happened, 'Now set for': setFor } of history) {
    await test.step(`${today}: ${purpose}, ${happened}`, async () => {
      await page.clock.setFixedTime(`${today}T17:00:00Z`);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      const chain = chains.get(purpose) ?? [];
      chains.set(purpose, chain);
      await enter(page, purpose, chain.at(-1), happened, setFor.split(' '));
      record(chain, happened, setFor.split(' '));
      await expectAgendaAndChain(page, purpose, chains);
      await expectAttention(page, chains, today);
    });
  }
  await openCase(page, TITLE);
  await expect(button(page, 'Hearings (9)')).toBeVisible();
});
