import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import { lastDayOf } from '../items/days';
import { plural } from '../words/text';
import { isolate, labelled } from './direction';
import { describeItem, listingOf } from './items';
import { finishPaper } from './model';

const HEADS = { when: 'Time', what: 'Matter', where: 'Court', result: 'Outcome' };

/** `read` is what `readCoverSheet` gives. */
export const describeCoverSheet = (read, options, formats) => {
  const { colleague, covered, previous, today } = read;
  const notes = mapValues(groupBy(read.notes, 'item.id'), (found) => found.map(({ note }) => note));
  const describe = ({ item, legalCase, clientContact }) => {
    const row = describeItem(listingOf({ item, legalCase }), { previous, notes }, formats);
    const more = labelled([
      ['Until', lastDayOf(item) > item.date && formats.date(lastDayOf(item))],
      ['Client’s phone', clientContact?.phone && `${clientContact.phone} (${isolate(clientContact.name)})`],
    ]);
    return { ...row, kind: formats.weekdayAndDate(item.date), facts: [...row.facts, ...more] };
  };
  const days = Object.entries(groupBy(covered, 'item.date')).map(([date, day]) => ({ heading: formats.longDate(date), rows: day.map(describe) }));
  const count = plural(covered.length, 'hearing');
  return finishPaper(
    {
      title: 'Cover sheet',
      name: `Cover sheet ${today} ${colleague.name}`,
      subject: `Cover sheet for ${isolate(colleague.name)}`,
      to: colleague.email ? [colleague.email] : [],
      heading: isolate(colleague.name),
      summary: count,
      layout: 'full',
      heads: days.length > 0 && HEADS,
      sections: days.length ? days : [{ rows: [{ form: 'remark', text: 'No hearings', isAlone: true }] }],
      closing: ['End of sheet', count],
    },
    read,
    options,
    formats
  );
};
