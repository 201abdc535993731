// What an edit of one date of a series means for the others. A change that goes on to those that follow is remembered as
// { by, seq, at, deviceName, was, values, knew }: its stamp, the date that it was made on as that stood, and the lengthenings that it knew of.
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';
import { editDocument, hasSeen } from '../documents/document';
import { fieldsOf, toRecord } from '../documents/record';
import { describeEntity } from '../entities';
import { aspectsOf, changesBetween } from '../history/aspects';
import { addDays, daysBetween } from './dates';
import { dateAfter, ownValuesOf, startingOn, WHEN } from './repeats';

const nameOf = ({ by, seq }) => `${by}/${seq}`;

/** Those of a form's `values` that differ from what it showed. */
export const changesTo = (shown, values) => {
  const before = ownValuesOf(shown);
  const given = mapValues(values, (value) => value ?? null);
  return pickBy(given, (value, name) => name in before && !isEqual(value, before[name]));
};

const movesIt = (changes) => WHEN.some((name) => name in changes);

const orNull = (values) => (isEmpty(values) ? null : values);

/** What `shown` is to remember of `changes` that were made to it alone, or with those `following`. */
export const marksFor = (shown, changes, following) => {
  const replaced = { ...omit(pick(ownValuesOf(shown), Object.keys(changes)), WHEN), ...shown.ofSeries };
  const differs = (value, name) => !(name in changes && (following || isEqual(value, changes[name])));
  return {
    ofSeries: orNull(pickBy(replaced, differs)),
    ...(movesIt(changes) && { movedAlone: !following || (!changes.date && shown.movedAlone) || null }),
  };
};

/** What a later `member` takes of `changes` to `shown`. One that was moved alone keeps its date and time. */
export const carryOver = (shown, changes, member) => {
  const carried = omit(changes, WHEN);
  for (const name of describeEntity(shown.entity).sets.filter((set) => set in changes)) {
    const isDropped = (id) => shown[name].includes(id) && !changes[name].includes(id);
    carried[name] = uniq([...member[name], ...changes[name].filter((id) => !shown[name].includes(id))]).filter((id) => !isDropped(id));
  }
  if (!movesIt(changes)) return carried;
  // Its length goes with its time: a whole day has none.
  if (member.movedAlone) return pickBy(carried, (value, name) => name !== 'durationMin' || (value && member.time));

  const moved = { ...shown, ...changes };
  const isInStep = member.repeat === shown.repeat && !shown.movedAlone;
  const newDate = isInStep
    ? dateAfter(moved.date, member.seriesWeek - shown.seriesWeek, shown.repeat)
    : addDays(member.date, daysBetween(shown.date, moved.date));
  return { ...carried, ...pick(changes, 'time', 'lastDate'), ...startingOn(moved, changes.date ? newDate : member.date) };
};

export const describeChange = (shown, values, { members, deleted }, stamp) => ({
  ...pick(stamp, 'by', 'seq', 'at', 'deviceName'),
  was: pick({ ...shown, ...ownValuesOf(shown) }, 'entity', 'state', 'seriesWeek', 'repeat', 'movedAlone', WHEN, Object.keys(values)),
  values,
  knew: uniq([...members, ...deleted].flatMap(({ added }) => added?.name ?? [])),
});

/** The `added` of each date that one lengthening makes or brings back. */
export const describeLengthening = ({ changes }, stamp) => ({ name: nameOf(stamp), knew: changes.map(nameOf) });

const knewOfEachOther = (added, change) => change.knew.includes(added.name) || added.knew.includes(nameOf(change));

/** Two devices may each have added the date, so each `added` in its document counts. */
const hasMissed = (member, { edits, seen }, change) =>
  Boolean(member.added) &&
  !edits.some(({ values: { added } }) => added && knewOfEachOther(added, change)) &&
  !hasSeen(seen, change) &&
  member.seriesWeek > change.was.seriesWeek &&
  ['entity', 'state'].every((name) => member[name] === change.was[name]);

/** A date's `added` once it has taken a `change`. What it `took` is for its History, after all that it had been given before. */
const addedAfter = (member, change, carried) => {
  const { knew, took = [], name } = member.added;
  const changes = changesBetween([aspectsOf(member)], aspectsOf({ ...member, ...carried }));
  const at = Math.max(change.at, member.updatedAt + 1, ...took.map((earlier) => earlier.at + 1));
  const isTold = !isEmpty(changes) && member.entity !== 'personalEntry';
  return { name, knew: [...knew, nameOf(change)], took: isTold ? [...took, { at, device: change.deviceName ?? null, changes }] : took };
};

/**
 * A date's document with a `change` that was made while another device added it. Every device makes the same edit. It replaces only
 * what the series said before, so a value that the date was given meanwhile comes up for review. Nobody makes public what they
 * have not seen.
 */
export const catchUp = (slot, change) => {
  const member = toRecord(slot);
  const stamp = { by: nameOf(change), seq: 1, at: change.at };
  if (!hasMissed(member, slot.document, change) || hasSeen(slot.document.seen, stamp)) return slot.document;
  const { was } = change;
  const values = change.values.shared ? omit(change.values, 'shared') : change.values;
  const fieldsWith = (carried) => ({ ...fieldsOf(member.entity, { ...member, ...carried }), parent: carried?.caseId ?? member.caseId });
  const carried = carryOver(was, values, member);
  const [held, wanted] = [fieldsWith(), fieldsWith({ ...carried, added: addedAfter(member, change, carried) })];
  const formerly = fieldsWith(carryOver({ ...was, ...values }, pick(was, Object.keys(values)), member));
  const written = pickBy({ ...mapValues(held, () => false), ...wanted }, (value, field) => !isEqual(value, held[field]));
  // A user who reopened the date went by the day that it had.
  const isConfirmed = (edit, field) => field === 'startsAt' && edit.values.state && !edit.values.series;
  return editDocument(slot.document, stamp, written, (edit, field, value) => isEqual(value, formerly[field]) && !isConfirmed(edit, field));
};
