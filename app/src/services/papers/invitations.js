import { invitationOf, termsOf } from '../../rules/calendar/invitation';
import { HEADER_ID } from '../../rules/entities/header';
import { Refusal } from '../../rules/refusal';
import { listAttendees } from '../planner/meetings';
import { getRecord } from '../planner/records';

/** `{ message, sent }`: the mail for the composer, and what `recordInvitation` stores once that has opened. */
export const prepareInvitation = async (store, meeting, { formats, timeZone }) => {
  if (meeting.conflicts?.startsAt) throw new Refusal('Your devices disagree on when this meeting is. Settle that in Needs review first.');
  const [{ writeCalendarFile }, attendees, sender] = await Promise.all([
    import('./calendarFile'),
    listAttendees(store, meeting.attendeeIds),
    getRecord(store, HEADER_ID),
  ]);
  const { mail, event } = invitationOf({ meeting, attendees, sender, formats, timeZone, now: store.now() });
  return {
    message: { ...mail, attachments: [{ name: 'invitation.ics', type: 'text/calendar', text: writeCalendarFile(event) }] },
    sent: { invitationSequence: event.sequence, invitedTo: termsOf(meeting) },
  };
};

export const recordInvitation = async (draft, id, sent) => {
  const meeting = await getRecord(draft, id);
  if (meeting) await draft.update(meeting, sent);
};
