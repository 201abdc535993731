// A history is three devices, a real server, and a random run of user actions, syncs, faults and events.
import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import xorWith from 'lodash/xorWith';
import { DAY_MS } from '../../src/rules/calendar/milliseconds';
import { act, ACTIONS } from './actions';
import attachments from './actions/attachments';
import fees from './actions/fees';
import hearings from './actions/hearings';
import items from './actions/items';
import meetings from './actions/meetings';
import slips from './actions/slips';
import wholePlanner from './actions/wholePlanner';
import { EVENTS, leaveCheckpoint } from './events';
import { FAULTS } from './faults';
import { filesOf } from './files';
import { checkDevice, checkDevicesAgree, checkSettled, readAll } from './invariants';
import { interfering } from './link';
import { textsIn } from './screen';
import { CRASH, openWorld } from './world';

const weighing = (actions, weight) => mapValues(actions, () => weight);

const ALWAYS = {
  editText: 6,
  editField: 8,
  emptyField: 4,
  togglePrivate: 3,
  editDate: 8,
  remove: 5,
  answer: 8,
  openForm: 2,
  saveForm: 4,
  addNote: 3,
  bringBack: 3,
};

// Devices meet only where they work on the same few things, so each history has a theme: how it opens, and what is done most.
const THEMES = {
  hearings: {
    opening: ['addHearing', 'addNote'],
    weights: { ...weighing(hearings, 4), ...ALWAYS, postpone: 12, addTiedDeadline: 2, settleTie: 3, restore: 2 },
  },
  items: {
    opening: ['addHearing', 'addTiedDeadline', 'addMeeting', 'addTodo', 'addPersonalEntry', 'addDeadlineSet'],
    weights: { ...weighing(items, 3), ...weighing(meetings, 2), ...ALWAYS, moveSeries: 3, editSeries: 3, changeRepeat: 6, postpone: 3, restore: 2 },
  },
  slips: {
    opening: ['addHearing', 'addTiedDeadline', 'addContact', 'addCase', 'addMeeting', 'addNote', 'addContact', 'addPersonalEntry', 'addCase'],
    weights: {
      ...weighing(slips, 12),
      ...ALWAYS,
      postpone: 4,
      undoPostponement: 1,
      markHeldWithNext: 1,
      tick: 1,
      linkContact: 2,
      toggleArchive: 1,
      restore: 2,
    },
  },
  kinds: {
    opening: ['addHearing', 'addCase'],
    weights: {
      ...weighing(hearings, 1),
      ...ALWAYS,
      addNote: 1,
      changeKind: 24,
      answer: 16,
      moveToCase: 4,
      merge: 1,
      postpone: 5,
      makeCase: 2,
      tick: 3,
      cancelOrReopen: 3,
      holdMeeting: 2,
      changeRepeat: 2,
      addTiedDeadline: 1,
      backUp: 2,
      restore: 3,
      undoRestore: 2,
    },
    share: 1,
  },
  counts: {
    opening: ['addHearing', 'addTiedDeadline', 'addCase', 'chooseCourtRules'],
    weights: {
      ...weighing(slips, 8),
      ...weighing(hearings, 1),
      addTiedDeadline: 8,
      chooseCourtRules: 6,
      settleTie: 5,
      editDate: 8,
      postpone: 3,
      toggleArchive: 3,
      remove: 3,
      bringBack: 2,
      answer: 6,
      restore: 2,
    },
    share: 1,
  },
  everything: {
    opening: ['addHearing', 'addDeadline', 'addLedgerEntry', 'addContact'],
    weights: { ...weighing(ACTIONS, 1), ...weighing(wholePlanner, 4), ...ALWAYS, postpone: 6, linkContact: 3, editAmount: 2, toggleArchive: 3 },
  },
  documents: {
    opening: ['addHearing', 'addCase', 'addDeadline', 'attach', 'attach', 'transferFiles'],
    weights: {
      ...weighing(attachments, 6),
      ...weighing(slips, 3),
      ...weighing(wholePlanner, 3),
      transferFiles: 12,
      remove: 14,
      bringBack: 4,
      answer: 4,
      postpone: 2,
      undoPostponement: 2,
    },
  },
  marks: {
    opening: ['addHearing', 'addNote', 'addDeadline', 'addPersonalEntry'],
    weights: { togglePrivate: 30, tick: 15, editText: 4, answer: 3, postpone: 2, undoPostponement: 2, changeKind: 2, restore: 1 },
    share: 1,
  },
  fees: {
    opening: ['addLedgerEntry', 'addCase', 'payInPart'],
    weights: {
      ...weighing(fees, 8),
      payInPart: 14,
      addLedgerEntry: 2,
      editAmount: 8,
      editField: 4,
      moveToCase: 3,
      merge: 2,
      remove: 3,
      bringBack: 3,
      answer: 8,
      restore: 3,
      undoRestore: 1,
    },
    share: 1,
  },
};

