import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import { describeEntity } from '../entities';
import { lastDayOf } from '../items/days';
import { isolate, labelled } from './direction';
import { describeItem, listingOf } from './items';
import { finishPaper } from './model';

/** `read` is what `readCoverSheet` gives. */
export const describeCoverSheet = (read, options, formats) => {
  const { colleague, covered, previous, today } = read;
  const notes = mapValues(groupBy(read.notes, 'item.id'), (found) => found.map(({ note }) => note));
  const describe = ({ item, legalCase, clientContact }) => {
    const row = describeItem(listingOf({ item, legalCase }), { previous, notes }, formats);
    const more = labelled([
      [t`Until`, lastDayOf(item) > item.date && formats.date(lastDayOf(item))],
      [t`Client’s phone`, clientContact?.phone && `${clientContact.phone} (${isolate(clientContact.name)})`],
    ]);
    return { ...row, kind: formats.weekdayAndDate(item.date), facts: [...row.facts, ...more] };
  };
  const days = Object.entries(groupBy(covered, 'item.date')).map(([date, day]) => ({ heading: formats.longDate(date), rows: day.map(describe) }));
  const count = describeEntity('hearing').counted(covered.length);
  const title = t({ message: 'Cover sheet', comment: 'The paper for a colleague who stands in at hearings' });
  return finishPaper(
    {
      title,
      name: `${title} ${today} ${colleague.name}`,
      subject: t`Cover sheet for ${{ name: isolate(colleague.name) }}`,
      to: colleague.email ? [colleague.email] : [],
      heading: isolate(colleague.name),
      summary: count,
      layout: 'full',
      heads: days.length > 0 && { when: t`Time`, what: t`Matter`, where: t`Court`, result: t`Outcome` },
      sections: days.length ? days : [{ rows: [{ form: 'remark', text: t`No hearings`, isAlone: true }] }],
      closing: [t`End of sheet`, count],
    },
    read,
    options,
    formats
  );
};
