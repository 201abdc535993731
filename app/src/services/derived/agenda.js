// A row for each day that an item is shown on. `time` is '' when it has none on that day.
import { kindOf } from '../../rules/items';
import { rowsOfEach } from './rowsOfEach';

const rowsOf = (record, key) => {
  const kind = kindOf(record);
  if (!kind) return [];
  const counted = !kind.isCalledOff(record);
  const open = kind.isOpen(record);
  return kind
    .daysOf(record)
    .map(({ date, time = '', continues = false }) => [
      date,
      time,
      key,
      record.entity,
      record.caseId ?? null,
      +counted,
      +(open && !continues),
      +continues,
    ]);
};

export default {
  schema: [
    `CREATE TABLE agenda (
       day TEXT NOT NULL, time TEXT NOT NULL, key INTEGER NOT NULL, entity TEXT NOT NULL, caseId TEXT,
       counted INTEGER NOT NULL, open INTEGER NOT NULL, continues INTEGER NOT NULL, PRIMARY KEY (day, time, key)) WITHOUT ROWID`,
    `CREATE INDEX agendaOpenByCase ON agenda (caseId, day, time, key) WHERE open = 1`,
  ],
  update: rowsOfEach({ table: 'agenda', primaryKey: ['day', 'time', 'key'], rowsOf }),
};
