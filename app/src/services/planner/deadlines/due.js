// What heads the Day view.
import uniqBy from 'lodash/uniqBy';
import { addDays } from '../../../rules/calendar/dates';
import { SOON_DAYS } from '../../../rules/deadlines/critical';
import { listWithCases } from '../records';
import { countDueSoon, countOverdue, listDueSoon, listOverdue } from './deadlines';
import { markOutOfStep } from './ties';

const CRITICAL = `FROM lookups WHERE kind = 'critical'`;

/** { listings, count }: every critical deadline that is overdue, and then others up to the `limit`. */
export const readOverdue = async (db, { today, limit }) => {
  const [critical, latest, count] = await Promise.all([
    listWithCases(db, `WHERE item.key IN (SELECT key ${CRITICAL} AND value < ?) ORDER BY item.sortKey DESC, item.id DESC`, [today]),
    listOverdue(db, { today, limit }),
    countOverdue(db, today),
  ]);
  return { listings: uniqBy([...critical, ...latest], 'item.id').slice(0, Math.max(limit, critical.length)), count };
};

/** { listings, count, criticalCount } */
export const readDueSoon = async (db, { today, limit }) => {
  const [listings, count, critical] = await Promise.all([
    listDueSoon(db, { today, limit }),
    countDueSoon(db, today),
    db.get(`SELECT count(*) AS count ${CRITICAL} AND value > ? AND value <= ?`, [today, addDays(today, SOON_DAYS.critical)]),
  ]);
  return { listings: await markOutOfStep(db, listings), count, criticalCount: critical.count };
};
