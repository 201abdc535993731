import Facts from '../../components/Facts';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import CaseLink from '../../components/records/CaseLink';
import DeleteButton from '../../components/records/DeleteButton';
import EditButton from '../../components/records/EditButton';
import ItemFlags from '../../components/records/ItemFlags';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { describeHours, endOf } from '../../rules/meetings';
import { describeReminder, describeSpan } from '../../rules/words/spans';
import { useFormats } from '../../state/core/locale';
import { useRecord } from '../../state/core/records';
import { useAttendees } from '../../state/meetings';
import NotesSection from '../Notes/NotesSection';
import Attendees from './Attendees';
import Invitation from './Invitation';
import MeetingActions from './MeetingActions';

const STILL_INVITED = 'It stays in the calendars of those you invited. To tell them, cancel it and send the cancellation first.';

const Meeting = ({ meeting }) => {
  const formats = useFormats();
  const legalCase = useRecord(meeting.caseId);
  const attendees = useAttendees(meeting.attendeeIds);
  const canChange = legalCase !== undefined && legalCase?.status !== 'archived';
  return (
    <Screen title="Meeting" actions={canChange && <EditButton form="MeetingForm" record={meeting} />}>
      <Stack>
        <Text variant="heading" struck={meeting.state === 'cancelled'} selectable>
          {describeEntity('meeting').title(meeting)}
        </Text>
        <ItemFlags withState item={meeting} legalCase={legalCase} />
      </Stack>
      <Facts
        facts={{
          Date: formats.longDate(meeting.date),
          Time: describeHours(meeting, endOf(meeting), formats),
          Duration: describeSpan(meeting.durationMin),
          Place: meeting.place,
          Reminder: meeting.state === 'scheduled' && describeReminder(meeting.reminderOffsetMin),
        }}
      />
      {canChange && <MeetingActions meeting={meeting} />}
      <CaseLink legalCase={legalCase} />
      <Attendees attendees={attendees} />
      {canChange && attendees && meeting.state !== 'held' && <Invitation meeting={meeting} attendees={attendees} />}
      <NotesSection parent={meeting} />
      {canChange && <DeleteButton record={meeting} warning={meeting.invitedTo && meeting.state === 'scheduled' && STILL_INVITED} />}
    </Screen>
  );
};

const MeetingDetail = ({ route }) => <Loaded record={useRecord(route.params.id)}>{(meeting) => <Meeting meeting={meeting} />}</Loaded>;

export default MeetingDetail;
