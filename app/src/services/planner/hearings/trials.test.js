import { openTestStore } from '../../../../test/sqlite';
import { daysSatChoices, GOES_ON } from '../../../rules/hearings/trials';
import { countDays } from '../diary/agenda';
import { getRecord } from '../records';
import * as hearings from './hearings';

const DAYS = ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04'];
const [MONDAY, TUESDAY, , THURSDAY] = DAYS;

const planner = async () => {
  const store = await openTestStore();
  const run = (name, ...args) => store.write((draft) => hearings[name](draft, ...args));
  const caseId = await store.write((draft) => draft.create('case', { title: 'Smith v. Roe' }));
  const id = await run('scheduleHearing', caseId, { date: MONDAY, lastDate: THURSDAY });
  const days = async () => (await countDays(store, MONDAY, '2027-04-30')).map(({ day }) => day.slice(5)).join(' ');
  return { run, days, get: () => getRecord(store, id) };
};

test.each([
  ['ends early', 'markHeld', { satUntil: TUESDAY }, '03-01 03-02'],
  ['settles', 'cancelHearing', { satUntil: MONDAY }, '03-01'],
  ['goes part-heard', 'postponeHearing', { satUntil: TUESDAY, date: '2027-04-09' }, '03-01 03-02 04-09 04-12'],
  ['skips a day', 'postponeHearing', { satUntil: TUESDAY, date: THURSDAY }, '03-01 03-02 03-04 03-05'],
  ['overruns', 'postponeHearing', { satUntil: THURSDAY, date: '2027-04-09' }, '03-01 03-02 03-03 03-04 04-09'],
])('a four-day trial that %s keeps the days sat, and Undo gives it all four again', async (_, step, values, expected) => {
  const { run, days, get } = await planner();
  const trial = await get();
  await run(step, trial, values);
  expect(await days()).toBe(expected);
  await run(step === 'postponeHearing' ? 'undoPostponing' : 'undoConclusion', trial);
  expect(await days()).toBe('03-01 03-02 03-03 03-04');
});

test('part-heard with no date, it is later listed for the days that it has left', async () => {
  const { run, days, get } = await planner();
  await run('postponeHearing', await get(), { satUntil: MONDAY });
  await run('setNewDate', await get(), { date: '2027-04-05' });
  expect(await days()).toBe('03-01 04-05 04-06 04-07');
});

test('it cannot have sat on a day that is not its own', async () => {
  const { run, get } = await planner();
  await expect(run('markHeld', await get(), { satUntil: '2027-03-05' })).rejects.toMatchObject({ field: 'satUntil' });
});

test.each([
  ['held', '2027-02-26', undefined],
  ['held', TUESDAY, GOES_ON],
  ['held', '2027-03-10', THURSDAY],
  ['postponed', MONDAY, ''],
  ['postponed', TUESDAY, TUESDAY],
  ['cancelled', THURSDAY, DAYS[2]],
])('marked %s on %s, the last day sat starts as %j', (state, today, usual) => {
  expect(daysSatChoices(DAYS, state, { today, formats: { weekday: String, dayAndMonth: String } }).usual).toBe(usual);
});
