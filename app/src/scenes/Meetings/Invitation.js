import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { describeWhen, termsOf, timesOf } from '../../rules/calendar/invitation';
import { HEADER_ID } from '../../rules/entities/header';
import { useFormats, useLocale } from '../../state/core/locale';
import { useRecord } from '../../state/core/records';
import { useSendInvitation } from '../../state/useSendInvitation';

/** Sends the invitation or its cancellation, and says beforehand what it will hold. */
const Invitation = ({ meeting, attendees }) => {
  const formats = useFormats();
  const { timeZone } = useLocale();
  const send = useSendInvitation();
  const sender = useRecord(HEADER_ID);
  const isCancelled = meeting.state === 'cancelled';
  const { start, isSkipped } = timesOf(meeting);
  const unreachable = attendees.filter(({ email }) => !email).map(({ name }) => name);
  const remarks = [
    `It says ${describeWhen(meeting, formats, timeZone)}, and holds none of your notes.`,
    unreachable.length > 0 && `No e-mail address for ${unreachable.join(', ')}.`,
    sender !== undefined && !sender?.email && 'For attendees to accept from their calendars, add your e-mail address to the header in Settings.',
  ];
  return (
    <Stack>
      {Boolean(meeting.invitedTo) && meeting.invitedTo !== termsOf(meeting) && (
        <Notice
          tone="warning"
          message={`This meeting has ${isCancelled ? 'been cancelled' : 'changed'} since its last invitation. Tell the attendees.`}
        />
      )}
      {isSkipped && (
        <Notice
          tone="warning"
          message={`The clocks go forward that day and skip ${formats.time(meeting.time)}, so the invitation says ${formats.time(start.time)}.`}
        />
      )}
      <Button icon="email-fast-outline" label={isCancelled ? 'Send cancellation' : 'Send invitation'} onPress={() => send(meeting)} />
      <Text variant="detail" tone="muted">
        {remarks.filter(Boolean).join(' ')}
      </Text>
    </Stack>
  );
};

export default Invitation;
