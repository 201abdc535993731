// What the import of cases and of a calendar share. A `file` is { name, bytes }, and `choices` are the user's answers so far.
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import { wallClockAt } from '../../rules/calendar/dates';
import { IN_LIST } from '../store/sql';
import { inTurns, pause } from './inTurns';

const BYTES_A_READ = 2 ** 17;
const ROWS_A_READ = 500;
export const CASES_A_READ = 100;

/** The file that the user picked, whole. */
export const loadFile = async ({ name, size, read }) => {
  const bytes = new Uint8Array(size);
  for (let at = 0; at < size; at += BYTES_A_READ) bytes.set(await read(at, BYTES_A_READ), at);
  return { name, bytes };
};

/** `stage(source, choices)`, a generator, as a function that keeps its last answer for each source: most choices alter only the last stage. */
export const remembered = (stage) => {
  const last = new WeakMap();
  return (source, choices) => {
    if (!isEqual(last.get(source)?.choices, choices)) last.set(source, { choices, answer: inTurns(stage(source, choices)) });
    return last.get(source).answer;
  };
};

const watchForChange = (store) => {
  const watch = { isQuiet: true };
  const stop = store.subscribe(() => {
    watch.isQuiet = false;
    stop();
  });
  return watch;
};

/**
 * `preview(db, today, file, choices)` as `(store, file, choices, db)`, which keeps its last answer until anything in the store changes.
 * So Import, which asks again inside its transaction, seldom has to plan again.
 */
export const keptUntilChange = (preview) => {
  const last = new WeakMap();
  return async (store, file, choices = {}, db = store) => {
    const today = wallClockAt(store.now()).date;
    const kept = last.get(file);
    if (kept?.answer && kept.store === store && kept.watch.isQuiet && kept.today === today && isEqual(kept.choices, choices)) return kept.answer;
    const asked = { store, today, choices, watch: watchForChange(store) };
    last.set(file, asked);
    return (asked.answer = await preview(db, today, file, choices));
  };
};

export const BY_ID = `SELECT data FROM live WHERE id ${IN_LIST}`;

/** The records that `sql` gives for `values`, which it takes as one JSON list, a few hundred at a time. */
export const selectRecords = async (db, sql, values, valuesARead = ROWS_A_READ) => {
  const records = [];
  for (const some of chunk(values, valuesARead)) {
    for (const record of await db.records(sql, [JSON.stringify(some)])) records.push(record);
    await pause();
  }
  return records;
};

/** Every case, active or archived, or every contact. Each also answers to the rows of those that were merged into it. */
export const listAll = async (db, entity) => {
  const { keys } = await db.get(`SELECT json_group_array(key) AS keys FROM live WHERE entity = ? AND status IS NOT NULL`, [entity]);
  const records = await selectRecords(db, `SELECT data FROM records WHERE key ${IN_LIST}`, JSON.parse(keys));
  const merged = groupBy(await db.records('SELECT data FROM merges CROSS JOIN live USING (id)'), 'mergedInto');
  const keysOf = (record) => [record, ...merged[record.id]].flatMap(({ importedAs = [] }) => importedAs);
  return records.map((record) => (merged[record.id] ? { ...record, importedAs: keysOf(record) } : record));
};

function* tally({ records, changes }) {
  const counts = {};
  const count = (name) => (counts[name] = (counts[name] ?? 0) + 1);
  for (const { entity, children = [], note } of records)
    yield [entity, ...children.map((child) => child.entity), ...(note ? ['note'] : [])].forEach(count);
  for (const { ticked, values } of changes) if (ticked && values) count('change');
  return counts;
}

/** How many records of each entity a plan adds, and as `change` how many changes it makes to others. */
export const countImport = (plan) => inTurns(tally(plan));
