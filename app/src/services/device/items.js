import { IN_LIST } from '../store/sql';

/** The live records among `ids`, each with its case: [{ item, legalCase }]. */
export const loadItems = async (db, ids) =>
  (
    await db.all(
      `SELECT item.data AS item, owner.data AS owner FROM live item LEFT JOIN live owner ON owner.id = item.parentId WHERE item.id ${IN_LIST}`,
      [JSON.stringify(ids)]
    )
  ).map((row) => ({ item: JSON.parse(row.item), legalCase: JSON.parse(row.owner) }));

export const selectIds = async (db, sql, params) => (await db.all(sql, params)).map(({ id }) => id);
