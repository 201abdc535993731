// Dates are 'YYYY-MM-DD' and times 'HH:mm', as written on paper. They sort as text, and their arithmetic is done in UTC,
// which has no clock changes, so that the device's zone never takes part.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import range from 'lodash/range';
import { DAY_MS } from './milliseconds';
import { fromWall, toWall } from './zone';

dayjs.extend(utc);

const DATE = 'YYYY-MM-DD';
const TIME = 'HH:mm';

export const MINUTES_A_DAY = 1440;
export const FIRST_DATE = '1900-01-01';
export const LAST_DATE = '2199-12-31';

// Whole days are plain sums, which every list and grid does by the hundred.
export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toJSON()?.slice(0, DATE.length);
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const addMonths = (date, months) => dayjs.utc(date).add(months, 'month').format(DATE);
export const monthBounds = (date) => [dayjs.utc(date).startOf('month').format(DATE), dayjs.utc(date).endOf('month').format(DATE)];

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

/** Each date from `from` to `to`. */
export const datesFrom = (from, to) => range(0, daysBetween(from, to) + 1, 1).map((days) => addDays(from, days));

/** The first and last day of a date's week, in a place whose weeks start on `firstWeekday`. */
export const weekBounds = (date, firstWeekday) => {
  const first = addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
  return [first, addDays(first, 6)];
};

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const toDayjs = ({ date, time }) => dayjs.utc(`${date}T${time}`);
const toMoment = (value) => ({ date: value.format(DATE), time: value.format(TIME) });

export const addMinutes = (moment, minutes) => toMoment(toDayjs(moment).add(minutes, 'minute'));

/** Sorts by date and time, an untimed item first on its day. */
export const momentKey = ({ date, time }) => (time ? `${date} ${time}` : date);

/** What the device's clock, or a clock in `zone`, shows at an instant. */
export const wallClockAt = (instant = Date.now(), zone) => toMoment(dayjs.utc(toWall(instant, zone)));

/** The instant, in ms, at which the device's clock, or a clock in `zone`, shows this date and time. */
export const instantOf = (moment, zone) => fromWall(toDayjs(moment).valueOf(), zone);
