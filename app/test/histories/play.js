// A history is three devices, a real server, and a random run of user actions, syncs, faults and server events.
import fc from 'fast-check';
import { Refusal } from '../../src/rules/refusal';
import { purgeTombstones } from '../../src/services/sync/purge';
import { syncAll } from '../cloud';
import { htmlReply, interfering, rowsOf } from '../network';
import { ACTIONS } from './actions';
import { FAULTS } from './faults';
import { checkNoChainIsDead, checkSettled } from './invariants';
import { readScreen } from './oracle';
import { CRASH, openWorld } from './world';

const DAY = 24 * 60 * 60 * 1000;

const EVENTS = {
  hundredDaysPass: async (world, device) => {
    world.wait(100 * DAY);
    await world.server.purge();
    await purgeTombstones(device.store);
  },
  copyServer: ({ server }) => server.takeCopy(),
  rollBackServer: ({ server }) => server.rollBack(),
  copyDevice: (world, device) => world.copyDevice(device),
};

const USUAL = { editText: 6, editDate: 6, postpone: 6, remove: 4, openForm: 3, saveForm: 4, undoPostponement: 2, settleConflict: 2, restore: 2 };

// Without a bias, numbers are as likely in the first history as in the last.
const number = (max) => fc.noBias(fc.nat(max));
const weighted = (names, weights) => fc.constantFrom(...names.flatMap((name) => Array(weights[name] ?? 1).fill(name)));
const anyDevice = number(11);

const action = fc.record({ action: weighted(Object.keys(ACTIONS), USUAL), device: anyDevice, choice: number(999) });
const event = fc.record({ event: weighted(Object.keys(EVENTS), { hundredDaysPass: 2, rollBackServer: 2 }), device: anyDevice });
const sync = fc.record({
  sync: weighted(Object.keys(FAULTS), { none: 5, lostReply: 2, crash: 2 }),
  device: anyDevice,
  at: number(80),
  rowsAPush: fc.constantFrom(200, 200, 2, 1),
  meanwhile: fc.array(action, { minLength: 1, maxLength: 2 }),
});
const step = fc.oneof({ arbitrary: action, weight: 12 }, { arbitrary: sync, weight: 8 }, { arbitrary: event, weight: 1 });

export const histories = fc.noBias(
  fc.record({
    skews: fc.array(fc.constantFrom(0, 0, 90000, -3 * DAY, 365 * DAY, -365 * DAY), { minLength: 3, maxLength: 3 }),
    pullRows: fc.constantFrom(5000, 8, 3),
    steps: fc.array(step, { maxLength: 90, size: 'max' }),
  })
);

const deviceAt = ({ devices }, index) => devices[index % devices.length];

const act = async (world, device, { action: name, choice }) => {
  const screen = await readScreen(device.store);
  const pick = (test) => {
    const records = world.ids.map((id) => screen.get(id)).filter((record) => record && test(record));
    return records[choice % records.length];
  };
  try {
    await ACTIONS[name]({ world, device, screen, pick, choice });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
};

const EXPECTED_FAILURES = ['unreachable', 'unsettled'];

const syncBadly = async (world, device, { sync: fault, at, rowsAPush, meanwhile: [own, others] }) => {
  const meanwhile = async () => {
    await act(world, device, own);
    const other = others && deviceAt(world, others.device);
    if (!other || other === device) return;
    await act(world, other, others);
    await other.sync();
  };
  const handler = FAULTS[fault]({ device, at, meanwhile });
  // The client reports whatever a handler throws as a broken connection, which must not hide a failed check.
  let hidden;
  const behindProxy = async (request, send) => {
    if (rowsOf(request).length > rowsAPush) return htmlReply(request, 413);
    return handler(request, send).catch((error) => Promise.reject(error.cut ? error : (hidden = error)));
  };
  await interfering(device.session, behindProxy, device.sync).catch((error) => {
    if (!EXPECTED_FAILURES.includes(error.code) && error.message !== CRASH) throw error;
  });
  device.restart();
  if (hidden) throw hidden;
};

const OPENING = ['addCase', 'addHearing', 'addDeadline', 'addNote', 'backUp'];

export const playHistory = async ({ steps, ...setting }) => {
  const world = await openWorld(setting);
  try {
    for (const name of OPENING) await act(world, world.devices[0], { action: name, choice: 0 });
    // The third device starts with no data, and may write before its first sync.
    for (const device of world.devices.slice(0, 2)) await device.sync();
    await world.server.takeCopy();

    for (const next of steps) {
      const device = deviceAt(world, next.device);
      if (next.action) await act(world, device, next);
      else if (next.sync) await syncBadly(world, device, next);
      else await EVENTS[next.event](world, device);
      await checkNoChainIsDead(world, device);
    }

    // The first round can end with the discovery of a rollback, after which everyone uploads again.
    for (const device of world.devices) await device.sync();
    await syncAll(...world.devices);
    await world.addFreshDevice();
    await world.devices.at(-1).sync();
    await checkSettled(world);
  } finally {
    await world.close();
  }
};
