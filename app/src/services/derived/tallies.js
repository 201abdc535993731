// Running totals: how many records there are of each entity, and whatever an entity's own `tallies` add.
import { isLive } from '../../rules/documents/record';
import { describeEntity } from '../../rules/entities';
import { forRows } from '../store/sql';

/** Adds [kind, scope, name, amount] rows to the totals. One that falls to nothing goes. */
export const addToTallies = async (tx, amounts) => {
  const sums = new Map();
  for (const [kind, scope, name, amount] of amounts) {
    const id = `${kind} ${scope} ${name}`;
    if (!sums.has(id)) sums.set(id, [kind, scope, name, 0]);
    sums.get(id)[3] += amount;
  }
  const rows = [...sums.values()].filter((row) => row[3] !== 0);
  await forRows(tx, rows, (values) => `INSERT OR FAIL INTO tallies ${values} ON CONFLICT DO UPDATE SET total = total + excluded.total`);
  const lowered = rows.filter((row) => row[3] < 0).map((row) => row.slice(0, 3));
  await forRows(tx, lowered, (values) => `DELETE FROM tallies WHERE total = 0 AND (kind, scope, name) IN (SELECT * FROM (${values}))`);
};

const talliesOf = (record) =>
  isLive(record) && !record.mergedInto ? [['count', '', record.entity, 1], ...describeEntity(record.entity).tallies(record)] : [];

const negated = ([kind, scope, name, amount]) => [kind, scope, name, -amount];

export default {
  schema: [
    `CREATE TABLE tallies (kind TEXT NOT NULL, scope TEXT NOT NULL, name TEXT NOT NULL, total INTEGER NOT NULL, PRIMARY KEY (kind, scope, name)) WITHOUT ROWID`,
    `CREATE INDEX repeatedPhrases ON tallies (scope, total DESC, name) WHERE kind = 'phrase' AND total > 1`,
  ],
  update: (tx, changes) =>
    addToTallies(
      tx,
      changes.flatMap(({ before, after }) => [...talliesOf(before).map(negated), ...talliesOf(after)])
    ),
};
