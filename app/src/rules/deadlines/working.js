// The steps of a working in words. They are stored as data, so each device words them in its own language and dates.
import { t } from '@lingui/core/macro';
import { METHODS } from '../counting/methods/index.js';
import { PERIODS, resolvePeriod } from '../counting/namedPeriod.js';
import { nameOfHoliday, recessNamed } from './words/closedDays';
import { wordLabel, wordNote } from './words/periods';
import { SENTENCES } from './words/steps';

const WARNINGS = ['staysClosed', 'unknownYears', 'noRegion', 'unasked', 'oddUnit', 'doubtfulDay', 'outsideText'];

const CAUTIONS = [
  [({ unsettled }) => unsettled, () => t`The law is unsettled or unconfirmed here, so this is the earlier reading.`],
  [({ unseen }) => unseen, () => t`The text of this rule has not been seen. Check the period against it.`],
  [
    ({ step, local }) => step === 'moved' && local,
    (step, { place = step.place }) =>
      place
        ? t`That holiday holds in ${place}, but not everywhere. Check that the court sits there.`
        : t`That holiday holds in this region, but not everywhere. Check that the court sits there.`,
  ],
  [({ step }) => step === 'officeClosed', (_, { from: date }) => t`Anything but a filing is still due on ${date}.`],
];

const cautionOf = (step) => CAUTIONS.find(([applies]) => applies(step))?.[1];

/** Whether a working says something that its date alone does not. That the day is closed is flagged wherever the date is. */
export const hasCautions = ({ steps }) => steps.some((step) => cautionOf(step) || (step.step !== 'staysClosed' && WARNINGS.includes(step.step)));

const RECESSES_PASSED = {
  august: () => t({ message: 'the August recess', comment: 'In a list of the holidays that a count skips' }),
  christmas: () => t({ message: 'the Christmas recess', comment: 'In a list of the holidays that a count skips' }),
};

const lineOf = (step, context) => {
  const sentence = SENTENCES[step.step]?.(step, context) ?? context.date;
  const holidays = step.past?.map(context.nameOf).join(', ');
  const whole = holidays
    ? t({ message: `${sentence}, past ${holidays}`, comment: 'A line of a count, and the names of the holidays that it skips' })
    : sentence;
  return step.rule ? `${whole} (${wordLabel(step.rule)}).` : `${whole}.`;
};

/**
 * [{ text, note?, caution?, isWarning }], a line for each step. A step that a later release wrote gives its date alone. A holiday is
 * stored under its English name, which finds it in the `holidayNames` of the region, and `place` is the name of that region.
 */
export const wordWorking = ({ method, start, steps }, formats, { holidayNames, place } = {}) => {
  const named = steps.find(({ period }) => PERIODS.has(period));
  const period = named && resolvePeriod({ ...named, start });
  const nameOf = (name) => RECESSES_PASSED[recessNamed(name)]?.() ?? nameOfHoliday(name, holidayNames);
  return steps.map((step) => {
    const [date, from] = [step.date, step.from].map((day) => day && formats.shortDate(day));
    const context = { date, from, formats, period, place, nameOf, method: METHODS[method] };
    return {
      text: lineOf(step, context),
      note: step === named && period.note ? wordNote(named) : undefined,
      caution: cautionOf(step)?.(step, context),
      isWarning: WARNINGS.includes(step.step),
    };
  });
};
