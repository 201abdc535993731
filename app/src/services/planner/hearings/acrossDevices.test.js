import { openDevice, syncAll } from '../../../../test/cloud';
import { openBackupFile, saveBackupFile } from '../../../../test/planner';
import { startTestServer } from '../../../../test/server';
import { formats, hold, inYear, move, note, postpone, twoDevices } from '../../../../test/twoDevices';
import { eventsOf } from '../../../rules/calendar/deviceEvents';
import { glanceAt } from '../../../rules/calendar/spread';
import { isCalledOff } from '../../../rules/items';
import { flagsOf } from '../../../rules/items/flags';
import { restoreCopy } from '../../backup/restore';
import { listDay } from '../diary/agenda';
import { cancelHearing, undoPostponement, withdrawNewDate } from './hearings';
import { countReview } from '../review';
import { keepValue } from '../reviewAnswers';
import { countOutOfStep, keepDate, listOutOfStep, listTiedTo, moveInStep } from '../deadlines/ties';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const POSTPONED = { 'Postponed to 04-07': '03-03 postponed, 04-07 scheduled' };

// What each device does offline, and the diary that each answer must give.
const DISPUTES = [
  [[postpone('04-07')], [move('04-21')], { ...POSTPONED, 'Moved to 04-21': '04-21 scheduled' }],
  [[postpone('04-07')], [cancelHearing], { ...POSTPONED, 'Cancelled on 03-03': '03-03 cancelled' }],
  [[postpone('04-07')], [hold()], { ...POSTPONED, 'Held on 03-03': '03-03 held' }],
  [[postpone('04-07')], [postpone('04-17')], { ...POSTPONED, 'Postponed to 04-17': '03-03 postponed, 04-17 scheduled' }],
  [[postpone('04-07')], [hold('05-10')], { ...POSTPONED, 'Held on 03-03, next hearing 05-10': '03-03 held, 05-10 scheduled' }],
  [[postpone()], [move('04-21')], { 'Postponed, no date yet': '03-03 postponed', 'Moved to 04-21': '04-21 scheduled' }],
  [[move('03-10')], [move('03-12')], { '03-10': '03-10 scheduled', '03-12': '03-12 scheduled' }],
  [[move('03-03', { lastDate: '2027-03-05' })], [move('03-12')], { '03-03 to 03-05': '03-03 scheduled', '03-12': '03-12 scheduled' }],
  [[hold('05-10')], [hold('05-17')], { 'Next hearing 05-10': '03-03 held, 05-10 scheduled', 'Next hearing 05-17': '03-03 held, 05-17 scheduled' }],
  [
    [postpone('04-08'), postpone('04-15')],
    [postpone('04-22')],
    {
      'Postponed to 04-08, then to 04-15': '03-03 postponed, 04-08 postponed, 04-15 scheduled',
      'Postponed to 04-22': '03-03 postponed, 04-22 scheduled',
    },
  ],
  [
    [postpone('04-08'), postpone('04-15')],
    [postpone('04-22'), postpone('04-29')],
    {
      'Postponed to 04-08, then to 04-15': '03-03 postponed, 04-08 postponed, 04-15 scheduled',
      'Postponed to 04-22, then to 04-29': '03-03 postponed, 04-22 postponed, 04-29 scheduled',
    },
  ],
  [
    [postpone('04-07'), hold('05-10')],
    [move('04-21')],
    { 'Postponed to 04-07, then held, next hearing 05-10': '03-03 postponed, 04-07 held, 05-10 scheduled', 'Moved to 04-21': '04-21 scheduled' },
  ],
];

describe.each(DISPUTES.map(([onA, onB, diaries]) => [Object.keys(diaries).join('” or “'), onA, onB, diaries]))('“%s”', (_, onA, onB, diaries) => {
  test('is one question, flagged on each live date, whose either answer comes true on both devices and can be undone', async () => {
    const { a, b, play, settle, diary, question } = await twoDevices(server);
    await play(a, onA);
    await play(b, onB);
    await settle();
    for (const day of Object.values(diaries).flatMap((dates) => dates.match(/\S+(?= scheduled)/g) ?? [])) {
      const [listing] = await listDay(b.store, inYear(day));
      expect([isCalledOff(listing.item), flagsOf(listing, formats)[0].label]).toEqual([false, expect.stringMatching(`^Date conflict: .*${day}`)]);
    }

    for (const [headline, expected] of Object.entries(diaries)) {
      const { headlines, keep } = await question(b);
      expect(headlines).toEqual(Object.keys(diaries).sort());
      const undo = await keep(headline);
      expect([await diary(), await countReview(a.store)]).toEqual([expected, 0]);
      await undo();
      await settle();
    }
    expect((await question(a)).headlines).toEqual(Object.keys(diaries).sort());
  });

  test('is asked again when each device gives another answer', async () => {
    const { a, b, play, settle, diary, question } = await twoDevices(server);
    await play(a, onA);
    await play(b, onB);
    await settle();
    const [one, other] = Object.keys(diaries);
    await (await question(a)).keep(one);
    await (await question(b)).keep(other);
    await settle();
    await (await question(a)).keep(one);
    expect([await diary(), await countReview(b.store)]).toEqual([diaries[one], 0]);
  });
});

