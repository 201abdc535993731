// What the earlier releases' own code wrote, wherever it enters today's.
import { randomBytes } from 'crypto';
import { join } from 'path';
import { v4 as uuid } from 'uuid';
import { PREFERENCES_ID } from '../src/rules/entities/preferences';
import { listBackups, restoreBackup } from '../src/services/backup/cloudBackups';
import { restoreCopy } from '../src/services/backup/restore';
import { listOutOfStep } from '../src/services/planner/deadlines/ties';
import { countReview } from '../src/services/planner/review';
import { countUnsent, readPosition } from '../src/services/sync/position';
import { readStagedPull } from '../src/services/sync/staging';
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
  return { a, b, open, caseId, hearingId, deadlineId, expectWhole, fresh: await openDevice(await signIn()) };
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

/** The checkpoint has several parts, as its notes do not compress, and several pages of rows follow it. */
const practiceWithCheckpoint = async () => {
  const practice = await practiceOn(release110);
  const { a, caseId, expectWhole } = practice;
  const addNote = (text) => a.add('note', { parentType: 'case', text }, { parentId: caseId });
  const deletedId = await addNote('Wrong case');
  for (let count = 0; count < 8; count++) await addNote(randomBytes(45000).toString('base64'));
  await release110.code().leaveCheckpointIfDue(a.store, a.session, { ...(await a.sync()), worthwhile: 1 });
  await a.remove(deletedId);
  for (let count = 0; count < 7; count++) await addNote(`Later ${count}`);
  await a.sync();

  const expectLevel = async (device) => {
    const { store } = await a.upgrade();
    await expectWhole(device);
    expect([await shownIn(device.store), (await readPosition(device.store)).lacking]).toEqual([await shownIn(store), undefined]);
    await store.close();
  };
  return { ...practice, expectLevel };
};

release110.test('a new device passes over a checkpoint of 1.1.0, whose end it could not verify, and pulls the rows', async () => {
  const { fresh, expectLevel } = await practiceWithCheckpoint();
  const { requests } = await recordSync(fresh);
  expect(requests.filter(({ url }) => url.startsWith('/sync/checkpoint/'))).toEqual([]);
  await expectLevel(fresh);
});

describe.each([
  ['between its parts', ({ checkpoint }) => checkpoint.staged < checkpoint.parts],
  ['in the rows that follow it', ({ checkpoint, since, isComplete }) => since > checkpoint.through && !isComplete],
  ['while it is saved', ({ done }) => done > 0],
])('a checkpoint’s download that 1.1.0 left %s', (_, isThere) => {
  release110.test('does not pass for whole after the update, and ends whole', async () => {
    const { open, expectLevel } = await practiceWithCheckpoint();
    const old = await open();
    const { transaction } = old.store;
    old.store.transaction = async (...inputs) => {
      const pull = await readStagedPull(old.store);
      if (pull && isThere(pull)) throw new Error('Killed');
      return transaction(...inputs);
    };
    await expect(old.sync()).rejects.toThrow('Killed');

    const upgraded = await old.upgrade();
    expect((await readPosition(upgraded.store)).lacking).toBeDefined();
    await upgraded.sync();
    await expectLevel(upgraded);
    await upgraded.store.close();
  });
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
