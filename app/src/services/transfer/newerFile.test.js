import { listOf, openImporter, TODAY } from '../../../test/importing';
import { edit, shownIn } from '../../../test/planner';
import { calendarOf } from '../../../test/transfer';
import { momentKey } from '../../rules/calendar/dates';
import { describeChange } from '../../rules/import/changeWords';
import { countAttention } from '../planner/attention';
import { postponeHearing } from '../planner/hearings/hearings';

const FORMATS = { date: String, moment: momentKey };

const linesOf = ({ changes }) =>
  changes.map((change) => {
    const { label, before, after } = describeChange(change, FORMATS);
    return `[${change.ticked ? 'x' : ' '}] ${label}: ${before ? `${before} > ` : ''}${after}`;
  });

describe('a newer list', () => {
  const list = (cells) => listOf('Case,Case no.,Judge,Stage,Next hearing,Time,Deadline,Notes,Opposing counsel', `Ash v. Elm,31-1,${cells}`);
  const openWith = async (cells) => {
    const planner = await openImporter();
    await planner.run(list(cells));
    return planner;
  };

  test('adds and fills blanks, and replaces only what is ticked', async () => {
    const { store, plan, run, runTicked, all, undo } = await openWith(',Pleadings,2031-03-18,,,Urgent,');
    const before = await shownIn(store);
    const newer = list('Hale J,Trial,2031-03-18,09:30,2031-04-01,Offer made,Oak LLP');
    expect(linesOf(await plan(newer))).toEqual([
      '[x] Judge: None > Hale J',
      '[ ] Stage: Pleadings > Trial',
      '[x] Hearing · Date and time: 2031-03-18 > 2031-03-18 09:30',
      '[x] New deadline: 2031-04-01 · Deadline',
      '[x] New note: Offer made',
      '[x] New contact: Oak LLP · Opposing counsel',
    ]);
    expect(await run(newer)).toEqual({ change: 2, deadline: 1, note: 1, contact: 1 });
    expect(await all('case')).toMatchObject([{ judge: 'Hale J', stage: 'Pleadings' }]);
    expect(await runTicked(newer)).toEqual({ change: 1 });
    for (const file of [newer, list(',,,,,,')]) expect(await plan(file)).toMatchObject({ records: [], changes: [] });
    await undo();
    await undo();
    expect(await shownIn(store)).toEqual(before);
  });

  test('does not let a tick replace what was typed after the preview', async () => {
    const { store, plan, run, all } = await openWith(',Pleadings,,,,,');
    const newer = list(',Trial,,,,,');
    const [{ key, record }] = (await plan(newer)).changes;
    await edit(store, record.id, { stage: 'Appeal' });
    await run(newer, { ticks: { [key]: true } });
    expect(await all('case')).toMatchObject([{ stage: 'Appeal' }]);
  });

  test('links a new date to the last hearing, which still asks what happened', async () => {
    const { store, run, all, act } = await openWith(',,2031-02-20,,,,');
    await run(list(',,2031-04-15,,,,'));
    const [last, next] = await all('hearing');
    expect(last).toMatchObject({ state: 'scheduled', nextHearing: { id: next.id } });
    expect(await countAttention(store, TODAY)).toMatchObject({ unreported: 1 });
    await act(postponeHearing, last.id, { date: '2031-04-15' });
    expect(await run(list(',,2031-04-15,,,,'))).toEqual({});
    expect((await all('hearing')).filter(({ state }) => state === 'scheduled')).toHaveLength(1);
  });

  test('gives its date to a hearing that waits for one, until it is undone', async () => {
    const { store, run, all, act, undo } = await openWith(',,2031-02-20,,,,');
    await act(postponeHearing, (await all('hearing'))[0].id, {});
    const before = await shownIn(store);
    await run(list(',,2031-04-15,,,,'));
    expect((await all('hearing'))[0].postponedTo).toEqual({ date: '2031-04-15' });
    await undo();
    expect(await shownIn(store)).toEqual(before);
  });

  test('offers another date for one still ahead both as new and as a move', async () => {
    const { plan, runTicked, all } = await openWith(',,2031-03-18,,,,');
    const newer = list(',,2031-03-25,,,,');
    expect(linesOf(await plan(newer))).toEqual(['[x] New hearing: 2031-03-25', '[ ] Hearing · Move it instead: 2031-03-18 > 2031-03-25']);
    await runTicked(newer, ({ values }) => Boolean(values));
    expect(await all('hearing')).toMatchObject([{ date: '2031-03-25' }]);
  });

  test('only offers to move back a date that the user has corrected', async () => {
    const { store, plan, all } = await openWith(',,2031-03-18,,,,');
    await edit(store, (await all('hearing'))[0].id, { date: '2031-03-19' });
    expect(linesOf(await plan(list(',,2031-03-18,,,,')))).toEqual(['[ ] Hearing · Date and time: 2031-03-19 > 2031-03-18']);
  });

  test('offers to cancel a hearing that it calls vacated', async () => {
    const { plan, runTicked, all } = await openWith(',,2031-03-18,,,,');
    const newer = listOf('Case,Case no.,Hearing date,Status', 'Ash v. Elm,31-1,2031-03-18,Vacated');
    expect(linesOf(await plan(newer))).toEqual(['[ ] Hearing · 2031-03-18 · Status: Scheduled > Cancelled']);
    await runTicked(newer);
    expect(await all('hearing')).toMatchObject([{ state: 'cancelled' }]);
  });

  test('changes an archived case only when told to', async () => {
    const { store, plan, all } = await openWith(',,,,,,');
    await edit(store, (await all('case'))[0].id, { status: 'archived' });
    expect(linesOf(await plan(list(',,2031-03-18,,,,')))).toEqual(['[ ] New hearing: 2031-03-18']);
  });
});

