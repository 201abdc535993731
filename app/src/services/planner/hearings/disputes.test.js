import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { openTestStore } from '../../../../test/sqlite';
import { addDays } from '../../../rules/calendar/dates';
import { mergeDocuments } from '../../../rules/documents/document';
import { Refusal } from '../../../rules/refusal';
import { loadSlots, saveSlots, selectSlots } from '../../store/slots';
import * as hearings from './hearings';
import { getRecord } from '../records';
import { keepValue } from '../reviewAnswers';

const hearingsIn = (store) => store.records(`SELECT data FROM live WHERE entity = 'hearing' ORDER BY sortKey, id`);

/** One document at a time, in the order that `shuffle` gives. */
const receive = async (store, from, shuffle) => {
  const remote = sortBy(await selectSlots(from, ''), ({ key }) => (key * shuffle) % 13);
  for (const { id, entity, document } of remote) {
    await store.transaction(async (tx) => {
      const [local] = await loadSlots(tx, [id]);
      await saveSlots(tx, [local ? { ...local, document: mergeDocuments(document, local.document) } : { id, entity, document }]);
    });
  }
};

const ACTIONS = [
  (draft, shown, date) => hearings.postponeHearing(draft, shown, { date }),
  (draft, shown, date) => hearings.postponeHearing(draft, shown, { date }),
  (draft, shown) => hearings.postponeHearing(draft, shown, {}),
  (draft, shown, date) => hearings.editHearing(draft, shown, { date }),
  (draft, shown, date) => hearings.markHeld(draft, shown, { next: { date } }),
  (draft, shown) => hearings.cancelHearing(draft, shown),
  (draft, shown) => hearings.reopenHearing(draft, shown.afterId ?? shown.id),
  (draft, shown) => hearings.undoPostponement(draft, shown.previousId ?? shown.id),
  (draft, shown) => hearings.withdrawNewDate(draft, shown.previousId ?? shown.id),
];

const anyStep = fc.record({ device: fc.nat(2), action: fc.nat(ACTIONS.length + 1), choice: fc.integer({ min: 1, max: 12 }) });

const REOPENED_AGAINST_POSTPONED = [
  [1, 0],
  [0, 4],
  [0, 6],
].map(([device, action]) => ({ device, action, choice: 1 }));

test('whatever three devices do to a hearing, arrival in any order gives the same disputes, and each answer comes true and ends one', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 6, maxLength: 16 }), fc.integer({ min: 1, max: 12 }), async (steps, pick) => {
      let clock = 1e12;
      const open = () => openTestStore({ now: () => clock++ });
      const stores = [await open(), await open(), await open()];
      const [first, ...others] = stores;
      await first.write(async (draft) => draft.create('hearing', { date: '2027-03-01' }, { parentId: await draft.create('case', { title: 'Roe' }) }));
      for (const store of others) await receive(store, first, 1);

      for (const [index, { device, action, choice }] of steps.entries()) {
        const store = stores[device];
        const shown = (await hearingsIn(store)).at(-1);
        if (!ACTIONS[action]) await receive(store, stores[(device + 1) % 3], choice);
        else {
          await store
            .write((draft) => ACTIONS[action](draft, shown, addDays('2027-03-02', index)))
            .catch((error) => expect(error).toBeInstanceOf(Refusal));
        }
      }
      for (const store of others) await receive(first, store, pick);
      const fresh = await open();
      await receive(fresh, first, pick);
      expect(await hearingsIn(fresh)).toEqual(await hearingsIn(first));

      const answered = new Set();
      for (let start; (start = (await hearingsIn(first)).find(({ conflicts }) => conflicts?.fate));) {
        expect(answered).not.toContain(start.id);
        const { value } = start.conflicts.fate[pick % start.conflicts.fate.length];
        await keepValue(first, start, 'fate', value);
        for (const { id, date, state } of value) {
          expect(await getRecord(first, id)).toEqual(expect.objectContaining({ date, state }));
          answered.add(id);
        }
      }
      const settled = await hearingsIn(first);
      expect(settled.filter(({ dispute, conflicts }) => dispute || conflicts?.startsAt || conflicts?.state)).toEqual([]);
      for (const { id } of settled) expect(settled.filter(({ previousId }) => previousId === id).length).toBeLessThan(2);
      await Promise.all([...stores, fresh].map((store) => store.close()));
    }),
    { seed: 11, numRuns: 25, examples: [[REOPENED_AGAINST_POSTPONED, 1]] }
  ));
