// A sentence for each step of a working, without its citation and full stop.
import { plural, select, t } from '@lingui/core/macro';
import { withLabel } from '../../words/phrases';
import { recessNamed, weekdayInSentence } from './closedDays';
import { describeLength } from './lengths';
import { labelOfService } from './methods';
import { wordLabel } from './periods';

const counted = (step, { from, date }) => {
  const length = describeLength(step);
  if (step.direction === 'forward') {
    if (step.skipsDaysOff) return t`${length} from ${from}, not counting weekends and holidays, is ${date}`;
    return step.isShort ? t`${length} from ${from} is ${date}, the last day of that month` : t`${length} from ${from} is ${date}`;
  }
  if (step.skipsDaysOff) return t`${length} before ${from}, not counting weekends and holidays, is ${date}`;
  return step.isShort ? t`${length} before ${from} is ${date}, the last day of that month` : t`${length} before ${from} is ${date}`;
};

const kindOfDay = ({ kind, name }) => {
  if (!name || kind === 'weekend') return kind;
  return kind === 'closed' ? 'closedAs' : (recessNamed(name) ?? 'named');
};

const closedDay = (day, step, { nameOf }) => ({
  kind: kindOfDay(step),
  name: step.kind === 'closed' ? step.name : nameOf(step.name),
  weekday: weekdayInSentence(day),
});

const movedOn = ({ kind, name, weekday }, date) =>
  select(kind, {
    weekend: `That is a ${weekday}, so ${date}`,
    august: `That is the August recess, so ${date}`,
    christmas: `That is the Christmas recess, so ${date}`,
    holiday: `That is a holiday, so ${date}`,
    closed: `That is a day on which the court is closed, so ${date}`,
    closedAs: `That is a day on which the court is closed (${name}), so ${date}`,
    other: `That is ${name}, so ${date}`,
  });

const movedBack = ({ kind, name, weekday }, date) =>
  select(kind, {
    weekend: `That is a ${weekday}, so back to ${date}`,
    august: `That is the August recess, so back to ${date}`,
    christmas: `That is the Christmas recess, so back to ${date}`,
    holiday: `That is a holiday, so back to ${date}`,
    closed: `That is a day on which the court is closed, so back to ${date}`,
    closedAs: `That is a day on which the court is closed (${name}), so back to ${date}`,
    other: `That is ${name}, so back to ${date}`,
  });

const notMoved = ({ kind, name, weekday }) =>
  select(kind, {
    weekend: `That is a ${weekday}, and these rules do not move it`,
    august: 'That is the August recess, and these rules do not move it',
    christmas: 'That is the Christmas recess, and these rules do not move it',
    holiday: 'That is a holiday, and these rules do not move it',
    closed: 'That is a day on which the court is closed, and these rules do not move it',
    closedAs: `That is a day on which the court is closed (${name}), and these rules do not move it`,
    other: `That is ${name}, and these rules do not move it`,
  });

const doubtfulDay = (step, { formats, nameOf }) => {
  const days = step.days.map(({ date, name }) => `${formats.dayAndMonth(date)} (${nameOf(name)})`).join(', ');
  const otherDate = formats.shortDate(step.otherwise);
  return t`The court may or may not be closed on ${days}, so this is the earlier date and the other is ${otherDate}. You can settle that under Holidays and closed days`;
};

const OF_KIND = {
  limitation: () => t`It is a limitation period, so it takes only such extra time as the law is known to give it`,
  notice: () => t`It is a notice, so every day counts and none is added`,
  criminal: () => t`It is a criminal matter, so it takes only such extra time as the law is known to give it`,
};

const ODD_UNITS = {
  days: () => t`These rules give no meaning to days here, so this is the earlier reading`,
  'court-days': () => t`These rules give no meaning to court days here, so this is the earlier reading`,
  'clear-days': () => t`These rules give no meaning to clear days here, so this is the earlier reading`,
  weeks: () => t`These rules give no meaning to weeks here, so this is the earlier reading`,
  months: () => t`These rules give no meaning to months here, so this is the earlier reading`,
  years: () => t`These rules give no meaning to years here, so this is the earlier reading`,
};

const suspended = ({ amount, ...step }, { date, formats }) => {
  const [first, last] = [formats.dayAndMonth(step.from), formats.dayAndMonth(step.to)];
  return plural(amount, {
    one: `The # day from ${first} to ${last} does not count: ${date}`,
    other: `The # days from ${first} to ${last} do not count: ${date}`,
  });
};

/** Each takes its step and { date, from, formats, method, period, nameOf }, where the first two are the step's own, written out. */
export const SENTENCES = {
  yearEnd: (_, { date }) => t`Time starts at the end of the year, on ${date}`,
  capped: (_, { from, date }) =>
    from === date ? t`It runs out sooner when counted from ${from}` : t`After ${from}, it starts at the latest on ${date}`,
  unmovedStart: (_, { from: movedTo, date }) => t`The period before it ended on ${date}, and was only moved to ${movedTo}`,
  oddUnit: ({ unit }) => ODD_UNITS[unit]?.(),
  copyTime: ({ amount }, { date }) =>
    plural(amount, {
      one: `The wait of # day for the certified copy does not count: ${date}`,
      other: `The wait of # days for the certified copy does not count: ${date}`,
    }),
  grace: ({ until }, { formats }) => t`A filing is still accepted until 15:00 on ${{ date: formats.shortDate(until) }}`,
  doubtfulDay,
  kind: ({ kind }) => OF_KIND[kind]?.(),
  period: (_, { period }) => (period?.variantLabel ? withLabel(period.name, wordLabel(period.variantLabel)) : period?.name),
  formerText: ({ from }, { formats }) => t`This is the rule as it stood before ${{ date: formats.date(from) }}`,
  outsideText: () => t`The rule had another text on that day, which the planner does not know. Check the period`,
  served: (_, { from: sentOn, date }) => t`Sent on ${sentOn}, it counts as served on ${date}`,
  sent: (_, { from: servedBy, date }) => t`To count as served by ${servedBy}, it must be sent by ${date}`,
  deferred: (_, { from, date }) => t`Time is suspended on ${from}, so it is counted from ${date}`,
  lengthened: (step) => t`Distance adds ${{ length: describeLength(step) }}`,
  counted,
  clear: (_, { date }) => t`The whole period must lie between the two days: ${date}`,
  suspended,
  service: (step, { date, method }) =>
    t({
      message: `${{ manner: labelOfService(step.service, method) }} adds ${{ length: describeLength(step) }}: ${date}`,
      comment: 'The manner of service is a label, such as "Overnight delivery"',
    }),
  nothingAdded: () => t`These rules add nothing here for that manner of service`,
  moved: (step, context) => (step.date < step.from ? movedBack : movedOn)(closedDay(step.from, step, context), context.date),
  officeClosed: (_, { date }) => t`The clerk’s office is closed that day, so a filing is in time on ${date}`,
  staysClosed: (step, context) => notMoved(closedDay(step.date, step, context)),
  unknownYears: ({ years }) => t`Holidays for ${{ years: years.join(', ') }} are not known, so none was allowed for. Check the date`,
  noRegion: () => t`No region is chosen, so no public holiday was skipped`,
  unasked: () => t`This is the earliest that it can be, until you answer the question`,
};
