// What the user is told before a move or a change of kind, as a list of sentences.
import { describeEntity } from '../entities';
import { ANCHOR_KINDS } from './kinds';

const named = (records) => records.map((record) => `“${describeEntity(record.entity).title(record)}”`).join(', ');

const rulesOf = (legalCase) => [legalCase?.countingMethod, legalCase?.countingRegion].join();

/** `plan` is that of `planMove`; `from` and `to` are the two cases. */
export const describeMove = (record, { dates, tied, pinned, nextHearings, attendees }, { from, to }) =>
  [
    dates.length > 1 && record.entity === 'hearing' && `All ${dates.length} dates of this hearing move, with their notes.`,
    dates.length > 1 && record.entity !== 'hearing' && `All ${dates.length} dates of its series move, with their notes.`,
    dates.length === 1 && describeEntity(record.entity).dateField && 'Its notes move with it. Its date stays the same.',
    tied.length > 0 && `The deadlines that count from it move too: ${named(tied)}.`,
    pinned.length > 0 && 'What it counts from stays behind, so it will count from that day and no longer follow it.',
    nextHearings.length > 0 && 'The next hearing that was set at it stays behind.',
    record.attendeeIds?.length > 0 && 'Its attendees stay on it.',
    attendees.length > 0 && `These become contacts of that case too: ${named(attendees)}.`,
    [record, ...tied].some(({ count }) => count) &&
      rulesOf(from) !== rulesOf(to) &&
      'That case has other counting rules. A deadline that they count differently will show as out of step.',
  ].filter(Boolean);

/** `plan` is that of `planKindChange`. */
export const describeKindChange = (item, entity, { tied, successor, leftOver }) => {
  const deadlines = named(tied.map(({ deadline }) => deadline));
  const areFollowing = successor || ANCHOR_KINDS.includes(entity);
  return [
    item.entity === 'personalEntry' && 'It will now be printed on the daily sheet. Its details and notes stay off the sheet.',
    entity === 'personalEntry' && 'It leaves its case and becomes private: sheets say only “Busy”.',
    item.away && 'You will no longer be shown as away.',
    item.seriesId && 'Only this date changes, and it leaves its series.',
    item.previousId && 'Its earlier dates stay as hearings, and the last of them will wait for a new date.',
    successor && 'The dates that it was postponed to stay as hearings.',
    item.entity === 'deadline' && !item.done && 'It will no longer be counted, warn you or turn overdue.',
    entity === 'deadline' && item.state !== 'scheduled' && 'It will be marked done.',
    tied.length > 0 && areFollowing && `The deadlines that count from it keep their dates and stay tied: ${deadlines}.`,
    tied.length > 0 && !areFollowing && `The deadlines that count from it keep their dates, but will no longer follow it: ${deadlines}.`,
    leftOver.length > 0 && `A note will keep what has no other place: ${leftOver.map(([, text]) => `“${text}”`).join(', ')}.`,
  ].filter(Boolean);
};
