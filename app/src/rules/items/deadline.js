import union from 'lodash/union';
import { MINUTES_A_DAY } from '../calendar/dates';
import { describeTie } from '../counting/ties';
import { isOverdue, weekendWarning } from '../deadlines';
import { WARNING_DAYS } from '../deadlines/critical';
import { isolate } from '../sheet/direction';
import { joinParts } from '../words/text';

const row = ({ item, legalCase }, { formats, today, inDay, inCase }) => ({
  untimed: 'Due',
  tone: (isOverdue(item, today) && 'danger') || (item.done && 'muted'),
  title: item.description,
  subtitle: !inCase && legalCase?.title,
  detail: joinParts(!inDay && item.time && formats.time(item.time), item.tiedHearingId && describeTie(item.tiedDays)),
});

const tags = (item, { today }) => {
  if (item.done) return [{ tone: 'muted', icon: 'check', label: 'Done' }];
  if (isOverdue(item, today)) return [{ tone: 'danger', icon: 'alert-circle', label: 'Overdue' }];
  return weekendWarning(item.date) ? [{ tone: 'warning', label: weekendWarning(item.date) }] : [];
};

const sheetLine = ({ item, legalCase }) => ({
  kind: 'Deadline',
  untimed: 'All day',
  title: isolate(item.description),
  subtitle: isolate(legalCase?.title),
  ticked: Boolean(item.done),
  where: [],
  facts: [],
});

const reminderOffsets = ({ reminderOffsetMin, critical }) =>
  union(reminderOffsetMin === undefined ? [] : [reminderOffsetMin], critical ? WARNING_DAYS.map((days) => days * MINUTES_A_DAY) : []);

export default {
  isOpen: ({ done }) => !done,
  minutesTaken: () => 0,
  row,
  tags,
  sheetLine,
  reminderOffsets,
  event: ({ item }) => !item.done && { location: '' },
};
