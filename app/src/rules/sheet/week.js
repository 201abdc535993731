import { plural, t } from '@lingui/core/macro';
import { describePeriod } from '../calendar/periods';
import { closedOn, describeHolidayGap } from '../deadlines/courts';
import { describeBriefly } from './items';
import { countItems, describeClosing, finishPaper, summarise } from './model';
import { describeTicklers } from './ticklers';

export const MOST_SHEET_DAYS = 31;

// A week of no more items than this leaves room on its page to give each day some.
const FEW_ITEMS = 8;

/** `read` is what `readWeekSheet` gives. A day's rows all carry it, as the day may run on to another page. */
export const describeWeekSheet = (read, options, formats) => {
  const { from, to, days, ticklers, court } = read;
  const sections = days.map(({ date, listings }) => {
    const closing = describeClosing(closedOn(date, court));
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
    return { heading: day, rows: (rows.length ? rows : [{ form: 'remark', text: t`No items`, isFaint: true }]).map((row) => ({ ...row, day })) };
  });
  const items = sections.flatMap(({ rows }) => rows.filter(({ entity }) => entity));
  const period = describePeriod({ from, to }, formats);
  const count = days.length;
  const [title, subject] =
    count === 7
      ? [t`Week sheet`, t`Week sheet for ${period}`]
      : [
          plural(count, { one: 'Sheet of # day', other: 'Sheet of # days' }),
          plural(count, { one: `Sheet of # day for ${period}`, other: `Sheet of # days for ${period}` }),
        ];
  return finishPaper(
    {
      title,
      name: t({ message: `Week sheet ${from} to ${to}`, comment: 'A file’s name' }),
      subject,
      to: options.recipients,
      heading: period,
      summary: summarise(items),
      warnings: [describeHolidayGap([from, to], court)],
      layout: ['compact', 'diary', count <= 7 && items.length <= FEW_ITEMS ? 'airy' : ''].join(' '),
      heads: { day: t`Day`, when: t`Time`, what: t`Matter`, where: t`Court or place` },
      sections,
      closing: [t`End of sheet`, countItems(items.length)],
    },
    read,
    options,
    formats
  );
};
