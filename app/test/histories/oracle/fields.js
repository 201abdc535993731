// Invariant 1 for every field that an entity describes, and for a record's case and kind. A value that an action gave a field is
// owed until an action takes it off some user's screen.
import assert from 'assert';
import difference from 'lodash/difference';
import dropRightWhile from 'lodash/dropRightWhile';
import isNil from 'lodash/isNil';
import mapKeys from 'lodash/mapKeys';
import memoize from 'lodash/memoize';
import union from 'lodash/union';
import uniq from 'lodash/uniq';
import { neededBy, valuesAsKind } from '../../../src/rules/documents/kinds';
import { PLACE_FIELDS } from '../../../src/rules/documents/record';
import { describeEntity } from '../../../src/rules/entities';

const EMPTY = 'null';
const MOMENT = ['date', 'time'];

/** Beside another device's value, these are not asked about: they go with the kind. */
const WEAKEST = { parent: EMPTY, startsAt: EMPTY, entity: '"todo"' };

const write = (values) => JSON.stringify(dropRightWhile(values, isNil)).slice(1, -1) || EMPTY;

/** What each kind of item calls otherwise goes by a hearing's name for it. */
const commonName = ({ entity }, name) =>
  describeEntity(entity).dateField || entity === 'todo' ? Object.keys(valuesAsKind({ [name]: true }, 'hearing'))[0] : name;

/** By name, what a record says: its winning value and any rivals, as text. A group is one value, and so is each member of a set. */
const readFields = memoize((record) => {
  const { singles, groups, sets, quiet, parentKey, dateField } = describeEntity(record.entity);
  const rivalsIn = (field) => record.conflicts?.[field]?.map(({ value }) => value) ?? [];
  const read = {};
  const readSingle = (name, value) => (read[name] = uniq([value, ...rivalsIn(name)].map((each) => write([each]))));
  if (record.entity !== 'personalEntry') readSingle('parent', record[parentKey]);
  readSingle('entity', record.entity);
  for (const name of union(singles, difference(quiet, sets))) readSingle(name, record[name]);
  for (const [field, names] of Object.entries(groups)) {
    const rivals = [names.map((name) => record[name]), ...rivalsIn(field)];
    const only = (wanted) => uniq(rivals.map((values) => write(wanted.map((name) => values?.[names.indexOf(name)]))));
    read[field] = only(field === dateField ? MOMENT : difference(names, quiet));
    if (field === dateField && names.length > MOMENT.length) read.lastDay = only(difference(names, MOMENT));
  }
  for (const name of sets) {
    for (const member of record[name]) read[`${name}.${member}`] = ['true'];
    for (const field in record.conflicts) if (field.startsWith(`${name}.`)) read[field] = ['true', EMPTY];
  }
  return mapKeys(read, (_, name) => commonName(record, name));
});
readFields.cache = new WeakMap();

const hasField = (record, name) => name in readFields(record) || describeEntity(record.entity).sets.includes(name.split('.')[0]);

const valuesOf = (record, name) => (record ? (readFields(record)[name] ?? [EMPTY]) : []);

/** Whether its kind allows no such value: a meeting cannot be postponed, nor lack a duration. */
const isForeign = (record, name, value) =>
  name === 'state'
    ? !describeEntity(record.entity).fields.state?.safeParse(JSON.parse(value)).success
    : value === EMPTY && neededBy(record.entity).some((needed) => commonName(record, needed) === name);

const namesIn = (...records) => union(...records.filter(Boolean).map((record) => Object.keys(readFields(record))));

const checkSet = (before, after, { shown, changes }) => {
  const [was, is] = [before.own.get(shown.id), after.own.get(shown.id)];
  if (was.entity !== shown.entity) return;
  for (const name in changes) assert.deepEqual(is[name], changes[name], `Invariant 1: the ${name} of ${shown.id} was not saved`);
  const edited = { ...shown, ...changes };
  for (const name of difference(namesIn(was), describeEntity(shown.entity).quiet)) {
    const [[old], [wanted]] = [valuesOf(shown, name), valuesOf(edited, name)];
    const dropped = difference(valuesOf(was, name), valuesOf(is, name), old === wanted ? [] : [EMPTY, old]);
    assert.deepEqual(dropped, [], `Invariant 1: an edit took away a ${name} of ${shown.id} that its user did not replace`);
  }
};

export class Fields {
  /** By record id, then by name: { owed, written, replaced }. */
  records = new Map();
  /** By record id, the devices that have written to it. */
  writers = new Map();
  /** The records that anybody has deleted. */
  mortal = new Set();

  /** The records that were edited as another kind, and so may hold values that no screen showed then. */
  writtenUnseen = new Set();
  /** [id, survivor's id] */
  merges = [];
  onwardChanges = [];
  /** By id, each record as it was when it left its series. */
  formerDates = new Map();

