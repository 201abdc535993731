import { describePeriod } from '../calendar/periods';
import { plural } from '../words/text';
import { describeBriefly } from './items';
import { describeClosing, finishPaper, summarise } from './model';
import { describeTicklers } from './ticklers';

export const MOST_SHEET_DAYS = 31;

// A week of no more items than this leaves room on its page to give each day some.
const FEW_ITEMS = 8;

/** `read` is what `readWeekSheet` gives. A day's rows all carry it, as the day may run on to another page. */
export const describeWeekSheet = (read, options, formats) => {
  const { from, to, days, ticklers, closedDays, gap } = read;
  const sections = days.map(({ date, listings }) => {
    const closing = describeClosing(closedDays[date]);
    const rows = [
      ...(closing ? [{ form: 'remark', text: closing }] : []),
      ...listings.map((listing) => {
        const row = describeBriefly(listing, {}, formats);
        return { ...row, facts: [], where: row.where.filter(({ isMinor }) => !isMinor) };
      }),
      ...describeTicklers(
        ticklers.filter((tickler) => tickler.date === date),
        date,
        formats
      ),
    ];
    const day = formats.weekdayAndDate(date);
    return { heading: day, rows: (rows.length ? rows : [{ form: 'remark', text: 'No items', isFaint: true }]).map((row) => ({ ...row, day })) };
  });
  const items = sections.flatMap(({ rows }) => rows.filter(({ entity }) => entity));
  const period = describePeriod({ from, to }, formats);
  const title = days.length === 7 ? 'Week sheet' : `Sheet of ${plural(days.length, 'day')}`;
  return finishPaper(
    {
      title,
      name: `Week sheet ${from} to ${to}`,
      subject: `${title} for ${period}`,
      to: options.recipients,
      heading: period,
      summary: summarise(items),
      warnings: [gap],
      layout: `compact diary ${days.length <= 7 && items.length <= FEW_ITEMS ? 'airy' : ''}`,
      heads: { day: 'Day', when: 'Time', what: 'Matter', where: 'Court or place' },
      sections,
      closing: ['End of sheet', plural(items.length, 'item')],
    },
    read,
    options,
    formats
  );
};
