import identity from 'lodash/identity';
import memoize from 'lodash/memoize';
import { wallClockAt } from '../calendar/dates';

const WITH_YEAR = { year: 'numeric' };

/** Writers of dates and times in a locale. Each takes the planner's own 'YYYY-MM-DD' or 'HH:mm'. */
export const createFormats = ({ tag, hour12 }) => {
  // In the tag, because Hermes on iOS does not understand it as an option.
  const gregorian = `${tag.split('-u-')[0]}-u-ca-gregory`;
  // Intl leaves out the ordinal that French gives the first of a month.
  const finish = /^fr\b/.test(tag) ? (text) => text.replace(/(^|\s)1(?=\s[a-z]\S\S)/, (first) => `${first}er`) : identity;
  const writer = (options, toIso = (date) => `${date}T00:00:00Z`) => {
    let format;
    return memoize((value) => {
      format ??= new Intl.DateTimeFormat(gregorian, { timeZone: 'UTC', ...options });
      return finish(format.format(new Date(toIso(value))));
    });
  };

  const date = writer({ day: 'numeric', month: 'short', ...WITH_YEAR });
  const time = writer(
    { hour: hour12 ? 'numeric' : '2-digit', minute: '2-digit', hourCycle: hour12 ? 'h12' : 'h23' },
    (value) => `2000-01-01T${value}:00Z`
  );
  const moment = (when) => (when.time ? `${date(when.date)}, ${time(when.time)}` : date(when.date));

  return {
    date,
    time,
    moment,
    instant: (ms) => moment(wallClockAt(ms)),
    longDate: writer({ weekday: 'long', day: 'numeric', month: 'long', ...WITH_YEAR }),
    shortDate: writer({ weekday: 'short', day: 'numeric', month: 'short', ...WITH_YEAR }),
    weekdayAndDate: writer({ weekday: 'short', day: 'numeric', month: 'short' }),
    dayAndMonth: writer({ day: 'numeric', month: 'short' }),
    monthAndYear: writer({ month: 'long', ...WITH_YEAR }),
    weekday: writer({ weekday: 'short' }),
    month: writer({ month: 'short' }),
  };
};
