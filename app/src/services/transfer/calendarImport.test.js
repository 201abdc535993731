import sortBy from 'lodash/sortBy';
import Papa from 'papaparse';
import { edit } from '../../../test/planner';
import { openTestStore } from '../../../test/sqlite';
import { calendarOf, fileOf, outsideFile, recordsOf, testWithOutsideFiles } from '../../../test/transfer';
import { addMinutes, momentKey } from '../../rules/calendar/dates';
import { searchZones } from '../../rules/import/calendar/zoneSearch';
import { previewImport, runImport } from './calendarImport';

const LONDON = { timeZone: 'Europe/London' };

const openPlanner = async (...cases) => {
  const store = await openTestStore({ now: () => Date.UTC(2027, 0, 6, 12) });
  const ids = await store.write(async (draft) => {
    const made = [];
    for (const values of cases) made.push(await draft.create('case', values));
    return made;
  });
  return { store, ids };
};
const planOf = async (file, choices, store) => (await previewImport(store ?? (await openPlanner()).store, file, { ...LONDON, ...choices })).plan;
const momentsOf = async (...args) => (await planOf(...args)).records.map(({ values }) => momentKey(values));
const messagesOf = (messages) => messages.map(({ label, message }) => `${label}: ${message}`);

testWithOutsideFiles('calendars from Exchange, Google and others give the dates that an independent reader does, once', async () => {
  const expected = Papa.parse(outsideFile('calendars/expected.csv').bytes.toString().trim()).data.slice(1);
  for (const name of new Set(expected.map(([file]) => file))) {
    const rows = expected.filter(([file]) => file === name);
    const [[, timeZone, from, to]] = rows;
    const { store } = await openPlanner();
    const file = outsideFile(`calendars/${name}`);
    await runImport(store, file, { timeZone });
    const shown = (await recordsOf(store, 'personalEntry'))
      .filter(({ date }) => date >= from && date < to)
      .map((entry) => {
        const end = entry.time ? addMinutes(entry, entry.durationMin) : { date: entry.lastDate ?? entry.date, time: '' };
        return [entry.title, entry.date, entry.time ?? '', end.date, end.time];
      });
    expect([name, sortBy(shown, 1)]).toEqual([name, rows.map((row) => row.slice(4))]);
    expect(await planOf(file, { timeZone }, store)).toMatchObject({ records: [], problems: [] });
  }
});

test('a zone that the file does not explain is asked about, with the likeliest first', async () => {
  const zone = '(GMT+10:00) Canberra, Melbourne, Sydney';
  const file = calendarOf(['SUMMARY:Call', `DTSTART;TZID="${zone}":20201028T133000`]);
  const { store } = await openPlanner();
  expect(await previewImport(store, file, LONDON)).toEqual({ unknownZones: [zone] });
  await expect(runImport(store, file, LONDON)).rejects.toThrow('Answer the question');
  expect([zone, '(UTC-05:00) Eastern Time (US & Canada)'].map((hint) => searchZones('', hint)[0].name)).toEqual([
    'Australia/Sydney',
    expect.stringMatching(/New_York|Toronto/),
  ]);
  expect(await momentsOf(file, { zoneAnswers: { [zone]: 'Australia/Sydney' } })).toEqual(['2020-10-28 02:30']);
});

test('times follow both zones’ clock changes, and those with no zone stay as written', async () => {
  const file = calendarOf(
    ['UID:1', 'DTSTART;TZID=America/New_York:20270308T090000', 'RRULE:FREQ=WEEKLY;INTERVAL=1;UNTIL=20270329T130000Z'],
    ['UID:2', 'DTSTART:20270601T233000Z'],
    ['UID:3', 'DTSTART:20270601T093000']
  );
  expect(await momentsOf(file)).toEqual([
    ...['2027-03-08 14:00', '2027-03-15 13:00', '2027-03-22 13:00', '2027-03-29 14:00'],
    ...['2027-06-02 00:30', '2027-06-01 09:30'],
  ]);
});

test.each([
  ['20280229', 'FREQ=YEARLY;COUNT=2', ['2028-02-29', '2032-02-29']],
  ['20270131', 'FREQ=MONTHLY;COUNT=3', ['2027-01-31', '2027-03-31', '2027-05-31']],
  ['20270130', 'FREQ=MONTHLY;COUNT=3;BYMONTHDAY=28,29,30;BYSETPOS=-1', ['2027-01-30', '2027-02-28', '2027-03-30']],
  ['20270129', 'FREQ=MONTHLY;COUNT=3;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', ['2027-01-29', '2027-02-26', '2027-03-31']],
  ['20260811', 'FREQ=WEEKLY;UNTIL=20260817T220000Z', ['2026-08-11', '2026-08-18']],
  ['20260811', 'FREQ=WEEKLY;UNTIL=20260818T035959Z', ['2026-08-11']],
])('from %s, %s', async (start, rule, dates) => expect(await momentsOf(calendarOf([`DTSTART:${start}`, `RRULE:${rule}`]))).toEqual(dates));

