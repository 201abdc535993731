// A row for each day that an item is shown on. `time` is '' when it has none on that day. `minutes` is how much of the day it fills.
// `ifSitting` marks a day in the middle of a trial: whether the court is closed on it is asked when it is read.
import { hoursOf } from '../../rules/calendar/clashes';
import { ITEM_KINDS, kindOf } from '../../rules/items';
import { isMidRange } from '../../rules/items/days';
import { rowsOfEach } from './rowsOfEach';

const rowsOf = (record, key) => {
  const kind = kindOf(record);
  if (!kind) return [];
  const counted = !kind.isCalledOff(record);
  const open = kind.isOpen(record);
  return kind.daysOf(record).map((day) => {
    const { date, time, continues = false } = day;
    const { start = 0, end = kind.minutesTaken(record) } = hoursOf(record, time) ?? {};
    const minutes = continues ? 0 : end - start || 0;
    const ifSitting = Boolean(kind.inCourt) && isMidRange(day);
    return [date, time ?? '', key, record.entity, record.caseId ?? null, +counted, +(open && !continues), +continues, minutes, +ifSitting];
  });
};

export default {
  schema: [
    `CREATE TABLE agenda (
       day TEXT NOT NULL, time TEXT NOT NULL, key INTEGER NOT NULL, entity TEXT NOT NULL, caseId TEXT, counted INTEGER NOT NULL,
       open INTEGER NOT NULL, continues INTEGER NOT NULL, minutes INTEGER NOT NULL, ifSitting INTEGER NOT NULL,
       PRIMARY KEY (day, time, key)) WITHOUT ROWID`,
    `CREATE INDEX agendaOpenByCase ON agenda (caseId, day, time, key) WHERE open = 1`,
    `CREATE INDEX agendaIfSitting ON agenda (day) WHERE ifSitting = 1`,
  ],
  entities: Object.keys(ITEM_KINDS),
  update: rowsOfEach({ table: 'agenda', primaryKey: ['day', 'time', 'key'], rowsOf }),
};
