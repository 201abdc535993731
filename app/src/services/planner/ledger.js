import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { ALL_TIME } from '../../rules/calendar/periods';
import { PREFERENCES_ID } from '../../rules/entities/preferences';
import { fold } from '../../rules/words/text';
import { IS_MONEY, readSplitSums, readSums } from '../derived/ledger';
import { IN_LIST } from '../store/sql';
import { savePreferences } from './preferences';
import { getRecord } from './records';

const STATUSES = { all: ['active', 'archived'], active: ['active'], archived: ['archived'] };

/** [{ currency, income, expense, balance, unpaid?, disputed? }], in minor units. Currencies are never added together. */
export const toTotals = (sums) =>
  sortBy(Object.entries(groupBy(sums, 'currency')), 0).map(([currency, rows]) => {
    const [income, expense, unpaid, disputes] = ['income', 'expense', 'unpaid', 'disputed'].map((type) =>
      sumBy(rows, ({ kind, total }) => (kind === type ? total : 0))
    );
    return { currency, income, expense, balance: income - expense, ...(unpaid > 0 && { unpaid }), ...(disputes > 0 && { disputed: true }) };
  });

/** A `period` is { from, to }, here and below. With none, it is all time. */
export const getCaseTotals = async (db, caseId, period) => toTotals(await readSums(db, [caseId], period));

/** The totals of 'all', 'active' or 'archived' cases. */
export const getTotals = async (db, filter, period) => toTotals(await readSums(db, STATUSES[filter], period));

/** [{ part, totals }] `by` 'month', the latest first, or by 'category', however it is capitalised. Entries with none come last, as ''. */
export const splitTotals = async (db, { filter, period, by }) => {
  const sums = await readSplitSums(db, STATUSES[filter], period ?? ALL_TIME, by);
  const parts = sortBy(Object.entries(groupBy(sums, ({ part }) => part.toLowerCase())), [([name]) => !name, ([name]) => fold(name)]);
  return (by === 'month' ? parts.reverse() : parts).map(([, rows]) => ({ part: rows[0].part, totals: toTotals(rows) }));
};

/** A case's entries, the latest first. */
export const listEntries = (db, { caseId, period, limit = -1 }) => {
  const { from, to } = period ?? ALL_TIME;
  return db.records(
    `SELECT data FROM live WHERE parentId = ? AND entity = 'ledgerEntry' AND sortKey BETWEEN ? AND ?
     ORDER BY sortKey DESC, data ->> 'createdAt' DESC, id DESC LIMIT ?`,
    [caseId, from, to, limit]
  );
};

const ENTRIES = `live entry WHERE entry.entity = 'ledgerEntry'`;

// With few ledgers a walk of the cases would pass nearly all of them, so it is quicker to start from the ledgers and sort them.
const FEW_LEDGERS = 300;

const casesWithLedger = async (db, statuses, period, limit) => {
  const [ledgers, dates] = period
    ? [`SELECT DISTINCT entry.parentId AS scope FROM ${ENTRIES} AND entry.sortKey BETWEEN ? AND ?`, [period.from, period.to]]
    : [`SELECT scope FROM tallies WHERE ${IS_MONEY}`, []];
  const found = await db.all(`${ledgers} LIMIT ${FEW_LEDGERS}`, dates);
  if (found.length < FEW_LEDGERS) {
    const lists = [found.map(({ scope }) => scope), statuses].map((list) => JSON.stringify(list));
    return db.records(`SELECT data FROM live WHERE id ${IN_LIST} AND +status ${IN_LIST} ORDER BY sortKey, key LIMIT ?`, [...lists, limit]);
  }
  // One walk of the index for each status, which SQLite merges and stops at the limit.
  const walk = `SELECT data, sortKey FROM live WHERE entity = 'case' AND status = ? AND EXISTS (${ledgers} AND scope = live.id)`;
  const params = statuses.flatMap((status) => [status, ...dates]);
  return db.records(`${statuses.map(() => walk).join(' UNION ALL ')} ORDER BY sortKey LIMIT ?`, [...params, limit]);
};

/** [{ legalCase, totals }] by title, for the cases that have entries. */
export const listCaseTotals = async (db, { filter, period, limit }) => {
  const cases = await casesWithLedger(db, STATUSES[filter], period, limit);
  const caseIds = cases.map(({ id }) => id);
  const sums = groupBy(await readSums(db, caseIds, period), 'scope');
  return cases.map((legalCase) => ({ legalCase, totals: toTotals(sums[legalCase.id]) }));
};

/** The years that have entries, latest first. It steps from each to the one before, and so reads one entry a year. */
export const listYears = async (db) =>
  (
    await db.all(
      `WITH RECURSIVE years (year) AS (
         SELECT '9999' UNION ALL SELECT (SELECT substr(max(sortKey), 1, 4) FROM ${ENTRIES} AND sortKey < year) FROM years WHERE year IS NOT NULL)
       SELECT year FROM years WHERE year < '9999'`
    )
  ).map(({ year }) => year);

export const setDefaultCurrency = async (draft, currency) => savePreferences(draft, await getRecord(draft, PREFERENCES_ID), { currency });
