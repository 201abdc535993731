import { countChildren } from './records';

/** A case's items: those in `status` and not before `from`, soonest first, and then the rest, latest first. */
export const listOpenFirst = async (db, { parentId, entity, limit }, { status, from = '' }) => {
  const read = (isOpen, order, most) =>
    db.records(
      `SELECT data FROM live WHERE parentId = ? AND entity = ? AND (status = ? AND sortKey >= ?) = ${isOpen}
       ORDER BY sortKey ${order}, key ${order} LIMIT ?`,
      [parentId, entity, status, from, most]
    );
  const open = await read(1, 'ASC', limit);
  return { items: [...open, ...(await read(0, 'DESC', limit - open.length))], count: await countChildren(db, { parentId, entity }) };
};
