import { t } from '@lingui/core/macro';
import { groupByCourt } from '../calendar/courtList';
import { closedOn } from '../deadlines/courts';
import { isOpen, kindOf } from '../items';
import { joinParts } from '../words/text';
import { isolate } from './direction';
import { dateAndTimeOf, describeBriefly, describeItem, listingOf } from './items';
import { countItems, describeClosing, finishPaper, summarise } from './model';
import { describeTicklers } from './ticklers';

const dueSection = (heading, { listings, isCut }, formats) => ({
  heading,
  rows: [
    ...listings.map((due) => ({ ...describeBriefly(listingOf(due), {}, formats), ...dateAndTimeOf(due.item, formats) })),
    ...(listings.length ? [] : [{ form: 'remark', text: t`None`, isFaint: true }]),
    ...(isCut ? [{ form: 'remark', text: t`More are in the planner than are listed here.` }] : []),
  ],
});

const warnIfCritical = ({ item, legalCase }) =>
  item.critical && !item.done && t`Critical deadline on this day: ${{ deadline: isolate(joinParts(item.description, legalCase?.title)) }}`;

/** `day` is what `readDailySheet` gives. */
export const describeDailySheet = (day, options, formats) => {
  const { groupBy, withNotes, compact, roomToWrite, recipients } = options;
  const { date, listings, ticklers, due } = day;
  const describe = (listing) => {
    const { item } = listing;
    const row = (compact ? describeBriefly : describeItem)(listing, { ...day, notes: withNotes ? day.notes : {} }, formats);
    return { ...row, isRuled: roomToWrite && Boolean(item.caseId) && isOpen(item) && kindOf(item).minutesTaken(item) > 0 };
  };
  const groups = (groupBy === 'court' ? groupByCourt(listings) : [{ listings }]).map((group) => ({
    heading: isolate(group.title),
    rows: group.listings.map(describe),
  }));
  const rows = groups.flatMap((group) => group.rows);
  const title = t`Daily sheet`;
  const heads = { when: t`Time`, what: t({ message: 'Matter', comment: 'Heads the column of cases and items' }), where: t`Court or place` };
  return finishPaper(
    {
      title,
      name: `${title} ${date}`,
      subject: t`Daily sheet for ${{ day: formats.longDate(date) }}`,
      to: recipients,
      heading: formats.longDate(date),
      shortDate: formats.date(date),
      summary: summarise(rows),
      warnings: [...listings.map(warnIfCritical), describeClosing(closedOn(date, day.court))],
      layout: compact ? 'compact' : 'full',
      heads: rows.length > 0 && (compact ? heads : { ...heads, result: t`Outcome` }),
      sections: [
        ...(rows.length ? groups : [{ rows: [{ form: 'remark', text: t`No items`, isAlone: !ticklers.length }] }]),
        ...(ticklers.length ? [{ heading: t`Advance dates and reviews`, rows: describeTicklers(ticklers, date, formats) }] : []),
        ...(due ? [dueSection(t`Overdue deadlines`, due.overdue, formats), dueSection(t`Coming deadlines`, due.coming, formats)] : []),
      ],
      closing: [t`End of sheet`, countItems(rows.length), !withNotes && t`Notes left out`],
    },
    day,
    options,
    formats
  );
};
