import { openPair, syncAll } from './cloud';
import { plainTie, shownIn } from './planner';
import { listCases } from '../src/services/planner/cases';
import { listChildren } from '../src/services/planner/records';
import { mergePair, readPair } from '../src/services/planner/slips/merge';
import { moveToCase } from '../src/services/planner/slips/move';
import { undoSteps } from '../src/services/planner/slips/undo';

const withSlips = (device) => {
  const run = (service, id, ...args) => device.get(id).then((shown) => device.store.write((draft) => service(draft, shown, ...args)));
  return {
    ...device,
    run,
    move: (id, caseId) => run(moveToCase, id, { caseId }),
    merge: (id, otherId, taken) => device.store.write(async (draft) => mergePair(draft, await readPair(draft, { id, otherId }), { taken })),
    undo: (steps) => device.store.write((draft) => undoSteps(draft, steps)),
    under: (parentId, entity) => listChildren(device.store, { parentId, entity }),
    cases: async () =>
      Promise.all(
        (await listCases(device.store, { status: 'active', order: 'title', today: '2027-01-01', limit: 9 })).map(({ legalCase }) =>
          device.get(legalCase.id)
        )
      ),
  };
};

/** Two devices with two cases. The first has a hearing on 3 March, with a note and a deadline that counts from it. */
export const practice = async (server) => {
  const { caseId, hearingId, ...pair } = await openPair(server.url);
  const [a, b] = [pair.a, pair.b].map(withSlips);
  const otherId = await a.add('case', { title: 'Smith v Roe (appeal)', number: 'CA-9' });
  await a.add('note', { parentType: 'hearing', text: 'Bring the lease' }, { parentId: hearingId });
  const deadlineId = await a.add('deadline', { description: 'Bundle', date: '2027-02-24', count: plainTie(hearingId, -7) }, { parentId: caseId });
  const sync = async (order = [a, b]) => {
    await syncAll(...order);
    expect(await shownIn(a.store)).toEqual(await shownIn(b.store));
  };
  await sync();
  return { a, b, sync, caseId, otherId, hearingId, deadlineId };
};

/** Does `act`, checks its result with `check`, and expects Undo to leave every record as it was. */
export const andUndone = async (device, act, check) => {
  const before = await shownIn(device.store);
  const steps = await act();
  await check();
  await device.undo(steps);
  expect(await shownIn(device.store)).toEqual(before);
};
