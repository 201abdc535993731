// Two ways to read the live records in the order of their ids. `readPage(afterId)` gives [{ id, entity, document }].
import { NOT_BACKED_UP } from '../../rules/documents/snapshot';
import { whileFrozen } from '../store/frozen';
import { requireWhole } from '../sync/position';
import { RECORDS_A_STEP } from './parts';

const PAGE = `WHERE id > ? AND deletedAt IS NULL AND entity != '${NOT_BACKED_UP}' ORDER BY id LIMIT ${RECORDS_A_STEP}`;

const pagesOf = (db, table) => (afterId) => db.all(`SELECT id, entity, document FROM ${table} ${PAGE}`, [afterId]);

export const pagesIn = (tx) => pagesOf(tx, 'records');

/** Gives `work` a `readPage` that sees the planner as it is now, however long it takes. */
export const withFrozenPages = (store, work) => whileFrozen(store, requireWhole, (view) => work(pagesOf(store, view)));
