// The steps of a working in words. They are stored as data, so each device words them in its own dates.
import { METHODS } from '../counting/methods/index.js';
import { PERIODS, resolvePeriod } from '../counting/namedPeriod.js';
import { describeClosed } from './courts';
import { describeLength, labelOfService } from './period';

const closedDay = (date, { kind, name }) => {
  if (kind === 'closed') return `a day on which the court is closed${name ? ` (${name})` : ''}`;
  return kind === 'weekend' ? describeClosed(date, { weekend: true }) : (name ?? 'a holiday');
};

const counted = (step, { day }) =>
  `${describeLength(step)} ${step.direction === 'forward' ? 'from' : 'before'} ${day(step.from)}` +
  `${step.skipsDaysOff ? ', not counting weekends and holidays,' : ''} is ${day(step.date)}${step.isShort ? ', the last day of that month' : ''}`;

const moved = (step, { day }) => `That is ${closedDay(step.from, step)}, so ${step.date < step.from ? 'back to ' : ''}${day(step.date)}`;

const doubtfulDay = ({ days, otherwise }, { day, formats }) =>
  `The court may or may not be closed on ${days.map(({ date, name }) => `${formats.dayAndMonth(date)} (${name})`).join(', ')}, ` +
  `so this is the earlier date and the other is ${day(otherwise)}. You can settle that under Holidays and closed days`;

const ONLY_KNOWN = 'so it takes only such extra time as the law is known to give it';

const OF_KIND = {
  limitation: `It is a limitation period, ${ONLY_KNOWN}`,
  notice: 'It is a notice, so every day counts and none is added',
  criminal: `It is a criminal matter, ${ONLY_KNOWN}`,
};

const SENTENCES = {
  yearEnd: ({ date }, { day }) => `Time starts at the end of the year, on ${day(date)}`,
  capped: ({ from, date }, { day }) =>
    from === date ? `It runs out sooner when counted from ${day(from)}` : `After ${day(from)}, it starts at the latest on ${day(date)}`,
  unmovedStart: ({ from, date }, { day }) => `The period before it ended on ${day(date)}, and was only moved to ${day(from)}`,
  oddUnit: ({ unit }) => `These rules give no meaning to ${unit.replace('-', ' ')} here, so this is the earlier reading`,
  copyTime: (step, { day }) => `The wait of ${describeLength(step)} for the certified copy does not count: ${day(step.date)}`,
  grace: ({ until }, { day }) => `A filing is still accepted until 15:00 on ${day(until)}`,
  doubtfulDay,
  kind: ({ kind }) => OF_KIND[kind],
  period: (_, { period }) => period && [period.name, period.variantLabel].filter(Boolean).join(': '),
  formerText: ({ from }, { formats }) => `This is the rule as it stood before ${formats.date(from)}`,
  outsideText: () => 'The rule had another text on that day, which the planner does not know. Check the period',
  served: ({ from, date }, { day }) => `Sent on ${day(from)}, it counts as served on ${day(date)}`,
  sent: ({ from, date }, { day }) => `To count as served by ${day(from)}, it must be sent by ${day(date)}`,
  deferred: ({ from, date }, { day }) => `Time is suspended on ${day(from)}, so it is counted from ${day(date)}`,
  lengthened: (step) => `Distance adds ${describeLength(step)}`,
  counted,
  clear: ({ date }, { day }) => `The whole period must lie between the two days: ${day(date)}`,
  suspended: ({ from, to, amount, date }, { day, formats }) =>
    `The ${amount} days from ${formats.dayAndMonth(from)} to ${formats.dayAndMonth(to)} do not count: ${day(date)}`,
  service: (step, { day, method }) => `${labelOfService(step.service, method)} adds ${describeLength(step)}: ${day(step.date)}`,
  nothingAdded: () => 'These rules add nothing here for that manner of service',
  moved,
  officeClosed: ({ date }, { day }) => `The clerk’s office is closed that day, so a filing is in time on ${day(date)}`,
  staysClosed: (step) => `That is ${closedDay(step.date, step)}, and these rules do not move it`,
  unknownYears: ({ years }) => `Holidays for ${years.join(', ')} are not known, so none was allowed for. Check the date`,
  noRegion: () => 'No region is chosen, so no public holiday was skipped',
  unasked: () => 'This is the earliest that it can be, until you answer the question',
};

const WARNINGS = ['staysClosed', 'unknownYears', 'noRegion', 'unasked', 'oddUnit', 'doubtfulDay', 'outsideText'];

const CAUTIONS = [
  [({ unsettled }) => unsettled, () => 'The law is unsettled or unconfirmed here, so this is the earlier reading.'],
  [({ unseen }) => unseen, () => 'The text of this rule has not been seen. Check the period against it.'],
  [
    ({ step, local }) => step === 'moved' && local,
    ({ place = 'this region' }) => `That holiday holds in ${place}, but not everywhere. Check that the court sits there.`,
  ],
  [({ step }) => step === 'officeClosed', ({ from }, { day }) => `Anything but a filing is still due on ${day(from)}.`],
];

const cautionOf = (step) => CAUTIONS.find(([applies]) => applies(step))?.[1];

/** Whether a working says something that its date alone does not. That the day is closed is flagged wherever the date is. */
export const hasCautions = ({ steps }) => steps.some((step) => cautionOf(step) || (step.step !== 'staysClosed' && WARNINGS.includes(step.step)));

/** [{ text, note?, caution?, isWarning }], a line for each step. A step that a later release wrote gives its date alone. */
export const wordWorking = ({ method, start, steps }, formats) => {
  const named = steps.find(({ period }) => PERIODS.has(period));
  const period = named && resolvePeriod({ ...named, start });
  const context = { formats, period, day: formats.shortDate, method: METHODS[method] };
  return steps.map((step) => ({
    text: `${SENTENCES[step.step]?.(step, context) ?? context.day(step.date)}${step.past ? `, past ${step.past.join(', ')}` : ''}${step.rule ? ` (${step.rule})` : ''}.`,
    note: step === named ? period.note : undefined,
    caution: cautionOf(step)?.(step, context),
    isWarning: WARNINGS.includes(step.step),
  }));
};
