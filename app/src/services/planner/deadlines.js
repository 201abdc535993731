import { saveWithNotes } from './notes';
import { listOpenFirst } from './openFirst';
import { listWithCases } from './records';

// Ticking writes the date again, so that a new date given on another device meanwhile comes up for review rather than lying done.
const rewrittenOnTick = (shown, done) => (done && !shown?.done ? ['dueDate'] : []);

export const setDone = (draft, shown, done) => draft.update(shown, { done }, { rewrite: rewrittenOnTick(shown, done) });

export const saveDeadline = (draft, { shown, caseId }, values) =>
  saveWithNotes(draft, { entity: 'deadline', shown, caseId, rewrite: rewrittenOnTick(shown, values.done) }, values);

export const listCaseDeadlines = (db, page) => listOpenFirst(db, page, { status: 'open' });

const OVERDUE = `item.entity = 'deadline' AND item.status = 'open' AND item.sortKey < ?`;

/** [{ item, legalCase }], the most recently missed first. */
export const listOverdue = (db, { today, limit }) =>
  listWithCases(db, `WHERE ${OVERDUE} ORDER BY item.sortKey DESC, item.key DESC LIMIT ?`, [today, limit]);

export const countOverdue = async (db, today) => (await db.get(`SELECT count(*) AS count FROM live item WHERE ${OVERDUE}`, [today])).count;
