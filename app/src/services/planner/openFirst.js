import { countChildren } from './records';

/** A case's items: those in `status` and not before `from`, soonest first, and then the rest, latest first. */
export const listOpenFirst = async (db, { parentId, entity, limit }, { status, from = '' }) => {
  const read = (isOpen, order, most) =>
    db.records(
      `SELECT data FROM live WHERE parentId = ? AND entity = ? AND (status = ? AND sortKey >= ?) = ${isOpen}
       ORDER BY sortKey ${order}, key ${order} LIMIT ?`,
      [parentId, entity, status, from, most]
    );
  const [open, closed, count] = await Promise.all([read(1, 'ASC', limit), read(0, 'DESC', limit), countChildren(db, { parentId, entity })]);
  return { items: [...open, ...closed].slice(0, limit), count };
};
