import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Facts from '../../components/Facts';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import Stack from '../../components/layout/Stack';
import CaseLink from '../../components/records/CaseLink';
import Clashes from '../../components/records/Clashes';
import EditButton from '../../components/records/EditButton';
import ItemFlags from '../../components/records/ItemFlags';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { describeMeetingHours, followUpOf } from '../../rules/meetings';
import { describeReminder, describeSpan } from '../../rules/words/spans';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useLimit, useRecord } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { useAttendees } from '../../state/meetings';
import AttachmentsSection from '../Attachments/AttachmentsSection';
import ReachButtons from '../Contacts/ReachButtons';
import HistorySection from '../History/HistorySection';
import NotesSection from '../Notes/NotesSection';
import RepeatRow from '../Repeats/RepeatRow';
import { useItemActions } from '../Repeats/useItemActions';
import Corrections from '../Slips/Corrections';
import Invitation from './Invitation';

const NextSteps = ({ meeting, cancel, reopen }) => {
  const { id, caseId, state } = meeting;
  const go = useGo();
  const today = useToday();
  return (
    <Stack row>
      {state === 'scheduled' && (
        <>
          <Button
            compact
            kind="primary"
            icon="check"
            label={t({ message: 'Mark held', context: 'of a meeting' })}
            onPress={() => go.open('MeetingHeld', { id })}
          />
          <Button compact label={t`Move`} onPress={() => go.open('MoveMeeting', { id })} />
          <Button compact label={t`Cancel meeting`} onPress={cancel} />
        </>
      )}
      {state === 'held' && (
        <>
          <Button
            compact
            kind="primary"
            label={t`Book follow-up`}
            onPress={() => go.open('MeetingForm', { caseId, start: followUpOf(meeting, today) })}
          />
          <Button compact label={t`Add deadline`} onPress={() => go.open('DeadlineForm', { caseId })} />
        </>
      )}
      {state !== 'scheduled' && <Button compact label={t`Reopen`} onPress={reopen} />}
    </Stack>
  );
};

const Attendees = ({ attendees }) => {
  const go = useGo();
  const [limit, showMore] = useLimit(10, 25);
  return (
    <Section label={t`Attendees`} count={attendees.length}>
      {attendees.slice(0, limit).map((contact) => (
        <Row
          key={contact.id}
          title={contact.name}
          detail={contact.role}
          trailing={<ReachButtons contact={contact} />}
          onPress={() => go.open('ContactDetail', { id: contact.id })}
        />
      ))}
      {attendees.length > limit && <Button kind="plain" label={t`Show more attendees`} onPress={showMore} />}
    </Section>
  );
};

const Meeting = ({ meeting }) => {
  const formats = useFormats();
  const legalCase = useRecord(meeting.caseId);
  const attendees = useAttendees(meeting.attendeeIds);
  const { cancel, reopen, remove } = useItemActions(meeting, legalCase);
  const canChange = legalCase !== undefined && legalCase?.status !== 'archived';
  // Those who were invited can still be told once the case is archived.
  const canInvite = Boolean(meeting.time) && meeting.state !== 'held' && (canChange || Boolean(meeting.invitedTo));
  return (
    <Screen title={t`Meeting`} actions={canChange && <EditButton form="MeetingForm" record={meeting} />}>
      <Stack>
        <Text variant="heading" struck={meeting.state === 'cancelled'} selectable>
          {describeEntity('meeting').title(meeting)}
        </Text>
        <ItemFlags withState item={meeting} legalCase={legalCase} />
      </Stack>
      <Facts
        facts={{
          [t`Date`]: formats.longDate(meeting.date),
          [t`Time`]: describeMeetingHours(meeting, formats) ?? t`No time yet`,
          [t`Duration`]: describeSpan(meeting.durationMin),
          [t`Place`]: meeting.place,
          [t`Reminder`]: meeting.state === 'scheduled' && describeReminder(meeting.reminderOffsetMin),
        }}
      />
      <CaseLink legalCase={legalCase} />
      {canChange && <NextSteps meeting={meeting} cancel={cancel} reopen={reopen} />}
      <Clashes item={meeting} />
      <RepeatRow item={meeting} canChange={canChange} />
      {attendees?.length > 0 && <Attendees attendees={attendees} />}
      {canInvite && attendees && <Invitation meeting={meeting} attendees={attendees} />}
      <NotesSection parent={meeting} />
      <AttachmentsSection parent={meeting} canAttach={canChange} />
      <HistorySection item={meeting} />
      {canChange && <Corrections record={meeting} />}
      {canChange && <Button kind="danger" icon="delete-outline" label={t`Delete meeting`} onPress={remove} />}
    </Screen>
  );
};

const MeetingDetail = ({ route }) => <Loaded record={useRecord(route.params.id)}>{(meeting) => <Meeting meeting={meeting} />}</Loaded>;

export default MeetingDetail;
