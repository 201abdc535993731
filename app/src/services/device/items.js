import { listWithCases } from '../planner/records';
import { IN_LIST } from '../store/sql';

/** The live records among `ids`, each with its case: [{ item, legalCase }]. */
export const loadItems = (db, ids) => listWithCases(db, `WHERE item.id ${IN_LIST}`, [JSON.stringify(ids)]);

export const selectIds = async (db, sql, params) => (await db.all(sql, params)).map(({ id }) => id);
