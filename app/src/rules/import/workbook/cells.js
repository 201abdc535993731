// A workbook's numbers as the text that a CSV file would hold, so that both are read by the same rules.
import { format, getFormatDateInfo, isDateFormat } from 'numfmt';
import { DAY_MS, MINUTE_MS } from '../../calendar/milliseconds';

const DAY_ZERO = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };
const LAST_DAY = 2958465;

/** A spreadsheet takes a typed "2:30" for the small hours. Left with one digit and no "am", it is asked about like any other. */
const writeTime = (iso, { clockType }) => {
  const time = `${Number(iso.slice(11, 13))}:${iso.slice(14, 16)}`;

  return clockType === 12 && /^[1-9]:/.test(time) ? `${time} am` : time;
};

const writeMoment = (days, shown, dateSystem) => {
  const iso = new Date(DAY_ZERO[dateSystem] + Math.round((days * DAY_MS) / MINUTE_MS) * MINUTE_MS).toISOString();
  if (days < 1) return days || shown.hours ? writeTime(iso, shown) : '';
  return iso.includes('T00:00') ? iso.slice(0, 10) : `${iso.slice(0, 10)} ${writeTime(iso, shown)}`;
};

/** The function that writes the numbers of one format. */
export const numberWriter = (pattern, dateSystem) => {
  // Shown in full, where a narrow column would round a long case number.
  if (/^(general|@)$/i.test(pattern)) return (number) => String(Number(number.toPrecision(15))).replace(/e\+/, 'E+');
  if (!isDateFormat(pattern)) return (number) => format(pattern, number, { throws: false, invalid: String(number) });
  const shown = getFormatDateInfo(pattern);
  return (days) => (days >= 0 && days <= LAST_DAY ? writeMoment(days, shown, dateSystem) : String(days));
};

/** Text, with the characters that XML cannot hold put back. */
export const unescapeText = (text) =>
  (text.includes('_x') ? text.replace(/_x([\da-f]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16))) : text).replace(/\r\n?/g, '\n');
