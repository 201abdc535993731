import { saveWithNotes } from './notes';
import { listOpenFirst } from './openFirst';

// Ticking writes the date again, so that a new date given on another device meanwhile comes up for review rather than lying done.
const rewrittenOnTick = (shown, done) => (done && !shown?.done ? ['dueDate'] : []);

export const setDone = (draft, shown, done) => draft.update(shown, { done }, { rewrite: rewrittenOnTick(shown, done) });

export const saveDeadline = (draft, { shown, caseId }, values) =>
  saveWithNotes(draft, { entity: 'deadline', shown, caseId, rewrite: rewrittenOnTick(shown, values.done) }, values);

export const listCaseDeadlines = (db, page) => listOpenFirst(db, page, { status: 'open' });

const OVERDUE = `item.entity = 'deadline' AND item.status = 'open' AND item.sortKey < ?`;

/** [{ item, legalCase }], the most recently missed first. */
export const listOverdue = async (db, { today, limit }) =>
  (
    await db.all(
      `SELECT item.data AS item, owner.data AS owner FROM live item LEFT JOIN live owner ON owner.id = item.parentId
       WHERE ${OVERDUE} ORDER BY item.sortKey DESC, item.key DESC LIMIT ?`,
      [today, limit]
    )
  ).map((row) => ({ item: JSON.parse(row.item), legalCase: JSON.parse(row.owner) }));

export const countOverdue = async (db, today) => (await db.get(`SELECT count(*) AS count FROM live item WHERE ${OVERDUE}`, [today])).count;
