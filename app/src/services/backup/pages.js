// Two ways to read the live records in the order of their ids. `readPage(afterId)` gives [{ id, entity, document }].
import uniqueId from 'lodash/uniqueId';
import { NOT_BACKED_UP } from '../../rules/documents/snapshot';
import { requireWhole } from '../sync/position';
import { RECORDS_A_STEP } from './parts';

const PAGE = `entity != '${NOT_BACKED_UP}' ORDER BY id LIMIT ${RECORDS_A_STEP}`;

export const pagesIn = (tx) => (afterId) => tx.all(`SELECT id, entity, document FROM live WHERE id > ? AND ${PAGE}`, [afterId]);

/**
 * Gives `work` a `readPage` that sees the planner as it is now, however long it takes, and holds up a save for one page at most.
 * Meanwhile, triggers set aside the first state of each record that changes; `document` is null for one that was not live.
 */
export const withFrozenPages = async (store, work) => {
  const before = uniqueId('before');
  const events = { INSERT: 'NEW', UPDATE: 'OLD', DELETE: 'OLD' };
  await store.transaction(async (tx) => {
    await requireWhole(tx);
    await tx.all(`CREATE TEMP TABLE ${before} (id TEXT PRIMARY KEY, entity TEXT, document TEXT)`);
    for (const [event, row] of Object.entries(events)) {
      await tx.all(
        `CREATE TEMP TRIGGER ${before}${event} AFTER ${event} ON records WHEN ${row}.id NOT IN (SELECT id FROM ${before}) BEGIN
           INSERT INTO ${before} VALUES (${row}.id, ${row}.entity, ${row === 'OLD' ? 'iif(OLD.deletedAt IS NULL, OLD.document, NULL)' : 'NULL'});
         END`
      );
    }
  });
  const sql = `SELECT id, entity, document FROM live WHERE id > ? AND id NOT IN (SELECT id FROM ${before}) AND entity != '${NOT_BACKED_UP}'
               UNION ALL SELECT id, entity, document FROM ${before} WHERE id > ? AND document IS NOT NULL AND ${PAGE}`;
  try {
    return await work((afterId) => store.transaction((tx) => tx.all(sql, [afterId, afterId])));
  } finally {
    await store.transaction(async (tx) => {
      for (const event in events) await tx.all(`DROP TRIGGER ${before}${event}`);
      await tx.all(`DROP TABLE ${before}`);
    });
  }
};
