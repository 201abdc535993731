import fc from 'fast-check';
import { plainTie } from '../../../../test/planner';
import { openTestStore } from '../../../../test/sqlite';
import { travelTo } from '../../../../test/travel';
import { Refusal } from '../../../rules/refusal';
import { countDays } from '../diary/agenda';
import { listAttention } from '../attention';
import { findPrevious, lastSitting, listCaseChains, listChain, listChainDates, listEarlierNotes } from './chains';
import { readTie } from '../deadlines/ties';
import { listNotePreviews } from '../notes';
import * as hearings from './hearings';
import { getRecord, listChildren } from '../records';
import { countReview } from '../review';
import { listDeleted } from '../trash';

const FIRST = { date: '2027-03-03', time: '09:30', room: '4B', purpose: 'Trial' };

const planner = async (first = FIRST) => {
  const clock = { now: Date.now() };
  const store = await openTestStore({ now: () => clock.now++ });
  const run = (name, ...args) => store.write((draft) => hearings[name](draft, ...args));
  const caseId = await store.write((draft) => draft.create('case', { title: 'Smith v. Roe' }));
  const get = (id) => getRecord(store, id);
  return { store, clock, run, caseId, get, hearing: await get(await run('scheduleHearing', caseId, first)) };
};

test('postponing links a new hearing, which keeps the room and purpose', async () => {
  const { run, get, hearing } = await planner();
  const nextId = await run('postponeHearing', hearing, { date: '2027-04-10', reason: 'Judge ill' });
  expect(await get(hearing.id)).toMatchObject({ ...FIRST, state: 'postponed', postponeReason: 'Judge ill', postponedToId: nextId });
  expect(await get(nextId)).toMatchObject({ date: '2027-04-10', room: '4B', purpose: 'Trial', state: 'scheduled', previousId: hearing.id });
  await expect(run('postponeHearing', hearing, { date: '2027-05-01' })).rejects.toThrow('Only a scheduled hearing can be postponed');
});

test.each([{ date: '2027-03-01' }, { date: '2027-03-03' }, { date: '2027-03-03', time: '09:30' }, { date: '2027-03-03', time: '08:00' }])(
  'postponing to %j is refused, and changes nothing',
  async (moment) => {
    const { run, get, hearing } = await planner();
    await expect(run('postponeHearing', hearing, moment)).rejects.toMatchObject({ field: 'date', message: expect.stringContaining('use Edit') });
    expect(await get(hearing.id)).toEqual(hearing);
  }
);

const notesOn = (store, parentId) => listChildren(store, { parentId, entity: 'note' });

test('an undone postponement leaves the old date as it was, and the new one withdrawn with all that it holds', async () => {
  const { store, run, get, hearing } = await planner();
  const nextId = await run('postponeHearing', hearing, { date: '2027-04-10', reason: 'Judge ill', purpose: 'Final trial' });
  await run('editHearing', await get(nextId), { room: '9', notes: 'Bring the plan' });
  await run('undoPostponement', hearing.id);

  expect(await listChainDates(store, hearing.id)).toMatchObject([
    { ...FIRST, state: 'scheduled' },
    { id: nextId, state: 'withdrawn', purpose: 'Final trial', room: '9' },
  ]);
  expect(await get(hearing.id)).not.toHaveProperty('postponeReason');
  expect(await listDeleted(store, 9)).toEqual([]);

  const againId = await run('postponeHearing', await get(hearing.id), { date: '2027-03-03', time: '14:00' });
  expect(await get(againId)).toMatchObject({ time: '14:00', room: '4B', purpose: 'Trial' });
  expect((await listNotePreviews(store, { parentId: againId, limit: 9 })).items).toMatchObject([{ text: 'Bring the plan', forDate: '2027-04-10' }]);
});

