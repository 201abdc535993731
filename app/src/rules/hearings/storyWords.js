import { select, t } from '@lingui/core/macro';
import upperFirst from 'lodash/upperFirst';
import { describeRange } from '../words/spans';
import { joinParts } from '../words/text';
import { isLater } from './index';

/** A hearing's date and time, and its last day if it has one. */
export const describeSitting = ({ date, time, lastDate }, formats) =>
  describeRange(formats.moment({ date, time }), lastDate > date && formats.date(lastDate));

const isSameSitting = (one, other) => one.date === other.date && one.time === other.time && one.lastDate === other.lastDate;

// A story is a list of these clauses, any of which may come first.
const describeArrival = (arrival, when) =>
  select(arrival, { successor: `postponed to ${when}`, postponedAgain: `then to ${when}`, next: `next hearing ${when}`, other: `moved to ${when}` });

const describeOnItsDate = (state, when) =>
  select(state, {
    held: `held on ${when}`,
    postponed: `postponed from ${when}`,
    cancelled: `cancelled on ${when}`,
    withdrawn: `withdrawn from ${when}`,
    other: `still on ${when}`,
  });

const describeThen = (state) =>
  select(state, { held: 'then held', cancelled: 'then cancelled', withdrawn: 'then withdrawn', other: 'then postponed, no date yet' });

/** How each step came to its date. Of the first that is told only where the stories differ on its date. */
const arrivalsOf = (hearing, steps) => {
  const [first] = steps;
  const datesDiffer = hearing.conflicts.fate.some(({ value: [own, next] }) => !isSameSitting(own, first) || (next && isLater(own, next)));
  const opening = (hearing.previousId && 'successor') || (hearing.afterId && 'next') || (first.state === 'scheduled' && 'moved');
  return [datesDiffer && opening, ...steps.map(({ state }) => (state === 'held' ? 'next' : 'successor'))];
};

export const isAboutDateAlone = ({ previousId, afterId, conflicts }) =>
  !previousId && !afterId && conflicts.fate.every(({ value: [{ state }] }) => state === 'scheduled');

/** { headline, detail } for one story of the dispute that starts at `hearing`: "Postponed to 8 Apr 2027, then to 15 Apr 2027". */
export const describeStory = (hearing, steps, formats) => {
  if (isAboutDateAlone(hearing)) return { headline: describeSitting(steps[0], formats) };
  const arrivals = arrivalsOf(hearing, steps);
  const phrases = steps.flatMap((step, index) => {
    const when = describeSitting(step, formats);
    const arrival = arrivals[index];
    const isPostponedAgain = arrival === 'successor' && arrivals[index - 1] === 'successor';
    const came = arrival && describeArrival(isPostponedAgain ? 'postponedAgain' : arrival, when);
    if (step.state !== 'postponed')
      return arrival ? [came, step.state !== 'scheduled' && describeThen(step.state)] : describeOnItsDate(step.state, when);
    if (step.goesOn) return came || describeOnItsDate(step.state, when);
    return [came, !steps[index + 1] && (arrival ? describeThen(step.state) : t`postponed, no date yet`)];
  });
  const [first] = steps;
  const leftDate = first.state === 'postponed' && !arrivals[0] && !first.goesOn && t`From ${{ date: describeSitting(first, formats) }}`;
  return { headline: upperFirst(phrases.filter(Boolean).join(', ')), detail: joinParts(leftDate, ...steps.map(({ said }) => said)) };
};

const ENDINGS = {
  held: () => t({ message: 'held', context: 'of a hearing' }),
  cancelled: () => t({ message: 'cancelled', context: 'of a hearing' }),
  postponed: () => t`no date yet`,
  withdrawn: () => t({ message: 'withdrawn', context: 'of a hearing' }),
};

/** "7 Apr 2027 or cancelled": where each story of a dispute ends. */
export const describeEndings = ({ endings }, formats) => {
  const endAlike = endings.every(({ state }) => state === endings[0].state);
  const told = endings.map((step) => (!endAlike && !step.goesOn && ENDINGS[step.state]?.()) || describeSitting(step, formats));
  return [...new Set(told)].reduce((one, another) => (one ? t`${one} or ${another}` : another), '');
};