// Without a bias, numbers are as likely in the first history as in the last.
const number = (max) => fc.noBias(fc.nat(max));
const oneIn = (count) => number(count - 1).map((drawn) => drawn === count - 1);
const weighted = (weights) => fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));
const anyDevice = number(11);

const event = fc.record({
  event: weighted({ ...weighing(EVENTS, 1), monthsPass: 2, rollBackServer: 2, leaveCheckpoint: 2, relaunch: 3 }),
  device: anyDevice,
});

const historyOf = ({ opening, weights }) => {
  // The first of the `names` that can be done is.
  const action = fc.record({ names: fc.array(weighted(weights), { minLength: 3, maxLength: 3 }), device: anyDevice, choice: number(999) });
  const sync = fc.record({
    sync: weighted({ ...weighing(FAULTS, 1), none: 6, lostReply: 2, crash: 2 }),
    device: anyDevice,
    at: number(80),
    rowsAPush: fc.constantFrom(200, 200, 200, 2, 1, 1),
    meanwhile: fc.array(action, { minLength: 1, maxLength: 2 }),
  });
  const step = fc.oneof({ arbitrary: action, weight: 60 }, { arbitrary: sync, weight: 35 }, { arbitrary: event, weight: 6 });
  return fc.record({
    opening: fc.constant(['addCase', ...opening, 'backUp']),
    skews: fc.array(fc.constantFrom(0, 0, 90000, -3 * DAY_MS, 365 * DAY_MS, -365 * DAY_MS), { minLength: 3, maxLength: 3 }),
    pullRows: fc.constantFrom(5000, 5000, 12, 4),
    idSeed: fc.noShrink(number(1e9)),
    endsWithCheckpoint: oneIn(4),
    choices: fc.array(number(999), { minLength: 4, maxLength: 4 }),
    steps: fc.array(step, { maxLength: 64, size: 'max' }),
  });
};

const ofEachTheme = mapValues(THEMES, (theme) => ({ arbitrary: fc.noBias(historyOf(theme)), weight: theme.share ?? 3 }));

/** By theme, and `all` of them mixed. */
export const HISTORIES = { ...mapValues(ofEachTheme, 'arbitrary'), all: fc.noBias(fc.oneof(...Object.values(ofEachTheme))) };

const deviceAt = ({ devices }, index) => devices[index % devices.length];

const EXPECTED_FAILURES = ['unreachable', 'unsettled'];

