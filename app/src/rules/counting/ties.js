// A tie says that a deadline is due some calendar days before or after a hearing. It proposes dates and never sets one.
import { z } from 'zod';
import { addDays, daysBetween } from '../calendar/dates';
import deadlineEntity from '../entities/deadline';
import { wholeNumber } from '../entities/fields';
import { withNotes } from '../notes';
import { plural } from '../words/text';

const tieCount = wholeNumber(0, 3650, 'Enter from 0 to 3,650 days.');

/** The next step towards the hearing that stands for a chain now, or undefined when this is that hearing. */
export const nextInChain = (hearing) => (hearing.deletedAt ? hearing.previousId : hearing.postponedToId);

/** Why the last hearing of a chain gives no date to count from: 'deleted', 'cancelled' or 'undated'. */
export const whyNoDate = (hearing) => {
  if (!hearing || hearing.deletedAt) return 'deleted';
  return { cancelled: 'cancelled', postponed: 'undated' }[hearing.state];
};

/** `{ reason, proposedDate? }` for a deadline that is out of step with the last hearing of its chain, or else null. */
export const checkTie = (deadline, hearing) => {
  const reason = whyNoDate(hearing);
  if (reason) return { reason };
  const proposedDate = addDays(hearing.date, deadline.tiedDays);
  return proposedDate === deadline.date ? null : { reason: 'moved', proposedDate };
};

export const faultOf = ({ reason, proposedDate }) => proposedDate ?? reason;

/** Putting off covers only the fault that the user saw. If the hearing changes again, the deadline is back at once. */
export const isPutOff = ({ deadline, ...fault }, today) => deadline.snoozedUntil > today && deadline.snoozedOver === faultOf(fault);

export const describeTie = (days) =>
  days ? `${plural(Math.abs(days), 'calendar day')} ${days < 0 ? 'before' : 'after'} the hearing` : 'On the day of the hearing';

const NO_DATE = { deleted: 'was deleted', cancelled: 'was cancelled', undated: 'is postponed with no date yet' };

/** "14 calendar days before the hearing, which is on 9 Mar 2027." */
export const explainTie = (days, hearing, formats) =>
  `${describeTie(days)}, which ${NO_DATE[whyNoDate(hearing)] ?? `is on ${formats.date(hearing.date)}`}.`;

/** The form shows signed days as a count and a side. */
export const countAndSide = (days) => ({ tieCount: String(Math.abs(days)), tieSide: days > 0 ? 'after' : 'before' });

/** The form's count and side as signed days, or undefined while the count is not a valid one. */
export const signedDays = (values) => {
  const { data: count } = tieCount.safeParse(values.tieCount);
  return count && values.tieSide === 'before' ? -count : count;
};

/**
 * What else the form changes when the user has changed the field `name`, so that the due date and the count agree: a new count
 * gives the date, and a new date gives the count.
 */
export const keepInStep = (name, values, hearing) => {
  if (!values.isTied || whyNoDate(hearing)) return {};
  const days = signedDays(values);
  const hasDate = deadlineEntity.fields.date.safeParse(values.date).success;
  const counted = hasDate ? countAndSide(daysBetween(hearing.date, values.date)) : {};
  if (name === 'date' || name === 'isTied') return counted;
  if (!['tiedHearingId', 'tieCount', 'tieSide'].includes(name)) return {};
  if (days !== undefined) return { date: addDays(hearing.date, days) };
  return name === 'tiedHearingId' ? counted : {};
};

const formFields = withNotes(z.object(deadlineEntity.fields));

export const deadlineFormSchema = z
  .discriminatedUnion('isTied', [
    formFields.extend({ isTied: z.literal(false) }),
    formFields.extend({ isTied: z.literal(true), tiedHearingId: z.uuid('Choose a hearing.'), tieCount, tieSide: z.enum(['before', 'after']) }),
  ])
  .transform((values) => ({ ...values, ...(values.isTied ? { tiedDays: signedDays(values) } : { tiedHearingId: null, tiedDays: null }) }));
