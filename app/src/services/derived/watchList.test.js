import fc from 'fast-check';
import { v7 as uuid } from 'uuid';
import { openTestStore } from '../../../test/sqlite';
import { isUndated } from '../../rules/hearings';
import { lastDayOf } from '../../rules/items/days';
import { forgetSlots, loadSlots } from '../store/slots';

const [CASES, HEARINGS] = [2, 4].map((length) => Array.from({ length }, () => uuid()));
const caseOf = (ids, id) => CASES[ids.indexOf(id) % 2];
const date = fc.constantFrom('2027-03-01', '2027-03-08', '2027-03-15');

// Records come in any order, as sync may bring them.
const write = (entity, ids, values) =>
  fc.tuple(fc.constantFrom(...ids), fc.record(values)).map(
    ([id, chosen]) =>
      (draft) =>
        draft.create(entity, chosen, { id, parentId: entity === 'case' ? undefined : caseOf(ids, id) })
  );

const withSlot = (work) =>
  fc.constantFrom(...CASES, ...HEARINGS).map((id) => async (draft) => {
    for (const slot of await loadSlots(draft, [id])) await work(draft, slot);
  });

const step = fc.oneof(
  write('case', CASES, { title: fc.constant('Case'), status: fc.constantFrom('active', 'archived') }),
  write('hearing', HEARINGS, {
    date,
    state: fc.constantFrom('scheduled', 'held', 'postponed', 'cancelled'),
    lastDate: fc.constantFrom(null, '2027-03-10'),
  }),
  withSlot((draft, { id }) => draft.remove(id)),
  withSlot((draft, slot) => forgetSlots(draft, [slot]))
);

const statusOf = (record, records) => {
  if (record.entity !== 'hearing' || records.find(({ id }) => id === record.caseId)?.status === 'archived') return undefined;
  return isUndated(record) ? 'undated' : record.state === 'scheduled' && 'scheduled';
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
        const expected = records.map((record) => ({ id: record.id, status: statusOf(record, records), endsOn: lastDayOf(record) }));
        const listed = await store.all('SELECT id, watchList.status, endsOn FROM watchList LEFT JOIN records USING (key) ORDER BY key');
        expect(listed).toEqual(expected.filter(({ status }) => status));
      }
      await store.close();
    }),
    { seed: 7, numRuns: 40 }
  ));
