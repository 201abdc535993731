// What the import of cases and of a calendar share. A `file` is { name, bytes }, and `choices` are the user's answers so far.
import { toHex } from '@exodus/bytes/hex.js';
import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import { v7 as uuid } from 'uuid';
import { Refusal } from '../../rules/refusal';
import { digest } from '../cloud/sealing';
import { IN_LIST } from '../store/sql';
import { inTurns, pause } from './inTurns';

const BYTES_A_READ = 2 ** 17;
const ROWS_A_READ = 500;
const RECORDS_A_STEP = 100;
// The server sees ids. It could guess all that a smaller import holds, and check its guess by them.
const FEWEST_FOR_SHARED_IDS = 10;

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

/** The rows that `sql` gives for `values`, which it takes as one JSON list, a few hundred at a time. */
export const selectFor = async (db, sql, values, valuesARead = ROWS_A_READ) => {
  const rows = [];
  for (const some of chunk(values, valuesARead)) {
    for (const row of await db.all(sql, [JSON.stringify(some)])) rows.push(row);
    await pause();
  }
  return rows;
};

/** Every case, active or archived. */
export const listAllCases = async (db) => {
  const { keys } = await db.get(`SELECT json_group_array(key) AS keys FROM live WHERE entity = 'case' AND status IN ('active', 'archived')`);
  const cases = [];
  for (const some of chunk(JSON.parse(keys), ROWS_A_READ)) {
    cases.push(...(await db.records(`SELECT data FROM records WHERE key ${IN_LIST}`, [JSON.stringify(some)])));
    await pause();
  }
  return cases;
};

function* tally(records, counts = {}) {
  for (const { entity, children = [], note } of records) {
    for (const name of [entity, ...children.map((child) => child.entity), ...(note ? ['note'] : [])]) counts[name] = (counts[name] ?? 0) + 1;
    yield;
  }
  return counts;
}

/** How many records of each entity an import writes. */
export const countImport = (records) => inTurns(tally(records));

/** Ids that follow from all that is written, so that the same import on two devices makes the same records, and not twins. */
const sharedIds = async (db, records) => {
  let sum = '';
  for (const some of chunk(records, RECORDS_A_STEP)) {
    sum = toHex(await digest(sum + JSON.stringify(some)));
    await pause();
  }
  const start = sum.replace(/(.{8})(.{4})(.{3})(.{3})(.{6}).*/, '$1-$2-8$3-8$4-$5');
  // They are taken if this import was made before, and then deleted.
  if (await db.get('SELECT 1 FROM records WHERE id > ? AND id < ? LIMIT 1', [start, `${start}~`])) return uuid;
  let count = 0;
  return () => start + (count++).toString(16).padStart(6, '0');
};

/**
 * Writes what `preview(draft)` plans, all or nothing, and gives its counts. It is planned again here, as sync may have brought some
 * of it since the user looked. A planned record is { entity, values, parentId?, children?, note?, series? }, where records of one
 * `series` get one `seriesId`. `onProgress` gets a share from 0 to 1.
 */
export const writeImport = (store, preview, onProgress) =>
  store.write(
    async (draft) => {
      const { plan } = await preview(draft);
      if (!plan) throw new Refusal('Answer the question above first.');
      const nextId = plan.records.length < FEWEST_FOR_SHARED_IDS ? uuid : await sharedIds(draft, plan.records);
      const seriesIds = new Map();

      const write = async ({ entity, values, children = [], note, series }, parentId) => {
        if (series && !seriesIds.has(series)) seriesIds.set(series, nextId());
        const made = { ...(series && { seriesId: seriesIds.get(series) }), ...(values.status === 'archived' && { archivedAt: store.now() }) };
        const id = await draft.create(entity, { ...values, ...made }, { id: nextId(), isNew: true, parentId });
        await pause();
        for (const child of children) await write(child, id);
        if (note) await write({ entity: 'note', values: { ...note, parentType: entity } }, id);
      };
      const steps = chunk(plan.records, RECORDS_A_STEP);
      for (const [index, records] of steps.entries()) {
        await draft.load(records.flatMap(({ parentId }) => parentId ?? []));
        for (const record of records) await write(record, record.parentId);
        await draft.flush();
        onProgress?.((index + 1) / steps.length);
      }
      return plan.counts;
    },
    // A closed case arrives with its hearings, and a calendar may hold the past of an archived one.
    { overrideArchive: true }
  );
