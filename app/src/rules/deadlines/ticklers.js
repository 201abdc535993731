// A tickler brings something before the lawyer on a day on which nothing is due: a deadline's advance date, or the day on which a case
// or a to-do is to be reviewed. It is { item, legalCase, date, done }.
import { plural, t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import { addDays } from '../calendar/dates';
import { dueDateOf } from '../entities/deadline';
import { titleOf } from '../words/fieldWords';
import { closedOn } from './courts';

export const USUAL_ADVANCE_DAYS = 7;

/** How far an advance date goes back to find an open day. Deeper than that in a court's closing, it stays where its lead puts it. */
export const MOST_DAYS_BACK = 45;

/** The last open day that leaves the whole lead before the due date. It is never stored, and so follows its deadline and the calendar. */
export const advanceDateOf = (deadline, court) => {
  const byLead = addDays(dueDateOf(deadline), -deadline.advanceDays);
  for (let back = 0; back <= MOST_DAYS_BACK; back++) if (!closedOn(addDays(byLead, -back), court)) return addDays(byLead, -back);
  return byLead;
};

export const isAdvanceDone = (deadline) => deadline.advanceDoneFor === dueDateOf(deadline);

/** What a day of the Week or the Month says of its open ticklers: [{ label, tone, icon }]. More than `mostNamed` are counted. */
export const remarkOnTicklers = (ticklers = [], mostNamed) => {
  const open = ticklers.filter(({ done }) => !done);
  const labels = open.map(({ item }) =>
    item.entity === 'deadline' ? t`Advance date: ${{ title: titleOf(item) }}` : t`Review: ${{ title: titleOf(item) }}`
  );
  const count = labels.length;
  return (count > mostNamed ? [plural(count, { one: '# thing to look at', other: '# things to look at' })] : labels).map((label) => ({
    label: truncate(label, { length: 60, omission: '…' }),
    tone: 'accent',
    icon: 'calendar-range',
    isTickler: true,
  }));
};

/** { kind, title, caseTitle, due }, in words. */
export const describeTickler = ({ item, legalCase }, formats) => ({
  kind: item.entity === 'deadline' ? t`Advance date` : t({ message: 'Review', context: 'a case or to-do that comes back on a set day' }),
  title: titleOf(item),
  caseTitle: item.entity !== 'case' && legalCase.title,
  due: item.entity === 'deadline' && t`Due ${{ date: formats.date(dueDateOf(item)) }}`,
});
