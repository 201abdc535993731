// Between a deadline and the fields of its form.
import { t } from '@lingui/core/macro';
import findLast from 'lodash/findLast';
import min from 'lodash/min';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import deadlineEntity from '../entities/deadline';
import { date as dateRule } from '../entities/fields';
import { GOES_ON } from '../hearings/trials';
import { withNotes } from '../notes';
import { USUAL_REMINDER_MIN } from './index';
import { OTHER_DATES, otherDatesIn } from './namedPeriods';
import { namedIn, PERIOD_FIELDS, periodAsTyped, periodFrom } from './period';
import { describeAmountFault } from './words/faults';

/** The field that holds each kind of start. */
export const START_FIELDS = { date: 'start', hearing: 'hearingId', deadline: 'deadlineId' };

export const dateFault = (typed) => (typed ? dateRule.safeParse(typed).error?.issues[0].message : t`Choose the day to count from.`);

/** { field, message } while the start is missing. */
export const startFault = (values) => {
  const field = START_FIELDS[values.from];
  if (values.from !== 'date')
    return values[field] ? undefined : { field, message: values.from === 'hearing' ? t`Choose a hearing.` : t`Choose a deadline.` };
  const message = dateFault(values.start);
  return message ? { field, message } : undefined;
};

/** The part of a count that says where it starts. */
export const startFrom = (values) => ({
  from: values.from,
  [values.from === 'date' ? 'start' : 'fromId']: values[START_FIELDS[values.from]],
});

/** The count that the fields make, or undefined while they make none. */
export const countFrom = (values) =>
  values.isCounted && !startFault(values) && periodFrom(values)
    ? { ...startFrom(values), ...periodFrom(values), ...otherDatesIn(values, namedIn(values)) }
    : undefined;

export const addFault = (context, fault, ...path) =>
  fault?.message && context.addIssue({ code: 'custom', path: [...path, fault.field], message: fault.message });

const countFields = z
  .looseObject({})
  .superRefine((values, context) => {
    if (!values.isCounted) return;
    addFault(context, startFault(values));
    addFault(context, { field: 'amount', message: !periodFrom(values) && describeAmountFault(values.amount, values.unit) });
    for (const field of OTHER_DATES) addFault(context, { field, message: values[field] && dateFault(values[field]) });
  })
  .transform((values) => ({ count: countFrom(values) ?? null, ...pickBy(pick(values, 'companions', 'alsoCorrected'), 'length') }));

const OWN_FIELDS = ['date', 'time', 'description', 'reminderOffsetMin', 'done', 'critical', 'advanceDays'];

export const deadlineFormSchema = z.intersection(withNotes(z.object(pick(deadlineEntity.fields, OWN_FIELDS))), countFields);

/** The fields of a start, from a count or else from what a form was opened on. `anchor` is what its `fromId` leads to now. */
export const startAsTyped = ({ count, anchor, hearings }, today) => {
  const from = count?.from ?? (anchor ? 'hearing' : 'date');
  const typed = {
    from,
    start: count?.start ?? today,
    hearingId: hearings.length === 1 ? hearings[0].id : null,
    deadlineId: null,
  };
  return from === 'date' ? typed : { ...typed, [START_FIELDS[from]]: anchor?.id ?? count.fromId };
};

/** A new deadline starts with what is `carried` over of a count, and in the first unit of the `method`. */
export const startingValues = ({ shown, siblings = [], anchor, hearings }, { date = '', carried, method, today }) => {
  const count = shown ? shown.count : carried;
  return {
    ...(shown ? pick(shown, OWN_FIELDS) : { date, description: '', reminderOffsetMin: USUAL_REMINDER_MIN, done: false, critical: false }),
    isCounted: Boolean(count ?? anchor) && !carried?.isOff,
    lastPeriod: carried?.lastPeriod ?? null,
    ...startAsTyped({ count, anchor, hearings }, today),
    ...periodAsTyped({ unit: method?.units[0], direction: anchor ? 'backward' : 'forward', ...count }),
    ...Object.fromEntries(OTHER_DATES.map((name) => [name, count?.[name] ?? ''])),
    companions: [],
    alsoCorrected: siblings.map(({ id }) => id),
  };
};

/** What the next deadline from the same trigger keeps of a count. What adds time is asked anew, unless it is true of the whole matter. */
export const carriedOver = (count, { question }) => ({
  ...pick(count, ['from', 'start', 'fromId', 'direction', 'kind', ...OTHER_DATES, ...(question?.isOfEachDeadline ? [] : ['answer'])]),
  lastPeriod: pick(count, 'period', 'variant'),
});

/**
 * How a deadline starts that the court has just set. A count from a postponed hearing would follow it, and one from a trial would run
 * from its first day, so those run from the last day sat. `days` are a trial's, and `satUntil` the answer about them.
 */
export const countAfterHearing = ({ id, date }, { state, satUntil, days }, today) => {
  if (state === 'held' && !days.length) return { direction: 'forward', from: 'hearing', fromId: id };
  const lastSat = satUntil === GOES_ON ? findLast(days, (day) => day <= today) : satUntil;
  return { direction: 'forward', from: 'date', start: lastSat || min([date, today]) };
};

/** A form's `count`, still listening to the hearing that the deadline `shown` did, if it starts on the same day: see `startOf`. */
export const withFirstHearing = (count, shown) =>
  count && namedIn(count)?.staysWithFirstDate && count.start === shown?.count?.start ? { ...count, ...pick(shown.count, 'fromId') } : count;

const SAID = ['from', 'start', 'fromId', ...Object.keys(PERIOD_FIELDS), ...OTHER_DATES];

/** Whether a form's `count` is still that of the deadline `shown`, whose anchor leads to `anchor` now. */
export const isCountOf = (count, shown, anchor) => {
  const old = shown?.count;
  const now = old && { ...old, fromId: old.from === 'date' ? undefined : (anchor?.id ?? old.fromId) };
  return Boolean(count && now) && SAID.every((name) => count[name] === now[name]);
};
