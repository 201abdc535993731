import { USUAL_REMINDER_MIN } from '../../../rules/deadlines';
import { linesFrom, planSet } from '../../../rules/deadlines/sets';
import { MOST_LINES } from '../../../rules/entities/deadlineSet';
import { fromFirstOfChain, withAnchors } from '../../counts/anchors';
import { readCourt } from '../../counts/courts';
import { getRecord, listChildren } from '../records';
import { listStarts, refusingFaults, requireAnswer, requireStart } from './ties';

export const listSets = (db) => db.records(`SELECT data FROM live WHERE entity = 'deadlineSet' AND status = 'kept' ORDER BY sortKey, id`);

/** { start, trigger, lines, leftOut } for a new set, from the latest deadlines of a case. */
export const readLinesOfCase = async (db, { caseId, today }) => {
  const all = await listChildren(db, { parentId: caseId, entity: 'deadline' });
  const deadlines = all.slice(-MOST_LINES);
  const { hearings } = await listStarts(db, { caseId, today: deadlines[deadlines.length - 1]?.date ?? today });
  const { method } = await readCourt(db, caseId);
  const made = linesFrom(await withAnchors(db, deadlines), hearings[0] ?? deadlines[0] ?? { date: today }, method);
  return { ...made, leftOut: all.length - deadlines.length };
};

/**
 * What applying a set would add: `planSet`'s lines, each with the `existingId` of a deadline that the case already has with that
 * description and date. `start` is { from, start | fromId }.
 */
export const previewSet = async (db, { set, caseId, start, choices }) => {
  const [date, court] = [await requireStart(db, start), await readCourt(db, caseId)];
  const anchor = start.from === 'deadline' ? await getRecord(db, start.fromId) : undefined;
  const existing = await listChildren(db, { parentId: caseId, entity: 'deadline' });
  return refusingFaults(() => planSet(set, { date, anchor, choices }, court)).map((planned) => ({
    ...planned,
    existingId: existing.find((deadline) => deadline.description === planned.line.description && deadline.date === planned.working.date)?.id,
  }));
};

/** Adds the deadlines that `previewSet` shows, each with the values `shared`, and gives their ids. */
export const applySet = async (draft, { set, caseId, start, choices, shared }) => {
  const { question } = (await readCourt(draft, caseId)).method;
  const idOf = new Map();
  const added = [];
  for (const { line, index, count, working, existingId } of await previewSet(draft, { set, caseId, start, choices })) {
    idOf.set(line.key, existingId);
    if (existingId) continue;
    requireAnswer(working, (about) => (about === 'kind' || question.isOfEachDeadline ? `lines.${index}.${about}` : about));
    const from = idOf.get(line.fromKey) ? { from: 'deadline', fromId: idOf.get(line.fromKey) } : !count.from && start;
    const tie = { count: await fromFirstOfChain(draft, { ...from, ...count }, caseId), working: { ...working, due: working.date } };
    const values = { description: line.description, critical: line.critical, date: working.date, reminderOffsetMin: USUAL_REMINDER_MIN, ...shared };
    idOf.set(line.key, await draft.create('deadline', { ...values, ...tie }, { parentId: caseId }));
    added.push(idOf.get(line.key));
  }
  return added;
};

export const removeApplied = async (draft, ids) => {
  for (const id of ids) if (await getRecord(draft, id)) await draft.remove(id);
};
