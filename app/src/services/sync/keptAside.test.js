import { openPair, syncAll } from '../../../test/cloud';
import { startTestServer } from '../../../test/server';
import { documentFromText, documentToText } from '../../rules/documents/documentText';
import { describeEntity } from '../../rules/entities';
import { listReview } from '../planner/review';
import { writeMeta } from '../store/meta';
import { recordSync } from '../../../test/network';
import { replaceDamaged } from './keptAside';
import { countUnsent, countWaiting, rewindBefore } from './position';
import { openWire } from './wire';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const rowOf = (device, id) => device.store.get('SELECT 1 AS seq, entity, id, deletedAt, version, document FROM records WHERE id = ?', [id]);

/** Stores `change(document)` in a record's place, as another program with the account's key could. */
const overwrite = async (device, id, change, sealedFor = {}) => {
  const wire = await openWire(device.session, { now: Date.now });
  const row = await rowOf(device, id);
  const { payload } = wire.seal({ ...row, ...sealedFor, document: change(documentFromText(row.document)) });
  return (await wire.push({}, [{ ...wire.seal(row), payload }])).head;
};

const withValues = (values) => (document) => {
  const edit = { by: 'other', seq: 1, at: Date.now() + 1000, values };
  return documentToText({ ...document, seen: { ...document.seen, other: 1 }, edits: [...document.edits, edit] });
};

test.each([
  { fault: 'was sealed for another record', change: documentToText, sealedFor: { id: 'another' } },
  { fault: 'was sealed for another entity', change: documentToText, sealedFor: { entity: 'meeting' } },
  { fault: 'is not JSON', change: () => 'half\na document' },
  { fault: 'is not a document', change: () => '[1]' },
  { fault: 'has an edit without values', change: (document) => documentToText({ ...document, edits: [{ ...document.edits[0], values: null }] }) },
  { fault: 'gives a hearing no date', change: withValues({ startsAt: [null, null] }) },
  { fault: 'gives a hearing a purpose that is not text', change: withValues({ purpose: { nested: true } }) },
])('a row that $fault is kept aside and shown, and the others arrive', async ({ change, sealedFor }) => {
  const { a, b, caseId, hearingId } = await openPair(server.url);
  await a.edit(caseId, { court: 'High Court' });
  await a.sync();
  await overwrite(a, hearingId, change, sealedFor);
  await b.sync();
  expect([(await b.get(caseId)).court, (await b.get(hearingId)).date]).toEqual(['High Court', '2027-03-03']);
  expect((await listReview(b.store, 10)).matters).toMatchObject([{ kind: 'unreadable', id: hearingId, reason: 'damaged' }]);
});

test('a fault in the code is reported as one, and the row arrives once it is mended', async () => {
  const { a, b, hearingId } = await openPair(server.url);
  await a.edit(hearingId, { room: '4' });
  await a.sync();
  const fault = jest.spyOn(describeEntity('hearing'), 'sortKey').mockImplementation((hearing) => hearing.nothing.here);
  await expect(b.sync()).rejects.toThrow(TypeError);
  fault.mockRestore();
  await b.sync();
  expect([(await b.get(hearingId)).room, (await listReview(b.store, 10)).matters]).toEqual(['4', []]);
});

test('edits to a damaged row are parked until the user sends this device’s copy in its place', async () => {
  const { a, b, hearingId } = await openPair(server.url);
  await overwrite(a, hearingId, () => '');
  await b.edit(hearingId, { room: '4' });
  await syncAll(a, b);
  expect([await countWaiting(b.store), await countUnsent(b.store)]).toEqual([0, 1]);

  await replaceDamaged(b.store, hearingId);
  await syncAll(b, a);
  expect((await a.get(hearingId)).room).toBe('4');
  for (const { store } of [a, b]) expect((await listReview(store, 10)).matters).toEqual([]);
});

test('a pull from 0 does not take a record for purged when its row cannot be read', async () => {
  const { a, b, hearingId } = await openPair(server.url);
  await overwrite(a, hearingId, () => '');
  await b.store.transaction((tx) => rewindBefore(tx, 1));
  await b.sync();
  expect(await b.get(hearingId)).not.toBeNull();
});

test('a row in a newer format is never overwritten, and is fetched again after an update', async () => {
  const { a, b, hearingId } = await openPair(server.url);
  const version = await overwrite(a, hearingId, () => '[3]');
  await b.edit(hearingId, { room: '4' });
  await b.sync();
  await replaceDamaged(b.store, hearingId);
  await b.sync();
  expect((await listReview(b.store, 10)).matters).toMatchObject([{ kind: 'unreadable', reason: 'newer' }]);

  await b.store.transaction((tx) => writeMeta(tx, 'syncFormat', 0));
  expect((await recordSync(b)).requests.map(({ params }) => params.since)).toEqual([version - 1]);
});

test('fields and entities that this version does not know pass through it untouched', async () => {
  const { a, b, hearingId } = await openPair(server.url);
  await overwrite(a, hearingId, withValues({ videoLink: { url: 'court.example' } }));
  const wire = await openWire(a.session, { now: Date.now });
  const invoice = { ...(await rowOf(a, hearingId)), id: 'invoice-1', entity: 'invoice' };
  await wire.push({}, [wire.seal(invoice)]);
  await b.sync();
  await b.edit(hearingId, { room: '4' });
  await syncAll(b, a);
  expect((await rowOf(a, hearingId)).document).toContain('"videoLink":{"url":"court.example"}');
  expect((await rowOf(b, 'invoice-1')).document).toBe(invoice.document);
  expect((await listReview(b.store, 10)).matters).toEqual([]);
});
