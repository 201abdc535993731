// Which derived tables are up to date. A store keeps the digests of the code that made them: see scripts/helpers/digests.js.
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { DERIVATIONS, TABLES } from '../derived';
import DIGESTS from '../derived/digests.json';
import { readMeta, writeMeta } from './meta';
import { KEPT_TABLES } from './migrations';
import { IN_LIST } from './sql';

export const DERIVED_BY = 'derivedShape';

// The order of the derivations is part of how records are made.
const MADE_BY = { ...DIGESTS, order: Object.keys(DERIVATIONS).filter((name) => !(name in TABLES)) };

/** The names of the derivations that were changed, added or removed since this store's tables were made. */
export const listOutdated = async (db) => {
  const { digests = {} } = (await readMeta(db, DERIVED_BY)) ?? {};
  return union(Object.keys(MADE_BY), Object.keys(digests)).filter((name) => !isEqual(digests[name], MADE_BY[name]));
};

// A full-text table comes before those that it keeps its index in, whose names start with its own, and takes them with it.
const DERIVED = `SELECT type, name FROM sqlite_schema
  WHERE name NOT LIKE 'sqlite%' AND (tbl_name NOT ${IN_LIST} OR (type = 'index' AND tbl_name = 'records')) ORDER BY rootpage`;

const schemaOf = (names) => names.flatMap((name) => DERIVATIONS[name].schema ?? []);

/** Leaves the tables of these derivations empty, and as they are described today. */
export const emptyTables = async (tx, names = Object.keys(DERIVATIONS)) => {
  const others = Object.keys(DERIVATIONS).filter((name) => !names.includes(name));
  const staying = schemaOf(others).map((statement) => statement.match(/^[A-Z ]+ (\w+)/)[1]);
  for (const { type, name } of await tx.all(DERIVED, [JSON.stringify(KEPT_TABLES)]))
    if (!staying.includes(name.split('_')[0])) await tx.all(`DROP ${type} IF EXISTS ${name}`);
  if (!others.length) await tx.all('DELETE FROM records');
  for (const statement of schemaOf(names)) await tx.all(statement);
  await writeMeta(tx, DERIVED_BY, { digests: MADE_BY });
};
