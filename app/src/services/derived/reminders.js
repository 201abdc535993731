// A row for each wall-clock time at which a record reminds.
import { momentKey } from '../../rules/calendar/dates';
import { ringsOf } from '../../rules/calendar/reminders';
import { rowsOfEach } from './rowsOfEach';

const rowsOf = (record, key) => ringsOf(record).map(({ rings }) => [momentKey(rings), key]);

export default {
  schema: [`CREATE TABLE reminders (ringsAt TEXT NOT NULL, key INTEGER NOT NULL, PRIMARY KEY (ringsAt, key)) WITHOUT ROWID`],
  update: rowsOfEach({ table: 'reminders', primaryKey: ['ringsAt', 'key'], rowsOf }),
};
