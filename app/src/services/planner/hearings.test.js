import fc from 'fast-check';
import { openTestStore } from '../../../test/sqlite';
import { travelTo } from '../../../test/travel';
import { Refusal } from '../../rules/refusal';
import { countDays } from './agenda';
import { listAttention } from './attention';
import { lastSitting, listCaseChains, listChain } from './hearingChains';
import * as hearings from './hearings';
import { getRecord, listChildren } from './records';

const FIRST = { date: '2027-03-03', time: '09:30', room: '4B', purpose: 'Trial' };

const planner = async (first = FIRST) => {
  const store = await openTestStore();
  const run = (name, ...args) => store.write((draft) => hearings[name](draft, ...args));
  const caseId = await store.write((draft) => draft.create('case', { title: 'Smith v. Roe' }));
  const get = (id) => getRecord(store, id);
  return { store, run, caseId, get, hearing: await get(await run('scheduleHearing', caseId, first)) };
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

test('an undone postponement keeps what was written on the new date, and postponing again starts afresh under the same id', async () => {
  const { store, run, get, hearing } = await planner();
  const nextId = await run('postponeHearing', hearing, { date: '2027-04-10', reason: 'Judge ill' });
  await run('editHearing', await get(nextId), { room: '9', notes: 'Bring the plan' });
  await run('undoPostponement', hearing.id);
  const notesOn = async (parentId) => (await listChildren(store, { parentId, entity: 'note' })).map(({ text }) => text);
  expect(await get(hearing.id)).not.toHaveProperty('postponeReason');
  expect(await notesOn(hearing.id)).toEqual(['Bring the plan']);

  expect(await run('postponeHearing', await get(hearing.id), { date: '2027-03-03', time: '14:00' })).toBe(nextId);
  expect(await get(nextId)).toMatchObject({ date: '2027-03-03', time: '14:00', room: '4B', undone: false });
  expect(await notesOn(nextId)).toEqual([]);
});

test('a deadline tied to an undone date is tied to the old one, and does not move', async () => {
  const { store, run, get, caseId, hearing } = await planner();
  const tiedHearingId = await run('postponeHearing', hearing, { date: '2027-04-10' });
  const values = { date: '2027-04-03', description: 'File', tiedHearingId, tiedDays: -7 };
  const id = await store.write((draft) => draft.create('deadline', values, { parentId: caseId }));
  await run('undoPostponement', hearing.id);
  expect(await get(id)).toMatchObject({ ...values, tiedHearingId: hearing.id });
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
  await run('undoConclusion', hearing, nextId);
  expect(await get(nextId)).toBeNull();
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
const MODEL = {
  postponeHearing: (chain, at, to) => chain[at].state === 'scheduled' && (to.date ? extended(chain, at, to) : withState(chain, at, 'postponed')),
  setNewDate: (chain, at, to) => waits(chain, at) && extended(chain, at, to),
  markHeld: (chain, at) => chain[at].state === 'scheduled' && withState(chain, at, 'held'),
  cancelHearing: (chain, at) => (chain[at].state === 'scheduled' || waits(chain, at)) && withState(chain, at, 'cancelled', { was: chain[at].state }),
  reopenHearing: (chain, at) =>
    ['held', 'cancelled'].includes(chain[at].state) && withState(chain, at, chain[at].was ?? 'scheduled', { was: undefined }),
  undoPostponement: (chain, at) => (waits(chain, at) || chain[at + 1]?.state === 'scheduled') && withState(chain, at, 'scheduled'),
  editHearing: (chain, at, to) => {
    const edited = chain.map((hearing, index) => (index === at ? { ...hearing, ...to } : hearing));
    return edited.every((hearing, index) => !index || after(hearing, edited[index - 1])) && edited;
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
