// From rows that have been read and grouped to what an import will write, and what it must tell the user.
import { t } from '@lingui/core/macro';
import once from 'lodash/once';
import partition from 'lodash/partition';
import { momentKey } from '../calendar/dates';
import { LIMITS } from '../entities/fields';
import { numeral } from '../words/phrases';
import { joinParts, squash } from '../words/text';
import { openChanges } from './changes';
import { IMPORT_FIELD_NAMES } from './fieldNames';
import { labelledLine, newNote, textOf } from './noteLines';
import { planContacts } from './people';
import { updateCase } from './update';
import { quoted, sumOf } from './values';

const differ = (one, other) => Boolean(one && other) && one !== other && squash(one) !== squash(other);

/** One case from its rows. The first row's values stand, and a later row's go into the note where they differ. */
const mergeRows = (rows) => {
  const values = { ...rows[0].values };
  const remarks = [];
  const noteLines = new Map();
  const note = (line) => noteLines.set(line.key, line);
  const [hearings, deadlines] = [new Map(), new Map()];
  for (const row of rows) {
    row.remarks.forEach((message) => remarks.push({ row: row.row, message }));
    row.noteLines.forEach(note);
    for (const hearing of row.hearings) hearings.set(`${momentKey(hearing)}|${squash(hearing.purpose)}|${squash(hearing.room)}`, hearing);
    for (const deadline of row.deadlines) deadlines.set(`${momentKey(deadline)}|${deadline.description}`, deadline);
    for (const [field, value] of row === rows[0] ? [] : Object.entries(row.values)) {
      values[field] ||= value;
      if (field === 'status' || !differ(values[field], value)) continue;
      const column = IMPORT_FIELD_NAMES[field]();
      note(labelledLine(`${field} ${row.row}`, t`${column} in row ${{ row: row.row }}`, value));
      const message = t`The same case as row ${{ row: rows[0].row }}, but “${column}” differs. ${{ text: quoted(value) }} goes into the note.`;
      remarks.push({ row: row.row, message });
    }
  }
  // A case stays in view while any of its rows says that it is running.
  const [running, closed] = ['active', 'archived'].map((status) => rows.find((row) => row.values.status === status));
  if (running) values.status = 'active';
  if (running && closed)
    remarks.push({ row: closed.row, message: t`The case is active all the same, as row ${{ row: running.row }} says that it is running.` });
  // In a list with a row for each hearing, one row's previous date is another's hearing.
  const [behind, listed] = partition([...hearings.values()], 'isBehind');
  const [pastDates, listedDates] = [behind, listed].map((some) => new Set(some.map(({ date }) => date)));
  const all = [
    ...listed.map((hearing) => ({ ...hearing, isBehind: pastDates.has(hearing.date) })),
    ...behind.filter(({ date }) => !listedDates.has(date)),
  ];
  return { values, note: [...noteLines.values()], hearings: all, deadlines: [...deadlines.values()], remarks };
};

const findProblem = ({ values, note }, existing) => {
  if (!values.title && !existing) return t`The case has no title.`;
  return textOf(note).length > LIMITS.note ? t`The case’s note would be over ${{ most: numeral(LIMITS.note) }} characters.` : undefined;
};

/** Each remembers its cells, so that it is known again after the user has moved or renamed it. */
const itemsOf = ({ values: { status }, hearings, deadlines }, today) => {
  const item = (entity, { knownBy, ...values }) => ({
    entity,
    values: { ...values, importedAs: [sumOf([entity, values.date, values.purpose ?? knownBy])] },
  });
  return [
    ...hearings.map(({ isBehind, ...hearing }) => item('hearing', isBehind && hearing.date <= today ? { ...hearing, state: 'held' } : hearing)),
    ...deadlines.map((deadline) => item('deadline', { ...deadline, done: status === 'archived' && deadline.date < today })),
  ];
};

const addCase = (merged, joined, { today, remark }) => {
  const { values, note, hearings, deadlines } = merged;
  const isClosed = values.status === 'archived';
  const isPast = ({ date }) => date < today;
  if (isClosed && ![...hearings, ...deadlines].every(isPast))
    remark(t`The case is closed, yet has a date ahead. It is archived, so that date is greyed and stays out of your calendar.`);
  if (deadlines.some(isPast))
    remark(isClosed ? t`The case is closed, so its past deadline is marked done.` : t`A deadline has passed, and will be overdue until you tick it.`);
  if (hearings.some(({ isBehind, date }) => isBehind && date > today)) remark(t`The previous date lies ahead, so that hearing is still scheduled.`);
  return {
    entity: 'case',
    name: `#case ${joined[0].key}`,
    values: { ...values, status: values.status || 'active', importedAs: joined.map(({ key }) => key) },
    children: itemsOf(merged, today),
    note: newNote(note),
  };
};

/**
 * { records, edits, changes, existing, problems, remarks }. `records` and `edits` are as `writeImport` takes them, `changes` are
 * offered for what the planner has, and `existing` counts its cases. `problems` ([{ row, message }]) are the rows left out, and
 * `remarks` other things to know. A case goes in whole or not at all, so that importing the mended file completes it.
 * `heldBy(caseId)` gives what `updateCase` compares with.
 */
export function* planCases({ groups, heldBy, contacts, roles, ticks, today }) {
  const plan = { records: [], existing: 0, problems: [], remarks: [] };
  const changes = openChanges(ticks);
  const cases = [];
  for (const group of groups) {
    yield;
    const { rows, existing, joined } = group;
    if (existing) plan.existing++;
    const merged = mergeRows(rows);
    const faulty = rows.find(({ problem }) => problem);
    const shared = faulty ? t`Left out with row ${{ row: faulty.row }}, which is the same case.` : findProblem(merged, existing);
    if (shared) {
      rows.forEach(({ row, problem }) => plan.problems.push({ row, message: problem ?? shared }));
      continue;
    }
    // Of a case that the planner has, how its rows were read matters only once they bring something new.
    const tellHowRead = once(() => merged.remarks.forEach((each) => plan.remarks.push(each)));
    const remark = (message) => plan.remarks.push({ row: rows[0].row, message });
    const people = rows.flatMap((row) => row.people);
    if (existing) {
      const isActive = existing.status === 'active';
      const about = joinParts(existing.title, existing.number ?? existing.reference, !isActive && t`Archived`);
      const offer = (change) => {
        tellHowRead();
        return changes.offer({ ...change, about, isSafe: change.isSafe && isActive });
      };
      const added = updateCase(existing, { ...merged, children: itemsOf(merged, today) }, { held: heldBy(existing.id), today, offer, remark });
      added.forEach((record) => plan.records.push(record));
      changes.remember(
        existing,
        joined.filter(({ id }) => id !== squash(existing.id)).map(({ key }) => key)
      );
      cases.push({ people, existing, offer });
    } else {
      tellHowRead();
      const planned = addCase(merged, joined, { today, remark });
      plan.records.push(planned);
      cases.push({ people, planned });
    }
  }
  const people = yield* planContacts(cases, { contacts, roles }, changes);
  return { ...plan, records: plan.records.concat(people), ...changes.list() };
}
