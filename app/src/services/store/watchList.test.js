import fc from 'fast-check';
import { v7 as uuid } from 'uuid';
import { openTestStore } from '../../../test/sqlite';
import { addDays } from '../../rules/calendar/dates';
import { isUndated } from '../../rules/hearings';
import { forgetEntries, loadEntries } from './entries';

const [CASES, HEARINGS, DEADLINES] = [2, 3, 3].map((length) => Array.from({ length }, () => uuid()));
const caseOf = (ids, id) => CASES[ids.indexOf(id) % 2];
const date = fc.constantFrom('2027-03-01', '2027-03-08', '2027-03-15');

// Records come in any order, as sync may bring them.
const write = (entity, ids, values) =>
  fc.tuple(fc.constantFrom(...ids), fc.record(values)).map(
    ([id, chosen]) =>
      (draft) =>
        draft.create(entity, chosen, { id, parentId: entity === 'case' ? undefined : caseOf(ids, id) })
  );

const withEntry = (work) =>
  fc.constantFrom(...CASES, ...HEARINGS, ...DEADLINES).map((id) => async (draft) => {
    for (const entry of await loadEntries(draft, [id])) await work(draft, entry);
  });

const step = fc.oneof(
  write('case', CASES, { title: fc.constant('Case'), status: fc.constantFrom('active', 'archived') }),
  write('hearing', HEARINGS, {
    date,
    state: fc.constantFrom('scheduled', 'held', 'postponed', 'cancelled'),
    outcome: fc.constantFrom(null, 'Heard'),
  }),
  write('deadline', DEADLINES, {
    date,
    description: fc.constant('File'),
    done: fc.constantFrom(false, false, true),
    tiedHearingId: fc.constantFrom(...HEARINGS),
    tiedDays: fc.constantFrom(-7, 0, 7),
  }),
  withEntry((draft, { id }) => draft.remove(id)),
  withEntry((draft, entry) => forgetEntries(draft, [entry]))
);

const listOf = (record, records) => {
  const find = (wanted) => records.find(({ id }) => id === wanted);
  if (find(record.caseId)?.status === 'archived') return undefined;
  if (isUndated(record)) return 'undated';
  if (record.entity === 'hearing') return record.state === 'scheduled' && 'unreported';
  const hearing = find(record.tiedHearingId);
  const inStep = ['scheduled', 'held'].includes(hearing?.state) && addDays(hearing.date, record.tiedDays) === record.date;
  return record.entity === 'deadline' && !record.done && !inStep && 'outOfStep';
};

test('after any changes, the watch list is what the records give afresh', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), { minLength: 8, maxLength: 20 }), async (actions) => {
      const store = await openTestStore();
      for (const steps of actions) {
        await store.write(
          async (draft) => {
            for (const each of steps) await each(draft);
          },
          { overrideArchive: true }
        );
        const records = await store.records('SELECT data FROM live ORDER BY key');
        const expected = records.map((record) => ({ id: record.id, list: listOf(record, records), sortKey: record.date })).filter(({ list }) => list);
        expect(await store.all('SELECT id, list, watchList.sortKey FROM watchList LEFT JOIN records USING (key) ORDER BY key')).toEqual(expected);
      }
      await store.close();
    }),
    { seed: 7, numRuns: 100 }
  ));