describe('a hearing of 20 April, postponed with no date', () => {
  const waiting = async () => {
    const made = await planner({ date: '2027-04-20' });
    await made.run('postponeHearing', made.hearing, { reason: 'Judge ill' });
    const dates = async () => (await listChain(made.store, made.hearing.id)).map(({ date, state }) => `${date} ${state}`);
    return { ...made, hearing: await made.get(made.hearing.id), dates };
  };

  test.each(['setNewDate', 'editHearing'])('is live on 13 April after %s, with nothing to review, and can be moved on from there', async (step) => {
    const { store, run, get, hearing, dates } = await waiting();
    const id = await run(step, hearing, { date: '2027-04-13' });
    expect([await dates(), await countReview(store)]).toEqual([['2027-04-20 postponed', '2027-04-13 scheduled'], 0]);
    await run('editHearing', await get(id), { date: '2027-04-12' });
    await expect(run('postponeHearing', await get(id), { date: '2027-04-11' })).rejects.toThrow('must be later');
  });

  test('waits again, with its reason, when only the new date is taken back', async () => {
    const { store, run, hearing } = await waiting();
    await run('setNewDate', hearing, { date: '2027-05-04' });
    await run('withdrawNewDate', hearing.id);
    expect(await listAttention(store, { list: 'undated', today: FIRST.date, limit: 9 })).toMatchObject([{ record: { postponeReason: 'Judge ill' } }]);
  });

  test('keeps a deleted new date in Recently deleted when it is given another, and that one can come back beside it', async () => {
    const { store, run, get, hearing, dates } = await waiting();
    const deletedId = await run('setNewDate', hearing, { date: '2027-05-04' });
    await run('editHearing', await get(deletedId), { notes: 'Bring the plan' });
    await store.write((draft) => draft.remove(deletedId));
    await run('setNewDate', await get(hearing.id), { date: '2027-06-01' });
    expect(await listDeleted(store, 9)).toMatchObject([{ record: { id: deletedId, date: '2027-05-04' } }]);

    await store.write((draft) => draft.undelete(deletedId));
    expect([await dates(), await countReview(store)]).toEqual([['2027-04-20 postponed', '2027-06-01 scheduled'], 0]);
    expect([await listChain(store, deletedId), await notesOn(store, deletedId)]).toMatchObject([
      [{ state: 'scheduled' }],
      [{ text: 'Bring the plan' }],
    ]);
  });
});

test('a date typed in Edit and then postponed to leaves the old date standing, with the other edits on both', async () => {
  const { store, run, hearing } = await planner();
  await run('editHearing', hearing, { ...FIRST, date: '2027-04-10', room: '9', postponing: true, reason: 'Judge ill' });
  expect(await listChain(store, hearing.id)).toMatchObject([
    { date: '2027-03-03', state: 'postponed', postponeReason: 'Judge ill', room: '9' },
    { date: '2027-04-10', time: '09:30', state: 'scheduled', room: '9' },
  ]);
});

test('held, reopened and held again with another date, a hearing has one next hearing, and Undo gives that its date back', async () => {
  const { store, run, get, caseId, hearing } = await planner();
  const nextId = await run('markHeld', hearing, { next: { date: '2027-05-10', purpose: 'Judgment' } });
  await run('reopenHearing', hearing.id);
  const reopened = await get(hearing.id);
  expect(await run('markHeld', reopened, { next: { date: '2027-05-17' } })).toBe(nextId);
  expect(await listChildren(store, { parentId: caseId, entity: 'hearing' })).toMatchObject([
    { state: 'held', nextHearing: { id: nextId, date: '2027-05-17' } },
    { date: '2027-05-17', purpose: 'Judgment' },
  ]);
  await run('undoConclusion', reopened);
  expect([(await get(nextId)).date, await countReview(store)]).toEqual(['2027-05-10', 0]);
});

test('a next hearing that was kept on reopening stands by itself once the reopened one is postponed', async () => {
  const { store, run, get, hearing } = await planner();
  const nextId = await run('markHeld', hearing, { next: { date: '2027-05-10' } });
  await run('reopenHearing', hearing.id);
  await run('postponeHearing', await get(hearing.id), { date: '2027-04-10' });
  expect([(await get(nextId)).state, (await get(hearing.id)).nextHearing, await countReview(store)]).toEqual(['scheduled', undefined, 0]);
});

