// All that is derived from the documents is dropped and made again whenever the way of deriving it may have changed. The documents
// wait in `underived` and are stored again as if they were arriving, in steps, so a kill loses only the step that it cuts.
import { version as release } from '../../../package.json';
import { DOCUMENT_FORMAT } from '../../rules/documents/document';
import { breaksRules } from '../../rules/documents/fitness';
import { ENTITIES } from '../../rules/entities';
import { readDocument } from '../../rules/upgrade';
import { DERIVATIONS } from '../derived';
import { letOthersRun } from '../platform/letOthersRun';
import { PACE } from '../platform/pace';
import { passOnLateEdits } from './lateEdits';
import { readMeta, writeMeta } from './meta';
import { KEPT_TABLES } from './migrations';
import { saveSlots } from './slots';
import { EVERY_ID, IN_LIST, storeWarily } from './sql';
import { beginStint, lastStamp } from './stamps';
import { REDOABLE, ROWS_A_BLOCK } from './steps';

const SHAPE = 'derivedShape';
const BLOCKS_A_STEP = 10;

const schema = () => DERIVATIONS.flatMap((derivation) => derivation.schema ?? []);

/** Hermes keeps no function's source, so the release stands for what the descriptions' functions do. */
const shapeNow = () =>
  JSON.stringify([
    release,
    DOCUMENT_FORMAT,
    schema(),
    [...ENTITIES].map(([entity, { fields, groups, sets, quiet, parentKey }]) => [entity, Object.keys(fields), groups, sets, quiet, parentKey]),
  ]);

// A full-text table comes before those that it keeps its index in, and takes them with it.
const DERIVED = `SELECT type, name FROM sqlite_schema
  WHERE name NOT LIKE 'sqlite%' AND (tbl_name NOT ${IN_LIST} OR (type = 'index' AND tbl_name = 'records')) ORDER BY rootpage`;

const emptyDerived = async (tx) => {
  for (const { type, name } of await tx.all(DERIVED, [JSON.stringify(KEPT_TABLES)])) await tx.all(`DROP ${type} IF EXISTS ${name}`);
  await tx.all('DELETE FROM records');
  for (const statement of schema()) await tx.all(statement);
};

/** Removes every record without trace, so other devices are not told. */
export const forgetAllRecords = async (tx) => {
  beginStint(tx.stint);
  await emptyDerived(tx);
  for (const table of ['changeLog', 'unfit', 'ageing', 'arrivals']) await tx.all(`DELETE FROM ${table}`);
  for (const entity of ENTITIES.keys()) tx.announce(entity, EVERY_ID);
};

/** They are queued, as they may hold edits that were never sent. */
const retryUnfit = async (tx) => {
  const keys = await tx.all('INSERT INTO underived SELECT NULL, * FROM unfit WHERE id NOT IN (SELECT id FROM records) RETURNING key');
  for (const { key } of keys) await tx.all('REPLACE INTO changeLog (key, rank, seq, createdAt) VALUES (?, 1, 0, 0)', [key]);
  await tx.all('DELETE FROM keptAside WHERE id IN (SELECT id FROM unfit)');
  await tx.all('DELETE FROM unfit');
};

const startAfresh = async (tx) => {
  await tx.all('INSERT INTO underived SELECT key, id, entity, version, document FROM records');
  await retryUnfit(tx);
  await emptyDerived(tx);
  await writeMeta(tx, SHAPE, shapeNow());
};

const toSlot = (row) => ({ ...row, ...readDocument({ ...row, text: row.document }) });

/** It is listed as unreadable, and the next rebuild tries it again. */
const setAside = async (tx, { key, id, entity, version, document }) => {
  await tx.all('REPLACE INTO unfit VALUES (?, ?, ?, ?)', [id, entity, version, document]);
  await tx.all(`REPLACE INTO keptAside VALUES (?, ?, ?, 'damaged')`, [id, entity, version]);
  await tx.all('DELETE FROM changeLog WHERE key = ?', [key]);
};

const deriveSome = async (tx) => {
  let done = 0;
  for (let block = 0; block < BLOCKS_A_STEP; block++) {
    const rows = await tx.all(`SELECT * FROM underived ORDER BY key LIMIT ${ROWS_A_BLOCK * PACE}`);
    if (!rows.length) break;
    await storeWarily(tx, rows, {
      store: (some) => saveSlots(tx, some.map(toSlot)),
      isUnfit: (row) => breaksRules(toSlot(row)),
      onUnfit: (row) => setAside(tx, row),
    });
    await tx.all('DELETE FROM underived WHERE key <= ?', [rows[rows.length - 1].key]);
    done += rows.length;
  }
  if (!(await tx.get('SELECT 1 FROM underived LIMIT 1'))) await passOnLateEdits(tx, await lastStamp(tx, 0));
  return done;
};

export const rebuildIfOutdated = async (store, onProgress) => {
  if ((await readMeta(store, SHAPE)) !== shapeNow()) await store.transaction(startAfresh);
  const { total } = await store.get('SELECT count(*) AS total FROM underived');
  for (let done = 0; done < total; done += await store.transaction(deriveSome, REDOABLE)) {
    onProgress({ done, total });
    await letOthersRun();
  }
};
