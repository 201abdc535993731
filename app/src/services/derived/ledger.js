// The money totals of all active and of all archived cases. They hang on two records, a ledger entry and its case, so neither
// entity's own `tallies` can give them.
import { isLive } from '../../rules/documents/record';
import { moneyTalliesOf } from '../../rules/entities/ledgerEntry';
import { isSample } from '../../rules/sample';
import { IN_LIST } from '../store/sql';
import { addToTallies } from './tallies';

export const IS_MONEY = `kind IN ('income', 'expense')`;

const OF_ALL_TIME = `'income', 'expense', 'unpaid', 'disputed'`;
const OF_A_DAY = `'incomeOn', 'expenseOn', 'unpaidOn', 'disputedOn'`;
const IN_PERIOD = `tallies.kind IN (${OF_A_DAY}) AND scope ${IN_LIST} AND name BETWEEN ? AND ? || '~'`;

/** [{ kind, scope, currency, total }] of these cases, or of all cases with these statuses. A period is added up from its days. */
export const readSums = (db, scopes, period) =>
  period
    ? db.all(
        `SELECT replace(kind, 'On', '') AS kind, scope, substr(name, 12, 3) AS currency, sum(total) AS total FROM tallies
         WHERE ${IN_PERIOD} GROUP BY tallies.kind, scope, currency`,
        [JSON.stringify(scopes), period.from, period.to]
      )
    : db.all(`SELECT kind, scope, name AS currency, total FROM tallies WHERE kind IN (${OF_ALL_TIME}) AND scope ${IN_LIST}`, [
        JSON.stringify(scopes),
      ]);

const PART_OF_NAME = { month: 'substr(name, 1, 7)', category: 'substr(name, 16)' };

/** [{ kind, part, currency, total }], where `part` is a 'month' or a 'category', as `by` says. */
export const readSplitSums = (db, scopes, { from, to }, by) =>
  db.all(
    `SELECT replace(kind, 'On', '') AS kind, ${PART_OF_NAME[by]} AS part, substr(name, 12, 3) AS currency, sum(total) AS total FROM tallies
     WHERE ${IN_PERIOD} GROUP BY tallies.kind, part, currency`,
    [JSON.stringify(scopes), from, to]
  );

/** Tally rows that move what each case's ledger holds so far, when the case is archived, deleted, brought back or first arrives. */
const moveLedgers = async (tx, cases) => {
  const moved = [...cases].filter(([, { from, to }]) => from !== to).map(([id]) => id);
  if (!moved.length) return [];
  const sums = await tx.all(`SELECT * FROM tallies WHERE kind IN (${OF_ALL_TIME}, ${OF_A_DAY}) AND scope ${IN_LIST}`, [JSON.stringify(moved)]);
  return sums.flatMap(({ kind, scope, name, total }) => [
    [kind, cases.get(scope).from, name, -total],
    [kind, cases.get(scope).to, name, total],
  ]);
};

const countEntries = async (tx, cases, amounts) => {
  if (!amounts.length) return [];
  const caseIds = [...new Set(amounts.map(({ entry }) => entry.caseId))];
  const stored = await tx.all(`SELECT id, status FROM live WHERE id ${IN_LIST}`, [JSON.stringify(caseIds)]);
  const statuses = new Map([...stored.map(({ id, status }) => [id, status]), ...[...cases].map(([id, { to }]) => [id, to])]);
  return amounts.flatMap(({ entry, sign }) =>
    moneyTalliesOf(entry, statuses.get(entry.caseId)).map(([kind, status, name, amount]) => [kind, status, name, sign * amount])
  );
};

/** It must run before the other tallies of `changes` are written. */
const update = async (tx, changes) => {
  const cases = new Map();
  const amounts = [];
  for (const change of changes) {
    if (change.entity !== 'case' && change.entity !== 'ledgerEntry') continue;
    const [before, after] = [change.before, change.after].map((each) => (isLive(each) && !isSample(each) ? each : undefined));
    if (change.entity === 'case') {
      cases.set(change.id, { from: before?.status, to: after?.status });
      continue;
    }
    if (before) amounts.push({ entry: before, sign: -1 });
    if (after) amounts.push({ entry: after, sign: 1 });
  }
  // Money whose case is deleted, has not arrived yet or is the sample's, is in no total.
  await addToTallies(
    tx,
    [...(await moveLedgers(tx, cases)), ...(await countEntries(tx, cases, amounts))].filter(([, status]) => status)
  );
};

export default {
  schema: [`CREATE INDEX ledgerByDate ON records (sortKey, parentId) WHERE entity = 'ledgerEntry' AND deletedAt IS NULL`],
  update,
};