test.each([
  ['postpone it to one date', postpone('04-10'), postpone('04-10'), '03-03 postponed, 04-10 scheduled'],
  ['record the same next hearing', hold('05-10'), hold('05-10'), '03-03 held, 05-10 scheduled'],
  ['postpone it, one knowing the date', postpone(), postpone('04-10'), '03-03 postponed, 04-10 scheduled'],
])('two devices that %s leave nothing to review', async (_, onA, onB, expected) => {
  const { a, b, play, diary } = await twoDevices(server);
  await play(a, [onA]);
  await play(b, [onB]);
  expect([await diary(), await countReview(a.store)]).toEqual([expected, 0]);
});

test('the date that loses is withdrawn, its notes are read from the one that is kept, and Undo brings it back', async () => {
  const { a, b, play, settle, question, notes, hearingsOn } = await twoDevices(server);
  await play(a, [postpone('04-07'), note('Bring the plan')]);
  await play(b, [move('04-21')]);
  await settle();
  const undo = await (await question(a)).keep('Moved to 04-21');
  expect([await notes(), (await hearingsOn(a))[0]]).toMatchObject([['04-21 Bring the plan'], { date: '2027-04-07', state: 'withdrawn' }]);
  await undo();
  expect(await listDay(a.store, '2027-04-07')).toMatchObject([{ item: { state: 'scheduled' } }]);
});

test('a disputed hearing takes no further step, nor an answer to a question that has changed since', async () => {
  const { a, b, play, settle, question } = await twoDevices(server);
  await play(a, [move('03-10')]);
  await play(b, [move('03-12')]);
  await settle();
  await expect(play(a, [postpone('04-07')])).rejects.toThrow('Needs review');
  const { keep } = await question(a);
  await (await question(b)).keep('03-12');
  await syncAll(b, a);
  await expect(keep('03-10')).rejects.toThrow('changed again');
});

describe('a new date that one device takes back while the other gives it a time', () => {
  const takenBack = async (takeBack) => {
    const pair = await twoDevices(server);
    const { a, b, hearingId, play, settle } = pair;
    await play(a, [postpone('04-10'), note('Bring the plan')]);
    await settle();
    await a.store.write((draft) => takeBack(draft, hearingId));
    await play(b, [move('04-10', { time: '14:00' })]);
    await settle();
    return pair;
  };

  test.each([
    ['Postponed to 04-10', '03-03 postponed, 04-10 scheduled', '04-10'],
    ['Still on 03-03', '03-03 scheduled', '03-03'],
  ])('is one question, and “%s” leaves the note once', async (headline, expected, day) => {
    const { a, diary, question, notes } = await takenBack(undoPostponement);
    await (await question(a)).keep(headline);
    expect([await diary(), await notes(), await countReview(a.store)]).toEqual([expected, [`${day} Bring the plan`], 0]);
  });

  test('stays on its day until the answer', async () => {
    const { a, question } = await takenBack(withdrawNewDate);
    expect((await question(a)).headlines).toEqual(['Postponed to 04-10', 'Postponed to 04-10, then withdrawn']);
    expect(await listDay(a.store, '2027-04-10')).toMatchObject([{ item: { state: 'scheduled' } }]);
  });
});