const WEEKLY = ['UID:w', 'SUMMARY:Chambers', 'DTSTART;TZID=Europe/Paris:20270301T100000', 'DURATION:PT1H', 'RRULE:FREQ=WEEKLY;COUNT=6'];

test('dates that are left out, cancelled, moved, or moved with those that follow', async () => {
  const file = calendarOf(
    [...WEEKLY, 'EXDATE:20270308T090000Z'],
    ['UID:w', 'RECURRENCE-ID;TZID=Europe/Paris:20270315T100000', 'STATUS:CANCELLED'],
    ['UID:w', 'RECURRENCE-ID:20270322T090000Z', 'SEQUENCE:2', 'DTSTART:20270323T120000Z'],
    ['UID:w', 'RECURRENCE-ID:20270322T090000Z', 'SEQUENCE:1', 'DTSTART:20270324T120000Z'],
    ['UID:w', 'RECURRENCE-ID;RANGE=THISANDFUTURE;TZID=Europe/Paris:20270329T100000', 'DTSTART;TZID=Europe/Paris:20270330T160000']
  );
  const { store } = await openPlanner();
  await runImport(store, file, LONDON);
  const entries = await recordsOf(store, 'personalEntry');
  expect(entries.map(momentKey)).toEqual(['2027-03-01 09:00', '2027-03-23 12:00', '2027-03-30 15:00', '2027-04-06 15:00']);
  expect(entries).toMatchObject(
    [0, 3, 4, 5].map((seriesWeek) => ({ title: 'Chambers', durationMin: 60, shared: false, seriesId: entries[0].seriesId, seriesWeek }))
  );
  expect(entries[0].seriesId).toBeTruthy();
});

