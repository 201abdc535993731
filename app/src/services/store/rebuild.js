// After an update, what is derived is made again if the way of deriving it has changed. A table is filled again from the records. If
// the records themselves are outdated, the documents wait in `underived` and are stored again as if they were arriving, the current
// cases first. That goes in steps, so a kill loses only the step that it cuts.
import { breaksRules } from '../../rules/documents/fitness';
import { ENTITIES } from '../../rules/entities';
import { readDocument } from '../../rules/upgrade';
import { TABLES } from '../derived';
import { letOthersRun } from '../platform/letOthersRun';
import { PACE } from '../platform/pace';
import { readRebuild, writeRebuild } from '../sync/position';
import { emptyTables, listOutdated } from './derivedTables';
import { passOnLateEdits } from './lateEdits';
import { forSlots, saveSlots } from './slots';
import { EVERY_ID, IN_LIST, storeWarily, warilyIfNeeded } from './sql';
import { firstCurrentDay, lackingAt, STAGE, STAGES, WITH_PAST } from './stages';
import { beginStint, lastStamp } from './stamps';
import { REDOABLE, ROWS_A_BLOCK, startStep } from './steps';

// A row of `underived` has its stage in its key.
const KEYS_A_STAGE = 5e8;
// So few documents are worth waiting for.
const SOON_DONE = 2000;

/** Removes every record without trace, so other devices are not told. */
export const forgetAllRecords = async (tx) => {
  beginStint(tx.stint);
  await emptyTables(tx);
  for (const table of ['changeLog', 'unfit', 'ageing', 'arrivals']) await tx.all(`DELETE FROM ${table}`);
  for (const entity of ENTITIES.keys()) tx.announce(entity, EVERY_ID);
};

const countRows = async (db, source, params) => (await db.get(`SELECT count(*) AS count FROM ${source}`, params)).count;

const asArriving = (slot) => ({ key: slot.key, id: slot.id, entity: slot.entity, after: slot.stored, slot });

/** Cases come first: a table takes one that it finds in `records` to have arrived already. */
const refill = async (tx, names, onProgress) => {
  await emptyTables(tx, names);
  const entities = names.map((name) => TABLES[name].entities);
  const [wanted, params] = entities.every(Boolean) ? [`+entity ${IN_LIST}`, [JSON.stringify(entities.flat())]] : ['true', []];
  const total = await countRows(tx, `records WHERE ${wanted}`, params);
  let done = 0;
  for (const condition of [`+entity = 'case'`, `entity != 'case'`]) {
    await forSlots(tx, `${condition} AND ${wanted}`, params, async (slots) => {
      const changes = slots.map(asArriving);
      for (const name of names) await TABLES[name].update(tx, changes);
      onProgress({ done: (done += slots.length), total });
      await letOthersRun();
    });
  }
};

const RETRY_UNFIT = `INSERT INTO underived
  SELECT (SELECT coalesce(max(key % ${KEYS_A_STAGE}), 0) FROM underived) + row_number() OVER (), * FROM unfit
  WHERE id NOT IN (SELECT id FROM records) RETURNING key`;

/** They are queued, as they may hold edits that were never sent. */
const retryUnfit = async (tx) => {
  for (const { key } of await tx.all(RETRY_UNFIT)) await tx.all('REPLACE INTO changeLog (key, rank, seq, createdAt) VALUES (?, 1, 0, 0)', [key]);
  await tx.all('DELETE FROM keptAside WHERE id IN (SELECT id FROM unfit)');
  await tx.all('DELETE FROM unfit');
};

// The last key is in the first stage, so that a record made after that stage gets a key of its own.
const UNDERIVE = `${WITH_PAST} INSERT OR FAIL INTO underived
  SELECT iif(key = (SELECT max(key) FROM records), 0, ${STAGE}) * ${KEYS_A_STAGE} + key, id, entity, version, document FROM records`;

const startAfresh = async (tx, now) => {
  const { firstCurrent = firstCurrentDay(now) } = (await readRebuild(tx)) ?? {};
  if (await tx.get('SELECT 1 FROM records LIMIT 1')) await tx.all(UNDERIVE, [firstCurrent]);
  await retryUnfit(tx);
  await emptyTables(tx);
  await noteStage(tx, firstCurrent);
};

/** Undefined when none is left. */
const nextStage = async (db) => (await db.get(`SELECT min(key) / ${KEYS_A_STAGE} AS stage FROM underived`)).stage ?? undefined;

const noteStage = async (tx, firstCurrent) => {
  const stage = await nextStage(tx);
  await writeRebuild(tx, stage === undefined ? undefined : { ...lackingAt(stage, firstCurrent), stage, firstCurrent });
  return stage;
};

const toSlot = (row) => ({ ...row, ...readDocument({ ...row, text: row.document }) });

/** It is listed as unreadable, and the next rebuild tries it again. */
const setAside = async (tx, { key, id, entity, version, document }) => {
  await tx.all('REPLACE INTO unfit VALUES (?, ?, ?, ?)', [id, entity, version, document]);
  await tx.all(`REPLACE INTO keptAside VALUES (?, ?, ?, 'damaged')`, [id, entity, version]);
  await tx.all('DELETE FROM changeLog WHERE key = ?', [key]);
};

/** Gives how many documents it stored. */
const deriveBlock = async (tx, stage, warily) => {
  const rows = await tx.all(`SELECT * FROM underived WHERE key < ? ORDER BY key LIMIT ${ROWS_A_BLOCK * PACE}`, [(stage + 1) * KEYS_A_STAGE]);
  if (!rows.length) return 0;
  await tx.all('DELETE FROM underived WHERE key <= ?', [rows[rows.length - 1].key]);
  for (const row of rows) row.key %= KEYS_A_STAGE;
  const store = (some) => saveSlots(tx, some.map(toSlot));
  if (warily) await storeWarily(tx, rows, { store, isUnfit: (row) => breaksRules(toSlot(row)), onUnfit: (row) => setAside(tx, row) });
  else await store(rows);
  return rows.length;
};

/** Gives how many documents it stored, which `onStored` hears as that grows. */
const deriveStep = async (tx, { stage, firstCurrent, warily }, onStored) => {
  const isOver = startStep(tx);
  let [stored, inBlock] = [0, 0];
  do {
    inBlock = await deriveBlock(tx, stage, warily);
    onStored((stored += inBlock));
    await letOthersRun();
  } while (inBlock && !isOver());
  if ((await noteStage(tx, firstCurrent)) !== stage) await passOnLateEdits(tx, await lastStamp(tx, 0));
  return stored;
};

/** Calls `onCurrent` if the current cases are whole while much else is still to do. */
export const rebuildIfOutdated = async (store, { onProgress, onCurrent }) => {
  const outdated = await listOutdated(store);
  if (outdated.some((name) => !(name in TABLES))) await store.transaction((tx) => startAfresh(tx, store.now()), REDOABLE);
  else if (outdated.length) await store.transaction((tx) => refill(tx, outdated, onProgress), REDOABLE);

  let [done, total] = [0, undefined];
  for (let rebuild; (rebuild = await readRebuild(store));) {
    total ??= await countRows(store, 'underived');
    if (rebuild.stage !== STAGES.current && total - done > SOON_DONE) onCurrent();
    const onStored = (stored) => onProgress({ done: done + stored, total });
    done += await warilyIfNeeded((warily) => store.transaction((tx) => deriveStep(tx, { ...rebuild, warily }, onStored), REDOABLE));
  }
};
