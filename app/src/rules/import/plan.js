// From rows that have been read and grouped to what an import will write, and what it must tell the user.
import { momentKey } from '../calendar/dates';
import { LIMITS } from '../entities/fields';
import { squash } from '../words/text';
import { IMPORT_FIELDS } from './columns';
import { quoted } from './values';

const differ = (one, other) => Boolean(one && other) && one !== other && squash(one) !== squash(other);

/** One case from its rows. The first row's values stand, and a later row's go into the note where they differ. */
const mergeRows = (rows) => {
  const values = { ...rows[0].values };
  const remarks = [];
  const noteLines = new Set();
  const [hearings, deadlines] = [new Map(), new Map()];
  for (const row of rows) {
    const { hearing } = row;
    row.remarks.forEach((message) => remarks.push({ row: row.row, message }));
    row.noteLines.forEach((line) => noteLines.add(line));
    if (hearing) hearings.set(`${momentKey(hearing)}|${squash(hearing.purpose)}|${squash(hearing.room)}`, hearing);
    for (const deadline of row.deadlines) deadlines.set(`${momentKey(deadline)}|${deadline.description}`, deadline);
    for (const [field, value] of Object.entries(row.values)) {
      values[field] ||= value;
      if (!differ(values[field], value)) continue;
      noteLines.add(`${IMPORT_FIELDS[field]} in row ${row.row}: ${value}`);
      const message = `The same case as row ${rows[0].row}, but its ${IMPORT_FIELDS[field].toLowerCase()} differs. ${quoted(value)} goes into the note.`;
      remarks.push({ row: row.row, message });
    }
  }
  // A case stays in view while any of its rows says that it is running.
  if (rows.some((row) => row.values.status === 'active')) values.status = 'active';
  return { values, note: [...noteLines].join('\n'), hearings: [...hearings.values()], deadlines: [...deadlines.values()], remarks };
};

const findProblem = ({ values, note }) => {
  if (!values.title) return 'The case has no title.';
  return note.length > LIMITS.note ? `The case’s note would be over ${LIMITS.note.toLocaleString('en')} characters.` : undefined;
};

const addCase = (plan, { rows, joined }, today) => {
  const merged = mergeRows(rows);
  const { values, note, hearings, deadlines, remarks } = merged;
  const faulty = rows.find(({ problem }) => problem);
  const shared = faulty ? `Left out with row ${faulty.row}, which is the same case.` : findProblem(merged);
  if (shared) return rows.forEach(({ row, problem }) => plan.problems.push({ row, message: problem ?? shared }));

  const remark = (message) => plan.remarks.push({ row: rows[0].row, message });
  const isClosed = values.status === 'archived';
  const isPast = ({ date }) => date < today;
  remarks.forEach((each) => plan.remarks.push(each));
  if (isClosed && ![...hearings, ...deadlines].every(isPast))
    remark('The case is closed, yet has a date ahead. It is archived, so that date is greyed and stays out of your calendar.');
  if (deadlines.some(isPast))
    remark(isClosed ? 'The case is closed, so its past deadline is marked done.' : 'A deadline has passed, and will be overdue until you tick it.');
  plan.records.push({
    entity: 'case',
    values: { ...values, importedAs: joined.map(({ key }) => key) },
    children: [
      ...hearings.map((hearing) => ({ entity: 'hearing', values: hearing })),
      ...deadlines.map((deadline) => ({ entity: 'deadline', values: { ...deadline, done: isClosed && isPast(deadline) } })),
    ],
    note: note && { text: note },
  });
};

const passOver = (plan, { rows, existing }, timesOn) => {
  plan.existing++;
  const known = `Already in the planner as ${quoted(existing.title)}`;
  for (const { row, values, hearing, deadlines, problem } of rows) {
    const times = hearing && timesOn(existing.id, 'hearing', hearing.date);
    const lacking = [
      hearing && !times && `no hearing on ${momentKey(hearing)}`,
      ...deadlines.map(({ date }) => !timesOn(existing.id, 'deadline', date) && `no deadline on ${date}`),
    ].filter(Boolean);
    if (problem || lacking.length)
      plan.problems.push({ row, message: problem ?? `${known}, which has ${lacking.join(' and ')}. Add it there if it is new.` });
    else if (hearing?.time && !times.includes(hearing.time))
      plan.remarks.push({ row, message: `${known}, whose hearing on ${hearing.date} is not at ${hearing.time}. It stays as it is.` });
    else if (differ(values.title, existing.title) || (values.number && !existing.number))
      plan.remarks.push({ row, message: `${known}, which stays as it is.` });
  }
};

/**
 * { records, existing, problems, remarks }. `records` are the cases to add, as `writeImport` takes them, and `existing` counts those
 * that the planner has; `timesOn(caseId, entity, date)` gives the times of their items. `problems` ([{ row, message }]) are the rows
 * left out, and `remarks` other things to know. A case goes in whole or not at all, so that importing the mended file completes it.
 */
export function* planCases({ groups, timesOn, today }) {
  const plan = { records: [], existing: 0, problems: [], remarks: [] };
  for (const group of groups) yield group.existing ? passOver(plan, group, timesOn) : addCase(plan, group, today);
  return plan;
}
