import { USUAL_REMINDER_MIN } from '../../../rules/deadlines';
import { listOpenFirst } from '../openFirst';
import { listWithCases, saveRecord } from '../records';
import { withUndo } from '../slips/undo';

export const listCaseTodos = (db, page) => listOpenFirst(db, page, { status: 'open' });

const STILL_TO_DO = `WHERE item.entity = 'todo' AND item.status = 'open' AND owner.status IS NOT 'archived'`;

export const countTodos = async (db) =>
  (await db.get(`SELECT count(*) AS count FROM live item LEFT JOIN live owner ON owner.id = item.parentId ${STILL_TO_DO}`)).count;

/** [{ item, legalCase }]: what is still to do outside the archive, oldest first. */
export const listTodos = (db, { limit }) => listWithCases(db, `${STILL_TO_DO} ORDER BY item.sortKey, item.key LIMIT ?`, [limit]);

/** Adds a to-do or updates `shown`, and returns its `id`. Given a `date` it is a deadline, and one that was shown comes with `steps` to undo that. */
export const saveTodo = async (draft, { shown, caseId }, { date, ...values }) => {
  if (!date) return { id: await saveRecord(draft, { entity: 'todo', shown, parentId: caseId }, values) };
  const dated = { ...values, date, reminderOffsetMin: USUAL_REMINDER_MIN };
  if (!shown) return { id: await draft.create('deadline', dated, { parentId: caseId }) };
  return { id: shown.id, steps: await withUndo(draft, [shown], () => draft.changeKind(shown, 'deadline', dated)) };
};