test('a repeat with no end stops two years ahead, and those that cannot be followed are named', async () => {
  const repeating = (name, rule, start = '20270104T090000') => [`UID:${name}`, `SUMMARY:${name}`, `DTSTART:${start}`, `RRULE:${rule}`];
  const file = calendarOf(
    repeating('Endless', 'FREQ=WEEKLY'),
    repeating('Ticking', 'FREQ=SECONDLY'),
    repeating('Weeks', 'FREQ=YEARLY;BYDAY=21MO'),
    repeating('Never', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'),
    repeating('Ancient', 'FREQ=DAILY;UNTIL=20270107', '20000101')
  );
  const plan = await planOf(file);
  expect([plan.records.length, plan.records.at(-1).values.date]).toEqual([105, '2029-01-01']);
  expect(messagesOf(plan.remarks)).toEqual([expect.stringMatching(/^Endless: .*no end.*up to 2029-01-06/)]);
  expect(messagesOf(plan.problems)).toEqual(
    [/^Ticking: .*cannot follow/, /^Weeks: .*cannot follow/, /^Never: .*cannot follow/, /^Ancient: .*over 5,000 times/].map(expect.stringMatching)
  );
  expect((await planOf(file, { fromToday: true })).records).toHaveLength(104 + 2);
});

describe('events that name a case', () => {
  const CASES = [
    { title: 'Smith v. Roe', number: 'CV-27-0114' },
    { title: 'Due Diligence Ltd v. Oak', number: '12' },
    { title: 'Divorce', client: 'A' },
    { title: 'Divorce', client: 'B' },
    { title: 'Old v. Older', status: 'archived' },
  ];
  const AT_TEN = 'DTSTART:20270303T100000';

  test.each([
    [['SUMMARY:Smith vs Roe - motion hearing', AT_TEN], 'hearing', 0],
    [['SUMMARY:Directions', 'DESCRIPTION:Claim cv27/0114', 'LOCATION:County Court', AT_TEN], 'hearing', 0],
    [['SUMMARY:Trial bundle due: Smith v Roe', 'DTSTART:20270303'], 'deadline', 0],
    [['SUMMARY:Hearing prep\\, Smith v. Roe', AT_TEN], 'meeting', 0],
    [['SUMMARY:Due Diligence Ltd v. Oak', AT_TEN], 'meeting', 1],
    [['SUMMARY:Seminar in room 12', AT_TEN], 'personalEntry', undefined],
    [['SUMMARY:Smith v. Roebuck', AT_TEN], 'personalEntry', undefined],
    [['SUMMARY:Divorce hearing', AT_TEN], 'personalEntry', undefined],
    [['SUMMARY:Smith v. Roe', 'CLASS:PRIVATE', AT_TEN], 'personalEntry', undefined],
    [['SUMMARY:Old v. Older hearing', AT_TEN], 'personalEntry', undefined],
    [['SUMMARY:Old v. Older hearing', 'DTSTART:20200303T100000'], 'hearing', 4],
  ])('%j is a %s', async (lines, entity, place) => {
    const { store, ids } = await openPlanner(...CASES);
    await runImport(store, calendarOf(lines), LONDON);
    expect((await recordsOf(store, entity)).map(({ caseId }) => caseId)).toEqual([ids[place]]);
  });

  const TRIAL = [
    'UID:t',
    'SUMMARY:Smith v. Roe trial',
    'LOCATION:Court 4',
    'DESCRIPTION:PIN 1234',
    'DTSTART:20270301T100000',
    'DTEND:20270304T160000',
  ];

  test('a trial keeps its days, and its description stays off the sheet', async () => {
    const { store } = await openPlanner(...CASES);
    expect(await runImport(store, calendarOf(TRIAL), LONDON)).toEqual({ hearing: 1, note: 1 });
    expect(await recordsOf(store, 'hearing')).toMatchObject([{ date: '2027-03-01', time: '10:00', lastDate: '2027-03-04', room: 'Court 4' }]);
    expect(await recordsOf(store, 'note')).toMatchObject([{ text: 'PIN 1234', offSheet: true }]);
  });

  test('the user can give an event another kind or case, or leave it out', async () => {
    const { store, ids } = await openPlanner(...CASES);
    const recordsWith = async (answer) => (await planOf(calendarOf(TRIAL), { answers: { 0: answer } }, store)).records;
    expect(await recordsWith({ kind: 'deadline', caseId: ids[2] })).toMatchObject([{ entity: 'deadline', parentId: ids[2] }]);
    expect(await recordsWith({ kind: 'personalEntry', caseId: ids[0] })).toMatchObject([{ values: { details: 'From 10:00.\nPIN 1234' } }]);
    expect(await recordsWith({})).toEqual([]);
  });

  test('importing again doubles nothing, whatever was edited, and says where the file now differs', async () => {
    const { store } = await openPlanner(...CASES);
    await runImport(store, calendarOf(TRIAL, WEEKLY), LONDON);
    await edit(store, (await recordsOf(store, 'hearing'))[0].id, { date: '2027-03-02', purpose: 'Final hearing' });
    const plan = await planOf(calendarOf(TRIAL, [...WEEKLY, 'EXDATE;VALUE=DATE:20270308']), {}, store);
    expect(plan.records).toEqual([]);
    expect(plan.changes).toMatchObject([
      { record: { date: '2027-03-02' }, values: { date: '2027-03-01' }, ticked: false },
      { values: { purpose: 'Smith v. Roe trial' }, ticked: false },
      { record: { date: '2027-03-08' }, values: { state: 'cancelled' }, ticked: false },
    ]);
  });

  test('a hearing that the case has already is not added, but one at another time is', async () => {
    const { store, ids } = await openPlanner(...CASES);
    await store.write((draft) => draft.create('hearing', { date: '2027-03-03', time: '10:00' }, { parentId: ids[0] }));
    const file = calendarOf(['UID:1', 'SUMMARY:Smith v. Roe hearing', AT_TEN], ['UID:2', 'SUMMARY:Smith v. Roe hearing', 'DTSTART:20270303T140000']);
    expect(await momentsOf(file, {}, store)).toEqual(['2027-03-03 14:00']);
  });
});

test('a character that is folded in two, and text that is not Unicode, are read whole', async () => {
  const { bytes } = calendarOf(['DTSTART:20270303', 'SUMMARY:Müller']);
  const cut = bytes.indexOf('ü') + 1;
  for (const written of [Buffer.concat([bytes.subarray(0, cut), Buffer.from('\r\n '), bytes.subarray(cut)]), Buffer.from(bytes.toString(), 'latin1')])
    expect((await planOf(fileOf('calendar.ics', written))).records).toMatchObject([{ values: { title: 'Müller' } }]);
});

test('a damaged event is left out with the rest of its repeat, and named', async () => {
  const plan = await planOf(
    calendarOf(WEEKLY, ['UID:w', 'RECURRENCE-ID:20270230T100000'], ['SUMMARY:Undated'], ['SUMMARY:Fine', 'DTSTART:20270303'])
  );
  expect(plan.records).toMatchObject([{ values: { title: 'Fine' } }]);
  expect(messagesOf(plan.problems)).toEqual(['Chambers: Part of it is damaged in the file.', 'Undated: It has no date.']);
});

const whole = calendarOf(WEEKLY, WEEKLY).bytes.toString();
const daily = (_, at) => [`UID:${at}`, 'DTSTART:20270101', 'RRULE:FREQ=DAILY;COUNT=4900'];

test.each([
  ['is cut short', fileOf('a.ics', whole.slice(0, -40)), 'damaged or cut short'],
  ['has lost the end of an event', fileOf('a.ics', whole.replace('END:VEVENT', '')), 'damaged or cut short'],
  ['is no calendar', fileOf('a.csv', 'Title,Court'), 'is not a calendar'],
  ['has no events', calendarOf(), 'has no events'],
  ['repeats past the limit', calendarOf(...Array.from({ length: 11 }, daily)), 'over 50,000 dates'],
])('a file that %s is refused', (_, file, message) => expect(planOf(file)).rejects.toThrow(message));
