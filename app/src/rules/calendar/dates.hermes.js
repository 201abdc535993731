import { addDays, addMonths, daysBetween, instantOf, monthBounds, wallClockAt, weekdayOf } from './dates';

const DAYS = ['1900-01-01', '1969-12-31', '2027-01-31', '2027-03-28', '2027-10-31', '2028-02-29', '2199-12-31'];

export const dateArithmetic = () =>
  DAYS.map((day) => [addDays(day, -60), addMonths(day, -11), daysBetween(DAYS[0], day), monthBounds(day), weekdayOf(day)]);

export const wallClock = () =>
  DAYS.slice(2, -1).flatMap((date) =>
    ['00:00', '09:30', '23:59'].map((time) => {
      const instant = instantOf({ date, time });
      return [instant, wallClockAt(instant)];
    })
  );
