import { unzipSync } from 'fflate';
import { attach, bytesOf, pdfBytes } from '../../../test/attachments';
import { fillPlanner, openBackupFile, remove, saveBackupFile } from '../../../test/planner';
import { openTestStore } from '../../../test/sqlite';
import { CHUNK_BYTES } from '../../rules/attachments/chunks';
import { DAY_MS } from '../../rules/calendar/milliseconds';
import { explain } from '../../rules/refusal';
import { readRestores } from '../backup/copies';
import { restoreCopy, tidyCopies } from '../backup/restore';
import { searchCases } from '../planner/search';
import { listDeleted } from '../planner/trash';
import { forgetSlots, loadSlots } from '../store/slots';
import { purgeTombstones } from '../sync/purge';
import { exportEverything } from '../transfer/exportEverything';
import { attachFile, renameAttachment } from './attach';
import { dropUnnamedFiles } from './holdings';
import { getAttachment, listAttachments, listLacking } from './lists';

const ORDER = pdfBytes();

let store, ids, time;
beforeEach(async () => {
  time = Date.UTC(2031, 2, 3);
  store = await openTestStore({ now: () => time });
  ids = await fillPlanner(store);
});

const holds = async (id, bytes, holder = store) => expect((await bytesOf({ store: holder }, id)).equals(bytes)).toBe(true);
const chunksOf = async (id) => store.vault.files.get((await getAttachment(store, id)).file.id);
const namesOn = async (parentId) => (await listAttachments(store, { parentId, limit: 9 })).items.map(({ name }) => name);

const passDays = async (days) => {
  for (let day = 0; day < days; day++) {
    await purgeTombstones(store);
    await tidyCopies(store);
    await dropUnnamedFiles(store);
    time += DAY_MS;
  }
};

test.each([1, CHUNK_BYTES, CHUNK_BYTES + 1])('%i bytes are kept sealed, and come back the same', async (size) => {
  const bytes = Buffer.alloc(size, 'Privileged. ');
  const id = await attach(store, ids.caseId, bytes);
  expect(Buffer.concat(await chunksOf(id)).includes('Privileged')).toBe(false);
  await holds(id, bytes);
});

test('a file over 50 MB, or an empty one, is refused by name before it is read', async () => {
  const read = jest.fn();
  await expect(attachFile(store, ids.caseId, { name: 'Bundle.pdf', size: 50e6 + 1, read })).rejects.toThrow('“Bundle.pdf” is too large: 51 MB');
  await expect(attachFile(store, ids.caseId, { name: 'Bundle.pdf', size: 0, read })).rejects.toThrow('“Bundle.pdf” is empty');
  expect(read).not.toHaveBeenCalled();
});

test('a case lists its items’ documents, a hearing its chain’s, and search finds a new name', async () => {
  const id = await attach(store, ids.postponed, ORDER, 'scan0001.pdf');
  await attach(store, ids.deadline, ORDER, 'Index.pdf');
  await attach(store, ids.caseId, ORDER, 'Retainer.pdf');
  await store.write(async (draft) => renameAttachment(draft, await getAttachment(draft, id), 'Adjournment'));
  expect(await namesOn(ids.caseId)).toEqual(['Retainer.pdf', 'Index.pdf', 'Adjournment.pdf']);
  expect(await namesOn(ids.hearing)).toEqual(['Adjournment.pdf']);
  expect((await searchCases(store, { typed: 'adjournm', limit: 9 })).results).toMatchObject([{ legalCase: { id: ids.caseId }, found: [{ id }] }]);
});

test('a full disk says so and leaves nothing behind; what a kill leaves goes a day later', async () => {
  const kept = await attach(store, ids.caseId);
  const { write } = store.vault;
  store.vault.write = (id, index, bytes) => (index ? Promise.reject(new Error('ENOSPC (No space left on device)')) : write(id, index, bytes));
  expect(await attach(store, ids.caseId).catch(explain)).toBe('This device’s storage is full. Free some space, then try again.');
  expect(store.vault.files.size).toBe(1);

  await new Promise((killed) => {
    store.vault.write = (id, index, bytes) => (index ? new Promise(() => killed()) : write(id, index, bytes));
    attach(store, ids.caseId);
  });
  await passDays(1);
  expect(store.vault.files.size).toBe(2);
  await passDays(1);
  expect(store.vault.files.size).toBe(1);
  expect(await namesOn(ids.caseId)).toEqual(['Order.pdf']);
  await holds(kept, ORDER);
});

