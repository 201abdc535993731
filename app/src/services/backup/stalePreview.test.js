import { openPair, syncAll } from '../../../test/cloud';
import { startTestServer } from '../../../test/server';
import { backUpNow, fetchBackup } from './cloudBackups';
import { previewRestore, previewUndo } from './preview';
import { restoreCopy, undoRestore } from './restore';

const TODAY = '2027-02-01';

let server, a, b, hearingId, copy, previewed;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

beforeEach(async () => {
  ({ a, b, hearingId } = await openPair(server.url));
  copy = await fetchBackup(a.store, a.session, (await backUpNow(a.store, a.session)).id);
  await a.edit(hearingId, { room: '4' });
  previewed = (await previewRestore(a.store, copy, TODAY)).fingerprint;
  await syncAll(a, b);
});

test('a case that synced after the preview goes only once a preview has shown it', async () => {
  const id = await b.add('case', { title: 'Re Alder' });
  await syncAll(b, a);
  await expect(restoreCopy(a.store, copy, { previewed })).rejects.toMatchObject({ isStale: true });
  expect([(await a.get(id)).title, (await a.get(hearingId)).room]).toEqual(['Re Alder', '4']);

  const { goes, fingerprint } = await previewRestore(a.store, copy, TODAY);
  expect(goes.cases).toEqual(['Re Alder']);
  expect(await restoreCopy(a.store, copy, { previewed: fingerprint })).toBe(2);
});

test('so does a further edit to a record that the preview listed', async () => {
  await b.edit(hearingId, { date: '2027-03-04' });
  await syncAll(b, a);
  await expect(restoreCopy(a.store, copy, { previewed })).rejects.toMatchObject({ isStale: true });
});

test('a sync that brings nothing leaves the preview good, and an undo is held to its preview too', async () => {
  expect(await restoreCopy(a.store, copy, { previewed })).toBe(1);
  const { fingerprint } = await previewUndo(a.store, TODAY);
  await a.edit(hearingId, { purpose: 'Trial' });
  await expect(undoRestore(a.store, { previewed: fingerprint })).rejects.toMatchObject({ isStale: true });
});
