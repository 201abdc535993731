import omit from 'lodash/omit';
import { attach } from '../../../test/attachments';
import { openPair, syncAll, deviceOn } from '../../../test/cloud';
import { openBackupFile, saveBackupFile } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { openTestStore } from '../../../test/sqlite';
import { momentKey } from '../../rules/calendar/dates';
import { lastTickIn } from '../../rules/history/lines';
import { describeLine } from '../../rules/history/words';
import { describeMatch } from '../../rules/words/matches';
import { restoreCopy, undoRestore } from '../backup/restore';
import { forgetSlots, loadSlots, saveSlots } from '../store/slots';
import { saveMeeting } from './diary/meetings';
import { listSeries, setRepeat } from './diary/series';
import { markHeld, postponeHearing, undoConclusion, undoPostponement } from './hearings/hearings';
import { readHistory } from './history';
import { listNotePreviews } from './notes';
import { listChildren } from './records';
import { keepValue } from './reviewAnswers';
import { searchCases } from './search';
import { changeKind } from './slips/changeKind';
import { mergePair, readPair } from './slips/merge';
import { undoSteps } from './slips/undo';

const formats = { date: String, moment: momentKey };
let server, a, b, caseId, hearingId, id;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  ({ a, b, caseId, hearingId } = await openPair(server.url));
  id = await a.add('deadline', { date: '2027-04-01', description: 'Appeal' }, { parentId: caseId });
});

/** Each line as "Moved; Date: ~old~ new". */
const told = async ({ store }, itemId = id) => {
  const { lines, related } = await readHistory(store, itemId);
  return lines.map((line) => {
    const { headline, changes } = describeLine(line, { formats, related });
    const written = changes.map(({ label, struck, value = [] }) => [`${label}:`, ...struck.map((old) => `~${old}~`)].concat(value).join(' '));
    return [headline, ...written].join('; ');
  });
};

const act = (device, itemId, step) => device.get(itemId).then((shown) => device.store.write((draft) => step(draft, shown)));

const forgetLines = ({ store }) =>
  store.transaction(async (tx) => {
    const [slot] = await loadSlots(tx, [id]);
    await saveSlots(tx, [{ ...slot, document: omit(slot.document, 'history') }]);
  });

const ENTERED = 'Entered; Date: 2027-04-01';

test('each change of date, criticality, count, state, case and kind is a line with the old value', async () => {
  await a.edit(id, { date: '2027-04-08', time: '16:00' });
  await a.edit(id, { description: 'Notice of appeal' });
  await a.edit(id, { critical: true });
  await a.edit(id, { count: { from: 'date', start: '2027-03-25', amount: 14, unit: 'days', direction: 'forward' } });
  await a.edit(id, { done: true });
  await a.edit(id, { done: false, critical: false, count: null });
  const otherId = await a.add('case', { title: 'Hale v. Low' });
  await act(a, id, (draft, shown) => draft.move(shown, otherId));
  await act(a, id, (draft, shown) => draft.changeKind(shown, 'hearing', {}));
  await a.remove(otherId);
  await a.store.write((draft) => draft.undelete(otherId));
  expect(await told(a)).toEqual([
    ENTERED,
    'Moved; Date: ~2027-04-01~ 2027-04-08 16:00',
    'Changed; Critical: ~No~ Yes',
    'Changed; Count: 14 days after 2027-03-25',
    'Done; Status: ~Open~ Done',
    'Reopened; Status: ~Done~ Open; Count: ~14 days after 2027-03-25~; Critical: ~Yes~ No',
    'Moved to another case; Case: ~Smith v. Roe~ Hale v. Low',
    'Kind changed; Kind: ~Deadline~ Hearing',
    'Deleted with its case',
    'Brought back',
  ]);
  expect(JSON.stringify(await a.get(id))).not.toContain('2027-04-01');
});

test('one action is one line, however often it writes, and none if it ends where it began', async () => {
  const moveThrough = (...dates) =>
    a.store.write(async (draft) => {
      for (const date of dates) await draft.update((await draft.records('SELECT data FROM live WHERE id = ?', [id]))[0], { date });
    });
  await moveThrough('2027-04-02', '2027-04-01');
  await moveThrough('2027-04-02', '2027-04-05');
  expect(await told(a)).toEqual([ENTERED, 'Moved; Date: ~2027-04-01~ 2027-04-05']);
});

