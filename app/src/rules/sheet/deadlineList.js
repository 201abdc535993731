import { plural, t } from '@lingui/core/macro';
import partition from 'lodash/partition';
import { isOverdue } from '../deadlines';
import { labelled } from './direction';
import { dateAndTimeOf, describeBriefly, listingOf } from './items';
import { countItems, finishPaper } from './model';
import { describeUndated } from './ticklers';

const describeDeadline = (listing, formats) => ({
  ...describeBriefly(listingOf(listing), {}, formats),
  ...dateAndTimeOf(listing.item, formats),
  kind: listing.item.critical && t`Critical deadline`,
  facts: labelled([[t`Advance date`, listing.advanceDate && formats.date(listing.advanceDate)]]),
});

const describeTodo = (listing, formats) =>
  describeUndated(
    listing,
    { from: t`No date`, facts: labelled([[t`Review on`, listing.item.reviewOn && formats.date(listing.item.reviewOn)]]) },
    formats
  );

/** `read` is what `readDeadlineList` gives. */
export const describeDeadlineList = (read, options, formats) => {
  const { status, today, listings, isCut } = read;
  const heading = { open: t({ message: 'Open deadlines', comment: 'Those not yet done' }), todo: t`To-dos`, done: t`Done deadlines` }[status];
  const count = listings.length;
  const rowsOf = (some) => some.map((listing) => (status === 'todo' ? describeTodo : describeDeadline)(listing, formats));
  const [overdue, others] = partition(listings, ({ item }) => status === 'open' && isOverdue(item, today));
  const sections = [
    { heading: t`Overdue deadlines`, rows: rowsOf(overdue) },
    { heading: overdue.length > 0 && t`Coming deadlines`, rows: rowsOf(others) },
  ];
  return finishPaper(
    {
      title: t`All deadlines`,
      name: `${heading} ${today}`,
      subject: heading,
      heading,
      summary: t`As of ${{ date: formats.date(today) }}`,
      warnings: [
        isCut &&
          plural(count, {
            one: 'Only the first item fits on this list. More are in the planner.',
            other: 'Only the first # items fit on this list. More are in the planner.',
          }),
      ],
      layout: 'full',
      sections: listings.length ? sections.filter(({ rows }) => rows.length) : [{ rows: [{ form: 'remark', text: t`None`, isAlone: true }] }],
      closing: [t`End of list`, countItems(count)],
    },
    read,
    options,
    formats
  );
};
