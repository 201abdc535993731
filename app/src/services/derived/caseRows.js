// What a list shows of each case. It is a third of the record, in a table so small that a list reads few pages.
import { rowsOfEach } from './rowsOfEach';

const rowsOf = ({ entity, id, status, title, number, client, court, mergedInto }, key) =>
  entity === 'case' && status && !mergedInto ? [[status, id, key, JSON.stringify({ id, entity, status, title, number, client, court })]] : [];

export default {
  schema: [
    `CREATE TABLE caseRows (status TEXT NOT NULL, id TEXT NOT NULL, key INTEGER NOT NULL, shown TEXT NOT NULL, PRIMARY KEY (status, id)) WITHOUT ROWID`,
  ],
  entities: ['case'],
  update: rowsOfEach({ table: 'caseRows', primaryKey: ['status', 'id'], rowsOf }),
};
