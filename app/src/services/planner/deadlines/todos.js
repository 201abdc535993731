import { v5 as uuidFrom } from 'uuid';
import { USUAL_REMINDER_MIN } from '../../../rules/deadlines';
import { listOpenFirst } from '../openFirst';
import { listWithCases, saveRecord } from '../records';

export const listCaseTodos = (db, page) => listOpenFirst(db, page, { status: 'open' });

/** [{ item, legalCase }]: what is still to do outside the archive, oldest first. */
export const listTodos = (db, { limit }) =>
  listWithCases(
    db,
    `WHERE item.entity = 'todo' AND item.status = 'open' AND owner.status IS NOT 'archived' ORDER BY item.sortKey, item.key LIMIT ?`,
    [limit]
  );

/** Two devices that date one to-do make one deadline, and if their dates differ it comes up for review. */
const deadlineIdFor = async (draft, lastId) => {
  const id = uuidFrom('deadline', lastId);
  // A to-do that was dated before, and brought back, leaves that deadline alone.
  return (await draft.slot(id)) ? deadlineIdFor(draft, id) : id;
};

/** Adds a to-do or updates `shown`, and returns its id. Given a `date`, a deadline takes its place, and the id is that one's. */
export const saveTodo = async (draft, { shown, caseId }, { date, ...values }) => {
  if (!date) return saveRecord(draft, { entity: 'todo', shown, parentId: caseId }, values);
  const place = shown ? { id: await deadlineIdFor(draft, shown.id), parentId: shown.caseId } : { parentId: caseId };
  if (shown) await draft.remove(shown.id);
  return draft.create('deadline', { ...values, date, reminderOffsetMin: USUAL_REMINDER_MIN }, place);
};

/** Takes back the date that a to-do was given. */
export const undateTodo = async (draft, { todoId, deadlineId }) => {
  await draft.remove(deadlineId);
  await draft.undelete(todoId);
};
