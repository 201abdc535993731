// A history is three devices, a real server, and a random run of user actions, syncs, faults and events.
import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import xorWith from 'lodash/xorWith';
import { DAY_MS } from '../../src/rules/calendar/milliseconds';
import { htmlReply, interfering, rowsOf } from '../network';
import { act, ACTIONS } from './actions';
import { EVENTS, leaveCheckpoint } from './events';
import { FAULTS } from './faults';
import { checkDevicesAgree, checkNoChainIsDead, checkSettled, readAll } from './invariants';
import { CRASH, openWorld } from './world';

const USUAL = { editText: 8, editDate: 8, postpone: 8, remove: 6, answer: 6, openForm: 3, saveForm: 4, addNote: 3, bringBack: 3, useFile: 3 };
const OFTEN = { undoPostponement: 3, markHeldWithNext: 2, setNewDate: 2, reopenHearing: 2, addHearing: 2, restore: 2 };

// Without a bias, numbers are as likely in the first history as in the last.
const number = (max) => fc.noBias(fc.nat(max));
const oneIn = (count) => number(count - 1).map((drawn) => drawn === count - 1);
const weighted = (names, weights) => fc.constantFrom(...names.flatMap((name) => Array(weights[name] ?? 1).fill(name)));
const anyDevice = number(11);

const action = fc.record({ action: weighted(Object.keys(ACTIONS), { ...USUAL, ...OFTEN }), device: anyDevice, choice: number(999) });
const event = fc.record({ event: weighted(Object.keys(EVENTS), { monthsPass: 2, rollBackServer: 2, leaveCheckpoint: 2 }), device: anyDevice });
const sync = fc.record({
  sync: weighted(Object.keys(FAULTS), { none: 5, lostReply: 2, crash: 2 }),
  device: anyDevice,
  at: number(80),
  rowsAPush: fc.constantFrom(200, 200, 200, 2, 1),
  meanwhile: fc.array(action, { minLength: 1, maxLength: 2 }),
});
const step = fc.oneof({ arbitrary: action, weight: 16 }, { arbitrary: sync, weight: 7 }, { arbitrary: event, weight: 1 });

export const histories = fc.noBias(
  fc.record({
    skews: fc.array(fc.constantFrom(0, 0, 90000, -3 * DAY_MS, 365 * DAY_MS, -365 * DAY_MS), { minLength: 3, maxLength: 3 }),
    pullRows: fc.constantFrom(5000, 8, 4),
    hasOldDevice: oneIn(4),
    hasFile: oneIn(25),
    endsWithCheckpoint: oneIn(4),
    answers: fc.array(number(999), { minLength: 4, maxLength: 4 }),
    steps: fc.array(step, { maxLength: 90, size: 'max' }),
  })
);

const deviceAt = ({ devices }, index) => devices[index % devices.length];

const EXPECTED_FAILURES = ['unreachable', 'unsettled'];

const syncBadly = async (world, device, { sync: fault, at, rowsAPush, meanwhile: [own, others] }) => {
  const meanwhile = async () => {
    await act(world, device, own);
    const other = others && deviceAt(world, others.device);
    if (!other || other === device) return;
    await act(world, other, others);
    world.log(other, 'sync');
    await other.sync();
  };
  const handler = FAULTS[fault]({ device, at, meanwhile });
  // The client reports whatever a handler throws as a broken connection, which must not hide a failed check.
  let hidden;
  const behindProxy = async (request, send) => {
    if (rowsOf(request).length > rowsAPush) return htmlReply(request, 413);
    return handler(request, send).catch((error) => Promise.reject(error.cut ? error : (hidden = error)));
  };
  world.log(device, fault === 'none' ? 'sync' : `sync with ${fault}`);
  await interfering(device.session, behindProxy, () => device.sync({ onProgress: handler.onProgress })).catch((error) => {
    if (!EXPECTED_FAILURES.includes(error.code) && error.message !== CRASH) throw error;
    world.log(device, 'that sync was cut');
  });
  device.restart();
  if (hidden) throw hidden;
};

/** Syncs the devices in turn until a whole round, less the last that sent anything, has brought the server nothing. */
const settle = async ({ devices }) => {
  for (let turn = 0, quiet = 0; quiet < devices.length; turn++) {
    if (turn > devices.length * 8) throw new Error('Invariant 2: the devices never stop sending');
    let hasSent = false;
    await devices[turn % devices.length].sync({ onProgress: ({ step: doing }) => (hasSent ||= doing === 'sending') });
    quiet = hasSent ? 1 : quiet + 1;
  }
};

const OPENING = ['addCase', 'addHearing', 'addDeadline', 'addNote', 'backUp'];

const play = async (world, { steps, endsWithCheckpoint, answers }) => {
  const [first, second] = world.devices;
  for (const name of OPENING) await act(world, first, { action: name, choice: 0 });
  // The third device starts with no data, and may write before its first sync.
  for (const device of [first, second]) await device.sync();
  await world.server.takeCopy();

  for (const next of steps) {
    const device = deviceAt(world, next.device);
    if (next.action) {
      if (!(await act(world, device, next))) continue;
    } else if (next.sync) {
      await syncBadly(world, device, next);
    } else {
      world.log(device, next.event);
      world.played(next.event);
      await EVENTS[next.event](world, device);
    }
    await checkNoChainIsDead(world, device);
  }

  world.log(first, 'all devices sync');
  await EVENTS.upgrade(world, second);
  // The first round can end with the discovery of a rollback, which the devices before it have missed.
  for (const device of world.devices) await device.sync();
  await settle(world);
  if (endsWithCheckpoint) await leaveCheckpoint(world, first);
  const fresh = await world.addFreshDevice();
  await fresh.sync();
  await settle(world);
  await checkSettled(world, fresh);

  let hasAnswered = false;
  for (const choice of answers) hasAnswered = (await act(world, first, { action: 'answer', choice })) || hasAnswered;
  if (!hasAnswered) return;
  const answered = await readAll(world, first);
  await settle(world);
  await checkDevicesAgree(world, answered, 'Invariant 8: an answer is not what every device then shows');
};

const differenceIn = ({ actual, expected }) =>
  JSON.stringify(Array.isArray(actual) ? xorWith(actual, expected, isEqual) : [actual, expected]).slice(0, 3000);

/** A failure tells what had happened. */
export const playHistory = async (history, played = () => {}) => {
  const world = await openWorld(history, played);
  try {
    await play(world, history);
  } catch (error) {
    throw new Error(world.tell(error.code === 'ERR_ASSERTION' ? `${error.message}\n${differenceIn(error)}` : error.stack));
  } finally {
    await world.close();
  }
};
