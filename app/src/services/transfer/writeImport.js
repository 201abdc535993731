// Writes what an import plans: its new `records`, and its `edits` to those that the planner has.
//   a record  { entity, values, name?, links?, parentId?, leader?, children?, note? }, where `leader` is a hearing that it follows
//   an edit   { record, values, links }
// `links` has the values that are ids, by their path. Each is given as an id, or as a name that starts with "#": one name, one id.
import { toHex } from '@exodus/bytes/hex.js';
import { t } from '@lingui/core/macro';
import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';
import pickBy from 'lodash/pickBy';
import uniqBy from 'lodash/uniqBy';
import { v7 as uuid } from 'uuid';
import { describeEntity } from '../../rules/entities';
import { FATE_FIELDS, isUndated } from '../../rules/hearings';
import { changeOf, sumOfRecord } from '../../rules/import/undo';
import { Refusal } from '../../rules/refusal';
import { digest } from '../cloud/sealing';
import { addFollower } from '../planner/hearings/followers';
import { cancelHearing, setNewDate } from '../planner/hearings/hearings';
import { getRecord } from '../planner/records';
import { requireWhole } from '../sync/position';
import { BY_ID, selectRecords } from './imports';
import { pause } from './inTurns';
import { keepImport } from './pastImports';

const RECORDS_A_STEP = 100;
// The server sees ids. It could guess all that a smaller import holds, and check its guess by them.
const FEWEST_FOR_SHARED_IDS = 10;

// These may hold the planner's own words, which differ with its language.
const WORDED = new Set(['text', 'details', 'description', 'role']);

const withoutWords = (name, value) => (WORDED.has(name) ? undefined : value);

/** Ids that follow from what is written, so that the same import on two devices makes the same records, and not twins. */
const sharedIds = async (db, records) => {
  let sum = '';
  for (const some of chunk(records, RECORDS_A_STEP)) {
    sum = toHex(await digest(sum + JSON.stringify(some, withoutWords)));
    await pause();
  }
  const start = sum.replace(/(.{8})(.{4})(.{3})(.{3})(.{6}).*/, '$1-$2-8$3-8$4-$5');
  // They are taken if this import was made before, and then deleted.
  if (await db.get('SELECT 1 FROM records WHERE id > ? AND id < ? LIMIT 1', [start, `${start}~`])) return uuid;
  let count = 0;
  return () => start + (count++).toString(16).padStart(6, '0');
};

const withLinks = (values, links = {}, idOf) => {
  const linked = { ...values };
  for (const [path, names] of Object.entries(links)) {
    const [name, inner] = path.split('.');
    const ids = Array.isArray(names) ? names.map(idOf) : idOf(names);
    linked[name] = inner ? { ...values[name], [inner]: ids } : ids;
  }
  return linked;
};

/** Most cells are empty, and an absent value is much quicker to check. */
const filledOf = (values) => {
  const filled = {};
  for (const name in values) if (values[name] !== '') filled[name] = values[name];
  return filled;
};

const archiving = (draft, { status }) => status && { archivedAt: status === 'archived' ? draft.stamp.at : null };

/** Returns the new hearing's id. */
const follow = async (draft, leaderId, { date, time, lastDate, ...values }) => {
  const leader = (await draft.existing(leaderId)).stored;
  if (isUndated(leader)) {
    const id = await setNewDate(draft, leader, { date, time, lastDate });
    await draft.update(await getRecord(draft, id), pickBy(values));
    return id;
  }
  const hearing = { ...values, date, time, lastDate };
  // This same import may have cancelled or moved it.
  const stillLeads = leader.state === 'scheduled' && leader.date < date;
  return stillLeads ? addFollower(draft, leader, 'afterId', hearing) : draft.create('hearing', hearing, { parentId: leader.caseId });
};

/** A date is written with what became of it, so that whatever another device decided meanwhile comes up for review. */
const writeEdit = (draft, record, values) => {
  const isHearing = record.entity === 'hearing';
  if (isHearing && values.state) return cancelHearing(draft, record);
  const touchesFate = ['date', 'time', 'lastDate', 'state', 'done'].some((name) => name in values);
  const fate = isHearing ? FATE_FIELDS : [describeEntity(record.entity).dateField];
  return draft.update(record, { ...values, ...archiving(draft, values) }, { rewrite: touchesFate ? fate : [] });
};

/** Gives the ids of the records that it made. */
const writePlan = async (draft, { records, edits }, onProgress) => {
  const nextId = records.length < FEWEST_FOR_SHARED_IDS ? uuid : await sharedIds(draft, records);
  const idOf = memoize((name) => (name.startsWith('#') ? nextId() : name));
  const made = [];

  const add = async ({ entity, name, links, leader, children = [], note, ...record }, parentId = record.parentId) => {
    const values = Object.assign(withLinks(filledOf(record.values), links, idOf), archiving(draft, record.values));
    const id = leader
      ? await follow(draft, leader, values)
      : await draft.create(entity, values, { id: name ? idOf(name) : nextId(), isNew: true, parentId });
    made.push(id);
    for (const child of children) await add(child, id);
    if (note) await add({ entity: 'note', values: { ...note, parentType: entity } }, id);
    await pause();
  };
  const edit = ({ record, values, links }) => writeEdit(draft, record, withLinks(values, links, idOf)).then(pause);

  const steps = [...chunk(edits, RECORDS_A_STEP), ...chunk(records, RECORDS_A_STEP)];
  for (const [index, step] of steps.entries()) {
    await draft.load(step.flatMap(({ record, parentId, leader }) => [record?.id, record?.caseId, parentId, leader].filter(Boolean)));
    for (const each of step) await (each.record ? edit(each) : add(each));
    onProgress?.((index + 1) / steps.length);
  }
  return made;
};

/** See rules/import/undo.js. `watched` are the records that the import may have changed, as they were. */
const journalOf = async (db, made, watched) => {
  const [added, linked] = [{}, {}];
  for (const record of await selectRecords(db, BY_ID, made)) {
    added[record.id] = sumOfRecord(record);
    if (record.caseIds) linked[record.id] = record.caseIds;
    await pause();
  }
  const now = keyBy(
    await selectRecords(
      db,
      BY_ID,
      watched.map(({ id }) => id)
    ),
    'id'
  );
  return { added, linked, changed: watched.map((record) => changeOf(record, now[record.id])) };
};

/**
 * Writes what `preview(draft)` plans, all or nothing, and gives its counts. It is asked for again here, as sync may have brought some
 * of it since the user looked. `onProgress` gets a share from 0 to 1.
 */
export const writeImport = (store, file, preview, onProgress) =>
  store.write(
    async (draft) => {
      draft.markAs('import');
      await requireWhole(draft);
      const { plan } = await preview(draft);
      if (!plan) throw new Refusal(t`Answer the question above first.`);
      const edited = plan.edits.map(({ record }) => record);
      // A hearing that is cancelled lets go of its next one.
      const followers = await selectRecords(
        draft,
        BY_ID,
        edited.flatMap(({ nextHearing }) => nextHearing?.id ?? [])
      );
      const made = await writePlan(draft, plan, onProgress);
      const summary = { id: uuid(), name: file.name, at: draft.stamp.at, counts: plan.counts };
      if (made.length || edited.length) await keepImport(draft, summary, await journalOf(draft, made, uniqBy([...edited, ...followers], 'id')));
      return plan.counts;
    },
    // A closed case arrives with its hearings, and a calendar may hold the past of an archived one.
    { overrideArchive: true }
  );
