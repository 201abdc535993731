import { fold } from '../words/text';

const TIME = /^(?:ore )?(\d{1,2})(?:\s*[:.h]?\s*([0-5]\d)(?:[:.][0-5]\d(?:[.,]\d+)?)?)?\s*(?:([ap])\.? ?m?\.?|(h|hrs?|hours|uhr|horas))?$/;
const UTC = /\d\s*(z|utc|gmt|\+00:?(00)?)$/;
// The time before an offset is already the one on that place's clocks.
const OFFSET = /(:\d\d:\d\d(?:\.\d+)?)\s*[+-]\d\d(?::?\d\d)?$/;
// Databases and spreadsheets put their day zero in front of a time that has no date.
const DAY_ZERO = /^\S*(1899|1900|1970)\S*?[ t](?=\d+:)/;
const LONGEST = 80;
const EARLIEST_PLAIN_HOUR = 7;

/** { time } as 'HH:mm', or { problem }, which is 'utc', 'notTime' or 'halfOfDay'. */
export const readTime = (written) => {
  const text = fold(written.slice(0, LONGEST)).replace(DAY_ZERO, '');
  if (UTC.test(text)) return { problem: 'utc' };
  const [, hours, minutes, half, unit] = TIME.exec(text.replace(OFFSET, '$1').replace(/^(12(:00)? ?)?noon$/, '12:00')) ?? [];
  const hour = Number(hours);
  // "0.25" is a spreadsheet's six in the morning.
  if (!(minutes || half || unit) || hour > 23 || text.startsWith('0.') || (half && (hour > 12 || !hour))) return { problem: 'notTime' };
  if (!half && !unit && hours.length === 1 && hour && hour < EARLIEST_PLAIN_HOUR) return { problem: 'halfOfDay' };
  const onClock = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return { time: `${String(onClock).padStart(2, '0')}:${minutes ?? '00'}` };
};
