import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import { EXPORTED, openExport } from '../../rules/export';
import { ROOM_FOR_FILES } from '../../rules/export/attachments';
import { KINDS_WITH_LINES } from '../../rules/history/lines';
import { loadLanguage } from '../../rules/words/languages';
import { isSound } from '../attachments/carrying';
import { readFile } from '../attachments/sealedFiles';
import { countRecords } from '../planner/records';
import { whileFrozen } from '../store/frozen';
import { forSlotsIn } from '../store/slots';
import { IN_LIST } from '../store/sql';
import { requireWhole } from '../sync/position';
import { inTurns, pause } from './inTurns';

const RECORDS_A_READ = 250;
const BYTES_AN_APPEND = 2 ** 17;

const readInOrder = (store, view, keys) =>
  store.all(`SELECT data, sortKey, id FROM ${view} WHERE key ${IN_LIST} ORDER BY sortKey, id`, [JSON.stringify(keys)]);

const IS_NOT_MERGED = `key NOT IN (SELECT key FROM merges JOIN records USING (id) WHERE parentId IS NOT NULL)`;

/** The keys of each entity's live records, in the order of its lists. */
const listKeys = async (db) => {
  await requireWhole(db);
  const rows = await db.all(`SELECT entity, json_group_array(key ORDER BY sortKey, id) AS keys FROM live WHERE ${IS_NOT_MERGED} GROUP BY entity`);
  return EXPORTED.map((entity) => ({ entity, keys: JSON.parse(rows.find((row) => row.entity === entity)?.keys ?? '[]') }));
};

function* addAll(zip, rows) {
  for (const { data } of rows) yield zip.add(JSON.parse(data));
}

function* addHistories(zip, slots) {
  for (const slot of slots) yield zip.addHistory(slot);
}

/** Takes about as much as is worth one call to the file system off the front of `pieces`. */
const takeBytes = (pieces) => {
  let [count, length] = [0, 0];
  while (count < pieces.length && length < BYTES_AN_APPEND) length += pieces[count++].length;
  const bytes = new Uint8Array(length);
  for (const piece of pieces.splice(0, count).reverse()) bytes.set(piece, (length -= piece.length));
  return bytes;
};

/** It reads the planner as it was at its start, so that a sync cannot bring half of a postponement into it. */
const addTables = (store, open, handOver, onProgress) =>
  whileFrozen(store, listKeys, async (view, tables) => {
    const total = sumBy(tables, 'keys.length');
    const zip = open(total);
    let done = 0;
    for (const { entity, keys } of tables) {
      zip.startTable(entity);
      let rows = [];
      // Each page is written while the database reads the next.
      for (const some of [...chunk(keys, RECORDS_A_READ), []]) {
        done += rows.length;
        [rows] = await Promise.all([readInOrder(store, view, some), inTurns(addAll(zip, rows))]);
        await handOver();
        if (done) onProgress(done / total);
      }
    }
    zip.startHistory();
    await forSlotsIn(store, view, `+entity ${IN_LIST}`, [JSON.stringify(KINDS_WITH_LINES)], async (slots) => {
      await inTurns(addHistories(zip, slots));
      await handOver();
    });
    return { zip, files: await zip.finishTables(inTurns) };
  });

/** Gives those that it left out. */
const addFiles = async (store, { zip, files }, handOver, onProgress) => {
  const lacking = [];
  const room = { ...ROOM_FOR_FILES };
  for (const [index, { path, attachment }] of files.entries()) {
    if (room.count && attachment.file.size <= room.bytes && (await isSound(store, attachment))) {
      const file = zip.openFile(path);
      await readFile(store, attachment, (bytes) => {
        file.writeBytes(bytes);
        return handOver();
      });
      file.end();
      room.count--;
      room.bytes -= attachment.file.size;
    } else lacking.push({ path, name: attachment.name });
    onProgress((index + 1) / files.length);
  }
  return lacking;
};

/** Gives the ZIP to `append` piece by piece, and returns the names of the documents that it lacks. `onProgress` gets a share from 0 to 1. */
export const exportEverything = async (store, append, onProgress = () => {}) => {
  await loadLanguage('en');
  const pieces = [];
  const handOver = async (leaving = BYTES_AN_APPEND) => {
    while (sumBy(pieces, 'length') > leaving) {
      await append(takeBytes(pieces));
      await pause();
    }
  };
  const open = (total) => openExport(total, (piece) => pieces.push(piece));
  const forTables = (await countRecords(store)).attachment ? 0.5 : 1;
  const written = await addTables(store, open, handOver, (share) => onProgress(share * forTables));
  const lacking = await addFiles(store, written, handOver, (share) => onProgress(forTables + share * (1 - forTables)));
  await written.zip.end(lacking.map(({ path }) => path));
  await handOver(0);
  return lacking.map(({ name }) => name);
};
