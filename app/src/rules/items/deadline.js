import { t } from '@lingui/core/macro';
import union from 'lodash/union';
import { MINUTES_A_DAY } from '../calendar/dates';
import { describeDaysLeft, isOverdue } from '../deadlines';
import { WARNING_DAYS } from '../deadlines/critical';
import { describeTie } from '../deadlines/ties';
import { isolate } from '../sheet/direction';
import { joinParts } from '../words/text';

const row = ({ item, legalCase }, { formats, today, inDay, inCase }) => ({
  untimed: t`Due`,
  tone: item.done ? 'muted' : (isOverdue(item, today) || (item.critical && item.date === today)) && 'danger',
  title: item.description,
  subtitle: !inCase && legalCase?.title,
  detail: joinParts(!inDay && item.time && formats.time(item.time), item.count && describeTie(item, formats)),
});

const tags = (item, { today }) => {
  if (item.done) return [{ tone: 'muted', icon: 'check', label: t`Done` }];
  const critical = { tone: 'danger', icon: 'alert-octagon', label: t`Critical` };
  if (isOverdue(item, today)) return [{ tone: 'danger', icon: 'alert-circle', label: t`Overdue` }, ...(item.critical ? [critical] : [])];
  return item.critical ? [{ ...critical, label: joinParts(critical.label, describeDaysLeft(item, today)) }] : [];
};

const sheetLine = ({ item, legalCase }) => ({
  kind: item.critical ? t`Critical deadline` : t`Deadline`,
  untimed: t`All day`,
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
  staysDue: true,
  minutesTaken: () => 0,
  row,
  tags,
  sheetLine,
  reminderOffsets,
  event: ({ item }) => !item.done && { location: '' },
};
