import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import { addDays } from '../../rules/calendar/dates';
import { readCourt } from '../counts/courts';
import { listDueSoon, listOverdue } from '../planner/deadlines/deadlines';
import { listTicklers, listTicklersBetween } from '../planner/deadlines/ticklers';
import { markOutOfStep } from '../planner/deadlines/ties';
import { listDays } from '../planner/diary/agenda';
import { findPrevious, listEarlierNotes } from '../planner/hearings/chains';
import { getRecords, listWithCases } from '../planner/records';
import { listNotes, readPaper } from './readPaper';

const MOST_DUE = 100;

/** { overdue, coming }, each { listings, isCut }: the open deadlines of other days, up to those that are due soon after `date`. */
const readDue = async (db, { date, today }) => {
  const limit = MOST_DUE + 1;
  const latest = max([date, today]);
  const overdue = await listOverdue(db, { today, limit });
  const coming = [
    ...(await listWithCases(
      db,
      `WHERE item.entity = 'deadline' AND item.status = 'open' AND item.sortKey >= ? AND item.sortKey < ? ORDER BY item.sortKey, item.id LIMIT ?`,
      [today, addDays(latest, 1), limit]
    )),
    ...(await listDueSoon(db, { today: latest, limit })),
  ];
  const cut = (all) => ({ listings: all.slice(0, MOST_DUE).filter(({ item }) => item.date !== date), isCut: all.length > MOST_DUE });
  return { overdue: cut(await markOutOfStep(db, overdue)), coming: cut(await markOutOfStep(db, coming)) };
};

/** All that a day's sheet shows. An item's notes start with those of the dates that it was postponed from. */
export const readDailySheet = readPaper(async (db, { date, today, withDeadlines }) => {
  const range = { from: date, to: date };
  const [{ listings }] = await listDays(db, range);
  const items = listings.map(({ item }) => item);
  const ids = items.map(({ id }) => id);
  const hearingIds = items.filter(({ entity }) => entity === 'hearing').map(({ id }) => id);
  const [earlierNotes, ownNotes] = [await listEarlierNotes(db, hearingIds), groupBy(await listNotes(db, ids), 'parentId')];
  return {
    date,
    listings: await markOutOfStep(db, listings),
    ticklers: await markOutOfStep(db, await listTicklers(db, { date, today })),
    court: await readCourt(db),
    previous: await findPrevious(db, hearingIds),
    notes: Object.fromEntries(ids.map((id) => [id, [...(earlierNotes[id] ?? []), ...(ownNotes[id] ?? [])]])),
    contacts: await getRecords(
      db,
      items.flatMap((item) => item.attendeeIds ?? [])
    ),
    due: withDeadlines && (await readDue(db, { date, today })),
  };
});

export const readWeekSheet = readPaper(async (db, { from, to }) => {
  const days = await listDays(db, { from, to });
  for (const day of days) day.listings = await markOutOfStep(db, day.listings);
  return { from, to, days, ticklers: await markOutOfStep(db, await listTicklersBetween(db, { from, to })), court: await readCourt(db) };
});

/** Whether an overdue deadline is missing from the sheet of `date`. Those due on that very day are on it. */
export const leavesOutOverdue = async (db, { date, today }) => {
  const [latest] = await listOverdue(db, { today, limit: 1 });
  if (latest?.item.date !== date) return Boolean(latest);
  return (await listOverdue(db, { today: date, limit: 1 })).length > 0;
};