/** For when the server may hold half of what one action on `device` wrote. */
const witnessHalf = async (world, device) => {
  const witness = deviceAt(world, world.devices.indexOf(device) + 1);
  world.log(witness, 'sync');
  await witness.sync();
  await checkDevice(world, witness);
};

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
  let wasCut = false;
  const behindProxy = async (request, send) => {
    if (request.data?.rows?.length > rowsAPush) return { status: 413, data: 'Too large' };
    const isWatched = fault === 'none' && rowsAPush === 1 && request.data?.rows?.[0]?.entity === 'hearing';
    if (isWatched) await witnessHalf(world, device).catch((error) => (hidden = error));
    return handler(request, send).catch((error) => Promise.reject(error.cut ? error : (hidden = error)));
  };
  world.log(device, fault === 'none' ? 'sync' : `sync with ${fault}`);
  await interfering(device.session, behindProxy, () => device.sync({ onProgress: handler.onProgress })).catch((error) => {
    if (!EXPECTED_FAILURES.includes(error.code) && error.message !== CRASH) throw error;
    world.log(device, 'that sync was cut');
    wasCut = true;
  });
  device.restart();
  if (hidden) throw hidden;
  if (wasCut && rowsAPush <= 2) await witnessHalf(world, device);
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

const play = async (world, { opening, steps, endsWithCheckpoint, choices }) => {
  const [first, second] = world.devices;
  for (const name of opening) await act(world, first, { names: [name], choice: choices[0] });
  // The third device starts with no data, and may write before its first sync.
  for (const device of [first, second]) await device.sync();
  if (world.mayRollBack) await world.server.takeCopy();

  for (const next of steps) {
    const device = deviceAt(world, next.device);
    if (next.names) {
      if (!(await act(world, device, next))) continue;
    } else if (next.sync) {
      await syncBadly(world, device, next);
    } else {
      world.log(device, next.event);
      world.played(next.event);
      await EVENTS[next.event](world, device);
    }
    await checkDevice(world, device);
    await filesOf(world).checkStep(next);
  }

  world.log(first, 'all devices sync');
  // The first round can end with the discovery of a rollback, which the devices before it have missed.
  if (world.mayRollBack) for (const device of world.devices) await device.sync();
  await settle(world);
  if (endsWithCheckpoint) await leaveCheckpoint(world, first);
  const fresh = await world.addFreshDevice();
  await fresh.sync();
  await checkSettled(world, fresh);

  // A note that cannot be sent rightly contests the deletion of its case again.
  if (world.oversized.size) return;
  let hasAnswered = false;
  for (const choice of choices) hasAnswered = (await act(world, first, { names: ['answer'], choice })) || hasAnswered;
  if (!hasAnswered) return;
  // An answer may put an item back in a case that this device has purged, which only a sync can bring.
  if (await first.store.get('SELECT 1 FROM live WHERE parentId NOT IN (SELECT id FROM records)')) await settle(world);
  const answered = await readAll(world, first);
  await settle(world);
  await checkDevicesAgree(world, answered, 'Invariant 8: an answer is not what every device then shows');
};

const byValue = (list) => list.flatMap((each) => (each?.id ? Object.entries(each).map((entry) => [each.id, ...entry]) : [each]));

const differenceIn = ({ actual, expected }) =>
  JSON.stringify(Array.isArray(actual) ? xorWith(byValue(actual), byValue(expected), isEqual) : [actual, expected]).slice(0, 3000);

const documentsNamedIn = async ({ devices: [device] }, complaint) => {
  device.restart();
  const rows = await device.store.all('SELECT id, document FROM records');
  const isNamed = ({ id, document }) => complaint.includes(id) || textsIn(complaint).some((text) => textsIn(document).includes(text));
  return rows.filter(isNamed).map(({ id, document }) => `${id} on ${device.name}: ${document}`);
};

/** A failure tells what had happened. */
export const playHistory = async (history, played = () => {}) => {
  const world = await openWorld(history, played);
  try {
    await play(world, history);
    await filesOf(world).checkEnd();
  } catch (error) {
    const complaint = error.code === 'ERR_ASSERTION' ? `${error.message.split('\n')[0]}\n${differenceIn(error)}` : error.stack;
    throw new Error(world.tell([complaint, ...(await documentsNamedIn(world, complaint))].join('\n')));
  } finally {
    await world.close();
  }
};
