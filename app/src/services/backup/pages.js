// Two ways to read what is backed up, in the order of ids. `readPage(afterId)` gives [{ id, entity, document }].
import { NOT_BACKED_UP } from '../../rules/documents/snapshot';
import { KINDS_WITH_LINES } from '../../rules/history/lines';
import { whileFrozen } from '../store/frozen';
import { requireWhole } from '../sync/position';
import { RECORDS_A_STEP } from './parts';

const IS_BACKED_UP = `entity != '${NOT_BACKED_UP}' AND (deletedAt IS NULL OR entity IN ('${KINDS_WITH_LINES.join("', '")}'))`;
const PAGE = `WHERE id > ? AND ${IS_BACKED_UP} ORDER BY id LIMIT ${RECORDS_A_STEP}`;

const pagesOf = (db, table) => (afterId) => db.all(`SELECT id, entity, document FROM ${table} ${PAGE}`, [afterId]);

export const pagesIn = (tx) => pagesOf(tx, 'records');

/** Gives `work` a `readPage` that sees the planner as it is now, however long it takes. */
export const withFrozenPages = (store, work) => whileFrozen(store, requireWhole, (view) => work(pagesOf(store, view)));
