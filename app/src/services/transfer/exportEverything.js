import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import { EXPORTED, openExport } from '../../rules/export';
import { inTurns, pause } from './inTurns';

const RECORDS_A_READ = 250;

/** The keys of each entity's live records, in the order of its lists. */
const listKeys = async (db) => {
  const rows = await db.all('SELECT entity, json_group_array(key ORDER BY sortKey, id) AS keys FROM live GROUP BY entity');
  return EXPORTED.map((entity) => ({ entity, keys: JSON.parse(rows.find((row) => row.entity === entity)?.keys ?? '[]') }));
};

function* addAll(zip, rows) {
  for (const { data } of rows) yield zip.add(JSON.parse(data));
}

/**
 * Gives the ZIP to `append` piece by piece, and returns how many records it holds. `onProgress` gets a share from 0 to 1. It is one
 * transaction, so that a sync cannot bring half of a postponement into it.
 */
export const exportEverything = (store, append, onProgress) =>
  store.transaction(async (tx) => {
    const pieces = [];
    const handOver = async () => {
      for (const piece of pieces.splice(0)) {
        await append(piece);
        await pause();
      }
    };
    const zip = openExport((piece) => piece.length && pieces.push(piece));
    const tables = await listKeys(tx);
    const total = sumBy(tables, 'keys.length');
    let done = 0;
    for (const { entity, keys } of tables) {
      zip.startTable(entity);
      for (const some of chunk(keys, RECORDS_A_READ)) {
        const sql = 'SELECT data FROM json_each(?) wanted CROSS JOIN records ON records.key = wanted.value ORDER BY wanted.key';
        await inTurns(addAll(zip, await tx.all(sql, [JSON.stringify(some)])));
        await handOver();
        onProgress?.((done += some.length) / total);
      }
      await pause();
    }
    await zip.end(inTurns);
    await handOver();
    return total;
  });
