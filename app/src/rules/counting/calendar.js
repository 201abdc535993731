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
 * What is known of a court's days. `holidays` are its region's, `country` those of the whole country, `national` those that hold
 * whatever the region says, and `parts` those of places within the region, in which the court may or may not sit.
 * `closedDays` are the user's own: { date, lastDate?, name?, kind }, of the kind 'holiday', 'closed' or 'open'.
 */
export const openCalendar = ({ holidays, country, national, parts = [], closedDays = [], weekend = USUAL_WEEKEND }) => {
  const own = byDay(closedDays);
  return {
    region: holidays?.region,
    place: holidays?.place,
    covers: (day) => holidays.covers(day),
    /** The name of a holiday that only a part of the region keeps. */
    inPartOn: (day) => parts.find(({ names }) => names.has(day))?.names.get(day),
    /**
     * { open } for a day that the user has opened. Otherwise { name, holiday, local, closure, weekend }, each where it applies, and
     * `perhaps`, the name of a holiday that is in doubt.
     */
    on: (day) => {
      const added = own.get(day);
      if (added?.kind === 'open') return { open: true };
      const name = national?.names.get(day) ?? holidays?.names.get(day);
      const isAddedHoliday = added?.kind === 'holiday';
      return {
        name: name ?? added?.name,
        holiday: Boolean(name) || isAddedHoliday,
        local: Boolean(name && !country.names.has(day) && !isAddedHoliday),
        perhaps: holidays?.doubtful.get(day),
        closure: Boolean(added),
        weekend: weekend.includes(weekdayOf(day)),
      };
    },
  };
};
