import { groupByCourt } from '../calendar/courtList';
import { isOpen, kindOf } from '../items';
import { joinParts, plural } from '../words/text';
import { isolate } from './direction';
import { dateAndTimeOf, describeBriefly, describeItem, listingOf } from './items';
import { describeClosing, finishPaper, summarise } from './model';
import { describeTicklers } from './ticklers';

const HEADS = { when: 'Time', what: 'Matter', where: 'Court or place' };

const dueSection = (heading, { listings, isCut }, formats) => ({
  heading,
  rows: [
    ...listings.map((due) => ({ ...describeBriefly(listingOf(due), {}, formats), ...dateAndTimeOf(due.item, formats) })),
    ...(listings.length ? [] : [{ form: 'remark', text: 'None', isFaint: true }]),
    ...(isCut ? [{ form: 'remark', text: 'More are in the planner than are listed here.' }] : []),
  ],
});

const warnIfCritical = ({ item, legalCase }) =>
  item.critical && !item.done && `Critical deadline on this day: ${isolate(joinParts(item.description, legalCase?.title))}`;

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
  return finishPaper(
    {
      title: 'Daily sheet',
      name: `Daily sheet ${date}`,
      subject: `Daily sheet for ${formats.longDate(date)}`,
      to: recipients,
      heading: formats.longDate(date),
      shortDate: formats.date(date),
      summary: summarise(rows),
      warnings: [...listings.map(warnIfCritical), describeClosing(day.closed)],
      layout: compact ? 'compact' : 'full',
      heads: rows.length > 0 && (compact ? HEADS : { ...HEADS, result: 'Outcome' }),
      sections: [
        ...(rows.length ? groups : [{ rows: [{ form: 'remark', text: 'No items', isAlone: !ticklers.length }] }]),
        ...(ticklers.length ? [{ heading: 'Advance dates and reviews', rows: describeTicklers(ticklers, date, formats) }] : []),
        ...(due ? [dueSection('Overdue deadlines', due.overdue, formats), dueSection('Coming deadlines', due.coming, formats)] : []),
      ],
      closing: ['End of sheet', plural(rows.length, 'item'), !withNotes && 'Notes left out'],
    },
    day,
    options,
    formats
  );
};
