import { addDays, weekdayOf } from '../../rules/calendar/dates';

/** { [date]: { name, weekend } } for the days from `from` to `to` on which the court is closed. */
export const readClosedDays = async (db, { from, to }) => {
  const closed = {};
  for (let date = from; date <= to; date = addDays(date, 1)) if (weekdayOf(date) % 6 === 0) closed[date] = { weekend: true };
  return closed;
};
