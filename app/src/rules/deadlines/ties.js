// A count ties a deadline to its start: a date, or an anchor, which is a hearing or another deadline. It proposes dates and never
// sets one.
import { select, t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import min from 'lodash/min';
import { addDays } from '../calendar/dates';
import { isTied } from '../entities/deadline';
import { isInDoubt, momentsOf } from '../items/days';
import { questionsOf, tryCount } from './courts';
import { describePeriod } from './words/lengths';

/** The next step towards the record that stands for an anchor now, or undefined when this is that record. */
export const nextInChain = (anchor) => (anchor.deletedAt ? anchor.previousId : (anchor.postponedToId ?? anchor.replacedById));

/** The deadline that this one follows, if it follows one. */
export const deadlineAbove = (deadline) => (isTied(deadline) && deadline.count.from === 'deadline' ? deadline.count.fromId : undefined);

const goingAhead = ({ dispute }) => dispute?.endings.filter(({ state }) => state === 'scheduled') ?? [];

/** Why an anchor gives no date to count from. It gives one while any device has it going ahead. */
export const whyNoDate = (anchor) => {
  if (!anchor || anchor.deletedAt) return 'deleted';
  if (!['hearing', 'deadline'].includes(anchor.entity)) return 'changed';
  return goingAhead(anchor).length ? undefined : { cancelled: 'cancelled', postponed: 'undated', withdrawn: 'withdrawn' }[anchor.state];
};

/** The date of an anchor: the earliest, while devices disagree. */
export const dateOfAnchor = (anchor) => min([...momentsOf(anchor), ...goingAhead(anchor)].map(({ date }) => date));

/** The date that a count runs from now, if there is one. One that has both a date and an anchor follows that only to an earlier day. */
export const startOf = ({ from, start, fromId }, anchor) =>
  min(compact([from === 'date' && start, fromId && !whyNoDate(anchor) && dateOfAnchor(anchor)]));

/** A date that a merge or an import has put beside a working is no choice of the user's. */
const isOwnDate = ({ date, working }) => Boolean(working) && working.date !== date && (working.due ?? date) === date;

/** A working as it is stored. */
export const asSeenWith = (working, anchor) => (anchor && isInDoubt(anchor) ? { ...working, inDoubt: true } : working);

/**
 * `{ reason, proposedDate?, working? }` for a deadline whose count no longer comes out as the user last saw it, or has come to
 * hang on a question that they were not asked. Otherwise null.
 * A date that they overruled is in step for as long as the count stays the same, and no doubt about its start has been settled since.
 */
export const checkTie = (deadline, anchor, court) => {
  const count = deadline.count;
  const start = startOf(count, anchor);
  if (!start) return { reason: whyNoDate(anchor) };
  const { working, error } = tryCount(count, start, court, anchor);
  if (!working) return { reason: 'uncountable', error };
  const isOverruled = isOwnDate(deadline) && working.date === deadline.working.date && (!deadline.working.inDoubt || !anchor || isInDoubt(anchor));
  const seen = asSeenWith(working, anchor);
  if (working.date !== deadline.date && !isOverruled) return { reason: 'moved', proposedDate: working.date, working: seen };
  return difference(questionsOf(working), questionsOf(deadline.working)).length ? { reason: 'unasked', working: seen } : null;
};

/** Snoozing covers only the fault that the user saw. If the count changes again, the deadline is back at once. */
export const faultOf = ({ reason, proposedDate }) => proposedDate ?? reason;

const inWords = (count, start) => describePeriod(count.method && count.unit === 'days' ? { ...count, unit: 'calendar-days' } : count, start);

/** The day that a deadline was counted from, whatever has become of its anchor since. */
const countedFrom = ({ date, count, working }) => working?.start ?? addDays(date, count.direction === 'forward' ? -count.amount : count.amount);

/** "14 days before the hearing". A done deadline no longer follows its anchor, so it names the day that it was counted from. */
const describeCount = (deadline, formats) => {
  const count = deadline.count;
  if (count.from === 'date' || deadline.done) return inWords(count, { from: 'date', date: formats.date(count.start ?? countedFrom(deadline)) });
  return inWords(count, { from: count.from === 'hearing' ? 'hearing' : 'anotherDeadline' });
};

/** What a list says of a counted deadline's date. */
export const describeTie = (deadline, formats) =>
  isOwnDate(deadline) ? t`Your own date. The count gave ${{ date: formats.date(deadline.working.date) }}` : describeCount(deadline, formats);

/** What has become of an anchor, after a `period` that `follows` it or one that was `counted` from an earlier date of it. */
const FATES = {
  hearing: {
    follows: ({ period, state, date }) =>
      t({
        comment: 'The period ends in "the hearing"',
        message: select(state, {
          deleted: `${period}, which was deleted.`,
          changed: `${period}, which has become another kind of item.`,
          cancelled: `${period}, which was cancelled.`,
          withdrawn: `${period}, which was withdrawn.`,
          undated: `${period}, which is postponed with no date yet.`,
          inDoubt: `${period}, which may be as early as ${date}.`,
          other: `${period}, which is on ${date}.`,
        }),
      }),
    counted: ({ period, state, date }) =>
      select(state, {
        deleted: `${period}. Now the hearing was deleted.`,
        changed: `${period}. Now the hearing has become another kind of item.`,
        cancelled: `${period}. Now the hearing was cancelled.`,
        withdrawn: `${period}. Now the hearing was withdrawn.`,
        undated: `${period}. Now the hearing is postponed with no date yet.`,
        inDoubt: `${period}. Now the hearing may be as early as ${date}.`,
        other: `${period}. Now the hearing is on ${date}.`,
      }),
  },
  deadline: {
    follows: ({ period, state, date }) =>
      t({
        comment: 'The period ends in "the deadline", or in its name',
        message: select(state, {
          deleted: `${period}, which was deleted.`,
          changed: `${period}, which has become another kind of item.`,
          inDoubt: `${period}, which may be as early as ${date}.`,
          other: `${period}, which is on ${date}.`,
        }),
      }),
    counted: ({ period, state, date, name }) =>
      name
        ? select(state, {
            deleted: `${period}. Now “${name}” was deleted.`,
            changed: `${period}. Now “${name}” has become another kind of item.`,
            inDoubt: `${period}. Now “${name}” may be as early as ${date}.`,
            other: `${period}. Now “${name}” is on ${date}.`,
          })
        : select(state, {
            changed: `${period}. Now the deadline has become another kind of item.`,
            other: `${period}. Now the deadline was deleted.`,
          }),
  },
};

/** "14 days before the hearing, which is on 9 Mar 2027." */
export const explainTie = (deadline, anchor, formats) => {
  const count = deadline.count;
  if (count.from === 'date') return `${describeCount(deadline, formats)}.`;
  const name = count.from === 'deadline' && anchor?.description;
  const why = whyNoDate(anchor);
  const now = why ? { state: why } : { state: isInDoubt(anchor) ? 'inDoubt' : 'dated', date: formats.date(dateOfAnchor(anchor)) };
  const { follows, counted } = FATES[count.from];
  if (deadline.done && startOf(count, anchor) !== countedFrom(deadline)) return counted({ ...now, name, period: describeCount(deadline, formats) });
  return follows({ ...now, period: inWords(count, name ? { name } : { from: count.from }) });
};