  /** Whether a change to its series was meant for it too, though its user did not have it on screen. */
  wasReached({ id, seriesId, added }, name) {
    return this.onwardChanges.some(
      (change) => change.seriesId === seriesId && change.names.has(name) && change.seen.get(id)?.added?.name !== added?.name
    );
  }

  /** Whether a user replaced it on a record that has passed it on to this one by a merge. */
  wasReplacedAtSource(id, name, value) {
    return this.merges.some(([from, into]) => into === id && this.trackOf(from, name).replaced.has(value));
  }

  trackOf(id, name) {
    if (!this.records.has(id)) this.records.set(id, {});
    return (this.records.get(id)[name] ??= { owed: new Set(), written: new Set([EMPTY]), replaced: new Set() });
  }

  isOwed(id, name, value) {
    return Boolean(this.records.get(id)?.[name]?.owed.has(write([value])));
  }

  acted({ device, before, after }, { sets, restores, goesOnIn, asOtherKind }) {
    if (sets) checkSet(before, after, sets);
    if (asOtherKind) this.writtenUnseen.add(asOtherKind);
    const onward = { seriesId: goesOnIn, seen: before.live, names: new Set(['added']) };
    if (goesOnIn) this.onwardChanges.push(onward);
    for (const [id, is] of after.own) {
      const was = before.own.get(id);
      if (is.deletedAt) this.mortal.add(id);
      if (is.mergedInto) this.merges.push([id, is.mergedInto]);
      if (was === is) continue;
      if (was?.seriesId && !is.seriesId) this.formerDates.set(id, was);
      this.writers.set(id, union(this.writers.get(id), [device]));
      // A record that is restored on a device that never had it gives way to the account's copy.
      const mayYield = restores && after.unsent.has(id);
      // An answer about the kind, or its Undo, writes nothing else, though the other fields may then read otherwise.
      const isReread = (name) => name !== 'entity' && !restores && was && (was.conflicts?.entity || is.conflicts?.entity) && was.entity !== is.entity;
      // A restore also takes away what its kind hides.
      for (const [name, { owed }] of restores ? Object.entries(this.records.get(id) ?? {}) : []) if (!hasField(is, name)) owed.clear();
      for (const name of namesIn(was, is)) {
        const [old, now] = [valuesOf(was, name), valuesOf(is, name)];
        const track = this.trackOf(id, name);
        for (const value of difference(old, now)) {
          track.owed.delete(value);
          track.replaced.add(value);
        }
        for (const value of difference(now, was ? old : [EMPTY])) {
          track.written.add(value);
          if (!mayYield && !isReread(name) && (was || !PLACE_FIELDS.includes(name)) && value !== WEAKEST[name]) track.owed.add(value);
          onward.names.add(name);
        }
        // A change of kind makes what a hearing inherited its own, though the new kind may hide it.
        if (was && was.entity !== is.entity) for (const value of valuesOf(before.live.get(id), name)) track.written.add(value);
        // It waits for the answer about the kind, and no longer.
        if (was && (restores || !is.conflicts?.entity))
          for (const value of track.owed) if (isForeign(was, name, value) && !now.includes(value)) track.owed.delete(value);
        // A change of kind hides it, or shows it again.
        if (was && hasField(was, name) !== hasField(is, name)) track.owed.clear();
      }
    }
  }

  ninetyDaysPassed() {
    for (const id of this.mortal) for (const { owed } of Object.values(this.records.get(id) ?? {})) owed.clear();
  }

  keepOnlyWhatIsOn(screens) {
    for (const [id, tracks] of this.records) {
      for (const [name, { owed, replaced }] of Object.entries(tracks)) {
        const held = screens.flatMap(({ own }) => valuesOf(own.get(id), name));
        for (const value of owed) if (!held.includes(value) || replaced.has(value)) owed.delete(value);
      }
    }
  }

  check({ own }, device, { oversized }) {
    for (const [id, record] of own) {
      if (oversized.has(id)) continue;
      const { quiet } = describeEntity(record.entity);
      for (const [name, { owed, written }] of Object.entries(this.records.get(id) ?? {})) {
        if (!hasField(record, name) || this.wasReached(this.formerDates.get(id) ?? record, name)) continue;
        const shown = valuesOf(record, name);
        // Nobody is asked about bookkeeping: of what several devices wrote, any may stand.
        const lacking =
          quiet.includes(name) && this.writers.get(id).length > 1
            ? []
            : difference([...owed], shown).filter((value) => !isForeign(record, name, value) && !this.wasReplacedAtSource(id, name, value));
        assert.deepEqual(lacking, [], `Invariant 1: the ${name} of ${id} lacks a value that nobody replaced`);
        if (this.writtenUnseen.has(id) || this.merges.some(([, into]) => into === id)) continue;
        assert.deepEqual(difference(shown, [...written]), [], `Invariant 1: the ${name} of ${id} has a value that nobody wrote`);
      }
    }
  }
}
