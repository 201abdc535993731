// Dates are 'YYYY-MM-DD' and times 'HH:mm', as written on paper. They sort as text, and their arithmetic is done in UTC,
// which has no clock changes, so that the device's zone never takes part.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { fromWall, toWall } from './zone';

dayjs.extend(utc);

const DATE = 'YYYY-MM-DD';
const TIME = 'HH:mm';

export const MINUTES_A_DAY = 1440;
export const FIRST_DATE = '1900-01-01';
export const LAST_DATE = '2199-12-31';

export const addDays = (date, days) => dayjs.utc(date).add(days, 'day').format(DATE);
export const addMonths = (date, months) => dayjs.utc(date).add(months, 'month').format(DATE);
export const daysBetween = (from, to) => dayjs.utc(to).diff(dayjs.utc(from), 'day');
export const monthBounds = (date) => [dayjs.utc(date).startOf('month').format(DATE), dayjs.utc(date).endOf('month').format(DATE)];

/** 0 is Sunday. */
export const weekdayOf = (date) => dayjs.utc(date).day();

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const toDayjs = ({ date, time }) => dayjs.utc(`${date}T${time}`);
const toMoment = (value) => ({ date: value.format(DATE), time: value.format(TIME) });

export const addMinutes = (moment, minutes) => toMoment(toDayjs(moment).add(minutes, 'minute'));

/** Sorts by date and time, an untimed item first on its day. */
export const momentKey = ({ date, time }) => (time ? `${date} ${time}` : date);

/** What the device's clock shows at an instant. */
export const wallClockAt = (instant = Date.now()) => toMoment(dayjs.utc(toWall(instant)));

/** The instant, in ms, at which the device's clock shows this date and time. */
export const instantOf = (moment) => fromWall(toDayjs(moment).valueOf());
