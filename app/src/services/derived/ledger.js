// The money totals of all active and of all archived cases. They hang on two records, a ledger entry and its case, so neither
// entity's own `tallies` can give them.
import { isLive } from '../../rules/documents/record';
import { IN_LIST } from '../store/sql';
import { addToTallies } from './tallies';

export const IS_MONEY = `kind IN ('income', 'expense')`;

/** The money tallies of these cases, or of all cases with these statuses. */
export const readSums = (db, scopes) => db.all(`SELECT * FROM tallies WHERE ${IS_MONEY} AND scope ${IN_LIST}`, [JSON.stringify(scopes)]);

/** Tally rows that move what each case's ledger holds so far, when the case is archived, deleted, brought back or first arrives. */
const moveLedgers = async (tx, cases) => {
  const moved = [...cases].filter(([, { from, to }]) => from !== to).map(([id]) => id);
  if (!moved.length) return [];
  const sums = await readSums(tx, moved);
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
  return amounts.map(({ entry, sign }) => [entry.type, statuses.get(entry.caseId), entry.currency, sign * entry.amountMinor]);
};

/** It must run before the other tallies of `changes` are written. */
const update = async (tx, changes) => {
  const cases = new Map();
  const amounts = [];
  for (const change of changes) {
    const [before, after] = [change.before, change.after].map((each) => (isLive(each) ? each : undefined));
    if (change.entity === 'case') cases.set(change.id, { from: before?.status, to: after?.status });
    if (change.entity !== 'ledgerEntry') continue;
    if (before) amounts.push({ entry: before, sign: -1 });
    if (after) amounts.push({ entry: after, sign: 1 });
  }
  // Money whose case is deleted, or has not arrived yet, is in no total.
  await addToTallies(
    tx,
    [...(await moveLedgers(tx, cases)), ...(await countEntries(tx, cases, amounts))].filter(([, status]) => status)
  );
};

export default { update };
