// The dates of a repeat, from ical.js, kept from its known faults.
import { t } from '@lingui/core/macro';
import ICAL from 'ical.js';
import omit from 'lodash/omit';
import { DAY_MS } from '../../calendar/milliseconds';
import { Refusal } from '../../refusal';

const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];
const LONGEST_INTERVAL = 1000;
const MOST_MISSES = 500;

const listOf = (part) => [part ?? []].flat();

const cannotFollow = () => new Refusal(t`It repeats in a way that the planner cannot follow. Add its dates yourself.`);

/** Left to itself, the library looks for ever for a date such as 30 February. */
class BoundedIterator extends ICAL.RecurIterator {
  check_contracting_rules() {
    const fits = super.check_contracting_rules();
    this.misses = fits ? 0 : (this.misses ?? 0) + 1;
    if (this.misses > MOST_MISSES) throw cannotFollow();
    return fits;
  }
}

/** Outlook writes "the 30th, or the month's last day" as the last of the 28th, 29th and 30th. */
const picksLastDay = (rule) => !rule.byday && rule.bymonthday && String(rule.bysetpos) === '-1';

/** The library misreads the others, or takes too long over them. Calendar programs do not offer them. */
const canFollow = (rule) =>
  FREQUENCIES.includes(rule.freq) &&
  !(rule.interval > LONGEST_INTERVAL) &&
  !rule.byweekno &&
  !rule.rscale &&
  !/\d\d/.test(listOf(rule.byday).join()) &&
  !(rule.freq === 'MONTHLY' && rule.bymonth && rule.interval > 1) &&
  ['byhour', 'byminute', 'bysecond'].every((part) => listOf(rule[part]).length < 2) &&
  (!rule.bysetpos || picksLastDay(rule) || (rule.byday && !rule.bymonthday && (rule.freq === 'MONTHLY' || (rule.freq === 'YEARLY' && rule.bymonth))));

const lastDayOf = ({ year, month }) => ICAL.Time.daysInMonth(month, year);

/** The library also turns a 29 February that a year lacks into 1 March, and starts some rules on a day that they do not name. */
const isMeant = (rule, first, day) => {
  const named = listOf(rule.bymonthday).map((number) => (number < 0 ? lastDayOf(day) + 1 + number : number));
  if (rule.bymonth && !listOf(rule.bymonth).includes(day.month)) return false;
  if (picksLastDay(rule)) return day.day === Math.max(...named.filter((number) => number <= lastDayOf(day)));
  if (named.length) return named.includes(day.day);
  return Boolean(rule.byday || rule.byyearday) || rule.freq === 'DAILY' || rule.freq === 'WEEKLY' || day.day === first.day;
};

const toTime = (wall) => ICAL.Time.fromDateString(new Date(wall).toISOString().slice(0, 10));

/** Calls `visit(wall)` for each date of `rule` after `start` and up to `last`, both of which are walls. `start` counts as the first. */
export function* followRule(rule, start, last, visit) {
  if (!canFollow(rule)) throw cannotFollow();
  const first = toTime(start);
  const timeOfDay = start - Math.floor(start / DAY_MS) * DAY_MS;
  const parts = omit(rule, 'count', 'until', 'byhour', 'byminute', 'bysecond', picksLastDay(rule) && 'bysetpos');
  const dates = new BoundedIterator({ rule: ICAL.Recur.fromData({ ...parts, until: toTime(last) }), dtstart: first });
  for (let count = 1, day = dates.next(); day && !(count >= rule.count); day = dates.next()) {
    const wall = Date.UTC(day.year, day.month - 1, day.day) + timeOfDay;
    if (wall > start && wall <= last && isMeant(rule, first, day)) {
      count++;
      visit(wall);
    }
    yield;
  }
}

/**
 * Where one date of a rule stands in a series of the planner's own: { strand, repeat, seriesWeek }, or nothing for a rule that it
 * lacks. A rule for several weekdays gives a series for each, told apart by `strand`.
 */
export const placeInSeries = ({ freq, interval = 1, byday, bymonthday, bymonth }, start, wall) => {
  const [first, day] = [new Date(start), new Date(wall)];
  const weeks = Math.floor((wall - start) / (7 * DAY_MS));
  if (bymonth) return undefined;
  if (freq === 'MONTHLY' && interval === 1 && !byday && listOf(bymonthday).every((number) => number === first.getUTCDate())) {
    const months = (day.getUTCFullYear() - first.getUTCFullYear()) * 12 + day.getUTCMonth() - first.getUTCMonth();
    return { strand: 0, repeat: 'monthly', seriesWeek: months * 4 };
  }
  const repeat = !bymonthday && { 'DAILY 1': 'weekly', 'WEEKLY 1': 'weekly', 'WEEKLY 2': 'fortnightly' }[`${freq} ${interval}`];
  return repeat ? { strand: day.getUTCDay(), repeat, seriesWeek: weeks - (weeks % interval) } : undefined;
};
