// Long reading of the planner as it stood at one moment, which holds up no save. Meanwhile, triggers set aside the first state of each
// record that changes; one that was not there yet has only its id.
import uniqueId from 'lodash/uniqueId';

const COLUMNS = ['id', 'key', 'entity', 'sortKey', 'deletedAt', 'version', 'data', 'document'];
const OLD_STATE = `(${COLUMNS}) VALUES (${COLUMNS.map((column) => `OLD.${column}`)})`;

const EVENTS = { INSERT: ['NEW', '(id) VALUES (NEW.id)'], UPDATE: ['OLD', OLD_STATE], DELETE: ['OLD', OLD_STATE] };

/**
 * Calls `work(view, found)`, where `view` names a view of `records` that stays as they are now, and `found` is what `atStart(tx)`
 * gave at that same moment.
 */
export const whileFrozen = async (store, atStart, work) => {
  const view = uniqueId('frozen');
  const before = `${view}_before`;
  const found = await store.transaction(async (tx) => {
    await tx.all(`CREATE TEMP TABLE ${before} (
      id TEXT PRIMARY KEY, key INTEGER UNIQUE, entity TEXT, sortKey TEXT, deletedAt INTEGER, version INTEGER, data TEXT, document TEXT)`);
    await tx.all(`CREATE TEMP VIEW ${view} AS SELECT ${COLUMNS} FROM records WHERE id NOT IN (SELECT id FROM ${before})
      UNION ALL SELECT ${COLUMNS} FROM ${before} WHERE document IS NOT NULL`);
    for (const [event, [row, state]] of Object.entries(EVENTS)) {
      await tx.all(`CREATE TEMP TRIGGER ${view}${event} AFTER ${event} ON records WHEN ${row}.id NOT IN (SELECT id FROM ${before})
        BEGIN INSERT INTO ${before} ${state}; END`);
    }
    return atStart(tx);
  });
  try {
    return await work(view, found);
  } finally {
    await store.transaction(async (tx) => {
      for (const event in EVENTS) await tx.all(`DROP TRIGGER ${view}${event}`);
      await tx.all(`DROP VIEW ${view}`);
      await tx.all(`DROP TABLE ${before}`);
    });
  }
};
