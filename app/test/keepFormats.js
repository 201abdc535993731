import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'fs';
import { join } from 'path';
import { gzipSync } from 'zlib';
import { markPaid } from '../src/services/planner/fees';
import { getRecord } from '../src/services/planner/records';
import { attach, pdfBytes } from './attachments';
import { edit, fillDiary, fillPlanner, remove, saveBackupFile } from './planner';
import { openTestStore } from './sqlite';

/** Writes a store and a backup file that hold every entity, a conflict and a deletion. A folder that exists is never written to. */
export const keepFormats = async (folder) => {
  mkdirSync(folder);
  const file = join(folder, 'store.sqlite');
  const store = await openTestStore({ file });
  const { caseId, deadline } = await fillPlanner(store);
  await fillDiary(store, caseId);
  await store.write((draft) => draft.create('device', { name: 'iPad' }));
  await remove(store, await store.write((draft) => draft.create('note', { parentType: 'case', text: 'Struck out' }, { parentId: caseId })));
  await attach(store, caseId, pdfBytes(2000));
  const [fee] = await store.records(`SELECT data FROM live WHERE entity = 'ledgerEntry'`);
  await edit(store, fee.id, { unpaid: true });
  await store.write((draft) => markPaid(draft, fee.id, { date: '2031-04-01', amountMinor: 50000 }));

  const shownEarlier = await getRecord(store, deadline);
  await edit(store, deadline, { date: '2031-04-02' });
  await store.write((draft) => draft.update(shownEarlier, { date: '2031-04-03' }));

  writeFileSync(join(folder, 'planner.lcpbackup'), await saveBackupFile(store));
  await store.close();
  writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  rmSync(file);
};
