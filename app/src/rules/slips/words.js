// What the user is told before a move or a change of kind, as a list of sentences.
import { t } from '@lingui/core/macro';
import { describeEntity } from '../entities';
import { quoted } from '../words/phrases';
import { ANCHOR_KINDS } from './kinds';

const named = (records) => records.map((record) => quoted(describeEntity(record.entity).title(record))).join(', ');

const rulesOf = (legalCase) => [legalCase?.countingMethod, legalCase?.countingRegion].join();

/** `plan` is that of `planMove`; `from` and `to` are the two cases. */
export const describeMove = (record, { dates, tied, pinned, nextHearings, attendees }, { from, to }) =>
  [
    dates.length > 1 && record.entity === 'hearing' && t`All ${{ count: dates.length }} dates of this hearing move, with their notes.`,
    dates.length > 1 && record.entity !== 'hearing' && t`All ${{ count: dates.length }} dates of its series move, with their notes.`,
    dates.length === 1 && describeEntity(record.entity).dateField && t`Its notes move with it. Its date stays the same.`,
    tied.length > 0 && t`The deadlines that count from it move too: ${{ deadlines: named(tied) }}.`,
    pinned.length > 0 && t`What it counts from stays behind, so it will count from that day and no longer follow it.`,
    nextHearings.length > 0 && t`The next hearing that was set at it stays behind.`,
    record.attendeeIds?.length > 0 && t`Its attendees stay on it.`,
    attendees.length > 0 && t`These become contacts of that case too: ${{ names: named(attendees) }}.`,
    [record, ...tied].some(({ count }) => count) &&
      rulesOf(from) !== rulesOf(to) &&
      t`That case has other counting rules. A deadline that they count differently will show as out of step.`,
  ].filter(Boolean);

/** `plan` is that of `planKindChange`. */
export const describeKindChange = (item, entity, { tied, successor, leftOver }) => {
  const deadlines = named(tied.map(({ deadline }) => deadline));
  const areFollowing = successor || ANCHOR_KINDS.includes(entity);
  return [
    item.entity === 'personalEntry' && t`It will now be printed on the daily sheet. Its details and notes stay off the sheet.`,
    entity === 'personalEntry' && t`It leaves its case and becomes private: sheets say only “Busy”.`,
    entity === 'personalEntry' && item.time && item.lastDate && t`It will take whole days, and lose its time.`,
    item.invitedTo && t`Its invitation stays in the attendees’ calendars, and can no longer be changed or cancelled from here.`,
    item.away && t`You will no longer be shown as away.`,
    item.seriesId && t`Only this date changes, and it leaves its series.`,
    item.previousId && t`Its earlier dates stay as hearings, and the last of them will wait for a new date.`,
    successor && t`The dates that it was postponed to stay as hearings.`,
    item.entity === 'deadline' && !item.done && t`It will no longer be counted, warn you or turn overdue.`,
    entity === 'deadline' && item.state !== 'scheduled' && t`It will be marked done.`,
    tied.length > 0 && areFollowing && t`The deadlines that count from it keep their dates and stay tied: ${deadlines}.`,
    tied.length > 0 && !areFollowing && t`The deadlines that count from it keep their dates, but will no longer follow it: ${deadlines}.`,
    leftOver.length > 0 && t`A note will keep what has no other place: ${{ texts: leftOver.map(([, text]) => quoted(text)).join(', ') }}.`,
  ].filter(Boolean);
};
