import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { PREFERENCES_ID } from '../../rules/entities/preferences';
import { IS_MONEY, readSums } from '../store/accountTallies';
import { IN_LIST } from '../store/sql';

const STATUSES = { all: ['active', 'archived'], active: ['active'], archived: ['archived'] };

/** [{ currency, income, expense, balance }], in minor units. Currencies are never added together. */
const toTotals = (sums) =>
  sortBy(Object.entries(groupBy(sums, 'name')), 0).map(([currency, rows]) => {
    const [income, expense] = ['income', 'expense'].map((type) => sumBy(rows, ({ kind, total }) => (kind === type ? total : 0)));
    return { currency, income, expense, balance: income - expense };
  });

export const getCaseTotals = async (db, caseId) => toTotals(await readSums(db, [caseId]));

/** The totals of 'all', 'active' or 'archived' cases. */
export const getTotals = async (db, filter) => toTotals(await readSums(db, STATUSES[filter]));

// One walk of the index for each status, which SQLite merges and stops at the limit.
const WITH_LEDGER = `SELECT data, sortKey FROM live WHERE entity = 'case' AND status = ?
  AND EXISTS (SELECT 1 FROM tallies WHERE ${IS_MONEY} AND scope = live.id)`;

// With few ledgers that walk would pass nearly every case, so it is quicker to start from the ledgers and sort them.
const FEW_LEDGERS = 300;

const casesWithLedger = async (db, statuses, limit) => {
  const sums = await db.all(`SELECT scope FROM tallies WHERE ${IS_MONEY} LIMIT ${FEW_LEDGERS}`);
  if (sums.length === FEW_LEDGERS)
    return db.records(`${statuses.map(() => WITH_LEDGER).join(' UNION ALL ')} ORDER BY sortKey LIMIT ?`, [...statuses, limit]);
  const lists = [sums.map(({ scope }) => scope), statuses].map((list) => JSON.stringify(list));
  return db.records(`SELECT data FROM live WHERE id ${IN_LIST} AND +status ${IN_LIST} ORDER BY sortKey, key LIMIT ?`, [...lists, limit]);
};

/** [{ legalCase, totals }] by title, for the cases that have entries. */
export const listCaseTotals = async (db, { filter, limit }) => {
  const cases = await casesWithLedger(db, STATUSES[filter], limit);
  const caseIds = cases.map(({ id }) => id);
  const sums = groupBy(await readSums(db, caseIds), 'scope');
  return cases.map((legalCase) => ({ legalCase, totals: toTotals(sums[legalCase.id]) }));
};

export const setDefaultCurrency = (draft, currency) => draft.create('preferences', { currency }, { id: PREFERENCES_ID });
