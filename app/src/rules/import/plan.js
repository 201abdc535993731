// From rows that have been read to what an import will write, and what it must tell the user.
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { momentKey } from '../calendar/dates';
import { LIMITS } from '../entities/fields';
import { squash } from '../words/text';
import { IMPORT_FIELDS } from './columns';
import { quoted } from './rows';
import { CaseIndex, hasNumber, identityOf } from './sameCase';

/** [{ rows, existing? }]: the rows of each case, with the case of `inPlanner` (a CaseIndex) that it already is. */
export const groupRows = (rows, inPlanner) => {
  const inFile = new CaseIndex();
  const groups = [];
  // Numbered rows go first, or a row with only a title would draw every case of that title into one.
  for (const row of partition(rows, ({ values }) => hasNumber(values)).flat()) {
    const identity = identityOf(row.values);
    let group = inFile.find(identity);
    if (!group) groups.push((group = { rows: [] }));
    group.rows.push(row);
    group.existing ??= inPlanner.find(identity);
    inFile.add(identity, group);
  }
  return sortBy(groups, 'rows.0.row');
};

const differ = (one, other) => Boolean(one && other) && one !== other && squash(one) !== squash(other);

/** One case from its rows. The first row's values stand, and a later row's go into the note where they differ. */
const mergeRows = (rows, remark) => {
  const values = { ...rows[0].values };
  const noteLines = new Set();
  const hearings = new Map();
  for (const row of rows) {
    row.remarks.forEach((message) => remark(row, message));
    row.noteLines.forEach((line) => noteLines.add(line));
    if (row.hearing) hearings.set(`${momentKey(row.hearing)}|${squash(row.hearing.purpose)}|${squash(row.hearing.room)}`, row.hearing);
    for (const [field, value] of Object.entries(row.values)) {
      values[field] ||= value;
      if (!differ(values[field], value)) continue;
      noteLines.add(`${IMPORT_FIELDS[field]} in row ${row.row}: ${value}`);
      remark(row, `The same case as row ${rows[0].row}, but its ${IMPORT_FIELDS[field].toLowerCase()} differs. ${quoted(value)} goes into the note.`);
    }
  }
  return { values, note: [...noteLines].join('\n'), hearings: [...hearings.values()] };
};

const findProblem = ({ values, note }) => {
  if (!values.title) return 'The case has no title.';
  return note.length > LIMITS.note ? `The case’s note would be over ${LIMITS.note.toLocaleString('en')} characters.` : undefined;
};

/**
 * { cases, existing, problems, remarks }. `cases` ([{ values, note, hearings }]) are to be added and `existing` counts those that
 * the planner has; `knownHearings` holds "caseId momentKey" for their hearings. `problems` ([{ row, message }]) are the rows left
 * out, and `remarks` other things to know. A case goes in whole or not at all, so that importing the mended file completes it.
 */
export const planImport = ({ groups, knownHearings, today }) => {
  const plan = { cases: [], existing: 0, problems: [], remarks: [] };
  const remark = ({ row }, message) => plan.remarks.push({ row, message });

  const passOver = ({ rows, existing }) => {
    plan.existing++;
    for (const row of rows) {
      const { values, hearing, problem } = row;
      const known = `Already in the planner as ${quoted(existing.title)}`;
      if (problem) plan.problems.push({ row: row.row, message: problem });
      else if (hearing && !knownHearings.has(`${existing.id} ${momentKey(hearing)}`))
        plan.problems.push({ row: row.row, message: `${known}, which has no hearing on ${momentKey(hearing)}. Add it there if it is new.` });
      else if (differ(values.title, existing.title) || (values.number && !existing.number)) remark(row, `${known}, which stays as it is.`);
    }
  };

  const add = ({ rows }) => {
    const remarks = [];
    const merged = mergeRows(rows, (row, message) => remarks.push([row, message]));
    const faulty = rows.find(({ problem }) => problem);
    const shared = faulty ? `Left out with row ${faulty.row}, which is the same case.` : findProblem(merged);
    if (shared) return rows.forEach(({ row, problem }) => plan.problems.push({ row, message: problem ?? shared }));
    remarks.forEach((each) => remark(...each));
    if (merged.values.status === 'archived' && merged.hearings.some(({ date }) => date >= today))
      remark(rows[0], 'The case is closed, yet has a hearing ahead. It is archived, so that hearing is greyed and stays out of your calendar.');
    plan.cases.push(merged);
  };

  for (const group of groups) (group.existing ? passOver : add)(group);
  return plan;
};