test('an import says so, and notes and personal entries keep nothing', async () => {
  const ids = await a.store.write(async (draft) => {
    draft.markAs('import');
    return [
      await draft.create('todo', { description: 'Ring' }, { parentId: caseId }),
      await draft.create('note', { parentType: 'case', text: 'Secret' }, { parentId: caseId }),
      await draft.create('personalEntry', { title: 'Dentist', date: '2027-04-01' }),
    ];
  });
  expect(await Promise.all(ids.map((each) => told(a, each)))).toEqual([['Imported'], [], []]);
});

test('the lines of two devices unite, and settling their conflict keeps the date that lost', async () => {
  await syncAll(a, b);
  await a.edit(id, { date: '2027-04-05' });
  await a.sync();
  await b.edit(id, { date: '2027-04-06' });
  await syncAll(a, b);
  const shown = await a.get(id);
  expect(Object.keys(shown.conflicts)).toEqual(['dueDate']);
  await keepValue(a.store, shown, 'dueDate', ['2027-04-06', null]);
  await syncAll(a, b);
  expect(await told(b)).toEqual([
    ENTERED,
    'Moved; Date: ~2027-04-01~ 2027-04-05',
    'Moved; Date: ~2027-04-01~ 2027-04-06',
    'Conflict settled; Date: ~2027-04-05~ 2027-04-06',
  ]);
  expect((await readHistory(a.store, id)).lines.map(({ device }) => device)).toEqual(['Phone', 'Phone', 'Tablet', 'Phone']);
});

test('a reason or an outcome that is taken back stays in History, and search finds it on every device', async () => {
  await act(a, hearingId, (draft, shown) => postponeHearing(draft, shown, { reason: 'Judge indisposed' }));
  await a.store.write((draft) => undoPostponement(draft, hearingId));
  const before = await a.get(hearingId);
  await a.store.write((draft) => markHeld(draft, before, { outcome: 'Judgment reserved' }));
  await a.store.write((draft) => undoConclusion(draft, before));
  await syncAll(a, b);
  expect((await told(b, hearingId)).slice(1)).toEqual([
    'Postponed; Status: ~Open~ Postponed; Reason: Judge indisposed',
    'Postponement undone; Status: ~Postponed~ Open; Reason: ~Judge indisposed~',
    'Held; Status: ~Open~ Held; Outcome: Judgment reserved',
    'Reopened; Status: ~Held~ Open; Outcome: ~Judgment reserved~',
  ]);
  for (const { store } of [a, b]) {
    const { results } = await searchCases(store, { typed: 'indisposed', limit: 5 });
    expect(results.map((result) => describeMatch(result, 'indisposed', formats))).toEqual([
      'Found in History of hearing of 2027-03-03: Judge indisposed · Judgment reserved',
    ]);
  }
});

test('a hearing’s History has the date that was withdrawn from its chain', async () => {
  await act(a, hearingId, (draft, shown) => postponeHearing(draft, shown, { date: '2027-04-12', time: '10:00' }));
  await a.store.write((draft) => undoPostponement(draft, hearingId));
  expect(await told(a, hearingId)).toEqual(expect.arrayContaining(['Entered; Date: 2027-04-12 10:00', 'Withdrawn; Status: ~Open~ Withdrawn']));
});

test('a hearing that becomes a meeting keeps the notes, documents and lines of a date that was withdrawn from it', async () => {
  const laterId = await act(a, hearingId, (draft, shown) => postponeHearing(draft, shown, { date: '2027-04-12', time: '10:00' }));
  await a.add('note', { parentType: 'hearing', text: 'Bring the plan', offSheet: true }, { parentId: laterId });
  await attach(a.store, laterId);
  await a.store.write((draft) => undoPostponement(draft, hearingId));
  const notes = async () => (await listNotePreviews(a.store, { parentId: hearingId, limit: 9 })).items;

  const steps = await act(a, hearingId, (draft, shown) =>
    changeKind(draft, shown, { entity: 'meeting', title: 'Call', time: '10:00', durationMin: 30 })
  );
  expect(await notes()).toMatchObject([{ text: 'Bring the plan', offSheet: true }]);
  expect(await listChildren(a.store, { parentId: hearingId, entity: 'attachment' })).toMatchObject([{ name: 'Order.pdf' }]);
  expect(await told(a, hearingId)).toContain('Entered; Date: 2027-04-12 10:00');
  await a.store.write((draft) => undoSteps(draft, steps));
  expect(await notes()).toMatchObject([{ text: 'Bring the plan', offSheet: true }]);
});

