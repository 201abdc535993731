// What the earlier releases' own code wrote, wherever it enters today's.
import { join } from 'path';
import { v4 as uuid } from 'uuid';
import { PREFERENCES_ID } from '../src/rules/entities/preferences';
import { listBackups, restoreBackup } from '../src/services/backup/cloudBackups';
import { restoreCopy } from '../src/services/backup/restore';
import { listOutOfStep } from '../src/services/planner/deadlines/ties';
import { countReview } from '../src/services/planner/review';
import { countUnsent } from '../src/services/sync/position';
import { createTestAccount, openDevice, syncAll } from './cloud';
import { recordSync } from './network';
import { openBackupFile, plainTie, shownIn } from './planner';
import { release110, RELEASES } from './releases';
import { startTestServer } from './server';

let server;
beforeAll(async () => {
  // A checkpoint is read only where one page does not hold everything.
  server = await startTestServer({ limits: { pullRows: 3 } });
});
afterAll(() => server.close());

/** Two devices of a release, with a tie in calendar days, a default currency and an unsettled conflict. */
const practiceOn = async (release) => {
  const { signIn } = await createTestAccount(server.url);
  const open = async (file = join(server.dataDir, `../${uuid()}.sqlite`)) => {
    const device = await release.openDevice(await signIn(), { file });
    return { ...device, upgrade: () => device.store.close().then(() => openDevice(device.session, { file })) };
  };
  const [a, b] = [await open(), await open()];
  const caseId = await a.add('case', { title: 'Smith v. Roe' });
  const hearingId = await a.add('hearing', { date: '2027-06-24' }, { parentId: caseId });
  const tied = { description: 'Bundle', date: '2027-06-20', tiedHearingId: hearingId, tiedDays: -4 };
  const deadlineId = await a.add('deadline', tied, { parentId: caseId });
  await a.store.write((draft) => release.code().setDefaultCurrency(draft, 'CHF'));
  await syncAll(a, b);
  await a.edit(caseId, { judge: 'Okafor J' });
  await b.edit(caseId, { judge: 'Lane J' });
  await syncAll(a, b);

  const expectWhole = async (device) => {
    expect(await device.get(deadlineId)).toMatchObject({ date: '2027-06-20', count: plainTie(hearingId, -4) });
    expect(await device.get(PREFERENCES_ID)).toMatchObject({ currency: 'CHF' });
    expect((await device.get(caseId)).conflicts.judge.map(({ value }) => value).sort()).toEqual(['Lane J', 'Okafor J']);
    expect([await countReview(device.store), await listOutOfStep(device.store)]).toEqual([1, []]);
  };
  return { a, b, caseId, hearingId, deadlineId, expectWhole, fresh: await openDevice(await signIn()) };
};

describe.each(RELEASES)('from $version', (release) => {
  release.test('two stores with unsent edits upgrade and agree, with nothing new to review', async () => {
    const { caseId, hearingId, deadlineId, expectWhole, fresh, ...old } = await practiceOn(release);
    await old.a.edit(deadlineId, { description: 'Lodge the bundle' });
    await old.b.edit(hearingId, { room: '4' });
    const [a, b] = [await old.a.upgrade(), await old.b.upgrade()];
    for (const device of [a, b]) await expectWhole(device);

    await syncAll(a, b, fresh);
    for (const device of [a, b, fresh]) {
      await expectWhole(device);
      expect([await device.get(deadlineId), await device.get(hearingId)]).toMatchObject([{ description: 'Lodge the bundle' }, { room: '4' }]);
      expect([await shownIn(device.store), await countUnsent(device.store)]).toEqual([await shownIn(a.store), 0]);
    }

    // Four days before Thursday is a Sunday, which German rules would not give.
    await a.edit(caseId, { countingMethod: 'germany' });
    await a.edit(hearingId, { date: '2027-07-01' });
    expect(await listOutOfStep(a.store)).toMatchObject([{ proposedDate: '2027-06-27' }]);
    for (const { store } of [a, b]) await store.close();
  });

  release.test('its rows on the server open on a new device', async () => {
    const { fresh, expectWhole } = await practiceOn(release);
    await fresh.sync();
    await expectWhole(fresh);
  });

  release.test('its cloud backup restores', async () => {
    const { a, fresh, expectWhole } = await practiceOn(release);
    await release.code().backUpNow(a.store, a.session);
    const [{ id }] = await listBackups(fresh.session);
    await restoreBackup(fresh.store, fresh.session, id);
    await expectWhole(fresh);
  });

  release.test('its backup file restores, and changes nothing in the store that it was made from', async () => {
    const { a, fresh, expectWhole } = await practiceOn(release);
    const bytes = await release.code().saveBackupFile(a.store);
    const upgraded = await a.upgrade();
    const before = (await shownIn(upgraded.store)).filter(({ mergedInto }) => !mergedInto);
    for (const device of [fresh, upgraded]) {
      await restoreCopy(device.store, await openBackupFile(device.store, bytes));
      await expectWhole(device);
    }
    expect(await shownIn(upgraded.store)).toEqual(expect.arrayContaining(before));
    await upgraded.store.close();
  });
});

release110.test('a checkpoint of 1.1.0 opens on a new device', async () => {
  const { a, fresh, expectWhole } = await practiceOn(release110);
  await release110.code().leaveCheckpointIfDue(a.store, a.session, { ...(await a.sync()), worthwhile: 1 });
  const { requests } = await recordSync(fresh);
  expect(requests.filter(({ url }) => url.startsWith('/sync/checkpoint/'))).not.toEqual([]);
  await expectWhole(fresh);
});

release110.test('a deadline that is now counted earlier is out of step at the first launch, on its old date', async () => {
  const file = join(server.dataDir, `../${uuid()}.sqlite`);
  const old = await release110.openDevice(await (await createTestAccount(server.url)).signIn(), { file });
  const parentId = await old.add('case', { title: 'Smith v. Roe', countingMethod: 'california' });
  const count = { from: 'date', start: '2027-03-01', amount: 30, unit: 'days', direction: 'forward' };
  const working = { method: 'california', start: count.start, date: '2027-04-01', steps: [] };
  await old.add('deadline', { description: 'Respond', date: working.date, count, working }, { parentId });
  await old.store.close();
  const { store } = await openDevice(old.session, { file });
  expect(await listOutOfStep(store)).toMatchObject([{ deadline: { date: '2027-04-01' }, proposedDate: '2027-03-31' }]);
});