test.each([
  ['changed', (chunks) => chunks[1][500]++],
  ['moved', (chunks) => chunks.splice(0, 2, chunks[1], chunks[0])],
  ['missing', (chunks) => chunks.pop()],
])('a %s chunk is reported, and harms no other document', async (_, harm) => {
  const [id, other] = [await attach(store, ids.caseId), await attach(store, ids.caseId)];
  harm(await chunksOf(id));
  await expect(bytesOf({ store }, id)).rejects.toThrow('“Order.pdf” is damaged on this device.');
  expect((await getAttachment(store, id)).place).toEqual({ isDamaged: true, isHere: false, isInCloud: false });
  await holds(other, ORDER);
});

test('a document goes and comes back with its item, and its bytes go when that is purged', async () => {
  const id = await attach(store, ids.deadline);
  await remove(store, ids.deadline);
  expect((await listDeleted(store, 9)).map(({ record }) => record.id)).toEqual([ids.deadline]);
  expect(await namesOn(ids.caseId)).toEqual([]);
  await passDays(89);
  await store.write((draft) => draft.undelete(ids.deadline));
  await holds(id, ORDER);
  await remove(store, ids.deadline);
  await passDays(93);
  expect(store.vault.files.size).toBe(0);
});

test('a safety copy keeps its documents for as long as it is kept itself', async () => {
  const file = await saveBackupFile(store);
  const id = await attach(store, ids.caseId);
  const restoreAndPurge = async () => {
    await restoreCopy(store, await openBackupFile(store, file));
    await store.transaction(async (tx) => forgetSlots(tx, await loadSlots(tx, [id])));
  };
  await restoreAndPurge();
  await passDays(29);
  await restoreCopy(store, (await readRestores(store)).last.copy);
  await holds(id, ORDER);
  await restoreAndPurge();
  await passDays(33);
  expect(store.vault.files.size).toBe(0);
});

test('a backup file carries the sound documents, and a changed one in it replaces no good copy', async () => {
  const [id, damaged] = [await attach(store, ids.hearing), await attach(store, ids.caseId, ORDER, 'Lost.pdf')];
  (await chunksOf(damaged)).pop();
  const file = await saveBackupFile(store);
  expect(await listLacking(store)).toEqual(['Lost.pdf']);
  const other = await openTestStore();
  await expect(openBackupFile(other, file.subarray(0, 200000))).rejects.toThrow('cut short');
  await restoreCopy(other, await openBackupFile(other, file));
  await holds(id, ORDER, other);
  expect(await listLacking(other)).toEqual(['Lost.pdf']);

  file[200000]++;
  await restoreCopy(other, await openBackupFile(other, file));
  await holds(id, ORDER, other);
});

test('the export has each document under a path of its own, no key, and a list of those that it lacks', async () => {
  const second = pdfBytes(10, 'second');
  const id = await attach(store, ids.hearing);
  time++;
  await attach(store, ids.caseId, second, 'ORDER.pdf');
  (await chunksOf(await attach(store, ids.caseId, ORDER, '../Lost.pdf'))).pop();
  const pieces = [];
  expect(await exportEverything(store, (piece) => pieces.push(piece))).toEqual(['../Lost.pdf']);
  const zip = unzipSync(Buffer.concat(pieces));
  const read = (path) => Buffer.from(zip[path]);
  expect(Object.keys(zip).filter((path) => path.startsWith('documents/'))).toHaveLength(3);
  expect(read('documents/Smith v. Roe/Order.pdf').equals(ORDER)).toBe(true);
  expect(read('documents/Smith v. Roe/ORDER (2).pdf').equals(second)).toBe(true);
  expect(String(read('documents/NOT INCLUDED.txt'))).toBe('documents/Smith v. Roe/-Lost.pdf');
  expect(String(read('csv/documents.csv'))).toContain(',Order.pdf,documents/Smith v. Roe/Order.pdf,');
  expect(String(read('csv/documents.csv'))).not.toContain((await getAttachment(store, id)).file.key);
});
