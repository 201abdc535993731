import partition from 'lodash/partition';
import { isOverdue } from '../deadlines';
import { plural } from '../words/text';
import { labelled } from './direction';
import { dateAndTimeOf, describeBriefly, listingOf } from './items';
import { finishPaper } from './model';
import { describeUndated } from './ticklers';

const HEADINGS = { open: 'Open deadlines', todo: 'To-dos', done: 'Done deadlines' };

const describeDeadline = (listing, formats) => ({
  ...describeBriefly(listingOf(listing), {}, formats),
  ...dateAndTimeOf(listing.item, formats),
  kind: listing.item.critical && 'Critical deadline',
  facts: labelled([['Advance date', listing.advanceDate && formats.date(listing.advanceDate)]]),
});

const describeTodo = (listing, formats) =>
  describeUndated(
    listing,
    { from: 'No date', facts: labelled([['Review on', listing.item.reviewOn && formats.date(listing.item.reviewOn)]]) },
    formats
  );

/** `read` is what `readDeadlineList` gives. */
export const describeDeadlineList = (read, options, formats) => {
  const { status, today, listings, isCut } = read;
  const rowsOf = (some) => some.map((listing) => (status === 'todo' ? describeTodo : describeDeadline)(listing, formats));
  const [overdue, others] = partition(listings, ({ item }) => status === 'open' && isOverdue(item, today));
  const sections = [
    { heading: 'Overdue deadlines', rows: rowsOf(overdue) },
    { heading: overdue.length > 0 && 'Coming deadlines', rows: rowsOf(others) },
  ];
  return finishPaper(
    {
      title: 'All deadlines',
      name: `${HEADINGS[status]} ${today}`,
      subject: HEADINGS[status],
      heading: HEADINGS[status],
      summary: `As of ${formats.date(today)}`,
      warnings: [isCut && `Only the first ${plural(listings.length, 'item')} fit on this list. More are in the planner.`],
      layout: 'full',
      sections: listings.length ? sections.filter(({ rows }) => rows.length) : [{ rows: [{ form: 'remark', text: 'None', isAlone: true }] }],
      closing: ['End of list', plural(listings.length, 'item')],
    },
    read,
    options,
    formats
  );
};
