// A restore is made of ordinary edits. A plan is what to write to one record: { [field]: [winner, ...rivals] }.
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import union from 'lodash/union';
import { describeEntity } from '../entities';
import { editDocument, isTombstone } from './document';
import { documentAsKind } from './kinds';
import { PLACE_FIELDS } from './record';
import { candidatesOf, fieldsIn, toSnapshotRecord } from './snapshot';

/** Rival values must come from different edits, so a restore takes this many `seq`s, ending with its stamp's. */
export const SEQS_OF_A_RESTORE = 1000;

// Well inside the 90 days for which the tombstones that an undo revives are kept.
export const UNDO_DAYS = 30;

const RESTORE = 'restore-';

/** A restore edits as a device of its own, and its `seq` is the time at which its snapshot was made. */
export const restoreStamp = (name, madeAt, at) => ({ by: RESTORE + name, seq: Math.max(madeAt, SEQS_OF_A_RESTORE), at });

export const isRestore = (by) => by.startsWith(RESTORE);

export const CLOSING_FIELDS = ['state', 'done'];

const planFor = (wanted, fields) => Object.fromEntries(fields.map((field) => [field, candidatesOf(wanted, field)]));

/** What a slot says, in the names of a `kind`. If it has another, also what it would say as that one, which hides and shows other values. */
const readingsOf = (slot, kind) => {
  if (slot.entity === kind) return [toSnapshotRecord(slot)];
  const documents = [documentAsKind(slot.document, kind), editDocument(slot.document, restoreStamp('', 0, 0), { entity: kind }, () => true)];
  return documents.map((document) => toSnapshotRecord({ ...slot, document }));
};

/** The plan that makes `slot` say what `wanted`, a snapshot record, says; nothing if it does already. Either may be missing. */
export const planRestore = (slot, wanted) => {
  if (!wanted) return isTombstone(slot.document) ? undefined : { deleted: [true] };
  if (!slot) return planFor(wanted, [...fieldsIn(wanted), 'deleted']);

  const readings = readingsOf(slot, wanted.entity);
  const fields = union(PLACE_FIELDS, ...readings.map(fieldsIn), fieldsIn(wanted)).filter(
    (field) => !wanted.untold?.includes(field) && readings.some((held) => !isEqual(candidatesOf(held, field), candidatesOf(wanted, field)))
  );
  // As when the user postpones or ticks an item: a date changed elsewhere meanwhile must show as a conflict.
  const { dateField } = describeEntity(wanted.entity);
  if (dateField && fields.some((field) => CLOSING_FIELDS.includes(field))) fields.push(dateField);
  return fields.length ? planFor(wanted, fields) : undefined;
};

/** Writes the weakest rivals first and the winners last, each rank as an edit of its own that replaces all that was there before. */
export const applyPlan = (document, plan, stamp) => {
  const ranks = [];
  for (const field in plan) plan[field].forEach((value, rank) => ((ranks[rank] ??= {})[field] = value));
  const firstSeq = stamp.seq - ranks.length + 1;
  const isOlder = (edit) => edit.by !== stamp.by || edit.seq < firstSeq;
  const edited = ranks.reduceRight((result, values, rank) => editDocument(result, { ...stamp, seq: stamp.seq - rank }, values, isOlder), document);
  // Like any edit, it says that the record is wanted, so that a deletion made elsewhere meanwhile is contested.
  return plan.deleted ? edited : editDocument(edited, stamp, { deleted: false }, (edit, field, deleted) => !deleted);
};

/**
 * For a record that a restore wrote on a device that had never seen the `account`'s copy of it. What the account has written since
 * the snapshot stands, and the restore deletes nothing of the account's. A value that differs from an earlier one stays, and so is a conflict.
 */
export const yieldToAccount = (local, account) => {
  const devices = Object.keys(local.seen);
  if (!devices.some(isRestore) || devices.some((by) => by in account.seen)) return local;

  const yielded = (edit) => {
    const madeAt = local.seen[edit.by];
    const writtenSince = (field) => account.edits.some(({ at, values }) => field in values && at >= madeAt);
    const isOutdated = (value, field) =>
      (field === 'deleted' ? value : writtenSince(field)) || account.edits.some(({ values }) => isEqual(values[field], value));
    const values = isTombstone(local) || (isTombstone(account) && writtenSince('deleted')) ? {} : omitBy(edit.values, isOutdated);
    return { ...edit, at: edit.seq, values };
  };
  const edits = local.edits.map((edit) => (isRestore(edit.by) ? yielded(edit) : edit)).filter(({ values }) => !isEmpty(values));
  return { ...local, edits, seen: omitBy(local.seen, (_, by) => isRestore(by) && !edits.some((edit) => edit.by === by)) };
};
