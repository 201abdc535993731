import { createTestAccount, openDevice, syncAll } from '../../../test/cloud';
import { startTestServer } from '../../../test/server';
import { listDay } from './agenda';
import { listChain } from './hearingChains';
import { markHeld, postponeHearing, undoPostponement } from './hearings';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const twoDevices = async () => {
  const account = await createTestAccount(server.url);
  const devices = [await openDevice(await account.signIn('Phone')), await openDevice(await account.signIn('Tablet'))];
  const caseId = await devices[0].add('case', { title: 'Smith v. Roe' });
  const id = await devices[0].add('hearing', { date: '2027-03-03', time: '09:30' }, { parentId: caseId });
  await syncAll(...devices);
  const on = async (device, change, values) => {
    const shown = await device.get(id);
    return device.store.write((draft) => change(draft, shown, values));
  };
  const settledChain = async () => {
    await syncAll(...devices);
    const [one, other] = await Promise.all(devices.map(({ store }) => listChain(store, id)));
    expect(other).toEqual(one);
    return one;
  };
  return { devices, id, on, settledChain };
};

test('two devices that postpone one hearing to one date make one successor, with nothing to review', async () => {
  const { devices, on, settledChain } = await twoDevices();
  for (const device of devices) await on(device, postponeHearing, { date: '2027-04-10', reason: 'Judge ill' });
  expect((await settledChain()).map(({ date, state, conflicts }) => [date, state, conflicts])).toEqual([
    ['2027-03-03', 'postponed', undefined],
    ['2027-04-10', 'scheduled', undefined],
  ]);
});

test('two devices that postpone it to different dates make one successor, flagged on both days', async () => {
  const { devices, on, settledChain } = await twoDevices();
  await on(devices[0], postponeHearing, { date: '2027-04-10' });
  await on(devices[1], postponeHearing, { date: '2027-04-17' });
  const [, successor, ...more] = await settledChain();
  expect(more).toEqual([]);
  expect(successor.conflicts.startsAt).toHaveLength(2);
  for (const day of ['2027-04-10', '2027-04-17']) expect(await listDay(devices[0].store, day)).toMatchObject([{ item: { id: successor.id } }]);
});

test.each([
  ['postponed', postponeHearing, { date: '2027-04-10' }],
  ['held', markHeld, { outcome: 'Heard' }],
])('a date edited on one device while the hearing is %s on another is a conflict', async (_, change, values) => {
  const { devices, id, on, settledChain } = await twoDevices();
  await devices[0].edit(id, { date: '2027-03-05' });
  await on(devices[1], change, values);
  expect((await settledChain())[0].conflicts.startsAt).toHaveLength(2);
});

test('a postponement undone on one device stays in sight when the other has worked on the new date', async () => {
  const { devices, id, on, settledChain } = await twoDevices();
  const nextId = await on(devices[0], postponeHearing, { date: '2027-04-10' });
  await settledChain();
  await devices[0].store.write((draft) => undoPostponement(draft, id));
  await devices[1].edit(nextId, { room: '4B' });
  expect(await settledChain()).toMatchObject([{ state: 'postponed' }, { state: 'scheduled', room: '4B', contested: expect.anything() }]);
});