describe('a newer calendar', () => {
  const hearing = (...lines) => calendarOf(['UID:h', 'SUMMARY:Hearing: Ash v. Elm', ...lines]);
  const openWith = async (file) => {
    const planner = await openImporter();
    await planner.run(listOf('Case', 'Ash v. Elm'));
    await planner.run(file);
    return planner;
  };

  test.each([
    [['DTSTART:20310325T100000', 'LOCATION:4B'], { date: '2031-03-25', time: '10:00', room: '4B' }, [false, true]],
    [['DTSTART:20310318T093000', 'STATUS:CANCELLED'], { state: 'cancelled' }, [false]],
  ])('with %j changes the hearing once ticked, until it is undone', async (lines, values, ticks) => {
    const { store, plan, runTicked, all, undo } = await openWith(hearing('DTSTART:20310318T093000'));
    const before = await shownIn(store);
    expect((await plan(hearing(...lines))).changes.map(({ ticked }) => ticked)).toEqual(ticks);
    await runTicked(hearing(...lines));
    expect(await all('hearing')).toMatchObject([values]);
    expect(await plan(hearing(...lines))).toMatchObject({ records: [], changes: [] });
    await undo();
    expect(await shownIn(store)).toEqual(before);
  });

  test('agrees with a postponement that the user has recorded', async () => {
    const { plan, all, act } = await openWith(hearing('DTSTART:20310318T093000'));
    await act(postponeHearing, (await all('hearing'))[0].id, { date: '2031-04-15' });
    expect(linesOf(await plan(hearing('DTSTART:20310318T093000')))).toEqual([]);
    expect(linesOf(await plan(hearing('DTSTART:20310415T110000')))).toEqual(['[x] Hearing · Date and time: 2031-04-15 > 2031-04-15 11:00']);
  });

  test('lets the user part an event from the hearing that it was taken for', async () => {
    const { plan, run } = await openImporter();
    await run(listOf('Case,Next hearing', 'Ash v. Elm,2031-03-18'));
    const file = calendarOf(['SUMMARY:Ash v. Elm', 'DTSTART:20310318T160000']);
    const [{ twinOf }] = (await plan(file)).changes;
    expect(await plan(file, { answers: { [twinOf.index]: twinOf.answer } })).toMatchObject({ changes: [], proposals: [{ count: 1 }] });
  });

  const listedAt = (time) => listOf('Case,Next hearing,Time', `Ash v. Elm,2031-03-18,${time}`);

  test('does not give a hearing the time of something else in its case', async () => {
    const { run } = await openWith(listedAt(''));
    expect(await run(calendarOf(['SUMMARY:Ash v. Elm - dinner with the client', 'DTSTART:20310318T190000']))).toEqual({ meeting: 1 });
  });

  test('offers another time on a hearing’s day as a move, unless it has both', async () => {
    const { store, plan, runTicked, all, undo } = await openWith(listedAt('09:30'));
    const before = await shownIn(store);
    const at = (time) => [`UID:${time}`, 'SUMMARY:Ash v. Elm hearing', `DTSTART:20310318T${time}00`];
    expect(await plan(calendarOf(at('1400'), at('0930')))).toMatchObject({ changes: [], counts: { hearing: 1 } });
    const file = calendarOf(at('1400'));
    expect(linesOf(await plan(file))).toEqual(['[ ] Hearing · Move it instead: 2031-03-18 09:30 > 2031-03-18 14:00']);
    await runTicked(file);
    expect(await all('hearing')).toMatchObject([{ time: '14:00' }]);
    await undo();
    expect(await shownIn(store)).toEqual(before);
  });

  test.each([[['SUMMARY:Ash v. Elm hearing', 'STATUS:CANCELLED']], [['SUMMARY:Canceled: Ash v. Elm hearing']]])(
    'with %j offers to cancel a hearing that came from a list',
    async (lines) => {
      const planned = await (await openWith(listedAt('09:30'))).plan(calendarOf([...lines, 'DTSTART:20310318T093000']));
      expect([planned.records, linesOf(planned)]).toEqual([[], ['[ ] Hearing · 2031-03-18 · Status: Scheduled > Cancelled']]);
    }
  );

  test('points out a deadline that became a personal entry before its case was there', async () => {
    const { plan, run } = await openImporter();
    const file = calendarOf(['SUMMARY:Ash v. Elm reply due', 'DTSTART:20310401']);
    for (const each of [file, listOf('Case', 'Ash v. Elm')]) await run(each);
    expect((await plan(file)).remarks).toMatchObject([{ message: expect.stringContaining('never goes overdue') }]);
  });

  const lunch = (start, count) => calendarOf(['UID:l', 'SUMMARY:Lunch', `DTSTART:${start}`, `RRULE:FREQ=WEEKLY;COUNT=${count}`]);

  test('offers a repeat’s new weekday and earlier end, and doubles nothing', async () => {
    const { plan, runTicked } = await openWith(lunch('20310304', 3));
    const newer = await plan(lunch('20310305', 2));
    expect([newer.records, linesOf(newer)]).toEqual([
      [],
      ['[ ] Date and time: 2031-03-04 > 2031-03-05', '[ ] Date and time: 2031-03-11 > 2031-03-12', '[ ] 2031-03-18 · Status: Scheduled > Cancelled'],
    ]);
    await runTicked(lunch('20310305', 2));
    expect(await plan(lunch('20310305', 2))).toMatchObject({ records: [], changes: [] });
  });

  test('that holds one date of a repeat says nothing of the others', async () => {
    const { plan } = await openWith(lunch('20310304', 3));
    const update = calendarOf(['UID:l', 'SUMMARY:Lunch', 'RECURRENCE-ID;VALUE=DATE:20310311', 'DTSTART:20310312']);
    expect(linesOf(await plan(update))).toEqual(['[ ] Date and time: 2031-03-11 > 2031-03-12']);
  });
});