describe('a deadline a week before a hearing that two devices disagree on', () => {
  const WEEK_BEFORE = { from: 'hearing', amount: 7, unit: 'days', direction: 'backward' };
  const countBack = (day) => (draft, shown) =>
    draft.create('deadline', { description: 'Bundle', date: inYear(day), count: { ...WEEK_BEFORE, fromId: shown.id } }, { parentId: shown.caseId });
  const proposals = async ({ store }) => {
    const found = await listOutOfStep(store);
    expect(await countOutOfStep(store)).toBe(found.length);
    return found.map(({ proposedDate, reason }) => proposedDate?.slice(5) ?? reason);
  };

  test('passes from a next hearing that loses to the date that is kept, and back on Undo', async () => {
    const { a, b, play, settle, question } = await twoDevices(server);
    await play(a, [hold('04-08'), countBack('04-01')]);
    await play(b, [postpone('04-15')]);
    await settle();
    const undo = await (await question(a)).keep('Postponed to 04-15');
    expect(await proposals(a)).toEqual(['04-08']);
    await undo();
    const { headlines, keep } = await question(a);
    await keep(headlines[0]);
    expect([headlines[0], await proposals(a)]).toEqual(['Held on 03-03, next hearing 04-08', []]);
  });

  test('is counted from the earlier date until the answer', async () => {
    const { a, b, play, settle, question } = await twoDevices(server);
    await play(a, [countBack('02-24'), move('03-10')]);
    await play(b, [move('03-24')]);
    await settle();
    expect(await proposals(a)).toEqual(['03-03']);
    await (await question(a)).keep('03-24');
    expect(await proposals(a)).toEqual(['03-17']);
  });

  test('is out of step once the earlier date wins, although its date was kept while the later might', async () => {
    const { a, b, play, settle, question } = await twoDevices(server);
    await play(a, [move('03-24'), countBack('03-17')]);
    await play(b, [move('03-10')]);
    await settle();
    await a.store.write(async (draft) => keepDate(draft, (await listOutOfStep(draft))[0]));
    expect(await proposals(a)).toEqual([]);
    await (await question(a)).keep('03-10');
    expect(await proposals(a)).toEqual(['03-03']);
  });

  test('is out of step when it is given one device’s date, and the hearing the other’s', async () => {
    const { a, b, hearingId, play, settle } = await twoDevices(server);
    const follow = async (draft) => moveInStep(draft, (await listOutOfStep(draft))[0]);
    await play(a, [countBack('02-24')]);
    await settle();
    await play(a, [move('03-24'), follow]);
    await play(b, [move('03-10'), follow]);
    await settle();
    const [[{ deadline }], hearing] = [await listTiedTo(a.store, hearingId), await a.get(hearingId)];
    await keepValue(a.store, deadline, 'dueDate', ['2027-03-17', null]);
    await keepValue(a.store, hearing, 'fate', hearing.conflicts.fate.find(({ value }) => value[0].date === '2027-03-10').value);
    expect(await proposals(a)).toEqual(['03-03']);
  });

  test('is not told that the hearing was cancelled while it may go ahead', async () => {
    const { a, b, play, settle } = await twoDevices(server);
    await play(a, [countBack('02-24'), move('03-01')]);
    await play(b, [cancelHearing]);
    await settle();
    expect(await proposals(a)).toEqual(['02-22']);
  });
});

test('each date of a dispute is marked in the week and in the device’s calendar', async () => {
  const { a, b, play, settle } = await twoDevices(server);
  await play(a, [hold('04-08')]);
  await play(b, [postpone('04-15')]);
  await settle();
  for (const day of ['04-08', '04-15']) {
    const [listing] = await listDay(a.store, inYear(day));
    expect(glanceAt(listing, { formats }).warning).toBe('Needs review');
    expect(eventsOf(listing, [listing])).toMatchObject([{ title: expect.stringContaining('(Check the date)') }]);
  }
});

test('a postponement with no date is still offered, and on its day, when a third device has taken its own back', async () => {
  const { account, a, b, hearingId, play, diary, question } = await twoDevices(server);
  const c = await openDevice(await account.signIn('Laptop'));
  await c.sync();
  await play(a, [postpone()]);
  await play(b, [move('03-10'), postpone('04-07')]);
  await play(c, [move('03-10'), postpone('04-14')]);
  await c.store.write((draft) => undoPostponement(draft, hearingId));
  await syncAll(a, b, c);
  expect(await listDay(b.store, inYear('03-03'))).toHaveLength(1);
  await (await question(b)).keep('Postponed, no date yet');
  expect(await diary()).toBe('03-03 postponed');
});

test('an answer comes true although a restore has deleted a disputed date further down the chain', async () => {
  const { a, b, hearingId, play, settle, diary } = await twoDevices(server);
  const file = await saveBackupFile(a.store);
  await play(a, [postpone('04-07'), postpone('05-05')]);
  await settle();
  await play(a, [move('05-12')]);
  await play(b, [(draft, { previousId }) => undoPostponement(draft, previousId)]);
  await settle();
  await b.edit((await b.get(hearingId)).postponedToId, { room: '4B' });
  await restoreCopy(a.store, await openBackupFile(a.store, file));
  await settle();
  const first = await a.get(hearingId);
  await keepValue(a.store, first, 'fate', first.conflicts.fate.find(({ value }) => value[0].state === 'scheduled').value);
  expect(await diary()).toBe('03-03 scheduled');
});
