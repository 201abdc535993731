// A copy is a snapshot `{ id, key }` kept on this device under a `name`: a safety copy, or a backup fetched so as to restore it.
import chunk from 'lodash/chunk';
import { v4 as uuid } from 'uuid';
import { OLD_FORMAT, snapshotUpgrader } from '../../rules/upgrade';
import { letOthersRun } from '../platform/letOthersRun';
import { readMeta, writeMeta } from '../store/meta';
import { IN_LIST } from '../store/sql';
import { REDOABLE } from '../store/steps';
import { cutShort, damaged, partsOf, RECORDS_A_STEP } from './parts';

export const BACKUP_TOPIC = 'backup';

const LAST = 'lastRestore';
const EARLIER = 'earlierRestores';

export const addPart = (tx, { name }, part, data) => tx.all('INSERT INTO backupParts VALUES (?, ?, ?)', [name, part, data]);

/** The `last` restore, if it can be undone, and the `earlier` ones, newest first. Each is `{ at, stamp, copy }`, with its safety copy. */
export const readRestores = async (db) => ({ last: await readMeta(db, LAST), earlier: (await readMeta(db, EARLIER)) ?? [] });

const dropSpareCopies = async (tx) => {
  const { last, earlier } = await readRestores(tx);
  const kept = [last, ...earlier].filter(Boolean).map(({ copy }) => copy.name);
  await tx.all(`DELETE FROM backupParts WHERE copy NOT ${IN_LIST}`, [JSON.stringify(kept)]);
};

/** Every copy but their safety copies goes. */
export const writeRestores = async (tx, { last, earlier }) => {
  await writeMeta(tx, LAST, last);
  await writeMeta(tx, EARLIER, earlier?.length ? earlier : undefined);
  await dropSpareCopies(tx);
  tx.announce(BACKUP_TOPIC);
};

/** Keeps the parts that `fetchParts(keep)` hands over in order, so that no restore waits for a network or a file. */
export const fetchCopy = async (store, snapshot, fetchParts) => {
  // A name of its own, because a fetch of the same snapshot that the user walked away from may still be under way.
  const copy = { ...snapshot, name: uuid() };
  await store.transaction(dropSpareCopies);
  let part = 0;
  try {
    await fetchParts((data) => store.transaction((tx) => addPart(tx, copy, part++, data), REDOABLE));
  } catch (error) {
    await store.transaction((tx) => tx.all('DELETE FROM backupParts WHERE copy = ?', [copy.name]));
    throw error;
  }
  return copy;
};

/** What the snapshot's last part says of it, with the number of `parts` before that one. */
export const readSummary = async (db, copy) => {
  const last = await db.get('SELECT part, data FROM backupParts WHERE copy = ? ORDER BY part DESC LIMIT 1', [copy.name]);
  const { summary } = last ? await (await partsOf(copy)).open(last.part, last.data) : {};
  if (!summary) throw cutShort();
  return { ...summary, parts: last.part };
};

/** Hands `visit` the records, a few at a time, with the share of all that they complete. Returns the snapshot's summary. */
export const readCopy = async (db, copy, visit) => {
  const { open } = await partsOf(copy);
  const summary = await readSummary(db, copy);
  const upgrade = snapshotUpgrader();
  for (let part = 0; part < summary.parts; part++) {
    const row = await db.get('SELECT data FROM backupParts WHERE copy = ? AND part = ?', [copy.name, part]);
    const { format, records } = row ? await open(part, row.data) : {};
    if (!records) throw damaged();
    for (const some of chunk(format === OLD_FORMAT ? upgrade(records, part === summary.parts - 1) : records, RECORDS_A_STEP)) {
      await letOthersRun();
      await visit(some, (part + 1) / summary.parts);
    }
  }
  return summary;
};
