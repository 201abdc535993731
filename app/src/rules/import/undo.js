// What Undo import takes back. It goes by an import's journal:
//   added    { [id]: sum }           the records that it made, each with the `sumOfRecord` that it left
//   linked   { [id]: caseIds }       the cases that it gave each contact that it made
//   changed  [{ id, before, after }] the document fields that it changed in other records
import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { fieldsOf, isLive } from '../documents/record';
import { describeEntity, parentIdOf } from '../entities';
import { IMPORT_VALUES } from '../entities/parts/importable';
import { checksum } from './values';

const ID = /[\da-f]{8}-[\da-f-]{27}/g;
// When an item is and what became of it. A change to one of these is taken back only while all stand as the import left them.
const FATE = ['startsAt', 'dueDate', 'lastDate', 'state', 'done'];

const summedOf = memoize((entity) => difference(Object.keys(describeEntity(entity).fields), IMPORT_VALUES).sort());

/** It goes by values and not by who wrote them, so that an edit that was taken back is no work. */
export const sumOfRecord = (record) => {
  const values = [record.entity, parentIdOf(record)];
  for (const name of summedOf(record.entity)) if (name in record) values.push(name, record[name]);
  return checksum(JSON.stringify(values));
};

// A set has no field for a member that it lacks.
const valueOf = (fields, field) => (field in fields ? fields[field] : false);

/** A line of `changed`. */
export const changeOf = (was, is) => {
  const [before, after] = [was, is].map((record) => fieldsOf(record.entity, record));
  const fields = Object.keys(after).filter((field) => !isEqual(valueOf(before, field), after[field]));
  if (fields.some((field) => FATE.includes(field))) fields.push(...FATE.filter((field) => field in after));
  return { id: is.id, before: Object.fromEntries(fields.map((field) => [field, valueOf(before, field)])), after: pick(after, fields) };
};

/** { record, fields, isWorkedOn }: the old values of the fields that are still as the import left them. */
const takeBack = (record, { before, after }) => {
  const now = fieldsOf(record.entity, record);
  const moved = Object.keys(after).filter((field) => !isEqual(valueOf(now, field), after[field]) || record.conflicts?.[field]);
  const isFateMoved = Boolean(record.dispute) || moved.some((field) => FATE.includes(field));
  return {
    record,
    fields: pickBy(before, (_, field) => !moved.includes(field) && !(isFateMoved && FATE.includes(field))),
    isWorkedOn: moved.some((field) => field !== 'importedAs' && !isEqual(valueOf(now, field), before[field])),
  };
};

/**
 * { removed, restored, kept }. `around` are the records in and around the import. `removed` is [{ record, rootId }], `restored`
 * [{ record, fields }], and `kept` the records to name. A case or item that was worked on stays whole, so that it loses no date; so
 * does whatever something that stays refers to.
 */
export function* planUndo({ added, linked, changed }, around) {
  // What the user wrote and deleted counts as work: Recently deleted can give it back only under its parent.
  const records = around.filter((record) => isLive(record) || (parentIdOf(record) in added && added[record.id] !== sumOfRecord(record)));
  const byId = new Map(records.map((record) => [record.id, record]));
  const rootOf = (record) => (parentIdOf(record) in added && byId.has(parentIdOf(record)) ? rootOf(byId.get(parentIdOf(record))) : record);
  const restores = new Map(changed.filter(({ id }) => isLive(byId.get(id))).map((change) => [change.id, takeBack(byId.get(change.id), change)]));
  const [families, staying] = [new Map(), new Set()];
  for (const record of records) {
    const root = rootOf(record);
    if (!families.has(root)) families.set(root, []);
    families.get(root).push(record);
    if (!(record.id in added) || added[record.id] !== sumOfRecord(record) || record.conflicts || record.contested || record.dispute)
      staying.add(root);
    yield;
  }
  const workedOn = new Set(staying);
  for (const root of staying) {
    for (const record of families.get(root)) {
      const fields = pickBy({ ...fieldsOf(record.entity, record), ...restores.get(record.id)?.fields, importedAs: null });
      for (const id of difference(JSON.stringify(fields).match(ID), linked[record.id]))
        if (id in added && byId.has(id)) staying.add(rootOf(byId.get(id)));
    }
    yield;
  }

  const isKeptCase = (id) => id in added && staying.has(byId.get(id));
  const kept = [...staying].filter((root) => root.id in added && isLive(root) && (root.entity !== 'contact' || workedOn.has(root)));
  for (const [id, caseIds] of Object.entries(linked)) {
    const record = byId.get(id);
    if (!record || !(staying.has(record) || caseIds.some(isKeptCase))) continue;
    staying.add(record);
    const links = caseIds.filter((caseId) => record.caseIds.includes(caseId) && (caseId in added || !workedOn.has(record)));
    restores.set(id, { record, fields: Object.fromEntries(links.map((caseId) => [`caseIds.${caseId}`, false])) });
  }
  const restored = [...restores.values()].map(({ record, fields }) => ({
    record,
    fields: pickBy(fields, (_, field) => !isKeptCase(field.split('.')[1])),
  }));
  return {
    removed: [...families].flatMap(([root, family]) => (staying.has(root) ? [] : family.map((record) => ({ record, rootId: root.id })))),
    restored: restored.filter(({ fields }) => !isEmpty(fields)),
    kept: [...kept, ...[...restores.values()].filter(({ isWorkedOn }) => isWorkedOn).map(({ record }) => record)],
  };
}
