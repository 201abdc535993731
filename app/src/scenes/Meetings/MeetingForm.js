import CaseTitle from '../../components/form/CaseTitle';
import NotesField from '../../components/form/NotesField';
import RecordForm from '../../components/form/RecordForm';
import ReminderField from '../../components/form/ReminderField';
import TextField from '../../components/form/TextField';
import { MINUTES_A_DAY } from '../../rules/calendar/dates';
import { describeEntity } from '../../rules/entities';
import { withNotes } from '../../rules/notes';
import { useToday } from '../../state/core/today';
import { saveMeeting } from '../../state/meetings';
import { useConfirmAdded } from '../../state/ui/useConfirmAdded';
import AttendeesField from './AttendeesField';
import WhenFields from './WhenFields';

const schema = withNotes(describeEntity('meeting').schema);

const REMINDERS = [15, 30, 60, MINUTES_A_DAY];

/** `{ id }` edits a meeting; `{ caseId, date?, start? }` adds one, whose fields begin with the values of `start`. */
const MeetingForm = ({ route }) => {
  const today = useToday();
  const { id, caseId, date = today, start } = route.params;
  const confirmAdded = useConfirmAdded('Meeting');
  const save = async (values, shown) => {
    await saveMeeting({ shown, caseId }, values);
    if (!shown) confirmAdded(values);
  };
  return (
    <RecordForm
      entity="meeting"
      id={id}
      schema={schema}
      initial={{ date, durationMin: 60, attendeeIds: [], reminderOffsetMin: 30, ...start }}
      onSave={save}>
      {(shown) => (
        <>
          <CaseTitle caseId={shown?.caseId ?? caseId} />
          <TextField name="subject" label="Subject" />
          <WhenFields id={id} />
          <TextField name="place" label="Place" suggest />
          <AttendeesField caseId={shown?.caseId ?? caseId} />
          <ReminderField choices={REMINDERS} />
          <NotesField />
        </>
      )}
    </RecordForm>
  );
};

export default MeetingForm;
