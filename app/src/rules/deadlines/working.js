// The steps of a working in words. They are stored as data, so each device words them in its own dates.
import { METHODS } from '../counting/methods/index.js';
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

const SENTENCES = {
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
  unasked: () => 'This is the earlier of two dates, until the question in the deadline’s form is answered',
};

const WARNINGS = ['staysClosed', 'unknownYears', 'noRegion', 'unasked'];

const CAUTIONS = [
  [({ unsettled }) => unsettled, () => 'The law is unsettled or unconfirmed here, so this is the earlier reading.'],
  [({ oneDecision }) => oneDecision, () => 'That rests on one decision. A day earlier is safer.'],
  [({ step, local }) => step === 'moved' && local, () => 'That is a holiday of the state. Check that its law declares it.'],
  [({ step }) => step === 'officeClosed', ({ from }, { day }) => `Anything but a filing is still due on ${day(from)}.`],
];

const cautionOf = (step) => CAUTIONS.find(([applies]) => applies(step))?.[1];

/** Whether a working says something that its date alone does not. That the day is closed is flagged wherever the date is. */
export const hasCautions = ({ steps }) => steps.some((step) => cautionOf(step) || (step.step !== 'staysClosed' && WARNINGS.includes(step.step)));

/** [{ text, caution?, isWarning }], a line for each step. A step that a later release wrote gives its date alone. */
export const wordWorking = ({ method, steps }, formats) => {
  const context = { formats, day: formats.shortDate, method: METHODS[method] };
  return steps.map((step) => ({
    text: `${SENTENCES[step.step]?.(step, context) ?? context.day(step.date)}${step.past ? `, past ${step.past.join(', ')}` : ''}${step.rule ? ` (${step.rule})` : ''}.`,
    caution: cautionOf(step)?.(step, context),
    isWarning: WARNINGS.includes(step.step),
  }));
};