test('a reopened hearing needs attention once its day has passed, although it has an outcome', async () => {
  const { store, run, hearing } = await planner();
  await run('markHeld', hearing, { outcome: 'Heard' });
  await run('reopenHearing', hearing.id);
  expect(await listAttention(store, { list: 'unreported', today: '2027-03-04', limit: 9 })).toMatchObject([{ record: { outcome: 'Heard' } }]);
});

describe('a trial from Monday to Thursday', () => {
  const TRIAL = { date: '2027-03-01', lastDate: '2027-03-04' };

  test.each([
    ['postponeHearing', '2027-04-05', '2027-04-08'],
    ['postponeHearing', '2027-04-07', '2027-04-12'],
    ['editHearing', '2027-02-19', '2027-02-24'],
  ])('keeps its four sitting days through %s to %s', async (step, date, lastDate) => {
    const { run, get, hearing } = await planner(TRIAL);
    expect(await get((await run(step, hearing, { date })) ?? hearing.id)).toMatchObject({ date, lastDate, state: 'scheduled' });
  });

  test.each(['2027-02-28', '2031-01-01'])('cannot end on %s', async (lastDate) => {
    const { run, hearing } = await planner(TRIAL);
    await expect(run('editHearing', hearing, { lastDate })).rejects.toMatchObject({ field: 'lastDate' });
  });
});

test('a postponed hearing is told what happened last time, and given the notes of all its earlier dates', async () => {
  const { store, run, get, hearing } = await planner({ ...FIRST, notes: 'First' });
  const secondId = await run('postponeHearing', hearing, { date: '2027-04-10' });
  await run('editHearing', await get(secondId), { notes: 'Second' });
  const thirdId = await run('postponeHearing', await get(secondId), { date: '2027-05-10' });
  expect(await findPrevious(store, [hearing.id, thirdId])).toEqual({ [thirdId]: await get(secondId) });
  expect((await listEarlierNotes(store, [hearing.id, thirdId]))[thirdId]).toMatchObject([
    { text: 'First', forDate: '2027-03-03' },
    { text: 'Second', forDate: '2027-04-10' },
  ]);
});

test('a deadline tied to an undone date counts from the old one, and does not move', async () => {
  const { store, run, get, caseId, hearing } = await planner();
  const nextId = await run('postponeHearing', hearing, { date: '2027-04-10' });
  const values = { date: '2027-04-03', description: 'File', count: plainTie(nextId, -7) };
  const id = await store.write((draft) => draft.create('deadline', values, { parentId: caseId }));
  await run('undoPostponement', hearing.id);
  expect([await get(id), await readTie(store, id)]).toMatchObject([values, { anchor: { id: hearing.id }, fault: { proposedDate: '2027-02-24' } }]);
});

test('a date typed into a form that was open during a postponement is refused', async () => {
  const { run, hearing } = await planner();
  await run('postponeHearing', hearing, { date: '2027-04-10' });
  await expect(run('editHearing', hearing, { date: '2027-03-05' })).rejects.toThrow('became postponed');
});

test('a held hearing can bring the next, and Undo takes both back', async () => {
  const { store, run, caseId, get, hearing } = await planner();
  await expect(run('markHeld', hearing, { next: { date: '2027-03-02' } })).rejects.toThrow('must be later');
  const nextId = await run('markHeld', hearing, { outcome: 'Directions given', next: { date: '2027-05-04' } });
  expect(await get(hearing.id)).toMatchObject({ state: 'held', outcome: 'Directions given' });
  expect(await lastSitting(store, caseId)).toEqual({ room: '4B', time: '09:30' });
  await run('undoConclusion', hearing);
  expect((await get(nextId)).state).toBe('withdrawn');
  expect(await get(hearing.id)).not.toHaveProperty('outcome');
});

test('a case’s section reads a few chains, and a few dates of each', async () => {
  const { store, run, caseId, get, hearing } = await planner();
  let last = hearing;
  for (let day = 10; day < 20; day++) last = await get(await run('postponeHearing', last, { date: `2027-03-${day}` }));
  for (const date of ['2027-01-05', '2027-06-01']) await run('scheduleHearing', caseId, { date });
  const { chains, count } = await listCaseChains(store, { caseId, limit: 2 });
  expect(count).toBe(3);
  expect(chains.map((chain) => chain.map(({ date }) => date.slice(5)))).toEqual([['06-01'], ['03-14', '03-15', '03-16', '03-17', '03-18', '03-19']]);
});

