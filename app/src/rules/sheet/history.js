import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import { nameOfMany } from '../calendar/load';
import { isOpen, ITEM_KINDS, kindOf } from '../items';
import { lastDayOf } from '../items/days';
import { joinParts } from '../words/text';
import { dateAndTimeOf, describeItem, describeNotes, listingOf } from './items';
import { aboutCase, finishPaper } from './model';

/** `read` is what `readCaseHistory` gives. Its rows leave out the case, which heads the paper. */
export const describeCaseHistory = (read, options, formats) => {
  const { legalCase, items, today } = read;
  // It goes to others, who have no call on a witness's phone number.
  const contacts = mapValues(read.contacts, ({ name }) => ({ name }));
  const notes = groupBy(read.notes, 'parentId');
  const isAhead = (item) => isOpen(item) && lastDayOf(item) >= today;

  const describe = (item) => {
    const row = describeItem(listingOf({ item }), { contacts, notes }, formats);
    const [ownState] = kindOf(item).tags(item, { formats, today });
    return {
      ...row,
      ...dateAndTimeOf(item, formats),
      kind: isAhead(item) && row.kind,
      subtitle: joinParts(row.subtitle, lastDayOf(item) > item.date && t`Until ${{ date: formats.date(lastDayOf(item)) }}`),
      state: row.state || (!isAhead(item) && (ownState?.label ?? (row.awaitsResult && t`No result recorded`))),
      awaitsResult: false,
    };
  };

  const [ahead, past] = partition(items, isAhead);
  const caseNotes = describeNotes(notes[legalCase.id], formats);
  const sections = [
    {
      heading: t({ message: 'Ahead', comment: 'Heads what is still to come in a case' }),
      rows: ahead.length ? ahead.map(describe) : [{ form: 'remark', text: t`Nothing is scheduled.`, isFaint: true }],
    },
    ...Object.keys(ITEM_KINDS).map((entity) => ({
      heading: nameOfMany(entity),
      rows: past.filter((item) => item.entity === entity).map(describe),
    })),
    { heading: t`Notes`, rows: caseNotes.map(({ text }) => ({ form: 'remark', text, isProse: true })) },
  ];
  return finishPaper(
    {
      ...aboutCase(t`Case history`, legalCase, today),
      summary: joinParts(legalCase.status === 'archived' && t`Archived`, t`As of ${{ date: formats.date(today) }}`),
      layout: 'history',
      sections: sections.filter(({ rows }) => rows.length),
      closing: [t`End of history`],
    },
    read,
    options,
    formats
  );
};
