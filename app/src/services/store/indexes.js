// Keeps the tables that screens query in step with the records, by the difference between each record's old and new rows.
import isEqual from 'lodash/isEqual';
import { isLive } from '../../rules/documents/record';
import { describeEntity, ENTITIES } from '../../rules/entities';
import { kindOf } from '../../rules/items';
import { wordsOf } from '../../rules/words/text';
import { accountTallies } from './accountTallies';
import { forRows } from './sql';
import { updateWatchList } from './watchList';

const agendaRows = (record, key) => {
  const kind = kindOf(record);
  if (!kind) return [];
  const counted = !kind.isCalledOff(record);
  const open = kind.isOpen(record);
  return kind
    .daysOf(record)
    .map(({ date, time = '', continues = false }) => [date, time, key, record.entity, record.caseId, +counted, +(open && !continues), +continues]);
};

const lookupRows = (record, key) =>
  describeEntity(record.entity)
    .lookups(record)
    .filter(([, value]) => value)
    .map(([kind, value]) => [kind, value, key]);

const searchTable = (entity, searchText) => ({
  name: `${entity}Search`,
  columns: '(rowid, words)',
  primaryKey: ['rowid'],
  rowsOf: (record, key) => (record.entity === entity ? [[key, wordsOf(searchText(record)).join(' ')]] : []),
});

export const SEARCH_TABLES = [...ENTITIES]
  .filter(([, { searchText }]) => searchText)
  .map(([entity, { searchText }]) => searchTable(entity, searchText));

const TABLES = [
  { name: 'agenda', columns: '', primaryKey: ['day', 'time', 'key'], rowsOf: agendaRows },
  { name: 'lookups', columns: '', primaryKey: ['kind', 'value', 'key'], rowsOf: lookupRows },
  ...SEARCH_TABLES,
];

const updateTable = async (tx, { name, columns, primaryKey, rowsOf }, changes) => {
  const removed = [];
  const added = [];
  for (const { entry, record } of changes) {
    const before = isLive(entry.stored) ? rowsOf(entry.stored, entry.key) : [];
    const after = isLive(record) ? rowsOf(record, entry.key) : [];
    if (before.length && isEqual(before, after)) continue;
    for (const row of before) removed.push(row.slice(0, primaryKey.length));
    for (const row of after) added.push(row);
  }
  // Without the inner SELECT, SQLite scans the whole table for a list of row values.
  await forRows(tx, removed, (values) => `DELETE FROM ${name} WHERE (${primaryKey}) IN (SELECT * FROM (${values}))`);
  await forRows(tx, added, (values) => `INSERT OR FAIL INTO ${name} ${columns} ${values}`);
};

const updateTallies = async (tx, changes) => {
  const deltas = new Map();
  const addRows = (tallies, sign) => {
    for (const [kind, scope, name, amount] of tallies) {
      const id = `${kind} ${scope} ${name}`;
      if (!deltas.has(id)) deltas.set(id, [kind, scope, name, 0]);
      deltas.get(id)[3] += sign * amount;
    }
  };
  const add = (record, sign) => isLive(record) && addRows([['count', '', record.entity, 1], ...describeEntity(record.entity).tallies(record)], sign);
  addRows(await accountTallies(tx, changes), 1);
  for (const { entry, record } of changes) {
    add(entry.stored, -1);
    add(record, 1);
  }
  const rows = [...deltas.values()].filter((row) => row[3] !== 0);
  await forRows(tx, rows, (values) => `INSERT OR FAIL INTO tallies ${values} ON CONFLICT DO UPDATE SET total = total + excluded.total`);
  const lowered = rows.filter((row) => row[3] < 0).map((row) => row.slice(0, 3));
  await forRows(tx, lowered, (values) => `DELETE FROM tallies WHERE total = 0 AND (kind, scope, name) IN (SELECT * FROM (${values}))`);
};

export const updateIndexes = async (tx, changes) => {
  for (const table of TABLES) await updateTable(tx, table, changes);
  await updateTallies(tx, changes);
  await updateWatchList(tx, changes);
};