test('a merge and its Undo are lines of the items that were in the merged case at the time', async () => {
  const [otherId, thirdId] = [await a.add('case', { title: 'Hale v. Low' }), await a.add('case', { title: 'Re Alder' })];
  const ownId = await a.add('todo', { description: 'Ring' }, { parentId: otherId });
  await a.sync();
  const steps = await a.store.write(async (draft) => mergePair(draft, await readPair(draft, { id: otherId, otherId: caseId })));
  await a.sync();
  await act(a, id, (draft, shown) => draft.move(shown, thirdId));
  await a.sync();
  await a.store.write((draft) => undoSteps(draft, steps));
  await a.sync();
  const laterId = await a.add('todo', { description: 'Write' }, { parentId: caseId });
  await syncAll(a, b);

  const merged = 'Cases merged; Case: ~Smith v. Roe~ Hale v. Low';
  expect(await told(b)).toEqual([ENTERED, merged, 'Moved to another case; Case: ~Hale v. Low~ Re Alder']);
  expect((await told(b, hearingId)).slice(1)).toEqual([merged, 'Merge undone; Case: ~Hale v. Low~ Smith v. Roe']);
  expect([await told(b, ownId), await told(b, laterId)]).toEqual([['Entered'], ['Entered']]);
});

test('a date that one device adds while another moves the series says where it stood, and who moved it', async () => {
  const weekly = { subject: 'Review', date: '2027-03-01', time: '10:00', durationMin: 30, repeat: 'weekly', repeatUntil: '2027-03-08' };
  const first = await a.store.write((draft) => saveMeeting(draft, { caseId }, { ...weekly, attendeeIds: [] }));
  await syncAll(a, b);
  for (const time of ['11:00', '15:00']) await act(a, first.id, (draft, shown) => saveMeeting(draft, { shown }, { time, following: true }));
  await b.store.write((draft) => setRepeat(draft, first.id, { repeat: 'weekly', repeatUntil: '2027-03-15' }));
  await syncAll(a, b);

  const added = (await listSeries(b.store, first.id))[2];
  const lines = [
    'Entered; Date: 2027-03-15 10:00',
    'Changed with its series; Date: ~2027-03-15 10:00~ 2027-03-15 11:00',
    'Changed with its series; Date: ~2027-03-15 11:00~ 2027-03-15 15:00',
  ];
  expect([await told(a, added.id), await told(b, added.id)]).toEqual([lines, lines]);
  await b.remove(added.id);
  await b.store.write((draft) => draft.undelete(added.id));
  expect(await told(b, added.id)).toEqual([...lines, 'Deleted', 'Brought back']);
  expect((await readHistory(b.store, added.id)).lines.map(({ device }) => device)).toEqual(['Tablet', 'Phone', 'Phone', 'Tablet', 'Tablet']);
});

test('a restore and its Undo add lines and remove none, and a new device gets those of the backup', async () => {
  const file = await saveBackupFile(a.store);
  await a.edit(id, { date: '2027-04-05' });
  await restoreCopy(a.store, await openBackupFile(a.store, file));
  await undoRestore(a.store);
  await syncAll(a, b);
  expect(await told(b)).toEqual([
    ENTERED,
    'Moved; Date: ~2027-04-01~ 2027-04-05',
    'Restored from a backup; Date: ~2027-04-05~ 2027-04-01',
    'Restore undone; Date: ~2027-04-01~ 2027-04-05',
  ]);

  const fresh = deviceOn(await openTestStore());
  await restoreCopy(fresh.store, await openBackupFile(fresh.store, await saveBackupFile(b.store)));
  expect(await told(fresh)).toEqual([...(await told(b)), 'Restored from a backup; Date: 2027-04-05']);
});

test('a restore brings the lines that an item lacks, though its values are the same', async () => {
  await syncAll(a, b);
  await a.edit(id, { done: true });
  await a.edit(id, { done: false });
  expect(await restoreCopy(b.store, await openBackupFile(b.store, await saveBackupFile(a.store)))).toBe(0);
  expect(await told(b)).toEqual([ENTERED, 'Done; Status: ~Open~ Done', 'Reopened; Status: ~Done~ Open']);
});

test('an item from before History starts from its edits, and keeps that start once they are replaced', async () => {
  await a.sync();
  await a.edit(id, { done: true });
  const { updatedAt } = await a.get(id);
  await forgetLines(a);
  const known = [ENTERED, 'Saved before History was kept; Status: Done'];
  expect(await told(a)).toEqual(known);
  expect(lastTickIn((await readHistory(a.store, id)).lines).at).toBe(updatedAt);
  await a.edit(id, { done: false });
  expect(await told(a)).toEqual([...known, 'Reopened; Status: ~Done~ Open']);
});

test('purging an item leaves nothing of its History', async () => {
  await a.store.transaction(async (tx) => forgetSlots(tx, await loadSlots(tx, [id, hearingId])));
  expect(await a.store.all('SELECT * FROM historyIndex')).toEqual([]);
});
