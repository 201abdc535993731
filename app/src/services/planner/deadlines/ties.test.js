import fc from 'fast-check';
import { plainTie } from '../../../../test/planner';
import { openTestStore } from '../../../../test/sqlite';
import { travelTo } from '../../../../test/travel';
import { setDone } from './deadlines';
import { cancelHearing, postponeHearing, reopenHearing, setNewDate, undoPostponement } from '../hearings/hearings';
import { getRecord } from '../records';
import { listOutOfStep, listTiedTo, moveInStep, untie } from './ties';

// The model counts in day numbers, so it shares no date arithmetic with the planner.
const dateOf = (day) => new Date(Date.UTC(2027, 0, 1 + day)).toISOString().slice(0, 10);

const ZONES = ['America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago', 'Europe/London'];
const day = fc.integer({ min: 0, max: 500 });

const last = ({ chain }) => chain[chain.length - 1];
const update = async (draft, id, changes) => draft.update(await getRecord(draft, id), changes);
const isLive = ({ fate }) => !fate;

const onLast = (change, fate) => async (draft, model) => {
  await change(draft, await getRecord(draft, last(model).id));
  model.fate = fate;
};
const dropLast = (change, fate) => async (draft, model) => {
  await change(draft, model.chain.pop().id, last(model).id);
  model.fate = fate;
};
const wasPostponed = (model) => isLive(model) && model.chain.length > 1;

// Each step is [when it applies, what it does], on a chain of { id, day } whose `fate` is why it has no date.
const STEPS = {
  edit: [isLive, (draft, model, { to }) => update(draft, last(model).id, { date: dateOf((last(model).day = to)), relisted: true })],
  postpone: [
    ({ fate }) => !fate || fate === 'undated',
    async (draft, model, { to }) => {
      const later = last(model).day + 1 + to;
      const id = await (model.fate ? setNewDate : postponeHearing)(draft, await getRecord(draft, last(model).id), { date: dateOf(later) });
      model.chain.push({ id, day: later });
      model.fate = undefined;
    },
  ],
  undoPostponement: [wasPostponed, dropLast((draft, _, earlierId) => undoPostponement(draft, earlierId))],
  removeNewDate: [wasPostponed, dropLast((draft, id) => draft.remove(id), 'undated')],
  leaveUndated: [isLive, onLast((draft, hearing) => postponeHearing(draft, hearing, {}), 'undated')],
  cancel: [isLive, onLast(cancelHearing, 'cancelled')],
  reopen: [({ fate }) => fate === 'cancelled', onLast((draft, { id }) => reopenHearing(draft, id))],
  remove: [(model) => isLive(model) && !wasPostponed(model), onLast((draft, { id }) => draft.remove(id), 'deleted')],
  undelete: [({ fate }) => fate === 'deleted', (draft, model) => draft.undelete(last(Object.assign(model, { fate: undefined })).id)],
  tie: [
    isLive,
    async (draft, model, { days }) => {
      const due = last(model).day + days;
      const values = { description: 'File', date: dateOf(due), count: plainTie(last(model).id, days) };
      model.deadlines.push({ id: await draft.create('deadline', values, { parentId: model.caseId }), due, days, watched: true });
    },
  ],
  accept: [
    isLive,
    async (draft, model) => {
      for (const outOfStep of await listOutOfStep(draft, { hearingId: model.chain[0].id })) await moveInStep(draft, outOfStep);
      for (const deadline of model.deadlines) if (deadline.watched) deadline.due = last(model).day + deadline.days;
    },
  ],
  settleOne: [
    ({ deadlines }) => deadlines.length,
    async (draft, { deadlines }, { to, days }) => {
      const deadline = Object.assign(deadlines[to % deadlines.length], { watched: false });
      const shown = await getRecord(draft, deadline.id);
      await (days % 2 ? untie(draft, shown) : setDone(draft, shown, true));
    },
  ],
};

const expectedOf = (model) =>
  model.deadlines
    .filter(({ watched, due, days }) => watched && (model.fate || due !== last(model).day + days))
    .map(({ id, days }) => `${id} ${model.fate ?? `moved ${dateOf(last(model).day + days)}`}`);

const summarise = (list) => list.map(({ deadline, reason, proposedDate }) => [deadline.id, reason, proposedDate].join(' ').trim()).sort();

const openModels = (store) =>
  store.write(async (draft) => {
    const caseId = await draft.create('case', { title: 'Smith v. Roe' });
    const models = [];
    for (const first of [60, 90]) {
      const model = {
        caseId,
        deadlines: [],
        chain: [{ id: await draft.create('hearing', { date: dateOf(first) }, { parentId: caseId }), day: first }],
      };
      await STEPS.tie[1](draft, model, { days: -14 });
      models.push(model);
    }
    return models;
  });

test('whatever happens to hearings, no deadline moves unasked, and exactly those out of step are listed', async () => {
  const step = fc.record({ name: fc.constantFrom(...Object.keys(STEPS)), which: fc.nat(1), to: day, days: fc.integer({ min: -60, max: 60 }) });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...ZONES), fc.array(step, { minLength: 10, maxLength: 30 }), async (zone, steps) => {
      travelTo(zone);
      const store = await openTestStore();
      const models = await openModels(store);
      for (const { name, which, ...values } of steps) {
        const [applies, run] = STEPS[name];
        const model = models[which];
        if (applies(model)) await store.write((draft) => run(draft, model, values));
        const all = models.flatMap(expectedOf).sort();
        expect(summarise(await listOutOfStep(store))).toEqual(all);
        expect(await listOutOfStep(store, { limit: 1 })).toHaveLength(Math.min(1, all.length));
        expect(summarise(await listOutOfStep(store, { hearingId: last(model).id }))).toEqual(expectedOf(model).sort());
        for (const { id, due } of model.deadlines) expect((await getRecord(store, id)).date).toBe(dateOf(due));
      }
      await store.close();
    }),
    { seed: 5, numRuns: 60 }
  );
});

test('a hearing lists the deadlines of its whole chain, and an archived case’s are not asked about', async () => {
  const store = await openTestStore();
  const [model] = await openModels(store);
  await store.write((draft) => STEPS.postpone[1](draft, model, { to: 200 }));
  for (const { id } of model.chain) expect(await listTiedTo(store, id)).toMatchObject([{ deadline: { id: model.deadlines[0].id } }]);
  expect(await listOutOfStep(store)).toHaveLength(1);
  await store.write((draft) => update(draft, model.caseId, { status: 'archived' }));
  expect(await listOutOfStep(store)).toEqual([]);
});
