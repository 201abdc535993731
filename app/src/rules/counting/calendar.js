import { toDay, weekdayOf } from './days.js';

export const USUAL_WEEKEND = [0, 6];

const lengthOf = ({ date, lastDate = date }) => toDay(lastDate) - toDay(date) + 1;

/** Where two of the user's own overlap, the shorter is the exception to the longer. */
const byDay = (closedDays) => {
  const days = new Map();
  for (const closed of [...closedDays].sort((one, other) => lengthOf(other) - lengthOf(one))) {
    for (let index = 0; index < lengthOf(closed); index++) days.set(toDay(closed.date) + index, closed);
  }
  return days;
};

/**
 * What is known of a court's days. `holidays` are its region's, and `national` those that hold whatever the region says.
 * `closedDays` are the user's own: { date, lastDate?, name?, kind }, of the kind 'holiday', 'closed' or 'open'.
 */
export const openCalendar = ({ holidays, national, closedDays = [], weekend = USUAL_WEEKEND }) => {
  const own = byDay(closedDays);
  return {
    region: holidays?.region,
    covers: (day) => holidays.covers(day),
    /** { open } for a day that the user has opened. Otherwise { name, holiday, local, closure, weekend }, each where it applies. */
    on: (day) => {
      const added = own.get(day);
      if (added?.kind === 'open') return { open: true };
      const everywhere = national?.names.get(day);
      const name = everywhere ?? holidays?.names.get(day);
      const isAddedHoliday = added?.kind === 'holiday';
      return {
        name: name ?? added?.name,
        holiday: Boolean(name) || isAddedHoliday,
        local: Boolean(national && name && !everywhere && !isAddedHoliday),
        closure: Boolean(added),
        weekend: weekend.includes(weekdayOf(day)),
      };
    },
  };
};
