// Which files this device holds. A file is noted before its first block is written, so whatever the vault has beside these is litter.
import { DAY_MS } from '../../rules/calendar/milliseconds';
import { readRestores } from '../backup/copies';
import { writeMeta } from '../store/meta';
import { IN_LIST } from '../store/sql';
import { countBlocks } from './blocks';

export const FILES_TOPIC = 'files';

/** In `meta`: the server's tag for what `cloudFiles` holds, and the account's `bytes` and `limit`. */
export const CLOUD_LISTING = 'cloudListing';

/** Runs one statement on `heldFiles` or `cloudFiles`, and tells the screens. */
export const noteFiles = (store, sql, params) =>
  store.transaction(async (tx) => {
    if ((await tx.all(`${sql} RETURNING 1`, params)).length) tx.announce(FILES_TOPIC);
  });

export const noteHeld = (store, file, held) =>
  noteFiles(store, 'REPLACE INTO heldFiles VALUES (?, ?, ?, ?, 0, ?)', [file.id, file.size, countBlocks(file), held, store.now()]);

export const noteDamaged = (store, file) => noteFiles(store, 'UPDATE heldFiles SET damaged = 1 WHERE id = ?', [file.id]);

/** `{ held, isWhole, isDamaged }`. None of a damaged file's blocks counts as held. */
export const readHolding = async (db, file) => {
  const row = await db.get('SELECT held, damaged FROM heldFiles WHERE id = ?', [file.id]);
  const held = row && !row.damaged ? row.held : 0;
  return { held, isWhole: held === countBlocks(file), isDamaged: Boolean(row?.damaged) };
};

/** Removes from this device the files that meet `condition`, and any litter. */
export const dropFiles = async (store, condition, params) => {
  await noteFiles(store, `DELETE FROM heldFiles WHERE ${condition}`, params);
  const litter = await store.all('SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM heldFiles)', [
    JSON.stringify(await store.vault.list()),
  ]);
  for (const { value } of litter) await store.vault.remove(value);
};

const UNNAMED = `id NOT IN (SELECT file FROM attachments WHERE file IS NOT NULL) AND id NOT ${IN_LIST}
  AND NOT EXISTS (SELECT 1 FROM unfit WHERE instr(document, heldFiles.id))`;

/** Removes the files that no record and no safety copy names. One that is being attached or restored has a day to get its record. */
export const dropUnnamedFiles = async (store) => {
  const { last, earlier } = await readRestores(store);
  const inCopies = [last, ...earlier].flatMap((restore) => restore?.files ?? []);
  await dropFiles(store, `${UNNAMED} AND abs(touchedAt - ?) >= ${DAY_MS}`, [JSON.stringify(inCopies), store.now()]);
};

/** For when the store no longer belongs to the account whose files these were. */
export const forgetCloudFiles = async (tx) => {
  await tx.all('DELETE FROM cloudFiles');
  await writeMeta(tx, CLOUD_LISTING, undefined);
  tx.announce(FILES_TOPIC);
};
