// Between a deadline and the fields of its form.
import pick from 'lodash/pick';
import { z } from 'zod';
import { amountFault } from '../counting/checkCount.js';
import deadlineEntity from '../entities/deadline';
import { date as dateRule } from '../entities/fields';
import { withNotes } from '../notes';
import { USUAL_REMINDER_MIN } from './index';
import { periodAsTyped, periodFrom } from './period';

/** The field that holds each kind of start. */
export const START_FIELDS = { date: 'start', hearing: 'hearingId', deadline: 'deadlineId' };

/** { field, message } while the start is missing. */
export const startFault = (values) => {
  const field = START_FIELDS[values.from];
  if (values.from !== 'date') return values[field] ? undefined : { field, message: `Choose a ${values.from}.` };
  const message = values.start ? dateRule.safeParse(values.start).error?.issues[0].message : 'Choose the day to count from.';
  return message ? { field, message } : undefined;
};

/** The part of a count that says where it starts, with the answer to the question of its rules. */
export const startFrom = (values) => ({
  from: values.from,
  [values.from === 'date' ? 'start' : 'fromId']: values[START_FIELDS[values.from]],
  ...(values.answer && { answer: values.answer }),
});

/** The count that the fields make, or undefined while they make none. */
export const countFrom = (values) =>
  values.isCounted && !startFault(values) && periodFrom(values) ? { ...startFrom(values), ...periodFrom(values) } : undefined;

export const addFault = (context, fault, ...path) =>
  fault?.message && context.addIssue({ code: 'custom', path: [...path, fault.field], message: fault.message });

const countFields = z
  .looseObject({})
  .superRefine((values, context) => {
    if (!values.isCounted) return;
    addFault(context, startFault(values));
    addFault(context, { field: 'amount', message: amountFault(values.amount, values.unit) });
  })
  .transform((values) => ({ count: countFrom(values) ?? null }));

const OWN_FIELDS = ['date', 'time', 'description', 'reminderOffsetMin', 'done', 'critical'];

export const deadlineFormSchema = z.intersection(withNotes(z.object(pick(deadlineEntity.fields, OWN_FIELDS))), countFields);

/** The fields of a start, from a count or else from what a form was opened on. `anchor` is what its `fromId` leads to now. */
export const startAsTyped = ({ count, anchor, hearings }, today) => {
  const from = count?.from ?? (anchor ? 'hearing' : 'date');
  const typed = {
    from,
    start: count?.start ?? today,
    hearingId: hearings.length === 1 ? hearings[0].id : null,
    deadlineId: null,
    answer: count?.answer ?? null,
  };
  return from === 'date' ? typed : { ...typed, [START_FIELDS[from]]: anchor?.id ?? count.fromId };
};

export const startingValues = ({ shown, anchor, hearings }, { date = '', today }) => {
  const count = shown?.count;
  return {
    ...(shown ? pick(shown, OWN_FIELDS) : { date, description: '', reminderOffsetMin: USUAL_REMINDER_MIN, done: false, critical: false }),
    isCounted: Boolean(count ?? anchor),
    ...startAsTyped({ count, anchor, hearings }, today),
    ...periodAsTyped(count ?? { direction: anchor ? 'backward' : 'forward' }),
  };
};

const SAID = ['from', 'start', 'fromId', 'amount', 'unit', 'direction', 'service', 'answer'];

/** Whether a form's `count` is still that of the deadline `shown`, whose anchor leads to `anchor` now. */
export const isCountOf = (count, shown, anchor) => {
  const old = shown?.count;
  const now = old && { ...old, fromId: anchor?.id ?? old.fromId };
  return Boolean(count && now) && SAID.every((name) => count[name] === now[name]);
};
