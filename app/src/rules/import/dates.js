import once from 'lodash/once';
import pickBy from 'lodash/pickBy';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { date as dateRule } from '../entities/fields';
import { fold, squash, wordsOf } from '../words/text';

const LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'pt', 'nl'];
const FILLERS = [
  'st',
  'nd',
  'rd',
  'th',
  'er',
  'of',
  'the',
  'de',
  'del',
  'feira',
  'at',
  'a',
  'um',
  'le',
  'ore',
  'alle',
  'la',
  'las',
  '年',
  '月',
  '日',
];
const TIME_AFTER_DATE = /(?:\s|(?<=\d)t)(\d{1,2}(?::\d\d|h\d*\b|\sh\b|(?:\.\d\d)?\s*(?:[ap]\.?m|uhr|hrs|horas)|\.\d\d(?:\.\d\d|\s*h)?$).*|noon)$/;
const NOT_FIXED =
  /\b(tb[acdf]|to be|not|awaiting|awaited|pending|week|w\/?c|before|after|from|between|or|about|approx|circa|early|mid|late|end|q[1-4]|provisional)\b|\?/;
const LONGEST = 80;
// As in POSIX: 68 is 2068, and 69 is 1969.
const LAST_SHORT_YEAR = 68;

/** [[name, index]] of the months or weekdays, in each language. */
const namesOf = (options, dates) =>
  LANGUAGES.flatMap((language) => {
    const format = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    return dates.map((date, index) => [squash(format.format(date).split('-')[0]), index]);
  });

const MONTHS = range(12).map((month) => Date.UTC(2001, month));
const WEEKDAYS = range(7).map((day) => Date.UTC(2001, 0, day + 1));

const calendarWords = once(() => ({
  months: [...namesOf({ month: 'long' }, MONTHS), ...namesOf({ month: 'short' }, MONTHS)],
  weekdays: namesOf({ weekday: 'long' }, WEEKDAYS),
}));

export const monthNamed = (word) => {
  const months = uniq(calendarWords().months.flatMap(([name, index]) => (name.startsWith(word) ? [index + 1] : [])));
  return word.length > 2 && months.length === 1 ? months[0] : undefined;
};

const isPadding = (word) => FILLERS.includes(word) || (word.length > 1 && calendarWords().weekdays.some(([name]) => name.startsWith(word)));

const inFull = (year) => (year.length === 2 ? `${year > LAST_SHORT_YEAR ? 19 : 20}${year}` : year);

const toDate = (year, month, day) => {
  const date = `${inFull(year)}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateRule.safeParse(date).data;
};

const readNumbers = ([first, second, third]) => {
  if (first.length === 4) return { date: toDate(first, second, third) };
  const byOrder = { dayFirst: toDate(third, second, first), monthFirst: toDate(third, first, second), yearFirst: toDate(first, second, third) };
  return { byOrder: pickBy(byOrder) };
};

const readDay = (text) => {
  const numbers = /^\d{8}$/.test(text) ? text.match(/^\d{4}|\d\d/g) : (text.match(/\d+/g) ?? []);
  const words = text.match(/[^\d\s.,/'’°-]+/g) ?? [];
  // The last, because a Tuesday in French or Spanish is "mar" too.
  const monthWord = numbers.length === 2 && words.filter(monthNamed).pop();
  // Any other word, such as "before" or "week of", changes what the date means.
  if (!words.every((word) => word === monthWord || isPadding(word))) return {};
  if (!monthWord) return numbers.length === 3 ? readNumbers(numbers) : {};
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return { date: toDate(year, monthNamed(monthWord), day) };
};

export const isDate = ({ date, byOrder = {} }) => Boolean(date) || Object.keys(byOrder).length > 0;

/**
 * What a cell says: `date` when it is certain, or `byOrder`, the date under each order of day, month and year that gives one.
 * `timeText` is a time that follows the date. Neither `date` nor `byOrder` is set for what is not a date.
 */
export const readDate = (written) => {
  if (written.length > LONGEST) return {};
  const text = fold(written);
  const withTime = TIME_AFTER_DATE.exec(text);
  const before = withTime && readDay(text.slice(0, withTime.index));
  // In "Tue 18.03.31", what looked like a time is the date.
  return before && isDate(before) ? { ...before, timeText: withTime[1] } : readDay(text);
};

/** Whether a cell that is not a date never meant to be one, as "TBC 2027" or "week of 3 March", rather than being mistyped. */
export const isVague = (written) => {
  const text = fold(written.slice(0, LONGEST));
  const namesDay = /(^|\D)\d\d?(?!\d)/.test(text) && wordsOf(text.replace(/\d/g, ' ')).some(monthNamed);
  return NOT_FIXED.test(text) || !(namesDay || /\d\D+\d|\d{5}/.test(text));
};

/**
 * Whether the order matters to a column, from its cells as [{ written, byOrder }]. Gives undefined when it does not, else
 * { orders, settled?, example }: `settled` is the one order that fits every cell, and `example` a cell that shows the difference.
 */
export const findDateOrder = (cells) => {
  const open = cells.filter(({ byOrder = {} }) => Object.keys(byOrder).length);
  if (!open.length) return undefined;
  const possible = uniq(open.flatMap(({ byOrder }) => Object.keys(byOrder))).sort();
  const fitting = possible.filter((order) => open.every(({ byOrder }) => byOrder[order]));
  // A file that no order fits is itself inconsistent. The user's answer decides which of its rows are the wrong ones.
  const orders = fitting.length > 1 ? fitting : possible;
  const readings = ({ byOrder }) => uniq(orders.map((order) => byOrder[order]));
  const differing = open.filter((cell) => readings(cell).length > 1);
  const example = differing.find((cell) => readings(cell).every(Boolean)) ?? differing[0];
  return { orders, example, settled: fitting.length === 1 || !example ? fitting[0] : undefined };
};
