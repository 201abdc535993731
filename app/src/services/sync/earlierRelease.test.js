import { join } from 'path';
import { createTestAccount, openDevice, syncAll } from '../../../test/cloud';
import { shownIn } from '../../../test/planner';
import { release110 } from '../../../test/releases';
import { startTestServer } from '../../../test/server';
import { backUpNow, listBackups } from '../backup/cloudBackups';
import { countReview } from '../planner/review';
import { countUnsent } from './position';

const TOLD_TO_UPDATE = { name: 'CloudError', status: 409, message: expect.stringMatching(/^Update the app on this device/) };

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

release110.test('a device on 1.1.0 is told to update, replaces no backup, and sends what it did meanwhile once it is updated', async () => {
  const [account, file] = [await createTestAccount(server.url), join(server.dataDir, '../tablet.sqlite')];
  const old = await release110.openDevice(await account.signIn('Tablet'), { file });
  const parentId = await old.add('case', { title: 'Smith v. Roe' });
  const hearingId = await old.add('hearing', { date: '2027-03-03', time: '09:30' }, { parentId });
  const deadlineId = await old.add('deadline', { date: '2027-02-20', description: 'File the bundle' }, { parentId });
  await old.sync();
  await release110.code().backUpNow(old.store, old.session);

  const phone = await openDevice(await account.signIn('Phone'));
  await phone.sync();
  await phone.edit(parentId, { court: 'High Court' });
  await phone.sync();
  const backups = await listBackups(phone.session);

  await expect(old.sync()).rejects.toMatchObject(TOLD_TO_UPDATE);
  await old.edit(hearingId, { room: '4' });
  await old.remove(deadlineId);
  await expect(old.sync()).rejects.toMatchObject(TOLD_TO_UPDATE);
  await expect(release110.code().backUpNow(old.store, old.session)).rejects.toMatchObject(TOLD_TO_UPDATE);
  expect([await release110.code().countWaiting(old.store), await release110.code().countReview(old.store)]).toEqual([2, 0]);
  expect(await listBackups(phone.session)).toEqual(backups);

  await old.store.close();
  const updated = await openDevice(old.session, { file });
  await syncAll(updated, phone);
  expect([(await phone.get(hearingId)).room, await phone.get(deadlineId), (await updated.get(parentId)).court]).toEqual(['4', null, 'High Court']);
  expect(await shownIn(updated.store)).toEqual(await shownIn(phone.store));
  expect([await countUnsent(updated.store), await countReview(updated.store)]).toEqual([0, 0]);
  await backUpNow(updated.store, updated.session);
  expect(await listBackups(phone.session)).toHaveLength(2);
  await updated.store.close();
});
