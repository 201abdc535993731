import upperFirst from 'lodash/upperFirst';
import { joinParts } from '../words/text';
import { isLater } from './index';

/** A hearing's date and time, and its last day if it has one. */
export const describeSitting = ({ date, time, lastDate }, formats) =>
  lastDate > date ? `${formats.moment({ date, time })} to ${formats.date(lastDate)}` : formats.moment({ date, time });

const isSameSitting = (one, other) => one.date === other.date && one.time === other.time && one.lastDate === other.lastDate;

const ARRIVALS = { successor: 'postponed to', next: 'next hearing', moved: 'moved to' };
const ON_ITS_DATE = { scheduled: 'still on', held: 'held on', cancelled: 'cancelled on', withdrawn: 'withdrawn from' };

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
    const came = arrival && `${isPostponedAgain ? 'then to' : ARRIVALS[arrival]} ${when}`;
    if (step.state !== 'postponed')
      return arrival ? [came, step.state !== 'scheduled' && `then ${step.state}`] : `${ON_ITS_DATE[step.state]} ${when}`;
    if (step.goesOn) return came || `postponed from ${when}`;
    return [came, !steps[index + 1] && `${arrival ? 'then ' : ''}postponed, no date yet`];
  });
  const [first] = steps;
  const leftDate = first.state === 'postponed' && !arrivals[0] && !first.goesOn && `From ${describeSitting(first, formats)}`;
  return { headline: upperFirst(phrases.filter(Boolean).join(', ')), detail: joinParts(leftDate, ...steps.map(({ said }) => said)) };
};

const ENDINGS = { held: 'held', cancelled: 'cancelled', postponed: 'no date yet', withdrawn: 'withdrawn' };

/** "7 Apr 2027 or cancelled": where each story of a dispute ends. */
export const describeEndings = ({ endings }, formats) => {
  const endAlike = endings.every(({ state }) => state === endings[0].state);
  return [...new Set(endings.map((step) => (!endAlike && !step.goesOn && ENDINGS[step.state]) || describeSitting(step, formats)))].join(' or ');
};
