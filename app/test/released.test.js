// Users hold these files. When this test fails, mend the code or add a migration: never make the files again.
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'fs';
import { tmpdir } from 'os';
import { join } from 'path';
import { gunzipSync } from 'zlib';
import { PREFERENCES_ID } from '../src/rules/entities/preferences';
import { unpaidOf } from '../src/rules/money/fees';
import { readHistory } from '../src/services/planner/history';
import { listDay } from '../src/services/planner/diary/agenda';
import { restoreCopy } from '../src/services/backup/restore';
import { getRecord } from '../src/services/planner/records';
import { searchCases } from '../src/services/planner/search';
import { countUnsent } from '../src/services/sync/position';
import { bytesOf, pdfBytes } from './attachments';
import { edit, openBackupFile } from './planner';
import { openTestStore } from './sqlite';

const RELEASED = join(__dirname, 'released');

const SINCE_THE_FIRST = {
  personalEntry: [{ title: 'Lisbon', date: '2031-08-04', lastDate: '2031-08-15', away: true }],
  todo: [{ description: 'Ring the clerk' }],
  closedDay: [{ date: '2031-05-02', kind: 'closed' }],
  deadlineSet: [{ name: 'Trial', lines: [{ description: 'Bundle', amount: 7 }] }],
};

const SINCE_THE_SECOND = { attachment: [{ name: 'Order.pdf', file: { size: 2000 } }] };

const LATER = { '1.0.0': {}, '1.1.0': SINCE_THE_FIRST };

const expectThePlanner = async (store, later) => {
  const all = (entity) => store.records('SELECT data FROM live WHERE entity = ? ORDER BY sortKey', [entity]);
  const [{ id: caseId }] = await all('case');
  const [{ id: contactId }] = await all('contact');
  const hearings = await all('hearing');
  const expected = {
    case: [{ title: 'Smith v. Roe', number: 'CV-27-0114', client: 'Zoë Smith', status: 'active' }],
    hearing: [
      { caseId, date: '2031-03-03', time: '09:30', state: 'postponed', postponeReason: 'Judge ill', postponedToId: hearings[1].id },
      { caseId, date: '2031-04-10', state: 'scheduled' },
    ],
    meeting: [{ caseId, date: '2031-04-08', time: '14:00', durationMin: 60, attendeeIds: [contactId] }],
    deadline: [{ caseId, description: 'File the bundle', date: '2031-04-03', done: false }],
    note: [{ parentId: hearings[1].id, text: 'Bring the 山田 exhibits ⚖️' }],
    contact: [{ name: 'Ada Whitlock', caseIds: [caseId] }],
    ledgerEntry: [{ caseId, type: 'income', amountMinor: 150000, currency: 'EUR' }],
    header: [{ name: 'Imogen Hale' }],
    ...later,
  };
  for (const entity in expected) expect(await all(entity)).toMatchObject(expected[entity]);
  expect(await getRecord(store, PREFERENCES_ID)).toMatchObject({ currency: 'EUR' });
  if (later.attachment) {
    const [[fee], [deadline]] = [await all('ledgerEntry'), await all('deadline')];
    expect(unpaidOf(fee)).toBe(100000);
    expect(JSON.stringify(await readHistory(store, deadline.id))).toContain('2031-04-02');
  }

  for (const disputed of ['2031-04-02', '2031-04-03']) expect(await listDay(store, disputed)).toMatchObject([{ item: { entity: 'deadline' } }]);
  expect((await searchCases(store, { typed: 'zoe', status: 'active', today: '2031-01-01', limit: 10 })).results).toHaveLength(1);
  await edit(store, caseId, { court: 'High Court' });
  expect(await getRecord(store, caseId)).toMatchObject({ court: 'High Court' });
};

describe.each(readdirSync(RELEASED))('from version %s', (version) => {
  const read = (name) => readFileSync(join(RELEASED, version, name));
  const later = LATER[version] ?? { ...SINCE_THE_FIRST, ...SINCE_THE_SECOND };

  test('the backup file restores', async () => {
    const store = await openTestStore();
    await restoreCopy(store, await openBackupFile(store, read('planner.lcpbackup')));
    await expectThePlanner(store, later);
    for (const { id } of await store.all('SELECT id FROM attachments')) expect(await bytesOf({ store }, id)).toEqual(pdfBytes(2000));
  });

  test('the device store opens with today’s tables, its deleted note and its unsent edits', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'planner-released-'));
    const file = join(folder, 'store.sqlite');
    writeFileSync(file, gunzipSync(read('store.sqlite.gz')));
    const store = await openTestStore({ file });
    expect(await store.records('SELECT data FROM records WHERE deletedAt IS NOT NULL')).toMatchObject([{ text: 'Struck out' }]);
    const schemaOf = (db) => db.all('SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name');
    expect(await schemaOf(store)).toEqual(await schemaOf(await openTestStore()));
    // Its twelve, and the record of preferences that the upgrade from format 1 makes.
    expect(await countUnsent(store)).toBe(12 + Object.keys(later).length + Number(version in LATER));
    await expectThePlanner(store, later);
    await store.close();
    rmSync(folder, { recursive: true });
  });
});
