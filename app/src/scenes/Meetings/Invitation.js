import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { describeWhen, describeZone, isOff, lastToldOf, namesOf, newsOf, removedFrom, timesOf, zoneOf } from '../../rules/calendar/invitation';
import { HEADER_ID } from '../../rules/entities/header';
import { useFormats, useLocale } from '../../state/core/locale';
import { useRecord } from '../../state/core/records';
import { leaveUntold, useSendInvitation } from '../../state/invitations';

const Removed = ({ meeting, people }) => {
  const send = useSendInvitation();
  return (
    <Notice tone="warning" message={`No longer attending, but still invited: ${namesOf(people)}.`}>
      <Button compact label="Send cancellation" onPress={() => send(meeting, { toRemoved: true })} />
      <Button compact kind="plain" label="Don’t tell them" onPress={() => leaveUntold(meeting, people)} />
    </Notice>
  );
};

/** Sends the invitation or its cancellation, and says beforehand what it will hold and what the attendees have not heard. */
const Invitation = ({ meeting, attendees }) => {
  const formats = useFormats();
  const { timeZone: deviceZone } = useLocale();
  const send = useSendInvitation();
  const sender = useRecord(HEADER_ID);
  const told = lastToldOf(meeting, attendees);
  const timeZone = zoneOf(meeting, deviceZone);
  const ends = isOff(meeting);
  const { start, isSkipped } = timesOf(meeting, timeZone);
  const news = newsOf(meeting, attendees);
  const removed = ends ? [] : removedFrom(meeting, attendees);
  const unreachable = attendees.filter(({ email }) => !email);
  const remarks = [
    told?.people.length > 0 && `${told.cancelled ? 'Cancellation sent to' : 'Invited'}: ${namesOf(told.people)}.`,
    `It says ${describeWhen((ends && told) || meeting, formats, timeZone)}, and holds none of your notes.`,
    meeting.seriesId && 'It is for this date alone.',
    unreachable.length > 0 && `No e-mail address for ${namesOf(unreachable)}.`,
    sender !== undefined && !sender?.email && 'For attendees to accept from their calendars, add your e-mail address to the header in Settings.',
  ];
  return (
    <Stack>
      {news.length > 0 && <Notice tone="warning" message={`${news.join(' ')} ${ends ? 'Tell the attendees.' : 'Send the invitation again.'}`} />}
      {removed.length > 0 && <Removed meeting={meeting} people={removed} />}
      {isSkipped && (
        <Notice
          tone="warning"
          message={`The clocks go forward that day and skip ${formats.time(meeting.time)}, so the invitation says ${formats.time(start.time)}.`}
        />
      )}
      <Button icon="email-fast-outline" label={ends ? 'Send cancellation' : 'Send invitation'} onPress={() => send(meeting)} />
      <Text variant="detail" tone="muted">
        {remarks.filter(Boolean).join(' ')}
      </Text>
      {!ends && timesOf(meeting, deviceZone).startsAt !== timesOf(meeting, timeZone).startsAt && (
        <Button kind="plain" label={`Send it in ${describeZone(deviceZone)} instead`} onPress={() => send(meeting, { timeZone: deviceZone })} />
      )}
    </Stack>
  );
};

export default Invitation;