const anyMoment = fc.record({
  date: fc.integer({ min: 10, max: 20 }).map((day) => `2027-03-${day}`),
  time: fc.constantFrom(undefined, '02:30', '14:00'),
});
const after = (one, other) => one.date > other.date || (one.date === other.date && one.time > other.time);

// What each step should make of a chain held as a plain list: its new list, or nothing when the step must be refused.
const withState = (chain, at, state, rest) => [...chain.slice(0, at), { ...chain[at], state, ...rest }];
const extended = (chain, at, to) => after(to, chain[at]) && [...withState(chain, at, 'postponed'), { ...to, state: 'scheduled' }];
const waits = (chain, at) => chain[at].state === 'postponed' && !chain[at + 1];
const relisted = (chain, at, to) => [...chain.slice(0, at + 1), { ...to, state: 'scheduled', relisted: true }];
const MODEL = {
  postponeHearing: (chain, at, to) => chain[at].state === 'scheduled' && (to.date ? extended(chain, at, to) : withState(chain, at, 'postponed')),
  setNewDate: (chain, at, to) => waits(chain, at) && relisted(chain, at, to),
  markHeld: (chain, at) => chain[at].state === 'scheduled' && withState(chain, at, 'held'),
  cancelHearing: (chain, at) => (chain[at].state === 'scheduled' || waits(chain, at)) && withState(chain, at, 'cancelled', { was: chain[at].state }),
  reopenHearing: (chain, at) =>
    ['held', 'cancelled'].includes(chain[at].state) && withState(chain, at, chain[at].was ?? 'scheduled', { was: undefined }),
  undoPostponement: (chain, at) => (waits(chain, at) || chain[at + 1]?.state === 'scheduled') && withState(chain, at, 'scheduled'),
  editHearing: (chain, at, to) => {
    if (waits(chain, at) && to.date !== chain[at].date) return relisted(chain, at, to);
    const edited = chain.map((hearing, index) => (index === at ? { ...hearing, ...to } : hearing));
    return edited.every((hearing, index) => !index || hearing.relisted || after(hearing, edited[index - 1])) && edited;
  },
};
const anyStep = fc.oneof(
  { weight: 8, arbitrary: fc.tuple(fc.constantFrom('postponeHearing', ...Object.keys(MODEL)), fc.constantFrom(0, 0, 1, 2), anyMoment) },
  { weight: 1, arbitrary: fc.constant(['postponeHearing', 0, {}]) }
);

test.each(['America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kathmandu'])('in %s, any steps leave a chain in order and in sight', (zone) => {
  travelTo(zone);
  const brief = ({ date, time, state }) => ({ date, time, state });
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 10, maxLength: 25 }), async (steps) => {
    const { store, run, hearing } = await planner();
    let model = [brief(hearing)];
    let chain = [hearing];
    for (const [name, back, moment] of steps) {
      const at = Math.max(0, model.length - 1 - back);
      const expected = MODEL[name](model, at, moment);
      const done = ['reopenHearing', 'undoPostponement'].includes(name) ? run(name, chain[at].id) : run(name, chain[at], moment);
      await (expected ? done : expect(done).rejects.toThrow(Refusal));
      model = expected || model;

      chain = await listChain(store, hearing.id);
      expect(chain.map(brief)).toEqual(model.map(brief));
      const last = model[model.length - 1];
      const counted = (await countDays(store, '2027-03-01', '2027-03-31')).map(({ day }) => day);
      expect(counted).toEqual(['scheduled', 'held'].includes(last.state) ? [last.date] : []);
      expect(await listAttention(store, { list: 'undated', today: FIRST.date, limit: 9 })).toHaveLength(+(last.state === 'postponed'));
    }
    await store.close();
  });
  return fc.assert(property, { seed: zone.length, numRuns: 40 });
});
