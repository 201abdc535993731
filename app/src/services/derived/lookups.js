import { describeEntity } from '../../rules/entities';
import { rowsOfEach } from './rowsOfEach';

const rowsOf = (record, key) =>
  describeEntity(record.entity)
    .lookups(record)
    .filter(([, value]) => value)
    .map(([kind, value]) => [kind, value, key]);

export default {
  schema: [`CREATE TABLE lookups (kind TEXT NOT NULL, value TEXT NOT NULL, key INTEGER NOT NULL, PRIMARY KEY (kind, value, key)) WITHOUT ROWID`],
  update: rowsOfEach({ table: 'lookups', primaryKey: ['kind', 'value', 'key'], rowsOf }),
};
